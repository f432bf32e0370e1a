import type { Notice, Page, PageQuery } from '@textile/contract';
import { sql } from 'kysely';
import { notBlocked } from '../connections';
import type { Context } from '../context';
import { cutPage, pastPosition, readCursor, timeAndId } from '../db/paging';
import type { Store } from '../db/store';
import { personColumns, presentPerson } from '../members';
import { presentNotification } from './present';

// A block deletes the pair's notifications. Both reads check as well, for one that was raised in the same instant.

export async function listNotifications(
  ctx: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notice>> {
  const rows = await ctx.db.query
    .selectFrom('notifications')
    .innerJoin('profiles', 'profiles.userId', 'notifications.actorId')
    .select(['id', 'kind', 'refId', 'read', 'createdAt', ...personColumns])
    .where('notifications.userId', '=', userId)
    .where(notBlocked(userId, 'notifications.actorId'))
    .where(pastPosition(['createdAt', 'id'], 'desc', readCursor(cursor, timeAndId)))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = cutPage(rows, limit, (row) => [row.createdAt, row.id]);
  return { ...page, items: page.items.map((row) => presentNotification(row, presentPerson(ctx, row))) };
}

export function countUnread({ query }: Store, userId: string): Promise<{ count: number }> {
  // A partial index serves a literal, but not a parameter.
  const unread = sql.lit(0 as const);
  return query
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('read', '=', unread)
    .where(notBlocked(userId, 'notifications.actorId'))
    .executeTakeFirstOrThrow();
}
