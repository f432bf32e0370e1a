import type { ReadThread } from '@textile/contract';
import type { Context } from '../context';
import { markRead } from '../notifications';
import { notFound } from '../refusal';
import { counterpartIn, lockConversations } from './locks';
import type { AnnounceUnread } from './unread';

/** Moves the member's read mark up to `seq`: never back, and never past the last message. */
export function readThread(
  ctx: Context,
  userId: string,
  { conversationId, seq }: ReadThread,
  announceUnread: AnnounceUnread,
): Promise<void> {
  return ctx.db.transact(async (tx) => {
    const [conversation] = await lockConversations(tx, [conversationId]);
    if (!conversation || !counterpartIn(conversation, userId)) notFound();

    const readSeq = Math.min(seq, conversation.lastSeq);
    const moved = await tx.query
      .updateTable('conversation_members')
      .set((eb) => ({
        readSeq,
        unreadCount: eb
          .selectFrom('messages')
          .select((inner) => inner.fn.countAll<number>().as('count'))
          .where('conversationId', '=', conversationId)
          .where('seq', '>', readSeq)
          .where('senderId', '<>', userId),
      }))
      .where('conversationId', '=', conversationId)
      .where('userId', '=', userId)
      .where('readSeq', '<', readSeq)
      .returning('unreadCount')
      .executeTakeFirst();

    if (moved?.unreadCount === 0) await markRead(ctx, tx, { userId, kind: 'message', refId: conversationId });
    tx.afterCommit(async () => void (await announceUnread([{ userId, conversationId }])));
  });
}
