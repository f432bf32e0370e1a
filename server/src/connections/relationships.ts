import type { Relationship } from '@textile/contract';
import type { Context } from '../context';
import type { Store, Transaction } from '../db/store';
import { pairOf, relationshipIn } from './rules';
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

/** Tells each side, after commit, where it now stands with the other. */
export function announceRelationship(
  ctx: Context,
  tx: Transaction,
  a: string,
  b: string,
  history: readonly ConnectionRow[],
): void {
  tx.afterCommit(() => {
    const now = ctx.clock.now();
    ctx.events.emit([a], 'connection:update', { memberId: b, relationship: relationshipIn(history, a, now) });
    ctx.events.emit([b], 'connection:update', { memberId: a, relationship: relationshipIn(history, b, now) });
  });
}
