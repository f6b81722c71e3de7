import type { Transaction } from '../db/database';
import { sortKey } from '../library/sortKey';
import type { Track } from '../library/track';

/** A track as Spotify describes it, before it has a row of its own. */
export type StreamingTrack = Pick<
  Track,
  'uri' | 'title' | 'artist' | 'album' | 'durationMs' | 'artwork' | 'link'
>;

/** Gives the track its row, or brings the row that it has up to date. */
export async function storeStreamingTrack(
  tx: Transaction,
  found: StreamingTrack,
  now: number,
): Promise<Track> {
  const { uri, title, artist, album, durationMs, artwork, link } = found;
  const row = await tx.first<{ id: number }>(
    `INSERT INTO tracks
       (source, uri, title, artist, album, duration_ms, artwork, link, added_at, sort_key, artist_sort_key)
     VALUES ('stream', ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (uri) WHERE source = 'stream' DO UPDATE SET
       title = excluded.title, artist = excluded.artist, album = excluded.album,
       duration_ms = excluded.duration_ms, artwork = excluded.artwork, link = excluded.link,
       added_at = excluded.added_at, sort_key = excluded.sort_key,
       artist_sort_key = excluded.artist_sort_key
     RETURNING id`,
    [uri, title, artist, album, durationMs, artwork, link, now, sortKey(title), sortKey(artist)],
  );
  if (!row) throw new Error(`The track ${uri} was not stored.`);
  return {
    ...found,
    id: row.id,
    source: 'stream',
    path: null,
    albumId: null,
    artistId: null,
    trackNumber: null,
    discNumber: null,
    playable: true,
  };
}

/** Blanks and hides the tracks last found before `before` that the listener has kept nowhere. */
export async function forgetStreamingTracks(tx: Transaction, before: number): Promise<void> {
  await tx.run(
    `UPDATE tracks
     SET uri = 'forgotten:' || id, title = '', artist = '', album = NULL, artwork = NULL,
       link = NULL, sort_key = '', artist_sort_key = '', visible = 0
     WHERE source = 'stream' AND visible = 1 AND added_at <= ?
       AND id NOT IN (SELECT track_id FROM favorites)
       AND id NOT IN (SELECT track_id FROM playlist_entries)
       AND id NOT IN (SELECT track_id FROM history)`,
    [before],
  );
}
