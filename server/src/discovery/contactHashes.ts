import { MAX_STORED_HASHES } from '@textile/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { memberLock, type Store, type Transaction } from '../db/store';

export async function countHashes({ query }: Store, userId: string): Promise<number> {
  const { count } = await query
    .selectFrom('contact_hashes')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return count;
}

async function addHashes(tx: Transaction, userId: string, hashes: readonly string[]): Promise<void> {
  const given = tx.dialect.rows(
    { hash: 'text' },
    hashes.map((hash) => ({ hash })),
  );
  // Without the `where`, SQLite would read `on conflict` as the start of a join.
  await sql`
    insert into contact_hashes ("userId", hash) select ${userId}, hash from ${given} as given where true
    on conflict do nothing`.execute(tx.query);
}

/** Deletes up to `count` hashes, and returns how many it deleted. */
async function dropHashes(
  { query }: Transaction,
  userId: string,
  count: number,
  keepMatches: boolean,
): Promise<number> {
  const surplus = query
    .selectFrom('contact_hashes as stored')
    .select('stored.hash')
    .where('stored.userId', '=', userId)
    .$if(keepMatches, (stored) =>
      stored.where(sql<boolean>`(select 1 from profiles where "contactEmailHash" = stored.hash limit 1) is null`),
    )
    .limit(count);
  const { numDeletedRows } = await query
    .deleteFrom('contact_hashes')
    .where('userId', '=', userId)
    .where('hash', 'in', surplus)
    .executeTakeFirst();
  return Number(numDeletedRows);
}

/** Past the limit, the hashes that match nobody go first, so that a huge address book still shows its matches. */
export async function storeHashes(tx: Transaction, userId: string, hashes: readonly string[]): Promise<void> {
  await addHashes(tx, userId, hashes);
  let surplus = (await countHashes(tx, userId)) - MAX_STORED_HASHES;
  if (surplus > 0) surplus -= await dropHashes(tx, userId, surplus, true);
  if (surplus > 0) await dropHashes(tx, userId, surplus, false);
}

export function clearHashes(ctx: Context, userId: string): Promise<void> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(memberLock(userId));
    await tx.query.deleteFrom('contact_hashes').where('userId', '=', userId).execute();
  });
}
