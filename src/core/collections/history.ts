import type { Transaction } from '../db/database';
import type { Track } from '../library/track';
import { TRACK_COLUMNS, toTrack, type TrackRow } from '../library/trackRows';
import type { PlaybackContext } from '../playback/context';
import type { CollectionDeps } from './deps';
import { LIMITS } from './limits';

export interface HistoryEntry {
  track: Track;
  context: PlaybackContext;
  playedAt: number;
}

export const NEWEST_FIRST = 'played_at DESC, track_id DESC';

export async function trimHistory(tx: Transaction) {
  await tx.run(
    `DELETE FROM history
     WHERE track_id NOT IN (SELECT track_id FROM history ORDER BY ${NEWEST_FIRST} LIMIT ?)`,
    [LIMITS.historyKept],
  );
}

export class History {
  constructor(private readonly deps: CollectionDeps) {}

  /** Puts the track on top and counts one play of it. */
  record(track: Pick<Track, 'id'>, context: PlaybackContext, positionMs: number): Promise<void> {
    const { db, clock } = this.deps;
    return db.write(['history'], async (tx) => {
      // Later than every other entry, even when the device's clock has been set back.
      await tx.run(
        `INSERT OR REPLACE INTO history
           (track_id, context_type, context_ref, context_label, position_ms, played_at)
         SELECT ?, ?, ?, ?, ?, max(?, coalesce(max(played_at) + 1, 0)) FROM history`,
        [
          track.id,
          context.type,
          context.refId,
          context.label,
          Math.round(positionMs),
          Math.round(clock.now()),
        ],
      );
      await tx.run(
        'INSERT INTO play_counts VALUES (?, 1) ON CONFLICT DO UPDATE SET plays = plays + 1',
        [track.id],
      );
      await trimHistory(tx);
    });
  }

  /** Newest first, without the songs that are missing or excluded. */
  async recent(): Promise<HistoryEntry[]> {
    const rows = await this.deps.db.all<TrackRow & PlaybackContext & { playedAt: number }>(
      `SELECT ${TRACK_COLUMNS}, h.played_at AS playedAt, h.context_type AS type,
         h.context_ref AS refId, coalesce(p.name, h.context_label) AS label
       FROM history h CROSS JOIN tracks t ON t.id = h.track_id
       LEFT JOIN playlists p ON h.context_type = 'playlist' AND p.id = h.context_ref
       WHERE t.visible ORDER BY ${NEWEST_FIRST} LIMIT ?`,
      [LIMITS.historyShown],
    );
    return rows.map(({ type, refId, label, playedAt, ...row }) => ({
      track: toTrack(row),
      context: { type, refId, label },
      playedAt,
    }));
  }

  /** Play counts go too: they say just as much about what was heard. */
  async clear(): Promise<void> {
    const { db, notices } = this.deps;
    await db.write(['history'], (tx) => tx.exec('DELETE FROM history; DELETE FROM play_counts'));
    notices.post({ kind: 'historyCleared' });
  }

  clearStreaming(): Promise<void> {
    const streamed = "(SELECT source FROM tracks WHERE id = track_id) = 'stream'";
    return this.deps.db.write(['history'], (tx) =>
      tx.exec(`DELETE FROM history WHERE ${streamed}; DELETE FROM play_counts WHERE ${streamed}`),
    );
  }
}
