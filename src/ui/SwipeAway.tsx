import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useColors } from './theme';
import { space } from './tokens';
import { useSwipe } from './useSwipe';

/** A row that is removed by a swipe to either side. A red band follows it in. */
export function SwipeAway({ onSwiped, children }: { onSwiped: () => void; children: ReactNode }) {
  const { danger } = useColors();
  const { offset, handlers } = useSwipe({ left: onSwiped, right: onSwiped });
  return (
    <View {...handlers} style={styles.frame}>
      <Animated.View style={{ transform: [{ translateX: offset.x }] }}>
        {children}
        {[styles.before, styles.after].map((side, index) => (
          <View key={index} aria-hidden style={[styles.band, side, { backgroundColor: danger }]}>
            <Icon icon={ListX} tone="background" />
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  band: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
  },
  // A little further out than the row's edge, so that rounding shows no red line at rest.
  before: { right: '101%', alignItems: 'flex-end' },
  after: { left: '101%' },
});
