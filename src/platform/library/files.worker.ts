import { expose, transfer } from 'comlink';
import type { Listing } from '../../core/library/musicSource';
import { walkFolders } from '../../core/library/walkFolders';
import { openChoice, type Choice, type ChosenFolder } from './browserFolder';
import { pictureUrl, savePicture } from './browserPictures';

let folder: ChosenFolder;
const openFiles = new Map<number, File>();
let lastId = 0;

const work = {
  savePicture,
  pictureUrl,

  /** Comes before any call below. */
  setFolder(choice: Choice) {
    folder = openChoice(choice);
  },

  /** Resolves to the folders that it skipped. */
  async list(add: Listing['add']) {
    const skipped: Parameters<Listing['skipFolder']>[] = [];
    await walkFolders(folder.entriesOf, { add, skipFolder: (...skip) => skipped.push(skip) });
    return skipped;
  },

  async open(path: string) {
    const file = await folder.file(path);
    openFiles.set(++lastId, file);
    return { id: lastId, size: file.size };
  },

  async read(id: number, position: number, length: number) {
    const file = openFiles.get(id);
    if (!file) throw new Error('The file is closed.');
    const bytes = await file.slice(position, position + length).arrayBuffer();
    return transfer(bytes, [bytes]);
  },

  close: (id: number) => openFiles.delete(id),
};

export type FileWork = typeof work;

expose(work);
