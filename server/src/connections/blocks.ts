import type { BlockedPerson, Page, PageQuery } from '@textile/contract';
import { isoTime } from '../adapters/clock';
import type { Context } from '../context';
import { cutPage, pastPosition, readCursor, timeAndId } from '../db/paging';
import { personColumns, presentPerson } from '../members';
import { retract } from '../notifications';
import { Refusal } from '../refusal';
import { record } from './record';
import { announceRelationship, loadHistory, pairLock } from './relationships';
import { actionOfBlock, applyAction, isLive } from './rules';

/** The blocked member hears only what a decline, a withdrawal or a removal would have told them. */
export async function block(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new Refusal('invalid', { message: 'You cannot block yourself' });

  await ctx.db.transact(async (tx) => {
    await tx.lock(pairLock(blockerId, blockedId));
    const now = ctx.clock.now();
    await tx.query
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();

    const history = await loadHistory(tx, blockerId, blockedId);
    const live = history.find(isLive);
    if (live) {
      const action = actionOfBlock(live, blockerId);
      await record(ctx, tx, action, [applyAction(history, live, action, blockerId, now)], now);
    } else announceRelationship(ctx, tx, blockerId, blockedId, history);
    await retract(ctx, tx, { userId: blockerId, actorId: blockedId }, { userId: blockedId, actorId: blockerId });
  });
}

export function unblock(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(pairLock(blockerId, blockedId));
    const { numDeletedRows } = await tx.query
      .deleteFrom('blocks')
      .where('blockerId', '=', blockerId)
      .where('blockedId', '=', blockedId)
      .executeTakeFirst();
    if (numDeletedRows > 0)
      announceRelationship(ctx, tx, blockerId, blockedId, await loadHistory(tx, blockerId, blockedId));
  });
}

export async function listBlocked(
  ctx: Context,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BlockedPerson>> {
  const rows = await ctx.db.query
    .selectFrom('blocks')
    .innerJoin('profiles', 'profiles.userId', 'blockedId')
    .select([...personColumns, 'blocks.createdAt'])
    .where('blockerId', '=', blockerId)
    .where(pastPosition(['blocks.createdAt', 'blockedId'], 'desc', readCursor(cursor, timeAndId)))
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blockedId', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = cutPage(rows, limit, (row) => [row.createdAt, row.userId]);
  return { items: items.map((row) => ({ ...presentPerson(ctx, row), blockedAt: isoTime(row.createdAt) })), nextCursor };
}
