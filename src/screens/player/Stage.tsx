import { use, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Track } from '../../core/library/track';
import { Cover } from '../../ui/Cover';
import { PageShownContext } from '../../ui/pageShown';
import { useIsWide } from '../../ui/theme';
import { ToastHost } from '../../ui/ToastHost';
import { space } from '../../ui/tokens';
import { touches } from '../../ui/touches';
import { useSize } from '../../ui/useSize';
import { useSwipe } from '../../ui/useSwipe';
import { useApp } from '../appContext';
import { useGo } from '../shell/useGo';

const LARGEST_COVER = 520;

/**
 * The cover takes the room that the controls leave: above them, or beside them when sideways.
 * Swiping it sideways skips, and swiping it down leaves the page.
 */
export function Stage({ track, children }: { track: Track; children: ReactNode }) {
  const { notices, player } = useApp();
  const go = useGo();
  const window = useWindowDimensions();
  const wide = useIsWide();
  const shown = use(PageShownContext);
  const [room, onLayout] = useSize();
  const { offset, handlers } = useSwipe({
    left: () => notices.watch(player.next()),
    right: () => notices.watch(player.previous()),
    down: go.back,
  });
  const sideways = window.width > window.height;
  return (
    <View style={[styles.stage, sideways && styles.sideways, sideways && wide && styles.wide]}>
      <View style={styles.cover} onLayout={onLayout}>
        <Animated.View
          {...handlers}
          {...touches('drag')}
          testID="stage-cover"
          style={[styles.floating, { transform: offset.getTranslateTransform() }]}
        >
          <Cover
            artwork={track.artwork}
            name={track.album ?? track.title}
            size={Math.min(room.width, room.height, LARGEST_COVER)}
          />
        </Animated.View>
        {/* Anywhere lower, a toast would lie on the controls. */}
        {shown && <ToastHost bottom={space.sm} />}
      </View>
      <View style={sideways && styles.beside}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: space.lg, paddingHorizontal: space.margin },
  sideways: { flexDirection: 'row', gap: space.xl, paddingBottom: space.md },
  wide: {
    width: '100%',
    maxWidth: LARGEST_COVER * 2 + space.xxl * 4,
    alignSelf: 'center',
    gap: space.xxl * 2,
    paddingHorizontal: space.xxl,
    paddingBottom: space.xxl * 2,
  },
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center', zIndex: 1 },
  floating: { position: 'absolute', userSelect: 'none' },
  beside: { flex: 1.2, maxWidth: LARGEST_COVER, justifyContent: 'center' },
});
