import { useQuery } from '@tanstack/react-query';
import { chatApi } from '@textile/contract';
import { call } from '@/services/api/client';
import { UNREAD_TOTAL_KEY } from '@/services/chat/conversationCache';

export function useUnreadTotal(): number {
  const { data } = useQuery({ queryKey: UNREAD_TOTAL_KEY, queryFn: () => call(chatApi.unread), meta: { keep: true } });
  return data?.total ?? 0;
}
