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
import { size, space } from '../../ui/tokens';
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
  /** Between the title and the subtitle. */
  byline?: ReactNode;
}

const LARGEST_COVER = 232;
const COMPACT_COVER = 112;
const LONG_TITLE = 24;

/** The top of a collection's page, with Play all and Shuffle. */
export function CollectionHeader(props: CollectionHeaderProps) {
  const { kind, title, subtitle, artwork, icon, context } = props;
  const { actions, notices } = useApp();
  const { height } = useWindowDimensions();
  const wide = useIsWide();
  // Above the title, the cover would leave a short phone no room for the first songs.
  const compact = !wide && height < size.tallWindow;
  const centered = !wide && !compact;
  const side = compact ? COMPACT_COVER : Math.round(Math.min(LARGEST_COVER, height * 0.26));
  const play = (shuffle: boolean) => notices.watch(actions.playCollection(context, { shuffle }));

  const buttons = (
    <View style={[styles.buttons, wide && styles.buttonsBeside]}>
      <Button
        kind="primary"
        icon={Play}
        filledIcon
        label={strings.common.playAll}
        onPress={() => play(false)}
        style={styles.button}
      />
      <Button
        icon={Shuffle}
        label={strings.common.shuffle}
        onPress={() => play(true)}
        style={styles.button}
      />
    </View>
  );

  return (
    <View style={styles.header}>
      <View style={[styles.top, !centered && styles.beside, wide && styles.wide]}>
        {context.type === 'artist' ? (
          <DialRing size={side}>
            <Cover round artwork={artwork} name={title} size={Math.round(side * 0.78)} />
          </DialRing>
        ) : (
          <Cover artwork={artwork} name={title} icon={icon} size={side} />
        )}
        <View style={centered ? styles.wordsBelow : styles.wordsBeside}>
          <Text
            variant={
              wide ? 'pageTitle' : compact && title.length > LONG_TITLE ? 'heading' : 'title'
            }
            heading={1}
            centered={centered}
            numberOfLines={3}
          >
            {title}
          </Text>
          {props.byline}
          <Text variant="detail" tone="secondary" centered={centered}>
            {`${kind} · ${subtitle}`}
          </Text>
          {wide && buttons}
        </View>
      </View>
      {!wide && buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.margin, paddingBottom: space.lg },
  top: { alignItems: 'center', gap: space.lg },
  beside: { flexDirection: 'row' },
  wide: { alignItems: 'flex-end', gap: space.xxl },
  wordsBelow: { alignSelf: 'stretch', alignItems: 'center' },
  wordsBeside: { flex: 1, alignItems: 'flex-start' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, marginTop: space.lg },
  buttonsBeside: { width: '100%', maxWidth: 360 },
  button: { flexGrow: 1, minWidth: 140 },
});
