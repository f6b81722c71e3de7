import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** A covered page stays mounted, and in a browser the Tab key would still wander into it. */
export function Page({ children }: { children: ReactNode }) {
  const inert = !useIsFocused();
  return (
    <View style={styles.page} {...(Platform.OS === 'web' && { inert })}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
