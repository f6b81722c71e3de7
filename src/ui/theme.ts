import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { palettes, size, type Palette } from './tokens';

export const PaletteContext = createContext<Palette>(palettes.light);

export function useColors(): Palette {
  return use(PaletteContext);
}

export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= size.wideWindow && height >= size.shortWindow;
}

/** A phone on its side. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < size.shortWindow && width > height * 1.5;
}
