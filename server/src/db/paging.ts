import { isStorable, type Page } from '@textile/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { Refusal } from '../refusal';

type Position = readonly (string | number)[];

export const cursorText = z.string().refine(isStorable);
/** The commonest cursor: a time, then an id to break ties. */
export const timeAndId = z.tuple([z.int(), cursorText]);
export const textAndId = z.tuple([cursorText, cursorText]);

/** The position that a cursor stands for, or undefined on the first page. */
export function readCursor<T>(cursor: string | undefined, shape: z.ZodType<T>): T | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid', { field: 'cursor', message: 'This cursor is not valid' });
  }
}

/** The rows that come after `position` when sorted by `columns`, all in the one direction. */
export function pastPosition(
  columns: readonly string[],
  direction: 'asc' | 'desc',
  position: Position | undefined,
): Expression<SqlBool> {
  if (!position) return sql`true`;
  return sql`(${sql.join(columns.map((column) => sql.ref(column)))}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(position)})`;
}

/** Makes a page of rows that were fetched with `limit + 1`. */
export function cutPage<Row>(rows: readonly Row[], limit: number, positionOf: (row: Row) => Position): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(positionOf(last))).toString('base64url'),
  };
}
