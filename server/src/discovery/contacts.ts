import type { ContactSettings, Member, Page, PageQuery } from '@textile/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Caller } from '../accounts';
import { notBlocked } from '../connections';
import type { Context } from '../context';
import { cutPage, pastPosition, readCursor, textAndId } from '../db/paging';
import { memberLock } from '../db/store';
import { contactHashOf, memberColumns, presentMembers } from '../members';
import { spendTries } from './contactAllowance';
import { countHashes, storeHashes } from './contactHashes';

/** The members with one of the hashes whom the viewer may find, by name. */
async function pageOfMatches(
  ctx: Context,
  viewerId: string,
  hasHash: Expression<SqlBool>,
  { cursor, limit }: PageQuery,
): Promise<Page<Member>> {
  const rows = await ctx.db.query
    .selectFrom('profiles')
    .select([...memberColumns, 'nameKey'])
    .where(hasHash)
    .where('hidden', '=', 0)
    .where('userId', '<>', viewerId)
    .where(notBlocked(viewerId, 'profiles.userId'))
    .where(pastPosition(['nameKey', 'userId'], 'asc', readCursor(cursor, textAndId)))
    .orderBy('nameKey')
    .orderBy('userId')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = cutPage(rows, limit, (row) => [row.nameKey, row.userId]);
  return { items: await presentMembers(ctx, ctx.db, viewerId, items), nextCursor };
}

export async function matchContacts(ctx: Context, userId: string, given: readonly string[]): Promise<Page<Member>> {
  const hashes = [...new Set(given)].sort();
  if (hashes.length === 0) return { items: [], nextCursor: null };

  const stored = ctx.db.transact(async (tx) => {
    await tx.lock(memberLock(userId));
    await spendTries(ctx, tx, userId, hashes.length);
    await storeHashes(tx, userId, hashes);
  });
  const found = pageOfMatches(ctx, userId, ctx.db.dialect.among('contactEmailHash', hashes), { limit: hashes.length });
  // The two run side by side, and a refusal of the first still withholds the second.
  const [, matches] = await Promise.all([stored, found]);
  return matches;
}

export function listContactMatches(ctx: Context, userId: string, page: PageQuery): Promise<Page<Member>> {
  const isStored = sql<SqlBool>`"contactEmailHash" in (select hash from contact_hashes where "userId" = ${userId})`;
  return pageOfMatches(ctx, userId, isStored, page);
}

export async function loadContactSettings({ db }: Context, userId: string): Promise<ContactSettings> {
  const profile = await db.query
    .selectFrom('profiles')
    .select('contactEmailHash')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { findable: Boolean(profile?.contactEmailHash), storedHashes: await countHashes(db, userId) };
}

export async function setFindable(ctx: Context, { userId, email }: Caller, findable: boolean): Promise<void> {
  const contactEmailHash = findable ? contactHashOf(email) : null;
  await ctx.db.transact((tx) =>
    tx.query.updateTable('profiles').set({ contactEmailHash }).where('userId', '=', userId).execute(),
  );
}
