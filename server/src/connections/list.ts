import { type ConnectionSort, type KeptConnection, type Page, type PageQuery, searchWords } from '@textile/contract';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { z } from 'zod';
import { DAY, isoTime } from '../adapters/clock';
import type { Context } from '../context';
import { cutPage, pastPosition, readCursor, textAndId, timeAndId } from '../db/paging';
import type { Dialect } from '../db/store';
import { memberColumns, presentMember } from '../members';
import { presentConnection } from './present';
import { relationshipIn } from './rules';

const CATCH_UP_AFTER = 60 * DAY;
const CATCH_UP_SIZE = 5;

interface Sort {
  /** A sort key, then a column that breaks ties. */
  columns: readonly [string, string];
  direction: 'asc' | 'desc';
  cursor: z.ZodType<[string | number, string]>;
  /** Brings in the columns, where the edge lacks them. */
  join?: RawBuilder<unknown>;
}

const WITH_NAME = sql`join profiles as named on named."userId" = edge."otherId"`;
const WITH_THREAD = sql`join conversation_members as thread on thread."userId" = edge."userId" and thread."otherId" = edge."otherId"`;

const SORTS: Record<ConnectionSort, Sort> = {
  newest: { columns: ['edge.connectedAt', 'edge.otherId'], direction: 'desc', cursor: timeAndId },
  name: { columns: ['named.nameKey', 'edge.otherId'], direction: 'asc', cursor: textAndId, join: WITH_NAME },
  out_of_touch: {
    columns: ['thread.lastInTouchAt', 'thread.conversationId'],
    direction: 'asc',
    cursor: timeAndId,
    join: WITH_THREAD,
  },
};

function inNameOrNote(dialect: Dialect, userId: string, word: string): Expression<SqlBool> {
  const noted = sql`select "otherId" from private_notes where "userId" = ${userId} and ${dialect.contains('bodyKey', word)}`;
  return sql`(${dialect.contains('named.nameKey', word)} or edge."otherId" in (${noted}))`;
}

interface Choice extends PageQuery {
  sort: ConnectionSort;
  q?: string;
  only?: Expression<SqlBool>;
}

/** Chooses a page of edges from the indexes alone, and joins the wide rows to that page only. */
export async function listConnections(
  ctx: Context,
  userId: string,
  { sort, q = '', only = sql`true`, cursor, limit }: Choice,
): Promise<Page<KeptConnection>> {
  const { query, dialect } = ctx.db;
  const { columns, direction, cursor: cursorShape, join } = SORTS[sort];
  const words = [...new Set(searchWords(q))];
  const joins = new Set([join ?? sql``, words.length > 0 ? WITH_NAME : sql``]);
  const conditions = [
    sql`edge."userId" = ${userId}`,
    only,
    pastPosition(columns, direction, readCursor(cursor, cursorShape)),
    ...words.map((word) => inNameOrNote(dialect, userId, word)),
  ];
  const chosen = sql<{ otherId: string; sortKey: string | number; tieKey: string }>`(
    select edge."otherId", ${sql.ref(columns[0])} as "sortKey", ${sql.ref(columns[1])} as "tieKey"
    from connection_edges as edge ${sql.join([...joins], sql` `)}
    where ${sql.join(conditions, sql` and `)}
    order by "sortKey" ${sql.raw(direction)}, "tieKey" ${sql.raw(direction)}
    limit ${limit + 1})`;

  const rows = await query
    .selectFrom(chosen.as('chosen'))
    .innerJoin('profiles', 'profiles.userId', 'chosen.otherId')
    .innerJoin('connection_edges as edge', (on) =>
      on.on('edge.userId', '=', userId).onRef('edge.otherId', '=', 'chosen.otherId'),
    )
    .innerJoin('connections', 'connections.id', 'edge.connectionId')
    .innerJoin('conversation_members as thread', (on) =>
      on.on('thread.userId', '=', userId).onRef('thread.conversationId', '=', 'connections.conversationId'),
    )
    .leftJoin('private_notes as noted', (on) =>
      on.on('noted.userId', '=', userId).onRef('noted.otherId', '=', 'chosen.otherId'),
    )
    .selectAll('connections')
    .select([...memberColumns, 'sortKey', 'tieKey', 'edge.connectedAt', 'thread.lastInTouchAt', 'noted.body'])
    .orderBy('sortKey', direction)
    .orderBy('tieKey', direction)
    .execute();

  const { items, nextCursor } = cutPage(rows, limit, (row) => [row.sortKey, row.tieKey]);
  const now = ctx.clock.now();
  return {
    items: items.map((row) => ({
      ...presentConnection(row, presentMember(ctx, row, relationshipIn([row], userId, now))),
      connectedAt: isoTime(row.connectedAt),
      lastInTouchAt: isoTime(row.lastInTouchAt),
      privateNote: row.body,
    })),
    nextCursor,
  };
}

export async function listCatchUp(ctx: Context, userId: string): Promise<Page<KeptConnection>> {
  const only = sql<SqlBool>`thread."lastInTouchAt" <= ${ctx.clock.now() - CATCH_UP_AFTER}`;
  const { items } = await listConnections(ctx, userId, { sort: 'out_of_touch', only, limit: CATCH_UP_SIZE });
  return { items, nextCursor: null };
}
