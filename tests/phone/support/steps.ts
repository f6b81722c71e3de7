import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { audioModel } from '../models/expo-audio';
import { recognitionModel } from '../models/expo-speech-recognition';
import { launch, pass } from './launch';
import { PHONE_SONGS, putMusic } from './music';

export const press = async (role: 'button' | 'tab', name: string | RegExp) =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);

/** Past onboarding, with the album "Tides" scanned. */
export async function launchWithMusic() {
  putMusic(PHONE_SONGS.filter(({ album }) => album === 'Tides'));
  const app = await launch();
  await act(() => app.scanner.rescan());
  await act(() => app.settings.update({ onboarded: true }));
  return app;
}

export const expectSounding = (name: string) =>
  waitFor(() =>
    expect(audioModel.sounding()).toEqual([
      expect.objectContaining({ path: expect.stringContaining(name) }),
    ]),
  );

export const expectSilence = () => waitFor(() => expect(audioModel.sounding()).toEqual([]));

export async function playHarborLights() {
  await press('tab', 'Library');
  await press('tab', 'Albums');
  await press('button', /^Tides,/);
  await press('button', /^Harbor Lights,/);
  await expectSounding('03 Harbor Lights');
}

export async function answer(transcript: string) {
  // The microphone opens after the tone.
  await pass(500);
  await waitFor(() => expect(recognitionModel.isListening).toBe(true));
  await act(() => recognitionModel.hear(transcript));
  await pass(500);
}
