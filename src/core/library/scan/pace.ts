import { wait, type Clock } from '../../clock';
import type { Steps } from '../relink';

/** Well under the 50 ms after which a tap feels late. */
const SLICE_MS = 12;
const STEPS_PER_CHECK = 200;

export class ScanCancelled extends Error {}

/** Keeps a scan from holding the main thread, and ends it once it is cancelled. */
export class Pace {
  private cancelled = false;
  private sliceEnd = 0;
  private pause: Promise<void> | null = null;

  constructor(private readonly clock: Clock) {}

  cancel(): void {
    this.cancelled = true;
  }

  async breathe(): Promise<void> {
    if (this.clock.now() >= this.sliceEnd) {
      await (this.pause ??= wait(this.clock, 0).then(() => {
        this.sliceEnd = this.clock.now() + SLICE_MS;
        this.pause = null;
      }));
    }
    if (this.cancelled) throw new ScanCancelled();
  }

  async run<Result>(steps: Steps<Result>): Promise<Result> {
    for (let count = 1; ; count++) {
      const step = steps.next();
      if (step.done) return step.value;
      if (count % STEPS_PER_CHECK === 0) await this.breathe();
    }
  }

  async inParts<Item>(
    items: readonly Item[],
    size: number,
    work: (part: Item[]) => Promise<unknown>,
  ) {
    for (let start = 0; start < items.length; start += size) {
      await this.breathe();
      await work(items.slice(start, start + size));
    }
  }
}
