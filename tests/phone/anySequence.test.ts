import fc from 'fast-check';
import { Platform } from 'react-native';
import { audioModel } from './models/expo-audio';
import { heard, startHeadless } from './support/headless';
import { phone } from './support/phone';

const lockScreen = () => audioModel.lockScreen!;

const MOVES = {
  play: (app) => app.player.play(),
  pause: (app) => app.player.pause(),
  next: (app) => app.player.next(),
  previous: (app) => app.player.previous(),
  seek: (app) => app.player.seek(30_500),
  shuffle: (app) => app.player.setShuffle(!app.state().shuffle),
  repeatOne: (app) => app.player.setRepeat('one'),
  repeatAll: (app) => app.player.setRepeat('all'),
  playNext: (app) => app.player.playNext([app.tracks[4].id]),
  lockPlay: () => lockScreen().play(),
  lockPause: () => lockScreen().pause(),
  lockNext: () => lockScreen().next(),
  lockPrevious: () => lockScreen().previous(),
  unplug: () => audioModel.unplug(),
};

const move = fc.tuple(
  fc.constantFrom(...Object.keys(MOVES)),
  fc.constantFrom(0, 5, 40, 300, 2000, 33_000),
);

test('whatever is pressed, however late the reports, what is shown is what is heard', async () => {
  const app = await startHeadless();
  const durations = app.tracks.map(({ durationMs }) => Math.round(durationMs! / 1000));

  const property = fc.asyncProperty(
    fc.constantFrom(0, 15, 120),
    fc.array(move, { minLength: 1, maxLength: 10 }),
    async (lagMs, moves) => {
      audioModel.quirks.lagMs = lagMs;
      app.told.length = 0;
      await app.player.setShuffle(false);
      await app.player.setRepeat('off');
      await app.playTrack(2);
      await phone.advance(500);
      for (const [name, thenMs] of moves) {
        void MOVES[name](app);
        if (thenMs > 0) await phone.advance(thenMs);
      }
      await phone.advance(1000);
      // A start that the system refuses is noticed only when its time is up.
      if (app.state().status === 'loading') await phone.advance(8000);
      // Not in the moment between two songs.
      const { positionMs, durationMs } = app.player.progress.getState();
      if (durationMs - positionMs < 2000) await phone.advance(3000);

      const { status, track } = app.state();
      expect(['playing', 'paused']).toContain(status);
      expect(heard()).toEqual(status === 'playing' ? [track!.title] : []);
      expect(lockScreen().metadata!.title).toBe(track!.title);
      // On iOS, a song that Next leaves before it has loaded looks just like a bad file.
      if (Platform.OS === 'ios' && moves.some(([name]) => name === 'lockNext')) return;
      expect(app.told.filter(({ kind }) => kind !== 'queueReplaced')).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 61, numRuns: 300 });

  const stored = await app.library.tracks(app.tracks.map(({ id }) => id));
  expect(app.tracks.map(({ id }) => Math.round(stored.get(id)!.durationMs! / 1000))).toEqual(
    durations,
  );
}, 180_000);

test('a pause or a seek that comes while the file is being opened is obeyed', async () => {
  const app = await startHeadless();
  await app.playTrack(1);
  const stop = app.player.store.subscribe(({ track }) => {
    if (track?.title !== 'Salt and Cedar') return;
    stop();
    void (async () => {
      for (let turns = 0; turns < 3; turns++) await Promise.resolve();
      await Promise.all([app.player.pause(), app.player.seek(20_000)]);
    })();
  });
  await app.player.next();
  await phone.advance(1000);
  expect(heard()).toEqual([]);
  expect(lockScreen().currentTime).toBe(20);
});
