import { MAX_HASHES_PER_DAY } from '@textile/contract';
import { DAY, isoTime } from '../adapters/clock';
import type { Context } from '../context';
import type { Transaction } from '../db/store';
import { Refusal } from '../refusal';

/**
 * Counts hashes against the member's last 24 hours, or refuses them all. It stops a member from testing
 * addresses in bulk, so it is kept in the database, where neither a restart nor clearing the hashes resets it.
 */
export async function spendTries(ctx: Context, { query }: Transaction, userId: string, count: number): Promise<void> {
  if (ctx.config.RATE_LIMITS === 'off') return;

  const now = ctx.clock.now();
  const tries = await query
    .selectFrom('contact_tries')
    .select(['triedAt', 'count'])
    .where('userId', '=', userId)
    .where('triedAt', '>', now - DAY)
    .orderBy('triedAt', 'desc')
    .execute();
  let total = count;
  const inTheWay = tries.find((earlier) => (total += earlier.count) > MAX_HASHES_PER_DAY);
  if (inTheWay) {
    throw new Refusal('rate_limited', {
      message: `Up to ${MAX_HASHES_PER_DAY} addresses can be checked in a day`,
      retryAt: isoTime(inTheWay.triedAt + DAY),
    });
  }

  await query
    .insertInto('contact_tries')
    .values({ userId, triedAt: now, count })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'triedAt']).doUpdateSet((eb) => ({ count: eb('contact_tries.count', '+', count) })),
    )
    .execute();
}

export async function clearOldTries(ctx: Context): Promise<void> {
  await ctx.db.transact((tx) =>
    tx.query
      .deleteFrom('contact_tries')
      .where('triedAt', '<=', ctx.clock.now() - DAY)
      .execute(),
  );
}
