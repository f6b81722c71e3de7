import { Platform } from 'react-native';
import { onReset } from './phone';

/** The phone's storage, under the models of the file system, MediaStore and the pickers. */

export interface DiskFile {
  bytes: Uint8Array;
  modifiedAt: number;
  /** What MediaStore has indexed. Its id stays the same when the file is moved. */
  media?: { id: number; durationMs: number | null };
}

const CONTENT_URI = 'content://media/external/audio/media/';

function freshState() {
  return {
    files: new Map<string, DiskFile>(),
    folders: new Set<string>(),
    /** iOS gives the app another container with an update. */
    container: '/var/mobile/Containers/Data/Application/A1',
    /** Android's permission for audio files, and what the listener answers when asked for it. */
    audioPermission: { granted: false, answer: true, prompts: 0 },
    openHandles: 0,
    full: false,
  };
}

export const disk = freshState();

onReset(() => Object.assign(disk, freshState()));

export const documentsPath = () =>
  Platform.OS === 'ios' ? `${disk.container}/Documents` : '/data/user/0/app/files';

export const cachePath = () =>
  Platform.OS === 'ios' ? `${disk.container}/Library/Caches` : '/data/user/0/app/cache';

export const contentUriOf = (mediaId: number) => CONTENT_URI + mediaId;

export const fileUriOf = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** Decodes exactly once, so an address that was encoded twice, or not at all, finds nothing. */
export function pathOf(uri: string): string {
  // Android parses it with java.net.URI (expo-file-system, JavaFile.kt:23).
  if (/[[\]|^ ]/.test(uri)) throw new Error(`Illegal character in ${uri}`);
  if (uri.startsWith('content://')) {
    const found = [...disk.files].find(([, { media }]) => media && contentUriOf(media.id) === uri);
    return found?.[0] ?? uri;
  }
  return decodeURIComponent(uri.replace(/^file:\/\/|[?#].*$/g, '')).replace(/\/$/, '');
}

/** The file that the app may read at this address, if there is one. */
export function readableFile(uri: string): DiskFile | undefined {
  const path = pathOf(uri);
  const allowed = !path.startsWith('/storage/') || disk.audioPermission.granted;
  return allowed ? disk.files.get(path) : undefined;
}

let writes = 0;

export function writeFile(path: string, bytes: Uint8Array, media?: DiskFile['media']): void {
  if (disk.full) throw new Error('No space left on device');
  // A second apart, as MediaStore knows no finer time.
  disk.files.set(path, { bytes, modifiedAt: Date.UTC(2026, 0) + ++writes * 1000, media });
}

export function moveFiles(from: string, to: string): void {
  for (const [path, file] of [...disk.files]) {
    if (path !== from && !path.startsWith(`${from}/`)) continue;
    disk.files.delete(path);
    disk.files.set(to + path.slice(from.length), file);
  }
}
