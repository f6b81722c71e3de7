import { useStore } from 'zustand';
import type { Topic } from '../../core/db/database';
import type { PagedList } from '../../core/library/pagedList';
import type { SortOrder } from '../../core/settings';
import { useApp } from '../appContext';
import type { ListSource } from './list/listSource';

/** The Library's paged lists, each in the order that was last chosen for it. */
export function useLibraryLists() {
  const { library, favorites, playlists, settings } = useApp();
  const sortOrders = useStore(settings.store, (values) => values.sortOrders);

  function source<Item>(
    name: string,
    listIn: (sort: SortOrder) => PagedList<Item>,
    ...more: Topic[]
  ): ListSource<Item> {
    const sort = sortOrders[name] ?? 'title';
    const topics: Topic[] = sort === 'plays' ? ['library', 'history'] : ['library'];
    return { topics: [...topics, ...more], key: [name, sort], list: listIn(sort) };
  }

  return {
    songs: source('songs', (sort) => library.songs(sort)),
    albums: source('albums', (sort) => library.albums(sort)),
    artists: source('artists', (sort) => library.artists(sort)),
    folders: source('folders', () => library.folders()),
    favorites: source('favorites', (sort) => favorites.list(sort), 'favorites'),
    playlists: source('playlists', () => playlists.list(), 'playlists'),
  };
}
