import type { Cancel, Clock } from '../../clock';
import type { Unsubscribe } from '../../emitter';
import type { Lifecycle } from '../../lifecycle';
import type { PlayerState, WebApi } from '../api/webApi';
import { problemOf, type SpotifyProblem } from '../problem';
import { judge, type Started, type Verdict } from './verdict';

const TICK_MS = 1000;
const READ_EVERY_MS = 20_000;
const READ_BEFORE_END_MS = 5000;
const READ_AFTER_END_MS = 300;
const READ_AGAIN_MS = 3000;
/** With no answer for this long after the end, the rest of the queue has waited enough. */
const GIVE_UP_AFTER_END_MS = 30_000;
/** After this long in a pause, or asleep past the end, nobody expects music to start by itself. */
const ATTENTION_SPAN_MS = 5 * 60_000;

export type FollowerEvent =
  | { type: 'ticked' }
  | { type: 'read'; verdict: Verdict; state: PlayerState | null }
  | { type: 'lostTouch'; problem: SpotifyProblem };

interface FollowerDeps {
  api: WebApi;
  clock: Clock;
  lifecycle: Lifecycle;
}

/** Follows one playing track on a clock of our own, and asks Spotify only now and then. */
export class Follower {
  readonly durationMs: number;
  /** Spotify's own, which differs from the one asked for when it has relinked the track. */
  private readonly uri: string;
  private anchor: { positionMs: number; at: number; playing: boolean };
  private cancelTick: Cancel | null = null;
  private cancelRead: Cancel | null = null;
  private readonly stopWatchingVisibility: Unsubscribe;

  constructor(
    private readonly deps: FollowerDeps,
    started: Started,
    private readonly report: (event: FollowerEvent) => void,
  ) {
    this.uri = started.item.uri;
    this.durationMs = started.item.durationMs;
    this.anchor = { positionMs: started.positionMs, at: deps.clock.now(), playing: true };
    this.stopWatchingVisibility = deps.lifecycle.onVisibilityChange((visible) => {
      if (visible) this.readSoon();
    });
    this.schedule();
  }

  get playing(): boolean {
    return this.anchor.playing;
  }

  get positionMs(): number {
    return Math.min(this.clockPositionMs, this.durationMs);
  }

  expect({ positionMs = this.positionMs, playing = this.playing }): void {
    this.anchor = { positionMs, playing, at: this.deps.clock.now() };
    this.schedule();
  }

  readSoon(): void {
    this.readAfter(0);
  }

  stop(): void {
    this.cancelTick?.();
    this.cancelRead?.();
    this.stopWatchingVisibility();
  }

  /** Runs on past the end. */
  private get clockPositionMs(): number {
    const { positionMs, at, playing } = this.anchor;
    return playing ? positionMs + this.deps.clock.now() - at : positionMs;
  }

  private schedule() {
    this.cancelTick?.();
    if (this.playing) this.tickLater();
    this.scheduleRead();
  }

  private tickLater() {
    this.cancelTick = this.deps.clock.after(TICK_MS, () => {
      this.tickLater();
      this.report({ type: 'ticked' });
    });
  }

  private scheduleRead() {
    this.cancelRead?.();
    if (this.playing) this.readAfter(nextReadDelay(this.durationMs - this.clockPositionMs));
    else if (this.deps.clock.now() - this.anchor.at < ATTENTION_SPAN_MS) {
      this.readAfter(READ_EVERY_MS);
    }
  }

  /** Also drops a reading that is on its way, which would describe the time before. */
  private readAfter(delayMs: number) {
    this.cancelRead?.();
    const dropped = new AbortController();
    const cancelTimer = this.deps.clock.after(delayMs, () => {
      this.deps.api.playerState(dropped.signal).then(
        (state) => dropped.signal.aborted || this.onState(state),
        (error: unknown) => dropped.signal.aborted || this.onFailure(problemOf(error)),
      );
    });
    this.cancelRead = () => {
      cancelTimer();
      dropped.abort();
    };
  }

  private onState(state: PlayerState | null) {
    if (!this.playing && !state?.playing) return this.scheduleRead();

    const { uri, durationMs, clockPositionMs } = this;
    const overslept = clockPositionMs - durationMs > ATTENTION_SPAN_MS;
    let verdict = judge(state, { uri, durationMs, positionMs: clockPositionMs });
    if (verdict === 'finished' && (overslept || !this.playing)) verdict = 'takenOver';
    if (state && (verdict === 'playing' || verdict === 'paused')) this.expect(state);
    this.report({ type: 'read', verdict, state });
  }

  private onFailure(problem: SpotifyProblem) {
    if (this.clockPositionMs - this.durationMs < GIVE_UP_AFTER_END_MS) this.scheduleRead();
    else this.report({ type: 'lostTouch', problem });
  }
}

function nextReadDelay(remainingMs: number): number {
  if (remainingMs < 0) return READ_AGAIN_MS;
  const untilLastCheck = remainingMs - READ_BEFORE_END_MS;
  if (untilLastCheck < READ_AGAIN_MS) return remainingMs + READ_AFTER_END_MS;
  return untilLastCheck < 1.5 * READ_EVERY_MS ? untilLastCheck : READ_EVERY_MS;
}
