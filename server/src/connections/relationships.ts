import type { Relationship } from '@textile/contract';
import type { Context } from '../context';
import { sharedRead } from '../db/sharedRead';
import { memberLock, type Store, type Transaction } from '../db/store';
import { otherSide, pairOf, relationshipIn } from './rules';
import type { ConnectionRow, Sides } from './tables';

export const pairLock = (a: string, b: string): string => `pair:${pairOf(a, b)}`;

/** Sorted, so that two batches never wait on each other. */
export function lockBatch(tx: Transaction, memberIds: readonly string[], pairs: readonly Sides[]): Promise<void> {
  const pairLocks = pairs.map(({ requesterId, addresseeId }) => pairLock(requesterId, addresseeId));
  return tx.lock(...memberIds.map(memberLock).sort(), ...pairLocks.sort());
}

/** Every invitation that each of the pairs has had. */
export async function loadHistories(
  { query, dialect }: Store,
  pairs: readonly string[],
): Promise<(pair: string) => ConnectionRow[]> {
  const rows = await query.selectFrom('connections').selectAll().where(dialect.among('pair', pairs)).execute();
  return (pair) => rows.filter((row) => row.pair === pair);
}

export async function loadHistory(store: Store, a: string, b: string): Promise<ConnectionRow[]> {
  const pair = pairOf(a, b);
  return (await loadHistories(store, [pair]))(pair);
}

const readDealings = sharedRead(
  ({ query, dialect }: Store, pairs: readonly string[]) =>
    query
      .selectFrom('connections')
      .select(['id', 'pair', 'requesterId', 'status', 'conversationId', 'createdAt', 'respondedAt'])
      .where(dialect.among('pair', pairs))
      .execute(),
  (row) => row.pair,
);

/** Loads, in one query, where the viewer stands with each of the members. */
export async function loadRelationships(
  ctx: Context,
  store: Store,
  viewerId: string,
  memberIds: readonly string[],
): Promise<(memberId: string) => Relationship> {
  const pairs = memberIds.map((memberId) => pairOf(viewerId, memberId));
  const rows = await readDealings(store, pairs);
  const now = ctx.clock.now();
  return (memberId) => {
    if (memberId === viewerId) return { state: 'self' };
    const pair = pairOf(viewerId, memberId);
    const history = rows.filter((row) => row.pair === pair);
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

export function announceToBoth(ctx: Context, tx: Transaction, row: Sides, history: readonly ConnectionRow[]): void {
  announceRelationship(ctx, tx, row.requesterId, row.addresseeId, history);
  announceRelationship(ctx, tx, row.addresseeId, row.requesterId, history);
}
