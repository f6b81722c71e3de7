import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import type { DetailRoutes, RootRoutes, Segment, TabRoutes } from './routes';

/** Every way to move through the app. It works from any screen, sheet or overlay. */
export function useGo() {
  const navigation = use(NavigationContainerRefContext);
  if (!navigation) throw new Error('useGo needs a NavigationContainer above it.');

  // `pop` closes whatever covers the destination, such as the Player.
  const browse = (screen: string, params?: object, pop = false) =>
    navigation.navigate('Browse', { screen, params, pop, initial: false }, { pop: true });

  return {
    tab: (tab: keyof TabRoutes) => browse('Tabs', { screen: tab, merge: true }, true),
    segment: (segment: Segment) => browse('Tabs', { screen: 'Library', params: { segment } }, true),
    detail: (page: keyof DetailRoutes, id: number) => browse(page, { id }),
    settings: () => browse('Settings', undefined, true),
    excludedFolders: () => browse('ExcludedFolders'),
    player: (params?: RootRoutes['Player']) => navigation.navigate('Player', params, { pop: true }),
    handsBusy: () => navigation.navigate('HandsBusy'),
    back: () => (navigation.canGoBack() ? navigation.goBack() : browse('Tabs', undefined, true)),
  };
}
