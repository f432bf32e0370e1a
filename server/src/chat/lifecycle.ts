import { newId } from '../db/ids';
import type { Transaction } from '../db/store';

const ordered = (a: string, b: string): { lowId: string; highId: string } =>
  a < b ? { lowId: a, highId: b } : { lowId: b, highId: a };

interface Acceptance {
  requesterId: string;
  addresseeId: string;
  note: string | null;
  now: number;
}

/** Makes the pair's one conversation, or reopens it with its history. Returns its id. */
export async function openConversation(
  tx: Transaction,
  { requesterId, addresseeId, note, now }: Acceptance,
): Promise<string> {
  const opened = { readOnly: 0 as const, ...(note && { note, noteAuthorId: requesterId }) };
  const { id, lastSeq } = await tx.query
    .insertInto('conversations')
    .values({ id: newId(), ...ordered(requesterId, addresseeId), lastSeq: 0, ...opened })
    .onConflict((conflict) => conflict.columns(['lowId', 'highId']).doUpdateSet(opened))
    .returning(['id', 'lastSeq'])
    .executeTakeFirstOrThrow();
  if (lastSeq > 0) return id;

  const side = { conversationId: id, readSeq: 0, unreadCount: 0, lastInTouchAt: now };
  await tx.query
    .insertInto('conversation_members')
    .values([
      { ...side, userId: requesterId, otherId: addresseeId },
      { ...side, userId: addresseeId, otherId: requesterId },
    ])
    .onConflict((conflict) => conflict.columns(['conversationId', 'userId']).doUpdateSet({ lastInTouchAt: now }))
    .execute();
  return id;
}

export async function closeConversation(tx: Transaction, a: string, b: string): Promise<void> {
  await tx.query
    .updateTable('conversations')
    .set({ readOnly: 1 })
    .where((eb) => eb.and(ordered(a, b)))
    .execute();
}
