import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CARD_PADDING } from './CoverCard';
import { useIsWide } from './theme';
import { space } from './tokens';

/** Cards in a line that is swiped. A wide window wraps them, since a mouse cannot swipe. */
export function Shelf({ children }: { children: ReactNode }) {
  if (useIsWide()) return <View style={[styles.line, styles.wrapped]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.margin - CARD_PADDING },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
