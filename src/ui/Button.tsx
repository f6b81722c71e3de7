import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, size, space } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  primary: { ground: 'accentFill', tone: 'onAccentFill' },
  secondary: { ground: 'tonal', tone: 'text' },
  danger: { ground: 'danger', tone: 'background' },
  quiet: { ground: null, tone: 'accent' },
} as const;

interface Props extends Omit<TouchableProps, 'children' | 'solid'> {
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  filledIcon?: boolean;
}

export function Button({ kind = 'secondary', icon, filledIcon, style, ...rest }: Props) {
  const colors = useColors();
  const { ground, tone } = KINDS[kind];
  return (
    <Touchable
      solid={ground !== null}
      style={[styles.button, ground ? { backgroundColor: colors[ground] } : styles.quiet, style]}
      {...rest}
    >
      {icon && <Icon icon={icon} size={18} tone={tone} filled={filledIcon} />}
      <Text variant="label" tone={tone} centered style={styles.label}>
        {rest.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    paddingHorizontal: space.margin,
    paddingVertical: space.sm,
    borderRadius: size.target / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  quiet: { paddingHorizontal: space.md, borderRadius: radius.md },
  label: { flexShrink: 1 },
});
