import type { Message, MessagesQuery, Page } from '@textile/contract';
import { z } from 'zod';
import { cutPage, readCursor } from '../db/paging';
import type { Store } from '../db/store';
import { notFound } from '../refusal';
import { presentMessage } from './present';

const position = z.tuple([z.enum(['after', 'before']), z.int()]);

export async function listMessages(
  { query }: Store,
  viewerId: string,
  conversationId: string,
  { cursor, limit, ...bounds }: MessagesQuery,
): Promise<Page<Message>> {
  const resumed = readCursor(cursor, position);
  if (resumed) bounds[resumed[0]] = resumed[1];
  const isForward = bounds.after !== undefined;

  const side = await query
    .selectFrom('conversation_members')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', viewerId)
    .executeTakeFirst();
  if (!side) notFound();

  const rows = await query
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('seq', '>', bounds.after ?? 0)
    .where('seq', '<', bounds.before ?? Number.MAX_SAFE_INTEGER)
    .orderBy('seq', isForward ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = cutPage(rows, limit, ({ seq }) => [isForward ? 'after' : 'before', seq]);
  return { items: (isForward ? items : items.reverse()).map(presentMessage), nextCursor };
}
