import {
  ExpoSpeechRecognitionModule as recognition,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Cancel } from '../../core/clock';
import type { Hearing, ListenRequest, SpeechProblem } from '../../core/voice/ports';
import { clock } from '../clock';

/** One way of failing on iOS sends an error and never the `end` that should follow it. */
const END_OVERDUE_MS = 700;

const PROBLEMS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechProblem>> = {
  'not-allowed': 'permission',
  // Android's name for a missing permission; elsewhere it means that dictation is switched off.
  'service-not-allowed': Platform.OS === 'android' ? 'permission' : 'unavailable',
  network: 'network',
  'too-many-requests': 'network',
  'language-not-supported': 'language',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  aborted: 'silence',
};

/** One run of the system's recogniser, from `start` to `end`. */
export function recognizeOnce(
  options: ExpoSpeechRecognitionOptions,
  { signal, onInterim }: Pick<ListenRequest, 'signal' | 'onInterim'>,
): Promise<Hearing> {
  if (signal.aborted) return Promise.resolve({ problem: 'silence' });

  return new Promise((resolve) => {
    let heard: string[] = [];
    let problem: SpeechProblem = 'silence';
    let cancelOverdue: Cancel | undefined;

    const finish = () => {
      cancelOverdue?.();
      signal.removeEventListener('abort', abort);
      for (const subscription of subscriptions) subscription.remove();
      // Words that broke off in an error may be half a title.
      resolve(heard.length > 0 && problem === 'silence' ? { heard } : { problem });
    };
    const expectEnd = () => void (cancelOverdue ??= clock.after(END_OVERDUE_MS, finish));
    const abort = () => {
      expectEnd();
      recognition.abort();
    };

    const subscriptions = [
      recognition.addListener('result', ({ results, isFinal }) => {
        const transcripts = results.map(({ transcript }) => transcript.trim()).filter(Boolean);
        if (cancelOverdue || !transcripts[0]) return;
        heard = transcripts;
        if (isFinal) expectEnd();
        else onInterim(transcripts[0]);
      }),
      recognition.addListener('error', ({ error }) => {
        if (!cancelOverdue) problem = PROBLEMS[error] ?? 'microphone';
        expectEnd();
      }),
      recognition.addListener('end', finish),
    ];
    signal.addEventListener('abort', abort);
    recognition.start({ ...options, interimResults: true, maxAlternatives: 5 });
  });
}
