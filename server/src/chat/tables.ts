import type { Flag } from '../db/store';

export interface ChatTables {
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
    unreadCount: number;
    /** The last message, else the acceptance. */
    lastInTouchAt: number;
  };
}
