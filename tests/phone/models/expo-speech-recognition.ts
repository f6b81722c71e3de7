import { Platform } from 'react-native';
import { onQuit } from '../support/phone';
import { audioModel } from './expo-audio';

const listeners = new Set<{ name: string; listener: (event) => void }>();
const emit = (name: string, event?) =>
  [...listeners].forEach((entry) => entry.name === name && entry.listener(event));

function end(name: string, event) {
  recognitionModel.isListening = false;
  emit(name, event);
  emit('end');
}

export const recognitionModel = {
  isListening: false,
  hearSoFar: (transcript: string) => emit('result', { isFinal: false, results: [{ transcript }] }),
  options: null,
  hear: (transcript: string) => end('result', { isFinal: true, results: [{ transcript }] }),
};

const granted = async () => ({ granted: true });

export const ExpoSpeechRecognitionModule = {
  isRecognitionAvailable: () => true,
  supportsOnDeviceRecognition: () => true,
  getSupportedLocales: async () => ({ locales: ['en-US'], installedLocales: ['en-US'] }),
  getPermissionsAsync: granted,
  requestPermissionsAsync: granted,
  addListener(name: string, listener) {
    const entry = { name, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
  start(options) {
    recognitionModel.options = options;
    recognitionModel.isListening = true;
    // iOS switches the session to recording and never back (ExpoSpeechRecognizer.swift:625-632).
    if (Platform.OS === 'ios') audioModel.mode = { allowsRecording: true };
  },
  abort: () => end('error', { error: 'aborted' }),
};

onQuit(() => {
  listeners.clear();
  recognitionModel.isListening = false;
});
