import { LIMITS } from './limits';
import type { Listing } from './musicSource';
import { extensionOf, isDiscFolder, joinPath } from './paths';

interface FileEntry {
  name: string;
  isFolder: false;
  stamp(): Promise<string>;
}

export type FolderEntry = FileEntry | { name: string; isFolder: true };

const AUDIO_EXTENSIONS = new Set(
  'mp3 flac m4a m4b aac ogg oga opus wav aif aiff aifc wma'.split(' '),
);
const COVER_NAME = /^(cover|folder|front)\.(jpe?g|png)$/i;
const FILES_PER_PART = 100;

/** Hidden files, and whatever lies in a hidden folder, do not count. */
export const isAudioPath = (path: string) =>
  AUDIO_EXTENSIONS.has(extensionOf(path)) && !/(^|\/)\./.test(path);

/** Lists a source that is a tree of folders. The uri of each file is its path. */
export async function walkFolders(
  entriesOf: (folder: string) => Promise<FolderEntry[]>,
  listing: Pick<Listing, 'add' | 'skipFolder'>,
): Promise<void> {
  const stampOf = (file: FileEntry) => file.stamp().catch(() => null);

  async function visit(
    folder: string,
    depth: number,
    coverAbove?: { path: string; stamp: string },
  ) {
    if (depth > LIMITS.folderDepth) return listing.skipFolder(folder, 'tooDeep');
    const entries: FolderEntry[] = await entriesOf(folder).catch((error: unknown) => {
      if (depth === 0) throw error;
      listing.skipFolder(folder, 'unreadable');
      return [];
    });
    entries.sort((a, b) => (a.name < b.name ? -1 : 1));
    const files = entries.filter((entry) => !entry.isFolder);
    const picture = files.find(({ name }) => COVER_NAME.test(name));
    const cover = picture
      ? { path: joinPath(folder, picture.name), stamp: ` ${await stampOf(picture)}` }
      : coverAbove;

    const songs = files.filter(({ name }) => isAudioPath(name));
    for (let start = 0; start < songs.length; start += FILES_PER_PART) {
      const part = songs.slice(start, start + FILES_PER_PART).map(async (file) => {
        const path = joinPath(folder, file.name);
        const own = await stampOf(file);
        // A picture that is added or changed has the songs beside it read again.
        return {
          uri: path,
          path,
          stamp: own && own + (cover?.stamp ?? ''),
          coverPath: cover?.path,
        };
      });
      await listing.add(await Promise.all(part));
    }
    for (const { name, isFolder } of entries) {
      if (!isFolder || name.startsWith('.')) continue;
      await visit(joinPath(folder, name), depth + 1, isDiscFolder(name) ? cover : undefined);
    }
  }

  await visit('', 0);
}
