import type { Flag } from '../db/store';

export interface MessageRow {
  conversationId: string;
  seq: number;
  id: string;
  senderId: string;
  clientId: string;
  body: string;
  createdAt: number;
}

export interface ChatTables {
  messages: MessageRow;
  conversations: {
    id: string;
    lowId: string;
    highId: string;
    /** The note of the invitation that opened it. */
    note: string | null;
    noteAuthorId: string | null;
    readOnly: Flag;
    lastSeq: number;
  };
  conversation_members: {
    conversationId: string;
    userId: string;
    otherId: string;
    readSeq: number;
    /** The other side's messages past `readSeq`. */
    unreadCount: number;
    /** The last message, else the acceptance. */
    lastInTouchAt: number;
  };
}
