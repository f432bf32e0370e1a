import type { Connection, Member } from '@textile/contract';
import { isoTime } from '../adapters/clock';
import type { ConnectionRow } from './tables';

export const shownColumns = [
  'id',
  'requesterId',
  'status',
  'note',
  'createdAt',
  'respondedAt',
  'conversationId',
] as const;

export function presentConnection(row: Pick<ConnectionRow, (typeof shownColumns)[number]>, member: Member): Connection {
  return {
    id: row.id,
    status: row.status,
    note: row.note,
    createdAt: isoTime(row.createdAt),
    respondedAt: isoTime(row.respondedAt),
    conversationId: row.conversationId ?? undefined,
    member,
  };
}
