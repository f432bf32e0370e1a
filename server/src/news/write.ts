import type { NewsContent, NewsItem } from '@textile/contract';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Transaction } from '../db/store';
import { setAttachments } from '../media';
import { notFound } from '../refusal';
import { loadNews } from './read';

async function setImage(
  ctx: Context,
  tx: Transaction,
  editorId: string,
  id: string,
  url?: string | null,
): Promise<void> {
  if (url === undefined) return;
  const urls = url ? [url] : [];
  const [image = null] = await setAttachments(ctx, tx, { subjectId: id, actorId: editorId, urls, signed: false });
  await tx.query.updateTable('news_items').set({ image }).where('id', '=', id).execute();
}

export function createNews(
  ctx: Context,
  editorId: string,
  { localId, imageUrl, niches, ...words }: NewsContent & { localId?: string },
): Promise<NewsItem> {
  const content = { ...words, niches: JSON.stringify(niches) };
  return ctx.db.transact(async (tx) => {
    const { id } = await tx.query
      .insertInto('news_items')
      .values({ ...content, id: newId(), localId, status: 'draft', createdAt: ctx.clock.now() })
      // The editor may have typed on between a save whose answer was lost and its repeat.
      .onConflict((conflict) => conflict.column('localId').doUpdateSet(content))
      .returning('id')
      .executeTakeFirstOrThrow();
    await setImage(ctx, tx, editorId, id, imageUrl);
    return loadNews(ctx, tx, id);
  });
}

export function editNews(
  ctx: Context,
  editorId: string,
  id: string,
  { imageUrl, niches, ...words }: NewsContent,
): Promise<NewsItem> {
  return ctx.db.transact(async (tx) => {
    const { numUpdatedRows } = await tx.query
      .updateTable('news_items')
      .set({ ...words, niches: JSON.stringify(niches) })
      .where('id', '=', id)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) notFound();
    await setImage(ctx, tx, editorId, id, imageUrl);
    return loadNews(ctx, tx, id);
  });
}

/** An item keeps its first date, so that one taken down for a correction does not come back as new. */
export function publishNews(ctx: Context, id: string): Promise<NewsItem> {
  return ctx.db.transact(async (tx) => {
    await tx.query
      .updateTable('news_items')
      .set((eb) => ({ status: 'published', publishedAt: eb.fn.coalesce('publishedAt', eb.val(ctx.clock.now())) }))
      .where('id', '=', id)
      .execute();
    return loadNews(ctx, tx, id);
  });
}

export function unpublishNews(ctx: Context, id: string): Promise<NewsItem> {
  return ctx.db.transact(async (tx) => {
    await tx.query
      .updateTable('news_items')
      .set({ status: 'unpublished' })
      .where('id', '=', id)
      .where('status', '=', 'published')
      .execute();
    return loadNews(ctx, tx, id);
  });
}
