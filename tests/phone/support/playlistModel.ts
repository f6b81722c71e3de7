// Files in comments are expo-audio's. "Unconfirmed" marks what its source leaves to the system.
import type * as Expo from 'expo-audio';
import { Platform } from 'react-native';
import { audioAt } from './music';
import { nativeTimers } from './phone';

const SILENCE = { path: 'asset:///silence.wav', durationMs: 5000 };
const LOADING_MS = 20;
const isAndroid = Platform.OS === 'android';

type StatusListener = (status: Expo.AudioPlaylistStatus) => void;

/** What a playlist needs of the module around it. */
export interface PlaylistHost {
  /** Reports take this long to reach JavaScript. */
  lagMs: number;
  /** Unconfirmed: iOS either waits on a file that it cannot play, or passes over it. */
  iosPassesBadFiles: boolean;
  mayPlay(list: PlaylistModel): boolean;
  giveLockScreenTo(list: PlaylistModel): void;
  forget(list: PlaylistModel): void;
}

/** It has no `insert`: on iOS that restarts the song (AudioPlaylist.swift:177-197). */
export class PlaylistModel implements Partial<Omit<Expo.AudioPlaylist, 'addListener'>> {
  currentIndex = 0;
  playbackRate = 1;
  volume = 1;
  muted = false;
  metadata: Expo.AudioMetadata | undefined;
  /** The system paused it and means to resume it. */
  interrupted = false;
  private state: 'loading' | 'ready' | 'bad' | 'dead' = 'loading';
  private wantsPlay = false;
  private wasPlaying = false;
  private anchor = { seconds: 0, at: 0 };
  private timer: ReturnType<typeof nativeTimers.setTimeout> | undefined;
  private readonly listeners = new Set<StatusListener>();
  private readonly outbox: Expo.AudioPlaylistStatus[] = [];
  file: { path: string; durationMs: number | null } | null = null;

  constructor(
    readonly urls: string[],
    private readonly host: PlaylistHost,
  ) {
    this.loadItem(0);
  }

  get trackCount() {
    return this.urls.length;
  }
  get duration() {
    return this.state === 'ready' ? this.file!.durationMs! / 1000 : 0;
  }
  get playing() {
    return this.wantsPlay && this.state === 'ready';
  }
  get isSilent() {
    return this.muted || this.file === SILENCE;
  }
  get currentTime() {
    const { seconds, at } = this.anchor;
    return this.playing ? seconds + ((Date.now() - at) / 1000) * this.playbackRate : seconds;
  }

  addListener(_: 'playlistStatusUpdate', listener: StatusListener) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  play() {
    if (this.host.mayPlay(this)) this.setWantsPlay(true);
  }

  /** It cancels the resume after a call on Android (AudioModule.kt:1038), not on iOS (AudioModule.swift:392, 761). */
  pause() {
    if (isAndroid) this.interrupted = false;
    this.setWantsPlay(false);
  }

  /** How the system itself pauses and resumes. */
  setWantsPlay(wantsPlay: boolean) {
    if (wantsPlay === this.wantsPlay) return;
    this.moveTo(this.currentTime);
    this.wantsPlay = wantsPlay;
    this.wasPlaying &&= wantsPlay;
    if (this.state === 'ready') this.tick();
  }

  /** The lock screen's buttons are handled natively (AudioControlsService.kt:578-584, MediaController.swift:378-397). */
  next() {
    this.skipTo(this.currentIndex + 1);
  }

  /** No 3 s rule, and nothing on the first item (AudioPlaylist.kt:128-134, AudioPlaylist.swift:122-132). */
  previous() {
    this.skipTo(this.currentIndex - 1);
  }

  skipTo(index: number) {
    if (this.urls[index] !== undefined) this.loadItem(index);
  }

  async seekTo(seconds: number) {
    this.moveTo(seconds);
    if (this.state === 'ready') this.tick();
  }

  add(source: Expo.AudioSource) {
    // Unlike the constructor, it resolves no bundled asset (ExpoAudio.ts:391-395).
    if (typeof source !== 'object' || !source?.uri) throw new Error('Not an address');
    this.urls.push(source.uri);
    this.report();
  }

  remove(index: number) {
    if (index <= this.currentIndex) {
      throw new Error('This restarts the song on iOS (AudioPlaylist.swift:208-221)');
    }
    this.urls.splice(index, 1);
    this.report();
  }

  setActiveForLockScreen(_: boolean, metadata?: Expo.AudioMetadata) {
    this.metadata = metadata;
    this.host.giveLockScreenTo(this);
  }

  /** It does not follow the track by itself (MetadataInjectingPlayer.kt:39-49). */
  updateLockScreenMetadata(metadata: Expo.AudioMetadata) {
    this.metadata = metadata;
  }

  /** This alone does not stop the sound (AudioModule.kt:1114-1120, AudioModule.swift:448-453). */
  destroy() {
    this.host.forget(this);
  }

  release() {
    nativeTimers.clear(this.timer);
    this.listeners.clear();
    this.state = 'dead';
  }

  private moveTo(seconds: number) {
    this.anchor = { seconds, at: Date.now() };
  }

  private after(ms: number, step: () => void) {
    nativeTimers.clear(this.timer);
    this.timer = nativeTimers.setTimeout(step, ms);
  }

  private loadItem(index: number) {
    this.currentIndex = index;
    this.moveTo(0);
    // Android prepares its list only once, so it stays dead after an error (AudioPlaylist.kt:74).
    if (this.state === 'dead') return this.report();
    this.state = 'loading';
    this.report();
    this.after(LOADING_MS, () => {
      const url = this.urls[index]!;
      this.file = url === SILENCE.path ? SILENCE : audioAt(url);
      if (!this.file?.durationMs) return this.meetBadFile();
      this.moveTo(this.anchor.seconds);
      this.state = 'ready';
      this.tick();
    });
  }

  /** Android reports an error (AudioPlaylist.kt:109-118); iOS says nothing (AudioPlaylist.swift:326-336). */
  private meetBadFile() {
    this.state = isAndroid ? 'dead' : 'bad';
    if (isAndroid) this.report({ error: { message: 'Source error' } });
    else if (this.host.iosPassesBadFiles) this.next();
  }

  /** Regular reports come only while playing (BaseAudioPlayer.kt:54-71, AudioPlaylist.swift:390-404). */
  private tick() {
    nativeTimers.clear(this.timer);
    const leftMs = ((this.duration - this.currentTime) * 1000) / this.playbackRate;
    if (this.playing && leftMs < 1) return this.finishItem();
    this.wasPlaying = this.playing;
    this.report();
    if (this.playing) this.after(Math.min(1000, Math.ceil(leftMs)), () => this.tick());
  }

  private finishItem() {
    if (this.currentIndex + 1 < this.urls.length) return this.next();
    this.moveTo(this.duration);
    this.wantsPlay = false;
    this.report({ didJustFinish: true });
  }

  private report(extra = {}) {
    const isBuffering = this.state === 'loading';
    this.outbox.push({
      id: '',
      currentIndex: this.currentIndex,
      trackCount: this.trackCount,
      currentTime: this.currentTime,
      duration: this.duration,
      // While it buffers, Android reports whether it played before (AudioPlaylist.kt:208-212).
      playing: isAndroid && isBuffering ? this.wasPlaying : this.playing,
      isBuffering,
      isLoaded: this.state === 'ready',
      playbackRate: this.playbackRate,
      muted: this.muted,
      volume: this.volume,
      loop: 'none',
      didJustFinish: false,
      ...extra,
    });
    const deliver = () => {
      const status = this.outbox.shift()!;
      for (const listener of this.listeners) listener(status);
    };
    if (this.host.lagMs > 0) nativeTimers.setTimeout(deliver, this.host.lagMs);
    else queueMicrotask(deliver);
  }
}
