import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';
import type { PlaybackContext } from '../../core/playback/context';
import { Button } from '../../ui/Button';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useApp } from '../appContext';

/** The line above a Library list: how long it is and, for songs, how to play them all. */
export function ListSummary({ text, context }: { text: string; context?: PlaybackContext }) {
  const { actions, notices } = useApp();
  const play = (list: PlaybackContext, shuffle: boolean) =>
    notices.watch(actions.playCollection(list, { shuffle }));
  return (
    <View style={styles.summary}>
      <Text variant="detail" tone="secondary" style={styles.text}>
        {text}
      </Text>
      {context && (
        <>
          <Button
            kind="quiet"
            icon={Play}
            filledIcon
            label={strings.common.playAll}
            onPress={() => play(context, false)}
          />
          <Button
            kind="quiet"
            icon={Shuffle}
            label={strings.common.shuffle}
            onPress={() => play(context, true)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingLeft: space.margin,
    paddingRight: space.sm,
  },
  text: { flexGrow: 1 },
});
