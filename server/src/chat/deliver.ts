import type { Message } from '@textile/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Transaction } from '../db/store';
import { together } from '../db/together';
import { notify } from '../notifications';
import type { MessageRow } from './tables';
import type { AnnounceUnread, Side } from './unread';

export interface Delivery {
  row: MessageRow;
  message: Message;
  recipientId: string;
}

interface SideChange extends Side {
  received: number;
  at: number;
}

function changesOf(deliveries: readonly Delivery[]): SideChange[] {
  const changes = new Map<string, SideChange>();
  function add(userId: string, { conversationId, createdAt }: MessageRow, count: number): void {
    const received = (changes.get(conversationId + userId)?.received ?? 0) + count;
    changes.set(conversationId + userId, { userId, conversationId, received, at: createdAt });
  }
  for (const { row, recipientId } of deliveries) {
    add(row.senderId, row, 0);
    add(recipientId, row, 1);
  }
  return [...changes.values()];
}

async function write({ query, dialect }: Transaction, rows: MessageRow[], changes: SideChange[]): Promise<void> {
  const messages = dialect.rows(
    {
      conversationId: 'text',
      seq: 'integer',
      id: 'text',
      senderId: 'text',
      clientId: 'text',
      body: 'text',
      createdAt: 'integer',
    },
    rows,
  );
  const sides = dialect.rows({ userId: 'text', conversationId: 'text', received: 'integer', at: 'integer' }, changes);
  const ids = rows.map(({ conversationId }) => conversationId);
  await together(
    sql`
      insert into messages ("conversationId", seq, id, "senderId", "clientId", body, "createdAt")
      select * from ${messages} as given`.execute(query),
    sql`
      update conversations set "lastSeq" = (select max(seq) from messages where "conversationId" = conversations.id)
      where ${dialect.among('id', ids)}`.execute(query),
    // Naming the ids again holds PostgreSQL to the index, since it cannot tell how few rows are given.
    sql`
      update conversation_members as side set "unreadCount" = side."unreadCount" + given.received, "lastInTouchAt" = given.at
      from ${sides} as given
      where side."conversationId" = given."conversationId" and side."userId" = given."userId"
        and ${dialect.among('side.conversationId', ids)}`.execute(query),
  );
}

/** Writes new messages with all that follows from them, in the same few statements however many there are. */
export async function deliver(
  ctx: Context,
  tx: Transaction,
  deliveries: readonly Delivery[],
  announceUnread: AnnounceUnread,
): Promise<void> {
  const changes = changesOf(deliveries);
  tx.afterCommit(() => {
    for (const { message, recipientId } of deliveries)
      ctx.events.emit([message.senderId, recipientId], 'message:new', message);
    // The senders do not wait for the recipients' badges.
    void announceUnread(changes.filter(({ received }) => received > 0));
  });
  await together(
    write(
      tx,
      deliveries.map(({ row }) => row),
      changes,
    ),
    notify(
      ctx,
      tx,
      deliveries.map(({ row, recipientId }) => ({
        userId: recipientId,
        kind: 'message',
        refId: row.conversationId,
        actorId: row.senderId,
      })),
    ),
  );
}
