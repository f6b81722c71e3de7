import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MIGRATIONS } from '../../src/core/db/migrations';
import { addTracks } from '../../src/core/library/addTracks';
import { Search } from '../../src/core/search/search';
import { openDevice } from '../../tools/faults/device';

// databases/N.sqlite was written by the release that introduced schema N, and never changes.
const stored = (name) => path.join(__dirname, 'databases', name);
const scratch = mkdtempSync(path.join(tmpdir(), 'formats-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const schemaOf = ({ db }) => db.all('SELECT name, sql FROM sqlite_schema ORDER BY name');

async function expectWhole({ playlists, favorites, history, settings }) {
  const [run] = await playlists.all();
  const titles = (await playlists.entries(run.id)).map(({ track }) => track.title);
  expect([run.name, ...titles]).toEqual(['Run', 'Canción', 'Harbor Lights', 'Canción']);
  expect(await favorites.list().page(0, 9)).toMatchObject([{ title: 'Harbor Lights' }]);
  expect(await history.recent()).toMatchObject([{ track: { title: 'Canción' } }]);
  await settings.load();
  expect(settings.values.spokenReplies).toBe(false);
}

test.each(MIGRATIONS.map((_, index) => index + 1))(
  'a database of version %d opens whole, with the schema of a new one',
  async (version) => {
    const file = path.join(scratch, `${version}.sqlite`);
    copyFileSync(stored(`${version}.sqlite`), file);
    const device = await openDevice(file, '');

    await expectWhole(device);
    expect((await new Search(device).find('cancion')).tracks).toMatchObject([{ title: 'Canción' }]);
    expect(await schemaOf(device)).toEqual(await schemaOf(await openDevice(':memory:', '')));
    await device.db.close();
  },
);

test('a backup of version 1 restores whole where the paths differ', async () => {
  const device = await openDevice(':memory:', '');
  const song = (title) => ({
    title,
    artist: 'The Paper Lanterns',
    album: 'Tides',
    path: `Card/Tides/${title}.flac`,
    durationMs: 60_000,
  });
  await addTracks(device.db, [song('Canción'), song('Harbor Lights')]);
  const bytes = readFileSync(stored('backup-1.json'));

  await device.backup.restore({ name: 'backup.json', size: bytes.length, read: async () => bytes });

  await expectWhole(device);
});
