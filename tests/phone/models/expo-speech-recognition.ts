// Files in comments are expo-speech-recognition's.
import type * as Expo from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { handsFreeModel } from '../support/handsFreeModel';
import { onQuit, onReset, phone } from '../support/phone';
import { audioModel, sessionEndings } from './expo-audio';

type Events = Expo.ExpoSpeechRecognitionNativeEventMap;
type Module = typeof Expo.ExpoSpeechRecognitionModule;

const isAndroid = Platform.OS === 'android';
const listeners = new Set<{ name: string; listener: (event: never) => void }>();

function emit<Name extends keyof Events>(name: Name, event: Events[Name]) {
  for (const entry of [...listeners]) if (entry.name === name) entry.listener(event as never);
}

function emitResult(isFinal: boolean, transcripts: string[]) {
  const results = transcripts.map((transcript) => ({ transcript, confidence: 0.9, segments: [] }));
  emit('result', { isFinal, results });
}

/** `end` comes last, after a result or an error (ExpoSpeechService.kt:257, ExpoSpeechRecognitionModule.swift:439). */
function end() {
  if (recognitionModel.isListening && isAndroid) audioModel.endInterruption();
  recognitionModel.isListening = false;
  emit('end', null);
}

const initial = () => ({
  isListening: false,
  isPermitted: true,
  /** Android's on-device model usually has to be downloaded first (ExpoSpeechService.kt:722). */
  hasOnDeviceModel: true,
  options: null as Expo.ExpoSpeechRecognitionOptions | null,
});

export const recognitionModel = {
  ...initial(),
  hearSoFar: (transcript: string) => emitResult(false, [transcript]),
  hear(...transcripts: string[]) {
    emitResult(true, transcripts);
    end();
  },
  fail(error: Expo.ExpoSpeechRecognitionErrorCode) {
    // ExpoSpeechService.kt:541-545.
    if (error === 'no-speech' && isAndroid) emit('nomatch', null);
    emit('error', { error, message: '' });
    end();
  },
};

function refusalOf(options: Expo.ExpoSpeechRecognitionOptions) {
  // Android has a name of its own for a missing permission (ExpoSpeechService.kt:716).
  if (!recognitionModel.isPermitted) return isAndroid ? 'service-not-allowed' : 'not-allowed';
  // Off screen, only a microphone service may record, and iOS has none.
  if (phone.isLocked() && !handsFreeModel.microphoneServiceRunning) return 'audio-capture';
  const lacksModel = options.requiresOnDeviceRecognition && !recognitionModel.hasOnDeviceModel;
  return lacksModel ? 'language-not-supported' : null;
}

const permission = async () =>
  ({ granted: recognitionModel.isPermitted }) as Awaited<ReturnType<Module['getPermissionsAsync']>>;

export const ExpoSpeechRecognitionModule: Partial<Module> = {
  isRecognitionAvailable: () => true,
  supportsOnDeviceRecognition: () => true,
  getSupportedLocales: async () => ({ locales: ['en-US', 'de-DE'], installedLocales: ['en-US'] }),
  getPermissionsAsync: permission,
  requestPermissionsAsync: permission,
  addListener(name, listener) {
    const entry = { name, listener };
    listeners.add(entry);
    return { remove: () => void listeners.delete(entry) };
  },
  start(options) {
    recognitionModel.options = options;
    const refusal = refusalOf(options);
    if (refusal) return queueMicrotask(() => recognitionModel.fail(refusal));
    recognitionModel.isListening = true;
    // Unconfirmed: Google's recogniser usually borrows the sound while it listens.
    if (isAndroid) audioModel.beginInterruption();
    // iOS switches the session to recording and never back (ExpoSpeechRecognizer.swift:625-632).
    else audioModel.mode = { allowsRecording: true };
  },
  // ExpoSpeechRecognitionModule.kt:220, ExpoSpeechRecognitionModule.swift:378.
  abort: () => recognitionModel.fail('aborted'),
};

// Unconfirmed: a recording does not outlive the audio session.
sessionEndings.subscribe(
  () => recognitionModel.isListening && recognitionModel.fail('audio-capture'),
);

onQuit(() => {
  listeners.clear();
  recognitionModel.isListening = false;
});
onReset(() => Object.assign(recognitionModel, initial()));
