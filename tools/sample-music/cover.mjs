import { Buffer } from 'node:buffer';
import { deflateSync, gzipSync } from 'node:zlib';
import { pick, randomFrom } from './random.mjs';

const PIXELS = 600;

// A shape gives the distance from a point to its edge, negative inside. The cover is 1 by 1.
const everything = () => -1;
const disc = (cx, cy, radius) => (x, y) => Math.sqrt((x - cx) ** 2 + (y - cy) ** 2) - radius;
const below = (level) => (_, y) => level - y;
const box = (cx, cy, w, h) => (x, y) => Math.max(Math.abs(x - cx) - w, Math.abs(y - cy) - h);
const wave = (level, height, crests, shift) => (x, y) =>
  level + height * Math.sin(x * crests * 2 * Math.PI + shift) - y;
const peak = (cx, top, slope) => (x, y) => (top + slope * Math.abs(x - cx) - y) * 0.7;
const both = (a, b) => (x, y) => Math.max(a(x, y), b(x, y));
const without = (a, b) => (x, y) => Math.max(a(x, y), -b(x, y));
const leaf = (cx, cy, size, lean) =>
  both(disc(cx - size * lean, cy - size, size * 2), disc(cx + size * lean, cy + size, size * 2));

/** Layers from back to front: a shape, its colour at the top and, if it changes, at the bottom. */
const SCENES = {
  Tides: [
    [everything, 'ffe3b3', 'f0645a'],
    [disc(0.62, 0.46, 0.2), 'fffaf0', 'ffd98a'],
    ...['3f9aa8', '277a92', '1a5a7a', '123c5c'].map((colour, row) => [
      wave(0.56 + row * 0.11, 0.018 + row * 0.004, 3 - row * 0.4, row * 2),
      colour,
    ]),
  ],
  'Night Bus': [
    [everything, '120a3a', '7a1f7e'],
    [
      (x, y) =>
        Math.max(disc(0.5, 0.46, 0.3)(x, y), y > 0.46 ? Math.sin(y * 120) / 120 - 0.003 : -1),
      'fff06a',
      'ff1f8f',
    ],
    [below(0.7), '2a1060', '0a0524'],
    ...[0, 1, 2, 3].map((row) => [
      box(0.5, 0.74 + row * 0.06, 0.24 - row * 0.055, 0.006),
      '3fe0ff',
    ]),
  ],
  Greenhouse: [
    [everything, 'e9f2d8', 'c5dfb0'],
    [disc(0.5, 0.5, 0.4), '17493b', '0f352c'],
    ...[0, 1, 2].flatMap((row) => [
      [leaf(0.385, 0.33 + row * 0.16, 0.082, -1), '8fd18a', '3fa56f'],
      [leaf(0.615, 0.33 + row * 0.16, 0.082, 1), 'e3f59a', '7cc46e'],
    ]),
    [box(0.5, 0.64, 0.005, 0.26), 'e9f2d8'],
  ],
  'High Country': [
    [everything, 'a9cdf0', 'fdeee6'],
    [disc(0.24, 0.24, 0.075), 'ffffff'],
    [peak(0.64, 0.26, 1.15), 'ffffff', '3f68b5'],
    [peak(0.26, 0.48, 0.95), '7d9fdb', '24478f'],
    [peak(0.86, 0.62, 0.7), '24407f', '14285a'],
  ],
  Mediodía: [
    [everything, 'fbe7c6'],
    ...['c2401f', 'e8752a', 'f4ae3c', 'fbe7c6'].map((colour, ring) => [
      disc(0.5, 0.72, 0.56 - ring * 0.11),
      colour,
    ]),
    [disc(0.5, 0.72, 0.13), 'c2401f'],
    [below(0.72), '1f6f6b', '124a4c'],
  ],
  'Small Hours': [
    [everything, '16161f', '3a2233'],
    [without(disc(0.7, 0.28, 0.15), disc(0.63, 0.23, 0.14)), 'f7dc9b'],
    ...[0.16, 0.3, 0.22, 0.4, 0.26, 0.14, 0.2].map((height, bar) => [
      box(0.14 + bar * 0.12, 1, 0.04, height + 0.08),
      bar === 3 ? 'f7dc9b' : 'e2705f',
      bar === 3 ? 'e0a04f' : 'a8384a',
    ]),
  ],
};

const rgb = (hex) => [...Buffer.from(hex, 'hex')];

function paint(scene) {
  const rowBytes = 1 + PIXELS * 3;
  const image = Buffer.alloc(rowBytes * PIXELS);
  for (const [shape, topHex, bottomHex = topHex] of scene) {
    const [top, bottom] = [rgb(topHex), rgb(bottomHex)];
    for (let row = 0; row < PIXELS; row++) {
      const y = row / PIXELS;
      const colour = top.map((value, channel) => value + (bottom[channel] - value) * y);
      for (let column = 0; column < PIXELS; column++) {
        const cover = Math.min(1, 0.5 - shape(column / PIXELS, y) * PIXELS);
        for (let channel = 0; cover > 0 && channel < 3; channel++) {
          const at = row * rowBytes + 1 + column * 3 + channel;
          image[at] += (colour[channel] - image[at]) * cover;
        }
      }
    }
  }
  return image;
}

function chunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  const length = Buffer.alloc(4);
  length.writeUInt32BE(data.length);
  // Node 20 has no crc32 of its own, but gzip's trailer starts with the same checksum.
  return Buffer.concat([length, body, gzipSync(body).subarray(-8, -4).reverse()]);
}

function encodePng(image) {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 0]);
  header.writeUInt32BE(PIXELS, 0);
  header.writeUInt32BE(PIXELS, 4);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(image)),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

const drawn = new Map();

/** @returns {Buffer} A PNG. An album without a scene of its own borrows one. */
export function drawCover(album) {
  const name = Object.hasOwn(SCENES, album) ? album : pick(randomFrom(album), Object.keys(SCENES));
  if (!drawn.has(name)) drawn.set(name, encodePng(paint(SCENES[name])));
  return drawn.get(name);
}
