import { ascii, bigEndian } from './bytes';
import { mimeTypeOf } from './fileType';
import type { ByteRange, RangedFile } from './rangedFile';

/** Where things are in a file, for the two jobs that music-metadata cannot be asked to do. */
export interface Layout {
  /** Going by content, since names lie. */
  mimeType: string;
  /** It reads the covers of MP3 and M4A files even when told to skip them. */
  pictures: ByteRange[];
  /** It cuts "AC/DC" in two in ID3v2.3, so that frame is decoded again. */
  artistFrames: ByteRange[];
}

const ID3_HEADER_BYTES = 10;
const MAX_PARTS = 1000;
const SEARCHED_BYTES = 8192;

async function id3Layout(file: RangedFile, header: Uint8Array): Promise<Layout> {
  const [, , , version, , flags] = header;
  const tagEnd = ID3_HEADER_BYTES + bigEndian(header, 6, 4, 7);
  const layout: Layout = { mimeType: 'audio/mpeg', pictures: [], artistFrames: [] };
  // Older and unusual tags are left wholly to the parser.
  const plain = (version === 3 || version === 4) && flags === 0;
  for (let at = ID3_HEADER_BYTES, count = 0; plain && at < tagEnd && count < MAX_PARTS; count++) {
    const frame = await file.bytes(at, ID3_HEADER_BYTES);
    const id = ascii(frame, 0, 4);
    if (!/^[A-Z0-9]{4}$/.test(id)) break;
    const start = at + ID3_HEADER_BYTES;
    at = Math.min(tagEnd, start + bigEndian(frame, 4, 4, version === 4 ? 7 : 8));
    if (id === 'APIC') layout.pictures.push({ start, end: at });
    if (id === 'TPE1' && version === 3) layout.artistFrames.push({ start: start + 1, end: at });
  }
  const isFlac = mimeTypeOf(await file.bytes(tagEnd, 4)) === 'audio/flac';
  return isFlac ? { ...layout, mimeType: 'audio/flac' } : layout;
}

/** The boxes that lead to an M4A's cover, each with the bytes that precede its content. */
const COVER_BOXES = { moov: 8, udta: 8, meta: 12, ilst: 8, covr: 8, data: 16 };

async function mp4Pictures(file: RangedFile): Promise<ByteRange[]> {
  let { start, end } = { start: 0, end: file.size };
  for (const [name, headerBytes] of Object.entries(COVER_BOXES)) {
    for (let count = 0; ; count++) {
      const header = await file.bytes(start, 8);
      const size = bigEndian(header, 0, 4);
      if (size < 8 || start + size > end || count > MAX_PARTS) return [];
      if (ascii(header, 4, 4) === name) {
        [start, end] = [start + headerBytes, start + size];
        break;
      }
      start += size;
    }
  }
  return start < end ? [{ start, end }] : [];
}

/** A recording of a stream may start mid-frame. Its frame header soon repeats; noise has none. */
function repeatsAnMp3Header(bytes: Uint8Array): boolean {
  const headers = bytes.filter((byte, at) => bytes[at - 1] === 0xff && (byte & 0xe6) === 0xe2);
  return headers.some((header) => headers.filter((other) => other === header).length >= 5);
}

/** Null for a file that is not audio. */
export async function readLayout(file: RangedFile): Promise<Layout | null> {
  const start = await file.bytes(0, SEARCHED_BYTES);
  if (ascii(start, 0, 3) === 'ID3') return id3Layout(file, start);
  const mimeType = mimeTypeOf(start) ?? (repeatsAnMp3Header(start) ? 'audio/mpeg' : undefined);
  if (!mimeType?.startsWith('audio/')) return null;
  const pictures = mimeType === 'audio/mp4' ? await mp4Pictures(file) : [];
  return { mimeType, pictures, artistFrames: [] };
}
