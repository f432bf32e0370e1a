import type { NetworkCounts } from '@textile/contract';
import { sql } from 'kysely';
import type { Store } from '../db/store';
import { amongConnectionsOf } from './conditions';

export async function countConnections({ query }: Store, userId: string): Promise<number> {
  const { count } = await query
    .selectFrom('connection_edges')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return count;
}

export function countNetwork({ query }: Store, userId: string): Promise<NetworkCounts> {
  const count = sql<number>`count(*)`.as('count');
  const pending = query.selectFrom('connections').select(count).where('status', '=', 'pending');
  return query
    .selectNoFrom([
      query.selectFrom('connection_edges').select(count).where('userId', '=', userId).as('connections'),
      pending.where('addresseeId', '=', userId).as('incoming'),
      pending.where('requesterId', '=', userId).as('sent'),
    ])
    .$castTo<NetworkCounts>()
    .executeTakeFirstOrThrow();
}

/** How many connections the viewer shares with each member. Those who share none are left out. */
export async function countMutuals(
  { query, dialect }: Store,
  viewerId: string,
  memberIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await query
    .selectFrom('connection_edges as theirs')
    .select((eb) => ['theirs.userId', eb.fn.countAll<number>().as('count')])
    .where(dialect.among('theirs.userId', memberIds))
    .where(amongConnectionsOf(viewerId, 'theirs.otherId'))
    .groupBy('theirs.userId')
    .execute();
  return new Map(rows.map(({ userId, count }) => [userId, count]));
}
