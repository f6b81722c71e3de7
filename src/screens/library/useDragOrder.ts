import { useRef, useState } from 'react';
import type { ReorderableListDragEndEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { useApp } from '../appContext';

interface Entry {
  entryId: number;
}

/** The place that an entry takes, and the entry that had it. */
export interface Place<Item> {
  index: number;
  displaced: Item;
}

/** Longer than the list's own animation of a drop. */
const DROP_OVERDUE_MS = 500;

const orderOf = (entries: Entry[]) => entries.map(({ entryId }) => entryId).join();

/**
 * The order to show around a drag. It holds still under the finger, even if the queue moves on,
 * and shows a drop at once rather than when it has been stored.
 */
export function useDragOrder<Item extends Entry>(
  stored: Item[],
  move: (item: Item, to: Place<Item>) => Promise<void>,
) {
  const { notices } = useApp();
  const [held, setHeld] = useState<Item[] | null>(null);
  const [dropped, setDropped] = useState<{ items: Item[]; over: string } | null>(null);
  const [rescues, setRescues] = useState(0);
  const overdue = useRef<ReturnType<typeof setTimeout> | null>(null);

  if (dropped && dropped.over !== orderOf(stored)) setDropped(null);
  const items = held ?? dropped?.items ?? stored;

  const remount = () => setRescues((count) => count + 1);

  function drop({ from, to }: ReorderableListDragEndEvent) {
    // The report came late after all, and the rows have been shifted again since their rescue.
    if (overdue.current === null) return remount();
    clearTimeout(overdue.current);
    overdue.current = null;
    setHeld(null);
    const [item, displaced] = [items[from], items[to]];
    if (!item || !displaced) return;
    const moved = items.filter((other) => other !== item);
    moved.splice(to, 0, item);
    setDropped({ items: moved, over: orderOf(stored) });
    notices.watch(
      move(item, { index: to, displaced }).catch((error: unknown) => {
        setDropped(null);
        throw error;
      }),
    );
  }

  function release(drag: ReorderableListDragEndEvent) {
    if (drag.from === drag.to) return setHeld(null);
    // The list reports no drop, and leaves its rows shifted, when one is let go exactly in place.
    overdue.current = setTimeout(() => {
      remount();
      drop(drag);
    }, DROP_OVERDUE_MS);
  }

  return {
    items,
    /** Changes when the rows have to be mounted afresh. */
    rescues,
    grip: { hold: () => setHeld(items), letGo: () => setHeld(null) },
    listHandlers: {
      onReorder: drop,
      onDragEnd: (drag: ReorderableListDragEndEvent) => {
        'worklet';
        scheduleOnRN(release, drag);
      },
    },
  };
}
