import {
  type Conversation,
  type ConversationsQuery,
  type Page,
  type Relationship,
  searchWords,
} from '@textile/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import { isoTime } from '../adapters/clock';
import { connectedBy, loadRelationships } from '../connections';
import type { Context } from '../context';
import { cutPage, pastPosition, readCursor, timeAndId } from '../db/paging';
import type { Flag } from '../db/store';
import { memberColumns, type MemberRow, presentMember } from '../members';
import { notFound } from '../refusal';
import { presentMessage } from './present';
import type { MessageRow } from './tables';

interface ConversationRow extends MemberRow, Omit<MessageRow, 'id'> {
  /** The last message's. With none, it and the message's other columns are null. */
  id: string | null;
  readOnly: Flag;
  note: string | null;
  noteAuthorId: string | null;
  readSeq: number;
  unreadCount: number;
  lastInTouchAt: number;
  blockedAt: number | null;
  /** Null unless the two are connected. */
  connectionId: string | null;
}

const hasMessage = (row: ConversationRow): row is ConversationRow & MessageRow => row.id !== null;

const SELECTION = sql.raw(`
  ${memberColumns.map((column) => column.replace(/\w+$/, '"$&"')).join(', ')},
  page."conversationId", page."readSeq", page."unreadCount", page."lastInTouchAt",
  conversations."readOnly", conversations.note, conversations."noteAuthorId",
  last.id, last.seq, last."senderId", last."clientId", last.body, last."createdAt"`);

async function loadRows(
  ctx: Context,
  viewerId: string,
  conditions: Expression<SqlBool>[],
  limit: number,
): Promise<ConversationRow[]> {
  // The page is cut first, so that the joins cost the same however many conversations the member has.
  const { rows } = await sql<ConversationRow>`
    select ${SELECTION},
      case conversations."readOnly" when 0 then
        (select "connectionId" from connection_edges where "userId" = page."userId" and "otherId" = page."otherId") end as "connectionId",
      case conversations."readOnly" when 1 then
        (select "createdAt" from blocks where "blockerId" = page."userId" and "blockedId" = page."otherId") end as "blockedAt"
    from (
      select * from conversation_members as side
      where side."userId" = ${viewerId} and ${sql.join(conditions, sql` and `)}
      order by side."lastInTouchAt" desc, side."conversationId" desc
      limit ${sql.lit(limit)}
    ) as page
    join conversations on conversations.id = page."conversationId"
    join profiles on profiles."userId" = page."otherId"
    left join messages as last on last."conversationId" = conversations.id and last.seq = conversations."lastSeq"
    order by page."lastInTouchAt" desc, page."conversationId" desc`.execute(ctx.db.query);
  return rows;
}

async function present(ctx: Context, viewerId: string, rows: readonly ConversationRow[]): Promise<Conversation[]> {
  const parted = rows.flatMap(({ connectionId, userId }) => (connectionId ? [] : userId));
  const partedRelationship = await loadRelationships(ctx, ctx.db, viewerId, parted);
  const relationshipIn = ({ connectionId, conversationId, userId }: ConversationRow): Relationship =>
    connectionId ? connectedBy(connectionId, conversationId) : partedRelationship(userId);
  return rows.map((row) => ({
    id: row.conversationId,
    member: presentMember(ctx, row, relationshipIn(row)),
    lastMessage: hasMessage(row) ? presentMessage(row) : null,
    unreadCount: row.unreadCount,
    readOnly: row.readOnly === 1,
    readSeq: row.readSeq,
    lastInTouchAt: isoTime(row.lastInTouchAt),
    note: row.note && row.noteAuthorId ? { authorId: row.noteAuthorId, body: row.note } : null,
    blocked: row.blockedAt !== null,
  }));
}

const FILTERS = {
  unread: sql<SqlBool>`side."unreadCount" > 0`,
  writable: sql<SqlBool>`(select "readOnly" from conversations where id = side."conversationId") = 0`,
};

export async function listConversations(
  ctx: Context,
  viewerId: string,
  { q = '', only, cursor, limit }: ConversationsQuery,
): Promise<Page<Conversation>> {
  const conditions = [
    pastPosition(['side.lastInTouchAt', 'side.conversationId'], 'desc', readCursor(cursor, timeAndId)),
  ];
  if (only) conditions.push(FILTERS[only]);
  const words = searchWords(q).map((word) => ctx.db.dialect.contains('nameKey', word));
  if (words.length > 0)
    conditions.push(sql`(select ${sql.join(words, sql` and `)} from profiles where "userId" = side."otherId")`);

  const rows = await loadRows(ctx, viewerId, conditions, limit + 1);
  const { items, nextCursor } = cutPage(rows, limit, (row) => [row.lastInTouchAt, row.conversationId]);
  return { items: await present(ctx, viewerId, items), nextCursor };
}

export async function loadConversation(ctx: Context, viewerId: string, id: string): Promise<Conversation> {
  const rows = await loadRows(ctx, viewerId, [sql`side."conversationId" = ${id}`], 1);
  return (await present(ctx, viewerId, rows))[0] ?? notFound();
}
