import type { Reader } from '../db/database';
import type { SongIdentity } from '../library/relink';
import type { TrackId } from '../library/track';

export interface KnownSong extends SongIdentity {
  id: TrackId;
  uri: string;
  /** Its file was there at the last scan. */
  present: 0 | 1;
}

/** Every track, hidden ones too. As one JSON value, which leaves SQLite much faster than rows do. */
export async function knownSongs(reader: Reader): Promise<KnownSong[]> {
  const row = await reader.first<{ songs: string }>(
    `SELECT json_group_array(json_object(
       'id', id, 'uri', uri, 'path', path, 'size', size, 'title', title, 'artist', artist,
       'album', album, 'durationMs', duration_ms, 'present', present
     )) AS songs FROM tracks`,
  );
  return JSON.parse(row?.songs ?? '[]');
}
