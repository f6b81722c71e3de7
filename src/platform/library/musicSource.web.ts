import { proxy } from 'comlink';
import { createStore, get, set } from 'idb-keyval';
import { Emitter } from '../../core/emitter';
import {
  FileUnavailable,
  type AudioFormat,
  type MusicSource,
} from '../../core/library/musicSource';
import { openChoice, pickFolder, type Choice, type ChosenFolder } from './browserFolder';
import { fileWorker } from './fileWorker';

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

function openOnBothThreads(choice: Choice): ChosenFolder {
  // The worker takes calls in order, so launch need not wait for it to start.
  void fileWorker.setFolder(choice);
  return openChoice(choice);
}

function unavailable(error: Error): never {
  throw new FileUnavailable(error.name === 'NotAllowedError' ? 'denied' : 'missing');
}

/** A folder that the listener chooses once. Its files are read where they lie. */
export function createMusicSource(): MusicSource {
  const saved = createStore('music-folder', 'choice');
  const probe = document.createElement('audio');
  const granted = new Emitter<void>();
  let chosen: Promise<ChosenFolder | undefined> | undefined;
  const current = () =>
    (chosen ??= get<Choice>('folder', saved).then((choice) => choice && openOnBothThreads(choice)));

  async function choose() {
    const choice = await pickFolder();
    if (!choice) return;
    await set('folder', choice, saved);
    chosen = Promise.resolve(openOnBothThreads(choice));
  }

  /** A restart can cost the permission. The tap that starts a song may ask for it again. */
  async function regainAccess() {
    const folder = await current();
    if (!folder || (await folder.isReadable()) || !navigator.userActivation.isActive) return;
    if (await folder.askToRead().catch(() => false)) granted.emit();
  }

  async function requireFolder(): Promise<ChosenFolder> {
    const folder = await current();
    if (!folder) throw new FileUnavailable('denied');
    return folder;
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
      await requireFolder();
      const skipped = await fileWorker.list(proxy(listing.add));
      for (const [path, reason] of skipped) listing.skipFolder(path, reason);
    },
    async read({ uri }) {
      await requireFolder();
      const { id, size } = await fileWorker.open(uri).catch(unavailable);
      return {
        size,
        read: async (position, length) =>
          new Uint8Array(await fileWorker.read(id, position, length)),
        close: () => void fileWorker.close(id),
      };
    },
    async open({ uri }) {
      await regainAccess();
      const folder = await requireFolder();
      const url = URL.createObjectURL(await folder.file(uri).catch(unavailable));
      return { url, release: () => URL.revokeObjectURL(url) };
    },
    canPlay: (format) => probe.canPlayType(MEDIA_TYPES[format]) !== '',
  };
}
