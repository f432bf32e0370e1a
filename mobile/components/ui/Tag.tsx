import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A label that cannot be tapped. */
export function Tag({ label, highlighted }: { label: string; highlighted?: boolean }): ReactNode {
  return (
    <View className={`max-w-full self-start rounded-xl px-2.5 py-1 ${highlighted ? 'bg-tint' : 'bg-sunken'}`}>
      <Text variant="label" tone={highlighted ? 'accent' : 'muted'}>
        {label}
      </Text>
    </View>
  );
}

export function Tags({
  labels,
  highlighted = [],
}: {
  labels: readonly string[];
  highlighted?: readonly string[];
}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {labels.map((label) => (
        <Tag key={label} label={label} highlighted={highlighted.includes(label)} />
      ))}
    </View>
  );
}
