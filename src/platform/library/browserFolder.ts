import { directoryOpen } from 'browser-fs-access';
import { folderOf, nameOf } from '../../core/library/paths';
import type { FolderEntry } from '../../core/library/walkFolders';

type Permission = (options: { mode: 'read' }) => Promise<PermissionState>;

/** With the members that TypeScript's DOM library leaves out, as only Chromium has them. */
type FolderHandle = FileSystemDirectoryHandle & {
  queryPermission: Permission;
  requestPermission: Permission;
  values(): AsyncIterable<FileSystemFileHandle | FileSystemDirectoryHandle>;
};

declare global {
  interface Window {
    showDirectoryPicker?(options: { id: string; startIn: 'music' }): Promise<FolderHandle>;
  }
}

/** What IndexedDB keeps: a handle where the browser gives one, and otherwise the picked files. */
export type Choice = { handle: FolderHandle } | { name: string; files: Map<string, File> };

export interface ChosenFolder {
  name: string;
  isReadable(): Promise<boolean>;
  /** Needs a tap or a key press just before. */
  askToRead(): Promise<boolean>;
  entriesOf(folder: string): Promise<FolderEntry[]>;
  /** Rejects with a DOMException. */
  file(path: string): Promise<File>;
}

const fileEntry = (name: string, getFile: () => Promise<File>): FolderEntry => ({
  name,
  isFolder: false,
  stamp: () => getFile().then(({ size, lastModified }) => `${size} ${lastModified}`),
});

function folderByHandle(root: FolderHandle): ChosenFolder {
  // A handle names a path, so it stays good while the folder is removed and put back.
  const handles = new Map<string, FileSystemDirectoryHandle>([['', root]]);
  async function handleOf(path: string): Promise<FileSystemDirectoryHandle> {
    const handle =
      handles.get(path) ??
      (await (await handleOf(folderOf(path))).getDirectoryHandle(nameOf(path)));
    handles.set(path, handle);
    return handle;
  }
  return {
    name: root.name,
    isReadable: async () => (await root.queryPermission({ mode: 'read' })) === 'granted',
    askToRead: async () => (await root.requestPermission({ mode: 'read' })) === 'granted',
    async entriesOf(folder) {
      const entries: FolderEntry[] = [];
      for await (const entry of ((await handleOf(folder)) as FolderHandle).values()) {
        const { name } = entry;
        if (entry.kind === 'file') entries.push(fileEntry(name, () => entry.getFile()));
        else entries.push({ name, isFolder: true });
      }
      return entries;
    },
    async file(path) {
      const folder = await handleOf(folderOf(path));
      return (await folder.getFileHandle(nameOf(path))).getFile();
    },
  };
}

function folderOfFiles(name: string, files: Map<string, File>): ChosenFolder {
  const folders = new Map<string, FolderEntry[]>([['', []]]);
  function enter(path: string, entry: FolderEntry) {
    const folder = folderOf(path);
    if (!folders.has(folder)) {
      folders.set(folder, []);
      enter(folder, { name: nameOf(folder), isFolder: true });
    }
    folders.get(folder)?.push(entry);
  }
  for (const [path, file] of files)
    enter(
      path,
      fileEntry(file.name, async () => file),
    );
  return {
    name,
    isReadable: async () => true,
    askToRead: async () => true,
    entriesOf: async (folder) => folders.get(folder) ?? [],
    async file(path) {
      const file = files.get(path);
      if (!file) throw new DOMException(path, 'NotFoundError');
      return file;
    },
  };
}

export const openChoice = (choice: Choice) =>
  'handle' in choice ? folderByHandle(choice.handle) : folderOfFiles(choice.name, choice.files);

async function pick(): Promise<Choice | null> {
  if (window.showDirectoryPicker) {
    return { handle: await window.showDirectoryPicker({ id: 'music', startIn: 'music' }) };
  }
  const picked: File[] = await directoryOpen({ recursive: true });
  const [name] = picked[0]?.webkitRelativePath.split('/') ?? [];
  if (name === undefined) return null;
  // The path is kept beside each file, because IndexedDB drops webkitRelativePath.
  const files = new Map(
    picked.map((file) => [file.webkitRelativePath.slice(name.length + 1), file]),
  );
  return { name, files };
}

/** Null when the listener closes the picker. */
export function pickFolder(): Promise<Choice | null> {
  return pick().catch((error: unknown) => {
    if (error instanceof DOMException && error.name === 'AbortError') return null;
    throw error;
  });
}
