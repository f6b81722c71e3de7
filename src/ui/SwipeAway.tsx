import { useState, type ReactNode } from 'react';
import { Animated, PanResponder } from 'react-native';

const STARTS_AT = 16;
const REMOVES_AT = 110;

export function SwipeAway({ onSwiped, children }: { onSwiped: () => void; children: ReactNode }) {
  const [offset] = useState(() => new Animated.Value(0));
  // A responder keeps the state of its gesture, so it must outlive a redraw in mid-swipe.
  const [responder] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dx) > STARTS_AT && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { dx }) => offset.setValue(dx),
      onPanResponderTerminate: () => offset.setValue(0),
      onPanResponderRelease: (_, { dx }) => {
        offset.setValue(0);
        if (Math.abs(dx) > REMOVES_AT) onSwiped();
      },
    }),
  );
  const opacity = offset.interpolate({
    inputRange: [-2 * REMOVES_AT, 0, 2 * REMOVES_AT],
    outputRange: [0, 1, 0],
  });
  return (
    <Animated.View
      {...responder.panHandlers}
      style={{ opacity, transform: [{ translateX: offset }] }}
    >
      {children}
    </Animated.View>
  );
}
