import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from './theme';

const MARKS = 48;

function marks(radius: number, from: number, to: number): string {
  // The marks of a large ring grow with it.
  const reach = Math.max(8, radius / 7);
  let path = '';
  for (let mark = from; mark < to; mark++) {
    const angle = (mark / MARKS) * 2 * Math.PI;
    const at = (distance: number) =>
      `${(radius + distance * Math.sin(angle)).toFixed(2)} ${(radius - distance * Math.cos(angle)).toFixed(2)}`;
    path += `M${at(radius - reach)}L${at(radius - (mark % 4 === 0 ? 1 : reach * 0.6))}`;
  }
  return path;
}

interface Props {
  size: number;
  /** The share of the marks that is lit, clockwise from the top. */
  lit?: number;
  /** The colour of unlit marks, on a ground that is not the theme's. */
  ink?: string;
  children?: ReactNode;
}

/** The ring of marks around a tuning knob. */
export function DialRing({ size, lit = 0, ink, children }: Props) {
  const colors = useColors();
  const litMarks = Math.round(lit * MARKS);
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.marks}>
        <Svg width={size} height={size} strokeLinecap="round">
          <Path
            d={marks(size / 2, litMarks, MARKS)}
            stroke={ink ?? colors.tick}
            strokeWidth={1.25}
          />
          <Path d={marks(size / 2, 0, litMarks)} stroke={colors.accent} strokeWidth={2} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  marks: { position: 'absolute', pointerEvents: 'none' },
});
