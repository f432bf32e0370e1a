import type { Page, PageQuery, PostComment, PostStatus } from '@textile/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import { isoTime } from '../adapters/clock';
import type { Context } from '../context';
import { newId } from '../db/ids';
import { cutPage, pastPosition, readCursor, timeAndId } from '../db/paging';
import { memberLock, type Store, type Transaction } from '../db/store';
import { personColumns, presentPerson } from '../members';
import { notify, retract } from '../notifications';
import { notFound, Refusal } from '../refusal';
import { changeCount } from './counts';
import { commentVisibleTo, visibleCommentAuthor, visiblePostAuthor } from './visibility';

async function loadComments(
  ctx: Context,
  store: Store,
  postId: string,
  where: Expression<SqlBool>,
  limit: number,
): Promise<Page<PostComment>> {
  const rows = await store.query
    .selectFrom('comments')
    .innerJoin('profiles', 'profiles.userId', 'comments.authorId')
    .select(['comments.id', 'comments.body', 'comments.status', 'comments.createdAt', ...personColumns])
    .where('comments.postId', '=', postId)
    .where(where)
    .orderBy('comments.createdAt', 'desc')
    .orderBy('comments.id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = cutPage(rows, limit, (row) => [row.createdAt, row.id]);
  return {
    nextCursor,
    items: items.map(({ id, body, status, createdAt, ...author }) => ({
      id,
      postId,
      authorId: author.userId,
      author: presentPerson(ctx, author),
      body,
      status,
      createdAt: isoTime(createdAt),
    })),
  };
}

export async function listComments(
  ctx: Context,
  viewerId: string,
  postId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PostComment>> {
  const past = pastPosition(['comments.createdAt', 'comments.id'], 'desc', readCursor(cursor, timeAndId));
  if (!(await visiblePostAuthor(ctx.db, viewerId, postId))) notFound();
  return loadComments(ctx, ctx.db, postId, sql`${past} and ${commentVisibleTo(viewerId)}`, limit);
}

export function addComment(
  ctx: Context,
  authorId: string,
  postId: string,
  { body, localId = newId() }: { body: string; localId?: string },
): Promise<PostComment> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(memberLock(authorId));
    const postAuthorId = (await visiblePostAuthor(tx, authorId, postId)) ?? notFound();
    const added = await tx.query
      .insertInto('comments')
      .values({ id: newId(), postId, authorId, localId, body, createdAt: ctx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (added) {
      if ((await changeCount(tx, postId, 'commentCount', 1))?.status === 'deleted') notFound();
      await notify(ctx, tx, [{ userId: postAuthorId, kind: 'comment', refId: postId, actorId: authorId }]);
    }
    const sameComment = sql<SqlBool>`comments."authorId" = ${authorId} and comments."localId" = ${localId}`;
    return (await loadComments(ctx, tx, postId, sameComment, 1)).items[0] ?? notFound();
  });
}

/** Changes the status if it is `from`, and keeps the post's count and its author's notification true. */
export async function moveComment(
  ctx: Context,
  tx: Transaction,
  id: string,
  from: PostStatus,
  to: PostStatus,
): Promise<void> {
  const moved = await tx.query
    .updateTable('comments')
    .set({ status: to })
    .where('id', '=', id)
    .where('status', '=', from)
    .returning(['postId', 'authorId'])
    .executeTakeFirst();
  if (!moved || (from !== 'published' && to !== 'published')) return;

  await changeCount(tx, moved.postId, 'commentCount', to === 'published' ? 1 : -1);
  const remaining = await tx.query
    .selectFrom('comments')
    .select('id')
    .where((eb) => eb.and({ ...moved, status: 'published' }))
    .limit(1)
    .executeTakeFirst();
  if (!remaining) await retract(ctx, tx, { kind: 'comment', refId: moved.postId, actorId: moved.authorId });
}

export function deleteComment(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(memberLock(userId));
    if (((await visibleCommentAuthor(tx, userId, id)) ?? notFound()) !== userId) throw new Refusal('forbidden');
    await moveComment(ctx, tx, id, 'published', 'deleted');
    await moveComment(ctx, tx, id, 'hidden', 'deleted');
  });
}
