import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { t } from '@/i18n';
import { Card } from './Card';

export type Shape = 'people' | 'cards';

function PersonBones(): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-[52px] w-[52px] rounded-full bg-line" />
      <View className="flex-1 gap-2.5">
        <View className="h-3.5 w-1/2 rounded-full bg-line" />
        <View className="h-3 w-4/5 rounded-full bg-line" />
      </View>
    </View>
  );
}

export function Skeleton({ shape }: { shape: Shape }): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true)), [opacity]);
  const shimmer = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={shimmer}>
      <View className={shape === 'people' ? 'gap-6 p-4' : 'gap-3 p-4'}>
        {[0, 1, 2, 3].map((row) =>
          shape === 'people' ? (
            <PersonBones key={row} />
          ) : (
            <Card key={row}>
              <PersonBones />
              <View className="h-12 rounded-xl bg-line" />
            </Card>
          ),
        )}
      </View>
    </Animated.View>
  );
}
