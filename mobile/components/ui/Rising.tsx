import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

const RISE = {
  animationName: css.keyframes({ from: { transform: [{ translateY: 32 }] }, to: { transform: [{ translateY: 0 }] } }),
  animationDuration: 160,
};

/** Slides its content up into place when it appears. */
export function Rising({ style, children }: { style?: ViewStyle; children: ReactNode }): ReactNode {
  return <Animated.View style={[style, RISE]}>{children}</Animated.View>;
}
