import type { ReactNode } from 'react';
import { type StyleProp, Text, type TextProps, type TextStyle } from 'react-native';

type Shared =
  | 'aria-hidden'
  | 'allowFontScaling'
  | 'children'
  | 'className'
  | 'maxFontSizeMultiplier'
  | 'numberOfLines'
  | 'selectable'
  | 'testID';

/** As much of React Native's text as the web twin supports. */
export interface LettersProps extends Pick<TextProps, Shared> {
  role?: 'heading' | 'alert' | 'status';
  'aria-level'?: number;
  /** Letters that are only a picture, such as initials: no part of a label, and never copied. */
  drawn?: string;
  style?: StyleProp<Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'> & { color?: string }>;
}

export function Letters({ drawn, children, ...props }: LettersProps): ReactNode {
  return <Text {...props}>{drawn ?? children}</Text>;
}
