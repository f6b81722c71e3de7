import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { SEGMENTS, type RootRoutes } from './routes';

const withId = (name: string) => ({ path: `${name}/:id(\\d+)`, parse: { id: Number } });

/** The browser's addresses. They hold ids only, never what was typed or said. */
export const linking: LinkingOptions<RootRoutes> = {
  // On a phone, links are commands to the player rather than places.
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Browse',
    screens: {
      Browse: {
        initialRouteName: 'Tabs',
        screens: {
          Tabs: {
            screens: {
              Home: '',
              Library: `library/:segment(${SEGMENTS.join('|')})?`,
              Search: 'search',
            },
          },
          Album: withId('album'),
          Artist: withId('artist'),
          Folder: withId('folder'),
          Genre: withId('genre'),
          Playlist: withId('playlist'),
          Settings: 'settings',
          ExcludedFolders: 'settings/excluded-folders',
        },
      },
      Player: 'player',
      HandsBusy: 'hands-busy',
    },
  },
};
