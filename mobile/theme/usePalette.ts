import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import palettes from './palette.json';

type Palette = typeof palettes.light;
export type Tone = keyof Palette;

/** Filled once, at the root, so that every text and icon need not listen to the system. */
export const PaletteContext = createContext<Palette>(palettes.light);

export function useSystemPalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}

/** The colours of the system's theme, for what a class name cannot reach. */
export function usePalette(): Palette {
  return use(PaletteContext);
}
