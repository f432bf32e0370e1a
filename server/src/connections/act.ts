import type { Connection, ConnectionAction } from '@textile/contract';
import type { Context } from '../context';
import { inBatches } from '../db/batches';
import type { Transaction } from '../db/store';
import { together } from '../db/together';
import { loadMemberRows, presentMember } from '../members';
import { isGranted, notFound, orRefusal, Refusal } from '../refusal';
import { isBlocked } from './conditions';
import { presentConnection } from './present';
import { record } from './record';
import { loadHistories, lockBatch } from './relationships';
import { applyAction, otherSide, relationshipIn } from './rules';

interface Act {
  actorId: string;
  connectionId: string;
}

async function actOnAll(
  ctx: Context,
  tx: Transaction,
  action: ConnectionAction,
  acts: readonly Act[],
): Promise<(Connection | Refusal)[]> {
  const named = await tx.query
    .selectFrom('connections')
    .select(['id', 'pair', 'requesterId', 'addresseeId'])
    .where(
      tx.dialect.among(
        'id',
        acts.map(({ connectionId }) => connectionId),
      ),
    )
    .execute();
  const memberIds = named.flatMap(({ requesterId, addresseeId }) => [requesterId, addresseeId]);
  const [, historyOf, members] = await together(
    lockBatch(tx, action === 'accept' ? memberIds : [], named),
    loadHistories(
      tx,
      named.map(({ pair }) => pair),
    ),
    loadMemberRows(tx, memberIds),
  );
  const now = ctx.clock.now();

  const outcomes = acts.map(({ actorId, connectionId }) =>
    orRefusal(() => {
      const history = historyOf((named.find(({ id }) => id === connectionId) ?? notFound()).pair);
      const row = history.find(({ id }) => id === connectionId) ?? notFound();
      if (actorId !== row.requesterId && actorId !== row.addresseeId) notFound();
      const other = members.get(otherSide(row, actorId)) ?? notFound();
      return { actorId, other, step: applyAction(history, row, action, actorId, now) };
    }),
  );
  const steps = outcomes.filter(isGranted).map(({ step }) => step);
  await record(
    ctx,
    tx,
    action,
    steps.filter(({ isRepeat }) => !isRepeat),
    now,
  );

  return together(
    ...outcomes.map(async (outcome) => {
      if (!isGranted(outcome)) return outcome;
      const { actorId, other, step } = outcome;
      // A block leaves no live row, so only a repeat could carry a profile across one.
      if (step.isRepeat && (await isBlocked(tx, actorId, other.userId))) return new Refusal('not_found');
      return presentConnection(step.row, presentMember(ctx, other, relationshipIn(step.history, actorId, now)));
    }),
  );
}

/** Serves one action. Calls that arrive together share a transaction. */
export function actionQueue(ctx: Context, action: ConnectionAction): (act: Act) => Promise<Connection> {
  return inBatches<Act, Connection>(
    (acts) => ctx.db.transact((tx) => actOnAll(ctx, tx, action, acts)),
    ({ connectionId }) => [connectionId],
  );
}
