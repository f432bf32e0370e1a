import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Conversation, Message, Page, UnreadUpdate } from '@textile/contract';

export const LISTS_KEY = ['conversations', 'list'];
export const UNREAD_TOTAL_KEY = ['unread-total'];
export const conversationKey = (id: string): QueryKey => ['conversations', 'one', id];

type List = InfiniteData<Page<Conversation>>;

const awaited = new WeakSet<Query>();

/** Fetches a query again. An answer already on its way may be older than the reason, so that one is waited out first. */
function refetch(cache: QueryClient, query: Query): void {
  const invalidate = (): void => void cache.invalidateQueries({ queryKey: query.queryKey, exact: true });
  if (query.state.fetchStatus !== 'fetching') return invalidate();
  if (awaited.has(query)) return;
  awaited.add(query);
  void Promise.allSettled([query.promise]).then(() => {
    awaited.delete(query);
    invalidate();
  });
}

export function refresh(cache: QueryClient, queryKey: QueryKey, only?: 'fetching'): void {
  for (const query of cache.getQueryCache().findAll({ queryKey, fetchStatus: only })) refetch(cache, query);
}

const findIn = (list: List | undefined, id: string): Conversation | undefined =>
  list?.pages.flatMap((page) => page.items).find((one) => one.id === id);

export function findListed(cache: QueryClient, id: string): Conversation | undefined {
  return cache
    .getQueryCache()
    .findAll({ queryKey: LISTS_KEY })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => findIn(query.state.data as List | undefined, id))
    .find(Boolean);
}

/** Changes a conversation wherever it is cached. A list that lacks it may now need it, and is fetched again. */
function edit(cache: QueryClient, id: string, change: (conversation: Conversation) => Conversation): void {
  cache.setQueryData<Conversation>(conversationKey(id), (before) => before && change(before));
  for (const query of cache.getQueryCache().findAll({ queryKey: LISTS_KEY })) {
    const list = query.state.data as List | undefined;
    const before = findIn(list, id);
    if (!list || !before) {
      refetch(cache, query);
      continue;
    }
    const after = change(before);
    const rises = after.lastMessage !== before.lastMessage;
    const pages = list.pages.map((page, index) => {
      const items = page.items.flatMap((one) => (one.id !== id ? one : rises ? [] : after));
      return { ...page, items: rises && index === 0 ? [after, ...items] : items };
    });
    cache.setQueryData(query.queryKey, { ...list, pages });
  }
  for (const key of [LISTS_KEY, conversationKey(id)]) refresh(cache, key, 'fetching');
}

export function showLastMessage(cache: QueryClient, message: Message): void {
  edit(cache, message.conversationId, (before) =>
    message.seq > (before.lastMessage?.seq ?? 0)
      ? { ...before, lastMessage: message, lastInTouchAt: message.createdAt }
      : before,
  );
}

export function showUnread(cache: QueryClient, { conversationId, unreadCount, total }: UnreadUpdate): void {
  edit(cache, conversationId, (before) => ({
    ...before,
    unreadCount,
    readSeq: unreadCount === 0 ? (before.lastMessage?.seq ?? 0) : before.readSeq,
  }));
  cache.setQueryData(UNREAD_TOTAL_KEY, { total });
  refresh(cache, UNREAD_TOTAL_KEY, 'fetching');
}
