import { Platform } from 'react-native';
import { audioModel } from './models/expo-audio';
import {
  heard,
  launchHeadless,
  pressOnLockScreen,
  speak,
  startHeadless,
  TIDES,
} from './support/headless';
import { damageMusic, removeMusic } from './support/music';
import { phone } from './support/phone';
import { volume } from './support/volumeHardware';

const MINUTE = 60_000;
const seconds = () => audioModel.sounding()[0].seconds;
const shownTitle = () => audioModel.lockScreen?.metadata?.title;

async function playLocked(track: number) {
  const app = await startHeadless();
  await app.playTrack(track);
  phone.lock();
  return app;
}

async function takeCall(during = async () => undefined) {
  audioModel.beginInterruption();
  await phone.advance(10_000);
  expect(heard()).toEqual([]);
  await during();
  await phone.advance(MINUTE);
  audioModel.endInterruption();
  await phone.advance(1000);
}

describe('the lock screen', () => {
  test('pauses and plays, and the app follows', async () => {
    const app = await playLocked(3);
    await pressOnLockScreen('pause');
    expect([heard(), app.state().status]).toEqual([[], 'paused']);
    await pressOnLockScreen('play');
    expect([heard(), app.state().status]).toEqual([['Harbor Lights'], 'playing']);
  });

  test('Previous restarts after 3 s, and then goes back song by song', async () => {
    await playLocked(3);
    await phone.advance(10_000);
    await pressOnLockScreen('previous');
    expect(heard()).toEqual(['Harbor Lights']);
    expect(seconds()).toBeLessThan(2);
    for (const title of ['Salt and Cedar', 'First Ferry', 'First Ferry']) {
      await pressOnLockScreen('previous');
      expect([heard(), shownTitle()]).toEqual([[title], title]);
    }
  });

  test('Next runs past the native window, and stops after the last song', async () => {
    const app = await playLocked(1);
    for (const { title } of TIDES.slice(1)) {
      await pressOnLockScreen('next');
      expect([heard(), shownTitle()]).toEqual([[title], title]);
    }
    expect(audioModel.lockScreen!.metadata!.artworkUrl).toMatch(/^file:/);
    await pressOnLockScreen('next');
    expect([heard(), app.state().status]).toEqual([[], 'paused']);
  });

  test.each([
    ['repeat one', (app) => app.player.setRepeat('one')],
    ['a sleep timer for the end of the song', (app) => app.sleepTimer.start('endOfSong')],
  ])('Next still skips under %s', async (_, setUp) => {
    const app = await playLocked(1);
    await setUp(app);
    await phone.advance(2000);
    await pressOnLockScreen('next');
    expect(heard()).toEqual(['Salt and Cedar']);
  });

  test('Next while paused moves on in silence', async () => {
    const app = await playLocked(1);
    await pressOnLockScreen('pause');
    await pressOnLockScreen('next');
    expect([heard(), shownTitle(), app.state().status]).toEqual([[], 'Salt and Cedar', 'paused']);
  });

  test('stays with one native list through skips and new queues', async () => {
    const app = await playLocked(1);
    const list = audioModel.lockScreen;
    await app.player.next();
    await app.playTrack(6);
    expect(audioModel.lockScreen).toBe(list);
  });

  test('a list that has grown long is replaced without losing the lock screen', async () => {
    const app = await playLocked(1);
    await app.player.setRepeat('all');
    for (let skips = 0; skips < 200; skips++) await app.player.next();
    await phone.advance(3000);
    expect([heard(), shownTitle()]).toEqual([['First Ferry'], 'First Ferry']);
    expect(audioModel.lockScreen!.trackCount).toBeLessThan(600);
    expect(audioModel.listCount()).toBe(1);
  });
});

describe('a bad file', () => {
  describe.each(Platform.OS === 'ios' ? [false, true] : [false])('passed over: %s', (passes) => {
    test('is named and skipped, and the lock screen lives on', async () => {
      audioModel.quirks.iosPassesBadFiles = passes;
      const app = await playLocked(4);
      damageMusic(TIDES[4].path);
      damageMusic(TIDES[5].path);
      await phone.advance(52_000);
      expect([heard(), shownTitle()]).toEqual([[TIDES[6].title], TIDES[6].title]);
      expect(app.told).toMatchObject([
        { kind: 'cannotPlay', track: { title: TIDES[4].title } },
        { kind: 'cannotPlay', track: { title: TIDES[5].title } },
      ]);
      await pressOnLockScreen('next');
      expect(heard()).toEqual(['Last Buoy']);
    });
  });

  test('Next on the lock screen gets past a file that has gone', async () => {
    const app = await startHeadless();
    removeMusic(TIDES[1].path);
    await app.playTrack(1);
    phone.lock();
    await pressOnLockScreen('next');
    expect(heard()).toEqual(['Harbor Lights']);
  });
});

describe('interruptions', () => {
  test('unplugging pauses at once, and a later call does not start the music', async () => {
    const app = await playLocked(3);
    audioModel.unplug();
    await phone.advance(0);
    expect([heard(), app.state().status]).toEqual([[], 'paused']);
    await takeCall();
    expect(heard()).toEqual([]);
  });

  test('a call pauses, and the song goes on from the same place', async () => {
    const app = await playLocked(3);
    await phone.advance(20_000);
    const before = seconds();
    await takeCall(async () => expect(app.state().status).toBe('paused'));
    expect([heard(), app.state().status]).toEqual([['Harbor Lights'], 'playing']);
    expect(seconds() - before).toBeLessThan(3);
  });

  test('music that was paused before a call stays paused', async () => {
    const app = await playLocked(3);
    await app.player.pause();
    await takeCall();
    expect([heard(), app.state().status]).toEqual([[], 'paused']);
  });

  test('a sleep timer that ends during a call is not undone by hanging up', async () => {
    const app = await playLocked(3);
    await phone.advance(20_000);
    app.sleepTimer.start(0.5);
    await takeCall();
    expect([heard(), app.state().status]).toEqual([[], 'paused']);

    await pressOnLockScreen('play');
    expect(heard()).toEqual(['Harbor Lights']);
    expect(seconds()).toBeGreaterThan(20);
    await phone.advance(110_000);
    expect(heard()).toEqual(['Low Water']);
  });

  test('a voice session leaves paused music paused, and playing music playing', async () => {
    const app = await startHeadless();
    await app.playTrack(3);
    for (const wasPlaying of [true, false]) {
      if (!wasPlaying) await app.player.pause();
      void app.voice.listen({ origin: 'button' });
      await speak('volume up');
      expect(audioModel.sounding()).toMatchObject(wasPlaying ? [{ volume: 1 }] : []);
      expect(app.state().status).toBe(wasPlaying ? 'playing' : 'paused');
    }
  });
});

test('a two-hour drive with the screen locked', async () => {
  const app = await startHeadless();
  await app.settings.update({ lockedPhoneVoice: true });
  await app.playTrack(1);
  await app.player.setRepeat('all');
  phone.lock();
  const startedAt = Date.now();
  const titles: string[] = [];
  app.player.store.subscribe(({ track }, before) => {
    if (track && track.id !== before.track?.id) titles.push(track.title);
  });
  async function driveUntil(minute: number) {
    while (Date.now() < startedAt + minute * MINUTE) {
      await phone.advance(15_000);
      // A bad file may be holding things up for a few seconds.
      if (heard().length === 0) await phone.advance(9000);
      expect(heard()).toEqual([app.state().track!.title]);
      expect(shownTitle()).toBe(app.state().track!.title);
    }
  }

  await driveUntil(40);
  expect(titles.length).toBeGreaterThan(50);
  expect(titles).toEqual(titles.map((_, at) => TIDES[(at + 1) % 8].title));

  await takeCall();
  await driveUntil(60);

  const at = TIDES.findIndex(({ title }) => title === app.state().track!.title);
  await pressOnLockScreen('next');
  await pressOnLockScreen('next');
  await pressOnLockScreen('previous');
  expect(heard()).toEqual([TIDES[(at + 1) % 8].title]);

  damageMusic(TIDES[5].path);
  await driveUntil(90);
  expect(app.told).toContainEqual(expect.objectContaining({ kind: 'cannotPlay' }));

  if (Platform.OS === 'android') {
    await volume.doublePress();
    await speak('play seven bridges');
    expect(heard()).toEqual(['Seven Bridges']);
  }
  await driveUntil(120);
  expect(await app.history.recent()).toHaveLength(8);

  // Clear of a song's last moments, which resume as the next song.
  await pressOnLockScreen('next');
  await phone.advance(20_000);
  const last = { title: app.state().track!.title, positionMs: seconds() * 1000 };
  phone.killProcess();
  const { player } = await launchHeadless();
  expect(player.store.getState().track!.title).toBe(last.title);
  expect(last.positionMs - player.progress.getState().positionMs).toBeLessThan(6500);
}, 180_000);
