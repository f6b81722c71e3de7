import { StyleSheet } from 'react-native';
import type { Track } from '../../core/library/track';
import { SpotifyMark } from '../../ui/SpotifyMark';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { radius, size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useApp } from '../appContext';

/** A streaming track's source badge, which is also the link back that Spotify's terms require. */
export function SpotifyAttribution({ track }: { track: Pick<Track, 'link'> }) {
  const { spotify, device, notices } = useApp();
  return (
    <Touchable
      role="link"
      label={strings.spotify.listenOn}
      onPress={() => notices.watch(device.openUrl(track.link ?? spotify.appAddress))}
      style={styles.link}
    >
      <SpotifyMark />
      <Text variant="detail" tone="secondary">
        {strings.spotify.listenOn}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: size.target,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
});
