import { FileUnavailable, type ListedFile, type MusicSource } from '../musicSource';
import { readCompanion, withFile } from '../withFile';

export interface SourceUnderTest {
  source: MusicSource;
  put(path: string, bytes: Uint8Array): void;
  remove(path: string): void;
  /** What a player would read from an address. */
  fetch(url: string): Promise<Uint8Array | undefined>;
}

const bytesOf = (length: number, first = 0) =>
  Uint8Array.from({ length }, (_, index) => (first + index) % 251);

async function listAll(source: MusicSource): Promise<ListedFile[]> {
  const listed: ListedFile[] = [];
  await source.list({
    add: async (files) => void listed.push(...files),
    lastPathOf: () => undefined,
    skipFolder: (path) => {
      throw new Error(`Skipped ${path}`);
    },
  });
  return listed;
}

/** What every MusicSource does. */
export function musicSourceContract(create: () => Promise<SourceUnderTest>) {
  test('lists audio files at any depth, and nothing hidden or of another kind', async () => {
    const { source, put } = await create();
    const others = ['.hidden.mp3', '.trash/old.mp3', 'Band/notes.txt', 'Band/._one.flac'];
    for (const path of ['Band/Live/one.FLAC', 'two.mp3', ...others]) put(path, bytesOf(9));
    expect((await listAll(source)).map(({ path }) => path).sort()).toEqual([
      expect.stringMatching(/(^|\/)Band\/Live\/one\.FLAC$/),
      expect.stringMatching(/(^|\/)two\.mp3$/),
    ]);
  });

  test('a stamp changes with its file, and only then', async () => {
    const { source, put } = await create();
    const stamp = async () => (await listAll(source))[0]!.stamp;
    put('a.mp3', bytesOf(9));
    const before = await stamp();
    expect(await stamp()).toBe(before);
    put('a.mp3', bytesOf(10));
    expect([before, null]).not.toContain(await stamp());
  });

  test('reads ranges in any order', async () => {
    const { source, put } = await create();
    put('a.mp3', bytesOf(100_000));
    await withFile(source, (await listAll(source))[0]!, async (file) => {
      expect(file.size).toBe(100_000);
      for (const at of [99_990, 0, 50_000]) {
        expect([...(await file.read(at, 10))]).toEqual([...bytesOf(10, at)]);
      }
    });
  });

  test.each(['x%20y', 'No. #1', 'Why?', '100%', 'Ça va 夜', "it's a+b & [c] | d^e"])(
    'a folder and a file named "%s" can be read and played',
    async (name) => {
      const { source, put, fetch } = await create();
      put(`${name}/${name}.mp3`, bytesOf(3));
      put(`${name}/${name}.lrc`, bytesOf(2));
      const [file] = await listAll(source);
      expect(file!.path.endsWith(`${name}/${name}.mp3`)).toBe(true);
      expect(await withFile(source, file!, async ({ size }) => size)).toBe(3);
      expect([...(await fetch((await source.open(file!)).url))!]).toEqual([0, 1, 2]);
      expect(await readCompanion(source, file!.path.replace(/mp3$/, 'lrc'), 9)).toHaveLength(2);
    },
  );

  test('a file that has gone is said to be missing', async () => {
    const { source, put, remove } = await create();
    put('a.mp3', bytesOf(3));
    const [file] = await listAll(source);
    remove('a.mp3');
    for (const attempt of [source.open, source.read]) {
      const error = await attempt(file!).catch((reason) => reason);
      expect(error).toBeInstanceOf(FileUnavailable);
      expect(error.cause).toBe('missing');
    }
  });

  test('the listing ends when its receiver fails', async () => {
    const { source, put } = await create();
    put('a.mp3', bytesOf(3));
    const add = () => Promise.reject(new Error('enough'));
    await expect(
      source.list({ add, lastPathOf: jest.fn(), skipFolder: jest.fn() }),
    ).rejects.toThrow('enough');
  });
}
