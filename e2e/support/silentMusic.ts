import { test } from '@playwright/test';
import { SAMPLE_SONGS, writeSongs, type SampleSong } from '../../tools/sample-music/index.mjs';
import type { BrowserApp } from './browserApp';

/** The sample library as small files that last, so that no song ends in the middle of a test. */
function silentMusic(more: SampleSong[] = []): string {
  const folder = test.info().outputPath('music');
  const songs = SAMPLE_SONGS.filter(({ album }) => album).map((song) => ({
    ...song,
    path: song.path.replace(/flac$/, 'mp3'),
    seconds: 200,
  }));
  writeSongs(folder, [...songs, ...more]);
  return folder;
}

/** A first launch with that music, and with the older file picker, which a test can answer. */
export async function startWithSilentMusic(app: BrowserApp, more?: SampleSong[]) {
  await app.context.addInitScript('delete window.showOpenFilePicker');
  await app.startWith(silentMusic(more));
}
