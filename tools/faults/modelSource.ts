import { FileUnavailable, type MusicSource } from '../../src/core/library/musicSource';
import { encodeSong } from '../sample-music/index.mjs';
import { emptyModel, isReachable, titleOf, type SongKey } from './model';

const encoded = new Map<string, Uint8Array>();

function bytesOf(key: SongKey, edition: number): Uint8Array {
  const title = titleOf(key, edition);
  const tags = { title, artist: `Artist ${key % 3}`, album: `Album ${key % 5}`, cover: null };
  const bytes = encoded.get(title) ?? encodeSong({ path: 'song.mp3', ...tags });
  encoded.set(title, bytes);
  return bytes;
}

/** The model's files as real MP3 bytes, for the real scanner to read. */
export class ModelSource implements MusicSource {
  readonly kind = 'permission';
  model = emptyModel();
  denied = false;
  /** Runs before each file is listed or opened, and may throw. */
  beforeAccess: () => void = () => undefined;

  status: MusicSource['status'] = async () => ({
    access: this.denied ? 'denied' : 'granted',
    name: null,
  });

  // As on Android, a list made without the permission is short but does not fail.
  list: MusicSource['list'] = async (listing) => {
    for (const { path, edition } of this.model.files.filter((f) => isReachable(this.model, f))) {
      this.beforeAccess();
      if (!this.denied) await listing.add([{ uri: path, path, stamp: String(edition) }]);
    }
  };

  read: MusicSource['read'] = async ({ path }) => {
    this.beforeAccess();
    const key = this.model.files.findIndex((file) => file.path === path);
    const file = this.model.files[key];
    if (!file || this.denied) throw new FileUnavailable(this.denied ? 'denied' : 'missing');
    const bytes = bytesOf(key, file.edition);
    return {
      size: bytes.length,
      read: async (position, length) => bytes.subarray(position, position + length),
      close: () => undefined,
    };
  };

  requestAccess = async () => undefined;
  addMusic = async () => undefined;
  readCompanion = async () => null;
  open = () => Promise.reject(new Error('Nothing is played in a fault run.'));
  canPlay = () => true;
}
