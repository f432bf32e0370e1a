import { type ReactNode, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Slides its content up into place when it appears. */
export function Rising({ style, children }: { style?: ViewStyle; children: ReactNode }): ReactNode {
  const offset = useSharedValue(32);
  useEffect(() => offset.set(withTiming(0, { duration: 160 })), [offset]);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, rise]}>{children}</Animated.View>;
}
