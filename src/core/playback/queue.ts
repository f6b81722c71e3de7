import type { TrackId } from '../library/track';

export type RepeatMode = 'off' | 'all' | 'one';

/** It has an id of its own, so that a song can be queued twice. */
export interface QueueEntry {
  entryId: number;
  trackId: TrackId;
}

export interface Queue {
  /** In play order. */
  entries: readonly QueueEntry[];
  /** -1 when there are no entries. */
  currentIndex: number;
  /** The same entries in the order that turning shuffle off returns to; null while it is off. */
  unshuffled: readonly QueueEntry[] | null;
}

/** Where an entry stands in both orders, which is all that undoing its removal needs. */
export interface Place {
  entry: QueueEntry;
  index: number;
  unshuffledIndex: number | null;
}

export type QueueEvent =
  | { type: 'selected'; index: number }
  | { type: 'insertedNext'; entries: readonly QueueEntry[] }
  | { type: 'appended'; entries: readonly QueueEntry[] }
  | { type: 'moved'; entryId: number; toIndex: number }
  | { type: 'removed'; entryId: number }
  | { type: 'putBack'; place: Place }
  /** These tracks left the library. The current entry stays, since it may be sounding. */
  | { type: 'tracksLeft'; trackIds: ReadonlySet<TrackId> }
  | { type: 'shuffled'; random: () => number }
  | { type: 'unshuffled' };

type Entries = readonly QueueEntry[];

export const EMPTY_QUEUE: Queue = { entries: [], currentIndex: -1, unshuffled: null };

export const currentEntry = (queue: Queue): QueueEntry | undefined =>
  queue.entries[queue.currentIndex];

export const indexOfEntry = (entries: Entries, entryId: number): number =>
  entries.findIndex((entry) => entry.entryId === entryId);

export function placeOf(queue: Queue, entryId: number): Place | null {
  const index = indexOfEntry(queue.entries, entryId);
  const entry = queue.entries[index];
  return entry ? { entry, index, unshuffledIndex: queue.unshuffled?.indexOf(entry) ?? null } : null;
}

/** The index `steps` away from the current one. Only repeat "all" wraps round; otherwise null. */
export function indexAfter(queue: Queue, steps: number, repeat: RepeatMode): number | null {
  const { length } = queue.entries;
  const index = queue.currentIndex + steps;
  if (index >= 0 && index < length) return index;
  return repeat === 'all' && length > 0 ? ((index % length) + length) % length : null;
}

export function reduceQueue(queue: Queue, event: QueueEvent): Queue {
  const { entries, currentIndex, unshuffled } = queue;
  const current = currentEntry(queue);
  /** Whatever the edit, the same entry stays current. */
  const edited = (newEntries: Entries, newUnshuffled: Entries | null): Queue => ({
    entries: newEntries,
    currentIndex: current ? newEntries.indexOf(current) : Math.min(0, newEntries.length - 1),
    unshuffled: newUnshuffled,
  });

  switch (event.type) {
    case 'selected':
      return entries[event.index] ? { ...queue, currentIndex: event.index } : queue;
    case 'insertedNext': {
      const afterCurrent = (list: Entries) =>
        inserted(list, current ? list.indexOf(current) + 1 : 0, event.entries);
      return edited(afterCurrent(entries), unshuffled && afterCurrent(unshuffled));
    }
    case 'appended':
      return edited(entries.concat(event.entries), unshuffled && unshuffled.concat(event.entries));
    case 'moved': {
      const place = placeOf(queue, event.entryId);
      if (!place) return queue;
      const others = without(entries, place.index);
      return edited(inserted(others, Math.max(0, event.toIndex), [place.entry]), unshuffled);
    }
    case 'removed': {
      const place = placeOf(queue, event.entryId);
      if (!place) return queue;
      const shifted = place.index < currentIndex ? currentIndex - 1 : currentIndex;
      return {
        entries: without(entries, place.index),
        currentIndex: Math.min(shifted, entries.length - 2),
        unshuffled: unshuffled && without(unshuffled, unshuffled.indexOf(place.entry)),
      };
    }
    case 'putBack': {
      const { entry, index, unshuffledIndex } = event.place;
      if (indexOfEntry(entries, entry.entryId) >= 0) return queue;
      return unshuffled
        ? edited(
            inserted(entries, index, [entry]),
            inserted(unshuffled, unshuffledIndex ?? index, [entry]),
          )
        : edited(inserted(entries, unshuffledIndex ?? index, [entry]), null);
    }
    case 'tracksLeft': {
      const stays = (entry: QueueEntry) => entry === current || !event.trackIds.has(entry.trackId);
      const kept = entries.filter(stays);
      if (kept.length === entries.length) return queue;
      return edited(kept, unshuffled && unshuffled.filter(stays));
    }
    case 'shuffled':
      if (unshuffled) return queue;
      return edited(
        current ? [current].concat(shuffled(without(entries, currentIndex), event.random)) : [],
        entries,
      );
    case 'unshuffled':
      return unshuffled ? edited(unshuffled, null) : queue;
  }
}

// `slice` and `concat` copy natively, which keeps an edit of 50,000 entries quick without a JIT.
const inserted = (list: Entries, index: number, added: Entries): Entries =>
  list.slice(0, index).concat(added, list.slice(index));

const without = (list: Entries, index: number): Entries =>
  list.slice(0, index).concat(list.slice(index + 1));

/** The inside-out form of the Fisher-Yates shuffle. */
function shuffled(list: Entries, random: () => number): Entries {
  const result: QueueEntry[] = [];
  list.forEach((entry, count) => {
    const index = Math.floor(random() * (count + 1));
    result.push(result[index] ?? entry);
    result[index] = entry;
  });
  return result;
}
