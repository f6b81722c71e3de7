import type { Cancel, Clock } from '../clock';
import type { Readiness } from './grammar/parse';
import type { Hearing, ListenRequest, SpeechRecognizer } from './ports';

/** Singing or chatter can keep a recogniser going for ever. */
const LONGEST_LISTEN_MS = 15_000;

/** How long an interim transcript must stand. iOS itself waits for three seconds of silence. */
const STABLE_AFTER_MS = { complete: 300, open: 1000 };

interface HearRequest extends ListenRequest {
  readinessOf(transcript: string): Readiness;
}

/** Listens for one phrase, and stops early once a command that takes no name has stood still. */
export async function hear(
  { recognizer, clock }: { recognizer: SpeechRecognizer; clock: Clock },
  { readinessOf, onInterim, signal, ...request }: HearRequest,
): Promise<Hearing> {
  const listening = new AbortController();
  const stop = () => listening.abort();
  const cancelLimit = clock.after(LONGEST_LISTEN_MS, stop);
  let cancelEarlyStop: Cancel | undefined;
  let latest = '';

  signal.addEventListener('abort', stop);
  if (signal.aborted) stop();
  try {
    return await recognizer.listen({
      ...request,
      signal: listening.signal,
      onInterim(transcript) {
        if (transcript === latest) return;
        latest = transcript;
        onInterim(transcript);
        cancelEarlyStop?.();
        const readiness = readinessOf(transcript);
        if (readiness !== 'wait') cancelEarlyStop = clock.after(STABLE_AFTER_MS[readiness], stop);
      },
    });
  } finally {
    cancelLimit();
    cancelEarlyStop?.();
    signal.removeEventListener('abort', stop);
  }
}
