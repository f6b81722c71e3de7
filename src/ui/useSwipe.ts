import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent } from 'react-native';

type Direction = 'left' | 'right' | 'down';

const STARTS_AT = 16;
const ACTS_AT = 110;

/** Follows a finger in the directions that have an action, and acts once it has gone far enough. */
export function useSwipe(actions: Partial<Record<Direction, () => void>>) {
  const [offset] = useState(() => new Animated.ValueXY());
  const start = useRef({ x: 0, y: 0 });

  function swipeOf({ nativeEvent }: GestureResponderEvent) {
    const x = nativeEvent.pageX - start.current.x;
    const y = nativeEvent.pageY - start.current.y;
    const [act, travel] =
      Math.abs(x) > 2 * Math.abs(y)
        ? [x < 0 ? actions.left : actions.right, { x, y: 0 }]
        : [actions.down, { x: 0, y: Math.max(0, y) }];
    const distance = Math.abs(travel.x + travel.y);
    return act && distance > STARTS_AT ? { act, travel, distance } : null;
  }
  const isSwipe = (event: GestureResponderEvent) => swipeOf(event) !== null;
  const rest = () => offset.setValue({ x: 0, y: 0 });

  const handlers = {
    onStartShouldSetResponderCapture({ nativeEvent }: GestureResponderEvent) {
      start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      return false;
    },
    // Left alone, a modal would take the touch, and nothing inside it would be asked again.
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture: isSwipe,
    // True keeps Android's scroll views from taking the touch over.
    onResponderGrant: isSwipe,
    onResponderTerminationRequest: () => false,
    onResponderMove(event: GestureResponderEvent) {
      offset.setValue(swipeOf(event)?.travel ?? { x: 0, y: 0 });
    },
    onResponderTerminate: rest,
    onResponderRelease(event: GestureResponderEvent) {
      const swipe = swipeOf(event);
      rest();
      if (swipe && swipe.distance > ACTS_AT) swipe.act();
    },
  };
  return { offset, handlers };
}
