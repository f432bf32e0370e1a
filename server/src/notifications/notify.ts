import type { NotificationKind } from '@textile/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import { blockBetween } from '../connections';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Transaction } from '../db/store';
import { type PersonRow, presentPerson } from '../members';
import { presentNotification } from './present';
import type { NotificationRow } from './tables';

type NewNotification = Pick<NotificationRow, 'userId' | 'kind' | 'refId' | 'actorId'>;
/** The notifications about a subject, to a member or from a member. Further columns narrow the choice. */
type Choice = ({ kind: NotificationKind; refId: string } | { userId: string } | { actorId: string }) &
  Partial<NewNotification & { id: string }>;

const ACTOR = sql.raw(
  ['name', 'headline', 'photo']
    .map((column) => `(select ${column} from profiles where "userId" = "actorId") as ${column}`)
    .join(', '),
);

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
  const { rows } = await sql<NotificationRow & Omit<PersonRow, 'userId'>>`
    insert into notifications (id, "userId", kind, "refId", "actorId", read, "createdAt")
    select id, "userId", kind, "refId", "actorId", 0, "createdAt" from ${given} as given
    where not exists (select 1 from muted_notifications as muted where muted."userId" = given."userId" and muted.kind = given.kind)
      and not ${blockBetween('given.userId', 'given.actorId')}
    on conflict ("refId", kind, "userId", "actorId") do update set read = 0, "createdAt" = excluded."createdAt"
      where notifications.read = 1
    returning *, ${ACTOR}`.execute(tx.query);

  tx.afterCommit(() => {
    for (const row of rows) {
      const actor = presentPerson(ctx, { ...row, userId: row.actorId });
      ctx.events.emit([row.userId], 'notification:new', presentNotification(row, actor));
    }
  });
}

function announceChange(ctx: Context, tx: Transaction, changed: { userId: string }[]): void {
  tx.afterCommit(() => ctx.events.emit([...new Set(changed.map(({ userId }) => userId))], 'notification:update'));
}

function chosen({ dialect }: Transaction, choices: readonly Choice[]): Expression<SqlBool> {
  const rows = choices as readonly Record<string, string>[];
  return dialect.amongRows(Object.keys(rows[0] ?? {}), rows);
}

async function markReadWhere(ctx: Context, tx: Transaction, condition: Expression<SqlBool>): Promise<void> {
  const changed = tx.query.updateTable('notifications').set({ read: 1 }).where(condition);
  announceChange(ctx, tx, await changed.returning('userId').execute());
}

/** The choices must all name the same columns. */
export async function markRead(ctx: Context, tx: Transaction, ...choices: Choice[]): Promise<void> {
  // With `read = 0`, PostgreSQL would walk every unread notification whenever it last counted few.
  if (choices.length > 0) await markReadWhere(ctx, tx, sql`${chosen(tx, choices)} and read <> 1`);
}

export function markAllRead(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  return markReadWhere(ctx, tx, sql`"userId" = ${userId} and read = 0`);
}

/** Takes the notifications back. The choices must all name the same columns. */
export async function retract(ctx: Context, tx: Transaction, ...choices: Choice[]): Promise<void> {
  const taken = tx.query.deleteFrom('notifications').where(chosen(tx, choices));
  announceChange(ctx, tx, await taken.returning('userId').execute());
}
