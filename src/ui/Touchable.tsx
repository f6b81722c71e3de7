import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColors } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The name that a screen reader gives. */
  label: string;
  onPress: () => void;
  /** Has a ground of its own, so it dims under a finger instead of gaining one. */
  solid?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that can be pressed is built on this, so it has a role, a name and a pressed look. */
export function Touchable({
  label,
  role = 'button',
  solid,
  style,
  onPress,
  ...rest
}: TouchableProps) {
  const colors = useColors();

  // The browser presses only buttons with Space; switches, tabs and choices expect it too.
  const pressOnSpace = (event: { nativeEvent: { key: string }; preventDefault(): void }) => {
    if (event.nativeEvent.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };

  // The right button and the keyboard's menu key do what holding a finger does.
  const openMenu = (event: GestureResponderEvent) => {
    event.preventDefault();
    const isFinger =
      'pointerType' in event.nativeEvent && event.nativeEvent.pointerType === 'touch';
    if (!isFinger) rest.onLongPress?.(event);
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      {...(Platform.OS === 'web' && rest.onLongPress && { onContextMenu: openMenu })}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        !solid && (pressed || hovered) && { backgroundColor: colors.highlight },
        solid && hovered && styles.hovered,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.96)' },
  pressed: { opacity: 0.72 },
  disabled: { opacity: 0.4 },
});
