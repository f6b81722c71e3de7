import type { FileExchange } from '../../src/core/collections/fileExchange';
import type { SqlConnection } from '../../src/core/db/database';
import type { CoverStore } from '../../src/core/library/coverStore';
import type { SecretStore } from '../../src/core/spotify/spotifyPlatform';

const textOf = (bytes: Uint8Array) => Buffer.from(bytes).toString();

export function sqlConnectionContract(open: () => Promise<SqlConnection>) {
  let sql: SqlConnection;
  beforeEach(async () => {
    sql = await open();
    await sql.exec('CREATE TABLE t (id INTEGER PRIMARY KEY, value UNIQUE); CREATE TABLE u (a)');
  });
  afterEach(() => sql.close());

  test.each([["it's 夜'); DROP TABLE t; --"], [2 ** 40], [0.5], [null], [Uint8Array.of(0, 255)]])(
    'stores %p as it is',
    async (value) => {
      const stored = await sql.run('INSERT INTO t VALUES (7, ?)', [value]);
      expect(stored).toEqual({ changes: 1, lastInsertRowId: 7 });
      const [row] = await sql.all<{ value: unknown }>('SELECT value FROM t', []);
      const isBytes = value instanceof Uint8Array;
      expect(isBytes ? [...(row.value as Uint8Array)] : row.value).toEqual(
        isBytes ? [0, 255] : value,
      );
    },
  );

  test('a failure keeps its cause, and the connection goes on working', async () => {
    await sql.run('INSERT INTO t (value) VALUES (1)', []);
    await expect(sql.run('INSERT INTO t (value) VALUES (1)', [])).rejects.toMatchObject({
      message: expect.stringContaining('UNIQUE'),
    });
    expect(await sql.all('SELECT count(*) AS n FROM t', [])).toEqual([{ n: 1 }]);
  });
}

export function secretStoreContract(secrets: SecretStore) {
  test('holds one secret until it is replaced or erased', async () => {
    await secrets.erase();
    expect(await secrets.read()).toBeNull();
    await secrets.write('first');
    await secrets.write('second');
    expect(await secrets.read()).toBe('second');
    await secrets.erase();
    expect(await secrets.read()).toBeNull();
  });
}

export function coverStoreContract(
  create: () => CoverStore,
  fetch: (url: string) => Promise<Uint8Array>,
) {
  test('gives back a picture by its name, and nothing for an unknown one', async () => {
    const covers = create();
    await covers.save('a.png', Buffer.from('one'), null);
    await covers.save('b.png', Buffer.from('two'), null);
    expect(textOf(await fetch((await covers.urlOf('a.png'))!))).toBe('one');
    expect(await covers.urlOf('none.png')).toBeNull();
  });

  test('passes a web address through', async () => {
    expect(await create().urlOf('https://example.com/a.jpg')).toBe('https://example.com/a.jpg');
  });
}

interface Listener {
  /** Unless this is called, they cancel the picker. */
  willPick(name: string, bytes: Uint8Array): void;
  received(): Promise<{ name: string; mimeType?: string; bytes: Uint8Array }>;
}

export function fileExchangeContract(files: FileExchange, listener: Listener) {
  test('a picked file has its name, its size and its bytes; a cancel gives null', async () => {
    listener.willPick('Früh #1.m3u', Buffer.from('夜.mp3'));
    const picked = (await files.pick('playlist'))!;
    expect(picked).toMatchObject({ name: 'Früh #1.m3u', size: 7 });
    expect(textOf(await picked.read())).toBe('夜.mp3');
    expect(await files.pick('playlist')).toBeNull();
  });

  test('an offered file arrives as UTF-8, under its name and type', async () => {
    await files.offer('backup', '100% Früh [a|b].json', '"夜"');
    const { bytes, ...file } = await listener.received();
    expect(file).toEqual({ name: '100% Früh [a|b].json', mimeType: 'application/json' });
    expect(textOf(bytes)).toBe('"夜"');
  });
}
