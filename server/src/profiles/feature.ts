import { profilesApi } from '@textile/contract';
import { countConnections } from '../connections';
import type { Feature } from '../feature';
import { canSeeMember, loadMember } from '../members';
import { notFound } from '../refusal';

export const profiles: Feature = {
  routes(api, ctx) {
    api.route(profilesApi.get, async ({ caller, params }) => {
      if (!(await canSeeMember(ctx.db, caller.userId, params.id))) notFound();
      const member = await loadMember(ctx, ctx.db, caller.userId, params.id);
      return { ...member, connectionCount: await countConnections(ctx.db, params.id) };
    });
  },
};
