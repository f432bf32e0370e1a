import { hash, randomInt } from 'node:crypto';
import { HOUR, isoTime, MINUTE } from '../adapters/clock';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Transaction } from '../db/store';
import { Refusal } from '../refusal';

const CODE_LIFETIME = 10 * MINUTE;
const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 5;

export const addressLock = (email: string): string => `address:${email}`;
const hashCode = (id: string, code: string): string => hash('sha256', `${id}:${code}`, 'base64url');

/** Mails a code that replaces the address's earlier ones. Nothing here depends on whether it has an account. */
export async function mailCode(ctx: Context, email: string): Promise<void> {
  const id = newId();
  const code = String(randomInt(1_000_000)).padStart(6, '0');

  await ctx.db.transact(async (tx) => {
    await tx.lock(addressLock(email));
    const now = ctx.clock.now();
    const recent = await tx.query
      .selectFrom('one_time_codes')
      .select('createdAt')
      .where('email', '=', email)
      .where('createdAt', '>', now - HOUR)
      .orderBy('createdAt', 'desc')
      .execute();
    const oldest = recent[CODES_PER_HOUR - 1];
    if (oldest) throw new Refusal('rate_limited', { retryAt: isoTime(oldest.createdAt + HOUR) });
    await tx.query
      .insertInto('one_time_codes')
      .values({ id, email, codeHash: hashCode(id, code), triesLeft: TRIES_PER_CODE, createdAt: now })
      .execute();
  });

  try {
    await ctx.mailer.send({
      to: email,
      subject: `${code} is your Textile Network code`,
      text: `Your code is ${code}. It works once, for 10 minutes.\n\nIf you did not ask for it, ignore this mail and give the code to nobody.\n`,
    });
  } catch (err) {
    ctx.log.error({ err }, 'A code could not be mailed');
    // A code that never left must neither replace the last one nor count against the hour.
    await ctx.db.query.deleteFrom('one_time_codes').where('id', '=', id).execute();
    throw new Refusal('unavailable', { message: 'We could not send the e-mail. Please try again in a few minutes' });
  }
}

/** Spends a try of the address's newest code, and the whole code if it is right. The caller holds the address's lock. */
export async function tryCode(ctx: Context, tx: Transaction, email: string, code: string): Promise<boolean> {
  const newest = await tx.query
    .selectFrom('one_time_codes')
    .selectAll()
    .where('email', '=', email)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!newest || newest.triesLeft === 0 || ctx.clock.now() - newest.createdAt >= CODE_LIFETIME) return false;

  const isRight = newest.codeHash === hashCode(newest.id, code);
  await tx.query
    .updateTable('one_time_codes')
    .set({ triesLeft: isRight ? 0 : newest.triesLeft - 1 })
    .where('id', '=', newest.id)
    .execute();
  return isRight;
}

export async function clearOldCodes(ctx: Context, tx: Transaction): Promise<void> {
  await tx.query
    .deleteFrom('one_time_codes')
    .where('createdAt', '<=', ctx.clock.now() - HOUR)
    .execute();
}
