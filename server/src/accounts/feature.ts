import { accountsApi } from '@textile/contract';
import type { Feature } from '../feature';
import { clearOldCodes, mailCode } from './codes';
import { deleteAccount } from './deletion';
import { changePassword, needsCurrentPassword } from './passwords';
import { presentAccount } from './roles';
import { endSessions } from './sessions';
import { clearOldSignUps, signInWithCode, signInWithPassword, signUp } from './signIn';

export const accounts: Feature = {
  routes(api, ctx) {
    api.route(accountsApi.signUp, ({ body }) => signUp(ctx, body));
    api.route(accountsApi.requestCode, ({ body }) => mailCode(ctx, body.email));
    api.route(accountsApi.verifyCode, ({ body }) => signInWithCode(ctx, body));
    api.route(accountsApi.signIn, ({ body }) => signInWithPassword(ctx, body));
    api.route(accountsApi.signOut, ({ caller: { sessionId } }) =>
      ctx.db.transact((tx) => endSessions(ctx, tx, { sessionId })),
    );
    api.route(accountsApi.changePassword, ({ caller, body }) => changePassword(ctx, caller, body));
    api.route(accountsApi.deleteAccount, ({ caller }) => deleteAccount(ctx, caller));
    api.route(accountsApi.current, async ({ caller }) => ({
      ...presentAccount(ctx.config, caller),
      needsCurrentPassword: await needsCurrentPassword(ctx, caller),
    }));
  },
  sweep: (ctx) =>
    ctx.db.transact(async (tx) => {
      await endSessions(ctx, tx, 'expired');
      await clearOldCodes(ctx, tx);
      await clearOldSignUps(ctx, tx);
    }),
};
