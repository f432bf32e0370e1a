import { hash, verify } from '@node-rs/argon2';
import { MINUTE } from '../adapters/clock';
import type { Limit } from '../adapters/limits';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { addressLock } from './codes';
import { type Caller, endSessions, sessionExists } from './sessions';

export const PASSWORD_GUESSES: Limit = { name: 'guesses', points: 10, seconds: 15 * 60 };
const FRESH_CODE_SIGN_IN = 10 * MINUTE;

/** Argon2id, the library's default. Keyboards compose accents differently, hence the normalising. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long with no hash as with one, so that timing does not tell who has an account. */
export async function passwordMatches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

export async function needsCurrentPassword(ctx: Context, caller: Caller): Promise<boolean> {
  const session = await ctx.db.query
    .selectFrom('sessions')
    .select(['byCode', 'createdAt'])
    .where('id', '=', caller.sessionId)
    .executeTakeFirst();
  return !session?.byCode || ctx.clock.now() - session.createdAt >= FRESH_CODE_SIGN_IN;
}

export async function changePassword(
  ctx: Context,
  caller: Caller,
  change: { currentPassword?: string; newPassword: string },
): Promise<void> {
  const { userId, email, sessionId } = caller;
  if (change.currentPassword !== undefined) {
    await ctx.limits.spend(PASSWORD_GUESSES, email);
    const user = await ctx.db.query
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', userId)
      .executeTakeFirst();
    if (!(await passwordMatches(user?.passwordHash, change.currentPassword))) throw new Refusal('wrong_password');
    await ctx.limits.reset(PASSWORD_GUESSES, email);
  } else if (await needsCurrentPassword(ctx, caller)) {
    throw new Refusal('wrong_password', { message: 'Enter your current password, or sign in with a code first' });
  }

  const passwordHash = await hashPassword(change.newPassword);
  await ctx.db.transact(async (tx) => {
    await tx.lock(addressLock(email));
    // A recovery while we were hashing has ended this session, and must not be undone by it.
    if (!(await sessionExists(tx, sessionId))) throw new Refusal('unauthenticated');
    await tx.query.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await endSessions(ctx, tx, { userId, except: sessionId });
  });
}
