import * as Speech from 'expo-speech';
import type { Speaker } from '../../core/voice/ports';
import { clock } from '../clock';

/** An engine that fails to start never answers, and the music must not stay ducked for it. */
const longestMs = (text: string) => 2500 + 100 * text.length;

export const speaker: Speaker = {
  async say(text, signal) {
    // Utterances queue up otherwise.
    await Speech.stop();
    if (signal.aborted) return;
    await new Promise<void>((resolve) => {
      const finish = () => {
        cancelLimit();
        signal.removeEventListener('abort', cutShort);
        resolve();
      };
      const cutShort = () => void Speech.stop().finally(finish);
      const cancelLimit = clock.after(longestMs(text), cutShort);
      signal.addEventListener('abort', cutShort);
      // Android takes a bare language; for "en-US" it falls back to the system's.
      Speech.speak(text, { language: 'en', onDone: finish, onStopped: finish, onError: finish });
    });
  },
};
