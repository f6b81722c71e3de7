import type { Cancel, Clock } from '../clock';

/**
 * What the system reveals of Volume Up. `press`, `repeat` and `release` come from the key itself.
 * Where keys cannot be seen there is only the level: `step` is a rise by one step that stays below
 * the maximum, and `otherChange` is any other move.
 */
export interface VolumeSignal {
  kind: 'press' | 'repeat' | 'release' | 'step' | 'otherChange';
  /** From the system where it gives one, so that a busy JavaScript thread changes no gap. */
  timeMs: number;
}

const MAX_GAP_MS = 400;
/** No finger is quicker; a slider and auto-repeat are. */
const MIN_STEP_GAP_MS = 100;
/** Signals closer than this belong to one burst. */
const QUIET_BEFORE_MS = 600;
/** Long enough for a third press to show that the listener only wants it louder. */
const SETTLE_AFTER_KEY_MS = 250;
/** Auto-repeat starts within 500 ms, and only waiting for it tells a held key from a press. */
const SETTLE_AFTER_STEP_MS = 550;

const LONGEST_PATTERN = 4;

/** How long the burst has to stay as it is to be a double press, or null if it is none. */
function settleTime(burst: readonly VolumeSignal[]): number | null {
  const [first, second] = burst.filter(({ kind }) => kind !== 'release');
  const gap = first && second ? second.timeMs - first.timeMs : Infinity;
  if (gap > MAX_GAP_MS) return null;
  const pattern = burst.map(({ kind }) => kind).join(' ');
  if (pattern === 'press release press release') return SETTLE_AFTER_KEY_MS;
  return pattern === 'step step' && gap >= MIN_STEP_GAP_MS ? SETTLE_AFTER_STEP_MS : null;
}

export class DoublePressDetector {
  private burst: VolumeSignal[] = [];
  private lastTimeMs = -Infinity;
  private cancelTrigger: Cancel | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onDoublePress: () => void,
  ) {}

  take(signal: VolumeSignal): void {
    this.cancelTrigger?.();
    if (signal.timeMs - this.lastTimeMs >= QUIET_BEFORE_MS) this.burst = [];
    this.lastTimeMs = signal.timeMs;
    if (this.burst.length <= LONGEST_PATTERN) this.burst.push(signal);

    const settleMs = settleTime(this.burst);
    if (settleMs !== null) this.cancelTrigger = this.clock.after(settleMs, this.onDoublePress);
  }

  reset(): void {
    this.cancelTrigger?.();
    this.burst = [];
  }
}

export function levelSignal(
  timeMs: number,
  from: number,
  to: number,
  maxStep: number,
): VolumeSignal {
  // At the maximum further presses go unseen, so a held key would look like two presses.
  return { timeMs, kind: to === from + 1 && to < maxStep ? 'step' : 'otherChange' };
}
