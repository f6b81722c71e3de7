import { isDeepStrictEqual } from 'node:util';
import { NEWEST_FIRST } from '../../src/core/collections/history';
import type { Reader } from '../../src/core/db/database';
import { keyOf, type Model, type SongKey } from './model';

/** Each list that is stored, by name. A song is its key, in brackets while it is hidden. */
type Lists = Map<string, string[]>;

export interface Stored {
  lists: Lists;
  /** The track id of each song in the library. */
  trackIds: Map<SongKey, number>;
}

const ROWS = `
  SELECT list, t.id, t.title, t.visible FROM (
    SELECT 'library' AS list, id AS track_id, 0 AS place FROM tracks WHERE visible
    UNION ALL SELECT 'favorites', track_id, 0 FROM favorites
    UNION ALL SELECT 'history', track_id, row_number() OVER (ORDER BY ${NEWEST_FIRST}) FROM history
    UNION ALL SELECT 'playlist ' || name, track_id, position
      FROM playlists p LEFT JOIN playlist_entries ON playlist_id = p.id
  ) LEFT JOIN tracks t ON t.id = track_id ORDER BY place`;

const UNORDERED = ['library', 'favorites'];
const written = (key: SongKey, shown: boolean) => (shown ? `${key}` : `(${key})`);

export async function readStored(db: Reader): Promise<Stored> {
  const lists: Lists = new Map([...UNORDERED, 'history'].map((name) => [name, []]));
  const trackIds = new Map<SongKey, number>();
  type Row = { list: string; id: number; title: string | null; visible: number };
  for (const { list, id, title, visible } of await db.all<Row>(ROWS)) {
    if (!lists.has(list)) lists.set(list, []);
    if (title === null) continue;
    lists.get(list)?.push(written(keyOf(title), visible === 1));
    if (list === 'library') trackIds.set(keyOf(title), id);
  }
  for (const name of UNORDERED) lists.get(name)?.sort();
  return { lists, trackIds };
}

function expectedLists(model: Model): Lists {
  const write = (keys: SongKey[]) => keys.map((key) => written(key, model.shown.includes(key)));
  return new Map([
    ['library', write(model.shown).sort()],
    ['favorites', write(model.favorites).sort()],
    ['history', write(model.history)],
    ...Object.entries(model.playlists).map(
      ([name, keys]) => [`playlist ${name}`, write(keys)] as const,
    ),
  ]);
}

/** One line for each list that is not as the model has it. */
export function differences(model: Model, { lists }: Stored): string[] {
  const expected = expectedLists(model);
  return [...new Set([...expected.keys(), ...lists.keys()])]
    .filter((name) => !isDeepStrictEqual(expected.get(name), lists.get(name)))
    .map((name) => `${name}: expected [${expected.get(name)}], stored [${lists.get(name)}]`);
}

/** An unfinished scan may have found more songs, but may have lost none. */
export const withSongsFound = (model: Model, { trackIds }: Stored): Model => ({
  ...model,
  shown: [...new Set([...model.shown, ...trackIds.keys()])],
});
