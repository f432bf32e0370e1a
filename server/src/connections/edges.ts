import { sql } from 'kysely';
import type { Transaction } from '../db/store';
import type { ConnectionRow } from './tables';

function edgesOf(rows: readonly ConnectionRow[]): { userId: string; otherId: string; connectionId: string }[] {
  return rows.flatMap(({ id, requesterId, addresseeId }) => [
    { userId: requesterId, otherId: addresseeId, connectionId: id },
    { userId: addresseeId, otherId: requesterId, connectionId: id },
  ]);
}

/** The caller holds the members' locks, so that no name changes before the edges can be seen. */
export async function addEdges(tx: Transaction, rows: readonly ConnectionRow[], now: number): Promise<void> {
  const given = tx.dialect.rows({ userId: 'text', otherId: 'text', connectionId: 'text' }, edgesOf(rows));
  await sql`
    insert into connection_edges ("userId", "otherId", "connectionId", "otherNameKey", "connectedAt")
    select given.*, (select "nameKey" from profiles where profiles."userId" = given."otherId"), cast(${now} as bigint)
    from ${given} as given`.execute(tx.query);
}

export async function removeEdges({ query, dialect }: Transaction, rows: readonly ConnectionRow[]): Promise<void> {
  await query
    .deleteFrom('connection_edges')
    .where(dialect.amongRows(['userId', 'otherId'], edgesOf(rows)))
    .execute();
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
