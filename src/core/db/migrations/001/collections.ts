export const collections = `
CREATE TABLE favorites (
  track_id INTEGER PRIMARY KEY REFERENCES tracks,
  created_at INTEGER NOT NULL
);

CREATE TABLE play_counts (
  track_id INTEGER PRIMARY KEY REFERENCES tracks,
  plays INTEGER NOT NULL
);

CREATE TABLE history (
  track_id INTEGER PRIMARY KEY REFERENCES tracks,
  context_type TEXT NOT NULL,
  context_ref INTEGER,
  context_label TEXT NOT NULL,
  position_ms INTEGER NOT NULL,
  played_at INTEGER NOT NULL
);

CREATE TABLE playlists (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL,
  -- SQLite ignores the case of ASCII letters only.
  name_key TEXT NOT NULL UNIQUE,
  sort_key TEXT NOT NULL DEFAULT '',
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
);

-- An entry keeps its place while its song is hidden. Positions may have gaps.
CREATE TABLE playlist_entries (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  playlist_id INTEGER NOT NULL REFERENCES playlists ON DELETE CASCADE,
  track_id INTEGER NOT NULL REFERENCES tracks,
  position INTEGER NOT NULL
);
CREATE INDEX playlist_order ON playlist_entries (playlist_id, position, track_id);
`;
