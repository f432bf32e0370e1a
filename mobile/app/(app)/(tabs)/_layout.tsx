import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { MainTabs } from '@/components/shell/MainTabs';
import { FLOATING_TABS_HEIGHT } from '@/components/ui/FloatingTabs';
import { FloatingHeight } from '@/components/ui/Screen';

export default function FiveTabs(): ReactNode {
  return (
    <FloatingHeight value={FLOATING_TABS_HEIGHT}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabs {...props} />} />
    </FloatingHeight>
  );
}
