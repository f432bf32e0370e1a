import type { ReactNode } from 'react';
import { type Tone, usePalette } from '@/theme/usePalette';
import { Letters, type LettersProps } from './Letters';

const VARIANTS = {
  title: 'font-heavy web:font-bold text-[30px] leading-[38px]',
  heading: 'font-heavy web:font-bold text-[20px] leading-[26px]',
  subheading: 'font-heavy web:font-bold text-[16px] leading-[22px]',
  name: 'font-strong web:font-semibold text-[15px] leading-[21px]',
  unread: 'font-heavy web:font-bold text-[15px] leading-[21px]',
  body: 'font-body text-[15px] leading-[22px]',
  label: 'font-strong web:font-semibold text-[13px] leading-[18px]',
  action: 'font-heavy web:font-bold text-[13px] leading-[18px]',
  detail: 'font-body text-[13px] leading-[18px]',
  time: 'font-body text-[11px] leading-[15px]',
  count: 'font-heavy web:font-bold text-[11px] leading-[15px]',
};

interface TextProps extends LettersProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

/** `className` is for layout: size and weight come from `variant`, and colour from `tone`. */
export function Text({ variant = 'body', tone = 'ink', className = '', style, ...props }: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <Letters
      maxFontSizeMultiplier={2}
      className={`${VARIANTS[variant]} ${className}`}
      style={[{ color: palette[tone] }, style]}
      {...props}
    />
  );
}
