import type { AudioMetadata } from 'expo-audio';
import type { Clock } from '../../core/clock';
import { Emitter } from '../../core/emitter';
import type { CoverStore } from '../../core/library/coverStore';
import { FileUnavailable, type MusicSource } from '../../core/library/musicSource';
import type { Track } from '../../core/library/track';
import type { AudioOutput, OutputEvent, OutputItem } from '../../core/playback/audioOutput';
import { restoreAudioSession } from './audioSession';
import { NativeWindow, type OpenItem } from './nativeWindow';

const LOCK_SCREEN_BUTTONS = { showNextTrack: true, showPreviousTrack: true };

const metadataOf = ({ title, artist, album }: Track): AudioMetadata => ({
  title,
  artist,
  albumTitle: album ?? undefined,
});

/** Plays the device's files. Each load gets a new native list, as Android's dies with a bad file. */
export function createLocalOutput({
  source,
  covers,
  clock,
}: {
  source: MusicSource;
  covers: Pick<CoverStore, 'urlOf'>;
  clock: Clock;
}): AudioOutput {
  const events = new Emitter<OutputEvent>();
  const emit = (event: OutputEvent) => events.emit(event);
  const mix = { gain: 1, speed: 1 };
  let window: NativeWindow | null = null;
  let shown: Track | null = null;
  let latestLoad = 0;
  let latestUpcoming = 0;
  let session: Promise<void> | undefined;

  async function open(item: OutputItem): Promise<OpenItem> {
    const { uri, path } = item.track;
    return { ...item, ...(await source.open({ uri, path: path ?? uri })) };
  }

  function applyMix() {
    if (!window) return;
    window.list.volume = mix.gain;
    if (mix.speed !== 1 || window.list.playbackRate !== 1) window.list.playbackRate = mix.speed;
  }

  /** The lock screen does not follow the track by itself. */
  async function show(track: Track) {
    shown = track;
    const artworkUrl = track.artwork && (await covers.urlOf(track.artwork).catch(() => null));
    if (shown !== track) return;
    window?.list.updateLockScreenMetadata({
      ...metadataOf(track),
      artworkUrl: artworkUrl ?? undefined,
    });
  }

  function onItemChange({ track }: OpenItem) {
    // A browser's next element keeps the level that it was preloaded with.
    applyMix();
    void show(track);
  }

  return {
    subscribe: events.subscribe,

    async load(item, { positionMs, play }) {
      const load = ++latestLoad;
      latestUpcoming++;
      window?.stop();
      let opened: OpenItem;
      try {
        [opened] = await Promise.all([open(item), (session ??= restoreAudioSession())]);
      } catch (error) {
        const cause = error instanceof FileUnavailable ? error.cause : 'unreadable';
        const scope = cause === 'denied' ? 'output' : 'track';
        if (load === latestLoad)
          emit({ type: 'failed', entryId: item.entryId, failure: { scope, cause } });
        return;
      }
      if (load !== latestLoad) return opened.release();

      const before = window;
      const fresh = (window = new NativeWindow(opened, { clock, emit, onItemChange }));
      // In this order Android's playback service never stops.
      fresh.list.setActiveForLockScreen(true, metadataOf(item.track), LOCK_SCREEN_BUTTONS);
      before?.destroy();
      onItemChange(opened);
      if (positionMs > 0) await fresh.list.seekTo(positionMs / 1000);
      if (play && load === latestLoad) fresh.play();
    },

    async setUpcoming(items) {
      const request = ++latestUpcoming;
      const target = window;
      if (!target) return;
      const differsAt = target.upcoming.findIndex(
        ({ entryId }, at) => entryId !== items[at]?.entryId,
      );
      if (differsAt >= 0) target.keepUpcoming(differsAt);
      for (const item of items.slice(target.upcoming.length)) {
        // The list then ends before this item, and loading it tells the listener what is wrong.
        const opened = await open(item).catch(() => null);
        if (!opened || request !== latestUpcoming) return opened?.release();
        target.append(opened);
      }
    },

    play: async () => window?.play(),
    pause: async () => window?.pause(),
    seek: async (positionMs) => window?.list.seekTo(positionMs / 1000),

    async stop() {
      latestLoad++;
      window?.stop();
    },

    standBy: (track) => void show(track),

    setGain(gain) {
      mix.gain = gain;
      applyMix();
    },

    setSpeed(speed) {
      mix.speed = speed;
      applyMix();
    },
  };
}
