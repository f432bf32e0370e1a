import { type Expression, sql, type SqlBool } from 'kysely';
import type { Store } from '../db/store';

/**
 * True where the member in `column` is connected to `userId`, by one look-up a row.
 * Given `exists`, PostgreSQL would first read all the edges of a member who has thousands.
 */
export function connectedTo(userId: string, column: string): Expression<SqlBool> {
  return sql`((select 1 from connection_edges as edge where edge."userId" = ${userId} and edge."otherId" = ${sql.ref(column)}) is not null)`;
}

/**
 * `connectedTo` for testing many rows: it reads the member's edges, those that pass `filter`, once into a set.
 * `is true` keeps PostgreSQL from making a join of it, whose plan suits the average member and is quadratic for a large one.
 */
export function amongConnectionsOf(
  userId: string,
  column: string,
  filter: Expression<SqlBool> = sql`true`,
): Expression<SqlBool> {
  return sql`(${sql.ref(column)} in (select "otherId" from connection_edges where "userId" = ${userId} and ${filter})) is true`;
}

/** True where neither `userId` nor the member in `column` has blocked the other. */
export function notBlocked(userId: string, column: string): Expression<SqlBool> {
  return sql`${sql.ref(column)} not in (select "blockedId" from blocks where "blockerId" = ${userId} union all select "blockerId" from blocks where "blockedId" = ${userId})`;
}

/** True where either of the members in the two columns has blocked the other. */
export function blockBetween(a: string, b: string): Expression<SqlBool> {
  const [one, other] = [sql.ref(a), sql.ref(b)];
  return sql`(exists (select 1 from blocks where "blockerId" = ${one} and "blockedId" = ${other})
    or exists (select 1 from blocks where "blockerId" = ${other} and "blockedId" = ${one}))`;
}

export async function isBlocked({ query }: Store, a: string, b: string): Promise<boolean> {
  const both = [a, b];
  const blocks = query.selectFrom('blocks').select('blockerId');
  return (await blocks.where('blockerId', 'in', both).where('blockedId', 'in', both).execute()).length > 0;
}
