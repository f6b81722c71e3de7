import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { radius, size } from './tokens';
import { Touchable } from './Touchable';

/** Every row has one, so its dots are plain views: a drawn icon slows scrolling. */
export function MoreButton({ label, onPress }: { label: string; onPress: () => void }) {
  const dot = <View style={[styles.dot, { backgroundColor: useColors().secondary }]} />;
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      {dot}
      {dot}
      {dot}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  dot: { width: 4, height: 4, borderRadius: radius.round },
});
