import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Message } from '@textile/contract';
import type { FetchMessages } from './types';

const PAGE = 50;
const CATCH_UP_PAGE = 100;
/** How many messages a closed thread holds in memory, and the widest gap that is filled and not dropped. */
const HELD = 500;

/** The newest messages and then the older ones, so that the device can store the first page alone. */
export interface ThreadData {
  pages: Message[][];
  pageParams: never[];
}

export const threadKey = (conversationId: string): QueryKey => ['thread', conversationId];

/** In sequence, each once. There may be gaps until the next catch-up. */
export function messagesOf(data: ThreadData | undefined): Message[] {
  const [newest = [], older = []] = data?.pages ?? [];
  return [...older, ...newest];
}

const toData = (messages: Message[]): ThreadData => ({
  pages: [messages.slice(-PAGE), messages.slice(0, -PAGE)],
  pageParams: [],
});

/** The two sequence numbers on either side of the first gap. */
export function firstGap(messages: readonly Message[]): { after: number; before: number } | undefined {
  const pairs = messages.map(({ seq }, index) => ({ after: seq, before: messages[index + 1]?.seq ?? seq + 1 }));
  return pairs.find(({ after, before }) => before > after + 1);
}

export interface Threads {
  /** Merges the messages in, and tells whether the thread now has a gap. */
  add(conversationId: string, messages: readonly Message[]): boolean;
  /** Fetches all that the thread lacks, up to the newest message. */
  catchUp(conversationId: string): Promise<ThreadData>;
  loadOlder(conversationId: string): Promise<void>;
}

export function createThreads(
  cache: QueryClient,
  fetchMessages: FetchMessages,
  onStored: (messages: readonly Message[]) => void,
): Threads {
  cache.setQueryDefaults(['thread'], { meta: { keep: 1 }, structuralSharing: false });
  const held = (id: string): Message[] => messagesOf(cache.getQueryData(threadKey(id)));
  const hold = (id: string, messages: Message[]): void => void cache.setQueryData(threadKey(id), toData(messages));

  function add(id: string, messages: readonly Message[]): boolean {
    const bySeq = new Map([...messages, ...held(id)].map((message) => [message.seq, message]));
    const merged = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
    const isOpen = cache
      .getQueryCache()
      .find({ queryKey: threadKey(id) })
      ?.isActive();
    hold(id, isOpen ? merged : merged.slice(-HELD));
    onStored(messages);
    return firstGap(merged) !== undefined;
  }

  async function load(id: string, query: Parameters<FetchMessages>[1]): ReturnType<FetchMessages> {
    const page = await fetchMessages(id, query);
    add(id, page.items);
    return page;
  }

  return {
    add,
    async catchUp(id) {
      const known = held(id);
      const fillsScreen = known.length >= PAGE || known[0]?.seq === 1;
      const sequel = fillsScreen && (await load(id, { after: known.at(-1)?.seq, limit: CATCH_UP_PAGE }));
      if (!sequel || sequel.nextCursor) await load(id, { limit: PAGE });

      for (let gap = firstGap(held(id)); gap; gap = firstGap(held(id))) {
        const { after, before } = gap;
        const isFilling = before - after <= HELD && (await load(id, { ...gap, limit: CATCH_UP_PAGE })).items.length > 0;
        // What is dropped here comes back as the member scrolls up.
        if (!isFilling)
          hold(
            id,
            held(id).filter(({ seq }) => seq >= before),
          );
      }
      return toData(held(id));
    },
    loadOlder: async (id) => void (await load(id, { before: held(id)[0]?.seq, limit: PAGE })),
  };
}
