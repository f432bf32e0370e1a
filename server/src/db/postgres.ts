import { CompiledQuery, Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '../adapters/clock';
import { isOutage } from './errors';
import { sharingReads } from './sharedConnections';
import type { Dialect, Engine } from './store';
import type { Tables } from './tables';
import { together } from './together';

const dialect: Dialect = {
  name: 'postgres',
  // The server answers one batch while the database works on the other.
  writeLanes: 2,
  textType: sql`text collate "C"`,
  among: (column, values) => sql`${sql.ref(column)} = any(${values}::text[])`,
  amongRows(columns, rows) {
    const lists = columns.map((column) => sql`${rows.map((row) => row[column])}::text[]`);
    return sql`(${sql.join(columns.map(sql.ref))}) in (select * from unnest(${sql.join(lists)}))`;
  },
  contains: (column, part) => sql`strpos(${sql.ref(column)}, ${part}) > 0`,
  rows(columns, rows) {
    const types = Object.entries(columns).map(([name, kind]) => `"${name}" ${kind === 'text' ? 'text' : 'bigint'}`);
    return sql`(select * from json_to_recordset(${JSON.stringify(rows)}::json) as given(${sql.raw(types.join(', '))}))`;
  },
};

const MAX_PREPARED_STATEMENTS = 1000;
const QUERY_TIMEOUT = 30 * SECOND;
const ALWAYS_BRIEF = /^(begin|commit|rollback|select 1)$/;
const LOCK = 'select pg_advisory_xact_lock(hashtextextended(name, 0)) from unnest($1::text[]) as name';

const kyselyOn = (pool: PostgresPool): Kysely<Tables> => new Kysely({ dialect: new PostgresDialect({ pool }) });

/** Kysely's own transaction waits for each answer before it sends the next statement. This one does not. */
async function inTransaction<T>(client: PostgresPoolClient, work: (query: Kysely<Tables>) => Promise<T>): Promise<T> {
  const lent = { query: client.query, release: () => {} };
  const query = kyselyOn({ connect: async () => lent, end: async () => {} });
  try {
    const [, result] = await together(client.query('begin', []), work(query));
    const { command } = await client.query('commit', []);
    if (String(command) !== 'COMMIT') throw new Error('A failed statement undid its transaction');
    return result;
  } catch (error) {
    // Only a lost connection fails to roll back, and the first error says more.
    await client.query('rollback', []).catch(() => {});
    throw error;
  } finally {
    lent.query = () => {
      throw new Error('The transaction has ended');
    };
    client.release();
  }
}

export function openPostgres(url: string, log: Logger): Engine {
  // Times and counts are bigint, and all fit in a number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: 16,
    connectionTimeoutMillis: 5 * SECOND,
    keepAlive: true,
    pipeline: true,
    // By default PostgreSQL plans for a spinning disk, and scans a table to find twenty rows.
    options: '-c jit=off -c random_page_cost=1.1',
  });
  // An unheard error event would end the process. The query in flight fails by itself.
  pool.on('error', (err) => log.warn({ err }, 'Lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));

  // A named statement is parsed and planned once per connection.
  const names = new Map<string, string>();
  function nameOf(text: string, values: unknown[]): string | undefined {
    if (values.length > 0 && !names.has(text) && names.size < MAX_PREPARED_STATEMENTS)
      names.set(text, `s${names.size}`);
    return names.get(text);
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    let fault: unknown;
    async function run(text: string, values: unknown[]): Promise<pg.QueryResult> {
      if (fault) throw fault;
      // Other statements without parameters, a migration's among them, may take as long as they need.
      const statement = {
        name: nameOf(text, values),
        text,
        values,
        query_timeout: values.length > 0 || ALWAYS_BRIEF.test(text) ? QUERY_TIMEOUT : undefined,
      };
      // The statements of one tick leave in one packet.
      const { stream } = client.connection;
      stream.cork();
      process.nextTick(() => stream.uncork());
      try {
        return await client.query(statement);
      } catch (error) {
        if (isOutage(error) || text === 'rollback') fault ??= error;
        throw error;
      }
    }
    // After an outage the connection may be halfway through a transaction, so it is closed and not reused.
    return {
      query: run as unknown as PostgresPoolClient['query'],
      release: (discard?: boolean) => client.release(discard || Boolean(fault)),
    };
  }

  return {
    query: kyselyOn({ connect: sharingReads(connect), end: () => pool.end() }),
    dialect,
    atomically: async (work) => inTransaction(await connect(), work),
    lock: async (tx, lockNames) => void (await tx.executeQuery(CompiledQuery.raw(LOCK, [lockNames]))),
  };
}
