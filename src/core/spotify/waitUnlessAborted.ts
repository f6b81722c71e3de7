import type { Clock } from '../clock';

/** Resolves after the delay, or as soon as the signal aborts. */
export function waitUnlessAborted(clock: Clock, delayMs: number, signal?: AbortSignal) {
  return new Promise<void>((resolve) => {
    if (signal?.aborted) return resolve();
    const cancelTimer = clock.after(delayMs, finish);
    signal?.addEventListener('abort', finish);

    function finish() {
      cancelTimer();
      signal?.removeEventListener('abort', finish);
      resolve();
    }
  });
}
