import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import type { Message } from '@textile/contract';
import type { Transport } from '../socket/transport';
import { conversationKey, LISTS_KEY, refresh, showLastMessage } from './conversationCache';
import { createReader, type Reader } from './reader';
import { createSender, type Sender } from './sender';
import { createThreads, type ThreadData, threadKey, type Threads } from './threads';
import type { FetchMessages, OutboxStore } from './types';

// Nothing in this folder imports React Native, so that tests can run it in Node against the real server.

interface ChatOptions {
  userId: string;
  transport: Transport;
  /** Its owner fetches it afresh on each connection, which is how threads catch up. */
  cache: QueryClient;
  outbox: OutboxStore;
  fetchMessages: FetchMessages;
  retryAfter?: number;
}

export interface ChatClient extends Pick<Sender, 'send' | 'retry'>, Pick<Reader, 'watch'>, Pick<Threads, 'loadOlder'> {
  /** Returns the function that stops it. */
  start(): () => void;
  threadQuery(conversationId: string): UseQueryOptions<ThreadData>;
  discard(clientId: string): void;
  /** Drops what the device holds of a conversation that no longer exists. */
  forget(conversationId: string): void;
}

export function createChatClient(options: ChatOptions): ChatClient {
  const { userId, transport, cache, outbox, fetchMessages, retryAfter = 3000 } = options;
  const reader = createReader(transport, cache, retryAfter);
  const sender = createSender({
    transport,
    outbox,
    retryAfter,
    onSent: receive,
    onRefused: () => refresh(cache, ['conversations']),
  });
  // However one's own message comes back, by acknowledgement, event or fetch, it leaves the outbox.
  const threads = createThreads(cache, fetchMessages, (messages) =>
    sender.remove((unsent) => messages.some((one) => one.senderId === userId && one.clientId === unsent.clientId)),
  );

  function receive(message: Message): void {
    const hasGap = threads.add(message.conversationId, [message]);
    if (hasGap) refresh(cache, threadKey(message.conversationId));
    showLastMessage(cache, message);
  }

  function forget(conversationId: string): void {
    sender.remove((unsent) => unsent.conversationId === conversationId);
    outbox.setState(({ typed: { [conversationId]: _gone, ...typed } }) => ({ typed }));
    cache.removeQueries({ queryKey: threadKey(conversationId) });
  }

  return {
    start() {
      const stops = [
        sender.start(),
        reader.start(),
        transport.on('message:new', receive),
        transport.on('conversation:gone', ({ conversationId }) => {
          forget(conversationId);
          for (const key of [LISTS_KEY, conversationKey(conversationId)]) refresh(cache, key);
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
    threadQuery: (id) => ({
      queryKey: threadKey(id),
      queryFn: () => threads.catchUp(id),
      // An open thread keeps trying: no later event is sure to show what a failed catch-up left out.
      retry: (_failures, error) => !('code' in error && error.code === 'not_found'),
      retryDelay: retryAfter,
    }),
    loadOlder: threads.loadOlder,
    watch: reader.watch,
    send: sender.send,
    retry: sender.retry,
    discard: (clientId) => sender.remove((unsent) => unsent.clientId === clientId),
    forget,
  };
}
