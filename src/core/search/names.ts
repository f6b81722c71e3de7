/** What can be asked for by name. Where names are the same, the earlier kind is meant. */
export const TARGET_KINDS = ['track', 'playlist', 'artist', 'album', 'genre', 'folder'] as const;

export type TargetKind = (typeof TARGET_KINDS)[number];

/** A song or a collection. Texts that it lacks are empty. */
export interface Name {
  id: number;
  title: string;
  artist: string;
  album: string;
  playable: number;
}

const collections = (table: string, where: string, title = 'name', artist = "''") =>
  `SELECT id, ${title} AS title, ${artist} AS artist, '' AS album, 1 AS playable
   FROM ${table} WHERE ${where}`;

/** Queries for the `Name` of everything that is listed. Each ends in a condition on its table. */
export const NAMES: Record<TargetKind, string> = {
  track: `SELECT id, title, artist, coalesce(album, '') AS album, playable
    FROM tracks WHERE visible AND source = 'local'`,
  playlist: collections('playlists', '1'),
  artist: collections('artists', 'track_count > 0'),
  album: collections('albums', 'track_count > 0', 'title', 'artist'),
  genre: collections('genres', 'track_count > 0'),
  folder: collections('folders', 'track_count > 0'),
};
