import type { Expression, Kysely, RawBuilder, SqlBool } from 'kysely';
import type { Tables } from './tables';

/** Booleans are stored as integers, so that both databases give the same value back. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export type ColumnKind = 'text' | 'integer';

/** The few things that SQLite and PostgreSQL spell differently. */
export interface Dialect {
  name: 'sqlite' | 'postgres';
  /** How many batches of one kind of write are worth running at once. */
  writeLanes: number;
  /** Text that sorts in byte order. */
  textType: RawBuilder<unknown>;
  /** `column in (values)`, as one statement whatever the number of values, none included. */
  among(column: string, values: readonly string[]): Expression<SqlBool>;
  /** `among` for several columns at once: whether they equal those of any of the rows. */
  amongRows<Column extends string>(
    columns: readonly Column[],
    rows: readonly Record<NoInfer<Column>, string>[],
  ): Expression<SqlBool>;
  /** Whether the column holds `part`, with no wildcards. */
  contains(column: string, part: string): Expression<SqlBool>;
  /** The rows as a subquery with the given columns, for set-based writes with one parameter. */
  rows<Row extends object, Column extends keyof Row>(
    columns: Record<Column, ColumnKind>,
    rows: readonly Row[],
  ): RawBuilder<Row>;
}

/** Somewhere to run queries: the database, or a transaction on it. */
export interface Store {
  query: Kysely<Tables>;
  dialect: Dialect;
}

export interface Transaction extends Store {
  /** Holds the named locks, taken in the order given, until the transaction ends. Take members before pairs. */
  lock(...names: string[]): Promise<void>;
  /** Runs once the transaction is durable and before its caller resumes. */
  afterCommit(effect: () => void | Promise<void>): void;
}

export interface Database extends Store {
  /** `work` must wait on nothing but `tx`: on SQLite every other query waits for it. */
  transact<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** What a database engine supplies. */
export interface Engine extends Store {
  atomically<T>(work: (query: Kysely<Tables>) => Promise<T>): Promise<T>;
  lock(query: Kysely<Tables>, names: string[]): Promise<void>;
}

export const memberLock = (userId: string): string => `member:${userId}`;
