import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from './tokens';

/** The line at the top of a page: a title with icon buttons at either end. */
export function TitleBar({ children }: { children: ReactNode }) {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
});
