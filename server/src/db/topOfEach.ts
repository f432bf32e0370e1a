import { type RawBuilder, sql } from 'kysely';
import type { Dialect } from './store';

type Sql = RawBuilder<unknown>;

interface Groups {
  /** Selects one column, named `key`. */
  keys: Sql;
  /** Selects the rows whose key meets the given comparison. */
  rowsWhere(comparison: Sql): Sql;
  /** An `order by` that an index on the key serves. */
  order: Sql;
  size: number;
}

/** The first `size` rows over many groups, without reading any group to its end. */
export function topOfEach(dialect: Dialect, { keys, rowsWhere, order, size }: Groups): Sql {
  const top = sql`${order} limit ${sql.lit(size)}`;
  // SQLite has no lateral join, but leaves a key of an `in` list as soon as its rows fall outside the limit.
  if (dialect.name === 'sqlite') return sql`${rowsWhere(sql`in (${keys})`)} ${top}`;

  // Only the groups with the `size` best first rows can hold any of the result.
  const ofKey = rowsWhere(sql`= keys.key`);
  const leaders = sql`select key from (${keys}) as keys cross join lateral (${ofKey} ${order} limit 1) as head ${top}`;
  return sql`select best.* from (${leaders}) as keys cross join lateral (${ofKey} ${top}) as best ${top}`;
}
