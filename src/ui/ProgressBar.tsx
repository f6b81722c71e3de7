import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { radius } from './tokens';

interface Props {
  /** From 0 to 1. */
  share: number;
  /** Without it the bar is decoration. */
  label?: string;
  height?: number;
}

export function ProgressBar({ share, label, height = 4 }: Props) {
  const colors = useColors();
  const percent = Math.min(100, Math.max(0, share * 100 || 0));
  return (
    <View
      {...(label === undefined
        ? { 'aria-hidden': true }
        : {
            accessible: true,
            role: 'progressbar',
            'aria-label': label,
            'aria-valuemin': 0,
            'aria-valuemax': 100,
            'aria-valuenow': Math.round(percent),
          })}
      style={[styles.track, { height, backgroundColor: colors.tonal }]}
    >
      <View style={{ width: `${percent}%`, height, backgroundColor: colors.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, overflow: 'hidden' },
});
