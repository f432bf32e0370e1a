import type { Message, SendMessage } from '@textile/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Transaction } from '../db/store';
import { together } from '../db/together';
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
  const stored: MessageRow[] =
    repeats.length === 0
      ? []
      : await query
          .selectFrom('messages')
          .selectAll()
          .where(dialect.amongRows(['senderId', 'clientId'], repeats))
          .execute();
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
    const ids = sends.map(({ conversationId }) => conversationId);
    const [conversations, { liveSessions, stored }] = await together(
      lockConversations(tx, ids, 'accounts'),
      lookUp(tx, sends),
    );
    const createdAt = ctx.clock.now();
    const deliveries: Delivery[] = [];

    const outcomes = sends.map((send) => {
      const { conversationId, senderId, clientId, body, sessionId } = send;
      if (!liveSessions.has(sessionId)) return new Refusal('unauthenticated');
      const first = stored.get(keyOf(send));
      if (first) return first;
      const conversation = conversations.get(conversationId);
      const recipientId = conversation && counterpartIn(conversation, senderId);
      if (!recipientId) return new Refusal('not_found');
      if (conversation.readOnly) return new Refusal('read_only');

      const row = { conversationId, seq: ++conversation.lastSeq, id: newId(), senderId, clientId, body, createdAt };
      const message = presentMessage(row);
      stored.set(keyOf(send), message);
      deliveries.push({ row, message, recipientId });
      return message;
    });

    if (deliveries.length > 0) await deliver(ctx, tx, deliveries, announceUnread);
    return outcomes;
  });
}
