import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TrackId } from '../library/track';
import {
  currentEntry,
  EMPTY_QUEUE,
  type Queue,
  type QueueEntry,
  type QueueEvent,
  reduceQueue,
} from './queue';

export type QueueReader = () => Promise<Queue>;

/**
 * The queue in use. It begins as its current entry alone and is read in full only when asked for,
 * so neither launch nor the first sound waits for a long list.
 */
export class LiveQueue {
  readonly store: StoreApi<Queue> = createStore(() => EMPTY_QUEUE);
  private readRest: QueueReader | null = null;
  private lastEntryId = 0;

  get state(): Queue {
    return this.store.getState();
  }

  get current(): QueueEntry | undefined {
    return currentEntry(this.state);
  }

  get isWhole(): boolean {
    return this.readRest === null;
  }

  readonly mint = (trackId: TrackId): QueueEntry => ({ entryId: ++this.lastEntryId, trackId });

  /** `read` gives the whole queue, with an entry of the same id as `first` current. */
  begin(first: QueueEntry, read: QueueReader): void {
    const alone: Queue = { entries: [first], currentIndex: 0, unshuffled: null };
    let reading: Promise<Queue> | undefined;
    this.readRest = () =>
      (reading ??= read().catch((error: unknown) => {
        reading = undefined;
        throw error;
      }));
    this.show(alone);
  }

  set(queue: Queue): void {
    this.readRest = null;
    this.show(queue);
  }

  async whole(): Promise<Queue> {
    while (this.readRest) {
      const read = this.readRest;
      const queue = await read();
      if (this.readRest === read) this.set(queue);
    }
    return this.state;
  }

  /** The queue as it is now, for after it has been replaced. */
  snapshot(): QueueReader {
    const { state } = this;
    return this.readRest ?? (async () => state);
  }

  /** Only for a whole queue. */
  apply(event: QueueEvent): void {
    this.store.setState(reduceQueue(this.state, event), true);
  }

  private show(queue: Queue): void {
    // A saved queue brings ids of its own.
    for (const { entryId } of queue.entries) {
      if (entryId > this.lastEntryId) this.lastEntryId = entryId;
    }
    this.store.setState(queue, true);
  }
}
