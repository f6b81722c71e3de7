import { setAudioModeAsync } from 'expo-audio';

/** Always the whole mode: a field that is left out goes back to its default. */
export function restoreAudioSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // Plain `doNotMix` takes only passing focus on Android.
    interruptionMode: 'doNotMixPersistent',
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  });
}
