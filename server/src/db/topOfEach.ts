import { type RawBuilder, sql } from 'kysely';
import type { Dialect } from './store';

/**
 * The first rows over many groups, without reading any group to its end. `keys` selects one column named `key`, and
 * `top` makes a select with an order and a limit for the keys that its argument matches. The result holds at least
 * the overall first rows, in no order.
 */
export function topOfEach<Row>(
  dialect: Dialect,
  keys: RawBuilder<unknown>,
  top: (matchesKey: RawBuilder<unknown>) => RawBuilder<Row>,
): RawBuilder<Row> {
  // SQLite has no lateral join, but leaves a key of an `in` list as soon as its rows fall outside the limit.
  if (dialect.name === 'sqlite') return top(sql`in (${keys})`);
  return sql`select top.* from (${keys}) as keys cross join lateral (${top(sql`= keys.key`)}) as top`;
}
