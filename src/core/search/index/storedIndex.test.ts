import fc from 'fast-check';
import type { Clock } from '../../clock';
import { addTracks } from '../../library/addTracks';
import { TestClock } from '../../testing/testClock';
import { Search } from '../search';
import { searchOver } from '../testing/testSearch';
import { PackedLists } from './packedLists';
import { SEGMENT_SIZE } from './slots';

type TestLibrary = Awaited<ReturnType<typeof searchOver>>;

const storedIds = async ({ db }: TestLibrary) =>
  (await db.all<{ id: number }>('SELECT id FROM search_segments ORDER BY id')).map(({ id }) => id);

const relaunch = ({ db }: TestLibrary, clock: Clock = new TestClock()) => new Search({ db, clock });

test('a relaunch reads the stored index and builds nothing', async () => {
  const library = await searchOver(['Low Water']);
  await library.search.updateIndex();
  const write = jest.spyOn(library.db, 'write');
  expect((await relaunch(library).find('water')).tracks).toHaveLength(1);
  expect(write).not.toHaveBeenCalled();
});

test('retagged, hidden and returning songs show in the next answer', async () => {
  const { titlesFor, change } = await searchOver(['Low Water']);
  expect(await titlesFor('low')).toEqual(['Low Water']);
  await change("UPDATE tracks SET title = 'High Water'");
  expect(await titlesFor('low')).toEqual([]);
  await change('UPDATE tracks SET visible = 0');
  expect(await titlesFor('high')).toEqual([]);
  await change('UPDATE tracks SET visible = 1');
  expect(await titlesFor('high')).toEqual(['High Water']);
});

test('renamed and deleted playlists show in the next answer', async () => {
  const { search, change } = await searchOver([]);
  await change(
    "INSERT INTO playlists (name, name_key, created_at, updated_at) VALUES ('Run', 'run', 0, 0)",
  );
  expect((await search.find('run')).playlists).toHaveLength(1);
  await change("UPDATE playlists SET name = 'Walk'");
  expect((await search.find('walk')).playlists).toHaveLength(1);
  await change('DELETE FROM playlists');
  expect(await search.match(['walk'])).toEqual({ verdict: 'none' });
});

test('an edit rebuilds only its own segment, and a corrected length none', async () => {
  const library = await searchOver(['Low Water']);
  await library.change(
    "UPDATE sqlite_sequence SET seq = ? WHERE name = 'tracks'",
    2 * SEGMENT_SIZE - 1,
  );
  await addTracks(library.db, [{ title: 'Deep Water', path: 'deep.mp3' }]);
  expect(await library.titlesFor('water')).toEqual(['Low Water', 'Deep Water']);
  const before = await storedIds(library);

  await library.change('UPDATE tracks SET duration_ms = 1000');
  expect(await storedIds(library)).toEqual(before);
  await library.change("UPDATE tracks SET title = 'Still Water' WHERE title = 'Deep Water'");
  expect(await library.titlesFor('still')).toEqual(['Still Water']);
  expect((await storedIds(library)).filter((id) => !before.includes(id))).toHaveLength(1);
});

test('a build gives way to other work, and an edit made meanwhile is not lost', async () => {
  const library = await searchOver(['Low Water']);
  let time = 0;
  let hasEdited = false;
  const slowClock: Clock = {
    now: () => (time += 100),
    after(_, callback) {
      const edit = hasEdited
        ? Promise.resolve()
        : library.change("UPDATE tracks SET title = 'High Water'");
      hasEdited = true;
      void edit.then(callback);
      return () => undefined;
    },
  };
  await relaunch(library, slowClock).updateIndex();
  expect((await relaunch(library).find('high')).tracks).toHaveLength(1);
});

test('a failed build is reported, and tried again', async () => {
  const { db, titlesFor } = await searchOver(['Low Water']);
  jest.spyOn(db, 'write').mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(titlesFor('low')).rejects.toThrow('disk I/O error');
  expect(await titlesFor('low')).toEqual(['Low Water']);
});

test('packed lists come back from their bytes, wherever those start', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.array(fc.nat(0xffff)))), (all) => {
      const bytes = PackedLists.toBytes(all.map((lists) => PackedLists.of(lists)));
      const next = PackedLists.reader(Uint8Array.from([0, ...bytes]).subarray(1));
      for (const lists of all) {
        const packed = next();
        expect([...lists, []].map((_, n) => [...packed.get(n)])).toEqual([...lists, []]);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});
