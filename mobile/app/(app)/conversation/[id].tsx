import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { Thread } from '@/components/chat/Thread';
import { FailedState } from '@/components/ui/EmptyState';
import { SlimHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useChat } from '@/contexts/ChatScope';
import { useConversation } from '@/hooks/chat/useConversations';
import { t } from '@/i18n';
import { failedWith } from '@/services/api/failure';

export default function ThreadRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, isFetching, refetch } = useConversation(id);
  const chat = useChat();
  const isGone = failedWith(error, 'not_found');
  useEffect(() => {
    if (isGone) chat.forget(id);
  }, [chat, id, isGone]);

  if (data && !isGone) return <Thread key={id} conversation={data} isFetching={isFetching} />;
  return (
    <Screen>
      <SlimHeader title={t('common.tabs.messages')} />
      {error ? <FailedState error={error} onRetry={refetch} /> : <Skeleton shape="people" />}
    </Screen>
  );
}
