import fc from 'fast-check';
import { song } from '../../tools/spotify-stand-in/catalogue';
import { tooManyRequests } from '../../tools/spotify-stand-in/replies';
import { audioModel } from './models/expo-audio';
import { launchHeadless } from './support/headless';
import { startLinked, withoutAutoplay } from './support/linked';
import { phone } from './support/phone';

describe('when the app is started again while Spotify plays on', () => {
  async function relaunch() {
    const linked = await startLinked();
    await linked.playQueue('Quay Lamps', 'Low Water');
    await linked.listen(12_000);
    phone.killProcess();
    linked.standIn.requests = [];
    return { ...linked, app: await linked.finish(launchHeadless()) };
  }

  test('it follows the song without restarting it, and goes on with the queue', async () => {
    const { app, standIn, listen } = await relaunch();
    await listen(1000);
    expect(app.player.store.getState().status).toBe('playing');
    expect(audioModel.lockScreen!.metadata!.title).toBe('Quay Lamps');
    expect(withoutAutoplay(await listen(35_000))).toEqual(['Quay Lamps', 'Low Water']);
    expect(standIn.seen('PUT /v1/me/player/play')).toEqual([]);
  });

  test('a file does not play on top of it', async () => {
    const { app, finish, listen } = await relaunch();
    await listen(1000);
    await finish(app.actions.playCollection({ type: 'songs', refId: null, label: '' }));
    expect(await listen(5000)).toEqual(['First Ferry']);
  });

  test('nor does one that was chosen before Spotify answered', async () => {
    const { app, finish, pass, allHeard } = await relaunch();
    await finish(app.actions.playCollection({ type: 'songs', refId: null, label: '' }));
    await pass(2000);
    expect(allHeard()).toEqual(['First Ferry']);
  });
});

describe('a pause that cannot be sent', () => {
  async function duringOutage(act) {
    const linked = await startLinked();
    await linked.playQueue('Quay Lamps', 'Low Water');
    await linked.listen(3000);
    linked.standIn.offline = true;
    await linked.finish(act(linked));
    await linked.pass(3000);
    linked.standIn.offline = false;
    await linked.pass(5000);
    return linked;
  }

  test('is sent once the network is back, after a switch to a file', async () => {
    const { allHeard } = await duringOutage(({ app }) => app.player.next());
    expect(allHeard()).toEqual(['Low Water']);
  });

  test('is still owed after Play has failed too', async () => {
    const { allHeard } = await duringOutage(({ app }) =>
      app.player.pause().then(() => app.player.play()),
    );
    expect(allHeard()).toEqual(['Low Water']);
  });

  test('ends the music for a sleep timer', async () => {
    const { app, listen } = await duringOutage(async ({ app }) => app.sleepTimer.start(0.02));
    expect(await listen(60_000)).toEqual([]);
    expect(app.state().status).toBe('paused');
  });

  test('leaves alone what the listener has chosen in Spotify meanwhile', async () => {
    const { listen } = await duringOutage(async ({ app, standIn }) => {
      await app.player.pause();
      standIn.player.takeOver(song('Their Own Pick'));
    });
    expect(await listen(60_000)).toEqual(['Their Own Pick']);
  });

  test('is not sent after Play has worked', async () => {
    const { app, standIn, playQueue, finish, listen, allHeard } = await startLinked();
    await playQueue('Quay Lamps');
    await listen(3000);
    standIn.offline = true;
    await finish(app.player.pause());
    standIn.offline = false;
    await finish(app.player.play());
    await listen(20_000);
    expect(allHeard()).toEqual(['Quay Lamps']);
  });

  test('waits out a rate limit', async () => {
    const { app, standIn, playQueue, finish, listen, allHeard } = await startLinked();
    await playQueue('Quay Lamps');
    await listen(3000);
    standIn.script('PUT /v1/me/player/pause', tooManyRequests(12));
    await finish(app.player.pause());
    await listen(11_000);
    expect(allHeard()).toEqual(['Quay Lamps']);
    await listen(3000);
    expect([allHeard(), app.state().status]).toEqual([[], 'paused']);
  });

  test('does not let the next song start after "end of this song"', async () => {
    const { app, standIn, playQueue, listen } = await startLinked();
    await playQueue('Quay Lamps', 'Low Water');
    await listen(35_000);
    app.sleepTimer.start('endOfSong');
    standIn.offline = true;
    expect(await listen(60_000)).not.toContain('Low Water');
    standIn.offline = false;
    await listen(20_000);
    expect(await listen(5000)).toEqual([]);
    expect(app.sleepTimer.store.getState().atEndOfSong).toBe(false);
  });
});

const STEPS = {
  toggle: ({ app }) => app.player.toggle(),
  next: ({ app }) => app.player.next(),
  previous: ({ app }) => app.player.previous(),
  seekToEnd: ({ app }) => app.player.seek(30_000),
  sleep: async ({ app }) => app.sleepTimer.start('endOfSong'),
  network: async ({ standIn }) => (standIn.offline = !standIn.offline),
  serverError: async ({ standIn }) => standIn.script('PUT /v1/me/player/pause', 'badGateway', 2),
  rateLimit: async ({ standIn }) => standIn.script('PUT /v1/me/player/pause', tooManyRequests(8)),
};
const step = fc.tuple(
  fc.constantFrom('network', ...Object.keys(STEPS)),
  fc.constantFrom(0, 300, 2000, 9000),
);

const sequences = fc.sample(fc.array(step, { minLength: 6, maxLength: 14 }), {
  seed: 5,
  numRuns: 90,
});
const seekAfterAnUnseenEnd = [
  ['seekToEnd', 0],
  ['network', 14_000],
  ['network', 0],
  ['seekToEnd', 0],
];

test.each([...sequences, seekAfterAnUnseenEnd].map((steps) => [steps]))(
  'after any outages and presses, what sounds is what the app shows (%#)',
  async (steps) => {
    const linked = await startLinked();
    const { app, standIn, pass, finish, allHeard } = linked;
    await app.player.setRepeat('all');
    await linked.playQueue('Quay Lamps', 'Harbor Lights', 'Slack Tide', 'Mooring Line');
    for (const [name, waitMs] of steps) {
      await finish(STEPS[name](linked));
      await pass(waitMs);
    }
    standIn.recover();
    await pass(60_000);

    // A hand-over may be under way, so they must agree within a few seconds.
    const shown = () => (app.state().status === 'playing' ? [app.state().track!.title] : []);
    for (let waits = 0; waits < 8 && `${allHeard()}` !== `${shown()}`; waits++) await pass(500);
    expect(allHeard()).toEqual(shown());
  },
);
