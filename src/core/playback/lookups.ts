import type { Loudness, Track, TrackId } from '../library/track';
import type { DeckItem } from './deck';
import { indexAfter, type Queue, type QueueEntry, type RepeatMode } from './queue';

/** What playback needs of the library. A missing or excluded track is simply absent. */
export interface TrackLookup {
  tracks(ids: TrackId[]): Promise<Map<TrackId, Track>>;
  loudnessOf(id: TrackId): Promise<Loudness>;
  correctDuration(id: TrackId, durationMs: number): Promise<unknown>;
}

/** Enough for several quick presses of Next on the lock screen. */
const UPCOMING_ITEMS = 3;
const LARGEST_BATCH = 1000;

export async function findItem(library: TrackLookup, entry: QueueEntry): Promise<DeckItem | null> {
  const [tracks, loudness] = await Promise.all([
    library.tracks([entry.trackId]),
    library.loudnessOf(entry.trackId),
  ]);
  const track = tracks.get(entry.trackId);
  return track ? { entryId: entry.entryId, track, loudness } : null;
}

/** What follows the current entry, for as long as the same output can carry on by itself. */
export async function findUpcoming(
  library: TrackLookup,
  queue: Queue,
  { repeat, source, known }: { repeat: RepeatMode; source: Track['source']; known: DeckItem[] },
): Promise<DeckItem[]> {
  const items: DeckItem[] = [];
  for (let steps = 1; steps <= UPCOMING_ITEMS; steps++) {
    const index = repeat === 'one' ? queue.currentIndex : indexAfter(queue, steps, repeat);
    const entry = queue.entries[index ?? -1];
    if (!entry) break;
    const item =
      known.concat(items).find(({ entryId }) => entryId === entry.entryId) ??
      (await findItem(library, entry));
    if (item?.track.source !== source || !item.track.playable) break;
    items.push(item);
  }
  return items;
}

/** Every other entry, in the order to try them when the current one will not play. */
export function fallbacks(queue: Queue, direction: 1 | -1, repeat: RepeatMode): QueueEntry[] {
  const before = queue.entries.slice(0, queue.currentIndex);
  const after = queue.entries.slice(queue.currentIndex + 1);
  if (direction === -1) return before.reverse().concat(after);
  return repeat === 'all' ? after.concat(before) : after;
}

/** Reads in growing batches: the answer is usually the first entry, but may be the 50,000th. */
export async function findFirst(
  library: TrackLookup,
  entries: QueueEntry[],
  accepts: (track: Track, entry: QueueEntry) => boolean,
): Promise<QueueEntry | undefined> {
  let size = 4;
  for (let start = 0; start < entries.length;) {
    const batch = entries.slice(start, start + size);
    const tracks = await library.tracks(batch.map((entry) => entry.trackId));
    const found = batch.find((entry) => {
      const track = tracks.get(entry.trackId);
      return track !== undefined && accepts(track, entry);
    });
    if (found) return found;
    start += size;
    size = Math.min(size * 4, LARGEST_BATCH);
  }
  return undefined;
}
