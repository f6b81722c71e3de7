export const spotify = `
CREATE UNIQUE INDEX streaming_tracks ON tracks (uri) WHERE source = 'stream';

-- Has its one row from Connect until Disconnect. Without tokens, that row means "Reconnect".
CREATE TABLE spotify_linked (id INTEGER PRIMARY KEY CHECK (id = 1));

-- When Spotify will answer again, after a 429.
CREATE TABLE spotify_waits (bucket TEXT PRIMARY KEY, until INTEGER NOT NULL) WITHOUT ROWID;
`;
