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
  const cleaned = values
    .flatMap((value) => (typeof value === 'string' ? value.split('\0') : []))
    .map((value) =>
      value
        .slice(0, MAX_NAME_LENGTH)
        .replace(/[\ufeff\ufffe\p{Cs}]/gu, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    );
  return [...new Set(cleaned)].filter(Boolean).slice(0, MAX_NAMES);
}

/** WAV's own tags name no encoding, and the parser hands their bytes over as Latin-1. */
const decodeAgain = (value: unknown) =>
  typeof value === 'string' ? ensureString(Uint8Array.from(value, (c) => c.charCodeAt(0))) : value;

/** The file's own fields, by their names in upper case and without a format's prefix. */
function nativeFields({ native }: IAudioMetadata): (...names: string[]) => string[] {
  const fields = Object.values(native)
    .flat()
    .map(({ id, value }) => ({ name: id.slice(id.lastIndexOf(':') + 1).toUpperCase(), value }));
  return (...names) =>
    cleanValues(fields.filter(({ name }) => names.includes(name)).map(({ value }) => value));
}

function numberIn(text: string | undefined): number | null {
  const value = Number.parseFloat(text?.replace(',', '.') ?? '');
  return Number.isFinite(value) ? value : null;
}

const ordinal = (value: number | null | undefined) =>
  value != null && Number.isInteger(value) && value > 0 && value < 10_000 ? value : null;

function loudnessOf(field: ReturnType<typeof nativeFields>): Loudness {
  const number = (name: string) => numberIn(field(name)[0]);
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
  const field = nativeFields(metadata);
  const onlyWavTags = metadata.format.tagTypes.join() === 'exif';
  const clean = (values: unknown[]) => cleanValues(onlyWavTags ? values.map(decodeAgain) : values);
  const credits = clean(taggedArtists.length > 0 ? taggedArtists : (common.artists ?? []));
  const [albumArtist] = clean([common.albumartist, ...field('ALBUM ARTIST', 'ALBUM_ARTIST')]);
  const [date] = clean([common.date, `${common.year ?? ''}`, ...field('YEAR', 'DATE')]);
  return {
    title: clean([common.title])[0],
    artist: credits.join(', ') || albumArtist,
    artists: credits.flatMap(splitArtists).slice(0, MAX_NAMES),
    album: clean([common.album])[0],
    albumArtist,
    genres: clean((common.genre ?? []).flatMap((genre) => genre.split(';'))),
    year: ordinal(numberIn(/\d{4}/.exec(date ?? '')?.[0])),
    // The parser misses some of these fields, and of repeated ones it keeps the last.
    trackNumber: ordinal(numberIn(field('TRACKNUMBER', 'TRACK')[0])) ?? ordinal(common.track.no),
    discNumber: ordinal(numberIn(field('DISCNUMBER', 'DISC', 'TPA')[0])) ?? ordinal(common.disk.no),
    loudness: loudnessOf(field),
  };
}

export function formatOf(mimeType: string, codec = ''): AudioFormat {
  const formats: [RegExp, AudioFormat][] = [
    [/wma/, 'wma'],
    [/aiff/, 'aiff'],
    [/wav/, 'wav'],
    [/alac/i, 'alac'],
    [/opus/i, 'opus'],
    [/ogg/, 'vorbis'],
    [/flac/i, 'flac'],
    [/mp4|aac/i, 'aac'],
  ];
  return formats.find(([pattern]) => pattern.test(`${mimeType} ${codec}`))?.[1] ?? 'mp3';
}
