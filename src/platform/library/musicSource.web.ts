import { createStore, get, set } from 'idb-keyval';
import { Emitter } from '../../core/emitter';
import {
  FileUnavailable,
  type AudioFormat,
  type MusicSource,
} from '../../core/library/musicSource';
import { walkFolders } from '../../core/library/walkFolders';
import { blobs } from './blobs';
import { openChoice, pickFolder, type Choice, type ChosenFolder } from './browserFolder';

const MEDIA_TYPES: Record<AudioFormat, string> = {
  mp3: 'audio/mpeg',
  aac: 'audio/mp4; codecs="mp4a.40.2"',
  alac: 'audio/mp4; codecs="alac"',
  flac: 'audio/flac',
  vorbis: 'audio/ogg; codecs="vorbis"',
  opus: 'audio/ogg; codecs="opus"',
  wav: 'audio/wav',
  aiff: 'audio/aiff',
  wma: 'audio/x-ms-wma',
};

/** A folder that the listener chooses once. Its files are read where they lie. */
export function createMusicSource(): MusicSource {
  const saved = createStore('music-folder', 'choice');
  const probe = document.createElement('audio');
  const granted = new Emitter<void>();
  let chosen: Promise<ChosenFolder | undefined> | undefined;
  const current = () =>
    (chosen ??= get<Choice>('folder', saved).then((choice) => choice && openChoice(choice)));

  async function choose() {
    const choice = await pickFolder();
    if (!choice) return;
    await set('folder', choice, saved);
    chosen = Promise.resolve(openChoice(choice));
  }

  /** A restart can cost the permission. The tap that starts a song may ask for it again. */
  async function regainAccess() {
    const folder = await current();
    if (!folder || (await folder.isReadable()) || !navigator.userActivation.isActive) return;
    if (await folder.askToRead().catch(() => false)) granted.emit();
  }

  async function fileAt(path: string): Promise<File> {
    const folder = await current();
    if (!folder) throw new FileUnavailable('denied');
    return folder.file(path).catch((error: Error) => {
      throw new FileUnavailable(error.name === 'NotAllowedError' ? 'denied' : 'missing');
    });
  }

  return {
    kind: 'folder',
    async status() {
      const folder = await current();
      if (!folder) return { access: 'notChosen', name: null };
      return { access: (await folder.isReadable()) ? 'granted' : 'denied', name: folder.name };
    },
    async requestAccess() {
      const folder = await current();
      await (folder ? folder.askToRead() : choose());
    },
    onAccessGranted: granted.subscribe,
    addMusic: choose,
    async list(listing) {
      const folder = await current();
      if (!folder) throw new FileUnavailable('denied');
      await walkFolders(folder.entriesOf, listing);
    },
    async read({ uri }) {
      const file = await fileAt(uri);
      return {
        size: file.size,
        read: async (position, length) =>
          new Uint8Array(await blobs.readRange(file, position, length)),
        close: () => undefined,
      };
    },
    async open({ uri }) {
      await regainAccess();
      const url = URL.createObjectURL(await fileAt(uri));
      return { url, release: () => URL.revokeObjectURL(url) };
    },
    canPlay: (format) => probe.canPlayType(MEDIA_TYPES[format]) !== '',
  };
}
