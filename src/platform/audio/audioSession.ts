import { setAudioModeAsync } from 'expo-audio';

/**
 * `ours` takes the sound from other apps, and with it the lock screen. `shared` leaves them playing,
 * so that a cue or a reply does not stop Spotify.
 */
export type SoundOwnership = 'ours' | 'shared';

let wanted: SoundOwnership = 'shared';
let applied: SoundOwnership | null = null;
let isRecording = false;

async function apply(): Promise<void> {
  if (isRecording || applied === wanted) return;
  applied = wanted;
  // Always the whole mode: a field that is left out goes back to its default.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // Plain `doNotMix` takes only passing focus on Android.
    interruptionMode: wanted === 'ours' ? 'doNotMixPersistent' : 'mixWithOthers',
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  }).catch(() => (applied = null));
}

export function setSoundOwnership(ownership: SoundOwnership): Promise<void> {
  wanted = ownership;
  return apply();
}

/** iOS is left recording, which keeps Bluetooth at call quality and ends background playback. */
export async function whileRecording<Result>(
  record: (ownership: SoundOwnership) => Promise<Result>,
): Promise<Result> {
  isRecording = true;
  try {
    return await record(wanted);
  } finally {
    isRecording = false;
    applied = null;
    await apply();
  }
}
