import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius, size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { TabRoutes } from './routes';
import { useGo } from './useGo';

const TABS: { name: keyof TabRoutes; icon: LucideIcon }[] = [
  { name: 'Home', icon: House },
  { name: 'Library', icon: Library },
  { name: 'Search', icon: Search },
];

/** Along the bottom of a phone, or down the rail of a wide window. */
export function TabBar({ current, vertical }: { current: string; vertical?: boolean }) {
  const colors = useColors();
  const go = useGo();
  return (
    <View role="tablist" style={vertical ? styles.column : styles.row}>
      {TABS.map(({ name, icon }) => {
        const selected = name === current;
        const tone = selected ? 'text' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            label={strings.pages[name]}
            onPress={() => go.tab(name)}
            style={vertical ? styles.railTab : styles.barTab}
          >
            <View
              style={[
                vertical ? styles.railNeedle : styles.barNeedle,
                selected && { backgroundColor: colors.accent },
              ]}
            />
            <Icon icon={icon} tone={selected ? 'accent' : tone} />
            <Text variant={vertical ? 'row' : 'caption'} tone={tone} maxFontSizeMultiplier={1.5}>
              {strings.pages[name]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  column: { gap: space.xs },
  barTab: {
    flex: 1,
    minHeight: size.row,
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.md,
  },
  railTab: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.md,
  },
  barNeedle: { width: 20, height: 3, marginBottom: 2, borderRadius: radius.round },
  railNeedle: { width: 3, height: 20, borderRadius: radius.round },
});
