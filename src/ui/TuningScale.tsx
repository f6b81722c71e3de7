import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from './theme';
import { radius } from './tokens';

const HEIGHT = 28;
const MARKS = 40;

function marks(from: number, to: number): string {
  let path = '';
  for (let mark = from; mark < to; mark++) {
    const reach = mark % 5 === 0 ? 7 : 3;
    path += `M${mark} ${HEIGHT / 2 - reach}v${reach * 2}`;
  }
  return path;
}

/** Progress from 0 to 1, as the needle on a radio's scale. It is decoration. */
export function TuningScale({ share }: { share: number }) {
  const colors = useColors();
  const at = Math.min(1, Math.max(0, share || 0));
  const lit = Math.ceil(at * MARKS);
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`-0.25 0 ${MARKS + 0.5} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={marks(lit, MARKS + 1)} stroke={colors.tick} strokeWidth={1.25} {...UNSTRETCHED} />
        <Path d={marks(0, lit)} stroke={colors.accent} strokeWidth={2} {...UNSTRETCHED} />
      </Svg>
      <View style={[styles.needle, { left: `${at * 99}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const UNSTRETCHED = { vectorEffect: 'non-scaling-stroke' } as const;

const styles = StyleSheet.create({
  needle: { position: 'absolute', width: 4, height: HEIGHT, borderRadius: radius.round },
});
