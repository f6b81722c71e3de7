import fc from 'fast-check';
import { SORT_ORDERS } from '../settings';
import { openTestDatabase } from '../testing/testDatabase';
import { addTracks, type SongWithoutFile } from './addTracks';
import { Library } from './library';
import type { PagedList } from './pagedList';

async function libraryOf(songs: SongWithoutFile[]) {
  const db = await openTestDatabase();
  const ids = await addTracks(db, songs);
  return { db, ids, library: new Library({ db }) };
}

const all = <Item>(list: PagedList<Item>) => list.page(0, 1000);
const titles = async (list: PagedList<{ title: string }>) =>
  (await all(list)).map(({ title }) => title);
const names = async (list: PagedList<{ name: string }>) =>
  (await all(list)).map(({ name }) => name);
const titled = (...list: string[]) => list.map((title) => ({ title }));

describe('alphabetical order', () => {
  test('ignores case, accents and punctuation, and puts 2 before 10', async () => {
    const sorted = ['9 Lives', 'apple', 'Éclair', '"Edge"', 'Part 1', 'part 02', 'Part 10', 'Zinc'];
    const { library } = await libraryOf(titled(...[...sorted].reverse()));
    expect(await titles(library.songs())).toEqual(sorted);
  });

  test('has sections in every script', async () => {
    const { library } = await libraryOf(
      titled(
        '夜',
        '雨',
        'カメラ',
        'きみ',
        '바다',
        'Море',
        'ωδή',
        'بحر',
        'Ålesund',
        'art',
        '!!!',
        '7',
      ),
    );
    expect(await library.songs().sections()).toEqual(
      Object.entries({ '#': 0, A: 2, Ω: 4, М: 5, ب: 6, か: 7, ㅂ: 9, 漢: 10 }).map(
        ([label, index]) => ({ label, index }),
      ),
    );
    expect(await library.songs('year').sections()).toEqual([]);
  });
});

describe('albums', () => {
  const inFolder = (folder: string, songs: SongWithoutFile[]) =>
    songs.map((song) => ({ ...song, path: `${folder}/${song.title}.mp3` }));

  test('several artists in one folder make one album, however the songs arrive', async () => {
    const { db, library } = await libraryOf([]);
    for (const artist of ['Fog Signal', 'Low Pier', 'Net Menders']) {
      await addTracks(db, inFolder('Coast', [{ title: `By ${artist}`, artist, album: 'Coast' }]));
    }
    expect(await all(library.albums())).toMatchObject([
      { title: 'Coast', artist: 'Various Artists', trackCount: 3 },
    ]);
    expect(await all(library.artists())).toMatchObject([
      { name: 'Fog Signal', trackCount: 1, albumCount: 0 },
      { name: 'Low Pier' },
      { name: 'Net Menders' },
      { name: 'Various Artists', trackCount: 3, albumCount: 1 },
    ]);
  });

  test('namesakes stay apart, in two folders or in one', async () => {
    const hits = (artist: string) => ({ title: artist, artist, album: 'Hits', trackNumber: 1 });
    const { library } = await libraryOf([
      ...inFolder('One', [hits('Ash')]),
      ...inFolder('Downloads', [hits('Birch'), hits('Cedar')]),
    ]);
    expect((await all(library.albums('artist'))).map(({ artist }) => artist)).toEqual([
      'Ash',
      'Birch',
      'Cedar',
    ]);
  });

  test('a guest, or an album artist on only some songs, does not split an album', async () => {
    const { library } = await libraryOf([
      ...inFolder('A', [
        { title: 'One', artist: 'Ash', album: 'Roots' },
        { title: 'Two', artist: 'Ash feat. Birch', album: 'roots' },
      ]),
      ...inFolder('B', [
        { title: 'Three', artist: 'Cedar', album: 'Sap', albumArtist: 'Grove' },
        { title: 'Four', artist: 'Elm', album: 'Sap' },
      ]),
    ]);
    expect(await all(library.albums())).toMatchObject([
      { artist: 'Ash', trackCount: 2 },
      { artist: 'Grove', trackCount: 2 },
    ]);
  });

  test('are in order of disc, then track, across disc folders', async () => {
    const songs = [2, 1].flatMap((discNumber) =>
      inFolder(
        `Box/CD ${discNumber}`,
        [3, 1, 2].map((trackNumber) => ({
          title: `${discNumber}-${trackNumber}`,
          artist: `Band ${trackNumber}`,
          album: 'Box',
          discNumber,
          trackNumber,
        })),
      ),
    );
    const { library } = await libraryOf(songs);
    const [album] = await all(library.albums());
    expect(await titles(library.tracksOf({ type: 'album', refId: album!.id }))).toEqual(
      '1-1 1-2 1-3 2-1 2-2 2-3'.split(' '),
    );
  });

  test('lend their cover to songs without one, and to their artist', async () => {
    const song = { artist: 'Ash', album: 'Roots' };
    const { library } = await libraryOf([
      { ...song, title: 'One' },
      { ...song, title: 'Two', artwork: 'roots' },
    ]);
    const shown = [library.songs(), library.albums(), library.artists()];
    for (const list of shown) expect(await list.page(0, 1)).toMatchObject([{ artwork: 'roots' }]);
  });
});

describe('artists', () => {
  test('joined names are found under each, and a slash inside a name is kept', async () => {
    const { library } = await libraryOf([
      { title: 'Duet', artist: 'Moth/ Lamp' },
      { title: 'Solo', artist: 'MOTH' },
      { title: 'Loud', artist: 'On/Off (feat. Lamp)' },
    ]);
    expect(await all(library.artists())).toMatchObject([
      { name: 'Lamp', trackCount: 2 },
      { name: 'Moth', trackCount: 2 },
      { name: 'On/Off', trackCount: 1 },
    ]);
    expect((await all(library.songs()))[0]?.artist).toBe('Moth/ Lamp');
  });

  test("an album artist's page holds the album's songs", async () => {
    const { library, ids } = await libraryOf(
      ['Ash', 'Birch'].map((artist) => ({
        title: artist,
        artist,
        album: 'Mix',
        albumArtist: 'Various Artists',
      })),
    );
    const [album] = await all(library.albums());
    expect(await library.artist(album!.artistId)).toMatchObject({ trackCount: 2 });
    expect(await library.trackIdsOf({ type: 'artist', refId: album!.artistId })).toEqual(ids);
    expect(await library.albumsOf(album!.artistId)).toEqual([album]);
  });
});

describe('excluded folders', () => {
  test('take their subfolders, albums, artists and genres with them, and give them back', async () => {
    const { library, ids } = await libraryOf([
      { title: 'Talk', artist: 'Host', album: 'Show', genres: ['Speech'], path: 'Pods/Show/1.mp3' },
      { title: 'Tune', artist: 'Band', path: 'Pods 2/1.mp3' },
    ]);
    const pods = (await library.allFolders()).find(({ path }) => path === 'Pods')!;

    await library.setFolderExcluded(pods.id, true);
    expect(await titles(library.songs())).toEqual(['Tune']);
    expect(await library.albums().count()).toBe(0);
    expect(await names(library.artists())).toEqual(['Band']);
    expect(await names(library.folders())).toEqual(['Pods 2']);
    expect(await library.genres()).toEqual([]);
    expect(await library.track(ids[0]!)).toBeNull();

    await library.setFolderExcluded(pods.id, false);
    expect(await library.trackIdsOf({ type: 'songs', refId: null })).toEqual(ids);
    expect(await library.genres()).toMatchObject([{ name: 'Speech', trackCount: 1 }]);
  });
});

test('sorts by artist, year, date added and plays', async () => {
  const { db, library } = await libraryOf([
    { title: 'A', artist: 'Zed', album: 'A', year: 1999 },
    { title: 'B', artist: 'Yew', album: 'B' },
  ]);
  await addTracks(db, [{ title: 'C', artist: 'Yew', album: 'C', year: 2020 }], 1);
  await db.write([], (tx) => tx.run('INSERT INTO play_counts VALUES (2, 9), (3, 1)'));
  const orders = async (list: (sort: (typeof SORT_ORDERS)[number]) => Promise<string[]>) =>
    Promise.all(SORT_ORDERS.map(async (sort) => (await list(sort)).join('')));

  expect(await orders((sort) => titles(library.songs(sort)))).toEqual(
    'ABC BCA CAB CAB BCA'.split(' '),
  );
  expect(await orders((sort) => titles(library.albums(sort)))).toEqual(
    'ABC BCA CAB CBA BCA'.split(' '),
  );
  expect(await names(library.artists('plays'))).toEqual(['Yew', 'Zed']);
});

test('songs that cannot be played are listed, but never picked or suggested', async () => {
  const song = { artist: 'Ash', album: 'Roots' };
  const { library, ids } = await libraryOf([
    { ...song, title: 'One', trackNumber: 1 },
    { ...song, title: 'Two', trackNumber: 2 },
    { ...song, title: 'Three', trackNumber: 3, playable: false },
    { ...song, title: 'Four', trackNumber: 4 },
    { title: 'Single', artist: 'Ash' },
  ]);
  expect(await library.songs().count()).toBe(5);
  expect(await library.relatedTo(ids[1]!)).toEqual([ids[3], ids[0], ids[4]]);
  for (let attempt = 0; attempt < 30; attempt++) {
    expect([ids[2], null]).not.toContain(
      await library.randomTrackId({ type: 'songs', refId: null }),
    );
  }
});

test('the player corrects a wrong or unknown length, and no other', async () => {
  const { library, ids } = await libraryOf(
    [782_000, null, 240_500].map((durationMs, index) => ({ title: `${index}`, durationMs })),
  );
  for (const id of ids) await library.correctDuration(id, 240_000);
  expect((await all(library.songs())).map(({ durationMs }) => durationMs)).toEqual([
    240_000, 240_000, 240_500,
  ]);
});

test('counts, sections and deep pages agree with the whole list, whatever is excluded', async () => {
  const name = fc.oneof(fc.constantFrom('Ash', 'ash', 'Éa', 'Bo; Ash', '10', '夜'), fc.string());
  const song = fc.record({
    title: name,
    artist: name,
    album: fc.option(name),
    path: fc.constantFrom('a/1.mp3', 'a/b/2.mp3', 'c/3.mp3', '4.mp3'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(song), fc.array(song), fc.nat(3), async (first, second, pick) => {
      const { db, library } = await libraryOf(first);
      const folder = (await library.allFolders())[pick];
      if (folder) await library.setFolderExcluded(folder.id, true);
      await addTracks(db, second);
      await db.write([], (tx) =>
        tx.run('INSERT INTO play_counts SELECT id, id % 3 + 1 FROM tracks WHERE id % 2'),
      );
      expect(await library.trackIdsOf({ type: 'songs', refId: null }, 'plays')).toEqual(
        (await all(library.songs('plays'))).map(({ id }) => id),
      );

      const lists: PagedList<unknown>[] = [library.folders(), library.artists()];
      for (const sort of SORT_ORDERS) lists.push(library.songs(sort), library.albums(sort));
      for (const list of lists) {
        const whole = await all(list);
        expect(await list.count()).toBe(whole.length);
        for (const offset of [1, 3, whole.length]) {
          expect(await list.page(offset, 4)).toEqual(whole.slice(offset, offset + 4));
        }
      }
      for (const { id, trackCount } of await all(library.artists())) {
        expect(await library.trackIdsOf({ type: 'artist', refId: id })).toHaveLength(trackCount);
      }
    }),
    { seed: 2, numRuns: 25 },
  );
});
