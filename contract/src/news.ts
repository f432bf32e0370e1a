import { z } from 'zod';
import { endpoints, filterBy, pageOf, pageQuery } from './endpoint';
import { id, idempotencyKey, idParams, line, text, timestamp, webLink } from './fields';
import { mediaUrlSchema } from './media';
import { niches, nicheSchema } from './niches';

export const NEWS_LIMITS = { headline: 150, summary: 400, body: 20_000, sourceName: 120, region: 80 } as const;

const newsStatusSchema = z.enum(['draft', 'published', 'unpublished']);
export type NewsStatus = z.output<typeof newsStatusSchema>;

const newsItemSchema = z
  .object({
    id,
    headline: z.string(),
    summary: z.string(),
    body: z.string(),
    sourceName: z.string(),
    sourceUrl: z.string(),
    region: z.string(),
    niches: z.array(nicheSchema),
    imageUrl: z.string().nullable(),
    status: newsStatusSchema,
    publishedAt: timestamp.nullable().describe('When it was first published'),
    createdAt: timestamp,
  })
  .meta({ id: 'NewsItem' });
export type NewsItem = z.output<typeof newsItemSchema>;

export const newsContentSchema = z.object({
  headline: line({ min: 1, max: NEWS_LIMITS.headline }),
  summary: text({ min: 1, max: NEWS_LIMITS.summary }),
  body: text({ min: 1, max: NEWS_LIMITS.body }),
  sourceName: line({ min: 1, max: NEWS_LIMITS.sourceName }),
  sourceUrl: webLink,
  region: line({ min: 1, max: NEWS_LIMITS.region }),
  niches: z.array(nicheSchema).overwrite((chosen) => niches.filter((niche) => chosen.includes(niche))),
  imageUrl: mediaUrlSchema.nullish().describe('Null removes the image. Left out, it stays as it is'),
});
export type NewsContent = z.output<typeof newsContentSchema>;

const editorsItem = { access: 'editor', params: idParams, response: newsItemSchema } as const;

export const newsApi = endpoints({
  list: {
    summary: 'Published news with its full text, newest first',
    method: 'GET',
    path: '/news',
    query: pageQuery.extend({ niche: filterBy(nicheSchema) }),
    response: pageOf(newsItemSchema),
  },
  get: { summary: 'A published item', method: 'GET', path: '/news/:id', params: idParams, response: newsItemSchema },
  create: {
    summary: 'Write a draft. A repeated `localId` saves over the item that it first made',
    method: 'POST',
    path: '/news',
    access: 'editor',
    body: newsContentSchema.extend({ localId: idempotencyKey.optional() }),
    response: newsItemSchema,
    status: 201,
  },
  edit: { ...editorsItem, summary: 'Edit an item', method: 'PUT', path: '/news/:id', body: newsContentSchema },
  publish: { ...editorsItem, summary: 'Publish an item', method: 'POST', path: '/news/:id/publish' },
  unpublish: { ...editorsItem, summary: 'Take an item out of News', method: 'POST', path: '/news/:id/unpublish' },
  editorList: {
    summary: 'Items of every status, the last written first',
    method: 'GET',
    path: '/editor/news',
    access: 'editor',
    query: pageQuery,
    response: pageOf(newsItemSchema),
  },
  editorGet: { ...editorsItem, summary: 'An item of any status', method: 'GET', path: '/editor/news/:id' },
});
