import { useColorScheme } from 'react-native';
import palettes from './palette.json';

export type Palette = typeof palettes.light;
export type Tone = keyof Palette;

/** The colours of the system's theme, for what a class name cannot reach. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
