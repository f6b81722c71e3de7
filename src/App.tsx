import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { createApp, type MusicApp } from './core/createApp';
import { openPorts } from './platform';
import { keepAvailableOffline } from './platform/offline';
import { AppContext } from './screens/appContext';
import { Shell } from './screens/shell/Shell';
import { createQueryClient } from './screens/useLiveQuery';
import { loadFonts } from './ui/fonts';
import { ThemeProvider } from './ui/ThemeProvider';

type Launch = { state: 'opening' } | { state: 'open'; app: MusicApp; queries: QueryClient };

/** Core starts outside React, once per process: it plays on while nothing is mounted. */
export function launchApp() {
  const launch = createStore<Launch>(() => ({ state: 'opening' }));

  async function start() {
    const [app] = await Promise.all([openPorts().then(createApp), loadFonts()]);
    keepAvailableOffline();
    launch.setState({ state: 'open', app, queries: createQueryClient(app.db) });
    return app;
  }

  function Root() {
    const current = useStore(launch);
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>
            {current.state === 'open' && (
              <AppContext value={current.app}>
                <QueryClientProvider client={current.queries}>
                  <Shell />
                </QueryClientProvider>
              </AppContext>
            )}
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { Root, started: start() };
}
