import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  info: { box: 'bg-tint', tone: 'ink', icon: 'information-circle-outline' },
  warning: { box: 'bg-warning-tint', tone: 'warning', icon: 'warning-outline' },
  problem: { box: 'border border-danger/40 bg-danger-tint', tone: 'danger', icon: 'alert-circle-outline' },
} satisfies Record<string, { box: string; tone: Tone; icon: IconName }>;

interface NoticeProps {
  message: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  className?: string;
}

/** An inline message. */
export function Notice({ message, kind = 'info', icon, className = '' }: NoticeProps): ReactNode {
  const { box, tone, icon: usualIcon } = KINDS[kind];
  return (
    <View
      role={kind === 'problem' ? 'alert' : 'status'}
      className={`flex-row items-center gap-2.5 rounded-xl px-3.5 py-2.5 ${box} ${className}`}
    >
      <Icon name={icon ?? usualIcon} size={18} tone={tone} />
      <Text variant="label" tone={tone} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
