export const collections = `
CREATE TABLE favorites (
  track_id INTEGER PRIMARY KEY REFERENCES tracks,
  created_at INTEGER NOT NULL
);

CREATE TABLE play_counts (
  track_id INTEGER PRIMARY KEY REFERENCES tracks,
  plays INTEGER NOT NULL
);

CREATE TABLE playlists (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
);
`;
