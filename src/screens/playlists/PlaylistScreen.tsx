import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ListMusic from 'lucide-react-native/icons/list-music';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { useApp } from '../appContext';
import { CollectionHeader } from '../library/CollectionHeader';
import { EditableSongs } from '../library/EditableSongs';
import type { DetailRoutes } from '../shell/routes';
import { useGo } from '../shell/useGo';
import { useWindowTitle } from '../shell/useWindowTitle';
import { useLiveQuery } from '../useLiveQuery';
import { PlaylistMenu } from './PlaylistMenu';

const words = strings.playlists;

export function PlaylistScreen({ route }: NativeStackScreenProps<DetailRoutes, 'Playlist'>) {
  const { id } = route.params;
  const { actions, playlists } = useApp();
  const go = useGo();
  const wide = useIsWide();
  const { data } = useLiveQuery(['playlists', 'library'], ['playlistPage', id], () =>
    Promise.all([playlists.get(id), playlists.entries(id)]),
  );
  useWindowTitle(data?.[0]?.name);
  if (!data) return null;
  const [playlist, songs] = data;
  if (!playlist) {
    return (
      <Screen title={words.kind} onBack={go.back}>
        <EmptyState icon={ListMusic} title={words.gone}>
          <Button label={words.showAll} onPress={() => go.segment('playlists')} />
        </EmptyState>
      </Screen>
    );
  }

  const menu = <PlaylistMenu playlist={playlist} />;
  const waiting = playlist.entryCount - playlist.trackCount;
  if (songs.length === 0) {
    const message = waiting > 0 ? words.waiting(waiting) : words.emptyHint;
    return (
      <Screen scroll centered title={playlist.name} onBack={go.back} actions={menu}>
        <EmptyState icon={ListMusic} title={words.empty} message={message}>
          <Button label={words.browseSongs} onPress={() => go.segment('songs')} />
        </EmptyState>
      </Screen>
    );
  }

  const context = { type: 'playlist', refId: id, label: playlist.name } as const;
  return (
    <Screen onBack={go.back} actions={menu}>
      <EditableSongs
        songs={songs}
        ground="background"
        show={{ album: wide, length: wide }}
        removeLabel={words.remove}
        onPlay={({ track }, index) =>
          actions.playCollection(context, { start: { trackId: track.id, index } })
        }
        onMove={({ entryId }, { index }) => playlists.move(id, entryId, index)}
        onRemove={({ entryId }) => playlists.remove(id, entryId)}
        header={
          <CollectionHeader
            kind={words.kind}
            title={playlist.name}
            subtitle={strings.common.songs(songs.length)}
            artwork={playlist.artwork}
            icon={ListMusic}
            context={context}
          />
        }
        footer={
          waiting > 0 ? (
            <Text variant="detail" tone="secondary" centered>
              {words.waiting(waiting)}
            </Text>
          ) : undefined
        }
      />
    </Screen>
  );
}
