import { Platform } from 'react-native';
import { encodeSong, SAMPLE_SONGS, type SampleSong } from '../../../tools/sample-music/index.mjs';
import { disk, documentsPath, moveFiles, pathOf, readableFile, writeFile } from './disk';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

/** The sample library as silent MP3 files, which take no time to make. */
export const PHONE_SONGS: SampleSong[] = SAMPLE_SONGS.map((song) => ({
  ...song,
  path: song.path.replace(/flac$/, 'mp3'),
}));

let lastMediaId = 0;

export const musicPath = (path: string) =>
  `${Platform.OS === 'ios' ? documentsPath() : '/storage/emulated/0/Music'}/${path}`;

/** Puts any bytes among the music. `durationMs` is what MediaStore and the player make of them. */
export function putFile(path: string, bytes: Uint8Array, durationMs: number | null = null): void {
  writeFile(musicPath(path), bytes, { id: ++lastMediaId, durationMs });
}

/** Copies songs onto the phone. Android's permission is granted too, unless told otherwise. */
export function putMusic(songs = PHONE_SONGS, { granted = true } = {}): void {
  disk.audioPermission.granted = granted;
  for (const song of songs) {
    const bytes = encodeSong({ cover: song.album ? ONE_PIXEL_PNG : null, ...song });
    putFile(song.path, bytes, (song.seconds ?? 32) * 1000);
  }
}

/** A file or a folder. */
export const moveMusic = (from: string, to: string) => moveFiles(musicPath(from), musicPath(to));

export function removeMusic(path: string): void {
  for (const file of disk.files.keys()) {
    if (`${file}/`.startsWith(`${musicPath(path)}/`)) disk.files.delete(file);
  }
}

/** The file stays where it is, but no player can make sense of it. */
export function damageMusic(path: string): void {
  disk.files.get(musicPath(path))!.media!.durationMs = null;
}

/** What a player finds at an address. Null when it cannot open it. */
export function audioAt(url: string): { path: string; durationMs: number | null } | null {
  const file = readableFile(url);
  return file ? { path: pathOf(url), durationMs: file.media?.durationMs ?? null } : null;
}
