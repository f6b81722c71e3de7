import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Cancel, Clock } from '../clock';
import type { Notices } from '../notices';
import type { Settings } from '../settings';
import type { Player } from './player';

const FADE_MS = 5000;
const FADE_STEP_MS = 100;
const MAX_SLEEP_MINUTES = 24 * 60;

export interface SleepState {
  endsAt: number | null;
  atEndOfSong: boolean;
}

const OFF: SleepState = { endsAt: null, atEndOfSong: false };

interface SleepTimerDeps {
  clock: Clock;
  notices: Notices;
  settings: Settings;
  player: Player;
}

export class SleepTimer {
  readonly store: StoreApi<SleepState> = createStore(() => OFF);
  private cancelStep: Cancel | undefined;
  private progressedAt = 0;

  constructor(private readonly deps: SleepTimerDeps) {
    // Progress wakes it too, in case timers are stopped with the screen off.
    deps.player.progress.subscribe(() => {
      this.progressedAt = deps.clock.now();
      const { endsAt, atEndOfSong } = this.store.getState();
      const isNear = endsAt !== null && endsAt - this.progressedAt < 2 * FADE_MS;
      if (atEndOfSong || isNear) this.step();
    });
  }

  /** In minutes, up to a day. */
  start(when: number | 'endOfSong'): void {
    const { clock, player } = this.deps;
    const atEndOfSong = when === 'endOfSong';
    const endsAt = atEndOfSong ? null : clock.now() + Math.min(when, MAX_SLEEP_MINUTES) * 60_000;
    this.store.setState({ endsAt, atEndOfSong }, true);
    player.stopAtEndOfTrack(atEndOfSong ? () => this.cancel() : null);
    this.step();
  }

  cancel(): void {
    const { notices, player } = this.deps;
    this.cancelStep?.();
    this.store.setState(OFF, true);
    player.stopAtEndOfTrack(null);
    notices.watch(player.setFade(1));
  }

  private step(): void {
    const { clock, notices, player } = this.deps;
    const { endsAt } = this.store.getState();
    const remainingMs = endsAt === null ? this.remainingInSongMs() : endsAt - clock.now();
    this.cancelStep?.();
    if (endsAt !== null && remainingMs <= 0) {
      notices.watch(player.pause());
      return this.cancel();
    }
    notices.watch(player.setFade(Math.max(0, Math.min(1, remainingMs / FADE_MS))));
    if (remainingMs > 0 && Number.isFinite(remainingMs)) {
      const delayMs = Math.max(FADE_STEP_MS, remainingMs - FADE_MS);
      this.cancelStep = clock.after(Math.min(delayMs, remainingMs), () => this.step());
    }
  }

  private remainingInSongMs(): number {
    const { clock, settings, player } = this.deps;
    const { positionMs, durationMs } = player.progress.getState();
    if (durationMs === 0 || player.store.getState().status !== 'playing') return Infinity;
    const sinceReportMs = clock.now() - this.progressedAt;
    return (durationMs - positionMs) / settings.values.playbackSpeed - sinceReportMs;
  }
}
