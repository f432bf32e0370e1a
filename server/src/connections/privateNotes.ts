import { isBlank, nameKey } from '@textile/contract';
import type { Context } from '../context';
import type { Store } from '../db/store';
import { notFound } from '../refusal';
import { announceRelationship, loadHistory, pairLock } from './relationships';
import { hasBeenConnected } from './rules';

export async function loadPrivateNote({ query }: Store, userId: string, otherId: string): Promise<string | null> {
  const row = await query
    .selectFrom('private_notes')
    .select('body')
    .where((eb) => eb.and({ userId, otherId }))
    .executeTakeFirst();
  return row?.body ?? null;
}

export function savePrivateNote(ctx: Context, userId: string, otherId: string, body: string): Promise<void> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(pairLock(userId, otherId));
    const history = await loadHistory(tx, userId, otherId);
    if (!hasBeenConnected(history)) notFound();

    if (isBlank(body)) {
      await tx.query
        .deleteFrom('private_notes')
        .where((eb) => eb.and({ userId, otherId }))
        .execute();
    } else {
      const written = { body, bodyKey: nameKey(body) };
      await tx.query
        .insertInto('private_notes')
        .values({ userId, otherId, ...written })
        .onConflict((conflict) => conflict.columns(['userId', 'otherId']).doUpdateSet(written))
        .execute();
    }
    // So that the writer's other devices do not edit an older note.
    announceRelationship(ctx, tx, userId, otherId, history);
  });
}
