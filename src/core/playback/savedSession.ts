import type { Reader, Transaction } from '../db/database';
import type { TrackId } from '../library/track';
import type { PlaybackContext } from './context';
import { indexOfEntry, type Queue, type QueueEntry, type RepeatMode } from './queue';

/** Where the listener left off. */
export interface ResumePoint {
  entry: QueueEntry;
  positionMs: number;
  shuffle: boolean;
  repeat: RepeatMode;
  context: PlaybackContext;
}

interface ResumeRow extends QueueEntry, PlaybackContext {
  positionMs: number;
  shuffle: number;
  repeat: RepeatMode;
}

export async function readResumePoint(db: Reader): Promise<ResumePoint | null> {
  const row = await db.first<ResumeRow>(
    `SELECT entry_id AS entryId, track_id AS trackId, position_ms AS positionMs, shuffle, repeat,
       context_type AS type, context_id AS refId, context_label AS label
     FROM resume_point`,
  );
  if (!row) return null;
  const { entryId, trackId, positionMs, shuffle, repeat, type, refId, label } = row;
  return {
    entry: { entryId, trackId },
    positionMs,
    shuffle: shuffle === 1,
    repeat,
    context: { type, refId, label },
  };
}

export async function writeResumePoint(tx: Transaction, point: ResumePoint, now: number) {
  const { entry, positionMs, shuffle, repeat, context } = point;
  await tx.run('INSERT OR REPLACE INTO resume_point VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?, ?)', [
    entry.entryId,
    entry.trackId,
    Math.round(positionMs),
    Number(shuffle),
    repeat,
    context.type,
    context.refId,
    context.label,
    now,
  ]);
}

/** `current` is the resume point's entry, which is stored in the same transaction as its queue. */
export async function readQueue(db: Reader, current: QueueEntry): Promise<Queue> {
  const row = await db.first<{ ids: string; tracks: string; unshuffled: string | null }>(
    'SELECT entry_ids AS ids, track_ids AS tracks, unshuffled_entry_ids AS unshuffled FROM saved_queue',
  );
  if (!row) return { entries: [current], currentIndex: 0, unshuffled: null };
  const entryIds: number[] = JSON.parse(row.ids);
  const trackIds: TrackId[] = JSON.parse(row.tracks);
  const entries = entryIds.map((entryId, index) => ({ entryId, trackId: trackIds[index] ?? 0 }));
  return {
    entries,
    currentIndex: indexOfEntry(entries, current.entryId),
    unshuffled: row.unshuffled === null ? null : inOrder(entries, JSON.parse(row.unshuffled)),
  };
}

function inOrder(entries: QueueEntry[], entryIds: number[]): QueueEntry[] {
  const byId = new Map<number, QueueEntry>();
  for (const entry of entries) byId.set(entry.entryId, entry);
  return entryIds.map((entryId) => byId.get(entryId)).filter((entry) => entry !== undefined);
}

export async function writeQueue(tx: Transaction, { entries, unshuffled }: Queue) {
  await tx.run('INSERT OR REPLACE INTO saved_queue VALUES (1, ?, ?, ?)', [
    JSON.stringify(entries.map((entry) => entry.entryId)),
    JSON.stringify(entries.map((entry) => entry.trackId)),
    unshuffled && JSON.stringify(unshuffled.map((entry) => entry.entryId)),
  ]);
}

export const eraseSession = (tx: Transaction) =>
  tx.exec('DELETE FROM resume_point; DELETE FROM saved_queue');

export async function readHiddenTrackIds(db: Reader): Promise<Set<TrackId>> {
  const row = await db.first<{ ids: string }>(
    'SELECT json_group_array(id) AS ids FROM tracks WHERE visible = 0',
  );
  return new Set<TrackId>(JSON.parse(row?.ids ?? '[]'));
}
