import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Card({ children, className = '' }: { children: ReactNode; className?: string }): ReactNode {
  return <View className={`gap-3 rounded-2xl border border-line bg-card p-4 ${className}`}>{children}</View>;
}

/** A card with a title, and perhaps a button beside it. */
export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Card>
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" aria-level={2} variant="subheading" className="shrink">
          {title}
        </Text>
        {action && <View className="-my-3 -mr-2">{action}</View>}
      </View>
      {children}
    </Card>
  );
}
