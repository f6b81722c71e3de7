import type { StoreApi } from 'zustand/vanilla';
import type { TrackId } from '../library/track';
import type { Notices, Undo } from '../notices';
import type { PlaybackContext } from './context';
import type { Deck } from './deck';
import type { LiveQueue } from './liveQueue';
import type { TrackLookup } from './lookups';
import type { PlayerState } from './playerState';
import { placeOf, type Queue, type QueueEntry, type QueueEvent, reduceQueue } from './queue';
import type { Sequencer } from './sequencer';

/** A list to play, of which only the first song has to be known at once. */
export interface Collection {
  context: PlaybackContext;
  /** `index` tells which copy is meant when the list repeats the track. */
  first: { trackId: TrackId; index?: number };
  /** In display order. Called once sound has begun, or sooner if the list is needed. */
  readTrackIds(): Promise<readonly TrackId[]>;
  shuffle: boolean;
}

interface QueueEditorDeps {
  library: TrackLookup;
  notices: Notices;
  queue: LiveQueue;
  deck: Deck;
  sequencer: Sequencer;
  state: StoreApi<PlayerState>;
}

const SONGS: PlaybackContext = { type: 'songs', refId: null, label: '' };

/** The listener's changes to the queue, with a way back from those that lose something. */
export class QueueEditor {
  /** The list that the queue was started from, until it is edited. */
  private untouchedList: PlaybackContext | null = null;

  constructor(private readonly deps: QueueEditorDeps) {}

  async replace(collection: Collection): Promise<void> {
    const { notices, queue, sequencer, state } = this.deps;
    const { context, shuffle } = collection;
    const readReplaced = queue.snapshot();
    const revert = state.getState().track && this.wayBack();
    const first = queue.mint(collection.first.trackId);
    queue.begin(first, async () => {
      // A restored queue may still be only in storage, where this one is about to overwrite it.
      if (revert) await readReplaced();
      return this.build(first, collection, await collection.readTrackIds());
    });
    state.setState({ context, shuffle });
    // Moving within the same list loses nothing, so it is not worth a message.
    if (revert && isSameList(context, this.untouchedList)) notices.offerUndo(revert);
    else if (revert) notices.post({ kind: 'queueReplaced' }, revert);
    this.untouchedList = context;
    await sequencer.goTo(0, { play: true, chosen: true });
  }

  async add(type: 'insertedNext' | 'appended', trackIds: readonly TrackId[]): Promise<void> {
    const { queue, sequencer, state } = this.deps;
    if (trackIds.length === 0) return;
    await queue.whole();
    const entries = trackIds.map(queue.mint);
    if (state.getState().track) return this.edit({ type, entries });
    // There is nothing to follow, so they play now.
    queue.set({ entries, currentIndex: 0, unshuffled: state.getState().shuffle ? entries : null });
    state.setState({ context: SONGS });
    this.untouchedList = null;
    await sequencer.goTo(0, { play: true, chosen: true });
  }

  async move(entryId: number, toIndex: number): Promise<void> {
    await this.deps.queue.whole();
    this.edit({ type: 'moved', entryId, toIndex });
  }

  async remove(entryId: number): Promise<void> {
    const { library, notices, queue, deck, sequencer, state } = this.deps;
    const before = await queue.whole();
    const place = placeOf(before, entryId);
    if (!place) return;
    const { context } = state.getState();
    const wasCurrent = place.index === before.currentIndex;
    const putBack = async () => {
      await queue.whole();
      if (state.getState().context === context) this.edit({ type: 'putBack', place });
    };
    const revert = wasCurrent ? this.wayBack() : putBack;

    this.edit({ type: 'removed', entryId });
    const hasFollower = place.index < queue.state.entries.length;
    const wraps = !hasFollower && state.getState().repeat === 'all';
    const play = deck.wantsSound && (hasFollower || wraps);
    const [tracks] = await Promise.all([
      library.tracks([place.entry.trackId]),
      wasCurrent && sequencer.goTo(wraps ? 0 : queue.state.currentIndex, { play }),
    ]);
    const title = tracks.get(place.entry.trackId)?.title ?? null;
    notices.post({ kind: 'removedFromQueue', title }, revert);
  }

  async setShuffle(shuffle: boolean): Promise<void> {
    const { queue, state } = this.deps;
    await queue.whole();
    queue.apply(shuffle ? { type: 'shuffled', random: Math.random } : { type: 'unshuffled' });
    state.setState({ shuffle });
  }

  private edit(event: QueueEvent): void {
    this.untouchedList = null;
    this.deps.queue.apply(event);
  }

  private build(first: QueueEntry, collection: Collection, trackIds: readonly TrackId[]): Queue {
    const { index: tapped = -1 } = collection.first;
    const index = trackIds[tapped] === first.trackId ? tapped : trackIds.indexOf(first.trackId);
    const entries = trackIds.map(this.deps.queue.mint);
    if (index >= 0) entries[index] = first;
    else entries.unshift(first);
    const inOrder: Queue = { entries, currentIndex: Math.max(index, 0), unshuffled: null };
    if (!collection.shuffle) return inOrder;
    return reduceQueue(inOrder, { type: 'shuffled', random: Math.random });
  }

  /** Brings back the queue, the song and the position as they are now. */
  private wayBack(): Undo {
    const { queue, deck, sequencer, state } = this.deps;
    const read = queue.snapshot();
    const { context, shuffle, track } = state.getState();
    const { positionMs } = deck.progress.getState();
    const { wantsSound } = deck;
    return async (mayPlay = () => true) => {
      const play = wantsSound && (!track || mayPlay(track));
      queue.set(await read());
      state.setState({ context, shuffle });
      this.untouchedList = null;
      await sequencer.goTo(queue.state.currentIndex, { play, positionMs, chosen: true });
    };
  }
}

function isSameList(a: PlaybackContext, b: PlaybackContext | null): boolean {
  return a.type === b?.type && a.refId === b.refId && a.type !== 'search' && a.type !== 'voice';
}
