import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { drawCover } from './cover.mjs';
import { encodeFlac } from './flac.mjs';
import { encodeSilentMp3 } from './mp3.mjs';
import { compose } from './tune.mjs';

export { drawCover };
export { SAMPLE_SONGS } from './songs.mjs';

/** @typedef {import('./songs.mjs').SampleSong} SampleSong */

/** @param {SampleSong} song */
export function tagsOf(song) {
  const fields = {
    TITLE: song.title,
    ARTIST: song.artist,
    ALBUM: song.album,
    ALBUMARTIST: song.albumArtist,
    GENRE: song.genre,
    DATE: song.year,
    TRACKNUMBER: song.track,
    DISCNUMBER: song.disc,
    LYRICS: song.lyrics,
    ...song.tags,
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value != null));
}

/**
 * @param {SampleSong} song
 * @returns {Buffer} The bytes of its file.
 */
export function encodeSong(song) {
  const { seconds = 32, cover = song.album ? drawCover(song.album) : null } = song;
  const tags = tagsOf(song);
  return song.path.endsWith('.flac')
    ? encodeFlac(compose(song.title ?? song.path, seconds), tags, cover)
    : encodeSilentMp3(seconds, tags, cover);
}

/**
 * @param {string} directory
 * @param {SampleSong[]} songs
 */
export function writeSongs(directory, songs) {
  for (const song of songs) {
    const file = path.join(directory, song.path);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, encodeSong(song));
  }
}
