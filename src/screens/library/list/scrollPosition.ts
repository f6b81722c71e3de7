import { startTransition, useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

/** How far the window's top lies below a list's first line. Negative while its header shows. */
export type ScrollPosition = StoreApi<number>;

/** Redraws its caller only when `select` gives another number. */
export function useScrolled(position: ScrollPosition, select: (y: number) => number): number {
  const [selected, setSelected] = useState(() => select(position.getState()));
  useEffect(() => {
    // Unlike `useStore`, a transition gives way to the next frame.
    const follow = (y: number) => startTransition(() => setSelected(select(y)));
    follow(position.getState());
    return position.subscribe(follow);
  }, [position, select]);
  return selected;
}
