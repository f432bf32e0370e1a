import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

export function Initials({ letters, ...props }: TextProps & { letters: string }): ReactNode {
  return <Text {...props}>{letters}</Text>;
}
