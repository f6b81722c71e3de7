const MEGABYTE = 1024 * 1024;

/** Well above what people bring. Past each of them the scan says so, and loses nothing. */
export const LIMITS = {
  audioFiles: 200_000,
  folderDepth: 32,
  coverBytes: 16 * MEGABYTE,
  /** A small file can describe a picture that takes gigabytes to decode. */
  coverPixels: 40_000_000,
  tagBytes: 64 * MEGABYTE,
  lyricsBytes: MEGABYTE,
};

/** Anything shorter is taken for a sound effect or a voice note. */
export const MIN_SONG_MS = 30_000;
