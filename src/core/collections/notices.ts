export type CollectionsNotice = { kind: 'removedFromPlaylist'; title: string };
