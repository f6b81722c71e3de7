import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialRing } from './DialRing';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsShort } from './theme';
import { space } from './tokens';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  const short = useIsShort();
  return (
    <View style={styles.state}>
      {!short && (
        <DialRing size={96}>
          <Icon icon={icon} size={32} tone="accent" />
        </DialRing>
      )}
      <View style={styles.words}>
        <Text variant="heading" centered>
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" centered>
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.margin,
    paddingVertical: space.xl,
  },
  words: { maxWidth: 340, gap: space.xs },
  buttons: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
  },
});
