import { Buffer } from 'node:buffer';
import { crc } from './crc.mjs';
import { SAMPLE_RATE } from './tune.mjs';

// The format is that of RFC 9639: 16-bit mono, a fixed third-order predictor and Rice codes.
const BLOCK_SAMPLES = 4096;
const PREDICTOR_ORDER = 3;
/** The lowest bits of every sample are left at 0, which nearly halves the file. */
const UNUSED_BITS = 5;
const USED_BITS = 16 - UNUSED_BITS;

const crc8 = crc(8, 0x07);
const crc16 = crc(16, 0x8005);

class Bits {
  length = 0;

  constructor(capacity) {
    this.buffer = Buffer.alloc(capacity);
  }

  /** At most 24 bits at a time. */
  write(count, value) {
    const shifted = (value & ((1 << count) - 1)) << (32 - count - (this.length & 7));
    const at = this.length >> 3;
    this.buffer[at] |= shifted >>> 24;
    this.buffer[at + 1] = shifted >>> 16;
    this.buffer[at + 2] = shifted >>> 8;
    this.buffer[at + 3] = shifted;
    this.length += count;
  }

  bytes() {
    return this.buffer.subarray(0, Math.ceil(this.length / 8));
  }
}

function frame(samples, number) {
  const bits = new Bits(samples.length * 4 + 32);
  // The block's size follows the frame's number, which is written as UTF-8 would write it.
  const header = [0xff, 0xf8, 0x7d, 0x08, ...Buffer.from(String.fromCodePoint(number))];
  for (const byte of header) bits.write(8, byte);
  bits.write(16, samples.length - 1);
  // Chromium refused one of the songs while its frames left the rate to the stream's header.
  bits.write(16, SAMPLE_RATE);
  bits.write(8, crc8(bits.bytes()));

  const order = Math.min(PREDICTOR_ORDER, samples.length);
  bits.write(8, ((8 + order) << 1) | 1);
  bits.write(UNUSED_BITS, 1);
  for (let i = 0; i < order; i++) bits.write(USED_BITS, samples[i]);

  const residuals = new Uint16Array(samples.length - order);
  let sum = 0;
  for (let i = order; i < samples.length; i++) {
    const error = samples[i] - 3 * samples[i - 1] + 3 * samples[i - 2] - samples[i - 3];
    sum += residuals[i - order] = (error << 1) ^ (error >> 31);
  }
  const rice = Math.floor(Math.log2(1 + sum / samples.length));
  bits.write(10, rice);
  for (let i = 0; i < residuals.length; i++) {
    bits.length += residuals[i] >> rice;
    bits.write(rice + 1, (1 << rice) | residuals[i]);
  }
  bits.length = bits.bytes().length * 8;
  bits.write(16, crc16(bits.bytes()));
  return bits.bytes();
}

function uint32(value, endian = 'BE') {
  const bytes = Buffer.alloc(4);
  bytes[`writeUInt32${endian}`](value);
  return bytes;
}

const sized = (bytes, endian) => [uint32(bytes.length, endian), bytes];

function streamInfo(sampleCount) {
  const info = Buffer.alloc(34);
  info.writeUInt16BE(BLOCK_SAMPLES, 0);
  info.writeUInt16BE(BLOCK_SAMPLES, 2);
  info.writeUInt32BE((SAMPLE_RATE << 12) | (15 << 4), 10);
  info.writeUInt32BE(sampleCount, 14);
  return [info];
}

function comments(tags) {
  const fields = Object.entries(tags).map(([name, value]) => Buffer.from(`${name}=${value}`));
  const list = fields.flatMap((field) => sized(field, 'LE'));
  return [uint32(0), uint32(fields.length, 'LE'), ...list];
}

const frontCover = (png) => [
  uint32(3),
  ...sized(Buffer.from('image/png')),
  Buffer.alloc(20),
  ...sized(png),
];

export function encodeFlac(sound, tags, cover) {
  const samples = new Int16Array(sound.length);
  const peak = 2 ** (USED_BITS - 1) - 1;
  for (let i = 0; i < sound.length; i++) {
    samples[i] = Math.round(Math.max(-1, Math.min(1, sound[i])) * peak);
  }
  const blocks = [
    [0, streamInfo(samples.length)],
    [4, comments(tags)],
    ...(cover ? [[6, frontCover(cover)]] : []),
  ].flatMap(([type, parts], index, all) => {
    const [header, body] = sized(Buffer.concat(parts));
    header[0] = index === all.length - 1 ? type | 0x80 : type;
    return [header, body];
  });
  const frames = Array.from({ length: Math.ceil(samples.length / BLOCK_SAMPLES) }, (_, number) =>
    frame(samples.subarray(number * BLOCK_SAMPLES, (number + 1) * BLOCK_SAMPLES), number),
  );
  return Buffer.concat([Buffer.from('fLaC'), ...blocks, ...frames]);
}
