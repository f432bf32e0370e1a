import { type NewReport, type Report, REPORTS_THAT_HIDE } from '@textile/contract';
import { isoTime } from '../adapters/clock';
import type { Context } from '../context';
import { newId } from '../db/ids';
import { memberLock } from '../db/store';
import { notFound, Refusal } from '../refusal';
import { hideItem } from './decide';
import { about, reportableOf } from './subjects';

export function report(ctx: Context, reporterId: string, { reason, ...subject }: NewReport): Promise<Report> {
  return ctx.db.transact(async (tx) => {
    const reportable = reportableOf(ctx, subject.targetType);
    const ownerId = (await reportable.visibleOwner(tx, reporterId, subject.targetId)) ?? notFound();
    if (ownerId === reporterId) throw new Refusal('forbidden', { message: 'You cannot report your own content' });
    // Without the owner's lock, simultaneous reports would each count only themselves.
    await tx.lock(...[ownerId, reporterId].sort().map(memberLock));

    const filed = { ...subject, id: newId(), reporterId, reason, status: 'open', createdAt: ctx.clock.now() } as const;
    const stored = await tx.query
      .insertInto('reports')
      .values({ ...filed, ownerId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!stored) throw new Refusal('already_reported');

    const { open } = await tx.query
      .selectFrom('reports')
      .select((eb) => eb.fn.countAll<number>().as('open'))
      .where(about(subject))
      .where('status', '=', 'open')
      .executeTakeFirstOrThrow();
    if (open >= REPORTS_THAT_HIDE) await hideItem(ctx, tx, { ...subject, ownerId }, 'reports');
    return { ...filed, createdAt: isoTime(filed.createdAt) };
  });
}
