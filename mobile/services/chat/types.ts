import type { Message, Page, RefusalCode, SendMessage } from '@textile/contract';
import type { StoreApi } from 'zustand';

/** A message that the server has not yet acknowledged. */
export interface Unsent extends SendMessage {
  writtenAt: string;
  /** Why the last try failed. Absent while it is on its way. */
  failure?: RefusalCode | 'offline';
}

export interface OutboxState {
  /** In the order written. */
  unsent: Unsent[];
  /** What stands in each conversation's input. */
  typed: Record<string, string>;
}

export type OutboxStore = Pick<StoreApi<OutboxState>, 'getState' | 'setState'>;

export type FetchMessages = (
  conversationId: string,
  query: { after?: number; before?: number; limit: number },
) => Promise<Page<Message>>;
