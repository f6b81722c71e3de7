import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Track } from '../../core/library/track';
import { Cover } from '../../ui/Cover';
import { space } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';

const LARGEST_COVER = 560;

/** The cover takes the room that the controls leave: above them, or beside them when sideways. */
export function Stage({ track, children }: { track: Track; children: ReactNode }) {
  const window = useWindowDimensions();
  const [room, onLayout] = useSize();
  const sideways = window.width > window.height;
  return (
    <View style={[styles.stage, sideways && styles.sideways]}>
      <View style={styles.cover} onLayout={onLayout}>
        <View style={styles.floating}>
          <Cover
            artwork={track.artwork}
            name={track.album ?? track.title}
            size={Math.min(room.width, room.height, LARGEST_COVER)}
          />
        </View>
      </View>
      <View style={[styles.controls, sideways && styles.beside]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: space.lg, paddingHorizontal: space.margin },
  sideways: { flexDirection: 'row', gap: space.xxl, paddingBottom: space.md },
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  floating: { position: 'absolute' },
  controls: { gap: space.xs },
  beside: { flex: 1, maxWidth: 560, justifyContent: 'center', marginRight: space.xxl * 2 },
});
