import { opportunitiesApi } from '@textile/contract';
import type { Feature } from '../feature';
import { finishAnnouncing } from './announce';
import { apply, decide, listApplicants, withdraw } from './applications';
import { listForYou } from './forYou';
import { closeListing, postListing, unlistExpired } from './lifecycle';
import { listOwn, saveListing, unsaveListing } from './lists';
import { loadListing } from './present';
import { reportableListing } from './reportable';

export const opportunities: Feature = {
  routes(api, ctx) {
    api.route(opportunitiesApi.post, async ({ caller, body, reply }) => {
      const { id, isNew } = await postListing(ctx, caller.userId, body);
      if (!isNew) reply.code(200);
      return loadListing(ctx, caller.userId, id);
    });
    api.route(opportunitiesApi.close, async ({ caller, params }) => {
      await closeListing(ctx, caller.userId, params.id);
      return loadListing(ctx, caller.userId, params.id);
    });
    api.route(opportunitiesApi.get, ({ caller, params }) => loadListing(ctx, caller.userId, params.id));
    api.route(opportunitiesApi.forYou, ({ caller, query }) => listForYou(ctx, caller.userId, query));
    for (const list of ['saved', 'applied', 'posted'] as const) {
      api.route(opportunitiesApi[list], ({ caller, query }) => listOwn(ctx, caller.userId, list, query));
    }
    api.route(opportunitiesApi.save, ({ caller, params }) => saveListing(ctx, caller.userId, params.id));
    api.route(opportunitiesApi.unsave, ({ caller, params }) => unsaveListing(ctx, caller.userId, params.id));

    api.route(opportunitiesApi.apply, ({ caller, params, body }) => apply(ctx, caller.userId, params.id, body));
    api.route(opportunitiesApi.applicants, ({ caller, params, query }) =>
      listApplicants(ctx, caller.userId, params.id, query),
    );
    api.route(opportunitiesApi.shortlist, ({ caller, params }) => decide(ctx, caller.userId, params.id, 'shortlisted'));
    api.route(opportunitiesApi.decline, ({ caller, params }) => decide(ctx, caller.userId, params.id, 'declined'));
    api.route(opportunitiesApi.withdraw, ({ caller, params }) => withdraw(ctx, caller.userId, params.id));
  },
  reportable: { opportunity: reportableListing },
  async sweep(ctx) {
    await unlistExpired(ctx);
    await finishAnnouncing(ctx);
  },
};
