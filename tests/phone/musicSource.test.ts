import { Platform } from 'react-native';
import { musicSourceContract } from '../../src/core/library/testing/musicSourceContract';
import { createCoverStore } from '../../src/platform/library/coverStore';
import { createMusicSource } from '../../src/platform/library/musicSource';
import { cachePath, disk, documentsPath, pathOf, readableFile } from './support/disk';
import { putFile, removeMusic } from './support/music';

describe('the music source', () => {
  musicSourceContract(async () => {
    disk.audioPermission.granted = true;
    return {
      source: createMusicSource(),
      put: putFile,
      remove: removeMusic,
      fetch: async (url) => readableFile(url)?.bytes,
    };
  });

  afterEach(() => expect(disk.openHandles).toBe(0));
});

describe('the cover store', () => {
  const picture = Buffer.from('picture');
  const textAt = (url: string | null) => Buffer.from(readableFile(url!)!.bytes).toString();

  test('keeps covers where neither the system nor the Files app can remove them', async () => {
    const covers = createCoverStore();
    await covers.save('small.png', picture, null);
    await covers.save('large.jpg', picture, { width: 1000, height: 750 });
    await covers.save('large.jpg', picture, { width: 1000, height: 750 });

    expect(textAt(await covers.urlOf('small.png'))).toBe('picture');
    expect(textAt(await covers.urlOf('large.jpg'))).toBe('jpeg 1000x750');
    expect(disk.files.size).toBe(2);
    const path = pathOf((await covers.urlOf('small.png'))!);
    expect(path.startsWith(cachePath())).toBe(false);
    expect(path.startsWith(documentsPath())).toBe(Platform.OS === 'android');
  });
});
