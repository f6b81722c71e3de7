import { act, screen, waitFor } from '@testing-library/react-native';
import { audioModel } from './models/expo-audio';
import { forceQuit, launch, pass } from './support/launch';
import { PHONE_SONGS, removeMusic } from './support/music';
import {
  expectSilence,
  expectSounding,
  launchWithMusic,
  playHarborLights,
  press,
} from './support/steps';

const tides = PHONE_SONGS.filter(({ album }) => album === 'Tides');
const idOf = async (app, title) => (await app.search.find(title)).tracks[0].id;

test('a file that has gone is named and skipped; with all gone, one pass is made', async () => {
  const app = await launchWithMusic();
  removeMusic(tides[3].path);
  await playHarborLights();
  await press('button', 'Next');
  await screen.findByText(/Can’t play “04 Low Water.mp3”/);
  await expectSounding('05 Seven Bridges');

  await act(() => app.player.setRepeat('all'));
  for (const song of tides) if (song !== tides[3]) removeMusic(song.path);
  await press('button', 'Next');
  await screen.findByText('Nothing in the queue can be played.');
  await expectSilence();
});

test('Play next wins under shuffle, and shuffle stays on', async () => {
  const app = await launchWithMusic();
  await playHarborLights();
  await act(() => app.player.setShuffle(true));
  await act(async () => app.player.playNext([await idOf(app, 'Last Buoy')]));
  await pass(1000);
  await pass(125_000);
  await expectSounding('08 Last Buoy');
  expect(app.player.store.getState().shuffle).toBe(true);
});

test('a song that was over 95% played resumes as the next one, from its start', async () => {
  const app = await launchWithMusic();
  await playHarborLights();
  await act(() => app.player.seek(120_000));
  await press('button', 'Pause');
  await pass(100);
  await forceQuit();

  const { player } = await launch();
  await screen.findByRole('button', { name: /^Continue listening: Low Water/ });
  expect(player.progress.getState().positionMs).toBe(0);
});

test('acceptance 6: only a song heard for 10 s is in Recently Played', async () => {
  const app = await launchWithMusic();
  await playHarborLights();
  await pass(2000);
  await act(() => app.player.seek(60_000));
  await pass(3000);
  await press('button', 'Next');
  await expectSounding('04 Low Water');
  await pass(15_000);
  expect(await app.history.recent()).toMatchObject([{ track: { title: 'Low Water' } }]);
});

test('Play next during the last song is appended, and plays next', async () => {
  const app = await launchWithMusic();
  await playHarborLights();
  await act(async () => app.player.jumpTo((await app.player.wholeQueue()).entries.at(-1).entryId));
  await act(async () => app.player.playNext([await idOf(app, 'First Ferry')]));
  await pass(35_000);
  await expectSounding('01 First Ferry');
});

test('of a queue of 10,000 the native list gets only the next few', async () => {
  const app = await launchWithMusic();
  const trackIds = Array(10_000).fill(await idOf(app, 'Low Water'));
  await act(() =>
    app.actions.playTracks(trackIds, 5000, { type: 'songs', refId: null, label: '' }),
  );
  await pass(1000);
  await expectSounding('Low Water');
  expect(audioModel.lockScreen!.urls.filter((url) => !url.includes('silence'))).toHaveLength(4);
});

test('with no account linked, the lock screen is not given a cover to fetch from Spotify', async () => {
  const app = await launchWithMusic();
  await playHarborLights();
  const [saved] = await app.spotify.keep([
    {
      uri: 'spotify:track:1',
      title: 'Blue Static',
      artist: 'Paper Satellites',
      album: null,
      durationMs: 90_000,
      artwork: 'https://covers.example/1',
      link: null,
    },
  ]);

  await act(() =>
    app.actions.playTracks([saved.id], 0, { type: 'favorites', refId: null, label: '' }),
  );
  await waitFor(() => expect(audioModel.lockScreen!.metadata!.title).toBe('Blue Static'));

  expect(audioModel.lockScreen!.metadata!.artworkUrl).toBeUndefined();
});
