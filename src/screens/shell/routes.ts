import type { NavigatorScreenParams } from '@react-navigation/native';

/** The pages that open inside a tab, under the mini player. */
export type DetailRoutes = {
  Album: { id: number };
  Artist: { id: number };
  Folder: { id: number };
  Genre: { id: number };
  Playlist: { id: number };
};

export const SEGMENTS = [
  'songs',
  'albums',
  'artists',
  'folders',
  'favorites',
  'playlists',
] as const;
export type Segment = (typeof SEGMENTS)[number];

export type TabRoutes = {
  Home: undefined;
  Library: { segment?: Segment } | undefined;
  Search: undefined;
};

/** What is shown inside the frame of tabs and mini player. */
export type BrowseRoutes = DetailRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: undefined;
  ExcludedFolders: undefined;
};

/** What covers the whole window. */
export type RootRoutes = {
  Browse: NavigatorScreenParams<BrowseRoutes> | undefined;
  Player: { show?: 'lyrics' | 'queue' } | undefined;
  HandsBusy: undefined;
};
