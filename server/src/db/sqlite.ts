import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  type RawBuilder,
  sql,
  SqliteAdapter,
  SqliteDialect,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Dialect, Engine } from './store';
import type { Tables } from './tables';

function fromJson<Row>(columns: readonly string[], rows: readonly Row[]): RawBuilder<Row> {
  const picks = columns.map((name) => `value ->> '${name}' as "${name}"`);
  return sql`(select ${sql.raw(picks.join(', '))} from jsonb_each(${JSON.stringify(rows)}))`;
}

const dialect: Dialect = {
  name: 'sqlite',
  writeLanes: 1,
  textType: sql`text`,
  among: (column, values) => sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`,
  amongRows: (columns, rows) => sql`(${sql.join(columns.map(sql.ref))}) in ${fromJson(columns, rows)}`,
  contains: (column, part) => sql`instr(${sql.ref(column)}, ${part}) > 0`,
  rows: (columns, rows) => fromJson(Object.keys(columns), rows),
};

/** SQLite can undo schema changes, though Kysely assumes not. This makes a migration all or nothing. */
class AtomicSqliteDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  }
}

/** Rows cross from native code much faster as arrays, and become objects here. */
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name): [string, unknown] => [name, null]));
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
    all: (parameters) =>
      (statement.raw(true).all(parameters) as unknown[][]).map((values) => {
        const row = { ...blank };
        names.forEach((name, at) => (row[name] = values[at]));
        return row;
      }),
  };
}

interface Job {
  work(query: Kysely<Tables>): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

type Answer = () => void;

async function runJob(tx: Kysely<Tables>, job: Job): Promise<Answer> {
  const result = await job.work(tx);
  return () => job.resolve(result);
}

async function runInSavepoint(tx: Kysely<Tables>, job: Job): Promise<Answer> {
  await tx.executeQuery(CompiledQuery.raw('savepoint job'));
  const answer = await runJob(tx, job).catch(async (error: unknown) => {
    // A full disk ends the whole transaction, and is then the reason to give to every job.
    await tx.executeQuery(CompiledQuery.raw('rollback to job')).catch(() => Promise.reject(error));
    return () => job.reject(error);
  });
  await tx.executeQuery(CompiledQuery.raw('release job'));
  return answer;
}

/** Runs the jobs one after another, and answers none until their shared commit is on disk. */
async function commitTogether(query: Kysely<Tables>, jobs: Job[]): Promise<void> {
  const answers: Answer[] = [];
  try {
    await query.transaction().execute(async (tx) => {
      // A savepoint copies every page that changes, and a job on its own needs none.
      for (const job of jobs) answers.push(await (jobs.length > 1 ? runInSavepoint : runJob)(tx, job));
    });
    for (const answer of answers) answer();
  } catch (error) {
    for (const job of jobs) job.reject(error);
  }
}

export function openSqlite(file: string): Engine {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Busy pages are then copied out of the log less often. Each commit is still synced to it.
  connection.pragma('wal_autocheckpoint = 10000');
  // Savepoints would otherwise spill into a temporary file.
  connection.pragma('temp_store = MEMORY');

  const statements = new LRUCache<string, SqliteStatement>({
    max: 1000,
    memoMethod: (text) => withQuickRows(connection.prepare(text)),
  });
  const query = new Kysely<Tables>({
    dialect: new AtomicSqliteDialect({
      database: {
        prepare: (text) => statements.memo(text),
        close: () => connection.close(),
        // How Kysely learns that a failure has ended the transaction.
        get inTransaction() {
          return connection.inTransaction;
        },
      },
    }),
  });

  // Transactions that arrive in one turn of the event loop share one fsync.
  const waiting: Job[] = [];
  return {
    query,
    dialect,
    atomically: <T>(work: (query: Kysely<Tables>) => Promise<T>) =>
      new Promise<T>((resolve, reject) => {
        if (waiting.push({ work, resolve, reject }) === 1)
          setImmediate(() => void commitTogether(query, waiting.splice(0)));
      }),
    // There is one writer, so a transaction already excludes every other.
    lock: async () => {},
  };
}
