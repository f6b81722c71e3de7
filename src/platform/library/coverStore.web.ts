import { createStore, get, set } from 'idb-keyval';
import {
  COVER_JPEG_QUALITY,
  isRemoteArtwork,
  type CoverStore,
  type PictureSize,
} from '../../core/library/coverStore';
import { mimeTypeOf } from '../../core/library/tags/fileType';

/** The browser decodes, scales and encodes away from the main thread. */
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

export function createCoverStore(): CoverStore {
  const pictures = createStore('covers', 'pictures');
  const urls = new Map<string, string>();
  return {
    async save(name, picture, shrinkTo) {
      const original = new Blob([new Uint8Array(picture)], { type: mimeTypeOf(picture) });
      await set(name, shrinkTo ? await shrink(original, shrinkTo) : original, pictures);
    },
    async urlOf(artwork) {
      if (isRemoteArtwork(artwork)) return artwork;
      const picture = urls.has(artwork) ? undefined : await get<Blob>(artwork, pictures);
      if (picture && !urls.has(artwork)) urls.set(artwork, URL.createObjectURL(picture));
      return urls.get(artwork) ?? null;
    },
  };
}
