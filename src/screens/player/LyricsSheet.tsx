import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { useEffect, useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Track } from '../../core/library/track';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet } from '../../ui/Sheet';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { radius, size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useApp } from '../appContext';
import { useLiveQuery } from '../useLiveQuery';

export function LyricsSheet({ track, onClose }: { track: Track; onClose: () => void }) {
  const { library, notices, player } = useApp();
  const { data, isPending } = useLiveQuery(['library'], ['lyrics', track.id], () =>
    library.lyricsOf(track.id),
  );
  const lines = data?.lines ?? [];
  const current = useStore(player.progress, ({ positionMs }) =>
    lines.findLastIndex(({ atMs }) => atMs !== null && atMs <= positionMs),
  );
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const tops = useRef<number[]>([]);
  const still = useReducedMotion();

  // Two lines stay in view above the one being sung.
  const topLine = current - 2;

  useEffect(() => {
    scroller.current?.scrollTo({ y: tops.current[topLine] ?? 0, animated: !still });
  }, [topLine, still]);
  const place = (index: number, y: number) => {
    tops.current[index] = y;
    if (index === topLine) scroller.current?.scrollTo({ y, animated: false });
  };

  return (
    <Sheet tall title={strings.player.lyrics} subtitle={track.title} onClose={onClose}>
      <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.content}>
        {!isPending && !data && (
          <EmptyState
            icon={MicVocal}
            title={strings.player.noLyrics}
            message={strings.player.noLyricsHint[track.source]}
          />
        )}
        {lines.map(({ text, atMs }, index) => (
          <View
            key={`${track.id} ${index}`}
            onLayout={({ nativeEvent }) => place(index, nativeEvent.layout.y)}
          >
            {atMs === null || text === '' ? (
              <Text style={styles.plain}>{text || ' '}</Text>
            ) : (
              <Touchable
                label={text}
                aria-current={index === current}
                onPress={() => notices.watch(player.seek(atMs))}
                style={styles.timed}
              >
                <Text variant="heading" tone={index === current ? 'accent' : 'secondary'}>
                  {text}
                </Text>
              </Touchable>
            )}
          </View>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.sm, paddingBottom: space.listEnd },
  plain: { paddingHorizontal: space.md },
  timed: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
});
