import type { Context } from '../context';
import { retractBetween } from '../notifications';
import { Refusal } from '../refusal';
import { carryOut } from './act';
import { loadHistory, pairLock } from './relationships';
import { actionOfBlock, isLive } from './rules';

export async function block(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new Refusal('invalid', { message: 'You cannot block yourself' });

  await ctx.db.transact(async (tx) => {
    await tx.lock(pairLock(blockerId, blockedId));
    await tx.query
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: ctx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const history = await loadHistory(tx, blockerId, blockedId);
    const live = history.find(isLive);
    if (live) await carryOut(ctx, tx, history, live, actionOfBlock(live, blockerId), blockerId);
    await retractBetween(ctx, tx, blockerId, blockedId);
  });
}

export async function unblock(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  await ctx.db.query
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}
