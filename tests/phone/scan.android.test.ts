import { encodeSong } from '../../tools/sample-music/index.mjs';
import { mediaLibraryModel } from './models/expo-media-library';
import { disk } from './support/disk';
import { audioAt, moveMusic, musicPath, putFile, putMusic } from './support/music';
import { scanPhone } from './support/scanPhone';

const SONG = { path: 'Ash/One.mp3', title: 'One', artist: 'Ash', album: 'ریشه‌ها' };

test('nothing is asked until the listener wishes, and a refusal leaves the library empty', async () => {
  putMusic([SONG], { granted: false });
  const { scanner, scan } = await scanPhone();
  await scanner.start();
  expect(disk.audioPermission.prompts).toBe(0);

  disk.audioPermission.answer = false;
  await scanner.requestAccess();
  expect(await scan()).toEqual([]);
  expect(scanner.store.getState().access).toBe('denied');

  disk.audioPermission.granted = true;
  await scanner.start();
  expect(await scan()).toHaveLength(1);
});

test('names come from the file, and so does a length that the index lacks', async () => {
  putMusic([SONG]);
  putFile('Ash/Two.mp3', encodeSong({ ...SONG, title: 'Two', seconds: 240, cover: null }), null);
  const { scan, library } = await scanPhone();
  expect((await scan())[1]!.durationMs! / 1000).toBeCloseTo(240, 0);
  expect(await library.albums().page(0, 9)).toMatchObject([{ title: SONG.album, trackCount: 2 }]);
  expect((await library.allFolders()).map(({ name }) => name)).toEqual(['Ash']);
});

test('brackets in a path do not stop later scans', async () => {
  putMusic([{ ...SONG, path: 'Ash [FLAC]/One | Two^.mp3' }]);
  const { scan } = await scanPhone();
  await scan();
  putMusic([{ ...SONG, title: 'New', path: 'Oak/New.mp3' }]);
  expect(await scan()).toHaveLength(2);
});

test('a rescan asks for no path, yet follows a moved folder and new ids', async () => {
  putMusic([SONG]);
  const { scan, source } = await scanPhone();
  const [before] = await scan();
  await scan();
  expect(mediaLibraryModel.pathQueries).toBe(1);

  moveMusic('Ash', 'Oak');
  expect(await scan()).toMatchObject([{ id: before!.id, path: musicPath('Oak/One.mp3') }]);

  for (const { media } of disk.files.values()) if (media) media.id += 1000;
  const [after] = await scan();
  expect(after!.id).toBe(before!.id);
  expect(audioAt((await source.open(after!)).url)?.path).toBe(musicPath('Oak/One.mp3'));
});

test('a permission that is taken away during a scan removes nothing', async () => {
  putMusic([SONG]);
  const { scan, source, told } = await scanPhone();
  const [song] = await scan();
  const { list } = source;
  source.list = (listing) => ((disk.audioPermission.granted = false), list(listing));
  expect(await scan()).toEqual([song]);
  expect(told).toEqual([{ kind: 'scanStopped', cause: 'accessLost' }]);
  await expect(source.open(song!)).rejects.toMatchObject({ cause: 'denied' });
});
