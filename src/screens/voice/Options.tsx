import { StyleSheet, View } from 'react-native';
import type { Target } from '../../core/search/match';
import { Cover } from '../../ui/Cover';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useApp } from '../appContext';

function describe(option: Target) {
  if (option.kind !== 'track') {
    return { title: option.name, detail: strings.voice.kinds[option.kind], artwork: null };
  }
  const { title, artist, artwork } = option.track;
  return { title, detail: artist, artwork };
}

/** Large, numbered buttons for "Did you mean…". */
export function Options({ options }: { options: Target[] }) {
  const { voice } = useApp();
  const colors = useColors();
  return (
    <View style={styles.options}>
      {options.map((option, index) => {
        const { title, detail, artwork } = describe(option);
        return (
          <Touchable
            key={index}
            solid
            label={`${title}, ${detail}`}
            onPress={() => void voice.choose(option)}
            style={[styles.option, { backgroundColor: colors.tonal }]}
          >
            <Text variant="heading" tone="secondary" tabular aria-hidden>
              {index + 1}
            </Text>
            <Cover artwork={artwork} name={title} size={56} round={option.kind === 'artist'} />
            <View style={styles.words}>
              <Text variant="heading" numberOfLines={2}>
                {title}
              </Text>
              <Text tone="secondary" numberOfLines={1}>
                {detail}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
  },
  words: { flex: 1 },
});
