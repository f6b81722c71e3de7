import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { fonts } from './fonts';
import { useColors } from './theme';
import { typeScale, type TextVariant } from './tokens';

export type Tone = 'text' | 'secondary' | 'accent' | 'danger' | 'onAccentFill' | 'background';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
  /** Figures of equal width, for times. */
  tabular?: boolean;
  /** Marks the text as a heading of this level. */
  heading?: 1 | 2 | 3;
}

function textStyle(variant: TextVariant): TextStyle {
  const { weight, ...metrics } = typeScale[variant];
  // Right-to-left titles keep their own direction but line up with their neighbours.
  return { ...metrics, ...fonts[weight], textAlign: 'left' };
}

const variants = StyleSheet.create(
  Object.fromEntries(
    Object.keys(typeScale).map((variant) => [variant, textStyle(variant as TextVariant)]),
  ),
);

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  tabular,
  heading,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        variants[variant],
        { color: colors[tone] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
