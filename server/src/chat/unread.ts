import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../context';
import type { Store } from '../db/store';
import { inBatches } from '../db/batches';

/** One member's side of one conversation. */
export interface Side {
  userId: string;
  conversationId: string;
}

export type AnnounceUnread = (sides: Side[]) => Promise<unknown>;

const totalOf = (userId: string | RawBuilder<unknown>): RawBuilder<number> =>
  sql`(select coalesce(sum("unreadCount"), 0) from conversation_members where "userId" = ${userId} and "unreadCount" > 0)`;

export function countUnread({ query }: Store, userId: string): Promise<{ total: number }> {
  return query.selectNoFrom(totalOf(userId).as('total')).executeTakeFirstOrThrow();
}

/** Tells each side its counts as they stand now. Call it after commit. */
export async function emitUnread(ctx: Context, sides: readonly Side[]): Promise<void> {
  const given = ctx.db.dialect.rows({ userId: 'text', conversationId: 'text' }, sides);
  const { rows } = await sql<Side & { unreadCount: number; total: number }>`
    select given."userId", given."conversationId", ${totalOf(sql.ref('given.userId'))} as total,
      coalesce((
        select "unreadCount" from conversation_members
        where "conversationId" = given."conversationId" and "userId" = given."userId"
      ), 0) as "unreadCount"
    from ${given} as given`.execute(ctx.db.query);
  for (const { userId, conversationId, unreadCount, total } of rows)
    ctx.events.emit([userId], 'unread:update', { conversationId, unreadCount, total });
}

/** Counts and emits one batch at a time, so that an older count never follows a newer one. It never rejects. */
export function unreadAnnouncer(ctx: Context): AnnounceUnread {
  return inBatches(async (groups: Side[][]) => {
    await emitUnread(ctx, groups.flat()).catch((err: unknown) => ctx.log.warn({ err }, 'Could not tell unread counts'));
    return groups;
  });
}
