import { chatApi, readThreadSchema, sendMessageSchema } from '@textile/contract';
import type { Limit } from '../adapters/limits';
import type { Feature } from '../feature';
import { Refusal } from '../refusal';
import { inBatches } from '../db/batches';
import { listConversations, loadConversation } from './conversations';
import { leaveConversations } from './deletion';
import { listMessages } from './history';
import { readThread } from './read';
import { type Send, storeSends } from './send';
import { countUnread, unreadAnnouncer } from './unread';

const SENDS: Limit = { name: 'sends', points: 60, seconds: 10 };
const READS: Limit = { name: 'reads', points: 200, seconds: 10 };

export const chat: Feature = {
  routes(api, ctx) {
    api.route(chatApi.conversations, ({ caller, query }) => listConversations(ctx, caller.userId, query));
    api.route(chatApi.unread, ({ caller }) => countUnread(ctx.db, caller.userId));
    api.route(chatApi.conversation, ({ caller, params }) => loadConversation(ctx, caller.userId, params.id));
    api.route(chatApi.messages, ({ caller, params, query }) => listMessages(ctx.db, caller.userId, params.id, query));
  },

  socketEvents(sockets, ctx) {
    const announceUnread = unreadAnnouncer(ctx);
    const store = inBatches((sends: Send[]) => storeSends(ctx, sends, announceUnread));

    sockets.on('message:send', sendMessageSchema, async (send, { userId, sessionId }) => {
      await ctx.limits.spend(SENDS, userId);
      const outcome = await store({ ...send, senderId: userId, sessionId });
      if (outcome instanceof Refusal) throw outcome;
      return { message: outcome };
    });
    sockets.on('thread:read', readThreadSchema, async (position, { userId }) => {
      await ctx.limits.spend(READS, userId);
      await readThread(ctx, userId, position, announceUnread);
    });
  },

  beforeAccountDeletion: leaveConversations,
};
