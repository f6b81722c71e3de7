import type { LucideIcon } from 'lucide-react-native';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PlaybackContext } from '../../core/playback/context';
import { Button } from '../../ui/Button';
import { Cover } from '../../ui/Cover';
import { DialRing } from '../../ui/DialRing';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useApp } from '../appContext';

export interface CollectionHeaderProps {
  /** What sort of collection it is, such as "Album". */
  kind: string;
  title: string;
  subtitle: string;
  artwork: string | null;
  /** Shown in place of initials when there is no artwork. */
  icon?: LucideIcon;
  context: PlaybackContext;
  /** There is nothing to play. */
  disabled?: boolean;
  /** Between the title and the subtitle. */
  byline?: ReactNode;
}

const LARGEST_COVER = 232;

/** The top of a collection's page, with Play all and Shuffle. */
export function CollectionHeader(props: CollectionHeaderProps) {
  const { kind, title, subtitle, artwork, icon, context, disabled } = props;
  const { actions, notices } = useApp();
  const { width, height } = useWindowDimensions();
  const beside = useIsWide() || width > height;
  const size = Math.round(Math.min(LARGEST_COVER, height * (beside ? 0.28 : 0.24)));
  const play = (shuffle: boolean) => notices.watch(actions.playCollection(context, { shuffle }));

  return (
    <View style={[styles.header, beside && styles.beside]}>
      {context.type === 'artist' ? (
        <DialRing size={size}>
          <Cover round artwork={artwork} name={title} size={size - space.xxl} />
        </DialRing>
      ) : (
        <Cover artwork={artwork} name={title} icon={icon} size={size} />
      )}
      <View style={beside ? styles.wordsBeside : styles.wordsBelow}>
        <Text
          variant={beside ? 'pageTitle' : 'title'}
          heading={1}
          centered={!beside}
          numberOfLines={3}
        >
          {title}
        </Text>
        {props.byline}
        <Text variant="detail" tone="secondary" centered={!beside}>
          {`${kind} · ${subtitle}`}
        </Text>
        <View style={styles.buttons}>
          <Button
            kind="primary"
            icon={Play}
            filledIcon
            label={strings.common.playAll}
            disabled={disabled}
            onPress={() => play(false)}
            style={styles.button}
          />
          <Button
            icon={Shuffle}
            label={strings.common.shuffle}
            disabled={disabled}
            onPress={() => play(true)}
            style={styles.button}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.margin,
    paddingBottom: space.lg,
  },
  beside: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xxl },
  wordsBelow: { alignSelf: 'stretch', alignItems: 'center' },
  wordsBeside: { flex: 1, alignItems: 'flex-start' },
  buttons: {
    width: '100%',
    maxWidth: 360,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    marginTop: space.lg,
  },
  button: { flexGrow: 1, minWidth: 140 },
});
