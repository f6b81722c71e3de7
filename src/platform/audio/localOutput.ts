import type { AudioMetadata } from 'expo-audio';
import type { Clock } from '../../core/clock';
import { Emitter } from '../../core/emitter';
import type { CoverStore } from '../../core/library/coverStore';
import { FileUnavailable, type MusicSource } from '../../core/library/musicSource';
import type { Track } from '../../core/library/track';
import type {
  AudioOutput,
  OutputEvent,
  OutputItem,
  OutputStart,
} from '../../core/playback/audioOutput';
import { setSoundOwnership } from './audioSession';
import type { OpenItem } from './nativeSlots';
import { NativeWindow } from './nativeWindow';

const LOCK_SCREEN_BUTTONS = { showNextTrack: true, showPreviousTrack: true };

const metadataOf = ({ title, artist, album }: Track): AudioMetadata => ({
  title,
  artist,
  albumTitle: album ?? undefined,
});

interface LocalOutputDeps {
  source: Pick<MusicSource, 'open'>;
  covers: Pick<CoverStore, 'urlOf'>;
  clock: Clock;
}

/**
 * Plays the device's files. It keeps one native list for as long as it can, because Android will
 * not start a playback service from the background and a new list rebuilds the media session.
 */
export class LocalOutput implements AudioOutput {
  private readonly events = new Emitter<OutputEvent>();
  readonly subscribe = this.events.subscribe;

  private readonly mix = { gain: 1, speed: 1 };
  private window: NativeWindow | null = null;
  private shown: Track | null = null;
  /** How the item that is being opened should start. Commands in the meantime change it. */
  private pending: OutputStart | null = null;
  private latestUpcoming = 0;

  constructor(private readonly deps: LocalOutputDeps) {}

  async load(item: OutputItem, start: OutputStart): Promise<void> {
    const pending = (this.pending = { ...start });
    this.latestUpcoming++;
    this.window?.leave();
    let opened: OpenItem;
    try {
      [opened] = await Promise.all([this.open(item), setSoundOwnership('ours')]);
    } catch (error) {
      if (this.pending !== pending) return;
      this.pending = null;
      const cause = error instanceof FileUnavailable ? error.cause : 'unreadable';
      const failure = { scope: cause === 'denied' ? 'output' : 'track', cause } as const;
      return this.events.emit({ type: 'failed', entryId: item.entryId, failure });
    }
    if (this.pending !== pending) return opened.release();

    this.pending = null;
    const window = this.usableWindow(item.track);
    window.moveOnTo(opened);
    this.onItemChange(opened);
    // Not awaited: it lands while the file loads, and a file that cannot play may never answer.
    if (pending.positionMs > 0) void window.seek(pending.positionMs);
    if (pending.play) window.play();
  }

  async setUpcoming(items: readonly OutputItem[]): Promise<void> {
    const request = ++this.latestUpcoming;
    const slots = this.window?.slots;
    if (this.pending || !slots?.current) return;
    const differsAt = slots.upcoming.findIndex(({ entryId }, at) => entryId !== items[at]?.entryId);
    if (differsAt >= 0) slots.keepUpcoming(differsAt);
    for (const item of items.slice(slots.upcoming.length)) {
      // The list then ends before this item, and loading it tells the listener what is wrong.
      const opened = await this.open(item).catch(() => null);
      if (!opened || request !== this.latestUpcoming) return opened?.release();
      slots.append(opened);
    }
  }

  async play(): Promise<void> {
    if (this.pending) this.pending.play = true;
    else this.window?.play();
  }

  async pause(): Promise<void> {
    const { pending, window } = this;
    if (pending) pending.play = false;
    window?.pause();
    if (pending || !window?.willResumeRegardless || !window.slots.current) return;
    const { current, upcoming } = window.slots;
    await this.load(current, { positionMs: window.list.currentTime * 1000, play: false });
    if (this.shown === current.track) await this.setUpcoming(upcoming);
  }

  async seek(positionMs: number): Promise<void> {
    if (this.pending) this.pending.positionMs = positionMs;
    else await this.window?.seek(positionMs);
  }

  /** It keeps the lock screen, which Android would not give back from the background. */
  async stop(): Promise<void> {
    this.pending = null;
    this.latestUpcoming++;
    if (!this.shown) return;
    this.usableWindow(this.shown).moveOnTo(null);
    void this.show(this.shown);
  }

  /** It also starts Android's playback service, which keeps the queue going with the screen off. */
  standBy(track: Track): void {
    void setSoundOwnership('shared');
    if (!this.window) this.usableWindow(track).moveOnTo(null);
    void this.show(track);
  }

  setGain(gain: number): void {
    this.mix.gain = gain;
    this.applyMix();
  }

  setSpeed(speed: number): void {
    this.mix.speed = speed;
    this.applyMix();
  }

  private async open(item: OutputItem): Promise<OpenItem> {
    const { uri, path } = item.track;
    return { ...item, ...(await this.deps.source.open({ uri, path: path ?? uri })) };
  }

  private usableWindow(track: Track): NativeWindow {
    const before = this.window;
    if (before && !before.isSpent) return before;
    const fresh = (this.window = new NativeWindow({
      clock: this.deps.clock,
      emit: (event) => this.events.emit(event),
      onItemChange: (item) => this.onItemChange(item),
    }));
    fresh.list.setActiveForLockScreen(true, metadataOf(track), LOCK_SCREEN_BUTTONS);
    before?.retire();
    return fresh;
  }

  private onItemChange({ track }: OpenItem): void {
    // A browser's next element keeps the level that it was preloaded with.
    this.applyMix();
    void this.show(track);
  }

  private applyMix(): void {
    const list = this.window?.list;
    if (!list) return;
    list.volume = this.mix.gain;
    if (this.mix.speed !== 1 || list.playbackRate !== 1) list.playbackRate = this.mix.speed;
  }

  /** The lock screen does not follow the track by itself. */
  private async show(track: Track): Promise<void> {
    this.shown = track;
    const { covers } = this.deps;
    const artworkUrl = track.artwork && (await covers.urlOf(track.artwork).catch(() => null));
    if (this.shown !== track) return;
    this.window?.list.updateLockScreenMetadata({
      ...metadataOf(track),
      artworkUrl: artworkUrl ?? undefined,
    });
  }
}
