import { StyleSheet, View } from 'react-native';
import type { Genre } from '../../core/library/groups';
import { DialRing } from '../../ui/DialRing';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { tileFor } from '../../ui/tile';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useGo } from '../shell/useGo';

/** In the colours that the genre's own page has. */
export function GenreTile({ genre: { id, name, trackCount } }: { genre: Genre }) {
  const go = useGo();
  const { ground, ink } = tileFor(name);
  const songs = strings.common.songs(trackCount);
  return (
    <Touchable
      solid
      label={`${name}, ${songs}`}
      onPress={() => go.detail('Genre', id)}
      style={styles.target}
    >
      <View style={[styles.tile, { backgroundColor: ground }]}>
        <View style={styles.dial}>
          <DialRing size={96} ink={ink} />
        </View>
        <Text variant="row" numberOfLines={2} style={{ color: ink }}>
          {name}
        </Text>
        <Text variant="detail" style={{ color: ink }}>
          {songs}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The ring of the focus lies outside, where the tile's colour cannot hide it.
  target: { flexGrow: 1, borderRadius: radius.md, outlineOffset: 2 },
  tile: {
    flexGrow: 1,
    minHeight: 92,
    justifyContent: 'space-between',
    padding: space.md,
    overflow: 'hidden',
    borderRadius: radius.md,
  },
  dial: { position: 'absolute', right: -space.xxl, bottom: -56, opacity: 0.5 },
});
