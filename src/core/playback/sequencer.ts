import type { StoreApi } from 'zustand/vanilla';
import type { Track } from '../library/track';
import type { Notices } from '../notices';
import type { OutputFailure } from './audioOutput';
import type { Deck, DeckEvent, DeckItem } from './deck';
import { Failures } from './failures';
import type { LiveQueue } from './liveQueue';
import { fallbacks, findFirst, findItem, findUpcoming, type TrackLookup } from './lookups';
import type { PlayerState } from './playerState';
import { indexAfter, indexOfEntry } from './queue';

interface SequencerDeps {
  library: TrackLookup;
  notices: Notices;
  queue: LiveQueue;
  deck: Deck;
  state: StoreApi<PlayerState>;
}

export interface Start {
  play: boolean;
  positionMs?: number;
  /** The listener picked this very entry, so everything gets another try and its reason again. */
  chosen?: boolean;
  /** Which way to look if the entry will not play. */
  direction?: 1 | -1;
}

/** Keeps the deck on the queue's current entry: goes on at a song's end, and past what fails. */
export class Sequencer {
  readonly failures: Failures;
  /** Counts changes of entry, so that a slow lookup can tell that it was overtaken. */
  private turn = 0;
  private direction: 1 | -1 = 1;
  private upcoming: DeckItem[] = [];
  private gaveUp = false;
  private atEndOfTrack: (() => void) | null = null;

  constructor(private readonly deps: SequencerDeps) {
    this.failures = new Failures(deps.notices);
    deps.deck.subscribe((event) => deps.notices.watch(this.onDeckEvent(event)));
  }

  /** Only for a whole queue, unless `index` is the current one. */
  async goTo(index: number, start: Start): Promise<void> {
    const { play, chosen, positionMs = 0, direction = 1 } = start;
    const { library, queue, deck, state } = this.deps;
    const turn = ++this.turn;
    this.direction = direction;
    this.gaveUp = false;
    queue.apply({ type: 'selected', index });
    if (chosen) this.failures.forget();
    deck.cue({ positionMs, play, chosen });
    const entry = queue.current;
    if (!entry) return this.clear();

    const item = await findItem(library, entry);
    if (turn !== this.turn) return;
    if (!item || this.isPassedOver(item.track)) return this.skip();
    if (!item.track.playable)
      return this.skip(item.track, { scope: 'track', cause: 'unsupported' });
    state.setState({ track: item.track });
    this.upcoming = [];
    await deck.load(item);
    await this.prepareUpcoming();
  }

  /** Past the last entry, playback stops on it. */
  async goOn(play: boolean): Promise<void> {
    const { queue, state } = this.deps;
    const index = indexAfter(queue.state, 1, state.getState().repeat);
    await this.goTo(index ?? queue.state.currentIndex, { play: play && index !== null });
  }

  /** Pauses when the current track ends, and calls back. Null calls it off. */
  stopAtEndOfTrack(callback: (() => void) | null): void {
    this.atEndOfTrack = callback;
    this.deps.notices.watch(this.prepareUpcoming());
  }

  /** Nothing from the current entry on would play. */
  get isStuck(): boolean {
    return this.gaveUp;
  }

  /** Shows the current entry again if it had left the library and is back. */
  async revive(): Promise<void> {
    const { queue, deck, state } = this.deps;
    if (state.getState().track) return;
    const { positionMs } = deck.progress.getState();
    await this.goTo(queue.state.currentIndex, { play: false, positionMs });
  }

  /** Tells the output what follows, so that it can go on without a gap. */
  async prepareUpcoming(): Promise<void> {
    const { library, queue, deck, state } = this.deps;
    const { track, repeat } = state.getState();
    const planned = queue.state;
    const stopping = this.atEndOfTrack;
    if (!track || !queue.isWhole || !deck.hasItem) return;
    const options = { repeat, source: track.source, known: this.upcoming };
    const upcoming = stopping ? [] : await findUpcoming(library, planned, options);
    const unchanged = planned === queue.state && repeat === state.getState().repeat;
    if (!unchanged || stopping !== this.atEndOfTrack) return;
    this.upcoming = upcoming;
    deck.setUpcoming(upcoming);
  }

  private async onDeckEvent(event: DeckEvent): Promise<void> {
    const { queue, deck, state } = this.deps;
    const { track, status } = state.getState();
    switch (event.type) {
      case 'statusChanged':
        if (queue.current && !this.gaveUp && status !== deck.status) {
          state.setState({ status: deck.status });
        }
        return;
      case 'heardEnough':
        return this.failures.succeeded(event.track);
      case 'advanced':
        if (track) this.failures.succeeded(track);
        return this.follow(event.entryId);
      case 'ended':
        if (track) this.failures.succeeded(track);
        return this.onEnded();
      case 'failed':
        // A song that breaks off has ended too.
        if (status === 'playing' && this.atEndOfTrack) await this.stopAsAsked();
        return this.skip(track ?? undefined, event.failure);
    }
  }

  private async follow(entryId: number): Promise<void> {
    const { queue, deck, state } = this.deps;
    const { repeat } = state.getState();
    const index = repeat === 'one' ? queue.state.currentIndex : indexAfter(queue.state, 1, repeat);
    const item = this.upcoming.find((candidate) => candidate.entryId === entryId);
    const expected = index !== null && queue.state.entries[index]?.entryId === entryId;
    // The output can move on just before it hears of an edit.
    if (!item || !expected || this.atEndOfTrack) return this.onEnded();
    this.turn++;
    this.direction = 1;
    queue.apply({ type: 'selected', index });
    deck.follow(item);
    state.setState({ track: item.track });
    await this.prepareUpcoming();
  }

  private async onEnded(): Promise<void> {
    const { queue, deck, state } = this.deps;
    const turn = this.turn;
    await queue.whole();
    if (turn !== this.turn) return;
    const play = deck.wantsSound && !this.atEndOfTrack;
    if (this.atEndOfTrack) await this.stopAsAsked();
    if (state.getState().repeat === 'one') await this.goTo(queue.state.currentIndex, { play });
    else await this.goOn(play);
  }

  private async stopAsAsked(): Promise<void> {
    const stopped = this.atEndOfTrack;
    this.atEndOfTrack = null;
    await this.deps.deck.pause();
    stopped?.();
  }

  /** Skipped without a word: its output has been explained, or shuffle leaves its format out. */
  private isPassedOver(track: Track): boolean {
    return this.failures.rulesOut(track) || (!track.playable && this.deps.state.getState().shuffle);
  }

  private async skip(track?: Track, failure?: OutputFailure): Promise<void> {
    const { library, queue, deck, state } = this.deps;
    const turn = ++this.turn;
    if (queue.current) this.failures.record(queue.current, deck.progress.getState().positionMs);
    if (track && failure) this.failures.explain(track, failure);
    deck.cue({ positionMs: deck.progress.getState().positionMs, play: deck.wantsSound });

    const candidates = fallbacks(await queue.whole(), this.direction, state.getState().repeat);
    const next = await findFirst(
      library,
      candidates,
      (candidate, entry) => !this.failures.wasTried(entry) && !this.isPassedOver(candidate),
    );
    if (turn !== this.turn) return;
    if (!next) return this.giveUp();
    const index = indexOfEntry(queue.state.entries, next.entryId);
    await this.goTo(index, { play: deck.wantsSound, direction: this.direction });
  }

  private async giveUp(): Promise<void> {
    const { library, queue, deck, state } = this.deps;
    const { turn } = this;
    const origin = this.failures.giveUp();
    this.gaveUp = true;
    if (origin) {
      queue.apply({ type: 'selected', index: indexOfEntry(queue.state.entries, origin.entryId) });
      deck.cue({ positionMs: origin.positionMs, play: false });
    }
    const [item] = await Promise.all([
      queue.current && findItem(library, queue.current),
      deck.stop(),
    ]);
    if (turn !== this.turn) return;
    deck.progress.setState({ durationMs: item?.track.durationMs ?? 0 });
    state.setState(item ? { status: 'error', track: item.track } : { status: 'idle', track: null });
  }

  private async clear(): Promise<void> {
    this.deps.state.setState({ status: 'idle', track: null, context: null });
    await this.deps.deck.stop();
  }
}
