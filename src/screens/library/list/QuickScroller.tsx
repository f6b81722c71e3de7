import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { Section } from '../../../core/library/pagedList';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { radius, size, space } from '../../../ui/tokens';
import { useSize } from '../../../ui/useSize';
import { useSections, type ListSource } from './listSource';
import { useScrolled, type ScrollPosition } from './scrollPosition';

/** What the rows give up. Their own margin makes up the rest of the scroller's width. */
export const SCROLLER_GUTTER = 20;
const WIDTH = SCROLLER_GUTTER + space.sm;
const LABEL_HEIGHT = 15;
const ROOMIEST_STOP = 28;
const UNLABELLED_STOPS = 40;

/** A list that is not alphabetical gets a plain scale of evenly spaced stops. */
function evenStops(count: number): Section[] {
  const stops = Math.min(count, UNLABELLED_STOPS);
  return Array.from({ length: stops }, (_, stop) => ({
    label: '',
    index: Math.floor((stop * (count - 1)) / (stops - 1)),
  }));
}

interface Props {
  source: ListSource<unknown>;
  count: number;
  position: ScrollPosition;
  /** The last item of the top line, at a scroll position. */
  indexAt: (y: number) => number;
  onJump: (index: number) => void;
}

/** An upright tuning scale. Keyboards and screen readers use the jump button instead. */
export function QuickScroller({ source, count, position, indexAt, onJump }: Props) {
  const colors = useColors();
  const sections = useSections(source);
  const [room, onLayout] = useSize();
  const [held, setHeld] = useState<number | null>(null);

  const stops = sections?.length === 0 ? evenStops(count) : (sections ?? []);
  const stopHeight = Math.min(ROOMIEST_STOP, room.height / Math.max(1, stops.length));
  const reached = useScrolled(position, (y) =>
    stops.findLastIndex(({ index }) => index <= indexAt(y)),
  );
  const current = held ?? reached;
  const heldLabel = held !== null && stops[held]?.label;

  const tuneTo = ({ y }: { y: number }) => {
    const stop = Math.max(0, Math.min(stops.length - 1, Math.floor(y / stopHeight)));
    setHeld(stop);
    onJump(stops[stop]?.index ?? 0);
  };
  const drag = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onBegin: tuneTo,
    onUpdate: tuneTo,
    onFinalize: () => setHeld(null),
  });

  return (
    <View aria-hidden style={styles.room} onLayout={onLayout}>
      <GestureDetector gesture={drag}>
        <View testID="quick-scroller" style={styles.scale}>
          <Marks stops={stops} stopHeight={stopHeight} />
          <View
            style={[
              styles.needle,
              {
                backgroundColor: colors.accent,
                transform: [{ translateY: (current + 0.5) * stopHeight }],
              },
            ]}
          />
          {heldLabel ? (
            <View
              style={[
                styles.bubble,
                { top: (current + 0.5) * stopHeight, backgroundColor: colors.accentFill },
              ]}
            >
              <Text variant="pageTitle" tone="onAccentFill" allowFontScaling={false}>
                {heldLabel}
              </Text>
            </View>
          ) : null}
        </View>
      </GestureDetector>
    </View>
  );
}

/** Where the labels would overlap, some of them become ticks. */
function Marks({ stops, stopHeight }: { stops: Section[]; stopHeight: number }) {
  const colors = useColors();
  if (stopHeight === 0) return null;
  const labelEvery = stopHeight >= LABEL_HEIGHT ? 1 : Math.ceil((LABEL_HEIGHT + 4) / stopHeight);
  return stops.map(({ label }, stop) => (
    <View key={stop} style={[styles.stop, { height: stopHeight }]}>
      {label && stop % labelEvery === 0 ? (
        <Text variant="caption" tone="secondary" allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
      ) : (
        <View
          style={{
            width: !label && stop % 5 === 0 ? 10 : 4,
            height: 1,
            backgroundColor: colors.tick,
          }}
        />
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  room: {
    position: 'absolute',
    top: space.sm,
    bottom: space.xxl,
    right: 0,
    width: WIDTH,
    justifyContent: 'center',
  },
  scale: { pointerEvents: 'box-only', cursor: 'pointer' },
  stop: { alignItems: 'center', justifyContent: 'center', paddingRight: space.xs },
  label: { position: 'absolute', fontSize: 11 },
  needle: {
    position: 'absolute',
    top: -1.5,
    right: 0,
    width: space.sm,
    height: 3,
    borderRadius: radius.round,
  },
  bubble: {
    position: 'absolute',
    right: size.row,
    width: size.row,
    height: size.row,
    marginTop: -size.row / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
