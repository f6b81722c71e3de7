// Paths in comments are inside expo-file-system.
import type * as Expo from 'expo-file-system';
import { createHash } from 'node:crypto';
import { PathUtilities } from '../../../node_modules/expo-file-system/src/pathUtilities';
import {
  cachePath,
  disk,
  documentsPath,
  fileUriOf,
  moveFiles,
  pathOf,
  readableFile,
  writeFile,
} from '../support/disk';

export { FileMode } from '../../../node_modules/expo-file-system/src/File.types';

type Part = string | { uri: string };

// src/File.ts and src/Directory.ts: the package's own code joins the parts, and encodes all but the first.
const join = (parts: Part[]) =>
  PathUtilities.join(...parts.map((part) => (typeof part === 'string' ? part : part.uri)));

const parentOf = (path: string) => path.slice(0, path.lastIndexOf('/'));

function folderExists(path: string): boolean {
  const inside = [documentsPath(), cachePath(), ...disk.folders, ...disk.files.keys()];
  return !disk.files.has(path) && inside.some((other) => `${other}/`.startsWith(`${path}/`));
}

export class Directory implements Pick<Expo.Directory, 'uri' | 'name' | 'exists' | 'create'> {
  readonly uri: string;

  constructor(...parts: Part[]) {
    this.uri = join(parts).replace(/\/?$/, '/');
  }

  get name() {
    return PathUtilities.basename(this.uri);
  }

  get exists() {
    return folderExists(pathOf(this.uri));
  }

  get parentDirectory() {
    return new Directory(this.uri, '..');
  }

  // ios/FileSystemDirectory.swift:20-32
  create({ idempotent, intermediates }: Expo.DirectoryCreateOptions = {}) {
    if (this.exists && !idempotent) throw new Error('Destination already exists');
    if (!intermediates && !this.parentDirectory.exists) throw new Error('Unable to create');
    disk.folders.add(pathOf(this.uri));
  }

  // ios/FileSystemPath.swift:120-131
  rename(name: string) {
    const path = pathOf(this.uri);
    moveFiles(path, `${parentOf(path)}/${name}`);
  }

  // ios/FileSystemDirectory.swift:64-74: hidden entries too, in no promised order.
  list(): (Directory | File)[] {
    if (!this.exists) throw new Error('The folder does not exist');
    const prefix = `${pathOf(this.uri)}/`;
    const children = [...disk.files.keys(), ...disk.folders]
      .filter((path) => path.startsWith(prefix))
      .map((path) => prefix + path.slice(prefix.length).split('/')[0]);
    return [...new Set(children)]
      .reverse()
      .map((path) => new (disk.files.has(path) ? File : Directory)(fileUriOf(path)));
  }
}

type FileMembers = 'uri' | 'name' | 'exists' | 'size' | 'lastModified' | 'bytes' | 'text';

export class File implements Pick<Expo.File, FileMembers | 'write' | 'delete' | 'digest'> {
  uri: string;

  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }

  get name() {
    return PathUtilities.basename(this.uri);
  }

  get exists() {
    return readableFile(this.uri) !== undefined;
  }

  get size() {
    return readableFile(this.uri)?.bytes.length ?? 0;
  }

  get lastModified() {
    return readableFile(this.uri)?.modifiedAt ?? null;
  }

  async bytes() {
    return new Uint8Array(this.content());
  }

  async text() {
    return Buffer.from(this.content()).toString();
  }

  async digest(algorithm: Expo.FileDigestAlgorithm) {
    return createHash(algorithm.replace('-', '')).update(this.content()).digest('hex');
  }

  // ios/FileSystemFile.swift:122-130: it makes the file, but not its folder.
  async write(content: string | Uint8Array | ArrayBuffer) {
    const path = pathOf(this.uri);
    if (!folderExists(parentOf(path))) throw new Error('The folder does not exist');
    writeFile(path, typeof content === 'string' ? Buffer.from(content) : new Uint8Array(content));
  }

  // ios/FileSystemPath.swift:38-42
  delete() {
    if (!disk.files.delete(pathOf(this.uri))) throw new Error('path does not exist');
  }

  // ios/FileSystemPath.swift:102-114: the object then stands for the new place.
  async move(destination: File, { overwrite }: Expo.RelocationOptions = {}) {
    this.content();
    const to = pathOf(destination.uri);
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    if (!folderExists(parentOf(to))) throw new Error('The folder does not exist');
    moveFiles(pathOf(this.uri), to);
    this.uri = destination.uri;
  }

  // android/…/FileSystemFile.kt:64-72: without a mode it asks to write, which shared storage refuses.
  open(mode?: Expo.FileMode): Pick<Expo.FileHandle, 'size' | 'offset' | 'readBytes' | 'close'> {
    if (mode !== 'r' && this.uri.startsWith('file:///storage/')) throw new Error('No permission');
    const bytes = this.content();
    let isOpen = true;
    disk.openHandles++;
    const handle = {
      size: bytes.length,
      offset: 0,
      // android/…/FileSystemFileHandle.kt:121-146: later, from wherever the position is by then.
      async readBytes(length: number) {
        await Promise.resolve();
        if (!isOpen) throw new Error('file handle is closed');
        const part = new Uint8Array(bytes.subarray(handle.offset, handle.offset + length));
        handle.offset += part.length;
        return part;
      },
      close() {
        if (isOpen) disk.openHandles--;
        isOpen = false;
      },
    };
    return handle;
  }

  private content(): Uint8Array {
    const file = readableFile(this.uri);
    if (!file) throw new Error(`Cannot open ${this.uri}`);
    return file.bytes;
  }
}

export const Paths = {
  join: (...parts: Part[]) => join(parts),
  get document() {
    return new Directory(fileUriOf(documentsPath()));
  },
  get cache() {
    return new Directory(fileUriOf(cachePath()));
  },
};
