import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, labelWithCount } from './Badge';
import { Icon, type IconName } from './Icon';

export const FLOATING_TABS_HEIGHT = 76;

interface TabButton {
  label: string;
  icon: IconName;
  activeIcon: IconName;
  count?: number;
  isActive: boolean;
  onPress(): void;
}

function Tab({ label, icon, activeIcon, count, isActive, onPress }: TabButton): ReactNode {
  const pill = useAnimatedStyle(() => ({
    opacity: isActive ? 1 : 0,
    transform: [{ scale: withSpring(isActive ? 1 : 0.5, { duration: 300, dampingRatio: 0.6 }) }],
  }));
  return (
    <Pressable
      role="tab"
      aria-label={labelWithCount(label, count)}
      aria-selected={isActive}
      onPress={onPress}
      className="flex-1 items-center justify-center active:opacity-60"
    >
      <View className="h-10 w-[52px] items-center justify-center">
        <Animated.View style={[StyleSheet.absoluteFill, pill]}>
          <View className="flex-1 rounded-full bg-brand/15" />
        </Animated.View>
        <Icon name={isActive ? activeIcon : icon} size={23} tone={isActive ? 'accent' : 'muted'} />
        <Badge count={count} className="absolute -top-0.5 right-1" />
      </View>
    </Pressable>
  );
}

export function FloatingTabs({ tabs }: { tabs: readonly TabButton[] }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isGlass = Platform.OS === 'ios';
  return (
    <View
      className="absolute inset-x-5 rounded-[36px]"
      style={{ bottom: Math.max(bottom, 16), boxShadow: '0 8px 24px rgba(4, 60, 44, 0.18)' }}
    >
      <View
        role="tablist"
        className={`h-[60px] flex-row overflow-hidden rounded-[36px] border border-line px-1.5 ${isGlass ? 'bg-card/40' : 'bg-card/[0.98]'}`}
      >
        {isGlass && <BlurView intensity={90} tint="systemThinMaterial" style={StyleSheet.absoluteFill} />}
        {tabs.map((tab) => (
          <Tab key={tab.label} {...tab} />
        ))}
      </View>
    </View>
  );
}
