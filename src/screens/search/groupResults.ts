import { fold } from '../../core/search/fold';
import type { Search } from '../../core/search/search';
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

/** Those named exactly as typed are the best matches, and go above the songs. */
export function groupResults({ artists, albums, playlists, genres }: Found, query: string) {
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
  const typed = fold(query);
  const exact = all.filter(({ name }) => fold(name) === typed).slice(0, 2);
  return { exact, others: all.filter((group) => !exact.includes(group)) };
}
