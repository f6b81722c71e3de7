import type { Track } from './track';

/** The select list for a `Track`, over `tracks t`. */
export const TRACK_COLUMNS = `t.id, t.source, t.uri, t.path, t.title, t.artist, t.album,
  t.album_id AS albumId, t.artist_id AS artistId, t.track_number AS trackNumber,
  t.disc_number AS discNumber, t.duration_ms AS durationMs, t.artwork, t.link, t.playable`;

export type TrackRow = Omit<Track, 'playable'> & { playable: number };

export const toTrack = (row: TrackRow): Track => ({ ...row, playable: row.playable === 1 });
