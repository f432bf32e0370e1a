import type { Message, SendMessage } from '@textile/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Transaction } from '../db/store';
import { Refusal } from '../refusal';
import { type Delivery, deliver } from './deliver';
import { counterpartIn, lockConversations } from './locks';
import { presentMessage } from './present';
import type { MessageRow } from './tables';
import type { AnnounceUnread } from './unread';

export interface Send extends SendMessage {
  senderId: string;
  sessionId: string;
}

type SendKey = Pick<Send, 'senderId' | 'clientId'>;
const keyOf = ({ senderId, clientId }: SendKey): string => senderId + clientId;

/** Which of the sessions still exist, and which of the sends were stored before. */
async function lookUp(
  { query, dialect }: Transaction,
  sends: readonly Send[],
): Promise<{ liveSessions: Set<string | null>; stored: Map<string, Message> }> {
  const given = dialect.rows(
    { senderId: 'text', clientId: 'text', sessionId: 'text' },
    sends.map(({ senderId, clientId, sessionId }) => ({ senderId, clientId, sessionId })),
  );
  // As a join, this would be planned while `messages` is small, and go on scanning it as it grows.
  const { rows } = await sql<SendKey & { sessionId: string | null; seq: number | null }>`
    select given."senderId", given."clientId",
      (select id from sessions where id = given."sessionId") as "sessionId",
      (select seq from messages where "senderId" = given."senderId" and "clientId" = given."clientId") as seq
    from ${given} as given`.execute(query);

  const repeats = rows.filter(({ seq }) => seq !== null);
  const among = (column: keyof SendKey): ReturnType<typeof dialect.among> =>
    dialect.among(column, [...new Set(repeats.map((repeat) => repeat[column]))]);
  const stored: MessageRow[] =
    repeats.length === 0
      ? []
      : await query.selectFrom('messages').selectAll().where(among('senderId')).where(among('clientId')).execute();
  return {
    liveSessions: new Set(rows.map(({ sessionId }) => sessionId)),
    stored: new Map(stored.map((row) => [keyOf(row), presentMessage(row)])),
  };
}

/** Stores the sends in one transaction, in the order given. Each gets its message, or its own refusal. */
export function storeSends(
  ctx: Context,
  sends: readonly Send[],
  announceUnread: AnnounceUnread,
): Promise<(Message | Refusal)[]> {
  return ctx.db.transact(async (tx) => {
    const locked = await lockConversations(
      tx,
      sends.map(({ conversationId }) => conversationId),
      'accounts',
    );
    const conversations = new Map(locked.map((conversation) => [conversation.id, conversation]));
    const { liveSessions, stored } = await lookUp(tx, sends);
    const createdAt = ctx.clock.now();
    const deliveries: Delivery[] = [];

    const outcomes = sends.map(({ sessionId, ...send }) => {
      if (!liveSessions.has(sessionId)) return new Refusal('unauthenticated');
      const first = stored.get(keyOf(send));
      if (first) return first;
      const conversation = conversations.get(send.conversationId);
      const recipientId = conversation && counterpartIn(conversation, send.senderId);
      if (!recipientId) return new Refusal('not_found');
      if (conversation.readOnly) return new Refusal('read_only');

      const row = { ...send, id: newId(), seq: ++conversation.lastSeq, createdAt };
      const message = presentMessage(row);
      stored.set(keyOf(send), message);
      deliveries.push({ row, message, recipientId });
      return message;
    });

    if (deliveries.length > 0) await deliver(ctx, tx, deliveries, announceUnread);
    return outcomes;
  });
}
