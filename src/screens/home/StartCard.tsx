import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, size, space } from '../../ui/tokens';
import { TuningScale } from '../../ui/TuningScale';
import { useApp } from '../appContext';
import { SONGS } from '../library/contexts';

/** In Continue Listening's place until something has been played. */
export function StartCard({ songCount }: { songCount: number }) {
  const { actions, notices } = useApp();
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.raised }]}>
      <View>
        <Text variant="title">{strings.home.ready(songCount)}</Text>
        <Text tone="secondary">{strings.home.startHint}</Text>
      </View>
      <TuningScale share={0} />
      <Button
        kind="primary"
        icon={Shuffle}
        label={strings.home.shuffleAll}
        onPress={() => notices.watch(actions.playCollection(SONGS, { shuffle: true }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: size.column,
    gap: space.lg,
    marginHorizontal: space.margin,
    padding: space.margin,
    borderRadius: radius.xl,
  },
});
