export const playback = `
-- One small row: all that launch reads, and all that the save every five seconds writes.
CREATE TABLE resume_point (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  entry_id INTEGER NOT NULL,
  track_id INTEGER NOT NULL REFERENCES tracks,
  position_ms INTEGER NOT NULL,
  shuffle INTEGER NOT NULL,
  repeat TEXT NOT NULL,
  context_type TEXT NOT NULL,
  context_id INTEGER,
  context_label TEXT NOT NULL,
  updated_at INTEGER NOT NULL
);

-- One row of JSON arrays, written only when the entries change.
CREATE TABLE saved_queue (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  entry_ids TEXT NOT NULL,
  track_ids TEXT NOT NULL,
  unshuffled_entry_ids TEXT
);
`;
