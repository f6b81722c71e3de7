import { ascii, bigEndian, toFourBytes } from './bytes';
import { mimeTypeOf } from './fileType';
import { NO_CUT, type ByteRange, type Cut, type RangedFile } from './rangedFile';

/** Where things are in a file, for the two jobs that music-metadata cannot be asked to do. */
export interface Layout {
  /** Going by content, since names lie. */
  mimeType: string;
  /** It reads the covers of MP3 and M4A files even when told to skip them, so they are cut out. */
  cover: Cut;
  /** It cuts "AC/DC" in two in ID3v2.3, so that frame is decoded again. */
  artistFrames: ByteRange[];
}

const ID3_HEADER_BYTES = 10;
const MAX_PARTS = 1000;
const SEARCHED_BYTES = 8192;

async function id3Layout(file: RangedFile, header: Uint8Array): Promise<Layout> {
  const [, , , version, , flags] = header;
  const tagEnd = ID3_HEADER_BYTES + bigEndian(header, 6, 4, 7);
  const layout: Layout = { mimeType: 'audio/mpeg', cover: NO_CUT, artistFrames: [] };
  // Older and unusual tags are left wholly to the parser.
  const plain = (version === 3 || version === 4) && flags === 0 && tagEnd <= file.size;
  for (let at = ID3_HEADER_BYTES, count = 0; plain && at < tagEnd && count < MAX_PARTS; count++) {
    const frame = await file.bytes(at, ID3_HEADER_BYTES);
    const id = ascii(frame, 0, 4);
    if (!/^[A-Z0-9]{4}$/.test(id)) break;
    const start = at + ID3_HEADER_BYTES;
    at = Math.min(tagEnd, start + bigEndian(frame, 4, 4, version === 4 ? 7 : 8));
    const frameBytes = at - start + ID3_HEADER_BYTES;
    if (id === 'APIC' && frameBytes > layout.cover.end - layout.cover.start) {
      const patch = { at: 6, bytes: toFourBytes(tagEnd - ID3_HEADER_BYTES - frameBytes, 7) };
      layout.cover = { start: at - frameBytes, end: at, patches: [patch] };
    }
    if (id === 'TPE1' && version === 3) layout.artistFrames.push({ start: start + 1, end: at });
  }
  const isFlac = mimeTypeOf(await file.bytes(tagEnd, 4)) === 'audio/flac';
  return isFlac ? { ...layout, mimeType: 'audio/flac' } : layout;
}

/** The boxes around an M4A's cover, each with the bytes that precede its content. */
const BOXES_AROUND_COVER = { moov: 8, udta: 8, meta: 12, ilst: 8 };

async function findBox(file: RangedFile, name: string, within: ByteRange) {
  for (let start = within.start, count = 0; count < MAX_PARTS; count++) {
    const header = await file.bytes(start, 8);
    const end = start + bigEndian(header, 0, 4);
    if (end < start + 8 || end > within.end) break;
    if (ascii(header, 4, 4) === name) return { start, end };
    start = end;
  }
  return null;
}

async function mp4Cover(file: RangedFile): Promise<Cut> {
  const parents: ByteRange[] = [];
  let within = { start: 0, end: file.size };
  for (const [name, headerBytes] of Object.entries(BOXES_AROUND_COVER)) {
    const box = await findBox(file, name, within);
    if (!box) return NO_CUT;
    parents.push(box);
    within = { start: box.start + headerBytes, end: box.end };
  }
  const cover = await findBox(file, 'covr', within);
  if (!cover) return NO_CUT;
  const patches = parents.map(({ start, end }) => ({
    at: start,
    bytes: toFourBytes(end - start - (cover.end - cover.start)),
  }));
  return { ...cover, patches };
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
  const cover = mimeType === 'audio/mp4' ? await mp4Cover(file) : NO_CUT;
  return { mimeType, cover, artistFrames: [] };
}
