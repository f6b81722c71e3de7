import { encodeSong } from '../../tools/sample-music/index.mjs';
import { documentPickerModel } from './models/expo-document-picker';
import { cachePath, disk, moveFiles, readableFile } from './support/disk';
import { putMusic } from './support/music';
import { scanPhone } from './support/scanPhone';

const picked = (title: string) => ({
  name: '01 #1.mp3',
  bytes: encodeSong({ path: '.mp3', title }),
});

test('an import keeps both of two namesakes, and one of two copies', async () => {
  const { scanner, scan } = await scanPhone();
  await scanner.addMusic();
  expect(await scan()).toEqual([]);

  documentPickerModel.next = [picked('One'), picked('Two'), picked('One')];
  await scanner.addMusic();
  expect(await scan()).toMatchObject([
    { title: 'One', path: 'Imported/01 #1.mp3' },
    { title: 'Two', path: 'Imported/01 #1 2.mp3' },
  ]);
  expect([...disk.files.keys()].filter((path) => path.startsWith(cachePath()))).toEqual([]);
});

test('songs and covers outlast an update that moves the container', async () => {
  putMusic([{ path: 'One.mp3', album: 'Roots' }]);
  const { scan, source, covers, told } = await scanPhone();
  const [song] = await scan();

  moveFiles(disk.container, (disk.container = '/var/mobile/Containers/Data/Application/B2'));
  expect(readableFile((await source.open(song!)).url)).toBeDefined();
  expect(readableFile((await covers.urlOf(song!.artwork!))!)).toBeDefined();
  expect(await scan()).toEqual([song]);
  expect(told).toEqual([]);
});
