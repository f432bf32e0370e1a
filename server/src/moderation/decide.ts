import type { ReportSubject } from '@textile/contract';
import type { Context } from '../context';
import { memberLock, type Transaction } from '../db/store';
import { notFound } from '../refusal';
import { about, reportableOf } from './subjects';
import type { Hider, OwnedSubject } from './tables';

/** The caller holds the owner's lock. Reports never take over from a moderator's decision. */
export async function hideItem(ctx: Context, tx: Transaction, item: OwnedSubject, hiddenBy: Hider): Promise<void> {
  await tx.query
    .insertInto('hidden_items')
    .values({ ...item, hiddenBy, hiddenAt: ctx.clock.now() })
    .onConflict((conflict) => {
      const sameItem = conflict.columns(['targetId', 'targetType']);
      return hiddenBy === 'moderator' ? sameItem.doUpdateSet({ hiddenBy }) : sameItem.doNothing();
    })
    .execute();
  await reportableOf(ctx, item.targetType).setHidden(ctx, tx, item.targetId, true);
}

/** Moderators have a say only over what members have reported. */
async function lockReportedItem(ctx: Context, tx: Transaction, subject: ReportSubject): Promise<OwnedSubject> {
  const reported = await tx.query
    .selectFrom('reports')
    .select('ownerId')
    .where(about(subject))
    .union(tx.query.selectFrom('hidden_items').select('ownerId').where(about(subject)))
    .executeTakeFirst();
  const { ownerId } = reported ?? notFound();
  await tx.lock(memberLock(ownerId));
  const [item] = await reportableOf(ctx, subject.targetType).describe(ctx, tx, [subject.targetId]);
  return item ? { ...subject, ownerId } : notFound();
}

export function hide(ctx: Context, subject: ReportSubject): Promise<void> {
  return ctx.db.transact(async (tx) => {
    await hideItem(ctx, tx, await lockReportedItem(ctx, tx, subject), 'moderator');
    await tx.query
      .updateTable('reports')
      .set({ status: 'actioned' })
      .where(about(subject))
      .where('status', '=', 'open')
      .execute();
  });
}

export function restore(ctx: Context, subject: ReportSubject): Promise<void> {
  return ctx.db.transact(async (tx) => {
    await lockReportedItem(ctx, tx, subject);
    await reportableOf(ctx, subject.targetType).setHidden(ctx, tx, subject.targetId, false);
    await tx.query.deleteFrom('hidden_items').where(about(subject)).execute();
    await tx.query.updateTable('reports').set({ status: 'dismissed' }).where(about(subject)).execute();
  });
}
