import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { HomeScreen } from '../home/HomeScreen';
import { LibraryScreen } from '../library/LibraryScreen';
import { AlbumScreen } from '../library/pages/AlbumScreen';
import { ArtistScreen } from '../library/pages/ArtistScreen';
import { FolderScreen } from '../library/pages/FolderScreen';
import { GenreScreen } from '../library/pages/GenreScreen';
import { HandsBusyScreen } from '../player/HandsBusyScreen';
import { PlayerScreen } from '../player/PlayerScreen';
import { PlaylistScreen } from '../playlists/PlaylistScreen';
import { SearchScreen } from '../search/SearchScreen';
import { ExcludedFoldersScreen } from '../settings/ExcludedFoldersScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { Frame } from './Frame';
import { Page } from './Page';
import type { BrowseRoutes, RootRoutes, TabRoutes } from './routes';

const Root = createNativeStackNavigator<RootRoutes>();
const Browse = createNativeStackNavigator<BrowseRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

const asPage = ({ children }: { children: ReactNode }) => <Page>{children}</Page>;

function TabPages() {
  return (
    <Tabs.Navigator
      // The frame draws the tabs, so that they stay while a detail page is open.
      tabBar={() => null}
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenLayout={asPage}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
    </Tabs.Navigator>
  );
}

function BrowsePages() {
  const still = useReducedMotion();
  return (
    <Browse.Navigator
      layout={({
        state: {
          routes: [tabs],
        },
        children,
      }) => <Frame tab={(tabs && getFocusedRouteNameFromRoute(tabs)) ?? 'Home'}>{children}</Frame>}
      screenLayout={asPage}
      screenOptions={{ headerShown: false, animation: still ? 'none' : 'default' }}
    >
      <Browse.Screen name="Tabs" component={TabPages} />
      <Browse.Screen name="Album" component={AlbumScreen} />
      <Browse.Screen name="Artist" component={ArtistScreen} />
      <Browse.Screen name="Folder" component={FolderScreen} />
      <Browse.Screen name="Genre" component={GenreScreen} />
      <Browse.Screen name="Playlist" component={PlaylistScreen} />
      <Browse.Screen name="Settings" component={SettingsScreen} />
      <Browse.Screen name="ExcludedFolders" component={ExcludedFoldersScreen} />
    </Browse.Navigator>
  );
}

export function Navigator() {
  const still = useReducedMotion();
  return (
    <Root.Navigator
      screenLayout={asPage}
      screenOptions={{ headerShown: false, animation: still ? 'none' : 'slide_from_bottom' }}
    >
      <Root.Screen name="Browse" component={BrowsePages} />
      <Root.Screen name="Player" component={PlayerScreen} />
      <Root.Screen name="HandsBusy" component={HandsBusyScreen} />
    </Root.Navigator>
  );
}
