// Files in comments are expo-speech's.
import type * as Expo from 'expo-speech';
import { nativeTimers, onReset } from '../support/phone';

const SAYING_MS = 300;

let waiting: Expo.SpeechOptions[] = [];
let timer: ReturnType<typeof nativeTimers.setTimeout> | undefined;

export const speechModel = {
  said: [] as string[],
  /** An engine that failed to start takes the words and never answers. */
  isStuck: false,
  isSpeaking: () => waiting.length > 0,
};

function sayNext() {
  if (waiting.length === 0 || speechModel.isStuck) return;
  timer = nativeTimers.setTimeout(() => {
    const said = waiting.shift();
    sayNext();
    said?.onDone?.();
  }, SAYING_MS);
}

/** Utterances queue up (SpeechModule.kt:145). */
export const speak: typeof Expo.speak = (text, options = {}) => {
  speechModel.said.push(text);
  if (waiting.push(options) === 1) sayNext();
};

export const stop: typeof Expo.stop = async () => {
  nativeTimers.clear(timer);
  const stopped = waiting.splice(0);
  if (!speechModel.isStuck) for (const { onStopped } of stopped) onStopped?.();
};

onReset(() => {
  waiting = [];
  Object.assign(speechModel, { said: [], isStuck: false });
});
