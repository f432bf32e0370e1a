import type { ConnectionStatus } from '@textile/contract';

export interface ConnectionRow {
  id: string;
  /** Both ids, the same whichever side invited. */
  pair: string;
  requesterId: string;
  addresseeId: string;
  note: string | null;
  status: ConnectionStatus;
  conversationId: string | null;
  createdAt: number;
  respondedAt: number | null;
  endedAt: number | null;
  endedBy: string | null;
}

export type Sides = Pick<ConnectionRow, 'requesterId' | 'addresseeId'>;

export interface ConnectionTables {
  /** Every invitation ever sent, and what became of it. */
  connections: ConnectionRow;
  /** Each accepted connection, once from each side, with what the member's list sorts by. */
  connection_edges: {
    userId: string;
    otherId: string;
    otherNameKey: string;
    connectionId: string;
    connectedAt: number;
  };
  /** What `userId` wrote about `otherId`. It is apart from the edge so that it outlasts a removal. */
  private_notes: { userId: string; otherId: string; body: string; bodyKey: string };
  blocks: { blockerId: string; blockedId: string; createdAt: number };
}
