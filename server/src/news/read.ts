import type { NewsItem, Niche, Page, PageQuery } from '@textile/contract';
import { isoTime } from '../adapters/clock';
import type { Context } from '../context';
import { cutPage, pastPosition, readCursor, timeAndId } from '../db/paging';
import type { Store } from '../db/store';
import { openMediaUrl } from '../media';
import { notFound } from '../refusal';
import type { NewsRow } from './tables';

function presentNews(ctx: Context, row: NewsRow): NewsItem {
  return {
    id: row.id,
    headline: row.headline,
    summary: row.summary,
    body: row.body,
    sourceName: row.sourceName,
    sourceUrl: row.sourceUrl,
    region: row.region,
    niches: JSON.parse(row.niches) as Niche[],
    imageUrl: row.image && openMediaUrl(ctx, row.image),
    status: row.status,
    publishedAt: isoTime(row.publishedAt),
    createdAt: isoTime(row.createdAt),
  };
}

/** An item of any status. */
export async function loadNews(ctx: Context, { query }: Store, id: string): Promise<NewsItem> {
  const row = await query.selectFrom('news_items').selectAll().where('id', '=', id).executeTakeFirst();
  return presentNews(ctx, row ?? notFound());
}

export async function loadPublishedNews(ctx: Context, id: string): Promise<NewsItem> {
  const item = await loadNews(ctx, ctx.db, id);
  return item.status === 'published' ? item : notFound();
}

export async function listNews(
  ctx: Context,
  scope: 'published' | 'all',
  { cursor, limit, niche }: PageQuery & { niche?: Niche },
): Promise<Page<NewsItem>> {
  const time = scope === 'published' ? 'publishedAt' : 'createdAt';
  const rows = await ctx.db.query
    .selectFrom('news_items')
    .selectAll()
    .$if(scope === 'published', (all) => all.where('status', '=', 'published'))
    .$if(niche !== undefined, (all) => all.where(ctx.db.dialect.contains('niches', `"${niche}"`)))
    .where(pastPosition([time, 'id'], 'desc', readCursor(cursor, timeAndId)))
    .orderBy(time, 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = cutPage(rows, limit, (row) => [row[time] ?? 0, row.id]);
  return { ...page, items: page.items.map((row) => presentNews(ctx, row)) };
}
