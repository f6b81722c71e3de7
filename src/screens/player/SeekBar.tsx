import { useState } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { formatTime } from '../../ui/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/tokens';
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

export function SeekBar() {
  const { notices, player } = useApp();
  const { positionMs, durationMs } = useStore(player.progress);
  const [{ width }, onLayout] = useSize();
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const shownMs = draggedMs ?? positionMs;
  const [elapsed, total] = [formatTime(shownMs), formatTime(durationMs)];

  const timeAt = ({ nativeEvent }: GestureResponderEvent) =>
    Math.min(1, Math.max(0, nativeEvent.locationX / width)) * durationMs;
  const drag = (event: GestureResponderEvent) => setDraggedMs(timeAt(event));
  const step = (name: string) => {
    const byMs = STEPS[name];
    if (byMs) notices.watch(player.seekBy(byMs));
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
        {...(Platform.OS === 'web' && {
          dataSet: { touch: 'drag' },
          onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => step(nativeEvent.key),
        })}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={drag}
        onResponderMove={drag}
        onResponderTerminate={() => setDraggedMs(null)}
        onResponderRelease={(event) => {
          notices.watch(player.seek(timeAt(event)));
          setDraggedMs(null);
        }}
        style={styles.bar}
      >
        <View style={styles.track}>
          <ProgressBar share={shownMs / durationMs} height={10} />
        </View>
      </View>
      <View style={styles.times}>
        <Text variant="detail" tone="secondary" tabular>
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
  bar: { height: size.target, justifyContent: 'center' },
  // Touches are measured against the whole bar, not against the part under the finger.
  track: { pointerEvents: 'none' },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -space.md,
    pointerEvents: 'none',
  },
});
