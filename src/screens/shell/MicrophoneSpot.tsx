import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DialRing } from '../../ui/DialRing';
import { space } from '../../ui/tokens';

/** The button's diameter, and the corner that has to be kept clear for it. */
export const MICROPHONE = { button: 60, height: 92, width: 104 };

/** The bottom right corner of the window: the thumb finds the microphone there on every page. */
export function MicrophoneSpot({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.spot, { right: insets.right + space.md, bottom: insets.bottom + 5 }]}>
      <DialRing size={82}>{children}</DialRing>
    </View>
  );
}

const styles = StyleSheet.create({ spot: { position: 'absolute', zIndex: 2 } });
