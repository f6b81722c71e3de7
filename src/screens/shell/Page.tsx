import { useIsFocused } from '@react-navigation/native';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { usePageFocus } from '../../ui/focus';
import { PageShownContext } from '../../ui/pageShown';

/** A covered page stays mounted, and in a browser the Tab key would still wander into it. */
export function Page({ children }: { children: ReactNode }) {
  const shown = useIsFocused();
  const page = useRef<ComponentRef<typeof View>>(null);
  usePageFocus(page, shown);
  return (
    <View
      ref={page}
      style={styles.page}
      {...(Platform.OS === 'web' && { inert: !shown, tabIndex: -1 })}
    >
      <PageShownContext value={shown}>{children}</PageShownContext>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
