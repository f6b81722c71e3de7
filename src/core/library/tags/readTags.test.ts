import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { encodeSong } from '../../../../tools/sample-music/index.mjs';
import { pngOf } from '../testing/scannedFolder';
import { pictureSize } from './pictureSize';
import { readTags } from './readTags';

const FILES = path.join(__dirname, '../testing/files');
const fixture = (name: string) => new Uint8Array(readFileSync(path.join(FILES, name)));

async function read(bytes: Uint8Array, options = {}) {
  const used = { reads: 0, bytes: 0 };
  const file = {
    size: bytes.length,
    close: () => undefined,
    async read(position: number, length: number) {
      expect(position + length).toBeLessThanOrEqual(bytes.length);
      used.reads++;
      used.bytes += length;
      return bytes.slice(position, position + length);
    },
  };
  const found = await readTags(file, { withCover: true, ...options });
  return found && { ...found, used };
}

const tagsOf = async (extension: string, tags: Record<string, string>) =>
  (await read(encodeSong({ path: `a.${extension}`, seconds: 1, tags })))?.tags;

test.each([
  ['song.mp3', 'mp3', 1],
  ['song.m4a', 'aac', 1],
  ['alac.m4a', 'alac', 1],
  ['song.ogg', 'vorbis', 1],
  ['long.opus', 'opus', 40],
  ['song.aiff', 'aiff', 1],
  ['song.wma', 'wma', 1],
])('reads %s', async (name, format, seconds) => {
  const found = await read(fixture(name));
  expect(found).toMatchObject({
    format,
    tags: {
      title: 'Søng 夜',
      artist: 'On/Off',
      artists: ['On/Off'],
      album: 'Formats',
      albumArtist: 'Grove',
      genres: ['Folk'],
      year: 2019,
      trackNumber: 3,
      discNumber: 2,
    },
  });
  expect(Math.abs(found!.durationMs! - seconds * 1000)).toBeLessThan(300);
});

test('reads WAV, whose own tags have no disc', async () => {
  expect(await read(fixture('song.wav'))).toMatchObject({
    format: 'wav',
    durationMs: 1000,
    tags: { title: 'Søng 夜', artist: 'On/Off', album: 'Formats', year: 2019, trackNumber: 3 },
  });
});

test('an ID3v2.3 artist is shown as tagged, and split only where names are joined', async () => {
  expect(await tagsOf('mp3', { ARTIST: 'Éb/Flow' })).toMatchObject({
    artist: 'Éb/Flow',
    artists: ['Éb/Flow'],
  });
  expect(await tagsOf('mp3', { ARTIST: 'Moth/ Lamp' })).toMatchObject({
    artist: 'Moth/ Lamp',
    artists: ['Moth', 'Lamp'],
  });
});

test('keeps every artist of several, and the first of several titles', async () => {
  const tags = await tagsOf('mp3', { ARTIST: 'Ash\0\ufeffBirch', TITLE: ' One\n\0\ufeffTwo' });
  expect(tags).toMatchObject({ title: 'One', artist: 'Ash, Birch', artists: ['Ash', 'Birch'] });
  expect((await tagsOf('mp3', { ARTIST: '\0' }))?.artist).toBeUndefined();
});

test('reads the year and the disc from fields that the parser misses', async () => {
  expect(await tagsOf('flac', { YEAR: '1987', DISC: '2/3', TRACK: '04' })).toMatchObject({
    year: 1987,
    discNumber: 2,
    trackNumber: 4,
  });
});

test('reads ReplayGain however it is spelled, and converts R128 to it', async () => {
  expect((await read(fixture('song.mp3')))?.tags?.loudness).toMatchObject({
    trackGainDb: -6.5,
    trackPeak: 0.9,
    albumGainDb: null,
  });
  const untidy = { replaygain_album_gain: '+1,25dB', REPLAYGAIN_TRACK_GAIN: 'loud' };
  expect((await tagsOf('flac', untidy))?.loudness).toMatchObject({
    albumGainDb: 1.25,
    trackGainDb: null,
  });
  expect((await read(fixture('long.opus')))?.tags?.loudness).toMatchObject({
    trackGainDb: -1,
    albumGainDb: 6,
  });
});

test('counts the frames of an MP3 without a header, unless the system knows its length', async () => {
  const bytes = fixture('vbr-without-header.mp3');
  expect(Math.abs((await read(bytes))!.durationMs! - 4000)).toBeLessThan(300);
  expect((await read(bytes, { knownDurationMs: 4001 }))?.durationMs).toBe(4001);
});

test('reads an MP3 that starts mid-frame, and refuses what is not audio', async () => {
  expect(await read(fixture('vbr-without-header.mp3').subarray(7))).toMatchObject({
    format: 'mp3',
  });
  for (const bytes of [
    fixture('cover.jpg'),
    Buffer.from('<html>'),
    new Uint8Array(),
    Buffer.alloc(99_999),
  ]) {
    expect(await read(bytes)).toBeNull();
  }
});

describe('a cover that is not wanted is not read', () => {
  const cover = pngOf(9, 9, 900_000);

  /** Grows the fixture's cover, and each box around it. */
  function m4aWithLargeCover() {
    const m4a = Buffer.from(fixture('song.m4a'));
    const data = m4a.indexOf('covr') + 4;
    const boxes = ['moov', 'udta', 'meta', 'ilst', 'covr'].map((name) => m4a.indexOf(name) - 4);
    for (const at of [...boxes, data]) m4a.writeUInt32BE(m4a.readUInt32BE(at) + cover.length, at);
    return Buffer.concat([m4a.subarray(0, data + 16), cover, m4a.subarray(data + 16)]);
  }

  test.each([
    ['MP3', () => encodeSong({ path: 'a.mp3', album: 'Formats', cover, seconds: 600 })],
    ['FLAC', () => encodeSong({ path: 'a.flac', album: 'Formats', cover, seconds: 9 })],
    ['M4A', m4aWithLargeCover],
  ])('in %s', async (_, make) => {
    const bytes = make();
    const found = await read(bytes, { withCover: false });
    expect(found).toMatchObject({ tags: { album: 'Formats' }, picture: null });
    expect(found!.used.reads).toBeLessThanOrEqual(3);
    expect(found!.used.bytes).toBeLessThan(100_000);
    const whole = await read(bytes);
    expect(pictureSize(whole!.picture!)).toEqual({ width: 9, height: 9 });
    expect(found).toMatchObject({ tags: whole!.tags, durationMs: whole!.durationMs });
  });
});

test("knows a JPEG's size", async () => {
  expect(pictureSize((await read(fixture('song.mp3')))!.picture!)).toEqual({
    width: 16,
    height: 16,
  });
});

test('a cut or corrupted file gives clean text or none, and never an error', async () => {
  const files = readdirSync(FILES).map(fixture);
  const changes = fc.array(fc.tuple(fc.nat(1500), fc.nat(255)), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), fc.nat(9000), changes, async (file, cut, edits) => {
      const bytes = file.slice(0, cut);
      for (const [at, value] of edits) bytes[at] = value;
      const found = await read(bytes, { withCover: cut % 2 === 0 });
      const { title, artist, album } = found?.tags ?? {};
      expect(`${title}${artist}${album}`).not.toMatch(/[\p{Cc}\ufeff]/u);
      expect(found?.durationMs ?? 1).toBeGreaterThan(0);
    }),
    { seed: 5, numRuns: 200 },
  );
});
