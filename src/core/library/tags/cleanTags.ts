import { ensureString } from 'ensure-string';
import type { IAudioMetadata } from 'music-metadata';
import type { AudioFormat } from '../musicSource';
import { splitArtists, type Song } from '../song';
import type { Loudness } from '../track';

const MAX_NAME_LENGTH = 500;
const MAX_NAMES = 30;

/** Opus gains are relative to -23 LUFS and in 1/256 dB; ReplayGain's are relative to -18 LUFS. */
const R128_TO_REPLAYGAIN_DB = 5;
const R128_STEPS_PER_DB = 256;

/** Splits multi-value text, and drops the marks and control characters that tags are left with. */
function cleanValues(values: readonly unknown[]): string[] {
  const cleaned: string[] = [];
  for (const value of values) {
    if (typeof value !== 'string') continue;
    for (const part of value.split('\0', MAX_NAMES)) {
      const text = part
        .slice(0, MAX_NAME_LENGTH)
        .replace(/[\ufeff\ufffe\p{Cs}]/gu, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
      if (text && cleaned.length < MAX_NAMES && !cleaned.includes(text)) cleaned.push(text);
    }
  }
  return cleaned;
}

/** WAV's own tags name no encoding, and the parser hands their bytes over as Latin-1. */
const decodeAgain = (value: unknown) =>
  typeof value === 'string' ? ensureString(Uint8Array.from(value, (c) => c.charCodeAt(0))) : value;

/** The file's own text fields, by their names in upper case and without a format's prefix. */
function nativeFields({ native }: IAudioMetadata): Map<string, string> {
  const fields = new Map<string, string>();
  for (const tags of Object.values(native)) {
    for (const { id, value } of tags) {
      const name = id.slice(id.lastIndexOf(':') + 1).toUpperCase();
      if (typeof value === 'string' && !fields.has(name)) fields.set(name, value);
    }
  }
  return fields;
}

function numberIn(text: string | undefined): number | null {
  if (text === undefined) return null;
  const value = Number.parseFloat(text.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

const ordinal = (value: number | null | undefined) =>
  value != null && Number.isInteger(value) && value > 0 && value < 10_000 ? value : null;

function loudnessOf(fields: Map<string, string>): Loudness {
  const number = (name: string) => numberIn(fields.get(name));
  const gain = (scope: string) => {
    const r128 = number(`R128_${scope}_GAIN`);
    return r128 === null
      ? number(`REPLAYGAIN_${scope}_GAIN`)
      : r128 / R128_STEPS_PER_DB + R128_TO_REPLAYGAIN_DB;
  };
  const peak = (scope: string) => Math.max(0, number(`REPLAYGAIN_${scope}_PEAK`) ?? 0) || null;
  return {
    trackGainDb: gain('TRACK'),
    trackPeak: peak('TRACK'),
    albumGainDb: gain('ALBUM'),
    albumPeak: peak('ALBUM'),
  };
}

/** `taggedArtists` are the artist field's values, where the parser's own cannot be trusted. */
export function cleanTags(metadata: IAudioMetadata, taggedArtists: string[]): Partial<Song> {
  const { common } = metadata;
  const fields = nativeFields(metadata);
  const field = (...names: string[]) => names.map((name) => fields.get(name)).find(Boolean);
  const onlyWavTags = metadata.format.tagTypes.join() === 'exif';
  const clean = (values: unknown[]) => cleanValues(onlyWavTags ? values.map(decodeAgain) : values);
  const credits = clean(taggedArtists.length > 0 ? taggedArtists : (common.artists ?? []));
  const [albumArtist] = clean([common.albumartist, field('ALBUM ARTIST', 'ALBUM_ARTIST')]);
  const [date] = clean([common.date, `${common.year ?? ''}`, field('YEAR', 'DATE')]);
  return {
    title: clean([common.title])[0],
    artist: credits.join(', ') || albumArtist,
    artists: credits.flatMap(splitArtists).slice(0, MAX_NAMES),
    album: clean([common.album])[0],
    albumArtist,
    genres: clean((common.genre ?? []).flatMap((genre) => genre.split(';'))),
    year: ordinal(numberIn(/\d{4}/.exec(date ?? '')?.[0])),
    // The parser misses some of these fields, and of repeated ones it keeps the last.
    trackNumber: ordinal(numberIn(field('TRACKNUMBER', 'TRACK'))) ?? ordinal(common.track.no),
    discNumber: ordinal(numberIn(field('DISCNUMBER', 'DISC', 'TPA'))) ?? ordinal(common.disk.no),
    loudness: loudnessOf(fields),
  };
}

const FORMATS: [RegExp, AudioFormat][] = [
  [/wma/, 'wma'],
  [/aiff/, 'aiff'],
  [/wav/, 'wav'],
  [/alac/i, 'alac'],
  [/opus/i, 'opus'],
  [/ogg/, 'vorbis'],
  [/flac/i, 'flac'],
  [/mp4|aac/i, 'aac'],
];

export function formatOf(mimeType: string, codec = ''): AudioFormat {
  const description = `${mimeType} ${codec}`;
  return FORMATS.find(([pattern]) => pattern.test(description))?.[1] ?? 'mp3';
}
