import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListX from 'lucide-react-native/icons/list-x';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import type { Track } from '../../core/library/track';
import { useRowHeight } from '../../ui/Row';
import { strings } from '../../ui/strings';
import { SwipeAway } from '../../ui/SwipeAway';
import { useColors } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { touches } from '../../ui/touches';
import { useSize } from '../../ui/useSize';
import { useApp } from '../appContext';
import { Grip } from './Grip';
import { SongRow, type SongColumns } from './SongRow';
import { useDragOrder, type Place } from './useDragOrder';
import { useSongMenu } from './useSongMenu';

interface Song {
  entryId: number;
  track: Track;
}

interface Props {
  songs: Song[];
  removeLabel: string;
  /** What the list lies on. A lifted row needs it to hide those that it passes. */
  ground: 'background' | 'raised';
  show?: SongColumns;
  header?: ReactElement;
  footer?: ReactElement;
  onPlay(song: Song, index: number): Promise<unknown>;
  onMove(song: Song, to: Place<Song>): Promise<void>;
  onRemove(song: Song): Promise<void>;
  onEndReached?(): void;
}

interface RowProps {
  song: Song;
  index: number;
  list: Props;
  grip: { hold(): void; letGo(): void };
}

function EditableRow({ song, index, list, grip }: RowProps) {
  const { notices } = useApp();
  const colors = useColors();
  const openMenu = useSongMenu();
  const remove = () => notices.watch(list.onRemove(song));
  const moves = [
    { icon: ArrowUp, title: strings.reorder.up, to: index - 1 },
    { icon: ArrowDown, title: strings.reorder.down, to: index + 1 },
  ].flatMap(({ to, ...entry }) => {
    const displaced = list.songs[to];
    if (!displaced) return [];
    return { ...entry, onPress: () => notices.watch(list.onMove(song, { index: to, displaced })) };
  });
  const edits = [
    ...moves,
    { icon: ListX, title: list.removeLabel, destructive: true, onPress: remove },
  ];
  return (
    <SwipeAway onSwiped={remove}>
      <View style={[styles.row, { backgroundColor: colors[list.ground] }]}>
        <View style={styles.song}>
          <SongRow
            track={song.track}
            show={list.show}
            menuEntries={edits}
            onPress={() => notices.watch(list.onPlay(song, index))}
          />
        </View>
        <Grip
          label={strings.reorder.grip(song.track.title)}
          onLift={grip.hold}
          onPress={() => {
            grip.letGo();
            openMenu(song.track, edits);
          }}
        />
      </View>
    </SwipeAway>
  );
}

/** Drag a grip to reorder and swipe a row to remove it. The row's menu does both too. */
export function EditableSongs(props: Props) {
  const { items: songs, rescues, grip, listHandlers } = useDragOrder(props.songs, props.onMove);
  const list = { ...props, songs };
  const rowHeight = useRowHeight();
  const [header, onHeaderLayout] = useSize();
  // Sideways moves are left to the rows.
  const [pan] = useState(() =>
    Gesture.Pan().activeOffsetY([-4, 4]).failOffsetX([-16, 16]).withTestId('reorder'),
  );
  // The list learns a row's place from its layout, which a browser reports only on mounting.
  const mounting = Platform.OS === 'web' ? `${rescues} ${songs.length}` : rescues;
  return (
    <View {...touches('scroll')} style={styles.fill}>
      <ReorderableList
        {...listHandlers}
        testID="editable-songs"
        data={songs}
        // @ts-expect-error The list runs on the builder API, whose type has another name in version 3.
        panGesture={pan}
        keyExtractor={({ entryId }) => `${entryId} ${mounting}`}
        renderItem={({ item, index }) => (
          <EditableRow song={item} index={index} list={list} grip={grip} />
        )}
        // Without it a long list grows only as fast as its rows can be drawn.
        getItemLayout={(_, index) => ({
          index,
          length: rowHeight,
          offset: header.height + index * rowHeight,
        })}
        windowSize={5}
        onEndReached={props.onEndReached}
        ListHeaderComponent={<View onLayout={onHeaderLayout}>{props.header}</View>}
        ListFooterComponent={props.footer}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  song: { flex: 1, marginRight: -space.sm },
  content: { paddingBottom: space.listEnd },
});
