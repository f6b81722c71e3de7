import { StyleSheet, View } from 'react-native';
import { Section } from '../../ui/Section';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

export function KeyboardSection() {
  const { tonal } = useColors();
  return (
    <Section title={strings.settings.keyboard}>
      <View role="list" style={styles.list}>
        {Object.entries(strings.settings.keys).map(([key, effect]) => (
          <View key={key} role="listitem" style={styles.shortcut}>
            <Text variant="label" centered style={[styles.key, { backgroundColor: tonal }]}>
              {key}
            </Text>
            <Text tone="secondary" style={styles.effect}>
              {effect}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingHorizontal: space.margin },
  shortcut: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  key: { minWidth: 64, padding: space.xs, borderRadius: radius.sm },
  effect: { flex: 1 },
});
