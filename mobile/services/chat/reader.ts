import type { QueryClient } from '@tanstack/react-query';
import type { Conversation, UnreadUpdate } from '@textile/contract';
import type { Transport } from '../socket/transport';
import { conversationKey, showUnread, UNREAD_TOTAL_KEY } from './conversationCache';
import { firstGap, messagesOf, threadKey } from './threads';

// Long enough for the member's other device, if it has the thread open, to say that it has read the message.
const RISE_HELD_FOR = 600;

export interface Reader {
  start(): () => void;
  /** Marks the thread read, now and as messages arrive, until the returned function is called. */
  watch(conversationId: string): () => void;
}

/** Keeps the unread counts, and tells the server what the member has seen. */
export function createReader(transport: Transport, cache: QueryClient, retryAfter: number): Reader {
  /** For each conversation, how far the member has read, until the server has acknowledged it. */
  const untold = new Map<string, number>();
  const rises = new Map<string, { unreadCount: number; timer: ReturnType<typeof setTimeout> }>();
  let watched: string | undefined;
  let isTelling = false;
  let total = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function tell(): Promise<void> {
    if (isTelling) return;
    isTelling = true;
    // An entry that is set again during the loop is visited again.
    for (const [conversationId, seq] of untold) {
      const answer = await transport.request('thread:read', { conversationId, seq }).catch(() => undefined);
      if (!answer || (!answer.ok && answer.code !== 'not_found')) {
        if (transport.isConnected()) retry = setTimeout(() => void tell(), retryAfter);
        break;
      }
      const latest = untold.get(conversationId) ?? seq;
      untold.delete(conversationId);
      if (latest > seq) untold.set(conversationId, latest);
    }
    isTelling = false;
  }

  function hear({ conversationId, ...counts }: UnreadUpdate): void {
    const unreadCount = conversationId === watched ? 0 : counts.unreadCount;
    total = counts.total - counts.unreadCount + unreadCount;
    const rise = rises.get(conversationId);
    function show(count: number): void {
      clearTimeout(rises.get(conversationId)?.timer);
      rises.delete(conversationId);
      showUnread(cache, { conversationId, unreadCount: count, total });
    }
    if (unreadCount === 0) return show(0);
    const timer = rise?.timer ?? setTimeout(() => show(rises.get(conversationId)?.unreadCount ?? 0), RISE_HELD_FOR);
    rises.set(conversationId, { unreadCount, timer });
  }

  function dropRises(): void {
    for (const { timer } of rises.values()) clearTimeout(timer);
    rises.clear();
  }

  return {
    start() {
      const stops = [
        transport.on('unread:update', hear),
        transport.on('connect', () => {
          // The counts are fetched afresh now, and a rise heard before the drop would overwrite them.
          dropRises();
          void tell();
        }),
      ];
      return () => {
        for (const stop of stops) stop();
        dropRises();
        clearTimeout(retry);
        untold.clear();
      };
    },

    watch(conversationId) {
      watched = conversationId;
      let readSeq = 0;
      function readHeld(): void {
        const messages = messagesOf(cache.getQueryData(threadKey(conversationId)));
        // What is missing has not been seen, and nor has what follows it.
        const seq = firstGap(messages)?.after ?? messages.at(-1)?.seq ?? 0;
        if (seq <= readSeq) return;
        readSeq = seq;
        untold.set(conversationId, seq);
        void tell();

        // The badges clear at once, offline too.
        const { unreadCount = 0, lastMessage } =
          cache.getQueryData<Conversation>(conversationKey(conversationId)) ?? {};
        const before = cache.getQueryData<{ total: number }>(UNREAD_TOTAL_KEY)?.total ?? 0;
        if (unreadCount > 0 && lastMessage?.seq === seq)
          showUnread(cache, { conversationId, unreadCount: 0, total: Math.max(before - unreadCount, 0) });
      }
      const unsubscribe = cache.getQueryCache().subscribe(({ type, query }) => {
        if (type === 'updated' && query.queryKey[1] === conversationId) readHeld();
      });
      readHeld();
      return () => {
        unsubscribe();
        if (watched === conversationId) watched = undefined;
      };
    },
  };
}
