import { useState } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { formatTime } from '../../ui/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, size, space } from '../../ui/tokens';
import { touches } from '../../ui/touches';
import { useSize } from '../../ui/useSize';
import { useApp } from '../appContext';

const STEP_MS = 10_000;
const STEPS: Record<string, number | undefined> = {
  ArrowRight: STEP_MS,
  ArrowUp: STEP_MS,
  increment: STEP_MS,
  ArrowLeft: -STEP_MS,
  ArrowDown: -STEP_MS,
  decrement: -STEP_MS,
};
const NEEDLE = { width: 12, height: 32, gap: 3 };

export function SeekBar() {
  const { notices, player } = useApp();
  const colors = useColors();
  const { positionMs, durationMs } = useStore(player.progress);
  const [{ width }, onLayout] = useSize();
  const [drag, setDrag] = useState<{ barLeft: number; ms: number } | null>(null);
  const shownMs = drag?.ms ?? positionMs;
  const share = Math.min(1, shownMs / durationMs || 0);
  const [elapsed, total] = [formatTime(shownMs), formatTime(durationMs)];

  // Android measures `locationX` from whatever is under the finger, so only the first is trusted.
  const dragAt = ({ nativeEvent: { pageX, locationX } }: GestureResponderEvent) => {
    const barLeft = drag?.barLeft ?? pageX - locationX;
    return { barLeft, ms: Math.min(1, Math.max(0, (pageX - barLeft) / width)) * durationMs };
  };
  const follow = (event: GestureResponderEvent) => setDrag(dragAt(event));
  const step = (name: string) => {
    const byMs = STEPS[name];
    if (byMs) notices.watch(player.seekBy(byMs));
    else if (name === 'Home') notices.watch(player.seek(0));
  };

  return (
    <View>
      <View
        accessible
        tabIndex={0}
        role="slider"
        aria-label={strings.player.seek}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs / 1000)}
        aria-valuenow={Math.round(shownMs / 1000)}
        aria-valuetext={strings.player.position(elapsed, total)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        {...touches('drag')}
        {...(Platform.OS === 'web' && {
          onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => step(nativeEvent.key),
        })}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={follow}
        onResponderMove={follow}
        onResponderTerminate={() => setDrag(null)}
        onResponderRelease={(event) => {
          notices.watch(player.seek(dragAt(event).ms));
          setDrag(null);
        }}
        style={styles.bar}
      >
        <View style={styles.track}>
          <ProgressBar share={share} height={10} />
          <View
            style={[
              styles.needle,
              { backgroundColor: colors.accent, borderColor: colors.background },
              { left: share * (width - NEEDLE.width + NEEDLE.gap * 2) - NEEDLE.gap },
            ]}
          />
        </View>
      </View>
      <View style={styles.times}>
        <Text variant="detail" tone={drag ? 'accent' : 'secondary'} tabular>
          {elapsed}
        </Text>
        <Text variant="detail" tone="secondary" tabular>
          {total}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: size.target, justifyContent: 'center', borderRadius: radius.sm },
  // Touches are measured against the whole bar, not against the part under the finger.
  track: { justifyContent: 'center', pointerEvents: 'none' },
  needle: {
    position: 'absolute',
    width: NEEDLE.width,
    height: NEEDLE.height,
    borderWidth: NEEDLE.gap,
    borderRadius: radius.round,
  },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -space.sm,
    pointerEvents: 'none',
  },
});
