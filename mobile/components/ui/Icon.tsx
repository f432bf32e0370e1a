import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { type Tone, usePalette } from '@/theme/usePalette';
import { Letters } from './Letters';

/** Write each name whole: the web build keeps only the glyphs that it finds in the source. */
export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({ name, size = 20, tone = 'muted' }: { name: IconName; size?: number; tone?: Tone }): ReactNode {
  const palette = usePalette();
  return (
    <Letters
      aria-hidden
      allowFontScaling={false}
      drawn={String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
      style={{ fontFamily: Ionicons.getFontFamily(), fontSize: size, color: palette[tone] }}
    />
  );
}
