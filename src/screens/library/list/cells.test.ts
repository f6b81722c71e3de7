import fc from 'fast-check';
import { arrange, NO_CELLS } from './cells';

const atRest = arrange(NO_CELLS, { from: 0, to: 4, isFlinging: false });
const pairs = ({ cells }) => cells.map(({ key, index }) => `${key}:${index}`).join(' ');

test('a fling gives the entering items to the cells that left, but for the focused one', () => {
  const flung = { from: 2, to: 6, isFlinging: true };
  expect(pairs(arrange(atRest, flung))).toBe('0:4 1:5 2:2 3:3');
  expect(pairs(arrange(atRest, flung, 0))).toBe('1:4 2:2 3:3 4:5');
});

test('after any scrolling each item has one cell and keeps it, in list order at rest', () => {
  const move = fc.record({
    from: fc.nat(20),
    length: fc.integer({ min: -1, max: 12 }),
    isFlinging: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(move, { minLength: 1, maxLength: 30 }), (moves) => {
      let before = atRest;
      for (const { from, length, isFlinging } of moves) {
        const after = arrange(before, { from, to: from + length, isFlinging });
        const indexes = after.cells.map(({ index }) => index);
        expect(isFlinging ? indexes.toSorted((a, b) => a - b) : indexes).toEqual(
          Array.from({ length }, (_, offset) => from + offset),
        );
        expect(new Set(after.cells.map(({ key }) => key)).size).toBe(indexes.length);
        const staying = before.cells.filter(({ index }) => indexes.includes(index));
        expect(after.cells).toEqual(expect.arrayContaining(staying));
        before = after;
      }
    }),
    { seed: 8 },
  );
});
