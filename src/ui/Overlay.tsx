import { use, useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveAll } from './AboveAll';
import { useFocusReturn } from './focus';
import { PageShownContext } from './pageShown';
import { useColors } from './theme';
import { ToastHost } from './ToastHost';
import { radius, size, space } from './tokens';

interface Props {
  label: string;
  placement: 'bottom' | 'center';
  onClose: () => void;
  /** How far a finger has pulled the panel down. */
  pull?: Animated.Value;
  /** For a panel that is a long list. Otherwise toasts show above it, clear of its buttons. */
  toastsBelow?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel above a dimmed page. It traps focus, avoids the keyboard, and closes on Back or Escape. */
export function Overlay(props: Props) {
  const { label, placement, onClose, pull, toastsBelow, style, children } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const atBottom = placement === 'bottom';
  const rise = useRise(atBottom ? 96 : 16);
  const translateY = pull ? Animated.add(rise, pull) : rise;
  const isPageShown = use(PageShownContext);
  useEffect(() => {
    // The browser's Back, or a spoken command, has left the page that it belongs to.
    if (!isPageShown) onClose();
  }, [isPageShown, onClose]);
  useFocusReturn();
  return (
    <AboveAll label={label} onClose={onClose}>
      {/* On Android a modal is a window of its own, which gestures need a root in. */}
      <GestureHandlerRootView style={styles.fill}>
        <View
          aria-hidden
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.stage, { marginTop: insets.top }, !atBottom && styles.centered]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              { backgroundColor: colors.raised, transform: [{ translateY }] },
              atBottom ? { paddingBottom: insets.bottom } : styles.floating,
              style,
            ]}
          >
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
        {toastsBelow ? (
          <ToastHost bottom={insets.bottom + space.lg} />
        ) : (
          <ToastHost top={insets.top + space.xs} />
        )}
      </GestureHandlerRootView>
    </AboveAll>
  );
}

function useRise(distance: number): Animated.Value {
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(still ? 0 : distance));
  useEffect(() => {
    const rise = Animated.timing(offset, {
      toValue: 0,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [offset]);
  return offset;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    // Room for a toast.
    paddingTop: size.target + space.sm,
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center', paddingHorizontal: space.margin },
  panel: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  floating: { borderRadius: radius.xl, marginBottom: space.xl },
});
