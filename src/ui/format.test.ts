import { formatTime } from './format';

test.each([
  [0, '0:00'],
  [-400, '0:00'],
  [59_999, '0:59'],
  [187_000, '3:07'],
  [3_727_000, '1:02:07'],
  [26 * 3_600_000 + 5000, '26:00:05'],
])('%d ms is shown as %s', (ms, shown) => {
  expect(formatTime(ms)).toBe(shown);
});
