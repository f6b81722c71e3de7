import fc from 'fast-check';
import { TestClock } from '../testing/testClock';
import { DoublePressDetector, levelSignal } from './doublePress';

async function countTriggers(signals) {
  const clock = new TestClock(0);
  let triggers = 0;
  const detector = new DoublePressDetector(clock, () => triggers++);
  for (const signal of signals) {
    await clock.advance(signal.timeMs - clock.now());
    detector.take(signal);
  }
  await clock.advance(5000);
  return triggers;
}

const taps = (...times) =>
  times.flatMap((timeMs) => [
    { kind: 'press', timeMs },
    { kind: 'release', timeMs: timeMs + 60 },
  ]);

const steps = (from, times) =>
  times
    .map((timeMs, index) => levelSignal(timeMs, from + index, from + index + 1, 15))
    .slice(0, 15 - from);

const repeats = (start, count) => Array.from({ length: count }, (_, index) => start + index * 50);

test.each([
  ['two presses 400 ms apart', taps(0, 400), 1],
  ['two presses 401 ms apart', taps(0, 401), 0],
  ['one press', taps(0), 0],
  ['three presses', taps(0, 200, 400), 0],
  ['four presses', taps(0, 200, 400, 600), 0],
  ['two double presses', taps(0, 200, 2000, 2200), 2],
  ['two steps of the level', steps(5, [0, 250]), 1],
  ['two steps too quick for a finger', steps(5, [0, 40]), 0],
  ['three slow steps', steps(5, [0, 390, 780]), 0],
  ['a jump of the slider', [levelSignal(0, 3, 4, 15), levelSignal(200, 4, 7, 15)], 0],
  ['a slider going down and up', [levelSignal(0, 5, 4, 15), ...steps(4, [200, 400])], 0],
])('%s', async (_, signals, expected) => {
  expect(await countTriggers(signals)).toBe(expected);
});

test('a held key never triggers, whether seen as a key or as the level', async () => {
  const hold = fc.record({
    tapBeforeMs: fc.option(fc.integer({ min: 100, max: 400 })),
    repeatDelayMs: fc.integer({ min: 300, max: 500 }),
    repeatCount: fc.integer({ min: 2, max: 20 }),
    level: fc.integer({ min: 0, max: 15 }),
  });
  await fc.assert(
    fc.asyncProperty(hold, async ({ tapBeforeMs, repeatDelayMs, repeatCount, level }) => {
      const earlier = tapBeforeMs === null ? [] : [1000 - tapBeforeMs];
      const repeatTimes = repeats(1000 + repeatDelayMs, repeatCount);
      const keys = [
        ...taps(...earlier),
        { kind: 'press', timeMs: 1000 },
        ...repeatTimes.map((timeMs) => ({ kind: 'repeat', timeMs })),
        { kind: 'release', timeMs: repeatTimes.at(-1)! + 10 },
      ];
      expect(await countTriggers(keys)).toBe(0);
      expect(await countTriggers(steps(level, [...earlier, 1000, ...repeatTimes]))).toBe(0);
    }),
    { seed: 400, numRuns: 150 },
  );
});

test('gaps come from the timestamps, not from when the signals arrive', async () => {
  const clock = new TestClock(0);
  const triggered = jest.fn();
  const detector = new DoublePressDetector(clock, triggered);

  for (const signal of taps(0, 500)) detector.take(signal);
  await clock.advance(5000);

  expect(triggered).not.toHaveBeenCalled();
});
