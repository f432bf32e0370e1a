import { sql } from 'kysely';
import type { Transaction } from '../db/store';
import { together } from '../db/together';
import { lockConversations } from './locks';

export interface Opening {
  /** That of the pair's earlier conversation, or a new one. */
  id: string;
  requesterId: string;
  addresseeId: string;
  note: string | null;
}

/** Makes each pair's one conversation, or reopens it with its history. */
export async function openConversations(tx: Transaction, openings: readonly Opening[], now: number): Promise<void> {
  const conversations = tx.dialect.rows(
    { id: 'text', lowId: 'text', highId: 'text', note: 'text', noteAuthorId: 'text' },
    openings.map(({ id, requesterId, addresseeId, note }) => {
      const [lowId, highId] = [requesterId, addresseeId].sort();
      return { id, lowId, highId, note, noteAuthorId: note && requesterId };
    }),
  );
  const sides = tx.dialect.rows(
    { id: 'text', userId: 'text', otherId: 'text' },
    openings.flatMap(({ id, requesterId, addresseeId }) => [
      { id, userId: requesterId, otherId: addresseeId },
      { id, userId: addresseeId, otherId: requesterId },
    ]),
  );
  await together(
    lockConversations(
      tx,
      openings.map(({ id }) => id),
    ),
    sql`
      insert into conversations (id, "lowId", "highId", note, "noteAuthorId", "readOnly", "lastSeq")
      select given.*, 0, 0 from ${conversations} as given where true
      on conflict (id) do update set "readOnly" = 0, note = coalesce(excluded.note, conversations.note),
        "noteAuthorId" = coalesce(excluded."noteAuthorId", conversations."noteAuthorId")`.execute(tx.query),
    sql`
      insert into conversation_members ("conversationId", "userId", "otherId", "readSeq", "unreadCount", "lastInTouchAt")
      select given.*, 0, 0, cast(${now} as bigint) from ${sides} as given
      where (select "lastSeq" from conversations where conversations.id = given.id) = 0
      on conflict ("conversationId", "userId") do update set "lastInTouchAt" = excluded."lastInTouchAt"`.execute(
      tx.query,
    ),
  );
}

export async function closeConversations(tx: Transaction, ids: readonly string[]): Promise<void> {
  await together(
    lockConversations(tx, ids),
    tx.query.updateTable('conversations').set({ readOnly: 1 }).where(tx.dialect.among('id', ids)).execute(),
  );
}
