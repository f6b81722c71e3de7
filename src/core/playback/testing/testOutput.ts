import type { Cancel, Clock } from '../../clock';
import { Emitter } from '../../emitter';
import type { Track } from '../../library/track';
import type {
  AudioOutput,
  OutputEvent,
  OutputFailure,
  OutputItem,
  OutputStart,
} from '../audioOutput';

const TICK_MS = 500;
const DEFAULT_DURATION_MS = 180_000;

/** An output with only what every output has, as a remote one is. It plays in the clock's time. */
export class PlainTestOutput implements AudioOutput {
  item: OutputItem | null = null;
  playing = false;
  positionMs = 0;
  /** The title of each track it was asked to load. */
  readonly loads: string[] = [];
  /** Decides which tracks will not play. */
  failureOf: (track: Track) => OutputFailure | undefined = () => undefined;

  protected upcoming: readonly OutputItem[] = [];
  speed = 1;
  private readonly events = new Emitter<OutputEvent>();
  private cancelTick: Cancel | undefined;

  readonly subscribe = this.events.subscribe;

  constructor(private readonly clock: Clock) {}

  /** The title that can be heard. */
  get sounding(): string | null {
    return this.playing ? (this.item?.track.title ?? null) : null;
  }

  emit(event: OutputEvent) {
    this.events.emit(event);
  }

  async load(item: OutputItem, start: OutputStart) {
    this.loads.push(item.track.title);
    this.unload();
    if (this.open(item, start.positionMs) && start.play) this.setPlaying(true);
  }

  async play() {
    this.setPlaying(true);
  }

  async pause() {
    this.setPlaying(false);
  }

  async seek(positionMs: number) {
    this.positionMs = positionMs;
    this.report();
  }

  async stop() {
    this.unload();
  }

  /** Also what the system does for a call, an unplugged headset or a lock-screen button. */
  setPlaying(playing: boolean) {
    if (!this.item || playing === this.playing) return;
    this.playing = playing;
    this.cancelTick?.();
    if (playing) this.scheduleTick();
    this.emit({ type: 'playingChanged', playing });
  }

  private get durationMs() {
    return this.item?.track.durationMs ?? DEFAULT_DURATION_MS;
  }

  private open(item: OutputItem, positionMs: number): boolean {
    const failure = this.failureOf(item.track);
    this.item = item;
    this.positionMs = positionMs;
    if (!failure) return true;
    this.unload();
    this.emit({ type: 'failed', entryId: item.entryId, failure });
    return false;
  }

  private unload() {
    this.cancelTick?.();
    this.item = null;
    this.playing = false;
    this.upcoming = [];
  }

  private scheduleTick() {
    this.cancelTick = this.clock.after(TICK_MS, () => {
      this.scheduleTick();
      this.positionMs += TICK_MS * this.speed;
      if (this.positionMs < this.durationMs) this.report();
      else this.finish();
    });
  }

  private finish() {
    const { entryId } = this.item!;
    const [next, ...rest] = this.upcoming;
    if (!next || this.failureOf(next.track)) {
      this.unload();
      return this.emit({ type: 'ended', entryId });
    }
    this.upcoming = rest;
    this.open(next, 0);
    this.emit({ type: 'advanced', entryId: next.entryId });
  }

  private report() {
    if (!this.item) return;
    const { positionMs, durationMs } = this;
    this.emit({ type: 'progressed', entryId: this.item.entryId, positionMs, durationMs });
  }
}

/** An output that, like the local one, has a gain, a speed and no gaps. */
export class TestOutput extends PlainTestOutput {
  gain = 1;

  get upcomingTitles(): string[] {
    return this.upcoming.map((item) => item.track.title);
  }

  setUpcoming(items: readonly OutputItem[]) {
    this.upcoming = items;
  }

  setGain(gain: number) {
    this.gain = gain;
  }

  setSpeed(speed: number) {
    this.speed = speed;
  }
}
