import { Buffer } from 'node:buffer';

const FRAME_IDS = {
  TITLE: 'TIT2',
  ARTIST: 'TPE1',
  ALBUM: 'TALB',
  ALBUMARTIST: 'TPE2',
  GENRE: 'TCON',
  DATE: 'TYER',
  TRACKNUMBER: 'TRCK',
  DISCNUMBER: 'TPOS',
};

/** MPEG-2 layer III, mono, 8 kbit/s at 16 kHz. All zeros after the header decode to silence. */
const SILENT_FRAME = Buffer.concat([Buffer.from([0xff, 0xf3, 0x18, 0xc0])], 36);
const FRAME_SECONDS = 576 / 16000;

const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');
const latin1 = (text) => Buffer.from(text, 'latin1');

function frame(id, ...parts) {
  const body = Buffer.concat(parts);
  const header = Buffer.concat([latin1(id)], 10);
  header.writeUInt32BE(body.length, 4);
  return Buffer.concat([header, body]);
}

function textFrame([name, value]) {
  if (name in FRAME_IDS) return frame(FRAME_IDS[name], latin1('\x01'), utf16(value));
  if (name === 'LYRICS') return frame('USLT', latin1('\x01eng'), utf16('\0'), utf16(value));
  return frame('TXXX', latin1('\x01'), utf16(`${name}\0`), utf16(value));
}

/** A silent MP3 with an ID3v2.3 tag. */
export function encodeSilentMp3(seconds, tags, cover) {
  const tag = Buffer.concat([
    ...Object.entries(tags).map(textFrame),
    ...(cover ? [frame('APIC', latin1('\0image/png\0\x03\0'), cover)] : []),
  ]);
  const size = Buffer.from([21, 14, 7, 0].map((shift) => (tag.length >> shift) & 0x7f));
  const audio = Buffer.alloc(
    Math.ceil(seconds / FRAME_SECONDS) * SILENT_FRAME.length,
    SILENT_FRAME,
  );
  return Buffer.concat([latin1('ID3\x03\0\0'), size, tag, audio]);
}
