import { StyleSheet, View } from 'react-native';
import { examplesFor } from '../../core/voice/grammar/examples';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useApp } from '../appContext';

/** "What can I say?", in the listener's language where the grammar has it. */
export function CommandList() {
  const { language } = useApp().voice;
  const own = examplesFor(language);
  const english = examplesFor('en');
  const isTranslated = own[0]?.examples[0] !== english[0]?.examples[0];
  return (
    <View style={styles.list}>
      {isTranslated && <Examples examples={own.flatMap(({ examples }) => examples)} />}
      {isTranslated && <Text tone="secondary">{strings.voice.englishToo}</Text>}
      {english.map(({ topic, examples }) => (
        <View key={topic} style={styles.topic}>
          <Text variant="label" tone="accent" heading={3}>
            {strings.voice.topics[topic]}
          </Text>
          <Examples examples={examples} />
        </View>
      ))}
    </View>
  );
}

function Examples({ examples }: { examples: string[] }) {
  const colors = useColors();
  return (
    <View role="list" style={styles.examples}>
      {examples.map((example) => (
        <View
          key={example}
          role="listitem"
          style={[styles.example, { backgroundColor: colors.tonal }]}
        >
          <Text variant="detail">{`“${example}”`}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.margin },
  topic: { gap: space.sm },
  examples: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  example: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
});
