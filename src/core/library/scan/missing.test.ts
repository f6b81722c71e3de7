import fc from 'fast-check';
import { FileUnavailable } from '../musicSource';
import { scannedFolder } from '../testing/scannedFolder';
import type { Track } from '../track';

const ONE = { path: 'Card/1.mp3', title: 'One', artist: 'Ash', album: 'Roots', seconds: 40 };
const TWO = { path: 'Card/2.mp3', title: 'Two', artist: 'Ash', album: 'Roots', seconds: 50 };

const idsByPath = (songs: Track[]) => Object.fromEntries(songs.map(({ path, id }) => [path, id]));

async function scanned(songs = [ONE, TWO] as Parameters<typeof scannedFolder>[0]) {
  const folder = await scannedFolder(songs);
  const before = await folder.scan();
  return {
    ...folder,
    before,
    ids: idsByPath(before),
    rescan: async () => idsByPath(await folder.scan()),
  };
}

describe('missing is not deleted', () => {
  test('an ejected card leaves every list, is counted once, and returns unread', async () => {
    const folder = await scanned();
    folder.move('Card', '.ejected');
    await folder.scan();
    expect(await folder.scan()).toEqual([]);
    expect(await folder.library.albums().count()).toBe(0);
    expect(await folder.library.artists().count()).toBe(0);
    expect(folder.told).toEqual([{ kind: 'songsRemoved', count: 2 }]);

    folder.move('.ejected', 'Card');
    expect(await folder.scan()).toEqual(folder.before);
    expect(folder.used.opened).toEqual([]);
    expect(await folder.library.albums().page(0, 9)).toMatchObject([{ trackCount: 2 }]);
  });

  test('a song that went and came while its folder was excluded stays hidden until included', async () => {
    const folder = await scanned();
    const [card] = await folder.library.allFolders();
    await folder.library.setFolderExcluded(card!.id, true);
    folder.move('Card', '.ejected');
    await folder.scan();
    folder.move('.ejected', 'Card');
    folder.remove(TWO.path);
    expect(await folder.scan()).toEqual([]);
    await folder.library.setFolderExcluded(card!.id, false);
    expect(await folder.listed()).toEqual([folder.before[0]]);
    expect(folder.told).toEqual([]);
  });

  test('a song from a backup takes up its hidden row when its file turns up', async () => {
    const folder = await scannedFolder([TWO]);
    await folder.db.write([], (tx) =>
      tx.run(`INSERT INTO tracks (id, source, uri, path, title, artist, album, duration_ms, visible, added_at)
              VALUES (77, 'local', '', '/old/phone/two.flac', 'Two', 'Ash', 'Roots', 50500, 0, 0)`),
    );
    expect(await folder.scan()).toMatchObject([{ id: 77, path: TWO.path }]);
    expect(await folder.library.artists().page(0, 9)).toMatchObject([{ trackCount: 1 }]);
  });
});

describe('a song keeps its id when it is', () => {
  test.each([
    ['moved', { path: 'Elsewhere/1.mp3' }],
    ['renamed', { path: 'Card/01 - One.mp3' }],
    ['retagged', { title: 'Uno', artist: 'Fresno', album: 'Raíces' }],
    ['converted', { path: 'Card/1.flac' }],
    ['moved and given another album', { path: 'Best/07.mp3', album: 'Best of Ash' }],
    ['moved and given another title', { path: 'Best/1.mp3', title: 'Number One' }],
  ])('%s', async (_, change) => {
    const folder = await scanned();
    const changed = { ...ONE, ...change };
    folder.remove(ONE.path);
    folder.write(changed);
    const songs = await folder.scan();
    expect(idsByPath(songs)).toEqual({
      [changed.path]: folder.ids[ONE.path],
      [TWO.path]: folder.ids[TWO.path],
    });
    expect(songs).toContainEqual(
      expect.objectContaining({ title: changed.title, album: changed.album }),
    );
    expect(folder.told).toEqual([]);
  });

  test('untagged and renamed, which changes its title', async () => {
    const folder = await scanned([{ path: 'track01.mp3' }]);
    folder.move('track01.mp3', 'Demo.mp3');
    expect(await folder.scan()).toMatchObject([{ id: folder.before[0]!.id, title: 'Demo' }]);
  });

  test('swapped with its neighbour', async () => {
    const folder = await scanned([ONE, { ...TWO, seconds: ONE.seconds }]);
    folder.move(ONE.path, 'swap');
    folder.move(TWO.path, ONE.path);
    folder.move('swap', TWO.path);
    expect(await folder.rescan()).toEqual({
      [TWO.path]: folder.ids[ONE.path],
      [ONE.path]: folder.ids[TWO.path],
    });
  });

  test('one of two copies that move together', async () => {
    const folder = await scanned(['A', 'B'].map((name) => ({ ...ONE, path: `Old/${name}/1.mp3` })));
    folder.move('Old', 'New');
    expect(await folder.rescan()).toEqual({
      'New/A/1.mp3': folder.ids['Old/A/1.mp3'],
      'New/B/1.mp3': folder.ids['Old/B/1.mp3'],
    });
  });
});

describe('there is no guessing', () => {
  test('between two candidates that are equally good', async () => {
    const folder = await scanned([ONE]);
    folder.remove(ONE.path);
    folder.write({ ...ONE, path: 'A/1.mp3' }, { ...ONE, path: 'B/1.mp3' });
    const ids = Object.values(await folder.rescan());
    expect(ids).toHaveLength(2);
    expect(ids).not.toContain(folder.ids[ONE.path]);
    expect(folder.told).toEqual([{ kind: 'songsRemoved', count: 1 }]);
  });

  test('when another song takes over a path; the first gets its id back on returning', async () => {
    const folder = await scanned([ONE]);
    folder.write({ ...TWO, path: ONE.path });
    expect((await folder.rescan())[ONE.path]).not.toBe(folder.ids[ONE.path]);
    folder.write(ONE);
    expect(await folder.rescan()).toEqual(folder.ids);
  });
});

describe('nothing is marked missing by a scan that', () => {
  async function withOneFileGone() {
    const folder = await scanned();
    folder.remove(TWO.path);
    folder.write({ path: 'New.mp3', seconds: 60 });
    return folder;
  }

  test('cannot finish its listing', async () => {
    const folder = await withOneFileGone();
    folder.source.list = () => Promise.reject(new Error('I/O error'));
    expect(await folder.rescan()).toEqual(folder.ids);
    expect(folder.told).toEqual([{ kind: 'scanStopped', cause: 'folderUnreadable' }]);
  });

  test('loses its permission, and so sees no files', async () => {
    const folder = await withOneFileGone();
    folder.source.list = async () => {
      folder.source.status = async () => ({ access: 'denied', name: null });
    };
    expect(await folder.rescan()).toEqual(folder.ids);
    expect(folder.told).toEqual([{ kind: 'scanStopped', cause: 'accessLost' }]);
    expect(folder.scanner.store.getState().access).toBe('denied');
  });

  test('is cancelled; it keeps the songs that it has read', async () => {
    const folder = await withOneFileGone();
    folder.db.onChange(() => folder.scanner.cancel());
    expect(await folder.rescan()).toEqual({ ...folder.ids, 'New.mp3': expect.any(Number) });
    expect(folder.told).toEqual([]);
  });

  test('is cancelled while a source on another thread lists, and shows no error', async () => {
    const folder = await withOneFileGone();
    folder.source.list = (listing) => {
      folder.scanner.cancel();
      return listing.add([]).catch((error) => Promise.reject(structuredClone(error)));
    };
    expect(await folder.rescan()).toEqual(folder.ids);
    expect(folder.told).toEqual([]);
  });

  test('cannot store a new song; the next scan makes up for it', async () => {
    const folder = await withOneFileGone();
    const sql = (script: string) => folder.db.write([], (tx) => tx.exec(script));
    await sql("CREATE TRIGGER full BEFORE INSERT ON tracks BEGIN SELECT raise(FAIL, 'full'); END");
    await expect(folder.scan()).rejects.toThrow('full');
    expect(await folder.listed()).toEqual(folder.before);
    await sql('DROP TRIGGER full');
    expect(Object.keys(await folder.rescan())).toEqual(['New.mp3', ONE.path]);
  });

  test('cannot look into one folder', async () => {
    const folder = await scanned();
    folder.source.list = async (listing) => listing.skipFolder('Card', 'unreadable');
    expect(await folder.rescan()).toEqual(folder.ids);
    expect(folder.told).toMatchObject([{ first: { path: 'Card', reason: 'unreadable' } }]);
  });

  test('cannot open a changed file; the next scan tries again', async () => {
    const folder = await scanned();
    const { read } = folder.source;
    folder.write({ ...ONE, title: 'Anew' });
    folder.source.read = () => Promise.reject(new FileUnavailable('denied'));
    expect(await folder.scan()).toEqual(folder.before);
    folder.source.read = read;
    expect((await folder.scan())[0]).toMatchObject({ id: folder.ids[ONE.path], title: 'Anew' });
  });
});

test('after any moves, removals and retags, ids hold and the lists are those of a fresh scan', async () => {
  const place = fc.record({
    folder: fc.constantFrom('A', 'B', 'A/CD 1', '.gone'),
    artist: fc.constantFrom('Ash', 'Birch', 'Ash; Elm'),
    album: fc.constantFrom('Roots', 'Sap', undefined),
  });
  const rounds = fc.array(fc.array(fc.tuple(fc.nat(3), place)), { minLength: 1, maxLength: 4 });
  const shape = async ({ library }: Awaited<ReturnType<typeof scannedFolder>>) => ({
    artists: (await library.artists().page(0, 99)).map(({ name, trackCount }) => [
      name,
      trackCount,
    ]),
    albums: (await library.albums().page(0, 99))
      .map(({ title, artist, trackCount }) => `${title} ${artist} ${trackCount}`)
      .sort(),
  });
  await fc.assert(
    fc.asyncProperty(rounds, async (edits) => {
      const folder = await scannedFolder();
      const files = new Map<number, typeof ONE>();
      const ids = new Map<string, number>();
      for (const round of edits) {
        for (const [song, { folder: name, artist, album }] of round) {
          const before = files.get(song);
          if (before) folder.remove(before.path);
          const file = { path: `${name}/${song}.mp3`, title: `${song}`, seconds: 40 + song * 5 };
          // One tag changes at a time; with none in common it could be anybody's song.
          const tags = before ? { artist: before.artist, album } : { artist, album };
          files.set(song, { ...file, ...tags } as typeof ONE);
          folder.write(files.get(song)!);
        }
        for (const { title, id } of await folder.scan()) {
          expect(ids.get(title) ?? id).toBe(id);
          ids.set(title, id);
        }
      }
      const fresh = await scannedFolder([...files.values()]);
      await fresh.scan();
      expect(await shape(folder)).toEqual(await shape(fresh));
    }),
    { seed: 7, numRuns: 30 },
  );
});
