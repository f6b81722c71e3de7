import { createHash } from 'node:crypto';
import { apiError, FAILURES, json, svg, type Reply } from './replies';

export interface Song {
  id: string;
  title: string;
  artist: string;
  album: string;
  durationMs: number;
  /** Search gives null in its place, marks it unplayable, or gives it no picture. */
  flaw?: 'null' | 'unplayable' | 'noImage';
}

export const uriOf = (song: Song) => `spotify:track:${song.id}`;

const idOf = (name: string) => createHash('sha256').update(name).digest('hex').slice(0, 22);

export function song(title: string, details: Partial<Song> = {}): Song {
  const { artist = 'The Stand-Ins', album = 'Loopback' } = details;
  return {
    id: idOf(`${title}/${artist}/${album}`),
    title,
    artist,
    album,
    durationMs: 200_000,
    ...details,
  };
}

/** All invented. Twenty-four have "blue" in the title, which makes three pages. */
const ALBUMS = [
  ['Paper Satellites', 'Low Orbit', 'Blue Static', 'Cobalt Blue', 'Signal Fires', 'Blue Apogee'],
  [
    'The Night Ferries',
    'Crossing',
    'Blue Wake',
    'Last Boat Home',
    'Navy Blue Morning',
    'Blue Buoy',
  ],
  ['Tin Orchard', 'Windfall', 'Blue Plums', 'Ladder Song', 'Blue Smoke Rising', 'Frost Blue'],
  ['Velvet Abacus', 'Long Division', 'Blue Remainder', 'Carry the One', 'Ink Blue', 'Blue Ledger'],
  ['Glass Marmot', 'Treeline', 'Blue Scree', 'Thin Air Waltz', 'Glacier Blue', 'Blue Gentian'],
  ['Radio Lichen', 'Slow Growth', 'Blue Spore', 'North Side', 'Slate Blue', 'Blue Bark'],
  ['The Late Trams', 'Terminus', 'Blue Sparks', 'Request Stop', 'Blue Line South', 'Depot Blue'],
  ['Moth Parade', 'Porch Light', 'Blue Flame', 'Dusty Wings', 'Powder Blue', 'Blue Lantern'],
] as const;

export class Catalogue {
  songs: Song[] = ALBUMS.flatMap(([artist, album, ...titles]) =>
    titles.map((title) =>
      song(title, { artist, album, durationMs: 130_000 + title.length * 6000 }),
    ),
  );

  constructor(private readonly origin: () => string) {}

  byUri(uri: string): Song | undefined {
    return this.songs.find((candidate) => uriOf(candidate) === uri);
  }

  search(query: URLSearchParams): Reply {
    const words = (query.get('q') ?? '').toLowerCase().split(/\s+/).filter(Boolean);
    const limit = Number(query.get('limit') ?? 5);
    const offset = Number(query.get('offset') ?? 0);
    if (words.length === 0) return apiError(400, 'No search query');
    if (query.get('type') !== 'track') return apiError(400, 'Bad search type field');
    if (!(limit >= 1 && limit <= 10)) return FAILURES.invalidLimit;
    if (!(offset >= 0 && offset <= 1000)) return apiError(400, 'Invalid offset');

    const matches = this.songs.filter(({ title, artist, album }) =>
      words.every((word) => `${title} ${artist} ${album}`.toLowerCase().includes(word)),
    );
    // Like Spotify, it finds something for almost any text.
    const found = matches.length > 0 ? matches : this.songs.slice(0, 5);
    const pageAt = (at: number) =>
      `${this.origin()}/v1/search?${new URLSearchParams({ ...Object.fromEntries(query), offset: `${at}` })}`;
    return json({
      tracks: {
        href: pageAt(offset),
        limit,
        offset,
        total: found.length,
        next: offset + limit < found.length ? pageAt(offset + limit) : null,
        previous: offset > 0 ? pageAt(Math.max(0, offset - limit)) : null,
        items: found
          .slice(offset, offset + limit)
          .map((item) => (item.flaw === 'null' ? null : this.describe(item))),
      },
    });
  }

  /** Spotify's track object, without the fields that it has withdrawn. */
  describe({ id, title, artist, album, durationMs, flaw }: Song) {
    const named = (type: string, name: string, key = idOf(name)) => ({
      id: key,
      type,
      name,
      uri: `spotify:${type}:${key}`,
      href: `${this.origin()}/v1/${type}s/${key}`,
      external_urls: { spotify: `${this.origin()}/app?${type}=${key}` },
    });
    const artists = [named('artist', artist)];
    const images = [640, 300, 64].map((size) => ({
      url: `${this.origin()}/cover?album=${idOf(album)}&size=${size}`,
      width: size,
      height: size,
    }));
    return {
      ...named('track', title, id),
      artists,
      album: {
        ...named('album', album),
        album_type: 'album',
        total_tracks: 4,
        release_date: '2026',
        release_date_precision: 'year',
        artists,
        images: flaw === 'noImage' ? [] : images,
      },
      disc_number: 1,
      track_number: 1,
      duration_ms: durationMs,
      explicit: false,
      external_ids: {},
      is_local: false,
      is_playable: flaw !== 'unplayable',
    };
  }
}

export function cover(albumId: string): Reply {
  const [hue = 0, x = 0, y = 0] = createHash('sha256').update(albumId).digest();
  const tone = (shift: number, light: number) => `hsl(${hue * 1.4 + shift} 55% ${light}%)`;
  return svg(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${tone(0, 24)}"/>
    <circle cx="${30 + (x % 40)}" cy="${32 + (y % 20)}" r="22" fill="${tone(150, 68)}"/>
    <path d="M0 ${55 + (x % 20)} L100 ${55 + (y % 25)} V100 H0z" fill="${tone(25, 44)}"/>
  </svg>`);
}
