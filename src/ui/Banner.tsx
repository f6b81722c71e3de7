import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, size, space } from './tokens';

interface Props {
  icon: LucideIcon;
  text: string;
  action: { label: string; onPress: () => void };
}

/** Something that stays wrong until the listener acts. It brings its own margins. */
export function Banner({ icon, text, action }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors.accentSoft }]}>
      <View style={styles.message}>
        <Icon icon={icon} size={20} tone="accent" />
        <Text variant="detail" style={styles.text}>
          {text}
        </Text>
      </View>
      <Button kind="quiet" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    maxWidth: size.column - space.margin * 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: space.margin,
    marginVertical: space.xs,
    padding: space.xs,
    borderRadius: radius.md,
  },
  message: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
