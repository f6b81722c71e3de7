const COUNTS_AS_PLAYED_MS = 10_000;
/** Progress reports arrive a little early or late. */
const JITTER_MS = 1000;

/** Adds up how long one play of a track was really heard. A seek adds nothing. */
export class ListeningTime {
  private heardMs = 0;

  constructor(private last: { positionMs: number; at: number }) {}

  /** After a seek or a pause, counts on from here. */
  skipTo(positionMs: number, at: number): void {
    this.last = { positionMs, at };
  }

  /** True once, when the track has been heard for long enough to enter the history. */
  advance(positionMs: number, at: number, speed: number): boolean {
    const playedMs = (positionMs - this.last.positionMs) / speed;
    const before = this.heardMs;
    // Further than the time allows: someone dragged the lock screen's seek bar.
    if (playedMs > 0 && playedMs <= at - this.last.at + JITTER_MS) this.heardMs += playedMs;
    this.skipTo(positionMs, at);
    return before < COUNTS_AS_PLAYED_MS && this.heardMs >= COUNTS_AS_PLAYED_MS;
  }
}
