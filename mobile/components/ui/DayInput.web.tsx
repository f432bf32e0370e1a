import type { ReactNode, SyntheticEvent } from 'react';
import { useColorScheme } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import type { DayInputProps } from './DayInput';

/** A browser reports a half-typed date as empty. This stands in for it, so that the form refuses it. */
const HALF_TYPED = 'half-typed';

export function DayInput({ label, value, min, max, onChange }: DayInputProps): ReactNode {
  const { ink, muted } = usePalette();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  function report({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    const typed = input.validity.badInput ? HALF_TYPED : input.value || null;
    if (typed !== value) onChange(typed);
  }

  return (
    <input
      type="date"
      aria-label={label}
      value={value === HALF_TYPED ? '' : (value ?? '')}
      min={min}
      max={max}
      onChange={report}
      onBlur={report}
      className="min-h-[54px] min-w-0 flex-1 bg-transparent pr-2.5 font-body text-[16px] outline-none"
      style={{ color: value ? ink : muted, colorScheme }}
    />
  );
}
