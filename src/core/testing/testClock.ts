import type { Clock } from '../clock';

/** Lets promises that are already resolved run on. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Time moves only through `advance`; zero delays run by themselves. */
export class TestClock implements Clock {
  private timers: { at: number; callback: () => void }[] = [];

  constructor(private time = Date.UTC(2027, 0, 1)) {}

  now() {
    return this.time;
  }

  after(delayMs: number, callback: () => void) {
    if (delayMs <= 0) {
      const immediate = setImmediate(callback);
      return () => clearImmediate(immediate);
    }
    const timer = { at: this.time + delayMs, callback };
    this.timers.push(timer);
    return () => void (this.timers = this.timers.filter((other) => other !== timer));
  }

  async advance(ms: number) {
    const end = this.time + ms;
    for (;;) {
      await settle();
      const [next] = this.timers.sort((a, b) => a.at - b.at);
      if (!next || next.at > end) break;
      this.timers.shift();
      this.time = next.at;
      next.callback();
    }
    this.time = end;
  }
}
