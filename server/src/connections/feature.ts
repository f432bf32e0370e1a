import { connectionsApi } from '@textile/contract';
import type { Feature } from '../feature';
import { actionQueue } from './act';
import { block, listBlocked, unblock } from './blocks';
import { countNetwork } from './counts';
import { listMutuals, loadDetails } from './details';
import { listInvitations } from './invitations';
import { invitationQueue } from './invite';
import { listCatchUp, listConnections } from './list';
import { savePrivateNote } from './privateNotes';
import { announceDeparture } from './relationships';

export const connections: Feature = {
  routes(api, ctx) {
    const invite = invitationQueue(ctx);
    api.route(connectionsApi.invite, ({ caller, body: { addresseeId, note } }) =>
      invite({ requesterId: caller.userId, addresseeId, note }),
    );
    for (const action of ['accept', 'decline', 'withdraw', 'remove'] as const) {
      const act = actionQueue(ctx, action);
      api.route(connectionsApi[action], ({ caller, params }) =>
        act({ actorId: caller.userId, connectionId: params.id }),
      );
    }
    api.route(connectionsApi.invitations, ({ caller, query }) => listInvitations(ctx, caller.userId, query));

    api.route(connectionsApi.list, ({ caller, query }) => listConnections(ctx, caller.userId, query));
    api.route(connectionsApi.catchUp, ({ caller }) => listCatchUp(ctx, caller.userId));
    api.route(connectionsApi.counts, ({ caller }) => countNetwork(ctx.db, caller.userId));
    api.route(connectionsApi.details, ({ caller, params }) => loadDetails(ctx, caller.userId, params.id));
    api.route(connectionsApi.mutuals, ({ caller, params, query }) => listMutuals(ctx, caller.userId, params.id, query));
    api.route(connectionsApi.savePrivateNote, ({ caller, params, body }) =>
      savePrivateNote(ctx, caller.userId, params.id, body.note),
    );

    api.route(connectionsApi.blocked, ({ caller, query }) => listBlocked(ctx, caller.userId, query));
    api.route(connectionsApi.block, ({ caller, params }) => block(ctx, caller.userId, params.memberId));
    api.route(connectionsApi.unblock, ({ caller, params }) => unblock(ctx, caller.userId, params.memberId));
  },
  beforeAccountDeletion: announceDeparture,
};
