import { execFileSync } from 'node:child_process';

test('a short run of failed scans, failed writes and killed processes loses nothing', () => {
  const run = [require.resolve('./run'), '--operations=2000', '--kills=5'];
  const output = execFileSync(process.execPath, ['--no-warnings', '--import=tsx', ...run]);
  expect(JSON.parse(String(output))).toEqual({ operations: 2000, kills: 5, lost: 0 });
});
