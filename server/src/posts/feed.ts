import { MAX_PAGE_SIZE, type Page, PAGE_SIZE, type PageQuery, type Post } from '@textile/contract';
import { type RawBuilder, sql } from 'kysely';
import { connectedTo, notBlocked } from '../connections';
import type { Context } from '../context';
import { pastPosition, readCursor, timeAndId } from '../db/paging';
import { topOfEach } from '../db/topOfEach';
import { type PostRow, presentPostPage, selectPosts } from './present';
import { postVisibleTo } from './visibility';

// A feed is the newest of two streams: the niche, which one index serves, and the viewer with their connections.
// The second is found by looking up each author or, for a large network, by walking the newest posts of all.

/** From here on, walking the newest posts is likely to fill a page sooner than looking up each connection. */
export const LARGE_NETWORK = 300;
/** How many posts that walk passes before it gives up. */
export const LONGEST_WALK = 3000;

type Sql = RawBuilder<unknown>;
const NEWEST_FIRST = sql`order by "createdAt" desc, id desc`;

export async function readFeed(ctx: Context, viewerId: string, { cursor, limit }: PageQuery): Promise<Page<Post>> {
  const { db } = ctx;
  // One of two constants, since PostgreSQL plans a statement afresh each time if its limit is a parameter.
  const size = (limit <= PAGE_SIZE ? PAGE_SIZE : MAX_PAGE_SIZE) + 1;
  const top = sql`${NEWEST_FIRST} limit ${sql.lit(size)}`;
  const published = sql`status = 'published' and ${pastPosition(['createdAt', 'id'], 'desc', readCursor(cursor, timeAndId))}`;
  const inNiche = sql`niche = (select niche from profiles where "userId" = ${viewerId})
    and visibility = 'public' and ${notBlocked(viewerId, 'authorId')}`;

  /** The time of the nth newest post, or 0 where there are fewer. */
  const timeOfNth = (n: number, where: Sql): Sql =>
    sql`coalesce((select "createdAt" from posts where ${published} and ${where} ${NEWEST_FIRST} limit 1 offset ${sql.lit(n - 1)}), 0)`;
  const postsSince = (since: number, where: Sql): Sql =>
    sql`select id, "createdAt" from posts where ${published} and "createdAt" >= ${since} and ${where}`;
  const newest = (since: number, where: Sql): Sql => sql`${postsSince(since, where)} ${top}`;
  const mergeWithNiche = (since: number, fromNetwork: Sql): Promise<PostRow[]> =>
    selectPosts(
      db,
      viewerId,
      sql`(select * from (${newest(since, inNiche)}) as niche union select * from (${fromNetwork}) as network ${top}) as chosen
        cross join posts`,
      sql`posts.id = chosen.id and ${postVisibleTo(viewerId)} order by chosen."createdAt" desc, chosen.id desc`,
    );

  // Nothing older than a full page of the niche can be on this page.
  const { rows: bounds } = await sql<{ oldest: number; walkEnd: number | null }>`
    select ${timeOfNth(size, inNiche)} as oldest,
      case when (select 1 from connection_edges where "userId" = ${viewerId} limit 1 offset ${sql.lit(LARGE_NETWORK - 1)}) = 1
        then ${timeOfNth(LONGEST_WALK, sql`true`)} end as "walkEnd"`.execute(db.query);
  const { oldest = 0, walkEnd = null } = bounds[0] ?? {};

  if (walkEnd !== null) {
    const since = Math.max(oldest, walkEnd);
    const byNetwork = sql`case when "authorId" = ${viewerId} then true else ${connectedTo(viewerId, 'authorId')} end`;
    const rows = await mergeWithNiche(since, newest(since, byNetwork));
    if (rows.length > limit || since === oldest) return presentPostPage(ctx, rows, limit);
  }

  const fromNetwork = topOfEach(db.dialect, {
    keys: sql`select "otherId" as key from connection_edges where "userId" = ${viewerId} union all select ${viewerId}`,
    rowsWhere: (isAuthor) => postsSince(oldest, sql`"authorId" ${isAuthor}`),
    order: NEWEST_FIRST,
    size,
  });
  return presentPostPage(ctx, await mergeWithNiche(oldest, fromNetwork), limit);
}
