import { holdingAccounts, lockingRows } from '../db/rowLocks';
import type { Transaction } from '../db/store';
import type { ChatTables } from './tables';

type LockedConversation = Pick<ChatTables['conversations'], 'id' | 'lowId' | 'highId' | 'readOnly' | 'lastSeq'>;

/**
 * Whatever changes a conversation holds its row first: sending, reading, closing, reopening and deleting.
 * Taking the rows in the order of their ids keeps two batches from waiting on each other.
 * A write that will refer to the members takes their `accounts` before the row, as deleting an account does.
 */
export async function lockConversations(
  tx: Transaction,
  ids: readonly string[],
  also?: 'accounts',
): Promise<Map<string, LockedConversation>> {
  const rows = await tx.query
    .selectFrom('conversations')
    .select(['id', 'lowId', 'highId', 'readOnly', 'lastSeq'])
    .where(tx.dialect.among('id', ids))
    .$if(also === 'accounts', (query) => query.where(holdingAccounts(tx.dialect, ['lowId', 'highId'])))
    .orderBy('id')
    .modifyEnd(lockingRows(tx.dialect))
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** The other member, or undefined if `userId` is not one of the two. */
export function counterpartIn({ lowId, highId }: LockedConversation, userId: string): string | undefined {
  if (userId === lowId) return highId;
  return userId === highId ? lowId : undefined;
}
