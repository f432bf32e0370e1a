import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { chatApi, type Conversation, type ConversationsQuery } from '@textile/contract';
import { useDebounce } from 'use-debounce';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { call } from '@/services/api/client';
import { conversationKey, findListed, LISTS_KEY } from '@/services/chat/conversationCache';

export function useConversations(search: string, only?: ConversationsQuery['only']): PagedQuery<Conversation> {
  const [q] = useDebounce(search.trim() || undefined, 250);
  const options = { keep: q ? undefined : 3, holdPrevious: true };
  return usePagedQuery(LISTS_KEY, chatApi.conversations, { query: { q, only } }, options);
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  const cache = useQueryClient();
  return useQuery({
    queryKey: conversationKey(id),
    queryFn: () => call(chatApi.conversation, { params: { id } }),
    initialData: () => findListed(cache, id),
    meta: { keep: true },
  });
}
