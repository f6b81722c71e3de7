// Files in comments are expo-audio's.
import type * as Expo from 'expo-audio';
import { Platform } from 'react-native';
import { Emitter } from '../../../src/core/emitter';
import { nativeTimers, onQuit, onReset, phone } from '../support/phone';
import { PlaylistModel, type PlaylistHost } from '../support/playlistModel';

const TAKE_OVER_MS = 10;
const HAND_BACK_MS = 200;
const isAndroid = Platform.OS === 'android';

const lists = new Set<PlaylistModel>();
let isInterrupted = false;
let hasService = false;

export const sessionEndings = new Emitter<undefined>();

const isShared = () => audioModel.mode?.interruptionMode === 'mixWithOthers';

/** Any sound stops other apps for good, unless the mode mixes (AudioModule.kt:231, AudioModule.swift:884-891). */
function takeSound() {
  if (!isShared()) audioModel.timesOthersWereStopped++;
}

const host: PlaylistHost = {
  lagMs: 0,
  iosPassesBadFiles: false,

  mayPlay(list) {
    takeSound();
    if (!isAndroid) return true;
    // Off screen, only an app with a playback service is given the sound (AudioModule.kt:268-275).
    if (phone.isLocked() && !hasService) return false;
    // During a call it is promised for afterwards (AudioModule.kt:311-315).
    list.interrupted = isInterrupted;
    return !isInterrupted;
  },

  // It happens a moment later (AudioPlaybackServiceConnection.kt:53-75, MediaController.swift:52-56).
  giveLockScreenTo(list) {
    nativeTimers.setTimeout(() => {
      if (!lists.has(list)) return;
      // Android 12 starts no service from the background (AudioControlsService.kt:377-393).
      hasService ||= !phone.isLocked();
      if (hasService || !isAndroid) audioModel.lockScreen = list;
    }, TAKE_OVER_MS);
  },

  // Destroying the active list ends the service (AudioModule.kt:1116, AudioControlsService.kt:496-508).
  forget(list) {
    lists.delete(list);
    if (audioModel.lockScreen !== list) return;
    audioModel.lockScreen = null;
    hasService = false;
  },
};

export const audioModel = {
  quirks: host as Pick<PlaylistHost, 'lagMs' | 'iosPassesBadFiles'>,
  mode: null as Partial<Expo.AudioMode> | null,
  /** The playlist that the lock screen shows and controls. */
  lockScreen: null as PlaylistModel | null,
  /** The names of the short sounds played, oldest first. */
  cues: [] as string[],
  timesOthersWereStopped: 0,
  listCount: () => lists.size,

  sounding: () =>
    [...lists]
      .filter(({ playing, isSilent }) => playing && !isSilent)
      .map(({ file, currentTime, volume }) => ({ path: file!.path, seconds: currentTime, volume })),

  /** A call, or anything else that borrows the sound (AudioModule.kt:107-115, AudioModule.swift:671-686). */
  beginInterruption() {
    isInterrupted = true;
    for (const list of lists) {
      list.interrupted = list.playing;
      list.setWantsPlay(false);
    }
  },

  /** AudioModule.kt:175-181, AudioModule.swift:761-773. */
  endInterruption() {
    isInterrupted = false;
    nativeTimers.setTimeout(() => {
      for (const list of lists) {
        if (list.interrupted) list.setWantsPlay(true);
        list.interrupted = false;
      }
    }, HAND_BACK_MS);
  },

  /** Wired or Bluetooth (AudioPlaylist.kt:31, AudioModule.swift:716). */
  unplug() {
    for (const list of lists) list.setWantsPlay(false);
  },
};

export function createAudioPlaylist({ sources = [] }: Expo.AudioPlaylistOptions): PlaylistModel {
  const list = new PlaylistModel(
    sources.map((source) => (source as { uri: string }).uri),
    host,
  );
  lists.add(list);
  return list;
}

export const createAudioPlayer = (
  source: string,
): Pick<Expo.AudioPlayer, 'play' | 'seekTo' | 'release'> => ({
  play() {
    audioModel.cues.push(source.replace(/^.*\/|\.wav$/g, ''));
    takeSound();
    // Android then tells an interrupted list nothing more (AudioModule.kt:253-258).
    if (isAndroid && !isShared()) for (const list of lists) list.interrupted = false;
  },
  seekTo: async () => undefined,
  // With no player sounding, iOS ends the session (AudioPlayer.swift:535, AudioModule.swift:959-1005).
  release() {
    if (!isAndroid && audioModel.sounding().length === 0) sessionEndings.emit(undefined);
  },
});

/** A field that is left out goes back to its default (AudioRecords.kt:27, AudioModule.swift:846-856). */
export const setAudioModeAsync: typeof Expo.setAudioModeAsync = async (mode) => {
  audioModel.mode = mode;
};

onQuit(() => {
  for (const list of lists) {
    list.destroy();
    list.release();
  }
  audioModel.mode = null;
});

onReset(() => {
  Object.assign(host, { lagMs: 0, iosPassesBadFiles: false });
  isInterrupted = false;
  Object.assign(audioModel, { cues: [], timesOthersWereStopped: 0 });
});
