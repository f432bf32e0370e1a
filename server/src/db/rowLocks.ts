import { type Expression, sql, type SqlBool } from 'kysely';
import type { Dialect } from './store';

/** Ends a select so that it locks its rows as an update would. SQLite has one writer, and needs nothing. */
export function lockingRows(dialect: Dialect): Expression<unknown> {
  return dialect.name === 'postgres' ? sql`for no key update` : sql``;
}

/** Always true. It waits out any deletion of the accounts named in the columns, and then holds the next one off. */
export function holdingAccounts(dialect: Dialect, columns: readonly string[]): Expression<SqlBool> {
  if (dialect.name !== 'postgres') return sql`true`;
  const ids = sql.join(columns.map((column) => sql.ref(column)));
  return sql`(select count(*) from (select 1 from users where users.id in (${ids}) for key share) as held) >= 0`;
}
