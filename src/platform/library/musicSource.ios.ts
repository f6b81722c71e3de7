import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  FileUnavailable,
  type AudioFormat,
  type FileRef,
  type MusicSource,
} from '../../core/library/musicSource';
import { withoutExtension } from '../../core/library/paths';
import { walkFolders, type FolderEntry } from '../../core/library/walkFolders';
import { addressOf } from '../phonePath';
import { openForReading } from './phoneFile';

/** AVPlayer has no WMA, and no Ogg on most versions of iOS. */
const UNPLAYABLE: AudioFormat[] = ['wma', 'vorbis', 'opus'];

const IMPORT_FOLDER = 'Imported';

async function entriesOf(folder: string): Promise<FolderEntry[]> {
  return new Directory(addressOf(Paths.document, folder)).list().map((entry) => {
    const { name } = entry;
    if (entry instanceof Directory) return { name, isFolder: true };
    return { name, isFolder: false, stamp: async () => `${entry.size} ${entry.lastModified}` };
  });
}

function existingFile({ uri }: FileRef): File {
  const file = new File(addressOf(Paths.document, uri));
  if (!file.exists) throw new FileUnavailable('missing');
  return file;
}

/** Never overwrites: a namesake gets a number, and a file that was imported before is dropped. */
async function keep({ uri, name }: DocumentPickerAsset, folder: Directory) {
  const copy = new File(uri);
  const stem = withoutExtension(name);
  let target = new File(addressOf(folder, name));
  for (let number = 2; target.exists; number++) {
    if (target.size === copy.size && (await target.digest('MD5')) === (await copy.digest('MD5'))) {
      return copy.delete();
    }
    target = new File(addressOf(folder, `${stem} ${number}${name.slice(stem.length)}`));
  }
  await copy.move(target);
}

async function importFiles() {
  const { assets } = await getDocumentAsync({ type: 'audio/*', multiple: true });
  if (!assets) return;
  const folder = new Directory(Paths.document, IMPORT_FOLDER);
  folder.create({ idempotent: true });
  for (const asset of assets) await keep(asset, folder);
}

/**
 * The app's Documents folder, which the Files app shows. Paths are relative to it, because an
 * update can move the app's container.
 */
export function createMusicSource(): MusicSource {
  return {
    kind: 'import',
    status: async () => ({ access: 'granted', name: null }),
    requestAccess: async () => undefined,
    addMusic: importFiles,
    list: (listing) => walkFolders(entriesOf, listing),
    read: async (file) => openForReading(existingFile(file)),
    open: async (file) => ({ url: existingFile(file).uri, release: () => undefined }),
    canPlay: (format) => !UNPLAYABLE.includes(format),
  };
}
