import { Platform } from 'react-native';
import { audioModel } from './models/expo-audio';
import { openLink, openLinkInNewActivity } from './models/expo-linking';
import { speechModel } from './models/expo-speech';
import { recognitionModel } from './models/expo-speech-recognition';
import { handsFreeModel } from './support/handsFreeModel';
import { heard, launchHeadless, speak, startHeadless } from './support/headless';
import { phone } from './support/phone';
import { volume } from './support/volumeHardware';

const isAndroid = Platform.OS === 'android';

async function playWithShortcut(settings = {}) {
  const app = await startHeadless();
  await app.settings.update({ volumeShortcut: true, ...settings });
  await app.playTrack(3);
  return app;
}

async function say(app, transcript: string) {
  void app.voice.listen({ origin: 'button' });
  await speak(transcript);
}

describe('the double press', () => {
  test('still changes the volume, and listens', async () => {
    await playWithShortcut();
    await volume.doublePress();
    expect(volume.step).toBe(8);
    await speak('next song');
    expect(heard()).toEqual(['Low Water']);
  });

  test.each([
    ['silence', () => recognitionModel.fail('no-speech')],
    ['talk', () => recognitionModel.hear('did you lock the back door')],
    ['a title without "play"', () => recognitionModel.hear('low water')],
  ])('followed by %s ends quietly and changes nothing', async (_, answer) => {
    const app = await playWithShortcut();
    await volume.doublePress();
    await phone.advance(500);
    expect(recognitionModel.isListening).toBe(true);
    answer();
    await phone.advance(500);
    expect(audioModel.sounding()).toMatchObject([
      { path: expect.stringContaining('Harbor Lights'), volume: 1 },
    ]);
    expect([audioModel.cues, speechModel.said]).toEqual([['listening'], []]);
    expect(app.voice.store.getState().phase).toBe('closed');
  });

  test('is not set off by a slider or by our own "volume up"', async () => {
    const app = await playWithShortcut();
    for (const step of [7, 8, 9, 10]) {
      volume.set(step);
      await phone.advance(40);
    }
    await phone.advance(1000);
    await Promise.all([app.voice.submitText('volume up'), phone.advance(2000)]);
    expect(volume.step).toBeGreaterThan(10);
    expect(audioModel.cues).toEqual([]);
  });

  test('on a locked phone that may not listen, a sound says so on Android', async () => {
    await playWithShortcut();
    phone.lock();
    await volume.doublePress();
    await phone.advance(1000);
    expect(audioModel.cues).toEqual(isAndroid ? ['failed'] : []);
    expect(recognitionModel.options).toBeNull();
  });

  test('the microphone service is opt-in, and ends half an hour after the music', async () => {
    const app = await playWithShortcut();
    expect(handsFreeModel.microphoneServiceRunning).toBe(false);
    await app.shortcut.setLockedPhoneVoice(true);
    phone.lock();
    await app.player.pause();
    await phone.advance(29 * 60_000);
    expect(handsFreeModel.microphoneServiceRunning).toBe(isAndroid);
    await phone.advance(2 * 60_000);
    expect(handsFreeModel.microphoneServiceRunning).toBe(false);
  });
});

test.each(
  isAndroid
    ? [
        [15, 6, 8],
        [7, 3, 4],
        [30, 6, 9],
        [15, 14, 15],
        [15, 15, 15],
      ]
    : [
        [16, 8, 9.6],
        [16, 15, 16],
      ],
)('"volume up" on a scale of %i goes from %i to %d', async (maxStep, step, after) => {
  const app = await startHeadless();
  Object.assign(volume, { maxStep, step });
  await say(app, 'volume up');
  expect(volume.step).toBeCloseTo(after);
});

test('the audio session is for playback after start-up and after every way of listening', async () => {
  const app = await playWithShortcut();
  const forPlayback = audioModel.mode;
  expect(forPlayback).toMatchObject({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMixPersistent',
    allowsRecording: false,
  });
  for (const finish of [
    () => recognitionModel.hear('what is playing'),
    () => recognitionModel.fail('network'),
    () => app.voice.cancel(),
  ]) {
    void app.voice.listen({ origin: 'button' });
    await phone.advance(500);
    expect(recognitionModel.options!.iosCategory).toMatchObject({
      mode: 'default',
      categoryOptions: expect.arrayContaining(['allowBluetooth']),
    });
    finish();
    await phone.advance(3000);
    expect(audioModel.mode).toEqual(forPlayback);
    expect(audioModel.sounding()).toMatchObject([{ volume: 1 }]);
  }
});

test('before any song, the session sounds in silent mode and leaves other apps playing', async () => {
  const app = await startHeadless();
  expect(audioModel.mode).toMatchObject({ playsInSilentMode: true });
  await say(app, 'volume up');
  expect([audioModel.cues, audioModel.timesOthersWereStopped]).toEqual([['listening', 'done'], 0]);
});

test('with no music on, a long request is heard to its end', async () => {
  const app = await startHeadless();
  void app.voice.listen({ origin: 'button' });
  await phone.advance(6000);
  await speak('play low water');
  expect(heard()).toEqual(['Low Water']);
});

test('without an on-device model it listens again, and keeps the library’s names back', async () => {
  const app = await startHeadless();
  recognitionModel.hasOnDeviceModel = false;
  await say(app, 'play low water');
  expect(heard()).toEqual(['Low Water']);
  expect(recognitionModel.options!.contextualStrings).toBeUndefined();
});

test('a speech engine that never answers does not leave the music turned down', async () => {
  const app = await playWithShortcut();
  speechModel.isStuck = true;
  await say(app, 'what is playing');
  expect(audioModel.sounding()[0].volume).toBeLessThan(1);
  await phone.advance(10_000);
  expect(audioModel.sounding()[0].volume).toBe(1);
});

describe('links', () => {
  test('resume works from a cold start, and only once', async () => {
    const app = await playWithShortcut();
    await app.player.pause();
    await phone.advance(100);
    for (const [link, after] of [
      ['voicemusic://resume', ['Harbor Lights']],
      [null, []],
    ] as const) {
      phone.killProcess();
      if (link) openLink(link);
      await launchHeadless();
      await phone.advance(1000);
      expect(heard()).toEqual(after);
    }
  });

  test('listen opens the microphone only while the overlay shows', async () => {
    const app = await startHeadless();
    openLink('voicemusic://listen');
    await phone.advance(1000);
    expect(recognitionModel.isListening).toBe(false);

    app.voice.attachOverlay();
    await phone.advance(1000);
    expect(recognitionModel.isListening).toBe(true);
    phone.lock();
    await phone.advance(100);
    expect(recognitionModel.isListening).toBe(false);
  });

  test('one that arrives while the app is off screen runs once', async () => {
    const app = await playWithShortcut();
    const playName = jest.spyOn(app.voice, 'playName');
    for (const open of isAndroid ? [openLink, openLinkInNewActivity] : [openLink]) {
      playName.mockClear();
      phone.lock();
      open('voicemusic://play?name=low%20water');
      phone.unlock();
      await phone.advance(2000);
      expect(playName.mock.calls).toEqual([['low water']]);
    }
  });

  test('a name is never read as a command', async () => {
    const app = await playWithShortcut();
    await app.favorites.set(app.tracks[2].id, true);
    openLink('voicemusic://play?name=remove%20from%20favorites');
    await phone.advance(3000);
    expect(await app.favorites.has(app.tracks[2].id)).toBe(true);
    expect(recognitionModel.options).toBeNull();
  });
});
