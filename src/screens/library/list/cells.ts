import { useState } from 'react';

interface Wanted {
  from: number;
  to: number;
  isFlinging: boolean;
}

interface Arrangement extends Wanted {
  /** In the order of drawing, which is also that of the keyboard and of screen readers. */
  cells: { key: number; index: number }[];
  nextKey: number;
}

export const NO_CELLS: Arrangement = { from: 0, to: 0, isFlinging: false, cells: [], nextKey: 0 };

/**
 * In a fling, a cell that leaves takes an entering item where it stands, which costs far less than
 * a new cell or a move. The focused one does not, or a key press would play another song.
 */
export function arrange(before: Arrangement, wanted: Wanted, focusedKey?: number): Arrangement {
  const { from, to, isFlinging } = wanted;
  const drawn = new Set(before.cells.map(({ index }) => index));
  const entering = Array.from({ length: to - from }, (_, offset) => from + offset).filter(
    (index) => !drawn.has(index),
  );
  const cells = before.cells.flatMap((cell) => {
    if (cell.index >= from && cell.index < to) return cell;
    const index = isFlinging && cell.key !== focusedKey ? entering.shift() : undefined;
    return index === undefined ? [] : { key: cell.key, index };
  });
  cells.push(...entering.map((index, offset) => ({ key: before.nextKey + offset, index })));
  if (!isFlinging) cells.sort((a, b) => a.index - b.index);
  return { ...wanted, cells, nextKey: before.nextKey + entering.length };
}

/** A cell for each index from `from` up to `to`. */
export function useCells(wanted: Wanted, focusedKey?: number) {
  const [current, setCurrent] = useState(() => arrange(NO_CELLS, wanted));
  const { from, to, isFlinging } = current;
  if (from !== wanted.from || to !== wanted.to || isFlinging !== wanted.isFlinging) {
    setCurrent(arrange(current, wanted, focusedKey));
  }
  return current.cells;
}
