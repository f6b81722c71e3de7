import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import ListX from 'lucide-react-native/icons/list-x';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import type { Track } from '../../core/library/track';
import { IconButton } from '../../ui/IconButton';
import { strings } from '../../ui/strings';
import { SwipeAway } from '../../ui/SwipeAway';
import { space } from '../../ui/tokens';
import { TrackRow } from '../../ui/TrackRow';
import { useIsCurrent } from './useIsCurrent';
import { useSongMenu } from './useSongMenu';

interface Song {
  entryId: number;
  track: Track;
}

interface Props {
  songs: Song[];
  removeLabel: string;
  header?: ReactElement;
  footer?: ReactElement;
  onPlay(song: Song, index: number): void;
  onMove(song: Song, toIndex: number): void;
  onRemove(song: Song): void;
  onEndReached?(): void;
}

/** public/index.html tells the browser which touches scroll and which drag. */
const touches = (touch: 'scroll' | 'drag') => Platform.OS === 'web' && { dataSet: { touch } };

function EditableRow({ song, index, list }: { song: Song; index: number; list: Props }) {
  const drag = useReorderableDrag();
  const openMenu = useSongMenu();
  const moves = [
    { icon: ArrowUp, title: strings.reorder.up, to: index - 1 },
    { icon: ArrowDown, title: strings.reorder.down, to: index + 1 },
  ].filter(({ to }) => list.songs[to]);
  const showMenu = () =>
    openMenu(song.track, [
      ...moves.map(({ to, ...entry }) => ({ ...entry, onPress: () => list.onMove(song, to) })),
      {
        icon: ListX,
        title: list.removeLabel,
        destructive: true,
        onPress: () => list.onRemove(song),
      },
    ]);
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <SwipeAway onSwiped={() => list.onRemove(song)}>
          <TrackRow
            track={song.track}
            current={useIsCurrent(song.track.id)}
            onPress={() => list.onPlay(song, index)}
            onMenu={showMenu}
          />
        </SwipeAway>
      </View>
      <View {...touches('drag')} onTouchStart={drag} onPointerDown={drag}>
        <IconButton
          icon={GripHorizontal}
          tone="secondary"
          label={strings.reorder.grip(song.track.title)}
          onPress={showMenu}
        />
      </View>
    </View>
  );
}

/** Drag a grip to reorder and swipe a row to remove it. The row's menu does both too. */
export function EditableSongs(props: Props) {
  const { songs, header, footer, onMove, onEndReached } = props;
  // Sideways moves are left to the rows.
  const [pan] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]).failOffsetX([-16, 16]));
  return (
    <View {...touches('scroll')} style={styles.fill}>
      <ReorderableList
        data={songs}
        // @ts-expect-error The list runs on the builder API, whose type has another name in version 3.
        panGesture={pan}
        keyExtractor={({ entryId }) => String(entryId)}
        renderItem={({ item, index }) => <EditableRow song={item} index={index} list={props} />}
        onReorder={({ from, to }) => songs[from] && onMove(songs[from], to)}
        onEndReached={onEndReached}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  content: { paddingBottom: space.listEnd },
});
