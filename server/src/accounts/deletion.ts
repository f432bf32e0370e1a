import type { Context } from '../context';
import { memberLock } from '../db/store';
import { Refusal } from '../refusal';
import { addressLock } from './codes';
import { type Caller, endSessions, sessionExists } from './sessions';

/** Features first do what foreign keys cannot. Then every row of the member cascades from the user's own. */
export function deleteAccount(ctx: Context, { userId, email, sessionId }: Caller): Promise<void> {
  return ctx.db.transact(async (tx) => {
    // One at a time: two members who share conversations, likes or notifications would each wait for the other's rows.
    await tx.lock('account-deletion', addressLock(email), memberLock(userId));
    // A recovery of the account may have ended this session while we waited for the locks.
    if (!(await sessionExists(tx, sessionId))) throw new Refusal('unauthenticated');

    // On PostgreSQL, changing a unique column holds back every new row that refers to the user. Without that,
    // a like or an upload could arrive after its feature has tidied up, and leave a wrong count or a file behind.
    await tx.query.updateTable('users').set({ email: userId }).where('id', '=', userId).execute();

    await endSessions(ctx, tx, { userId });
    for (const feature of ctx.features) await feature.beforeAccountDeletion?.(ctx, tx, userId);
    await tx.query.deleteFrom('one_time_codes').where('email', '=', email).execute();
    await tx.query.deleteFrom('waiting_sign_ups').where('email', '=', email).execute();
    await tx.query.deleteFrom('users').where('id', '=', userId).execute();
  });
}
