import { StyleSheet } from 'react-native';
import type { Track } from '../../core/library/track';
import type { PlaybackContext } from '../../core/playback/context';
import { useRowHeight } from '../../ui/Row';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { useApp } from '../appContext';
import { PagedRows, type PagedRowsProps } from './list/PagedRows';
import { SongRow } from './SongRow';

type Props = Omit<PagedRowsProps<Track>, 'grid' | 'renderItem'> & { context: PlaybackContext };

/** Songs that play with their own list as the queue. */
export function SongList({ context, ...rows }: Props) {
  const { actions, notices } = useApp();
  const lineHeight = useRowHeight();
  const wide = useIsWide();
  const onAlbum = context.type === 'album';
  const show = { album: wide && !onAlbum, length: wide || onAlbum };

  const renderItem = (track: Track, { index }: { index: number }) => (
    <SongRow
      track={track}
      show={show}
      {...(onAlbum && albumPlace(track))}
      onPress={() =>
        notices.watch(actions.playCollection(context, { start: { trackId: track.id, index } }))
      }
    />
  );
  return <PagedRows {...rows} grid={() => ({ columns: 1, lineHeight })} renderItem={renderItem} />;
}

/** On an album's page the cover would only repeat, so the track's number takes its place. */
function albumPlace({ trackNumber, discNumber, artist }: Track) {
  return {
    subtitle:
      discNumber && discNumber > 1 ? `${strings.browse.disc(discNumber)} · ${artist}` : artist,
    leading: (
      <Text tone="secondary" tabular centered style={styles.number}>
        {trackNumber ?? '–'}
      </Text>
    ),
  };
}

const styles = StyleSheet.create({ number: { minWidth: 24 } });
