import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { size, space } from '../../ui/tokens';

export function Waiting({ label }: { label: string }) {
  const colors = useColors();
  return (
    <View role="status" style={styles.line}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="detail" tone="secondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
