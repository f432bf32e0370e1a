import { membersApi } from '@textile/contract';
import type { Feature } from '../feature';
import { saveBasics } from './basics';

export const members: Feature = {
  routes(api, ctx) {
    api.route(membersApi.saveBasics, ({ caller, body }) => saveBasics(ctx, caller, body));
  },
};
