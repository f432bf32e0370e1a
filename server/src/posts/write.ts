import type { Post, PostContent } from '@textile/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { newId } from '../db/ids';
import { memberLock, type Transaction } from '../db/store';
import { setAttachments } from '../media';
import { retract } from '../notifications';
import { notFound, Refusal } from '../refusal';
import { loadPost, type PostRow, presentPost, selectPosts } from './present';
import { visiblePostAuthor } from './visibility';

type ContentColumns = Pick<PostRow, 'type' | 'title' | 'body' | 'visibility' | 'images'>;

async function attachImages(
  ctx: Context,
  tx: Transaction,
  actorId: string,
  subjectId: string,
  urls: readonly string[],
): Promise<string> {
  return JSON.stringify(await setAttachments(ctx, tx, { subjectId, actorId, urls, signed: true }));
}

function columnsOf({ type, title, body, visibility }: PostContent, images: string): ContentColumns {
  return { type, title: type === 'article' ? (title ?? null) : null, body, visibility, images };
}

export function publishPost(
  ctx: Context,
  authorId: string,
  localId: string,
  content: PostContent,
): Promise<{ post: Post; isNew: boolean }> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(memberLock(authorId));
    const sameDraft = sql`posts."authorId" = ${authorId} and posts."localId" = ${localId}`;
    const [first] = await selectPosts(tx, authorId, sql`posts`, sameDraft);
    if (first) return { post: presentPost(ctx, first), isNew: false };

    const id = newId();
    const images = content.imageUrls.length > 0 ? await attachImages(ctx, tx, authorId, id, content.imageUrls) : '[]';
    const profile = await tx.query
      .selectFrom('profiles')
      .select('niche')
      .where('userId', '=', authorId)
      .executeTakeFirst();
    const { niche } = profile ?? notFound();
    await tx.query
      .insertInto('posts')
      .values({ ...columnsOf(content, images), id, authorId, niche, localId, createdAt: ctx.clock.now() })
      .execute();
    return { post: await loadPost(ctx, tx, authorId, id), isNew: true };
  });
}

export function editPost(ctx: Context, userId: string, id: string, content: PostContent): Promise<Post> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(memberLock(userId));
    if (((await visiblePostAuthor(tx, userId, id)) ?? notFound()) !== userId) throw new Refusal('forbidden');

    const edited = columnsOf(content, await attachImages(ctx, tx, userId, id, content.imageUrls));
    await tx.query
      .updateTable('posts')
      .set({ ...edited, editedAt: ctx.clock.now() })
      .where('id', '=', id)
      // Saving with no change is not an edit.
      .where((eb) =>
        eb.or(Object.entries(edited).map(([column, value]) => eb(sql.ref(column), 'is distinct from', sql.val(value)))),
      )
      .execute();
    return loadPost(ctx, tx, userId, id);
  });
}

/** Deleting one's post again succeeds again. */
export function deletePost(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(memberLock(userId));
    const deleted = await tx.query
      .updateTable('posts')
      .set({ status: 'deleted', images: '[]' })
      .where('id', '=', id)
      .where('authorId', '=', userId)
      .returning('id')
      .executeTakeFirst();
    if (!deleted) throw new Refusal((await visiblePostAuthor(tx, userId, id)) ? 'forbidden' : 'not_found');

    await attachImages(ctx, tx, userId, id, []);
    for (const kind of ['like', 'comment'] as const) await retract(ctx, tx, { kind, refId: id });
  });
}
