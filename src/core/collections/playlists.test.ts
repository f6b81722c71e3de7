import fc from 'fast-check';
import { LIMITS } from './limits';
import { dump, openCollections } from './testing/collections';

async function playlistOf(...titles: string[]) {
  const app = await openCollections(titles);
  const { id } = await app.playlists.create('Run', app.ids);
  const entryIds = (await app.playlists.entries(id)).map(({ entryId }) => entryId);
  return { ...app, id, entryIds, titles: () => app.titlesOf(id) };
}

describe('names', () => {
  test.each([
    ['', 'empty'],
    [' \n\t\0', 'empty'],
    ['x'.repeat(61), 'tooLong'],
    [' été À PARIS ', 'taken'],
    ['E\u0301te\u0301 a\u0300 Paris', 'taken'],
    ['STRASSE', 'taken'],
  ])('%j is refused as %s', async (name, problem) => {
    const { playlists } = await openCollections();
    await playlists.create('Été à Paris');
    const { id } = await playlists.create('Straße');
    const other = await playlists.create('Other');

    await expect(playlists.create(name)).rejects.toMatchObject({ problem });
    await expect(playlists.rename(other.id, name)).rejects.toMatchObject({ problem });
    expect(await playlists.all()).toMatchObject([{}, { name: 'Other' }, { id }]);
  });

  test.each(['x', '🎵'.repeat(60), `'); DROP TABLE playlists; --`, '100%_'])(
    '%j is kept as typed, without the spaces around it',
    async (name) => {
      const { playlists } = await openCollections();
      const { id } = await playlists.create(`  ${name} `);
      expect((await playlists.get(id))?.name).toBe(name);
    },
  );

  test('a playlist can change the case of its own name, and is sorted by the new one', async () => {
    const { playlists } = await openCollections();
    const { id } = await playlists.create('mix 10');
    const { id: other } = await playlists.create('Zed');
    await playlists.rename(id, 'Mix 10');
    await playlists.rename(other, 'mix 2');

    expect(await playlists.list().page(0, 9)).toMatchObject([
      { name: 'mix 2' },
      { name: 'Mix 10' },
    ]);
    expect(await playlists.list().sections()).toEqual([{ label: 'M', index: 0 }]);
  });

  test('two taps on Create make one playlist', async () => {
    const { playlists } = await openCollections();
    const results = await Promise.allSettled([playlists.create('Run'), playlists.create('Run')]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });
});

test('each copy of a repeated song is an entry of its own', async () => {
  const { playlists, id, ids, titles } = await playlistOf('A', 'B');
  await playlists.add(id, [ids[0]!]);
  const [, , second] = await playlists.entries(id);

  await playlists.remove(id, second!.entryId);
  expect(await titles()).toEqual(['A', 'B']);
});

test('undo takes back an addition, and puts a removed song where it was', async () => {
  const { playlists, notices, id, ids, entryIds, titles } = await playlistOf('A', 'B', 'C');
  await playlists.add(id, [ids[1]!, ids[0]!]);
  await notices.undoLatest();
  expect(await titles()).toEqual(['A', 'B', 'C']);

  await playlists.remove(id, entryIds[1]!);
  expect(await titles()).toEqual(['A', 'C']);
  await notices.undoLatest();
  expect(await titles()).toEqual(['A', 'B', 'C']);
});

test('a deleted playlist comes back whole, even when its name has been taken', async () => {
  const { playlists, notices, id, ids, titles, setVisible } = await playlistOf('A', 'B');
  await setVisible(ids[0]!, false);
  await playlists.delete(id);
  expect(await playlists.all()).toEqual([]);
  await expect(playlists.add(id, ids)).rejects.toMatchObject({ reason: { cause: 'playlistGone' } });

  await playlists.create('run');
  await notices.undoLatest();
  await setVisible(ids[0]!, true);
  expect((await playlists.get(id))?.name).toBe('Run (2)');
  expect(await titles()).toEqual(['A', 'B']);
});

test('a missing song returns to its place in a playlist that was edited meanwhile', async () => {
  const { playlists, id, ids, entryIds, titles, setVisible } = await playlistOf('A', 'B', 'C', 'D');
  await setVisible(ids[1]!, false);
  await playlists.move(id, entryIds[3]!, 0);
  expect(await titles()).toEqual(['D', 'A', 'C']);
  expect(await playlists.get(id)).toMatchObject({ trackCount: 3, entryCount: 4 });

  await setVisible(ids[1]!, true);
  expect(await titles()).toEqual(['D', 'A', 'B', 'C']);
});

test('a full playlist refuses more songs and stays as it is', async () => {
  const { db, playlists, ids } = await openCollections(['A']);
  const { id } = await playlists.create('All', Array(LIMITS.playlistEntries).fill(ids[0]));

  await expect(playlists.add(id, ids)).rejects.toMatchObject({ reason: { cause: 'playlistFull' } });
  expect(await db.first('SELECT count(*) AS n FROM playlist_entries')).toEqual({
    n: LIMITS.playlistEntries,
  });
});

test('a full disk leaves the playlist whole and announces nothing', async () => {
  const { db, playlists, id, ids, posted } = await playlistOf('A');
  const before = await dump(db);
  posted.length = 0;
  await db.all('PRAGMA max_page_count = 1');

  await expect(playlists.add(id, Array(5000).fill(ids[0]))).rejects.toThrow('disk is full');
  expect(await dump(db)).toEqual(before);
  expect(posted).toEqual([]);
});

test('moves and removals agree with an array, whichever songs are hidden', async () => {
  const app = await openCollections(['A', 'B', 'C', 'D']);
  const { playlists, ids } = app;
  const edit = fc.tuple(
    fc.constantFrom('move', 'remove', 'hide'),
    fc.nat(),
    fc.integer({ min: -1, max: 9 }),
  );
  const songs = fc.array(fc.constantFrom(...ids), { minLength: 1, maxLength: 8 });

  await fc.assert(
    fc.asyncProperty(songs, fc.array(edit), async (trackIds, edits) => {
      for (const trackId of ids) await app.setVisible(trackId, true);
      const { id } = await playlists.create('Model', trackIds);
      let shown = await playlists.entries(id);
      for (const [kind, pick, toIndex] of edits) {
        const [entry] = shown.splice(pick % shown.length, 1);
        if (!entry) break;
        if (kind === 'move') {
          shown.splice(Math.max(toIndex, 0), 0, entry);
          await playlists.move(id, entry.entryId, toIndex);
        } else if (kind === 'remove') {
          await playlists.remove(id, entry.entryId);
        } else {
          shown = shown.filter(({ track }) => track.id !== entry.track.id);
          await app.setVisible(entry.track.id, false);
        }
        expect(await playlists.entries(id)).toEqual(shown);
      }
      expect(await playlists.trackIds(id)).toEqual(shown.map(({ track }) => track.id));
      await playlists.delete(id);
    }),
    { seed: 7, numRuns: 60 },
  );
});
