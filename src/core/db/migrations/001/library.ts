export const library = `
CREATE TABLE artists (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL
);

CREATE TABLE albums (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  title TEXT NOT NULL,
  artist TEXT NOT NULL,
  year INTEGER,
  artwork TEXT
);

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
  added_at INTEGER NOT NULL
);
`;
