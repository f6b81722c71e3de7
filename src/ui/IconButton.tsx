import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { Tone } from './Text';
import { useColors } from './theme';
import { radius, size as sizes } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  plain: { ground: null, tone: 'text' },
  tonal: { ground: 'tonal', tone: 'text' },
  /** A mode that is switched on. */
  on: { ground: 'accentSoft', tone: 'accent' },
  primary: { ground: 'accentFill', tone: 'onAccentFill' },
} as const;

interface Props extends Omit<TouchableProps, 'children' | 'solid'> {
  icon: LucideIcon;
  kind?: keyof typeof KINDS;
  /** The diameter. */
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

export function IconButton({
  icon,
  kind = 'plain',
  size = sizes.target,
  tone,
  filled,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  const look = KINDS[kind];
  return (
    <Touchable
      solid={look.ground !== null}
      style={[
        styles.button,
        { width: size, height: size },
        look.ground && { backgroundColor: colors[look.ground] },
        style,
      ]}
      {...rest}
    >
      <Icon icon={icon} size={Math.round(size * 0.46)} tone={tone ?? look.tone} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
