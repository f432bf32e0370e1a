import { type Expression, sql } from 'kysely';
import type { Dialect } from './store';

/** Ends a select so that it locks its rows as an update would. SQLite has one writer, and needs nothing. */
export function lockingRows(dialect: Dialect): Expression<unknown> {
  return dialect.name === 'postgres' ? sql`for no key update` : sql``;
}
