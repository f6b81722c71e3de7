import {
  closeSync,
  constants,
  fstatSync,
  openSync,
  readdirSync,
  readSync,
  realpathSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { FileUnavailable, type MusicSource } from '../../src/core/library/musicSource';
import { walkFolders, type FolderEntry } from '../../src/core/library/walkFolders';

function openOrExplain(file: string): number {
  try {
    // Opening a named pipe would otherwise wait for ever.
    return openSync(file, constants.O_RDONLY | constants.O_NONBLOCK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new FileUnavailable(code === 'EACCES' || code === 'EPERM' ? 'denied' : 'missing');
  }
}

function isLinkToFolder(link: string): boolean {
  try {
    return statSync(link).isDirectory();
  } catch {
    return false;
  }
}

/** A folder on disk, for commands, benchmarks and tests. Its small reads are quickest blocking. */
export function nodeFolderSource(root: string): MusicSource {
  function entriesOf(folder: string, visited: Set<string>): FolderEntry[] {
    const directory = realpathSync.native(path.join(root, folder));
    // Links can lead to a folder twice, or in a circle.
    if (visited.has(directory)) return [];
    visited.add(directory);
    return readdirSync(directory, { withFileTypes: true }).map((entry) => {
      const { name } = entry;
      const file = directory + path.sep + name;
      if (entry.isDirectory() || (entry.isSymbolicLink() && isLinkToFolder(file))) {
        return { name, isFolder: true };
      }
      const stamp = async () => {
        const { size, mtimeMs } = statSync(file);
        return `${size} ${mtimeMs}`;
      };
      return { name, isFolder: false, stamp };
    });
  }

  return {
    kind: 'folder',
    status: async () => ({ access: 'granted', name: path.basename(root) }),
    requestAccess: async () => undefined,
    addMusic: async () => undefined,
    canPlay: () => true,
    list(listing) {
      const visited = new Set<string>();
      return walkFolders(async (folder) => entriesOf(folder, visited), listing);
    },
    async read({ uri }) {
      const descriptor = openOrExplain(root + path.sep + uri);
      return {
        size: fstatSync(descriptor).size,
        async read(position, length) {
          const bytes = Buffer.allocUnsafe(length);
          const count = readSync(descriptor, bytes, 0, length, position);
          return new Uint8Array(bytes.buffer, bytes.byteOffset, count);
        },
        close: () => closeSync(descriptor),
      };
    },
    async open({ uri }) {
      const file = path.join(root, uri);
      closeSync(openOrExplain(file));
      return { url: pathToFileURL(file).href, release: () => undefined };
    },
  };
}
