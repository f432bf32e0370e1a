import { sql } from 'kysely';
import type { ColumnKind, Store } from './store';

export const BATCH_SIZE = 2000;

export type Row = Record<string, unknown>;

const TABLES_AND_PARENTS = {
  sqlite: sql`select own.name, link."table" as parent from sqlite_master as own
    left join pragma_foreign_key_list(own.name) as link where own.type = 'table' and own.name not like 'sqlite%'`,
  postgres: sql`select own.relname::text as name, parent.relname::text as parent from pg_class as own
    left join pg_constraint as link on link.conrelid = own.oid and link.contype = 'f'
    left join pg_class as parent on parent.oid = link.confrelid
    where own.relkind = 'r' and own.relnamespace = current_schema()::regnamespace`,
};

/** Every table of data, each after those that it refers to. */
export async function tablesInOrder({ query, dialect }: Store): Promise<string[]> {
  const links = (await TABLES_AND_PARENTS[dialect.name].execute(query)).rows as {
    name: string;
    parent: string | null;
  }[];
  const ordered = new Set<string>();
  function place(table: string): void {
    for (const { name, parent } of links) if (name === table && parent && parent !== table) place(parent);
    ordered.add(table);
  }
  for (const { name } of links) if (!name.startsWith('kysely_')) place(name);
  return [...ordered];
}

/** Runs `work` on the database as it stands at one instant, without holding up its writers. */
export function inSnapshot<T>({ query, dialect }: Store, work: (snapshot: Store) => Promise<T>): Promise<T> {
  const transaction =
    dialect.name === 'postgres' ? query.transaction().setIsolationLevel('repeatable read') : query.transaction();
  return transaction.execute((tx) => work({ query: tx, dialect }));
}

/** On PostgreSQL this needs a transaction. */
export async function* readRows({ query, dialect }: Store, table: string): AsyncGenerator<Row> {
  const everything = sql<Row>`select * from ${sql.table(table)}`;
  if (dialect.name === 'sqlite')
    return yield* query
      .selectFrom(sql<Row>`${sql.table(table)}`.as('whole'))
      .selectAll()
      .stream();

  await sql`declare whole cursor for ${everything}`.execute(query);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH_SIZE)} from whole`.execute(query);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close whole`.execute(query);
}

/** Inserts rows that all have the same fields. */
export async function insertRows({ query, dialect }: Store, table: string, rows: readonly Row[]): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const batch = rows.slice(start, start + BATCH_SIZE);
    const names = Object.keys(batch[0] ?? {});
    const kinds: Record<string, ColumnKind> = {};
    for (const name of names) {
      const sample = batch.find((row) => row[name] !== null)?.[name];
      if (sample !== undefined) kinds[name] = typeof sample === 'number' ? 'integer' : 'text';
    }
    const values = names.map((name) => (name in kinds ? sql.ref(name) : sql`null`));
    await sql`insert into ${sql.table(table)} (${sql.join(names.map((name) => sql.ref(name)))})
      select ${sql.join(values)} from ${dialect.rows(kinds, batch)} as given`.execute(query);
  }
}
