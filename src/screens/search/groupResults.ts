import type { Search } from '../../core/search/search';
import { CLOSENESS, closenessOf } from '../../core/search/typed/closeness';
import { strings } from '../../ui/strings';
import type { DetailRoutes } from '../shell/routes';

/** An artist, album, playlist or genre that was found. */
export interface GroupResult {
  page: keyof DetailRoutes;
  id: number;
  name: string;
  subtitle: string;
  artwork: string | null;
}

export type Found = Awaited<ReturnType<Search['find']>>;

/** The best go above the songs: those named exactly as typed, or more nearly so than the first song. */
export function groupResults({ tracks, artists, albums, playlists, genres }: Found, query: string) {
  const result = (
    page: GroupResult['page'],
    { id, name, artwork = null }: { id: number; name: string; artwork?: string | null },
    detail?: string,
  ): GroupResult => {
    const kind = strings.pages[page];
    return { page, id, name, artwork, subtitle: detail ? `${kind} · ${detail}` : kind };
  };
  const kinds = [
    artists.map((artist) => result('Artist', artist)),
    albums.map((album) => result('Album', { ...album, name: album.title }, album.artist)),
    playlists.map((playlist) => result('Playlist', playlist)),
    genres.map((genre) => result('Genre', genre)),
  ];
  // The best of each kind first, so that many artists cannot push the one playlist out of sight.
  const all = [
    ...kinds.flatMap((kind) => kind.slice(0, 1)),
    ...kinds.flatMap((kind) => kind.slice(1)),
  ];
  const firstSong = tracks[0] ? closenessOf(query, tracks[0].title) : CLOSENESS.apart;
  const closeness = all.map(({ name }) => closenessOf(query, name));
  const needed = Math.max(Math.min(firstSong + 1, CLOSENESS.exact), ...closeness);
  const best = all.filter((_, at) => closeness[at] === needed).slice(0, 2);
  return { best, others: all.filter((group) => !best.includes(group)) };
}
