import { chatApi, type Message, readThreadSchema, sendMessageSchema } from '@textile/contract';
import type { Limit } from '../adapters/limits';
import type { Feature } from '../feature';
import { inBatches, inLanes } from '../db/batches';
import { listConversations, loadConversation } from './conversations';
import { leaveConversations } from './deletion';
import { listMessages } from './history';
import { type Read, readThreads } from './read';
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
    const storeFor = inLanes(ctx.db.dialect.writeLanes, () =>
      inBatches<Send, Message>((sends) => storeSends(ctx, sends, announceUnread)),
    );
    const read = inBatches(
      (reads: Read[]) => readThreads(ctx, reads, announceUnread),
      ({ userId, conversationId }) => [userId + conversationId],
    );

    sockets.on('message:send', sendMessageSchema, async (send, { userId, sessionId }) => {
      await ctx.limits.spend(SENDS, userId);
      return { message: await storeFor(send.conversationId)({ senderId: userId, sessionId, ...send }) };
    });
    sockets.on('thread:read', readThreadSchema, async (position, { userId }) => {
      await ctx.limits.spend(READS, userId);
      await read({ userId, ...position });
    });
  },

  beforeAccountDeletion: leaveConversations,
};
