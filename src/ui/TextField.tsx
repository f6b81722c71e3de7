import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { fonts } from './fonts';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, space, typeScale } from './tokens';

interface Props extends Omit<ComponentProps<typeof TextInput>, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** For a field whose icon and placeholder already say what it is. */
  hideLabel?: boolean;
  error?: string | null;
  icon?: LucideIcon;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  error,
  icon,
  trailing,
  selectTextOnFocus,
  ...input
}: Props) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const borderColor = error ? colors.danger : focused ? colors.accent : colors.tonal;
  const isWeb = Platform.OS === 'web';
  const onFocus = ({ target }: { target: unknown }) => {
    setFocused(true);
    // react-native-web selects a moment later, so that the first letters typed are overwritten.
    if (selectTextOnFocus && isWeb && target instanceof HTMLInputElement) target.select();
  };
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" tone="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, { backgroundColor: colors.tonal, borderColor }]}>
        {icon && <Icon icon={icon} size={20} tone="secondary" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          selectTextOnFocus={selectTextOnFocus && !isWeb}
          onFocus={onFocus}
          onBlur={() => setFocused(false)}
          style={[styles.input, fonts.regular, { color: colors.text }]}
          {...input}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="detail" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderWidth: 2,
  },
  // The box's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingRight: space.md,
    fontSize: typeScale.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
