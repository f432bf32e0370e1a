import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Tone } from '@/theme/usePalette';
import { Badge, labelWithCount } from './Badge';
import { Icon, type IconName } from './Icon';

const KINDS = {
  plain: { box: '', tone: 'muted' },
  header: { box: 'bg-on-header/20', tone: 'on-header' },
  card: { box: 'border border-line bg-card', tone: 'ink' },
  filled: { box: 'bg-accent', tone: 'on-accent' },
} satisfies Record<string, { box: string; tone: Tone }>;

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  kind?: keyof typeof KINDS;
  count?: number;
  disabled?: boolean;
}

/** A 40 px circle in a 44 px target. */
export function RoundButton({ icon, label, onPress, kind = 'plain', count, disabled }: RoundButtonProps): ReactNode {
  const { box, tone } = KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={labelWithCount(label, count)}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${disabled ? 'opacity-50' : ''}`}
    >
      <View className={`h-10 w-10 items-center justify-center rounded-full ${box}`}>
        <Icon name={icon} size={21} tone={tone} />
      </View>
      <Badge count={count} className="absolute right-0 top-0" />
    </Pressable>
  );
}
