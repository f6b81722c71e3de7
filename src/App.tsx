import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { repairDatabase } from './core/collections/backup/repair';
import { createApp, type MusicApp } from './core/createApp';
import { openPorts } from './platform';
import { keepAvailableOffline } from './platform/offline';
import { openSqlite, setSqliteAside } from './platform/sqlite';
import { AppContext } from './screens/appContext';
import { Shell } from './screens/shell/Shell';
import { StartupProblemScreen } from './screens/startup/StartupProblemScreen';
import { createQueryClient } from './screens/useLiveQuery';
import { loadFonts } from './ui/fonts';
import { strings } from './ui/strings';
import { ThemeProvider } from './ui/ThemeProvider';

const WORDS = { spokenReply: strings.spokenReply, notification: strings.shortcut.notification };

type Launch =
  | { state: 'opening' }
  | { state: 'open'; app: MusicApp; queries: QueryClient }
  | { state: 'failed'; error: unknown };

function LaunchOutcome({ launch }: { launch: Launch }) {
  switch (launch.state) {
    case 'opening':
      return null;
    case 'failed':
      return (
        <StartupProblemScreen
          error={launch.error}
          repair={() => repairDatabase({ open: openSqlite, setAside: setSqliteAside }, Date.now())}
          restart={() => void reloadAppAsync()}
        />
      );
    case 'open':
      return (
        <AppContext value={launch.app}>
          <QueryClientProvider client={launch.queries}>
            <Shell />
          </QueryClientProvider>
        </AppContext>
      );
  }
}

/** Core starts outside React, once per process: it plays on while nothing is mounted. */
export function launchApp() {
  const launch = createStore<Launch>(() => ({ state: 'opening' }));
  const fail = (error: unknown) => launch.setState({ state: 'failed', error }, true);

  async function start() {
    const [app] = await Promise.all([
      openPorts().then((ports) => createApp(ports, WORDS)),
      loadFonts(),
    ]);
    launch.setState({ state: 'open', app, queries: createQueryClient(app.db) }, true);
    app.db.onDamage(fail);
    keepAvailableOffline();
    return app;
  }

  const started = start();
  started.catch(fail);

  function Root() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>
            <LaunchOutcome launch={useStore(launch)} />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { Root, started };
}
