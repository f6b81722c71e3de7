import fc from 'fast-check';
import { addTracks } from '../../library/addTracks';
import { Library } from '../../library/library';
import { storeStreamingTrack } from '../../spotify/streamingTracks';
import { settle } from '../../testing/testClock';
import { Refusal } from '../refusal';
import {
  dump,
  fileOf,
  FROM_SONGS,
  openCollections,
  type Collections,
} from '../testing/collections';

const songsUnder = (root: string, titles = ['Dawn', 'Noon', 'Dusk']) =>
  titles.map((title) => ({
    title,
    artist: 'Ann',
    album: 'Days',
    path: `${root}/Days/${title}.mp3`,
    size: 1000 + title.charCodeAt(1),
    durationMs: 60_000 + title.charCodeAt(1) * 5000,
  }));

const STREAMED = {
  uri: 'spotify:track:4abc',
  title: 'Far',
  artist: 'Bo',
  album: 'Away',
  durationMs: 214_000,
  artwork: 'https://i.scdn.co/image/ab67',
  link: 'https://open.spotify.com/track/4abc',
};

async function oldPhone() {
  const app = await openCollections([...songsUnder('Music'), ...songsUnder('Talks', ['Talk'])]);
  const [dawn, noon, dusk] = app.ids as [number, number, number];
  const streamed = await app.db.write([], (tx) => storeStreamingTrack(tx, STREAMED, 0));
  const { id } = await app.playlists.create('Run', [dusk, dawn, streamed.id, dusk]);
  await app.playlists.create('Empty');
  await app.favorites.set(noon, true);
  await app.history.record({ id: dawn }, { type: 'album', refId: 1, label: 'Days' }, 12_000);
  await app.history.record({ id: dusk }, { type: 'playlist', refId: id, label: 'Run' }, 15_000);
  await app.settings.update({ onboarded: true, lockedPhoneVoice: true, playbackSpeed: 1.5 });
  const library = new Library(app);
  const talks = (await library.allFolders()).find(({ path }) => path === 'Talks');
  await library.setFolderExcluded(talks!.id, true);
  return app;
}

const restore = (app: Collections, text: string) => app.backup.restore(fileOf(text));

async function playlistsOf(app: Collections) {
  const all = await app.playlists.all();
  return Object.fromEntries(
    await Promise.all(all.map(async ({ id, name }) => [name, await app.titlesOf(id)])),
  );
}

let backupText: string;
beforeAll(async () => void (backupText = await (await oldPhone()).backupText()));

test('everything arrives on a phone whose paths and ids differ', async () => {
  const app = await openCollections([
    { title: 'Unrelated', album: 'First' },
    ...songsUnder('sdcard/Audio').reverse(),
    ...songsUnder('Talks', ['Talk']),
  ]);

  const summary = await restore(app, backupText);

  expect(summary).toEqual({ playlists: 2, entries: 4, favorites: 1, songsNotFound: 0 });
  expect(await playlistsOf(app)).toEqual({ Empty: [], Run: ['Dusk', 'Dawn', 'Far', 'Dusk'] });
  expect(await app.favorites.list().page(0, 9)).toMatchObject([{ title: 'Noon' }]);
  const [, run] = await app.playlists.all();
  const [dusk, dawn] = await app.history.recent();
  expect(dusk?.context).toEqual({ type: 'playlist', refId: run?.id, label: 'Run' });
  expect(dawn?.context).toEqual({ type: 'album', refId: dawn?.track.albumId, label: 'Days' });
  expect((await app.playlists.entries(run!.id))[2]?.track).toMatchObject(STREAMED);
  expect(app.settings.values).toMatchObject({
    playbackSpeed: 1.5,
    onboarded: false,
    lockedPhoneVoice: false,
  });
  expect(await new Library(app).songs().count()).toBe(4);
});

test('a restore adds to a playlist of the same name and removes nothing', async () => {
  const app = await openCollections([...songsUnder('Music'), 'Own']);
  await app.playlists.create('RUN', [app.ids[3]!, app.ids[2]!]);
  await app.favorites.set(app.ids[3]!, true);
  await app.clock.advance(60_000);
  await app.history.record({ id: app.ids[0]! }, FROM_SONGS, 10_000);

  await restore(app, backupText);

  expect((await playlistsOf(app)).RUN).toEqual(['Own', 'Dusk', 'Dawn', 'Far', 'Dusk']);
  expect(await app.favorites.list().count()).toBe(2);
  expect(await app.history.recent()).toMatchObject([
    { track: { title: 'Dawn' }, context: FROM_SONGS },
    { track: { title: 'Dusk' } },
  ]);
});

test('songs that are not here are counted, hidden, and kept in the next backup', async () => {
  const between = await openCollections(songsUnder('Music', ['Dawn']));
  expect(await restore(between, backupText)).toMatchObject({ songsNotFound: 2 });
  expect((await playlistsOf(between)).Run).toEqual(['Dawn', 'Far']);

  const app = await openCollections(songsUnder('Elsewhere'));
  await restore(app, await between.backupText());
  expect((await playlistsOf(app)).Run).toEqual(['Dusk', 'Dawn', 'Far', 'Dusk']);
});

test('a restore waits for the scan that is under way', async () => {
  const app = await openCollections();
  app.scanner.store.setState({ scanning: true });
  const restoring = restore(app, backupText);
  await settle();
  await addTracks(app.db, songsUnder('New'));
  app.scanner.store.setState({ scanning: false });
  expect(await restoring).toMatchObject({ songsNotFound: 0 });
});

test('a file cannot make the app load pictures from other hosts', async () => {
  const app = await openCollections();
  await restore(app, backupText.replace('i.scdn.co', 'i.scdn.co.tracker.example'));
  expect(await app.db.all("SELECT artwork FROM tracks WHERE source = 'stream'")).toEqual([
    { artwork: null },
  ]);
});

test.each<[string, (text: string) => string, object]>([
  ['a playlist file', () => '#EXTM3U\nDawn.mp3', { cause: 'notBackup' }],
  ['other JSON', () => '{"name":"voice-music-player-backup"}', { cause: 'notBackup' }],
  ['half a file', (text) => text.slice(0, 300), { cause: 'backupCutOff' }],
  [
    'a later version',
    (text) => text.replace('"version":1', '"version":2'),
    { cause: 'backupNewer' },
  ],
  [
    'an unknown song',
    (text) => text.replace(/"songs":\[\d/, '"songs":[99'),
    { field: 'playlists.0.songs' },
  ],
  ['one name twice', (text) => text.replace('"Empty"', '"run"'), { field: 'playlists.1.name' }],
  [
    'a quoted version',
    (text) => text.replace('"version":1', '"version":"1"'),
    { field: 'version' },
  ],
  ['a wild setting', (text) => text.replace(':1.5', ':15'), { field: 'settings.playbackSpeed' }],
  ['a number for a title', (text) => text.replace('"Dawn"', '7'), { field: 'songs.0.title' }],
])('%s is refused with its cause and changes nothing', async (_, spoil, reason) => {
  const app = await openCollections(songsUnder('Music'));
  const before = await dump(app.db);
  await expect(restore(app, spoil(backupText))).rejects.toMatchObject({ reason });
  expect(await dump(app.db)).toEqual(before);
});

test('a disk that fills up halfway leaves nothing of the restore', async () => {
  const app = await openCollections(songsUnder('Music'));
  const before = await dump(app.db);
  const large = JSON.parse(backupText);
  large.playlists[1].songs = Array(5000).fill(0);
  await app.db.all('PRAGMA max_page_count = 1');

  await expect(restore(app, JSON.stringify(large))).rejects.toThrow('disk is full');
  expect(await dump(app.db)).toEqual(before);
});

test('whatever is on both phones, no entry is lost and a second restore changes nothing', async () => {
  // Few values, so that copies, namesakes and rivals are common.
  const song = fc.record({
    path: fc.constantFrom('a/1.mp3', 'a/2.mp3', 'b/1.mp3', 'c/a/1.mp3', '3.mp3'),
    title: fc.constantFrom('One', 'Two'),
    size: fc.constantFrom(1, 2, null),
    durationMs: fc.constantFrom(60_000, 90_000, null),
  });
  const device = fc.record({
    songs: fc.array(song, { minLength: 1, maxLength: 5 }),
    picks: fc.array(fc.nat(), { maxLength: 6 }),
    name: fc.constantFrom('Run', 'run', 'Walk'),
  });
  const open = async ({ songs, picks, name }: ReturnType<typeof device.generate>['value']) => {
    const app = await openCollections(songs);
    const trackIds = picks.map((pick) => app.ids[pick % app.ids.length]!);
    await app.playlists.create(name, trackIds);
    for (const id of trackIds.slice(0, 2)) await app.favorites.set(id, true);
    for (const id of trackIds.slice(1)) await app.history.record({ id }, FROM_SONGS, 0);
    return app;
  };

  await fc.assert(
    fc.asyncProperty(device, device, async (from, to) => {
      const text = await (await open(from)).backupText();
      const app = await open(to);
      const before = await dump(app.db);
      await restore(app, text);
      const once = await dump(app.db);
      await restore(app, text);

      expect(await dump(app.db)).toEqual(once);
      expect(once.playlist_entries).toEqual(expect.arrayContaining(before.playlist_entries!));
      expect(once.favorites).toEqual(expect.arrayContaining(before.favorites!));
      expect(once.playlist_entries!.length).toBeGreaterThanOrEqual(from.picks.length);
    }),
    { seed: 11, numRuns: 40 },
  );
});

test('a backup with any one value replaced is restored or refused, and never crashes', async () => {
  const app = await openCollections(songsUnder('Music'));
  const values = [...backupText.matchAll(/(?<=[:[,])("[^"]*"|[\d.]+|null)(?=[,}\]])/g)];
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...values), fc.json({ maxDepth: 1 }), async (old, value) => {
      const text =
        backupText.slice(0, old.index) + value + backupText.slice(old.index + old[0].length);
      const before = await dump(app.db);
      await restore(app, text).catch(async (error) => {
        expect(error).toBeInstanceOf(Refusal);
        expect(await dump(app.db)).toEqual(before);
      });
    }),
    { seed: 13, numRuns: 200 },
  );
});
