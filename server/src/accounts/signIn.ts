import type { Session } from '@textile/contract';
import { DAY } from '../adapters/clock';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Store, Transaction } from '../db/store';
import { Refusal } from '../refusal';
import { addressLock, mailCode, tryCode } from './codes';
import { hashPassword, PASSWORD_GUESSES, passwordMatches } from './passwords';
import { presentAccount } from './roles';
import { authenticate, endSessions, startSession } from './sessions';
import type { AccountTables } from './tables';

const SIGN_UP_WAITS = 7 * DAY;

interface Credentials {
  email: string;
  password: string;
}

function findUser({ query }: Store, email: string): Promise<AccountTables['users'] | undefined> {
  return query.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

async function presentSession(ctx: Context, token: string): Promise<Session> {
  const caller = await authenticate(ctx, token);
  await ctx.limits.reset(PASSWORD_GUESSES, caller.email);
  return { token, ...presentAccount(ctx.config, caller) };
}

export async function signUp(ctx: Context, { email, password }: Credentials): Promise<void> {
  await mailCode(ctx, email);
  const waiting = { passwordHash: await hashPassword(password), createdAt: ctx.clock.now() };
  await ctx.db.query
    .insertInto('waiting_sign_ups')
    .values({ email, ...waiting })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(waiting))
    .execute();
}

export async function signInWithPassword(ctx: Context, { email, password }: Credentials): Promise<Session> {
  await ctx.limits.spend(PASSWORD_GUESSES, email);
  const user = await findUser(ctx.db, email);
  if (!(await passwordMatches(user?.passwordHash, password)) || !user) {
    const waiting = await ctx.db.query
      .selectFrom('waiting_sign_ups')
      .select('passwordHash')
      .where('email', '=', email)
      .executeTakeFirst();
    throw new Refusal(
      (await passwordMatches(waiting?.passwordHash, password)) ? 'email_unverified' : 'wrong_credentials',
    );
  }

  const token = await ctx.db.transact(async (tx) => {
    await tx.lock(addressLock(email));
    // The password may have been changed while we were checking it.
    if ((await findUser(tx, email))?.passwordHash !== user.passwordHash) throw new Refusal('wrong_credentials');
    return startSession(ctx, tx, user.id, false);
  });
  return presentSession(ctx, token);
}

/** Verifies the address, creating its account if it is new. This is also how a password is first set, and recovered. */
export async function signInWithCode(
  ctx: Context,
  { email, code, password }: { email: string; code: string; password?: string },
): Promise<Session> {
  const passwordHash = password === undefined ? null : await hashPassword(password);
  const token = await ctx.db.transact(async (tx) => {
    await tx.lock(addressLock(email));
    // Throwing here would roll the spent try back.
    if (!(await tryCode(ctx, tx, email, code))) return undefined;

    const user = await findUser(tx, email);
    const userId = user?.id ?? newId();
    if (!user) {
      await tx.query
        .insertInto('users')
        .values({ id: userId, email, passwordHash, createdAt: ctx.clock.now() })
        .execute();
    } else if (passwordHash) {
      await tx.query.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
      await endSessions(ctx, tx, { userId });
    }
    await tx.query.deleteFrom('waiting_sign_ups').where('email', '=', email).execute();
    return startSession(ctx, tx, userId, true);
  });
  if (!token) throw new Refusal('wrong_code');
  return presentSession(ctx, token);
}

export async function clearOldSignUps(ctx: Context, tx: Transaction): Promise<void> {
  await tx.query
    .deleteFrom('waiting_sign_ups')
    .where('createdAt', '<=', ctx.clock.now() - SIGN_UP_WAITS)
    .execute();
}
