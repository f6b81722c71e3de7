import type { PictureSize } from '../coverStore';
import { bigEndian } from './bytes';
import { mimeTypeOf } from './fileType';

/** C4, C8 and CC lie among the markers that start a frame, but mean something else. */
const startsFrame = (marker: number) => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

function jpegSize(jpeg: Uint8Array): PictureSize | null {
  for (let at = 2; jpeg[at] === 0xff;) {
    const marker = jpeg[at + 1] ?? 0;
    if (startsFrame(marker)) {
      return { height: bigEndian(jpeg, at + 5, 2), width: bigEndian(jpeg, at + 7, 2) };
    }
    at += marker === 0xff ? 1 : 2 + bigEndian(jpeg, at + 2, 2);
  }
  return null;
}

/** Read from the header, without decoding. Null for anything but a JPEG or a PNG. */
export function pictureSize(picture: Uint8Array): PictureSize | null {
  const type = mimeTypeOf(picture);
  if (type === 'image/jpeg') return jpegSize(picture);
  if (type !== 'image/png') return null;
  return { width: bigEndian(picture, 16, 4), height: bigEndian(picture, 20, 4) };
}
