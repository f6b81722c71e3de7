export type Cancel = () => void;

/** Core's only source of time, because Android stops JavaScript timers with the screen off. */
export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  after(delayMs: number, callback: () => void): Cancel;
}

export function wait(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.after(delayMs, resolve));
}
