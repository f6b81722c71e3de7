export type CollectionsNotice =
  | { kind: 'addedToPlaylist'; playlist: string; count: number }
  | { kind: 'removedFromPlaylist'; title: string }
  | { kind: 'playlistDeleted'; playlist: string }
  | { kind: 'playlistImported'; playlist: string; count: number }
  | { kind: 'removedFromFavorites'; title: string }
  | { kind: 'historyCleared' };
