import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { strings } from './strings';
import { Text } from './Text';
import { space } from './tokens';

interface Props {
  title: string;
  message?: string;
  /** Without it the dialog only informs, and has a single Close button. */
  confirm?: { label: string; onPress: () => void; destructive?: boolean; disabled?: boolean };
  onClose: () => void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, message, confirm, onClose, children }: Props) {
  return (
    <Overlay label={title} placement="center" onClose={onClose} style={styles.dialog}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        {message ? <Text tone="secondary">{message}</Text> : null}
        {children}
        <View style={styles.buttons}>
          <Button
            label={confirm ? strings.common.cancel : strings.common.close}
            onPress={onClose}
          />
          {confirm && (
            <Button
              kind={confirm.destructive ? 'danger' : 'primary'}
              label={confirm.label}
              disabled={confirm.disabled}
              onPress={confirm.onPress}
            />
          )}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: 420 },
  content: { padding: space.xl, gap: space.md },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginTop: space.sm,
  },
});
