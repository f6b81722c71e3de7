import { ScrollView, StyleSheet, View } from 'react-native';
import { fonts } from '../../ui/fonts';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useColors, useIsWide } from '../../ui/theme';
import { radius, size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { SEGMENTS, type Segment } from '../shell/routes';

const TICKS = [-3, -2, -1, 0, 1, 2, 3];

/** The six lists as stations along a scale, with the needle on the one that is shown. */
export function SegmentBar(props: { current: Segment; onChoose: (segment: Segment) => void }) {
  const colors = useColors();
  const wide = useIsWide();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.stations}>
        {SEGMENTS.map((segment) => {
          const selected = segment === props.current;
          return (
            <Touchable
              key={segment}
              role="tab"
              aria-selected={selected}
              label={strings.browse.segments[segment]}
              onPress={() => props.onChoose(segment)}
              style={styles.station}
            >
              <Text
                variant={wide ? 'row' : 'detail'}
                tone={selected ? 'text' : 'secondary'}
                style={[styles.name, selected ? fonts.semibold : fonts.medium]}
              >
                {strings.browse.segments[segment]}
              </Text>
              <View style={styles.scale}>
                {TICKS.map((tick) => (
                  <View key={tick} style={styles.step}>
                    <View
                      style={
                        tick === 0 && selected
                          ? [styles.needle, { backgroundColor: colors.accent }]
                          : { width: 1, height: tick === 0 ? 8 : 4, backgroundColor: colors.tick }
                      }
                    />
                  </View>
                ))}
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, maxWidth: size.column },
  content: { flexGrow: 1, paddingHorizontal: space.md },
  stations: { flexGrow: 1, flexDirection: 'row' },
  station: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.sm,
  },
  name: { paddingHorizontal: space.xs, letterSpacing: 0 },
  scale: { alignSelf: 'stretch', height: 16, flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  needle: { width: 4, height: 16, borderRadius: radius.round },
});
