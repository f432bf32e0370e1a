import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { FloatingTabs } from '@/components/ui/FloatingTabs';
import { useUnreadTotal } from '@/hooks/chat/useUnreadTotal';
import { useIncomingCount } from '@/hooks/connections/useIncomingCount';
import { t } from '@/i18n';

export function MainTabs({ state, navigation }: BottomTabBarProps): ReactNode {
  const invitations = useIncomingCount();
  const unread = useUnreadTotal();
  const tabs = [
    { route: 'index', label: t('common.tabs.home'), icon: 'home-outline', activeIcon: 'home' },
    {
      route: 'network',
      label: t('common.tabs.network'),
      icon: 'people-outline',
      activeIcon: 'people',
      count: invitations,
    },
    {
      route: 'messages',
      label: t('common.tabs.messages'),
      icon: 'chatbubbles-outline',
      activeIcon: 'chatbubbles',
      count: unread,
    },
    {
      route: 'opportunities',
      label: t('common.tabs.opportunities'),
      icon: 'briefcase-outline',
      activeIcon: 'briefcase',
    },
    { route: 'news', label: t('common.tabs.news'), icon: 'newspaper-outline', activeIcon: 'newspaper' },
  ] as const;
  const active = state.routes[state.index]?.name;
  return (
    <FloatingTabs
      tabs={tabs.map(({ route, ...tab }) => ({
        ...tab,
        isActive: route === active,
        onPress: () => navigation.navigate(route),
      }))}
    />
  );
}
