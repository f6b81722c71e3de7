import { createApp } from '../../../src/core/createApp';
import { openPorts } from '../../../src/platform';
import { strings } from '../../../src/ui/strings';
import { audioModel } from '../models/expo-audio';
import { recognitionModel } from '../models/expo-speech-recognition';
import { PHONE_SONGS, putMusic } from './music';
import { phone } from './phone';

/** Eight songs of 32 s, but for the third, Harbor Lights, which lasts 125 s. */
export const TIDES = PHONE_SONGS.filter(({ album }) => album === 'Tides');

export async function launchHeadless() {
  const words = { spokenReply: strings.spokenReply, notification: strings.shortcut.notification };
  return createApp(await openPorts(), words);
}

/** The whole app with no screen mounted, as on a locked phone, and with "Tides" scanned. */
export async function startHeadless() {
  putMusic(TIDES);
  const app = await launchHeadless();
  await app.scanner.rescan();
  const told: { kind: string }[] = [];
  app.notices.subscribe(({ notice }) => told.push(notice));
  const found = await Promise.all(TIDES.map(({ title }) => app.search.find(title!)));
  const tracks = found.map(({ tracks: [track] }) => track!);
  await app.search.updateIndex();
  phone.stopTime();
  const context = { type: 'album', refId: tracks[0]!.albumId, label: 'Tides' } as const;

  return {
    ...app,
    told,
    tracks,
    state: () => app.player.store.getState(),
    /** Counted from 1, as on the sleeve. */
    async playTrack(number: number, trackIds = tracks.map(({ id }) => id)) {
      await app.actions.playTracks(trackIds, number - 1, context);
      await phone.advance(500);
    },
  };
}

/** The title of each local song that can be heard. */
export const heard = () =>
  audioModel.sounding().map(({ path }) => path.replace(/^.*\/\d+ |\.mp3$/g, ''));

export async function pressOnLockScreen(button: 'play' | 'pause' | 'next' | 'previous') {
  audioModel.lockScreen![button]();
  await phone.advance(500);
}

/** Waits out the tone, speaks into the open microphone, and waits out the reply. */
export async function speak(transcript: string, pass = phone.advance) {
  await pass(500);
  expect(recognitionModel.isListening).toBe(true);
  recognitionModel.hear(transcript);
  await pass(3000);
}
