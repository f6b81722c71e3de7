import { wait, type Clock } from '../../clock';

/** Leaves room for a slower phone and a garbage collection within the 50 ms that feel like a stall. */
const SLICE_MS = 8;

/** Runs long work in slices, between which touches and drawing get their turn. */
export async function runPaced<Result>(clock: Clock, work: Generator<void, Result>) {
  let sliceStart = clock.now();
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    if (clock.now() - sliceStart < SLICE_MS) continue;
    await wait(clock, 0);
    sliceStart = clock.now();
  }
}
