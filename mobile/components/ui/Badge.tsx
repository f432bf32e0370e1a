import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { Text } from './Text';

/** A control's label for screen readers, with the count that its badge shows. */
export function labelWithCount(label: string, count = 0): string {
  return count > 0 ? t('common.withCount', { label, count }) : label;
}

export function Badge({ count = 0, className = '' }: { count?: number; className?: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={`min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-badge px-1 ${className}`}
    >
      <Text variant="count" tone="on-header" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
