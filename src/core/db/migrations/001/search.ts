/**
 * Triggers that drop the segment holding a row whenever its name, or whether it is listed, changes.
 * A segment is a run of 4096 ids, as in core/search/index/segment.ts.
 */
function dropSegmentOnChange(kind: string, columns: string[], listed: (row: string) => string) {
  const drop = (row: string) =>
    `BEGIN DELETE FROM search_segments WHERE kind = '${kind}' AND number = ${row}.id >> 12; END;`;
  const changed = columns.map((column) => `old.${column} IS NOT new.${column}`).join(' OR ');
  return `
CREATE TRIGGER search_${kind}_added AFTER INSERT ON ${kind}s WHEN ${listed('new')} ${drop('new')}
CREATE TRIGGER search_${kind}_removed AFTER DELETE ON ${kind}s ${drop('old')}
CREATE TRIGGER search_${kind}_changed AFTER UPDATE ON ${kind}s
WHEN (${listed('old')}) IS NOT (${listed('new')}) OR (${listed('new')} AND (${changed}))
${drop('new')}`;
}

const isLocalSong = (row: string) => `${row}.visible AND ${row}.source = 'local'`;
const hasTracks = (row: string) => `${row}.track_count > 0`;

export const search = `
-- A cache: whatever is missing is built again. A row without contents is being built.
CREATE TABLE search_segments (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL,
  number INTEGER NOT NULL,
  vocabulary TEXT,
  lists BLOB,
  UNIQUE (kind, number)
);
${dropSegmentOnChange('track', ['title', 'artist', 'album', 'playable'], isLocalSong)}
${dropSegmentOnChange('album', ['title', 'artist'], hasTracks)}
${dropSegmentOnChange('artist', ['name'], hasTracks)}
${dropSegmentOnChange('genre', ['name'], hasTracks)}
${dropSegmentOnChange('folder', ['name'], hasTracks)}
${dropSegmentOnChange('playlist', ['name'], () => '1')}
`;
