import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Cancel, Clock } from '../clock';
import type { Database } from '../db/database';
import type { Track, TrackId } from '../library/track';
import type { Lifecycle } from '../lifecycle';
import type { Notices } from '../notices';
import type { Settings } from '../settings';
import type { PlaybackContext } from './context';
import { Deck, type DeckEvent, type Outputs } from './deck';
import { LiveQueue } from './liveQueue';
import type { TrackLookup } from './lookups';
import { IDLE, type PlayerState, type Progress } from './playerState';
import { indexAfter, indexOfEntry, type Queue, type RepeatMode } from './queue';
import { type Collection, QueueEditor } from './queueEditor';
import { readHiddenTrackIds, readQueue, readResumePoint } from './savedSession';
import { Sequencer } from './sequencer';
import { SessionSaver } from './sessionSaver';

const RESTARTS_AFTER_MS = 3000;
/** Long enough for the first screen to be drawn, and for a scan's writes to come in bunches. */
const TIDY_DELAY_MS = 1000;

export interface PlayerDeps {
  db: Database;
  clock: Clock;
  notices: Notices;
  settings: Settings;
  lifecycle: Lifecycle;
  library: TrackLookup;
  outputs: Outputs;
  history: { record(track: Track, context: PlaybackContext, positionMs: number): Promise<unknown> };
}

/** The controls that touch, keyboard, voice and the lock screen share. */
export class Player {
  readonly store: StoreApi<PlayerState> = createStore(() => IDLE);
  /** Apart from `store`, so that a tick redraws only the progress displays. */
  readonly progress: StoreApi<Progress>;
  /** Just after launch or a start it holds only the current entry. */
  readonly queue: StoreApi<Queue>;

  private readonly live = new LiveQueue();
  private readonly deck: Deck;
  private readonly sequencer: Sequencer;
  private readonly editor: QueueEditor;
  private readonly saver: SessionSaver;
  private readonly ducks = new Set<symbol>();
  private cancelTidy: Cancel | undefined;

  constructor(private readonly deps: PlayerDeps) {
    const { db, notices } = deps;
    this.deck = new Deck(deps);
    this.progress = this.deck.progress;
    this.queue = this.live.store;
    const parts = { ...deps, queue: this.live, deck: this.deck, state: this.store };
    this.sequencer = new Sequencer(parts);
    this.editor = new QueueEditor({ ...parts, sequencer: this.sequencer });
    this.saver = new SessionSaver({ ...parts, progress: this.progress });

    this.deck.subscribe((event) => notices.watch(this.onDeckEvent(event)));
    this.queue.subscribe((queue, before) => {
      if (queue.entries !== before.entries) notices.watch(this.sequencer.prepareUpcoming());
    });
    this.store.subscribe(({ context, shuffle, track }) => {
      const byAlbum = context?.type === 'album' && context.refId === track?.albumId && !shuffle;
      notices.watch(this.deck.setMix({ byAlbum }));
    });
    db.onChange((topics) => {
      if (topics.includes('library') && this.live.current) this.tidySoon();
    });
  }

  /** Shows where the listener left off. It reads one row and one track, and loads no audio. */
  async restore(): Promise<void> {
    const { db } = this.deps;
    const point = await readResumePoint(db);
    if (!point || this.live.current) return;
    const { entry, positionMs, ...modes } = point;
    this.live.begin(entry, async () => this.saver.recognize(await readQueue(db, entry)));
    this.store.setState(modes);
    await this.sequencer.goTo(0, { play: false, positionMs });
    this.tidySoon();
  }

  /** Follows a restored song that Spotify is still playing. */
  rejoin(): Promise<void> {
    return this.deck.rejoin();
  }

  /** Replaces the queue. Screens start music through `Actions`. */
  async start(collection: Collection): Promise<void> {
    await Promise.all([this.setMuted(false), this.editor.replace(collection)]);
  }

  async play(): Promise<void> {
    if (!this.live.current) return;
    this.sequencer.failures.forget();
    const { positionMs } = this.progress.getState();
    await Promise.all([
      this.setMuted(false),
      this.sequencer.isStuck
        ? this.sequencer.goTo(this.live.state.currentIndex, {
            play: true,
            chosen: true,
            positionMs,
          })
        : this.deck.play(),
    ]);
    await this.sequencer.prepareUpcoming();
  }

  pause(): Promise<void> {
    return this.deck.pause();
  }

  toggle(): Promise<void> {
    return this.deck.status === 'paused' ? this.play() : this.pause();
  }

  /** A paused player stays paused, unless `play` says otherwise. */
  async next({ play }: { play?: boolean } = {}): Promise<void> {
    if (!this.live.isWhole) await this.live.whole();
    this.sequencer.failures.endPass();
    await this.sequencer.goOn(play ?? this.deck.wantsSound);
  }

  async previous({ play }: { play?: boolean } = {}): Promise<void> {
    if (!this.live.isWhole) await this.live.whole();
    const index = indexAfter(this.live.state, -1, this.store.getState().repeat);
    if (index === null || this.progress.getState().positionMs > RESTARTS_AFTER_MS) {
      await this.seek(0);
      if (play) await this.play();
    } else {
      this.sequencer.failures.endPass();
      await this.sequencer.goTo(index, { play: play ?? this.deck.wantsSound, direction: -1 });
    }
  }

  async seek(positionMs: number): Promise<void> {
    const { durationMs } = this.progress.getState();
    if (!this.live.current || !Number.isFinite(positionMs)) return;
    await this.deck.seek(Math.max(0, Math.min(positionMs, durationMs || positionMs)));
  }

  seekBy(deltaMs: number): Promise<void> {
    return this.seek(this.progress.getState().positionMs + deltaMs);
  }

  wholeQueue(): Promise<Queue> {
    return this.live.whole();
  }

  async jumpTo(entryId: number): Promise<void> {
    const index = indexOfEntry((await this.live.whole()).entries, entryId);
    if (index >= 0) await this.sequencer.goTo(index, { play: true, chosen: true });
  }

  setShuffle(shuffle: boolean): Promise<void> {
    return this.editor.setShuffle(shuffle);
  }

  async setRepeat(repeat: RepeatMode): Promise<void> {
    this.store.setState({ repeat });
    await this.sequencer.prepareUpcoming();
  }

  playNext(trackIds: readonly TrackId[]): Promise<void> {
    return this.editor.add('insertedNext', trackIds);
  }

  enqueue(trackIds: readonly TrackId[]): Promise<void> {
    return this.editor.add('appended', trackIds);
  }

  /** `toIndex` is where the entry ends up, counted in the whole queue. */
  move(entryId: number, toIndex: number): Promise<void> {
    return this.editor.move(entryId, toIndex);
  }

  remove(entryId: number): Promise<void> {
    return this.editor.remove(entryId);
  }

  /** Turns the music down until the returned function is called. Ducks may overlap. */
  duck(): () => void {
    const duck = Symbol();
    const apply = () => this.deps.notices.watch(this.deck.setMix({ ducked: this.ducks.size > 0 }));
    this.ducks.add(duck);
    apply();
    return () => {
      if (this.ducks.delete(duck)) apply();
    };
  }

  /** Goes on if the system has silenced the music while it was turned down. */
  reclaimSound(): Promise<void> {
    return this.deck.reclaimSound();
  }

  /** Pressing play or starting music also unmutes, so nobody is left wondering at the silence. */
  setMuted(muted: boolean): Promise<void> {
    return this.deck.setMix({ muted });
  }

  /** From 0 to 1: the listener's own level, for the browser, which has no system volume. */
  get volume(): number {
    return this.deck.volume;
  }

  setVolume(volume: number): Promise<void> {
    return this.deck.setMix({ volume });
  }

  /** From 1, untouched, to 0, faded out. */
  setFade(fade: number): Promise<void> {
    return this.deck.setMix({ fade });
  }

  /** Pauses when the current track ends, and calls back. Null calls it off. */
  stopAtEndOfTrack(callback: (() => void) | null): void {
    this.sequencer.stopAtEndOfTrack(callback);
  }

  private async onDeckEvent(event: DeckEvent): Promise<unknown> {
    const { history, library } = this.deps;
    const { context } = this.store.getState();
    switch (event.type) {
      case 'skipRequested':
        return event.direction === 'next' ? this.next() : this.previous();
      case 'toggleRequested':
        return this.toggle();
      case 'heardEnough':
        return context && history.record(event.track, context, event.positionMs);
      case 'durationKnown': {
        const { track, durationMs } = event;
        return track.source === 'local' && library.correctDuration(track.id, durationMs);
      }
    }
  }

  /** Reads the rest of the queue, and drops the songs that have left the library. */
  private tidySoon(): void {
    const { clock, db, notices } = this.deps;
    const tidy = async () => {
      const trackIds = await readHiddenTrackIds(db);
      const { currentIndex } = await this.live.whole();
      const { track } = this.store.getState();
      // A file that is open plays to its end, but a forgotten streaming track is no more.
      if (track?.source === 'stream' && trackIds.has(track.id)) {
        await this.sequencer.goTo(currentIndex, { play: false });
      }
      // With nothing to show, as when the card is out, the queue is kept for the songs' return.
      if (this.sequencer.isStuck) await this.sequencer.revive();
      else if (trackIds.size > 0) this.live.apply({ type: 'tracksLeft', trackIds });
    };
    this.cancelTidy?.();
    this.cancelTidy = clock.after(TIDY_DELAY_MS, () => notices.watch(tidy()));
  }
}
