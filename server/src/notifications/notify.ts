import type { NotificationKind } from '@textile/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Transaction } from '../db/store';
import { loadPeople } from '../members';
import { presentNotification } from './present';
import type { NotificationRow } from './tables';

export type NewNotification = Pick<NotificationRow, 'userId' | 'kind' | 'refId' | 'actorId'>;
/** The notifications about a subject, to a member or from a member. Further columns narrow the choice. */
type Choice = ({ kind: NotificationKind; refId: string } | { userId: string } | { actorId: string }) &
  Partial<NewNotification & { id: string }>;

/**
 * Stores the notifications in one statement and emits them after commit. It leaves out one's own acts, muted kinds
 * and blocked pairs. A repeat raises a read notification again, and leaves an unread one alone.
 */
export async function notify(ctx: Context, tx: Transaction, wanted: readonly NewNotification[]): Promise<void> {
  const distinct = new Map(
    wanted
      .filter((one) => one.userId !== one.actorId)
      .map((one) => [one.userId + one.kind + one.refId + one.actorId, one]),
  );
  if (distinct.size === 0) return;

  const given = tx.dialect.rows(
    { id: 'text', userId: 'text', kind: 'text', refId: 'text', actorId: 'text', createdAt: 'integer' },
    [...distinct.values()].map((one) => ({ ...one, id: newId(), createdAt: ctx.clock.now() })),
  );
  const { rows } = await sql<NotificationRow>`
    insert into notifications (id, "userId", kind, "refId", "actorId", read, "createdAt")
    select id, "userId", kind, "refId", "actorId", 0, "createdAt" from ${given} as given
    where not exists (select 1 from muted_notifications as muted where muted."userId" = given."userId" and muted.kind = given.kind)
      and not exists (select 1 from blocks where "blockerId" = given."userId" and "blockedId" = given."actorId")
      and not exists (select 1 from blocks where "blockerId" = given."actorId" and "blockedId" = given."userId")
    on conflict ("refId", kind, "userId", "actorId") do update set read = 0, "createdAt" = excluded."createdAt"
      where notifications.read = 1
    returning *`.execute(tx.query);
  if (rows.length === 0) return;

  const actors = await loadPeople(ctx, tx, [...new Set(rows.map((row) => row.actorId))]);
  tx.afterCommit(() => {
    for (const row of rows) {
      const actor = actors.get(row.actorId);
      if (actor) ctx.events.emit([row.userId], 'notification:new', presentNotification(row, actor));
    }
  });
}

function announceChange(ctx: Context, tx: Transaction, changed: { userId: string }[]): void {
  tx.afterCommit(() => ctx.events.emit([...new Set(changed.map(({ userId }) => userId))], 'notification:update'));
}

export async function markRead(ctx: Context, tx: Transaction, choice: Choice): Promise<void> {
  const changed = await tx.query
    .updateTable('notifications')
    .set({ read: 1 })
    .where((eb) => eb.and({ ...choice, read: 0 }))
    .returning('userId')
    .execute();
  announceChange(ctx, tx, changed);
}

/** Takes the notifications back. */
export async function retract(ctx: Context, tx: Transaction, choice: Choice): Promise<void> {
  announceChange(
    ctx,
    tx,
    await tx.query
      .deleteFrom('notifications')
      .where((eb) => eb.and(choice))
      .returning('userId')
      .execute(),
  );
}

export async function retractBetween(ctx: Context, tx: Transaction, a: string, b: string): Promise<void> {
  const changed = await tx.query
    .deleteFrom('notifications')
    .where('userId', 'in', [a, b])
    .where('actorId', 'in', [a, b])
    .returning('userId')
    .execute();
  announceChange(ctx, tx, changed);
}
