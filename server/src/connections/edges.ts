import { sql } from 'kysely';
import type { Transaction } from '../db/store';
import type { ConnectionRow } from './tables';

/** The caller holds both members' locks, so that neither name changes before the edges can be seen. */
export async function addEdges(
  tx: Transaction,
  { id, requesterId, addresseeId }: ConnectionRow,
  now: number,
): Promise<void> {
  await sql`
    insert into connection_edges ("userId", "otherId", "otherNameKey", "connectionId", "connectedAt")
    select case "userId" when ${requesterId} then ${addresseeId} else ${requesterId} end, "userId", "nameKey", ${id}, cast(${now} as bigint)
    from profiles where "userId" in (${requesterId}, ${addresseeId})`.execute(tx.query);
}

export async function removeEdges(tx: Transaction, { requesterId, addresseeId }: ConnectionRow): Promise<void> {
  const both = [requesterId, addresseeId];
  await tx.query.deleteFrom('connection_edges').where('userId', 'in', both).where('otherId', 'in', both).execute();
}

/** Keeps others' lists sorted and searched by the member's present name. The caller holds the member's lock. */
export async function renameInConnections(tx: Transaction, userId: string, nameKey: string): Promise<void> {
  await tx.query
    .updateTable('connection_edges')
    .set({ otherNameKey: nameKey })
    .where('otherId', '=', userId)
    .where('otherNameKey', '<>', nameKey)
    .execute();
}
