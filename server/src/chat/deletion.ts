import type { Context } from '../context';
import type { Transaction } from '../db/store';
import { counterpartIn, lockConversations } from './locks';
import { emitUnread } from './unread';

/** The member's conversations cascade away with the account. This waits out any send to them, and tells the others. */
export async function leaveConversations(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  const own = await tx.query
    .selectFrom('conversation_members')
    .select('conversationId')
    .where('userId', '=', userId)
    .execute();
  const conversations = await lockConversations(
    tx,
    own.map(({ conversationId }) => conversationId),
  );
  const sides = [...conversations.values()].flatMap((conversation) => {
    const otherId = counterpartIn(conversation, userId);
    return otherId ? [{ userId: otherId, conversationId: conversation.id }] : [];
  });
  tx.afterCommit(async () => {
    for (const { userId: otherId, conversationId } of sides)
      ctx.events.emit([otherId], 'conversation:gone', { conversationId });
    await emitUnread(ctx, sides);
  });
}
