import { type Expression, sql, type SqlBool } from 'kysely';
import type { Store } from '../db/store';

/** True where the member in `column` is connected to `userId`. */
export function connectedTo(userId: string, column: string): Expression<SqlBool> {
  return sql`exists (select 1 from connection_edges as edge where edge."userId" = ${userId} and edge."otherId" = ${sql.ref(column)})`;
}

/** True where neither `userId` nor the member in `column` has blocked the other. */
export function notBlocked(userId: string, column: string): Expression<SqlBool> {
  return sql`${sql.ref(column)} not in (select "blockedId" from blocks where "blockerId" = ${userId} union all select "blockerId" from blocks where "blockedId" = ${userId})`;
}

export async function isBlocked({ query }: Store, a: string, b: string): Promise<boolean> {
  const both = [a, b];
  const blocks = query.selectFrom('blocks').select('blockerId');
  return (await blocks.where('blockerId', 'in', both).where('blockedId', 'in', both).execute()).length > 0;
}
