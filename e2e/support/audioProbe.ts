import type { Page } from '@playwright/test';

export interface Sounding {
  /** The name of the file that the audio element is decoding. */
  file: string;
  seconds: number;
  duration: number;
  volume: number;
  rate: number;
}

declare global {
  interface Window {
    soundingNow(): Sounding[];
  }
}

/** Runs in the page. It only watches: the real elements decode and play the real files. */
export function installAudioProbe() {
  const fileNames = new Map<string, string>();
  const elements = new Set<HTMLMediaElement>();

  const createObjectURL = URL.createObjectURL;
  URL.createObjectURL = (source) => {
    const url = createObjectURL(source);
    if (source instanceof File && !source.type.startsWith('image/'))
      fileNames.set(url, source.name);
    return url;
  };

  const play = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function () {
    // Paused elements are let go, so that the probe does not keep them in memory.
    for (const element of elements) if (element.paused) elements.delete(element);
    elements.add(this);
    return play.call(this);
  };

  window.soundingNow = () =>
    [...elements]
      .filter((audio) => !audio.paused && !audio.ended && audio.readyState >= 2)
      .filter((audio) => fileNames.has(audio.currentSrc))
      .map((audio) => ({
        file: fileNames.get(audio.currentSrc)!,
        seconds: audio.currentTime,
        duration: audio.duration,
        volume: audio.muted ? 0 : audio.volume,
        rate: audio.playbackRate,
      }));
}

/** The music files that are playing at this moment; cue sounds are left out. */
export const sounding = (page: Page) => page.evaluate(() => window.soundingNow());
