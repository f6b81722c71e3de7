import { resolveObjectURL } from 'node:buffer';
import { musicSourceContract } from '../../src/core/library/testing/musicSourceContract';
import { runFileWorkerHere } from './sameThreadWorker';

runFileWorkerHere();

// The browser tests run this adapter over Chromium's own handles. Those cannot lose their permission.
jest.doMock('idb-keyval', () => {
  let stored: unknown;
  return {
    createStore: () => (stored = undefined),
    get: async () => stored,
    set: async (_: string, value: unknown) => void (stored = value),
  };
});

async function chosenFolder() {
  const files = new Map<string, File>();
  const browser = { permission: 'granted', tapped: false };
  const allow = (found: boolean) => {
    if (browser.permission !== 'granted') throw new DOMException('', 'NotAllowedError');
    if (!found) throw new DOMException('', 'NotFoundError');
  };
  const handleOf = (path: string): object => {
    const prefix = path && `${path}/`;
    const inside = () => [...files.keys()].filter((file) => file.startsWith(prefix));
    const child = async (name: string) => handleOf(prefix + name);
    return {
      name: path.split('/').at(-1) || 'Music',
      kind: files.has(path) ? 'file' : 'directory',
      getDirectoryHandle: child,
      getFileHandle: child,
      getFile: async () => (allow(files.has(path)), files.get(path)),
      async *values() {
        allow(true);
        const names = new Set(inside().map((file) => file.slice(prefix.length).split('/')[0]!));
        for (const name of names) yield await child(name);
      },
      queryPermission: async () => browser.permission,
      requestPermission: async () => (browser.permission = 'granted'),
    };
  };
  Object.assign(globalThis, {
    window: { showDirectoryPicker: async () => handleOf('') },
    document: { createElement: () => ({}) },
  });
  Object.assign(navigator, {
    userActivation: {
      get isActive() {
        return browser.tapped;
      },
    },
  });
  const { createMusicSource } = await import('../../src/platform/library/musicSource.web');
  const source = createMusicSource();
  expect(await source.status()).toEqual({ access: 'notChosen', name: null });
  await source.requestAccess();
  return {
    source,
    browser,
    put: (path: string, bytes: Uint8Array) => files.set(path, new File([bytes.slice()], path)),
    remove: (path: string) => files.delete(path),
    fetch: (url: string) => resolveObjectURL(url)!.bytes(),
  };
}

musicSourceContract(chosenFolder);

test('a permission that a restart has cost is asked for again by the tap on a song', async () => {
  const { source, browser, put } = await chosenFolder();
  const song = { uri: 'a.mp3', path: 'a.mp3' };
  const granted = jest.fn();
  source.onAccessGranted!(granted);
  put(song.path, new Uint8Array(1));
  browser.permission = 'prompt';

  expect(await source.status()).toEqual({ access: 'denied', name: 'Music' });
  await expect(source.open(song)).rejects.toMatchObject({ cause: 'denied' });
  browser.tapped = true;
  await source.open(song);
  expect(granted).toHaveBeenCalledTimes(1);
});

test('closing the picker keeps the folder', async () => {
  const { source } = await chosenFolder();
  window.showDirectoryPicker = () => Promise.reject(new DOMException('', 'AbortError'));
  await source.addMusic();
  expect(await source.status()).toEqual({ access: 'granted', name: 'Music' });
});
