import type { Applicant, Application, ApplicationStatus, Page, PageQuery } from '@textile/contract';
import { notBlocked } from '../connections';
import type { Context } from '../context';
import { newId } from '../db/ids';
import { cutPage, pastPosition, readCursor, timeAndId } from '../db/paging';
import type { Store, Transaction } from '../db/store';
import { loadMembers } from '../members';
import { notify, retract } from '../notifications';
import { loadProfileSnapshot } from '../profiles';
import { notFound, Refusal } from '../refusal';
import { listingLock, ownListing, visibleListing } from './access';
import { applicationColumns, presentApplication } from './present';
import { statusOf } from './rows';
import type { ApplicationRow } from './tables';

type Found = Omit<ApplicationRow, 'snapshot'>;
type Decision = Extract<ApplicationStatus, 'shortlisted' | 'declined'>;

export function apply(
  ctx: Context,
  applicantId: string,
  opportunityId: string,
  { message, includeProfile }: { message: string; includeProfile?: boolean },
): Promise<Application> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(listingLock(opportunityId));
    const listing = await visibleListing(tx, applicantId, opportunityId);
    const createdAt = ctx.clock.now();
    if (listing.posterId === applicantId)
      throw new Refusal('forbidden', { message: 'You cannot apply to your own listing' });
    if (statusOf(listing, createdAt) !== 'open') throw new Refusal('opportunity_closed');

    const snapshot = includeProfile ? JSON.stringify(await loadProfileSnapshot(ctx, tx, applicantId)) : null;
    const application = await tx.query
      .insertInto('applications')
      .values({ id: newId(), opportunityId, applicantId, message, snapshot, status: 'submitted', createdAt })
      .onConflict((conflict) => conflict.columns(['opportunityId', 'applicantId']).doNothing())
      .returning(applicationColumns)
      .executeTakeFirst();
    if (!application) throw new Refusal('already_applied');

    await notify(ctx, tx, [
      { userId: listing.posterId, kind: 'application', refId: opportunityId, actorId: applicantId },
    ]);
    return presentApplication(application);
  });
}

/** An application exists only for its applicant and its poster, and not across a block. */
async function findApplication({ query }: Store, viewerId: string, id: string): Promise<Found> {
  const found = await query
    .selectFrom('applications')
    .select(applicationColumns)
    .where('id', '=', id)
    .where(notBlocked(viewerId, 'applicantId'))
    .executeTakeFirst();
  return found ?? notFound();
}

async function lockApplication(
  tx: Transaction,
  actorId: string,
  id: string,
  side: 'applicant' | 'poster',
): Promise<Found> {
  const { opportunityId, applicantId } = await findApplication(tx, actorId, id);
  await tx.lock(listingLock(opportunityId));
  const { posterId } = await visibleListing(tx, actorId, opportunityId);
  if (actorId !== applicantId && actorId !== posterId) notFound();
  if (actorId !== (side === 'applicant' ? applicantId : posterId)) throw new Refusal('forbidden');
  // It may have changed while this waited for the lock.
  return findApplication(tx, actorId, id);
}

/** The poster may change their mind, also after closing the listing. The applicant keeps only the last word. */
export function decide(ctx: Context, posterId: string, id: string, status: Decision): Promise<Application> {
  return ctx.db.transact(async (tx) => {
    const application = await lockApplication(tx, posterId, id, 'poster');
    const { status: before, applicantId: userId, opportunityId: refId } = application;
    if (before === 'withdrawn') throw new Refusal('application_changed', { status: before });
    if (before !== status) {
      await tx.query.updateTable('applications').set({ status }).where('id', '=', id).execute();
      if (before !== 'submitted') await retract(ctx, tx, { kind: `application_${before}`, refId, userId });
      await notify(ctx, tx, [{ kind: `application_${status}`, refId, userId, actorId: posterId }]);
    }
    return presentApplication({ ...application, status });
  });
}

/** Takes back the profile snapshot and the poster's notification too. */
export function withdraw(ctx: Context, applicantId: string, id: string): Promise<Application> {
  return ctx.db.transact(async (tx) => {
    const application = await lockApplication(tx, applicantId, id, 'applicant');
    await tx.query
      .updateTable('applications')
      .set({ status: 'withdrawn', snapshot: null })
      .where('id', '=', id)
      .execute();
    await retract(ctx, tx, { kind: 'application', refId: application.opportunityId, actorId: applicantId });
    return presentApplication({ ...application, status: 'withdrawn' });
  });
}

export async function listApplicants(
  ctx: Context,
  posterId: string,
  opportunityId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Applicant>> {
  await ownListing(ctx.db, posterId, opportunityId);
  const rows = await ctx.db.query
    .selectFrom('applications')
    .selectAll()
    .where('opportunityId', '=', opportunityId)
    .where(notBlocked(posterId, 'applicantId'))
    .where(pastPosition(['createdAt', 'id'], 'desc', readCursor(cursor, timeAndId)))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();

  const page = cutPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
  const applicantIds = page.items.map((row) => row.applicantId);
  const members = await loadMembers(ctx, ctx.db, posterId, applicantIds);
  const items = page.items.flatMap((row) => {
    const member = members.get(row.applicantId);
    const snapshot = JSON.parse(row.snapshot ?? 'null') as Applicant['snapshot'];
    return member ? [{ ...presentApplication(row), member, snapshot }] : [];
  });
  return { ...page, items };
}
