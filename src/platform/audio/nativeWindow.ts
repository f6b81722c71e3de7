import { createAudioPlaylist, type AudioPlaylist, type AudioPlaylistStatus } from 'expo-audio';
import { Platform } from 'react-native';
import type { Cancel, Clock } from '../../core/clock';
import type { OutputEvent, OutputItem } from '../../core/playback/audioOutput';

export interface OpenItem extends OutputItem {
  url: string;
  release(): void;
}

interface Host {
  clock: Clock;
  emit(event: OutputEvent): void;
  onItemChange(item: OpenItem): void;
}

/** iOS reports no errors for a playlist: a file that shows no length by then will not play. */
const LOAD_LIMIT_MS = 8000;
const NEAR_END_SECONDS = 3;

/**
 * One native playlist: the current item and the few after it. Items are only added and removed
 * behind the current one, because any other edit restarts the song on iOS.
 */
export class NativeWindow {
  readonly list: AudioPlaylist;
  private readonly items: OpenItem[];
  private readonly subscriptions: { remove(): void }[];
  private index = 1;
  private state: 'live' | 'stopped' | 'over' = 'live';
  private wantsSound = false;
  private playing = false;
  private wasLoaded = false;
  private secondsLeft = Infinity;
  private cancelLoadLimit: Cancel | undefined;

  constructor(
    public current: OpenItem,
    private readonly host: Host,
  ) {
    // The lock screen's Previous does nothing on a first item, so one stands before the song.
    this.items = [current, current];
    const sources = this.items.map(({ url }) => ({ uri: url }));
    this.list = createAudioPlaylist({ sources, updateInterval: 1000, loop: 'none' });
    this.list.skipTo(this.index);
    this.subscriptions = [
      this.list.addListener('trackChanged', () => this.followIndex()),
      this.list.addListener('playlistStatusUpdate', (status) => this.onStatus(status)),
    ];
  }

  get upcoming(): OpenItem[] {
    return this.items.slice(this.index + 1);
  }

  keepUpcoming(count: number): void {
    while (this.upcoming.length > count) {
      this.list.remove(this.items.length - 1);
      this.items.pop()?.release();
    }
  }

  append(item: OpenItem): void {
    this.items.push(item);
    this.list.add({ uri: item.url });
  }

  play(): void {
    this.state = 'live';
    this.wantsSound = true;
    this.list.play();
    this.limitLoading();
  }

  pause(): void {
    this.wantsSound = false;
    this.cancelLoadLimit?.();
    this.list.pause();
  }

  /** Falls silent but keeps the lock screen, which Android would not give back from the background. */
  stop(): void {
    this.state = 'stopped';
    this.pause();
  }

  destroy(): void {
    this.stop();
    for (const subscription of this.subscriptions) subscription.remove();
    this.list.destroy();
    for (const item of new Set(this.items.slice(this.index - 1))) item.release();
  }

  private limitLoading(): void {
    this.cancelLoadLimit?.();
    this.cancelLoadLimit = this.host.clock.after(LOAD_LIMIT_MS, () => {
      if (!(this.list.duration > 0 || this.list.currentTime > 0)) this.fail();
    });
  }

  private fail(): void {
    if (this.state !== 'live') return;
    this.state = 'over';
    const failure = { scope: 'track', cause: 'unreadable' } as const;
    this.host.emit({ type: 'failed', entryId: this.current.entryId, failure });
  }

  /** The system's Next and Previous move the native list without asking. */
  private followIndex(): void {
    const target = this.list.currentIndex;
    if (target === this.index) return;
    const next = this.items[this.index + 1];
    const skipsRepeat =
      next?.entryId === this.current.entryId && this.secondsLeft > NEAR_END_SECONDS;
    if (target < this.index || !next || skipsRepeat || this.state === 'stopped') {
      this.list.skipTo(this.index);
      return this.host.emit({
        type: 'skipRequested',
        direction: target < this.index ? 'previous' : 'next',
      });
    }
    if (this.index > 1) this.items[this.index - 1]?.release();
    this.index++;
    this.current = next;
    this.state = 'live';
    this.wasLoaded = false;
    this.secondsLeft = Infinity;
    this.limitLoading();
    this.host.onItemChange(next);
    this.host.emit({ type: 'advanced', entryId: next.entryId });
    this.followIndex();
  }

  private isBroken(status: AudioPlaylistStatus): boolean {
    // Android adds a field that the type lacks.
    if ('error' in status && status.error) return true;
    // A browser only stops, and no longer counts the file as loaded.
    const hasGivenUp = this.wantsSound && !status.playing && !status.isLoaded;
    return Platform.OS === 'web' && hasGivenUp && (this.wasLoaded || status.duration === 0);
  }

  private onStatus(status: AudioPlaylistStatus): void {
    const { emit } = this.host;
    this.followIndex();
    if (status.currentIndex !== this.index) return;
    if (this.state === 'stopped' && this.list.playing) {
      this.list.pause();
      return emit({ type: 'toggleRequested' });
    }
    if (this.state !== 'live') return;
    if (this.isBroken(status)) return this.fail();

    const { entryId } = this.current;
    if (status.didJustFinish) {
      this.playing = false;
      return emit({ type: 'ended', entryId });
    }
    this.wasLoaded ||= status.isLoaded;
    if (status.duration > 0) {
      this.secondsLeft = status.duration - status.currentTime;
      const durationMs = Math.round(status.duration * 1000);
      emit({
        type: 'progressed',
        entryId,
        positionMs: Math.round(status.currentTime * 1000),
        durationMs,
      });
    }
    // A phone is "not playing" while it buffers, which is no pause.
    const isWaiting = Platform.OS !== 'web' && status.isBuffering && this.wantsSound;
    if (status.playing === this.playing || (!status.playing && isWaiting)) return;
    this.playing = status.playing;
    emit({ type: 'playingChanged', playing: status.playing });
  }
}
