import { randomUUID } from 'node:crypto';
import { InfiniteQueryObserver, QueryClient, QueryObserver } from '@tanstack/react-query';
import { chatApi } from '@textile/contract';
import { onTestFinished } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createChatClient } from '../../../mobile/services/chat/chatClient';
import { findListed, LISTS_KEY, UNREAD_TOTAL_KEY } from '../../../mobile/services/chat/conversationCache';
import { messagesOf, threadKey } from '../../../mobile/services/chat/threads';
import type { OutboxState } from '../../../mobile/services/chat/types';
import { fetchAfresh } from '../../../mobile/services/fetchAfresh';
import type { Transport } from '../../../mobile/services/socket/transport';
import type { TestMember } from '../support';

interface PhoneOptions {
  /** What an earlier run of the app left in storage. */
  stored?: OutboxState;
  /** Runs between the server's answer to a fetch of messages and the client's seeing it. */
  afterFetch?(): unknown;
}

/** The app's real chat client, with the list, the badge and one thread mounted, and the thread not yet in front. */
export function phone<T extends Transport>(
  member: TestMember,
  id: string,
  transport: T,
  { stored = { unsent: [], typed: {} }, afterFetch }: PhoneOptions = {},
) {
  const cache = new QueryClient({ defaultOptions: { queries: { retry: true, retryDelay: 20 } } });
  const calls = [];
  const call: TestMember['call'] = (endpoint, ...input) => calls[calls.push(member.call(endpoint, ...input)) - 1];
  const outbox = createStore<OutboxState>(() => stored);
  const chat = createChatClient({
    userId: member.id,
    transport,
    cache,
    outbox,
    retryAfter: 20,
    async fetchMessages(conversationId, query) {
      const page = await call(chatApi.messages, { params: { id: conversationId }, query });
      await afterFetch?.();
      return page;
    },
  });

  const observers = [
    new QueryObserver(cache, chat.threadQuery(id)),
    new QueryObserver(cache, { queryKey: UNREAD_TOTAL_KEY, queryFn: () => call(chatApi.unread) }),
    new InfiniteQueryObserver(cache, {
      queryKey: LISTS_KEY,
      queryFn: () => call(chatApi.conversations, { query: {} }),
      initialPageParam: undefined,
      getNextPageParam: () => null,
    }),
  ];
  const stops = [
    chat.start(),
    // As the app does for every query.
    transport.on('connect', () => fetchAfresh(cache)),
    ...observers.map((observer) => observer.subscribe(() => {})),
    transport.close,
  ];
  const kill = () => stops.splice(0).forEach((stop) => stop());
  onTestFinished(async () => {
    kill();
    await Promise.allSettled(calls);
  });
  transport.open();

  const messages = () => messagesOf(cache.getQueryData(threadKey(id)));
  return {
    chat,
    cache,
    outbox,
    transport,
    kill,
    messages,
    bodies: () => messages().map(({ body }) => body),
    unsent: () => outbox.getState().unsent,
    listed: () => findListed(cache, id),
    badge: () => cache.getQueryData<{ total: number }>(UNREAD_TOTAL_KEY)?.total,
    say: (body: string) => chat.send({ conversationId: id, body, clientId: randomUUID() }),
    isIdle: () => cache.isFetching() === 0,
  };
}
