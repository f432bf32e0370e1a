import type { PostgresPoolClient } from 'kysely';

type Connect = () => Promise<PostgresPoolClient>;

// More would leave the database's other cores idle.
const MOST_READERS = 8;

/** Such a statement leaves nothing behind on its connection. A migration's lock does, and has no parameters. */
const isPlainRead = (text: string, values: unknown[]): boolean => values.length > 0 && /^\s*select\b/.test(text);

/**
 * Lets reads of one statement that wait for a connection at one moment share it, and so leave in one packet. Waking
 * a database process costs more than most reads do. Anything else, and all that follows it, gets its own connection.
 */
export function sharingReads(connect: Connect): Connect {
  const awaited = new Map<string, { client: Promise<PostgresPoolClient>; readers: number }>();

  async function read(text: string, values: unknown[]): Promise<unknown> {
    const open = awaited.get(text);
    const share = open && open.readers < MOST_READERS ? open : { client: connect(), readers: 0 };
    awaited.set(text, share);
    share.readers++;
    const client = await share.client.finally(() => awaited.get(text) === share && awaited.delete(text));
    return client.query(text, values).finally(() => --share.readers === 0 && client.release());
  }

  return async () => {
    let own: PostgresPoolClient | undefined;
    async function run(text: string, values: unknown[]): Promise<unknown> {
      if (!own && isPlainRead(text, values)) return read(text, values);
      own ??= await connect();
      return own.query(text, values);
    }
    return { query: run as unknown as PostgresPoolClient['query'], release: (discard) => own?.release(discard) };
  };
}
