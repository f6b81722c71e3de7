import { readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { encodeSong } from '../../../../tools/sample-music/index.mjs';
import { LIMITS } from '../limits';
import { musicSourceContract } from '../testing/musicSourceContract';
import { pngOf, scannedFolder } from '../testing/scannedFolder';

const fixture = (name: string) => readFileSync(path.join(__dirname, '../testing/files', name));

const albumOf = (album: string, length: number, more = {}) =>
  Array.from({ length }, (_, index) => ({
    path: `${album}/${index + 1}.mp3`,
    title: `${album} ${index + 1}`,
    artist: 'Ash',
    album,
    ...more,
  }));

describe('a folder on disk', () => {
  musicSourceContract(async () => ({
    ...(await scannedFolder()),
    fetch: async (url) => readFileSync(new URL(url)),
  }));

  test('is listed once, though a link leads back into it', async () => {
    const folder = await scannedFolder(albumOf('Roots', 1));
    symlinkSync(folder.root, path.join(folder.root, 'Roots/again'));
    expect(await folder.scan()).toHaveLength(1);
  });
});

describe('what is listed', () => {
  test('songs of 30 s or more, by file name where they have no tags', async () => {
    const folder = await scannedFolder([
      { path: 'Take 1.5.flac', seconds: 30 },
      { path: 'Short.flac', seconds: 29.9 },
    ]);
    expect(await folder.scan()).toMatchObject([
      { title: 'Take 1.5', artist: 'Unknown artist', album: null, durationMs: 30_000 },
    ]);
    expect(folder.told).toEqual([]);
  });

  test('an M4A that is named .mp3, with its tags', async () => {
    const folder = await scannedFolder([], 0);
    folder.put('liar.mp3', fixture('song.m4a'));
    expect(await folder.scan()).toMatchObject([{ title: 'Søng 夜' }]);
  });

  test('a format that the platform cannot play, marked', async () => {
    const folder = await scannedFolder([], 0);
    folder.put('a.m4a', fixture('alac.m4a'));
    folder.put('b.m4a', fixture('song.m4a'));
    folder.source.canPlay = (format) => format !== 'alac';
    expect((await folder.scan()).map(({ playable }) => playable)).toEqual([false, true]);
  });

  test('nothing from folders of calls, voice notes and ringtones, until they are included', async () => {
    const names = ['Ringtones', 'Recordings/Call', 'WhatsApp Voice Notes/2026', 'Call of the Wild'];
    const folder = await scannedFolder(names.map((name) => ({ path: `${name}/${name[0]}.mp3` })));
    expect(await folder.scan()).toHaveLength(1);
    expect(folder.used.opened).toEqual(['Call of the Wild/C.mp3']);
    expect(await folder.library.excludedFolderCount()).toBe(3);

    const ringtones = (await folder.library.allFolders()).find(({ name }) => name === 'Ringtones')!;
    await folder.library.setFolderExcluded(ringtones.id, false);
    expect(await folder.scan()).toHaveLength(2);
  });
});

describe('bad files', () => {
  test('are named with the reason, once, and the scan goes on', async () => {
    const folder = await scannedFolder(albumOf('Roots', 1));
    folder.put('Cut off.mp3', encodeSong({ path: 'a.mp3', title: 'Never read' }).subarray(0, 25));
    folder.put('empty.flac', '');
    symlinkSync('nowhere', path.join(folder.root, 'link.mp3'));

    expect((await folder.scan()).map(({ title }) => title)).toEqual(['Cut off', 'Roots 1']);
    await folder.scan();
    const problems = [
      { path: 'Cut off.mp3', reason: 'damagedTags' },
      { path: 'empty.flac', reason: 'notAudio' },
      { path: 'link.mp3', reason: 'unreadable' },
    ];
    expect(folder.scanner.store.getState().problems).toEqual(problems);
    expect(folder.told).toEqual([{ kind: 'filesNotRead', first: problems[0], count: 3 }]);

    folder.write({ path: 'Cut off.mp3' }, { path: 'empty.flac' });
    folder.remove('link.mp3');
    expect(await folder.scan()).toHaveLength(3);
    expect(folder.scanner.store.getState().problems).toEqual([]);
  });

  test('a cover that cannot be stored does not cost the song', async () => {
    const folder = await scannedFolder(albumOf('Roots', 1, { cover: pngOf(9, 9) }));
    folder.covers.save = () => Promise.reject(new Error('The disk is full.'));
    expect(await folder.scan()).toMatchObject([{ title: 'Roots 1', artwork: null }]);
  });
});

describe('covers', () => {
  test('are read and stored once for each album, at display size', async () => {
    const folder = await scannedFolder([
      ...albumOf('Large', 10, { cover: pngOf(3000, 1500, 500_000) }),
      ...albumOf('Small', 2, { cover: pngOf(300, 300) }),
    ]);
    const songs = await folder.scan();
    expect(folder.savedCovers.map(({ shrinkTo }) => shrinkTo)).toEqual([
      { width: 1000, height: 500 },
      null,
    ]);
    expect(new Set(songs.map(({ artwork }) => artwork)).size).toBe(2);
    expect(folder.used.bytes).toBeLessThan(500_000 + songs.length * 70_000);
    expect(folder.used.opened).toHaveLength(songs.length);
  });

  test('stay with their own albums in a folder of several', async () => {
    const folder = await scannedFolder(
      ['A', 'B', 'A'].map((album, index) => ({
        path: `${index}.mp3`,
        album,
        cover: pngOf(9, album.charCodeAt(0)),
      })),
    );
    const [a, b, a2] = (await folder.scan()).map(({ artwork }) => artwork);
    expect([null, a]).not.toContain(b);
    expect(a2).toBe(a);
  });

  test("fall back to the folder's picture, even one that is added later", async () => {
    const folder = await scannedFolder([{ path: 'Box/CD 1/a.mp3', album: 'Box' }]);
    const [before] = await folder.scan();
    folder.put('Box/Folder.JPG', fixture('cover.jpg'));
    expect(await folder.scan()).toEqual([{ ...before, artwork: folder.savedCovers[0]!.name }]);
    expect(before!.artwork).toBeNull();
  });
});

describe('work', () => {
  test('a rescan with nothing changed opens no file and writes nothing', async () => {
    const folder = await scannedFolder([
      ...albumOf('Roots', 30),
      { path: 'short.mp3', seconds: 2 },
    ]);
    folder.put('text.mp3', 'not audio');
    await folder.scan();
    const changes = () => folder.db.first('SELECT total_changes()');
    const before = await changes();
    await folder.scan();
    expect(folder.used.opened).toEqual([]);
    expect(await changes()).toEqual(before);

    folder.write({ ...albumOf('Roots', 1)[0]!, year: 2001 });
    await folder.scan();
    expect(folder.used.opened).toEqual(['Roots/1.mp3']);
  });

  test('the first songs are listed after a dozen files, and progress is shown', async () => {
    const folder = await scannedFolder(albumOf('Long', 300));
    const openedAtWrite: number[] = [];
    const progress = new Set<string>();
    folder.db.onChange(() => openedAtWrite.push(folder.used.opened.length));
    folder.scanner.store.subscribe(({ done, total }) => progress.add(`${done}/${total}`));
    await folder.scan();
    expect(openedAtWrite[0]).toBe(12);
    expect([...progress]).toEqual(['0/0', '12/300', '262/300', '300/300']);
  });

  test('scans never overlap, and a request during one is not lost', async () => {
    const folder = await scannedFolder(albumOf('Roots', 20));
    const stop = folder.db.onChange(() => {
      stop();
      folder.write({ path: 'Late.mp3' });
      void folder.scanner.rescan();
    });
    expect(await folder.scan()).toHaveLength(21);
    expect(folder.used.opened).toHaveLength(21);
    expect(folder.scanner.store.getState().scanning).toBe(false);
  });
});

describe('limits', () => {
  test('a folder that lies too deep is named, and the rest is listed', async () => {
    const deep = (depth: number) => Array(depth).fill('d').join('/');
    const folder = await scannedFolder(
      [LIMITS.folderDepth, LIMITS.folderDepth + 1].map((depth) => ({
        path: `${deep(depth)}/a.mp3`,
      })),
    );
    expect(await folder.scan()).toHaveLength(1);
    expect(folder.scanner.store.getState().problems).toEqual([
      { path: deep(LIMITS.folderDepth + 1), reason: 'tooDeep' },
    ]);
  });

  test.each([
    ['bytes', () => pngOf(9, 9, LIMITS.coverBytes)],
    ['pixels', () => pngOf(30_000, 30_000)],
  ])('a cover of too many %s is never decoded', async (_, cover) => {
    const folder = await scannedFolder(albumOf('Huge', 1, { cover: cover() }));
    expect(await folder.scan()).toMatchObject([{ title: 'Huge 1', artwork: null }]);
    expect(folder.savedCovers).toEqual([]);
    expect(folder.told).toMatchObject([{ first: { reason: 'coverTooLarge' } }]);
  });

  test('an endless listing is refused, and nothing is removed', async () => {
    const folder = await scannedFolder(albumOf('Roots', 2));
    await folder.scan();
    folder.source.list = async ({ add }) => {
      for (let part = 0; ; part++) {
        const paths = Array.from({ length: 5000 }, (_, index) => `${part}/${index}.mp3`);
        await add(paths.map((path) => ({ uri: path, path, stamp: '1' })));
      }
    };
    expect(await folder.scan()).toHaveLength(2);
    expect(folder.told).toEqual([{ kind: 'scanStopped', cause: 'tooManyFiles' }]);
  });
});
