import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';
import type { SpeechRecognizer } from '../../core/voice/ports';
import { recognizeOnce } from './recognizeOnce';

export const recognizer: SpeechRecognizer = {
  isAvailable: () => recognition.isRecognitionAvailable(),
  systemLanguage: () => getLocales()[0].languageTag,
  // A browser prompts when listening starts, and reports a refusal as an error.
  requestPermission: async () => true,
  async promptInAdvance() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
    for (const track of stream?.getTracks() ?? []) track.stop();
    return stream !== null;
  },
  listen: (request) => recognizeOnce({ lang: request.language }, request),
};
