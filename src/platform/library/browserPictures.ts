import { createStore, get, set } from 'idb-keyval';
import { COVER_JPEG_QUALITY, type PictureSize } from '../../core/library/coverStore';
import { mimeTypeOf } from '../../core/library/tags/fileType';

const pictures = createStore('covers', 'pictures');
const urls = new Map<string, string>();

async function shrink(picture: Blob, { width, height }: PictureSize): Promise<Blob> {
  const bitmap = await createImageBitmap(picture, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'medium',
  });
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: COVER_JPEG_QUALITY });
}

export async function savePicture(name: string, bytes: Uint8Array, shrinkTo: PictureSize | null) {
  const original = new Blob([new Uint8Array(bytes)], { type: mimeTypeOf(bytes) });
  await set(name, shrinkTo ? await shrink(original, shrinkTo) : original, pictures);
}

export async function pictureUrl(name: string): Promise<string | null> {
  const picture = urls.has(name) ? undefined : await get<Blob>(name, pictures);
  if (picture && !urls.has(name)) urls.set(name, URL.createObjectURL(picture));
  return urls.get(name) ?? null;
}
