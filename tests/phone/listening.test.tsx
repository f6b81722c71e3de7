import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { audioModel } from './models/expo-audio';
import { openLink } from './models/expo-linking';
import { recognitionModel } from './models/expo-speech-recognition';
import { forceQuit, launch, pass } from './support/launch';
import { phone } from './support/phone';
import {
  answer,
  expectSilence,
  expectSounding,
  launchWithMusic,
  playHarborLights,
  press,
} from './support/steps';
import { volume } from './support/volumeHardware';

const seconds = () => audioModel.sounding()[0].seconds;

async function say(transcript: string) {
  await pass(3000);
  await press('button', 'Voice');
  await answer(transcript);
}

test('acceptance 3: an album plays in order and stops after its last track', async () => {
  await launchWithMusic();
  await playHarborLights();
  await pass(126_000);
  await expectSounding('04 Low Water');
  for (const track of ['05', '06', '07', '08']) {
    await press('button', 'Next');
    await expectSounding(`/${track} `);
  }
  await press('button', 'Next');
  await expectSilence();
});

test('acceptance 4: Previous restarts after 3 s, and goes back before that', async () => {
  await launchWithMusic();
  await playHarborLights();
  await press('button', /^Open player/);
  await pass(10_000);
  await press('button', 'Previous');
  await expectSounding('03 Harbor Lights');
  expect(seconds()).toBeLessThan(3);
  await press('button', 'Previous');
  await expectSounding('02 Salt and Cedar');
});

test('acceptance 5: after a force-quit the song resumes at 1:30 in its album', async () => {
  await launchWithMusic();
  await playHarborLights();
  await pass(90_000);
  const before = seconds();
  await forceQuit();

  const app = await launch();
  await press('button', /^Continue listening: Harbor Lights/);
  await expectSounding('03 Harbor Lights');
  expect(Math.abs(seconds() - before)).toBeLessThanOrEqual(6);
  expect(app.player.store.getState().context).toMatchObject({ type: 'album', label: 'Tides' });
});

test('acceptance 9: "pause" pauses, and "next song" plays the next', async () => {
  await launchWithMusic();
  await playHarborLights();
  await say('pause');
  await expectSilence();
  await say('next song');
  await expectSounding('04 Low Water');
  expect(audioModel.mode).toMatchObject({ allowsRecording: false, shouldPlayInBackground: true });
});

test('acceptance 10: "play harbor lights" plays it, and "play zzqx" is no match', async () => {
  const app = await launchWithMusic();
  await say('play harbor lights');
  await expectSounding('Harbor Lights');
  expect(app.player.store.getState().context).toEqual({ type: 'voice', refId: null, label: '' });
  await say('play zzqx');
  await screen.findByText('No match for zzqx');
});

test('acceptance 12: locked, music plays on, is saved, and obeys the lock screen', async () => {
  const app = await launchWithMusic();
  await playHarborLights();
  await act(() => phone.lock());
  await pass(20_000);
  expect(await app.history.recent()).toMatchObject([{ track: { title: 'Harbor Lights' } }]);

  await act(() => audioModel.lockScreen!.next());
  await pass(10_000);
  await expectSounding('04 Low Water');
  expect(audioModel.lockScreen!.metadata).toMatchObject({ title: 'Low Water' });
  await act(() => audioModel.lockScreen!.previous());
  await pass(500);
  await expectSounding('04 Low Water');
  expect(seconds()).toBeLessThan(3);

  await pass(4 * 33_000);
  await expectSounding('08 Last Buoy');
});

test('a double press listens, a held key does not, and the switch stops both', async () => {
  const app = await launchWithMusic();
  expect(app.shortcut.isOn()).toBe(Platform.OS === 'android');
  await act(() => app.settings.update({ volumeShortcut: true }));
  await act(() => volume.doublePress());
  await answer('volume up');
  await waitFor(() => expect(volume.step).toBeGreaterThanOrEqual(9));

  await pass(3000);
  await act(() => volume.set(2));
  await pass(1000);
  await act(() => volume.hold());
  await act(() => app.settings.update({ volumeShortcut: false }));
  await act(() => volume.doublePress());
  await pass(1000);
  expect(recognitionModel.isListening).toBe(false);
});

test('a link plays a name', async () => {
  await launchWithMusic();
  await act(() => openLink('voicemusic://play?name=low%20water'));
  await expectSounding('Low Water');
});

test('a steady "pause" is acted on before the recogniser ends, but a title is waited for', async () => {
  await launchWithMusic();
  await playHarborLights();
  await press('button', 'Voice');
  await pass(500);
  await waitFor(() => expect(recognitionModel.isListening).toBe(true));
  expect(recognitionModel.options).toMatchObject({
    requiresOnDeviceRecognition: true,
    contextualStrings: expect.arrayContaining(['Harbor Lights']),
  });

  await act(() => recognitionModel.hearSoFar('play low'));
  await pass(900);
  expect(recognitionModel.isListening).toBe(true);
  await act(() => recognitionModel.hearSoFar('pause'));
  await pass(900);
  expect(audioModel.sounding()).toEqual([]);
});
