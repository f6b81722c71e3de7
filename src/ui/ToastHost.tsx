import { useEffect, useId } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from './Text';
import { PaletteContext, useColors } from './theme';
import { dismissToast, registerToastHost, toastStore, type ShownToast } from './toasts';
import { palettes, radius, size, space } from './tokens';
import { Button } from './Button';

/** Shows toasts at a distance from one edge of its parent. */
export function ToastHost(edge: { top: number } | { bottom: number }) {
  const host = useId();
  useEffect(() => registerToastHost(host), [host]);
  const toasts = useStore(toastStore, (state) =>
    state.hosts.at(-1) === host ? state.toasts : null,
  );
  const inverse = useColors() === palettes.dark ? palettes.light : palettes.dark;
  return (
    <View role="status" aria-live="polite" style={[styles.host, edge]}>
      <PaletteContext value={inverse}>
        {toasts?.map((toast) => (
          <ToastCard key={toast.id} {...toast} />
        ))}
      </PaletteContext>
    </View>
  );
}

function ToastCard({ id, text, action, endsAt }: ShownToast) {
  const colors = useColors();

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => dismissToast(id), endsAt - Date.now());
    return () => clearTimeout(timer);
  }, [id, text, endsAt]);

  return (
    <View style={[styles.card, { backgroundColor: colors.raised }]}>
      <View style={styles.words}>
        <Text variant="detail" numberOfLines={5} style={styles.sentence}>
          {text}
        </Text>
      </View>
      {action && (
        <Button
          kind="quiet"
          label={action.label}
          onPress={() => {
            dismissToast(id);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  // Presses pass through the words, so a toast never blocks the control beneath it.
  card: {
    maxWidth: '100%',
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    pointerEvents: 'box-none',
  },
  // A right-to-left name at its start must not turn the sentence round.
  sentence: { writingDirection: 'ltr' },
  words: { flexShrink: 1, maxWidth: 480, padding: space.md, pointerEvents: 'none' },
});
