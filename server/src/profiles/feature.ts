import { profilesApi } from '@textile/contract';
import type { Feature } from '../feature';
import { canSeeMember } from '../members';
import { notFound } from '../refusal';
import { addExperience, deleteExperience, editExperience, setPhoto, setSections } from './edit';
import { loadProfile } from './load';
import { reportableProfile } from './reportable';

export const profiles: Feature = {
  routes(api, ctx) {
    api.route(profilesApi.get, async ({ caller, params }) => {
      if (!(await canSeeMember(ctx.db, caller.userId, params.id))) notFound();
      return loadProfile(ctx, ctx.db, caller.userId, params.id);
    });
    api.route(profilesApi.setPhoto, ({ caller, body }) => setPhoto(ctx, caller.userId, body.url));
    api.route(profilesApi.setAchievements, ({ caller, body }) =>
      setSections(ctx, caller.userId, { achievements: JSON.stringify(body.achievements) }),
    );
    api.route(profilesApi.setContactDetails, ({ caller, body }) => setSections(ctx, caller.userId, body));
    api.route(profilesApi.addExperience, ({ caller, body }) => addExperience(ctx, caller.userId, body));
    api.route(profilesApi.editExperience, ({ caller, params, body }) =>
      editExperience(ctx, caller.userId, params.id, body),
    );
    api.route(profilesApi.deleteExperience, ({ caller, params }) => deleteExperience(ctx, caller.userId, params.id));
  },
  reportable: { profile: reportableProfile },
};
