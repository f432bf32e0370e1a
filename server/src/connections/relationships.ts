import type { Relationship } from '@textile/contract';
import type { Context } from '../context';
import type { Store, Transaction } from '../db/store';
import { otherSide, pairOf, relationshipIn } from './rules';
import type { ConnectionRow } from './tables';

export const pairLock = (a: string, b: string): string => `pair:${pairOf(a, b)}`;

export function loadHistory({ query }: Store, a: string, b: string): Promise<ConnectionRow[]> {
  return query.selectFrom('connections').selectAll().where('pair', '=', pairOf(a, b)).execute();
}

/** Loads, in one query, where the viewer stands with each of the members. */
export async function loadRelationships(
  ctx: Context,
  { query, dialect }: Store,
  viewerId: string,
  memberIds: readonly string[],
): Promise<(memberId: string) => Relationship> {
  const pairs = memberIds.map((memberId) => pairOf(viewerId, memberId));
  const rows = await query.selectFrom('connections').selectAll().where(dialect.among('pair', pairs)).execute();
  const now = ctx.clock.now();
  return (memberId) => {
    if (memberId === viewerId) return { state: 'self' };
    const history = rows.filter((row) => row.requesterId === memberId || row.addresseeId === memberId);
    return relationshipIn(history, viewerId, now);
  };
}

/** Tells everyone connected to the member, or with an invitation open, that nothing is left between them. */
export async function announceDeparture(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  const live = await tx.query
    .selectFrom('connections')
    .select(['requesterId', 'addresseeId'])
    .where((eb) => eb.or({ requesterId: userId, addresseeId: userId }))
    .where('status', 'in', ['pending', 'accepted'])
    .execute();
  const others = live.map((row) => otherSide(row, userId));
  tx.afterCommit(() =>
    ctx.events.emit(others, 'connection:update', { memberId: userId, relationship: { state: 'none' } }),
  );
}

/** Tells every device of the viewer, after commit, where they now stand with the member. */
export function announceRelationship(
  ctx: Context,
  tx: Transaction,
  viewerId: string,
  memberId: string,
  history: readonly ConnectionRow[],
): void {
  const relationship = relationshipIn(history, viewerId, ctx.clock.now());
  tx.afterCommit(() => ctx.events.emit([viewerId], 'connection:update', { memberId, relationship }));
}
