import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ListMusic from 'lucide-react-native/icons/list-music';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useApp } from '../appContext';
import { CollectionHeader } from '../library/CollectionHeader';
import { EditableSongs } from '../library/EditableSongs';
import type { DetailRoutes } from '../shell/routes';
import { useGo } from '../shell/useGo';
import { useLiveQuery } from '../useLiveQuery';
import { PlaylistMenu } from './PlaylistMenu';

const words = strings.playlists;

export function PlaylistScreen({ route }: NativeStackScreenProps<DetailRoutes, 'Playlist'>) {
  const { id } = route.params;
  const { actions, notices, playlists } = useApp();
  const go = useGo();
  const { data } = useLiveQuery(['playlists', 'library'], ['playlistPage', id], () =>
    Promise.all([playlists.get(id), playlists.entries(id)]),
  );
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

  const context = { type: 'playlist', refId: id, label: playlist.name } as const;
  const waiting = playlist.entryCount - playlist.trackCount;
  return (
    <Screen onBack={go.back} actions={<PlaylistMenu playlist={playlist} />}>
      <EditableSongs
        songs={songs}
        removeLabel={words.remove}
        onPlay={({ track }, index) =>
          notices.watch(actions.playCollection(context, { start: { trackId: track.id, index } }))
        }
        onMove={({ entryId }, toIndex) => notices.watch(playlists.move(id, entryId, toIndex))}
        onRemove={({ entryId }) => notices.watch(playlists.remove(id, entryId))}
        header={
          <CollectionHeader
            kind={words.kind}
            title={playlist.name}
            subtitle={strings.common.songs(songs.length)}
            artwork={playlist.artwork}
            icon={ListMusic}
            context={context}
            disabled={songs.length === 0}
          />
        }
        footer={
          playlist.entryCount === 0 ? (
            <EmptyState icon={ListMusic} title={words.empty} message={words.emptyHint}>
              <Button label={words.browseSongs} onPress={() => go.segment('songs')} />
            </EmptyState>
          ) : waiting > 0 ? (
            <Text variant="detail" tone="secondary" centered>
              {words.waiting(waiting)}
            </Text>
          ) : undefined
        }
      />
    </Screen>
  );
}
