import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Playlist } from '../../core/collections/playlists';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useRowHeight } from '../../ui/Row';
import { strings } from '../../ui/strings';
import { useIsWide } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { PagedRows } from '../library/list/PagedRows';
import type { SegmentProps } from '../library/segments';
import { useGo } from '../shell/useGo';
import { ImportButton } from './ImportButton';
import { PlaylistNameDialog } from './PlaylistNameDialog';
import { PlaylistRow } from './PlaylistRow';

export function PlaylistsSegment(list: SegmentProps<Playlist>) {
  const { playlists } = useApp();
  const go = useGo();
  const columns = useIsWide() ? 2 : 1;
  const lineHeight = useRowHeight();
  const words = strings.playlists;
  const [naming, setNaming] = useState(false);

  return (
    <>
      <View style={styles.buttons}>
        <Button
          kind="primary"
          icon={Plus}
          label={words.new}
          onPress={() => setNaming(true)}
          style={styles.first}
        />
        <ImportButton />
      </View>
      <PagedRows
        {...list}
        grid={() => ({ columns, lineHeight })}
        renderItem={(playlist) => (
          <PlaylistRow playlist={playlist} onPress={() => go.detail('Playlist', playlist.id)} />
        )}
        empty={<EmptyState icon={ListMusic} title={words.none} message={words.noneHint} />}
      />
      {naming && (
        <PlaylistNameDialog
          title={words.new}
          confirmLabel={words.create}
          save={(name) => playlists.create(name)}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  first: { flexGrow: 1 },
  buttons: {
    maxWidth: 420,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.margin,
    paddingVertical: space.sm,
  },
});
