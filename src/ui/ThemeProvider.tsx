import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaletteContext } from './theme';
import { palettes } from './tokens';

/** Follows the system's light or dark setting. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return (
    <PaletteContext value={palette}>
      <StatusBar style="auto" />
      {children}
    </PaletteContext>
  );
}
