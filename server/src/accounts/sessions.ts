import { hash, randomBytes } from 'node:crypto';
import { DAY, MINUTE } from '../adapters/clock';
import type { Context } from '../context';
import { sharedRead } from '../db/sharedRead';
import { flag, type Store, type Transaction } from '../db/store';
import { Refusal } from '../refusal';

const IDLE_LIFETIME = 90 * DAY;
// Recording every use would turn each read into a write.
const USE_RECORDED_EVERY = MINUTE;

/** The signed-in account behind a call or a socket. */
export interface Caller {
  userId: string;
  sessionId: string;
  email: string;
  onboarded: boolean;
  lastUsedAt: number;
}

export const sessionIdOf = (token: string): string => hash('sha256', token, 'base64url');

/** Returns the new session's token, of which only the hash is kept. */
export async function startSession(ctx: Context, tx: Transaction, userId: string, byCode: boolean): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = ctx.clock.now();
  await tx.query
    .insertInto('sessions')
    .values({ id: sessionIdOf(token), userId, byCode: flag(byCode), createdAt: now, lastUsedAt: now })
    .execute();
  return token;
}

export async function authenticate(ctx: Context, token: string | undefined): Promise<Caller> {
  if (!token) throw new Refusal('unauthenticated');
  return resumeSession(ctx, sessionIdOf(token));
}

const readSessions = sharedRead(
  ({ query, dialect }: Store, ids: readonly string[]) =>
    query
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin('profiles', 'profiles.userId', 'sessions.userId')
      .select(['sessions.id', 'sessions.userId', 'sessions.lastUsedAt', 'users.email', 'profiles.userId as profileId'])
      .where(dialect.among('sessions.id', ids))
      .execute(),
  (session) => session.id,
);

export async function resumeSession(ctx: Context, sessionId: string): Promise<Caller> {
  const [session] = await readSessions(ctx.db, [sessionId]);
  if (!session) throw new Refusal('unauthenticated');

  const now = ctx.clock.now();
  if (now - session.lastUsedAt >= IDLE_LIFETIME) {
    await ctx.db.transact((tx) => endSessions(ctx, tx, { sessionId }));
    throw new Refusal('unauthenticated');
  }

  const { userId, email, lastUsedAt, profileId } = session;
  const caller = { userId, sessionId, email, onboarded: profileId !== null, lastUsedAt };
  if (!isDueForCheck(ctx, caller)) return caller;
  await ctx.db.transact((tx) =>
    tx.query.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', sessionId).execute(),
  );
  return { ...caller, lastUsedAt: now };
}

export async function sessionExists({ query }: Store, sessionId: string): Promise<boolean> {
  return (await query.selectFrom('sessions').select('id').where('id', '=', sessionId).executeTakeFirst()) !== undefined;
}

export function isDueForCheck(ctx: Context, caller: Caller): boolean {
  return ctx.clock.now() - caller.lastUsedAt >= USE_RECORDED_EVERY;
}

type SessionChoice = { sessionId: string } | { userId: string; except?: string } | 'expired';

/** Ends the chosen sessions and closes their sockets. */
export async function endSessions(ctx: Context, tx: Transaction, choice: SessionChoice): Promise<void> {
  const ended = await tx.query
    .deleteFrom('sessions')
    .where((eb) => {
      if (choice === 'expired') return eb('lastUsedAt', '<=', ctx.clock.now() - IDLE_LIFETIME);
      if ('sessionId' in choice) return eb('id', '=', choice.sessionId);
      return eb('userId', '=', choice.userId).and('id', '<>', choice.except ?? '');
    })
    .returning('id')
    .execute();
  tx.afterCommit(() => ctx.events.closeSessions(ended.map(({ id }) => id)));
}
