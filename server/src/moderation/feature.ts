import { moderationApi } from '@textile/contract';
import type { Feature } from '../feature';
import { hide, restore } from './decide';
import { listQueue } from './queue';
import { report } from './report';

export const moderation: Feature = {
  routes(api, ctx) {
    api.route(moderationApi.report, ({ caller, body }) => report(ctx, caller.userId, body));
    api.route(moderationApi.queue, ({ query }) => listQueue(ctx, query));
    api.route(moderationApi.hide, ({ params }) => hide(ctx, params));
    api.route(moderationApi.restore, ({ params }) => restore(ctx, params));
  },
};
