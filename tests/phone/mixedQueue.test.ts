import { Platform } from 'react-native';
import { song } from '../../tools/spotify-stand-in/catalogue';
import { audioModel } from './models/expo-audio';
import { speechModel } from './models/expo-speech';
import { recognitionModel } from './models/expo-speech-recognition';
import { launchHeadless } from './support/headless';
import { startLinked, STREAMED, withoutAutoplay } from './support/linked';
import { phone } from './support/phone';
import { volume } from './support/volumeHardware';

describe('a mixed queue', () => {
  test('hands over both ways, never sounds twice, and fills the history', async () => {
    const { app, listen, playQueue } = await startLinked();
    const queue = ['First Ferry', 'Quay Lamps', 'Slack Tide', 'Low Water'];
    await playQueue(...queue);
    await listen(500);
    // iOS suspends the app while only Spotify plays.
    if (Platform.OS === 'android') phone.lock();
    expect(withoutAutoplay(await listen(160_000))).toEqual(queue);
    expect(app.state().status).toBe('paused');
    expect((await app.history.recent()).map(({ track }) => track.title).reverse()).toEqual(queue);
  });

  test('that begins on Spotify can still start a file with the screen off', async () => {
    const { listen, playQueue } = await startLinked();
    await playQueue('Quay Lamps', 'Low Water');
    await listen(2000);
    phone.lock();
    expect(withoutAutoplay(await listen(45_000))).toEqual(['Quay Lamps', 'Low Water']);
  });

  test('obeys the lock screen on both sides of a hand-over', async () => {
    const { allHeard, listen, playQueue } = await startLinked();
    await playQueue('First Ferry', 'Quay Lamps', 'Slack Tide', 'Low Water');
    await listen(1000);
    phone.lock();
    for (const [button, title, isHeard] of [
      ['next', 'Quay Lamps', true],
      ['next', 'Slack Tide', true],
      ['play', 'Slack Tide', false],
      ['play', 'Slack Tide', true],
      ['next', 'Low Water', true],
      ['previous', 'Slack Tide', true],
    ] as const) {
      audioModel.lockScreen![button]();
      await listen(2000);
      expect(allHeard()).toEqual(isHeard ? [title] : []);
      expect(audioModel.lockScreen!.metadata!.title).toBe(title);
    }
  });

  test('pressing twice to get louder does not stop Spotify', async () => {
    const { listen, playQueue } = await startLinked();
    await playQueue('First Ferry', 'Quay Lamps');
    await listen(35_000);
    phone.lock();
    audioModel.timesOthersWereStopped = 0;
    await volume.doublePress();
    expect(audioModel.cues).toEqual(Platform.OS === 'android' ? ['failed'] : []);
    expect(audioModel.timesOthersWereStopped).toBe(0);
  });

  test('Continue Listening resumes a streamed song at its place', async () => {
    const { standIn, listen, playQueue, finish, pass } = await startLinked();
    await playQueue('Quay Lamps', 'Low Water');
    await listen(22_000);
    phone.killProcess();
    standIn.player.takeOver(null);

    const { player } = await finish(launchHeadless());
    await finish(player.play());
    await pass(1000);
    expect(standIn.player.sounding()).toBe('Quay Lamps');
    expect(Math.abs(standIn.player.state().positionMs - 21_000)).toBeLessThan(6000);
  });

  test('lets go when the listener takes over in Spotify', async () => {
    const { app, standIn, listen, playQueue } = await startLinked();
    await playQueue('Quay Lamps', 'Low Water');
    await listen(5000);
    standIn.player.takeOver(song('Their Own Pick'));
    expect(await listen(60_000)).toEqual(['Their Own Pick']);
    expect(app.state()).toMatchObject({ status: 'paused', track: { title: 'Quay Lamps' } });
  });

  test.each([
    ['offline', (standIn) => (standIn.offline = true)],
    ['refused', (standIn) => standIn.script('PUT /v1/me/player/play', 'premiumRequired', 99)],
  ])('%s, it says so once and plays the files', async (kind, fail) => {
    const { app, standIn, listen, playQueue } = await startLinked();
    fail(standIn);
    await playQueue('Quay Lamps', 'Slack Tide', 'First Ferry', 'Mooring Line', 'Low Water');
    expect(await listen(45_000)).toEqual(['First Ferry', 'Low Water']);
    expect(app.told).toMatchObject([{ kind: 'spotifyTracksSkipped', problem: { kind } }]);
  });

  test('with nothing playable, repeat all stops after one pass', async () => {
    const { app, standIn, listen, playQueue } = await startLinked();
    standIn.script('PUT /v1/me/player/play', 'restrictionViolated', 99);
    await app.player.setRepeat('all');
    await playQueue(...STREAMED);
    expect(await listen(30_000)).toEqual([]);
    expect(standIn.seen('PUT /v1/me/player/play')).toHaveLength(3);
    expect(app.state().status).toBe('error');
  });

  test('tokens go to the configured addresses alone, and never into one', async () => {
    const { standIn, urls, listen, playQueue, say } = await startLinked();
    await playQueue('Quay Lamps');
    await listen(2000);
    standIn.skip(2 * 3_600_000);
    await say('play cobalt blue');
    const tokens = new Set(standIn.requests.flatMap(({ authorization }) => authorization ?? []));
    expect(tokens.size).toBe(2);
    expect(new Set(urls.map((url) => new URL(url).origin))).toEqual(new Set([standIn.origin]));
    for (const token of tokens) expect(urls.join()).not.toContain(token.replace('Bearer ', ''));
  });
});

test.each([
  [['Quay Lamps', 'Slack Tide', 'Low Water', 'Mooring Line'], 'Low Water', 1],
  [STREAMED, undefined, undefined],
])('Disconnect takes the forgotten songs out of %s', async (queue, title, length) => {
  const { app, playQueue, finish, listen } = await startLinked();
  await playQueue(...queue);
  await listen(3000);
  await finish(app.spotify.disconnect());
  expect(await listen(3000)).toEqual([]);
  expect(app.state().track?.title).toBe(title);
  if (length) expect(app.player.queue.getState().entries).toHaveLength(length);
});

describe('by voice', () => {
  const searches = (standIn) => standIn.seen('GET /v1/search').map(({ query }) => query.get('q'));

  test('the library comes first, and Spotify has what it lacks', async () => {
    const { standIn, allHeard, say } = await startLinked();
    await say('play harbor lights');
    expect([allHeard(), searches(standIn)]).toEqual([['Harbor Lights'], []]);
    await say('play signal fires');
    expect(allHeard()).toEqual(['Signal Fires']);
    await say('pause');
    expect(allHeard()).toEqual([]);
    await say('resume');
    expect(allHeard()).toEqual(['Signal Fires']);
  });

  test('an exact title there beats a doubtful one here', async () => {
    const { app, standIn, allHeard, say } = await startLinked();
    standIn.catalogue.songs.push(song('Low Tide'));
    expect(await app.search.match(['low tide'])).toMatchObject({ verdict: 'unsure' });
    await say('play low tide');
    expect(allHeard()).toEqual(['Low Tide']);
  });

  test('"play zzqx" is no match, whatever Spotify sends back', async () => {
    const { app, allHeard, say, finish } = await startLinked();
    expect((await finish(app.spotify.searchTracks('zzqx'))).results).not.toEqual([]);
    await say('play zzqx');
    expect(allHeard()).toEqual([]);
    expect(speechModel.said).toEqual([expect.stringContaining('No match for zzqx')]);
  });

  test('a speed is refused while Spotify plays', async () => {
    const { app, say } = await startLinked();
    await say('play signal fires');
    await say('double speed');
    expect(speechModel.said.at(-1)).toContain('Spotify plays at one speed');
    expect(app.settings.values.playbackSpeed).toBe(1);
  });

  test('switched off, "undo" brings a Spotify song back paused', async () => {
    const { app, allHeard, listen, playQueue, say } = await startLinked();
    await app.settings.update({ voiceUsesSpotify: false });
    await playQueue('Quay Lamps');
    await listen(2000);
    await playQueue('Low Water');
    await say('undo');
    expect(allHeard()).toEqual([]);
    expect(app.state()).toMatchObject({ status: 'paused', track: { title: 'Quay Lamps' } });
  });

  test('switched off, voice neither searches, starts nor controls Spotify', async () => {
    const { app, standIn, allHeard, listen, playQueue, say } = await startLinked();
    await app.settings.update({ voiceUsesSpotify: false });
    await say('play signal fires');
    await playQueue('First Ferry', 'Quay Lamps');
    await say('next song');
    expect(allHeard()).toEqual(['First Ferry']);
    expect(standIn.seen('GET /v1/search')).toEqual([]);

    await playQueue('Quay Lamps');
    await listen(2000);
    audioModel.timesOthersWereStopped = 0;
    await say('pause');
    expect(audioModel.timesOthersWereStopped).toBe(0);
    expect(recognitionModel.options!.iosCategory!.categoryOptions).toContain('mixWithOthers');
    expect(allHeard()).toEqual(['Quay Lamps']);
    expect(standIn.seen('PUT /v1/me/player/pause')).toEqual([]);
  });
});
