import type { TextStyle } from 'react-native';
import type { FontWeight } from './tokens';

export const fonts: Record<FontWeight, TextStyle> = {
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
};
