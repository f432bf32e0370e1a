import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LettersProps } from './Letters';

/** A bare span, styled in `index.html`. Text is half of all that a screen mounts, and react-native-web's is slow. */
export function Letters(props: LettersProps): ReactNode {
  const { role, drawn, numberOfLines: lines, className = '' } = props;
  const style = StyleSheet.flatten(props.style);
  return (
    <span
      dir="auto"
      role={role}
      aria-level={role === 'heading' ? (props['aria-level'] ?? 1) : undefined}
      aria-hidden={props['aria-hidden']}
      data-testid={props.testID}
      data-drawn={drawn}
      className={`letters ${!lines ? '' : lines === 1 ? 'one-line' : 'some-lines'} ${className}`}
      style={{
        ...style,
        lineHeight: style?.lineHeight && `${style.lineHeight}px`,
        WebkitLineClamp: lines,
        userSelect: props.selectable ? 'text' : undefined,
      }}
    >
      {props.children}
    </span>
  );
}
