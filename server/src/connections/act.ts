import type { Connection, ConnectionAction } from '@textile/contract';
import { sql } from 'kysely';
import { closeConversation, openConversation } from '../chat';
import type { Context } from '../context';
import { memberLock, type Store, type Transaction } from '../db/store';
import { memberColumns, type MemberRow, presentMember } from '../members';
import { markRead, notify, retract } from '../notifications';
import { notFound } from '../refusal';
import { isBlocked } from './conditions';
import { addEdges, removeEdges } from './edges';
import { presentConnection } from './present';
import { announceRelationship, loadHistory, pairLock } from './relationships';
import { applyAction, relationshipIn } from './rules';
import type { ConnectionRow } from './tables';

async function connect(ctx: Context, tx: Transaction, row: ConnectionRow): Promise<string> {
  const { id, requesterId, addresseeId, note } = row;
  const now = row.respondedAt ?? ctx.clock.now();
  await addEdges(tx, row, now);
  await notify(ctx, tx, [{ userId: requesterId, kind: 'acceptance', refId: id, actorId: addresseeId }]);
  return openConversation(tx, { requesterId, addresseeId, note, now });
}

async function disconnect(tx: Transaction, row: ConnectionRow): Promise<void> {
  await removeEdges(tx, row);
  await closeConversation(tx, row.requesterId, row.addresseeId);
}

/**
 * Stores the row that the action made, does all that follows from it, and tells both sides.
 * Returns the pair's new history. The caller holds the pair's lock.
 */
export async function record(
  ctx: Context,
  tx: Transaction,
  history: readonly ConnectionRow[],
  row: ConnectionRow,
): Promise<ConnectionRow[]> {
  const { id, requesterId, addresseeId, status, respondedAt, endedAt, endedBy } = row;
  const invitation = { kind: 'invitation', refId: id } as const;
  if (status === 'accepted' || status === 'declined') await markRead(ctx, tx, invitation);
  if (status === 'withdrawn') await retract(ctx, tx, invitation);
  if (status === 'removed') await disconnect(tx, row);
  const conversationId = status === 'accepted' ? await connect(ctx, tx, row) : row.conversationId;

  await tx.query
    .updateTable('connections')
    .set({ status, conversationId, respondedAt, endedAt, endedBy })
    .where('id', '=', id)
    .execute();
  const updated = history.map((one) => (one.id === id ? { ...row, conversationId } : one));
  announceRelationship(ctx, tx, requesterId, addresseeId, updated);
  announceRelationship(ctx, tx, addresseeId, requesterId, updated);
  return updated;
}

/** The profile of the connection's other side. An outsider finds none. */
async function loadOtherSide({ query }: Store, actorId: string, connectionId: string): Promise<MemberRow> {
  const { rows } = await sql<MemberRow>`
    select ${sql.join(memberColumns.map(sql.ref))} from connections
    join profiles on "userId" = case ${actorId} when "requesterId" then "addresseeId" when "addresseeId" then "requesterId" end
    where connections.id = ${connectionId}`.execute(query);
  return rows[0] ?? notFound();
}

export function actOnConnection(
  ctx: Context,
  actorId: string,
  connectionId: string,
  action: ConnectionAction,
): Promise<Connection> {
  const rowIn = (history: ConnectionRow[]): ConnectionRow =>
    history.find(({ id }) => id === connectionId) ?? notFound();

  return ctx.db.transact(async (tx) => {
    const other = await loadOtherSide(tx, actorId, connectionId);
    const memberLocks = action === 'accept' ? [actorId, other.userId].sort().map(memberLock) : [];
    await tx.lock(...memberLocks, pairLock(actorId, other.userId));
    let history = await loadHistory(tx, actorId, other.userId);
    const now = ctx.clock.now();

    const changed = applyAction(history, rowIn(history), action, actorId, now);
    if (changed) history = await record(ctx, tx, history, changed);
    // A block leaves no live row, so only a repeat could carry a profile across one.
    else if (await isBlocked(tx, actorId, other.userId)) notFound();
    return presentConnection(rowIn(history), presentMember(ctx, other, relationshipIn(history, actorId, now)));
  });
}
