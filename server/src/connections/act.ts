import type { Connection, ConnectionAction } from '@textile/contract';
import { closeConversation, openConversation } from '../chat';
import type { Context } from '../context';
import type { Transaction } from '../db/store';
import { loadMember } from '../members';
import { notify, retract } from '../notifications';
import { notFound } from '../refusal';
import { presentConnection } from './present';
import { announceRelationship, loadHistory, pairLock } from './relationships';
import { applyAction, otherSide } from './rules';
import type { ConnectionRow } from './tables';

async function connect(ctx: Context, tx: Transaction, row: ConnectionRow, now: number): Promise<string> {
  const { id, requesterId, addresseeId, note } = row;
  const edge = { connectionId: id, connectedAt: now };
  await tx.query
    .insertInto('connection_edges')
    .values([
      { ...edge, userId: requesterId, otherId: addresseeId },
      { ...edge, userId: addresseeId, otherId: requesterId },
    ])
    .execute();
  await notify(ctx, tx, [{ userId: requesterId, kind: 'acceptance', refId: id, actorId: addresseeId }]);
  return openConversation(tx, { requesterId, addresseeId, note, now });
}

async function disconnect(tx: Transaction, { requesterId, addresseeId }: ConnectionRow): Promise<void> {
  const both = [requesterId, addresseeId];
  await tx.query.deleteFrom('connection_edges').where('userId', 'in', both).where('otherId', 'in', both).execute();
  await closeConversation(tx, requesterId, addresseeId);
}

/** Applies the action to one row of the pair's history, with all that follows. The caller holds the pair's lock. */
export async function carryOut(
  ctx: Context,
  tx: Transaction,
  history: readonly ConnectionRow[],
  before: ConnectionRow,
  action: ConnectionAction,
  actorId: string,
): Promise<ConnectionRow> {
  const now = ctx.clock.now();
  const after = applyAction(before, action, actorId, now);
  if (after === before) return before;

  if (action === 'accept') after.conversationId = await connect(ctx, tx, after, now);
  if (action === 'remove') await disconnect(tx, after);
  if (action === 'withdraw') await retract(ctx, tx, { kind: 'invitation', refId: after.id });

  const { id, status, conversationId, respondedAt, endedAt, endedBy } = after;
  await tx.query
    .updateTable('connections')
    .set({ status, conversationId, respondedAt, endedAt, endedBy })
    .where('id', '=', id)
    .execute();
  announceRelationship(
    ctx,
    tx,
    after.requesterId,
    after.addresseeId,
    history.map((row) => (row === before ? after : row)),
  );
  return after;
}

export function actOnConnection(
  ctx: Context,
  actorId: string,
  connectionId: string,
  action: ConnectionAction,
): Promise<Connection> {
  return ctx.db.transact(async (tx) => {
    const sides = await tx.query
      .selectFrom('connections')
      .select(['requesterId', 'addresseeId'])
      .where('id', '=', connectionId)
      .executeTakeFirst();
    if (!sides || (sides.requesterId !== actorId && sides.addresseeId !== actorId)) notFound();

    await tx.lock(pairLock(sides.requesterId, sides.addresseeId));
    const history = await loadHistory(tx, sides.requesterId, sides.addresseeId);
    const before = history.find((row) => row.id === connectionId) ?? notFound();
    const after = await carryOut(ctx, tx, history, before, action, actorId);
    return presentConnection(after, await loadMember(ctx, tx, actorId, otherSide(after, actorId)));
  });
}
