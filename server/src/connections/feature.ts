import { connectionsApi } from '@textile/contract';
import type { Feature } from '../feature';
import { actOnConnection } from './act';
import { block, unblock } from './blocks';
import { invite } from './invite';

export const connections: Feature = {
  routes(api, ctx) {
    api.route(connectionsApi.invite, ({ caller, body }) =>
      invite(ctx, caller.userId, body.addresseeId, body.note || null),
    );
    for (const action of ['accept', 'decline', 'withdraw', 'remove'] as const) {
      api.route(connectionsApi[action], ({ caller, params }) => actOnConnection(ctx, caller.userId, params.id, action));
    }
    api.route(connectionsApi.block, ({ caller, params }) => block(ctx, caller.userId, params.memberId));
    api.route(connectionsApi.unblock, ({ caller, params }) => unblock(ctx, caller.userId, params.memberId));
  },
};
