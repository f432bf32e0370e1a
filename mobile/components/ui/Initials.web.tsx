import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

/** Drawn by the style sheet. As text, they would count as the start of every row's label, and be copied with it. */
export function Initials({ letters, ...props }: TextProps & { letters: string }): ReactNode {
  return <Text {...props} {...{ dataSet: { initials: letters } }} />;
}
