import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FactProps {
  icon: IconName;
  text: string;
  lines?: number;
  /** Stresses a fact that the viewer shares. */
  matches?: boolean;
}

export function Fact({ icon, text, lines, matches }: FactProps): ReactNode {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={16} tone="accent" />
      <Text
        variant={matches ? 'label' : 'detail'}
        tone={matches ? 'accent' : 'muted'}
        numberOfLines={lines}
        className="flex-1 text-left"
      >
        {text}
      </Text>
    </View>
  );
}
