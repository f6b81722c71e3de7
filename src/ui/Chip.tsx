import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, size, space } from './tokens';
import { Touchable } from './Touchable';

/** A small pill inside a target of full height. */
export function Chip({ label, onPress }: { label: string; onPress: () => void }) {
  const colors = useColors();
  return (
    <Touchable solid label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors.tonal }]}>
        <Text variant="label" numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: radius.round },
});
