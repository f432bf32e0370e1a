import { notificationsApi } from '@textile/contract';
import type { Feature } from '../feature';
import { countUnread, listNotifications } from './inbox';
import { markAllRead, markRead, retract } from './notify';
import { changeSettings, loadSettings } from './settings';

export const notifications: Feature = {
  routes(api, ctx) {
    api.route(notificationsApi.list, ({ caller, query }) => listNotifications(ctx, caller.userId, query));
    api.route(notificationsApi.unreadCount, ({ caller }) => countUnread(ctx.db, caller.userId));
    api.route(notificationsApi.read, ({ caller: { userId }, params: { id } }) =>
      ctx.db.transact((tx) => markRead(ctx, tx, { userId, id })),
    );
    api.route(notificationsApi.readAll, ({ caller: { userId } }) =>
      ctx.db.transact((tx) => markAllRead(ctx, tx, userId)),
    );
    api.route(notificationsApi.settings, ({ caller }) => loadSettings(ctx.db, caller.userId));
    api.route(notificationsApi.changeSettings, ({ caller, body }) => changeSettings(ctx, caller.userId, body));
  },
  // The rows would cascade anyway, but their readers must hear of it.
  beforeAccountDeletion: (ctx, tx, userId) => retract(ctx, tx, { actorId: userId }),
};
