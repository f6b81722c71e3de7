/**
 * Triggers that keep totals up to date, so that no list has to count its rows. `isCounted` says
 * whether a row counts, going by the first of `watchedColumns`; the others say where it counts.
 * `tally` adds a row to the totals (1) or takes it out again (-1).
 */
function totals(
  table: string,
  watchedColumns: string[],
  isCounted: (row: string) => string,
  tally: (row: string, step: 1 | -1) => string,
) {
  const name = `${table}_${watchedColumns.at(-1)}`;
  const update = `AFTER UPDATE OF ${watchedColumns.join(', ')} ON ${table}`;
  const changed = [
    `(${isCounted('old')}) IS NOT (${isCounted('new')})`,
    ...watchedColumns.slice(1).map((column) => `old.${column} IS NOT new.${column}`),
  ].join(' OR ');
  return `
CREATE TRIGGER ${name}_inserted AFTER INSERT ON ${table} WHEN ${isCounted('new')}
BEGIN ${tally('new', 1)} END;
CREATE TRIGGER ${name}_deleted AFTER DELETE ON ${table} WHEN ${isCounted('old')}
BEGIN ${tally('old', -1)} END;
CREATE TRIGGER ${name}_left ${update} WHEN ${isCounted('old')} AND (${changed})
BEGIN ${tally('old', -1)} END;
CREATE TRIGGER ${name}_entered ${update} WHEN ${isCounted('new')} AND (${changed})
BEGIN ${tally('new', 1)} END;`;
}

const tallySection = (list: string, sortKey: string, step: number) => `
  INSERT INTO list_sections VALUES ('${list}', substr(${sortKey}, 1, 1), ${step})
  ON CONFLICT DO UPDATE SET size = size + excluded.size;`;

const tallyTracks = (table: string, which: string, step: number) => `
  UPDATE ${table} SET track_count = track_count + ${step} WHERE id ${which};`;

const isSong = (row: string) => `${row}.visible AND ${row}.source = 'local'`;
const hasTracks = (row: string) => `${row}.track_count > 0`;
const linksVisibleTrack = (row: string) =>
  `(SELECT visible FROM tracks WHERE id = ${row}.track_id)`;

export const library = `
-- Artists, albums, genres and folders are listed while track_count, their visible songs, is above 0.
-- A key is the folded name that makes two spellings one row. A sort_key starts with its section.
CREATE TABLE artists (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  key TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  artwork TEXT,
  track_count INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX artists_by_name ON artists (sort_key) WHERE track_count > 0;

CREATE TABLE albums (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  key TEXT NOT NULL UNIQUE,
  title TEXT NOT NULL,
  artist TEXT NOT NULL,
  artist_id INTEGER NOT NULL REFERENCES artists,
  sort_key TEXT NOT NULL,
  artist_sort_key TEXT NOT NULL,
  year INTEGER,
  artwork TEXT,
  track_count INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX albums_by_title ON albums (sort_key) WHERE track_count > 0;
CREATE INDEX albums_by_artist ON albums (artist_sort_key, sort_key) WHERE track_count > 0;
CREATE INDEX albums_by_year ON albums (year DESC, sort_key) WHERE track_count > 0;
CREATE INDEX albums_of_artist ON albums (artist_id);

CREATE TABLE genres (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  key TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  track_count INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE folders (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  path TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  excluded INTEGER NOT NULL,
  track_count INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX folders_by_name ON folders (sort_key) WHERE track_count > 0;

-- Rows are never deleted, so whatever refers to a song finds it again when its file returns.
CREATE TABLE tracks (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  source TEXT NOT NULL CHECK (source IN ('local', 'stream')),
  uri TEXT NOT NULL,
  path TEXT,
  size INTEGER,
  title TEXT NOT NULL,
  artist TEXT NOT NULL,
  album TEXT,
  album_id INTEGER REFERENCES albums,
  artist_id INTEGER REFERENCES artists,
  genre TEXT,
  year INTEGER,
  disc_number INTEGER,
  track_number INTEGER,
  duration_ms INTEGER,
  artwork TEXT,
  link TEXT,
  -- 0 while the file is missing or its folder is excluded.
  visible INTEGER NOT NULL DEFAULT 1,
  playable INTEGER NOT NULL DEFAULT 1,
  added_at INTEGER NOT NULL,
  sort_key TEXT NOT NULL DEFAULT '',
  artist_sort_key TEXT NOT NULL DEFAULT '',

  -- The rest is known only for a song that a scan has read.
  present INTEGER NOT NULL DEFAULT 0,
  stamp TEXT,
  folder_id INTEGER REFERENCES folders,
  file_sort_key TEXT,
  album_artist TEXT,
  -- Songs with one album title in one folder: they are sorted into albums together.
  album_group TEXT,
  track_gain_db REAL,
  track_peak REAL,
  album_gain_db REAL,
  album_peak REAL
);
CREATE INDEX songs_by_title ON tracks (sort_key) WHERE visible AND source = 'local';
CREATE INDEX songs_by_artist ON tracks (artist_sort_key, sort_key) WHERE visible AND source = 'local';
CREATE INDEX songs_by_year ON tracks (year DESC, sort_key) WHERE visible AND source = 'local';
CREATE INDEX songs_by_added ON tracks (added_at DESC) WHERE visible AND source = 'local';
CREATE INDEX tracks_of_album ON tracks (album_id);
CREATE INDEX tracks_of_folder ON tracks (folder_id, file_sort_key);
CREATE INDEX tracks_of_album_group ON tracks (album_group);

-- Everybody a song is found under: its own artists, and its album's.
CREATE TABLE track_artists (
  artist_id INTEGER NOT NULL REFERENCES artists,
  track_id INTEGER NOT NULL REFERENCES tracks,
  -- 0 for an artist who is only the album's.
  performs INTEGER NOT NULL,
  PRIMARY KEY (artist_id, track_id)
) WITHOUT ROWID;
CREATE INDEX artists_of_track ON track_artists (track_id);

CREATE TABLE track_genres (
  genre_id INTEGER NOT NULL REFERENCES genres,
  track_id INTEGER NOT NULL REFERENCES tracks,
  PRIMARY KEY (genre_id, track_id)
) WITHOUT ROWID;
CREATE INDEX genres_of_track ON track_genres (track_id);

-- Files that gave no song, or a song without its tags. An unchanged stamp spares reading them again.
CREATE TABLE file_problems (
  path TEXT PRIMARY KEY,
  stamp TEXT,
  reason TEXT NOT NULL
) WITHOUT ROWID;

-- How many rows of an alphabetical list stand under each letter.
CREATE TABLE list_sections (
  list TEXT NOT NULL,
  label TEXT NOT NULL,
  size INTEGER NOT NULL,
  PRIMARY KEY (list, label)
) WITHOUT ROWID;

${totals(
  'tracks',
  ['visible', 'sort_key', 'artist_sort_key', 'folder_id'],
  isSong,
  (row, step) =>
    tallySection('songs', `${row}.sort_key`, step) +
    tallySection('songsByArtist', `${row}.artist_sort_key`, step) +
    tallyTracks('folders', `= ${row}.folder_id`, step) +
    tallyTracks(
      'artists',
      `IN (SELECT artist_id FROM track_artists WHERE track_id = ${row}.id)`,
      step,
    ) +
    tallyTracks(
      'genres',
      `IN (SELECT genre_id FROM track_genres WHERE track_id = ${row}.id)`,
      step,
    ),
)}
${totals('tracks', ['visible', 'album_id'], isSong, (row, step) =>
  tallyTracks('albums', `= ${row}.album_id`, step),
)}
${totals('track_artists', ['track_id'], linksVisibleTrack, (row, step) =>
  tallyTracks('artists', `= ${row}.artist_id`, step),
)}
${totals('track_genres', ['track_id'], linksVisibleTrack, (row, step) =>
  tallyTracks('genres', `= ${row}.genre_id`, step),
)}
${totals(
  'albums',
  ['track_count'],
  hasTracks,
  (row, step) =>
    tallySection('albums', `${row}.sort_key`, step) +
    tallySection('albumsByArtist', `${row}.artist_sort_key`, step),
)}
${totals('artists', ['track_count'], hasTracks, (row, step) =>
  tallySection('artists', `${row}.sort_key`, step),
)}
${totals('folders', ['track_count', 'sort_key'], hasTracks, (row, step) =>
  tallySection('folders', `${row}.sort_key`, step),
)}
`;
