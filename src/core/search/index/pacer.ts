import { wait, type Clock } from '../../clock';

/** Leaves room for a slower phone and a garbage collection within the 50 ms that feel like a stall. */
const SLICE_MS = 8;

/** Runs long work in slices, between which touches and drawing get their turn. */
export async function runPaced<Result>(clock: Clock, work: Generator<void, Result>) {
  for (;;) {
    await wait(clock, 0);
    const sliceEnd = clock.now() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (clock.now() < sliceEnd);
  }
}
