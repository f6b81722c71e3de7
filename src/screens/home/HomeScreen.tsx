import SettingsIcon from 'lucide-react-native/icons/settings';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { strings } from '../../ui/strings';
import { space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { AccessBanner, ScanProgress } from '../library/LibraryStatus';
import { NoMusic } from '../library/NoMusic';
import { useGo } from '../shell/useGo';
import { ReconnectBanner } from '../spotify/ReconnectBanner';
import { useLiveQuery } from '../useLiveQuery';
import { ContinueCard } from './ContinueCard';
import { RecentlyPlayed } from './RecentlyPlayed';
import { StartCard } from './StartCard';

export function HomeScreen() {
  const go = useGo();
  return (
    <Screen
      title={strings.pages.Home}
      actions={
        <IconButton icon={SettingsIcon} label={strings.pages.Settings} onPress={go.settings} />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AccessBanner />
        <ReconnectBanner />
        <ScanProgress />
        <Listening />
      </ScrollView>
    </Screen>
  );
}

function Listening() {
  const { player, library, history } = useApp();
  const track = useStore(player.store, (state) => state.track);
  const { data: songCount } = useLiveQuery(['library'], ['songCount'], () =>
    library.songs().count(),
  );
  const { data: recent } = useLiveQuery(['history', 'library', 'playlists'], ['recent'], () =>
    history.recent(),
  );

  if (!track && songCount === 0 && recent?.length === 0) return <NothingToPlay />;
  return (
    <>
      {track ? (
        <Section first title={strings.home.continueListening}>
          <ContinueCard track={track} />
        </Section>
      ) : songCount ? (
        <Section first title={strings.home.start}>
          <StartCard songCount={songCount} />
        </Section>
      ) : null}
      {recent && <RecentlyPlayed entries={recent} />}
    </>
  );
}

function NothingToPlay() {
  const go = useGo();
  const connected = useStore(
    useApp().spotify.account.store,
    ({ status }) => status === 'connected',
  );
  return (
    <NoMusic>
      {connected ? (
        <Button label={strings.home.searchStreaming} onPress={() => go.tab('Search')} />
      ) : (
        <Button label={strings.home.connectStreaming} onPress={go.settings} />
      )}
    </NoMusic>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: space.listEnd } });
