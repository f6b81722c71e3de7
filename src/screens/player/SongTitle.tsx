import Heart from 'lucide-react-native/icons/heart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import type { Track, TrackId } from '../../core/library/track';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { SpotifyAttribution } from '../spotify/SpotifyAttribution';
import { useLiveQuery } from '../useLiveQuery';

const words = strings.player;

/** The Player's title, artist, source and heart. */
export function SongTitle({ track, lines }: { track: Track; lines: number }) {
  const variant = useIsWide() ? 'pageTitle' : 'title';
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        {track.source === 'stream' ? (
          <View style={styles.link}>
            <SpotifyAttribution track={track} />
          </View>
        ) : (
          <View style={styles.source}>
            <Icon icon={Smartphone} size={14} tone="secondary" />
            <Text variant="caption" tone="secondary">
              {words.onDevice}
            </Text>
          </View>
        )}
        <Text variant={variant} heading={1} numberOfLines={lines} maxFontSizeMultiplier={1.4}>
          {track.title}
        </Text>
        <Text tone="secondary" numberOfLines={1}>
          {track.artist}
        </Text>
      </View>
      <FavoriteButton id={track.id} />
    </View>
  );
}

function FavoriteButton({ id }: { id: TrackId }) {
  const { favorites, notices } = useApp();
  const { data: on } = useLiveQuery(['favorites'], ['favorite', id], () => favorites.has(id));
  return (
    <IconButton
      icon={Heart}
      kind={on ? 'on' : 'tonal'}
      filled={on}
      label={on ? words.unfavorite : words.favorite}
      onPress={() => notices.watch(favorites.set(id, !on))}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  words: { flex: 1 },
  source: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginBottom: 2 },
  // A full-size target that takes little more room than its line.
  link: { marginVertical: -space.sm, zIndex: 1 },
});
