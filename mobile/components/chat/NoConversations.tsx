import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/i18n';

export function NoConversations({ search }: { search: string }): ReactNode {
  if (search.trim())
    return <EmptyState icon="search-outline" title={t('common.noMatches')} message={t('chat.noMatchesHelp')} />;
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('chat.emptyTitle')}
      message={t('chat.emptyHelp')}
      action={{ label: t('chat.findPeople'), onPress: () => router.navigate('/network') }}
    />
  );
}
