import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { palettes, size, type Palette } from './tokens';

export const PaletteContext = createContext<Palette>(palettes.light);

export function useColors(): Palette {
  return use(PaletteContext);
}

export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= size.wideWindow && height >= size.wideWindow / 2;
}
