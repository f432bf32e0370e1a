import type { Connection, Member } from '@textile/contract';
import { isoTime } from '../adapters/clock';
import type { ConnectionRow } from './tables';

export function presentConnection(
  row: Pick<ConnectionRow, 'id' | 'status' | 'note' | 'createdAt' | 'respondedAt' | 'conversationId'>,
  member: Member,
): Connection {
  return {
    id: row.id,
    status: row.status,
    note: row.note,
    createdAt: isoTime(row.createdAt),
    respondedAt: isoTime(row.respondedAt),
    ...(row.conversationId && { conversationId: row.conversationId }),
    member,
  };
}
