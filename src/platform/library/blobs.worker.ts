import { expose, transfer } from 'comlink';
import { savePicture } from './browserPictures';

async function readRange(file: Blob, position: number, length: number): Promise<ArrayBuffer> {
  const bytes = await file.slice(position, position + length).arrayBuffer();
  return transfer(bytes, [bytes]);
}

const work = { readRange, savePicture };

export type BlobWork = typeof work;

expose(work);
