import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { loadAsync } from 'expo-font';
import { Platform, type TextStyle } from 'react-native';
import type { FontWeight } from './tokens';

const files = { Outfit_400Regular, Outfit_500Medium, Outfit_600SemiBold };

// Outfit is Latin only. Phones fall back to the system's type by themselves.
const face = (name: keyof typeof files): TextStyle => ({
  fontFamily: Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name,
});

export const fonts: Record<FontWeight, TextStyle> = {
  regular: face('Outfit_400Regular'),
  medium: face('Outfit_500Medium'),
  semibold: face('Outfit_600SemiBold'),
};

/** Never rejects: without its typeface the app still works, in the system's. */
export function loadFonts(): Promise<void> {
  return loadAsync(files).catch(() => undefined);
}
