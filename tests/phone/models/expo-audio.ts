// Paths in comments are inside expo-audio.
import type * as Expo from 'expo-audio';
import { Platform } from 'react-native';
import { audioAt } from '../support/music';
import { nativeTimers, onQuit } from '../support/phone';

const lists = new Set<Playlist>();

export const audioModel = {
  mode: null as Partial<Expo.AudioMode> | null,
  /** The playlist that the lock screen shows and controls. */
  lockScreen: null as Playlist | null,
  sounding: () =>
    [...lists]
      .filter(({ playing }) => playing)
      .map(({ file, currentTime, volume }) => ({ path: file!.path, seconds: currentTime, volume })),
};

/** It has no `insert`: on iOS that restarts the song (ios/AudioPlaylist.swift:177-197). */
class Playlist {
  currentIndex = 0;
  currentTime = 0;
  playbackRate = 1;
  volume = 1;
  metadata: Expo.AudioMetadata | undefined;
  private wantsPlay = false;
  private error: string | undefined;
  private readonly listeners = new Set<{ name: string; listener: (event) => void }>();
  // Status comes only while playing (BaseAudioPlayer.kt:54-71).
  private readonly ticker = nativeTimers.setInterval(() => this.playing && this.tick(), 1000);

  constructor(readonly urls: string[]) {}

  get file() {
    return audioAt(this.urls[this.currentIndex]);
  }
  get duration() {
    return this.error ? 0 : (this.file?.durationMs ?? 0) / 1000;
  }
  get playing() {
    return this.wantsPlay && this.duration > 0;
  }

  addListener(name: string, listener) {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }
  play() {
    this.wantsPlay = true;
    this.report();
  }
  pause() {
    this.wantsPlay = false;
    this.report();
  }
  /** The lock screen's buttons, handled natively (AudioControlsService.kt:578-584). */
  next() {
    this.skipTo(this.currentIndex + 1);
  }
  /** No 3 s rule, and nothing on the first item (AudioPlaylist.kt:128-134). */
  previous() {
    this.skipTo(this.currentIndex - 1);
  }
  skipTo(currentIndex: number) {
    if (!this.urls[currentIndex]) return;
    const previousIndex = this.currentIndex;
    Object.assign(this, { currentIndex, currentTime: 0 });
    this.emit('trackChanged', { previousIndex, currentIndex });
    this.report();
  }
  async seekTo(seconds: number) {
    this.currentTime = seconds;
    this.report();
  }
  add({ uri }) {
    this.urls.push(uri);
  }
  remove(index: number) {
    if (index <= this.currentIndex)
      throw new Error('Restarts the song (AudioPlaylist.swift:208-221)');
    this.urls.splice(index, 1);
  }
  setActiveForLockScreen(active: boolean, metadata) {
    audioModel.lockScreen = active ? this : null;
    this.metadata = metadata;
  }
  /** It does not follow the track by itself (MetadataInjectingPlayer.kt:39-49). */
  updateLockScreenMetadata(metadata) {
    this.metadata = metadata;
  }
  destroy() {
    nativeTimers.clear(this.ticker);
    this.listeners.clear();
    lists.delete(this);
    if (audioModel.lockScreen === this) audioModel.lockScreen = null;
  }

  private tick() {
    this.currentTime += this.playbackRate;
    if (this.currentTime < this.duration) return this.report();
    if (this.urls[this.currentIndex + 1]) return this.next();
    this.wantsPlay = false;
    this.report(true);
  }

  private report(didJustFinish = false) {
    // Android's list stays dead after a bad file (AudioPlaylist.kt:74); iOS says nothing at all.
    if (!this.file && Platform.OS === 'android') this.error = 'Source error';
    const { currentIndex, currentTime, duration, playing, error } = this;
    const status = { currentIndex, currentTime, duration, playing, error, didJustFinish };
    this.emit('playlistStatusUpdate', { ...status, isLoaded: duration > 0, isBuffering: false });
  }

  /** Events reach JavaScript after the call that caused them has returned. */
  private emit(name: string, event) {
    queueMicrotask(() =>
      this.listeners.forEach((entry) => entry.name === name && entry.listener(event)),
    );
  }
}

export function createAudioPlaylist({ sources }) {
  const list = new Playlist(sources.map(({ uri }) => uri));
  lists.add(list);
  return list;
}

export const createAudioPlayer = () => ({
  play: () => undefined,
  remove: () => undefined,
});

export const setAudioModeAsync: typeof Expo.setAudioModeAsync = async (mode) => {
  audioModel.mode = mode;
};

onQuit(() => {
  for (const list of lists) list.destroy();
  audioModel.mode = null;
});
