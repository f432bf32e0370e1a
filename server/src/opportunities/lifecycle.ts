import type { NewOpportunity } from '@textile/contract';
import { sql } from 'kysely';
import type { Limit } from '../adapters/limits';
import type { Context } from '../context';
import { flag, type Store, type Transaction } from '../db/store';
import { notFound } from '../refusal';
import { listingLock, ownListing } from './access';
import { startAnnouncing } from './announce';
import { listingSkillRows, newListingRow, statusOf } from './rows';
import type { ListingRow } from './tables';

// Each listing may notify thousands of members.
const POSTING: Limit = { name: 'listings', points: 100, seconds: 24 * 60 * 60 };
const UNLISTED_PER_SWEEP = 500;

async function findRepeat(
  { query }: Store,
  posterId: string,
  localId: string | undefined,
): Promise<string | undefined> {
  if (localId === undefined) return undefined;
  const first = await query
    .selectFrom('opportunities')
    .select('id')
    .where((eb) => eb.and({ posterId, localId }))
    .executeTakeFirst();
  return first?.id;
}

async function indexSkills({ query }: Transaction, listing: ListingRow): Promise<void> {
  const rows = listingSkillRows(listing);
  if (rows.length > 0) await query.insertInto('opportunity_skills').values(rows).execute();
}

export async function postListing(
  ctx: Context,
  posterId: string,
  given: NewOpportunity,
): Promise<{ id: string; isNew: boolean }> {
  const firstId = await findRepeat(ctx.db, posterId, given.localId);
  if (firstId) return { id: firstId, isNew: false };
  await ctx.limits.spend(POSTING, posterId);

  return ctx.db.transact(async (tx) => {
    const listing = { ...newListingRow(posterId, given, ctx.clock.now()), announcedUpTo: '' };
    const inserted = await tx.query
      .insertInto('opportunities')
      .values(listing)
      .onConflict((conflict) => conflict.columns(['posterId', 'localId']).doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) return { id: (await findRepeat(tx, posterId, given.localId)) ?? notFound(), isNew: false };

    await indexSkills(tx, listing);
    tx.afterCommit(() => startAnnouncing(ctx, listing.id));
    return { id: listing.id, isNew: true };
  });
}

/** Closes, hides or restores a listing, and keeps the indexes of "For you" in step. The caller holds its lock. */
export async function changeListing(
  ctx: Context,
  tx: Transaction,
  listing: ListingRow,
  change: Partial<Pick<ListingRow, 'closedAt' | 'hidden'>>,
): Promise<void> {
  const listed = flag(statusOf({ ...listing, ...change }, ctx.clock.now()) === 'open');
  await tx.query
    .updateTable('opportunities')
    .set({ ...change, listed })
    .where('id', '=', listing.id)
    .execute();
  await tx.query.deleteFrom('opportunity_skills').where('id', '=', listing.id).execute();
  await indexSkills(tx, { ...listing, listed });
}

export function closeListing(ctx: Context, posterId: string, id: string): Promise<void> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(listingLock(id));
    const listing = await ownListing(tx, posterId, id);
    if (listing.closedAt === null) await changeListing(ctx, tx, listing, { closedAt: ctx.clock.now() });
  });
}

/** Only keeps the indexes small: every read compares the time itself. */
export function unlistExpired(ctx: Context): Promise<void> {
  return ctx.db.transact(async ({ query, dialect }) => {
    const expired = query
      .selectFrom('opportunities')
      .select('id')
      .where('listed', '=', sql.lit(1))
      .where('expiresAt', '<=', ctx.clock.now())
      .limit(UNLISTED_PER_SWEEP);
    const rows = await query
      .updateTable('opportunities')
      .set({ listed: 0 })
      .where('id', 'in', expired)
      .returning('id')
      .execute();
    const ids = rows.map(({ id }) => id);
    await query.deleteFrom('opportunity_skills').where(dialect.among('id', ids)).execute();
  });
}
