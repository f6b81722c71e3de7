import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { strings } from './strings';
import { Text } from './Text';
import { useColors, useIsWide } from './theme';
import { radius, space } from './tokens';
import { touches } from './touches';
import { useSwipe } from './useSwipe';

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
  const wide = useIsWide();
  const { tick } = useColors();
  const { offset, handlers } = useSwipe({ down: onClose });
  return (
    <Overlay
      label={title}
      placement={wide ? 'center' : 'bottom'}
      pull={offset.y}
      toastsBelow={tall}
      onClose={onClose}
      style={[styles.sheet, tall && styles.tall]}
    >
      <View {...(!wide && handlers)} {...touches('drag')} style={styles.header}>
        {!wide && (
          <View style={styles.top}>
            <View style={[styles.handle, { backgroundColor: tick }]} />
          </View>
        )}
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
  tall: { height: '100%', maxHeight: 760 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.margin,
    paddingBottom: space.sm,
    paddingLeft: space.margin,
    paddingRight: space.sm,
  },
  top: { position: 'absolute', top: space.sm, left: 0, right: 0, alignItems: 'center' },
  handle: { width: 32, height: 4, borderRadius: radius.round, opacity: 0.6 },
  titles: { flex: 1 },
  content: { paddingBottom: space.lg },
});
