import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as recognition,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Hearing, ListenRequest, SpeechRecognizer } from '../../core/voice/ports';
import { VOICE_LANGUAGES } from '../../core/voice/voiceLanguages';
import { whileRecording, type SoundOwnership } from '../audio/audioSession';
import { recognizeOnce } from './recognizeOnce';

const iosOptions = (ownership: SoundOwnership): ExpoSpeechRecognitionOptions => ({
  iosTaskHint: 'search',
  // The library's own mode, `measurement`, makes the music all but inaudible.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: [
      'defaultToSpeaker',
      'allowBluetooth',
      ...(ownership === 'shared' ? (['mixWithOthers'] as const) : []),
    ],
    mode: 'default',
  },
});

const systemLanguage = () => getLocales()[0].languageTag;

/** iOS refuses a tag that is not on its list, such as "en-DE" for English in Germany. */
function closest(tag: string, offered: string[]): string | undefined {
  const isSameLanguage = (other: string) => other.split('-')[0] === tag.split('-')[0];
  const preferred = [tag, ...VOICE_LANGUAGES.filter(isSameLanguage)];
  return preferred.find((other) => offered.includes(other)) ?? offered.find(isSameLanguage);
}

async function listenOnDeviceFirst(
  request: ListenRequest,
  options: ExpoSpeechRecognitionOptions,
): Promise<Hearing> {
  // Some Android recognisers refuse the question, yet recognise.
  const { locales, installedLocales } = await recognition
    .getSupportedLocales({})
    .catch(() => ({ locales: [], installedLocales: [] }));
  const installed = closest(request.language, installedLocales);

  if (installed && recognition.supportsOnDeviceRecognition()) {
    // iOS vouches only for the system's language, and for another may silently use its servers.
    const staysOnDevice = Platform.OS === 'android' || installed === systemLanguage();
    const contextualStrings = staysOnDevice ? await request.hints() : undefined;
    const hearing = await recognizeOnce(
      { ...options, lang: installed, requiresOnDeviceRecognition: true, contextualStrings },
      request,
    );
    const lacksModel =
      'problem' in hearing && ['language', 'unavailable'].includes(hearing.problem);
    if (!lacksModel) return hearing;
  }
  const lang = closest(request.language, locales) ?? request.language;
  return recognizeOnce({ ...options, lang }, request);
}

export const recognizer: SpeechRecognizer = {
  isAvailable: () => recognition.isRecognitionAvailable(),
  systemLanguage,
  pausesMusic: Platform.OS === 'android',

  async requestPermission() {
    // Asking needs an activity, which Android may have dropped while the screen is off.
    if ((await recognition.getPermissionsAsync()).granted) return true;
    return (await recognition.requestPermissionsAsync()).granted;
  },

  listen: (request) =>
    whileRecording((ownership) => listenOnDeviceFirst(request, iosOptions(ownership))),
};
