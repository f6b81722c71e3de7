import type { AudioPlaylistStatus } from 'expo-audio';
import { Platform } from 'react-native';
import type { Cancel, Clock } from '../../core/clock';
import type { OutputEvent } from '../../core/playback/audioOutput';
import { NativeSlots, type OpenItem } from './nativeSlots';

interface Host {
  clock: Clock;
  emit(event: OutputEvent): void;
  onItemChange(item: OpenItem): void;
}

/** iOS reports no errors for a playlist: a file that shows no length by then will not play. */
const LOAD_LIMIT_MS = 8000;
const NEAR_END_SECONDS = 3;
const MOST_SLOTS = 500;
const TAKE_OVER_MS = 2000;

/** Drives one native playlist, and turns its status reports into the output's events. */
export class NativeWindow {
  readonly slots = new NativeSlots();
  readonly list = this.slots.list;
  private readonly subscription = this.list.addListener('playlistStatusUpdate', (status) =>
    this.onStatus(status),
  );
  /** `parked` rests on a silence and passes the system's buttons on; `over` awaits the next load. */
  private state: 'live' | 'parked' | 'over' = 'over';
  /** Reports come late: after a move of ours, those about other slots are old news. */
  private hasArrived = false;
  private seeks = 0;
  private wantsSound = false;
  private playing = false;
  private wasInterrupted = false;
  private hasFailed = false;
  private song = { wasLoaded: false, seconds: 0, position: 0 };
  private cancelLoadLimit: Cancel | undefined;

  constructor(private readonly host: Host) {}

  /** iOS resumes an interrupted list when the call ends, even if it was paused in the meantime. */
  get willResumeRegardless(): boolean {
    return Platform.OS === 'ios' && this.wasInterrupted;
  }

  /** Android's list stays dead after a bad file. */
  get isSpent(): boolean {
    return this.hasFailed || this.willResumeRegardless || this.list.trackCount > MOST_SLOTS;
  }

  /** Ends up paused at the item's start; with null, parked. */
  moveOnTo(item: OpenItem | null): void {
    this.leave();
    this.hasArrived = false;
    this.playing = false;
    this.song = { wasLoaded: false, seconds: 0, position: 0 };
    this.state = item ? 'live' : 'parked';
    this.slots.moveOnTo(item);
  }

  /** Falls silent and reports nothing more about the current item. */
  leave(): void {
    this.state = 'over';
    this.pause();
  }

  play(): void {
    if (this.state !== 'live') return;
    this.wantsSound = true;
    this.list.play();
    this.limitLoading();
  }

  pause(): void {
    this.wantsSound = false;
    this.cancelLoadLimit?.();
    if (this.state === 'live') this.setPlaying(false);
    this.list.pause();
  }

  async seek(positionMs: number): Promise<void> {
    this.song.position = positionMs / 1000;
    this.seeks++;
    await this.list.seekTo(positionMs / 1000).finally(() => this.seeks--);
  }

  /** Another list is taking the lock screen over. Destroying this one before it has would end it. */
  retire(): void {
    this.leave();
    this.subscription.remove();
    // Should iOS resume it in the meantime, nothing is heard.
    this.list.muted = true;
    this.host.clock.after(TAKE_OVER_MS, () => this.slots.destroy());
  }

  private limitLoading(): void {
    this.cancelLoadLimit?.();
    this.cancelLoadLimit = this.host.clock.after(LOAD_LIMIT_MS, () => {
      if (!(this.list.duration > 0 || this.list.playing)) this.fail();
      // Android withholds the sound, without a word, while another app has the right to it.
      else if (!this.list.playing) this.host.emit({ type: 'playingChanged', playing: false });
    });
  }

  private fail(): void {
    const { current } = this.slots;
    if (this.state !== 'live' || !current) return;
    this.hasFailed = true;
    this.leave();
    const failure = { scope: 'track', cause: 'unreadable' } as const;
    this.host.emit({ type: 'failed', entryId: current.entryId, failure });
  }

  private onStatus(status: AudioPlaylistStatus): void {
    // Android adds a field that the type lacks.
    const hasError = 'error' in status && Boolean(status.error);
    this.hasFailed ||= hasError;
    this.hasArrived ||= status.currentIndex === this.slots.index;
    if (hasError && !this.hasArrived) return this.fail();
    if (this.state === 'over' || !this.hasArrived) return;

    if (status.currentIndex < this.slots.index) return this.comeBack('previous');
    if (this.state === 'parked') return this.passButtonsOn(status);
    while (this.state === 'live' && status.currentIndex > this.slots.index) this.goOn();
    if (hasError || this.browserHasGivenUp(status)) this.fail();
    if (this.state === 'live' && status.currentIndex === this.slots.index) this.report(status);
  }

  /** The queue decides what the button means, the 3 s rule included. */
  private comeBack(direction: 'next' | 'previous'): void {
    this.hasArrived = false;
    this.list.skipTo(this.slots.index);
    this.host.emit({ type: 'skipRequested', direction });
  }

  private passButtonsOn(status: AudioPlaylistStatus): void {
    if (status.currentIndex > this.slots.index) return this.comeBack('next');
    if (!this.list.playing) return;
    this.list.pause();
    void this.seek(0);
    this.host.emit({ type: 'toggleRequested' });
  }

  /** The list has left the current item: it ran out, Next was pressed, or iOS could not play it. */
  private goOn(): void {
    const { current, upcoming } = this.slots;
    const [next] = upcoming;
    const { wasLoaded, seconds, position } = this.song;
    if (!current) return;
    if (Platform.OS === 'ios' && this.wantsSound && !wasLoaded) return this.fail();

    const ranOut = seconds > 0 && seconds - position <= NEAR_END_SECONDS;
    if (!next || (next.entryId === current.entryId && !ranOut)) {
      // The silence plays on, which keeps the app awake while the queue decides.
      this.state = 'over';
      return this.host.emit(
        ranOut && this.wantsSound
          ? { type: 'ended', entryId: current.entryId }
          : { type: 'skipRequested', direction: 'next' },
      );
    }
    this.slots.follow();
    this.song = { wasLoaded: false, seconds: 0, position: 0 };
    if (this.playing) this.limitLoading();
    this.host.onItemChange(next);
    this.host.emit({ type: 'advanced', entryId: next.entryId });
  }

  /** A browser only stops, and no longer counts the file as loaded. */
  private browserHasGivenUp({ playing, isLoaded, duration }: AudioPlaylistStatus): boolean {
    const hasStopped = this.wantsSound && !playing && !isLoaded;
    return Platform.OS === 'web' && hasStopped && (this.song.wasLoaded || duration === 0);
  }

  private report(status: AudioPlaylistStatus): void {
    const { current } = this.slots;
    this.song.wasLoaded ||= status.isLoaded;
    if (current && status.duration > 0) {
      this.song.seconds = status.duration;
      if (status.playing) this.cancelLoadLimit?.();
      if (this.seeks === 0) {
        this.song.position = status.currentTime;
        this.host.emit({
          type: 'progressed',
          entryId: current.entryId,
          positionMs: Math.round(status.currentTime * 1000),
          durationMs: Math.round(status.duration * 1000),
        });
      }
    }
    // A phone is "not playing" while it buffers, which is no pause.
    const isWaiting = Platform.OS !== 'web' && status.isBuffering && this.wantsSound;
    const precedesOurPause = () => !this.wantsSound && !this.list.playing;
    if (status.playing ? !precedesOurPause() : !isWaiting) this.setPlaying(status.playing);
  }

  private setPlaying(playing: boolean): void {
    if (playing === this.playing) return;
    this.playing = playing;
    this.wasInterrupted = !playing && this.wantsSound;
    this.wantsSound ||= playing;
    this.host.emit({ type: 'playingChanged', playing });
  }
}
