import { discoveryApi } from '@textile/contract';
import type { Feature } from '../feature';
import { clearOldTries } from './contactAllowance';
import { clearHashes } from './contactHashes';
import { listContactMatches, loadContactSettings, matchContacts, setFindable } from './contacts';
import { currentDirectory } from './currentDirectory';
import { searchMembers } from './search';
import { dismiss, listSuggestions, undoDismiss } from './suggestions';

export const discovery: Feature = {
  routes(api, ctx) {
    api.route(discoveryApi.search, ({ caller, query }) => searchMembers(ctx, caller.userId, query));

    api.route(discoveryApi.suggestions, ({ caller, query }) => listSuggestions(ctx, caller.userId, query));
    api.route(discoveryApi.dismiss, ({ caller, params }) => dismiss(ctx, caller.userId, params.memberId));
    api.route(discoveryApi.undoDismiss, ({ caller, params }) => undoDismiss(ctx, caller.userId, params.memberId));

    api.route(discoveryApi.matchContacts, ({ caller, body }) => matchContacts(ctx, caller.userId, body.hashes));
    api.route(discoveryApi.contactMatches, ({ caller, query }) => listContactMatches(ctx, caller.userId, query));
    api.route(discoveryApi.clearContacts, ({ caller }) => clearHashes(ctx, caller.userId));
    api.route(discoveryApi.contactSettings, ({ caller }) => loadContactSettings(ctx, caller.userId));
    api.route(discoveryApi.setFindable, ({ caller, body }) => setFindable(ctx, caller, body.findable));
  },
  async sweep(ctx) {
    await clearOldTries(ctx);
    // So that the first member to search after a start seldom waits for the load.
    await currentDirectory(ctx);
  },
};
