import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Fact({ icon, text, lines }: { icon: IconName; text: string; lines?: number }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={16} tone="accent" />
      <Text variant="detail" tone="muted" numberOfLines={lines} className="flex-1 text-left">
        {text}
      </Text>
    </View>
  );
}
