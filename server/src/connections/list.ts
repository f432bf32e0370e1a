import { type ConnectionSort, type KeptConnection, type Page, type PageQuery, searchWords } from '@textile/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import { DAY, isoTime } from '../adapters/clock';
import type { Context } from '../context';
import { cutPage, pastPosition, readCursor, textAndId, timeAndId } from '../db/paging';
import type { Store } from '../db/store';
import { memberColumns, presentMember } from '../members';
import { amongConnectionsOf, connectedTo } from './conditions';
import { presentConnection, shownColumns } from './present';
import { pairOf, relationshipIn } from './rules';

const CATCH_UP_AFTER = 60 * DAY;
const CATCH_UP_SIZE = 5;

/** Each sort walks one index: the member's id, a sort key, and a column that breaks ties. */
const SORTS = {
  newest: { table: 'connection_edges', columns: ['connectedAt', 'otherId'], direction: 'desc', shape: timeAndId },
  name: { table: 'connection_edges', columns: ['otherNameKey', 'otherId'], direction: 'asc', shape: textAndId },
  out_of_touch: {
    table: 'conversation_members',
    columns: ['lastInTouchAt', 'conversationId'],
    direction: 'asc',
    shape: timeAndId,
  },
} as const;

interface Choice extends PageQuery {
  sort: ConnectionSort;
  q?: string;
  only?: Expression<SqlBool>;
}

/** True of an edge when each word is in the other's name or in the member's note on them. */
function matching({ dialect }: Store, userId: string, q: string): Expression<SqlBool> {
  const tests = [...new Set(searchWords(q))].map((word) => {
    const noted = sql`select "otherId" from private_notes where "userId" = ${userId} and ${dialect.contains('bodyKey', word)}`;
    return sql`(${dialect.contains('otherNameKey', word)} or "otherId" in (${noted}))`;
  });
  return sql`${sql.join([sql`true`, ...tests], sql` and `)}`;
}

/** Conversations outlast connections. A plain page tests its few rows, and a search may have to test them all. */
function threadsMatching(store: Store, userId: string, q: string): Expression<SqlBool> {
  const other = 'conversation_members.otherId';
  return q ? amongConnectionsOf(userId, other, matching(store, userId, q)) : connectedTo(userId, other);
}

async function chooseMembers(
  store: Store,
  userId: string,
  { sort, q = '', only = sql`true`, cursor, limit }: Choice,
): Promise<Page<{ otherId: string }>> {
  const { table, columns, direction, shape } = SORTS[sort];
  const { rows } = await sql<{ otherId: string; sortKey: string | number; tieKey: string }>`
    select "otherId", ${sql.ref(columns[0])} as "sortKey", ${sql.ref(columns[1])} as "tieKey"
    from ${sql.table(table)}
    where "userId" = ${userId}
      and ${pastPosition(columns, direction, readCursor<[string | number, string]>(cursor, shape))}
      and ${only}
      and ${table === 'connection_edges' ? matching(store, userId, q) : threadsMatching(store, userId, q)}
    order by "sortKey" ${sql.raw(direction)}, "tieKey" ${sql.raw(direction)}
    limit ${limit + 1}`.execute(store.query);
  return cutPage(rows, limit, (row) => [row.sortKey, row.tieKey]);
}

async function loadKept(ctx: Context, userId: string, otherIds: string[]): Promise<KeptConnection[]> {
  const { query, dialect } = ctx.db;
  const pairs = otherIds.map((otherId) => pairOf(userId, otherId));
  const rows = await query
    .selectFrom('connections')
    .innerJoin('profiles', (join) =>
      join.on('profiles.userId', '=', sql`case "requesterId" when ${userId} then "addresseeId" else "requesterId" end`),
    )
    .select([
      ...shownColumns,
      ...memberColumns,
      // Both sides hold the same time. Naming one would tempt the planner to scan all of that member's conversations.
      sql<number>`(select max("lastInTouchAt") from conversation_members as thread where thread."conversationId" = connections."conversationId")`.as(
        'lastInTouchAt',
      ),
      sql<
        string | null
      >`(select body from private_notes as noted where noted."userId" = ${userId} and noted."otherId" = profiles."userId")`.as(
        'privateNote',
      ),
    ])
    .where(dialect.among('pair', pairs))
    .where('status', '=', 'accepted')
    .$narrowType<{ respondedAt: number }>()
    .execute();

  const now = ctx.clock.now();
  return rows
    .sort((a, b) => otherIds.indexOf(a.userId) - otherIds.indexOf(b.userId))
    .map((row) =>
      Object.assign(presentConnection(row, presentMember(ctx, row, relationshipIn([row], userId, now))), {
        connectedAt: isoTime(row.respondedAt),
        lastInTouchAt: isoTime(row.lastInTouchAt),
        privateNote: row.privateNote,
      }),
    );
}

export async function listConnections(ctx: Context, userId: string, choice: Choice): Promise<Page<KeptConnection>> {
  const { items, nextCursor } = await chooseMembers(ctx.db, userId, choice);
  const otherIds = items.map(({ otherId }) => otherId);
  return { items: await loadKept(ctx, userId, otherIds), nextCursor };
}

export async function listCatchUp(ctx: Context, userId: string): Promise<Page<KeptConnection>> {
  const only = sql<SqlBool>`"lastInTouchAt" <= ${ctx.clock.now() - CATCH_UP_AFTER}`;
  const { items } = await listConnections(ctx, userId, { sort: 'out_of_touch', only, limit: CATCH_UP_SIZE });
  return { items, nextCursor: null };
}
