import { audioModel } from './models/expo-audio';
import { heard, launchHeadless, startHeadless, TIDES } from './support/headless';
import { putMusic, removeMusic } from './support/music';
import { phone } from './support/phone';

// Faults that other players have shipped.

/** Time stands still in these tests, and a scan waits on timers. */
async function rescan({ scanner }) {
  let done = false;
  const scan = scanner.rescan().finally(() => (done = true));
  while (!done) await phone.advance(10);
  await scan;
}

async function relaunch() {
  phone.killProcess();
  const app = await launchHeadless();
  await phone.advance(500);
  return app;
}

test('songs that were added or removed stay so through shuffle and back', async () => {
  const { player, playTrack, tracks } = await startHeadless();
  const ids = tracks.map(({ id }) => id);
  await playTrack(1, ids.slice(0, 5));
  await player.enqueue([ids[6], ids[7]]);
  await player.setShuffle(true);
  const { entries } = await player.wholeQueue();
  await player.remove(entries.find(({ trackId }) => trackId === ids[2]).entryId);
  await player.setShuffle(false);

  const after = (await player.wholeQueue()).entries.map(({ trackId }) => trackId);
  expect(after).toEqual([0, 1, 3, 4, 6, 7].map((index) => ids[index]));
});

test('a song that is deleted while the one before it plays is named and passed over', async () => {
  const { playTrack, told } = await startHeadless();
  await playTrack(4);
  removeMusic(TIDES[4].path);
  // iOS reports no error, so there the app waits 8 s for the file before it gives up.
  await phone.advance(45_000);
  expect(heard()).toEqual(['Rain on Glass']);
  expect(told).toMatchObject([{ kind: 'cannotPlay', track: { title: 'Seven Bridges' } }]);
});

test('the last song is still the current one after an earlier one has left the library', async () => {
  const { player, playTrack } = await startHeadless();
  await playTrack(8);
  await player.pause();
  await phone.advance(500);
  removeMusic(TIDES[1].path);

  const app = await relaunch();
  await rescan(app);
  await app.player.play();
  await phone.advance(500);
  expect(heard()).toEqual(['Last Buoy']);
  expect((await app.player.wholeQueue()).entries).toHaveLength(7);
});

test('after several songs without a pause, a restart resumes the latest within 5 s', async () => {
  const { player, playTrack } = await startHeadless();
  await playTrack(1);
  await phone.advance(32_000 * 2 + 48_000);
  const { positionMs } = player.progress.getState();
  expect(positionMs).toBeGreaterThan(40_000);

  const app = await relaunch();
  expect(app.player.store.getState().track.title).toBe('Harbor Lights');
  expect(positionMs - app.player.progress.getState().positionMs).toBeLessThanOrEqual(5500);
});

test('files with %, # and ? in their names all play', async () => {
  const app = await startHeadless();
  const names = ['a%20b', 'a b', 'No #1', 'Why?', '100%'];
  putMusic(names.map((title) => ({ path: `100% #?/${title}.mp3`, title, album: 'Odd' })));
  await rescan(app);
  const songs = await app.library.songs().page(0, 20);
  for (const name of names) {
    await app.playTrack(1, [songs.find(({ title }) => title === name).id]);
    expect(audioModel.sounding().map(({ path }) => path.split('/').at(-1))).toEqual([
      `${name}.mp3`,
    ]);
  }
});

test('Play all on a compilation’s album artist plays the compilation', async () => {
  const app = await startHeadless();
  const shared = { album: 'Coast', albumArtist: 'Various Artists' };
  putMusic([
    { ...shared, path: 'Coast/1 Dune.mp3', title: 'Dune', artist: 'Ash', track: 1 },
    { ...shared, path: 'Coast/2 Cliff.mp3', title: 'Cliff', artist: 'Oak', track: 2 },
  ]);
  await rescan(app);
  const artist = (await app.library.artists().page(0, 9)).find(
    ({ name }) => name === shared.albumArtist,
  );
  expect(artist.trackCount).toBe(2);

  await app.actions.playCollection({ type: 'artist', refId: artist.id, label: artist.name });
  await phone.advance(500);
  expect(heard()).toEqual(['Dune']);
  await phone.advance(33_000);
  expect(heard()).toEqual(['Cliff']);
});
