import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { type Tone, usePalette } from '@/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  filled: { box: 'bg-accent', tone: 'on-accent' },
  outlined: { box: 'border border-accent', tone: 'accent' },
  quiet: { box: 'border border-line bg-card', tone: 'muted' },
  plain: { box: '', tone: 'accent' },
  danger: { box: 'bg-badge', tone: 'on-header' },
} satisfies Record<string, { box: string; tone: Tone }>;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  kind?: keyof typeof KINDS;
  /** A pill for rows and cards. */
  small?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say enough. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'filled',
  small,
  icon,
  busy,
  disabled,
  spokenLabel,
  className = '',
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { box, tone } = KINDS[kind];
  const shape = small ? 'min-h-11 rounded-full px-3.5 py-1' : 'min-h-[54px] rounded-[14px] px-4 py-2';
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 active:opacity-70 ${shape} ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={small ? 16 : 20} tone={tone} />
      )}
      <Text variant={small ? 'action' : 'subheading'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
