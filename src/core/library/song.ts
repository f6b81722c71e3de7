import { nameOf, withoutExtension } from './paths';
import type { Loudness } from './track';

export const UNKNOWN_ARTIST = 'Unknown artist';
export const VARIOUS_ARTISTS = 'Various Artists';

/** A file's cleaned tags, before it has an id. */
export interface Song {
  uri: string;
  path: string;
  size: number | null;
  /** Changes when the file does. */
  stamp: string | null;
  title: string;
  /** As tagged; `artists` holds the single names in it. */
  artist: string;
  artists: string[];
  album: string | null;
  albumArtist: string | null;
  genres: string[];
  year: number | null;
  discNumber: number | null;
  trackNumber: number | null;
  durationMs: number | null;
  artwork: string | null;
  playable: boolean;
  loudness: Loudness;
}

export const NO_LOUDNESS: Loudness = {
  trackGainDb: null,
  trackPeak: null,
  albumGainDb: null,
  albumPeak: null,
};

export const fallbackTitle = (path: string) => withoutExtension(nameOf(path));

// A bare slash, "&" and "," belong to too many names to count as separators.
const ARTIST_SEPARATOR = /;|\/\s|\s\/|\s[([]?(?:feat\.?|ft\.|featuring)\s/i;

/** The single names in a credit such as "Ann/ Bo" or "Ann feat. Bo". */
export function splitArtists(credit: string): string[] {
  const withoutBrackets = credit.replace(/[([]((?:feat|ft)\b[^)\]]*)[)\]]/gi, '$1');
  const names = withoutBrackets.split(ARTIST_SEPARATOR).map((name) => name.trim());
  return names.some(Boolean) ? names.filter(Boolean) : [credit];
}

/** Fills in whatever is not known about the file at `path`. */
export function completeSong(known: Partial<Song> & { path: string }): Song {
  const artist = known.artist || UNKNOWN_ARTIST;
  return {
    uri: known.uri ?? known.path,
    path: known.path,
    size: known.size ?? null,
    stamp: known.stamp ?? null,
    title: known.title || fallbackTitle(known.path),
    artist,
    artists: known.artists?.length ? known.artists : splitArtists(artist),
    album: known.album || null,
    albumArtist: known.albumArtist || null,
    genres: known.genres ?? [],
    year: known.year ?? null,
    discNumber: known.discNumber ?? null,
    trackNumber: known.trackNumber ?? null,
    durationMs: known.durationMs ?? null,
    artwork: known.artwork ?? null,
    playable: known.playable ?? true,
    loudness: known.loudness ?? NO_LOUDNESS,
  };
}
