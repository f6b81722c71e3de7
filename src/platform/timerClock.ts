import type { Clock } from '../core/clock';

export const timerClock: Clock = {
  now: () => Date.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** A clock over a wait that cannot be cancelled, and so is ignored instead. */
export function clockOver(delay: (delayMs: number) => Promise<void>): Clock {
  return {
    now: timerClock.now,
    after(delayMs, callback) {
      let pending: (() => void) | null = callback;
      void delay(delayMs).then(() => pending?.());
      return () => (pending = null);
    },
  };
}
