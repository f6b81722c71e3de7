import type { Reader } from '../../db/database';
import {
  ALBUM_COLUMNS,
  ARTIST_COLUMNS,
  GENRE_COLUMNS,
  type Album,
  type Artist,
  type Genre,
} from '../../library/groups';
import type { Track } from '../../library/track';
import { toTrack, TRACK_COLUMNS, type TrackRow } from '../../library/trackRows';
import type { Segment } from '../index/segment';
import type { TargetKind } from '../names';
import { findIds, type Limits } from './findIds';

/** Each list has its best match first. */
export interface SearchResults {
  tracks: Track[];
  albums: Album[];
  artists: Artist[];
  genres: Genre[];
  playlists: { id: number; name: string }[];
}

const LIMITS: Limits = { track: 50, album: 10, artist: 10, genre: 5, playlist: 10 };

/** Typos are forgiven only when the text as typed finds nothing, so "love" never lists "live". */
export async function find(
  db: Reader,
  segments: readonly Segment[],
  text: string,
): Promise<SearchResults> {
  const asTyped = findIds(segments, text, { limits: LIMITS, typos: false });
  const ids = asTyped.size > 0 ? asTyped : findIds(segments, text, { limits: LIMITS, typos: true });

  async function read<Row>(kind: TargetKind, columns: string, table = `${kind}s`): Promise<Row[]> {
    if (!ids.has(kind)) return [];
    return db.all<Row>(
      `SELECT ${columns} FROM (SELECT key AS place, value AS hit FROM json_each(?))
       CROSS JOIN ${table} ON id = hit ORDER BY place`,
      [JSON.stringify(ids.get(kind))],
    );
  }

  return {
    tracks: (await read<TrackRow>('track', TRACK_COLUMNS, 'tracks t')).map(toTrack),
    albums: await read('album', ALBUM_COLUMNS),
    artists: await read('artist', ARTIST_COLUMNS),
    genres: await read('genre', GENRE_COLUMNS),
    playlists: await read('playlist', 'id, name'),
  };
}
