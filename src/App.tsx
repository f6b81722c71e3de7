import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { createApp, type MusicApp } from './core/createApp';
import { openPorts } from './platform';
import { AppContext } from './screens/appContext';
import { createQueryClient } from './screens/useLiveQuery';

type Launch = { state: 'opening' } | { state: 'open'; app: MusicApp; queries: QueryClient };

/** Core starts outside React, once per process: it plays on while nothing is mounted. */
export function launchApp() {
  const launch = createStore<Launch>(() => ({ state: 'opening' }));

  async function start() {
    const app = await createApp(await openPorts());
    launch.setState({ state: 'open', app, queries: createQueryClient(app.db) });
    return app;
  }

  function Root() {
    const current = useStore(launch);
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          {current.state === 'open' && (
            <AppContext value={current.app}>
              <QueryClientProvider client={current.queries}></QueryClientProvider>
            </AppContext>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { Root, started: start() };
}
