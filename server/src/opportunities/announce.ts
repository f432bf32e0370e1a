import { NICHE_POINTS, niches } from '@textile/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Store } from '../db/store';
import { skillKeysOf } from '../members';
import { notify } from '../notifications';
import { findListing, listingLock } from './access';
import { statusOf } from './rows';
import type { ListingRow } from './tables';

// A listing can match thousands of members, so it is announced to one slice of them at a time, each in a short
// transaction that also records how far it got. Other calls run in between, and a restart loses nobody.

const NOTIFIED_FROM_SCORE = 3;
export const MEMBERS_PER_SLICE = 1000;
const PAST_EVERY_ID = 'z';

/** The last member of the slice, or null when the slice reaches the end. */
async function endOfSlice({ query }: Store, after: string): Promise<string | null> {
  const last = await query
    .selectFrom('profiles')
    .select('userId')
    .where('userId', '>', after)
    .orderBy('userId')
    .limit(1)
    .offset(sql.lit(MEMBERS_PER_SLICE - 1))
    .executeTakeFirst();
  return last?.userId ?? null;
}

function matchingMembers(
  { query, dialect }: Store,
  listing: ListingRow,
  after: string,
  upTo: string,
): Promise<{ userId: string }[]> {
  const score = sql`count(*) + max(case when niche = ${listing.niche} then ${sql.lit(NICHE_POINTS)} else 0 end)`;
  return (
    query
      .selectFrom('member_skills')
      .select('userId')
      .where(dialect.among('skillKey', skillKeysOf(listing)))
      // Naming every niche lets the index on (skill, niche, member) serve the range of members.
      .where(dialect.among('niche', niches))
      .where('userId', '>', after)
      .where('userId', '<=', upTo)
      .groupBy('userId')
      .having(score, '>=', NOTIFIED_FROM_SCORE)
      .execute()
  );
}

/** Resolves to whether members are left. */
function announceToNextSlice(ctx: Context, id: string): Promise<boolean> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(listingLock(id));
    const listing = await findListing(tx, id);
    if (!listing || listing.announcedUpTo === null) return false;

    let announcedUpTo: string | null = null;
    if (statusOf(listing, ctx.clock.now()) === 'open' && skillKeysOf(listing).length > 0) {
      announcedUpTo = await endOfSlice(tx, listing.announcedUpTo);
      const members = await matchingMembers(tx, listing, listing.announcedUpTo, announcedUpTo ?? PAST_EVERY_ID);
      const subject = { kind: 'opportunity_match', refId: id, actorId: listing.posterId } as const;
      await notify(
        ctx,
        tx,
        members.map(({ userId }) => ({ ...subject, userId })),
      );
    }
    await tx.query.updateTable('opportunities').set({ announcedUpTo }).where('id', '=', id).execute();
    return announcedUpTo !== null;
  });
}

async function announceAllWaiting(ctx: Context): Promise<void> {
  const oldestWaiting = ctx.db.query
    .selectFrom('opportunities')
    .select('id')
    .where('announcedUpTo', 'is not', null)
    .orderBy('id')
    .limit(1);
  while (!ctx.closing.aborted) {
    const next = await oldestWaiting.executeTakeFirst();
    if (!next) return;
    await announceToNextSlice(ctx, next.id);
  }
}

const lastRuns = new WeakMap<Context, Promise<void>>();

/** Works through every unfinished announcement. Runs take turns, so that a server does one slice at a time. */
export function finishAnnouncing(ctx: Context): Promise<void> {
  const run = (lastRuns.get(ctx) ?? Promise.resolve())
    .then(() => announceAllWaiting(ctx))
    .catch((err: unknown) => {
      // The database may close under the slice in hand, which the next server then repeats.
      if (!ctx.closing.aborted) ctx.log.warn({ err }, 'Announcing a listing stopped, and resumes at the next sweep');
    });
  lastRuns.set(ctx, run);
  return run;
}

/** Waits for the first slice only. */
export async function startAnnouncing(ctx: Context, id: string): Promise<void> {
  if (await announceToNextSlice(ctx, id)) void finishAnnouncing(ctx);
}
