import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { strings } from './strings';
import { Text } from './Text';
import { useIsWide } from './theme';
import { space } from './tokens';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Takes most of the height and leaves scrolling to the child, for a list. */
  tall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. It rises from the bottom, or is centred in a wide window. */
export function Sheet({ title, subtitle, leading, tall, onClose, children }: Props) {
  const placement = useIsWide() ? 'center' : 'bottom';
  return (
    <Overlay
      label={title}
      placement={placement}
      onClose={onClose}
      style={[styles.sheet, tall && styles.tall]}
    >
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <Text variant="heading" heading={2} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" tone="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton icon={X} tone="secondary" label={strings.common.close} onPress={onClose} />
      </View>
      {tall ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { maxWidth: 520 },
  tall: { height: '88%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.lg,
    paddingBottom: space.sm,
    paddingLeft: space.margin,
    paddingRight: space.sm,
  },
  titles: { flex: 1 },
  content: { paddingBottom: space.lg },
});
