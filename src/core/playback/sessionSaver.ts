import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import type { Lifecycle } from '../lifecycle';
import type { Notices } from '../notices';
import type { LiveQueue } from './liveQueue';
import type { PlayerState, Progress } from './playerState';
import { currentEntry, indexAfter, type Queue } from './queue';
import { eraseSession, type ResumePoint, writeQueue, writeResumePoint } from './savedSession';

const SAVE_EVERY_MS = 5000;
const FINISHED_SHARE = 0.95;

interface SessionSaverDeps {
  db: Database;
  clock: Clock;
  notices: Notices;
  lifecycle: Lifecycle;
  queue: LiveQueue;
  state: StoreApi<PlayerState>;
  progress: StoreApi<Progress>;
}

/** Follows the player and stores where the listener is. It needs no timer: progress drives it. */
export class SessionSaver {
  private storedQueue: Queue | null = null;
  private savedAt = 0;
  private changed = false;
  private waiting = false;
  private failing = false;

  constructor(private readonly deps: SessionSaverDeps) {
    const { clock, lifecycle, queue, state, progress } = deps;
    state.subscribe(() => this.onChange(true));
    queue.store.subscribe(() => this.onChange(true));
    progress.subscribe(({ positionMs }, before) => {
      const jumped = Math.abs(positionMs - before.positionMs) > SAVE_EVERY_MS;
      const due = clock.now() - this.savedAt >= SAVE_EVERY_MS;
      this.onChange(jumped || due || state.getState().status === 'paused');
    });
    lifecycle.onVisibilityChange((visible) => {
      if (!visible && this.changed) this.saveSoon();
    });
  }

  /** Tells that `queue` came from storage, so that it is not written back. */
  recognize(queue: Queue): Queue {
    this.storedQueue = queue;
    return queue;
  }

  private onChange(worthSaving: boolean): void {
    const { queue, state } = this.deps;
    const { status } = state.getState();
    this.changed = true;
    // Saving reads the whole queue, which launch and the first sound must not wait for.
    if (worthSaving && (queue.isWhole || status === 'playing')) this.saveSoon();
  }

  private saveSoon(): void {
    if (this.waiting) return;
    this.waiting = true;
    this.save().then(
      () => (this.failing = false),
      (error: unknown) => {
        this.waiting = false;
        if (!this.failing) this.deps.notices.post({ kind: 'actionFailed', error });
        this.failing = true;
      },
    );
  }

  private async save(): Promise<void> {
    const { db, clock, queue: live } = this.deps;
    this.savedAt = clock.now();
    await live.whole();
    // The state is taken only once it is our turn, so a burst of changes becomes one write.
    const stored = await db.write([], async (tx) => {
      this.waiting = false;
      if (!live.isWhole) return this.storedQueue;
      this.changed = false;
      const queue = live.state;
      const point = this.resumePoint(queue);
      if (point) {
        if (!this.isStored(queue)) await writeQueue(tx, queue);
        await writeResumePoint(tx, point, clock.now());
      } else if (queue.entries.length === 0) await eraseSession(tx);
      return point ? queue : null;
    });
    this.storedQueue = stored;
  }

  private isStored({ entries, unshuffled }: Queue): boolean {
    return entries === this.storedQueue?.entries && unshuffled === this.storedQueue.unshuffled;
  }

  private resumePoint(queue: Queue): ResumePoint | null {
    const { context, shuffle, repeat } = this.deps.state.getState();
    const { positionMs, durationMs } = this.deps.progress.getState();
    const finished = durationMs > 0 && positionMs > durationMs * FINISHED_SHARE;
    const following = finished ? indexAfter(queue, 1, repeat) : null;
    const entry = following === null ? currentEntry(queue) : queue.entries[following];
    if (!entry || !context) return null;
    return { entry, positionMs: finished ? 0 : positionMs, shuffle, repeat, context };
  }
}
