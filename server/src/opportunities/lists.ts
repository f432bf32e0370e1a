import type { Opportunity, Page, PageQuery } from '@textile/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { cutPage, pastPosition, readCursor, timeAndId } from '../db/paging';
import { listingVisibleTo, visibleListing } from './access';
import { loadListings, loadViewer } from './present';

/** Each of a member's own lists: its table, and the columns that name the member and the listing. */
const LISTS = {
  saved: { table: 'saved_opportunities', member: 'entry.userId', listing: 'entry.opportunityId' },
  applied: { table: 'applications', member: 'entry.applicantId', listing: 'entry.opportunityId' },
  posted: { table: 'opportunities', member: 'entry.posterId', listing: 'entry.id' },
};

export async function listOwn(
  ctx: Context,
  userId: string,
  list: keyof typeof LISTS,
  { cursor, limit }: PageQuery,
): Promise<Page<Opportunity>> {
  const { table, member, listing } = LISTS[list];
  const { rows } = await sql<{ id: string; createdAt: number }>`
    select opportunities.id, entry."createdAt"
    from ${sql.table(table)} as entry join opportunities on opportunities.id = ${sql.ref(listing)}
    where ${sql.ref(member)} = ${userId} and ${listingVisibleTo(userId)}
      and ${pastPosition(['entry.createdAt', listing], 'desc', readCursor(cursor, timeAndId))}
    order by entry."createdAt" desc, ${sql.ref(listing)} desc
    limit ${limit + 1}`.execute(ctx.db.query);

  const page = cutPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
  const ids = page.items.map(({ id }) => id);
  return { ...page, items: await loadListings(ctx, await loadViewer(ctx.db, userId), ids) };
}

export function saveListing(ctx: Context, userId: string, opportunityId: string): Promise<void> {
  return ctx.db.transact(async (tx) => {
    await visibleListing(tx, userId, opportunityId);
    await tx.query
      .insertInto('saved_opportunities')
      .values({ userId, opportunityId, createdAt: ctx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export function unsaveListing(ctx: Context, userId: string, opportunityId: string): Promise<void> {
  return ctx.db.transact(async (tx) => {
    await tx.query
      .deleteFrom('saved_opportunities')
      .where((eb) => eb.and({ userId, opportunityId }))
      .execute();
  });
}
