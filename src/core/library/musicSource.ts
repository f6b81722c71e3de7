import type { Subscribe } from '../emitter';

export type Access = 'granted' | 'denied' | 'notChosen';

export interface FileRef {
  uri: string;
  path: string | null;
}

export interface ListedFile {
  uri: string;
  path: string;
  /** Changes when the file does, and is known without opening it. Null when it cannot be read. */
  stamp: string | null;
  /** The length that the system's index gives, where there is one. */
  durationMs?: number | null;
  /** The path of the picture in its folder, such as cover.jpg. */
  coverPath?: string;
}

export interface Listing {
  /** Takes the audio files in any number of parts. When it rejects, the listing ends likewise. */
  add(files: ListedFile[]): Promise<void>;
  /** Where the last scan found this very file, for a source that is slow to tell paths. */
  lastPathOf(uri: string, stamp: string): string | undefined;
  /** Songs that the library knows below such a folder are not taken for missing. */
  skipFolder(path: string, reason: 'unreadable' | 'tooDeep'): void;
}

export interface OpenFile {
  size: number;
  /** Never asked for bytes past the end. */
  read(position: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export class FileUnavailable extends Error {
  constructor(override readonly cause: 'missing' | 'denied') {
    super(`The file is unavailable: ${cause}.`);
  }
}

export type AudioFormat =
  'mp3' | 'aac' | 'alac' | 'flac' | 'vorbis' | 'opus' | 'wav' | 'aiff' | 'wma';

/** Where the listener's files are. Opening a file that is not there rejects with FileUnavailable. */
export interface MusicSource {
  /** How the listener lets us in: a system permission, importing copies, or choosing a folder. */
  kind: 'permission' | 'import' | 'folder';
  /** Never prompts. `name` is that of the chosen folder. */
  status(): Promise<{ access: Access; name: string | null }>;
  /** Prompts, where there is something to ask. */
  requestAccess(): Promise<void>;
  /** Fires when access is granted by a prompt other than that of `requestAccess`. */
  onAccessGranted?: Subscribe<void>;
  /** Lets the listener import files or choose another folder. */
  addMusic(): Promise<void>;
  /** Rejects when the list may be incomplete. */
  list(listing: Listing): Promise<void>;
  /** A file that was not listed, such as lyrics, is asked for with its path as its uri. */
  read(file: FileRef): Promise<OpenFile>;
  /** An address that the audio output can play. */
  open(file: FileRef): Promise<{ url: string; release(): void }>;
  canPlay(format: AudioFormat): boolean;
}
