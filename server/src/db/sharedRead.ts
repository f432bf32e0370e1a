import { inBatches } from './batches';
import type { Store } from './store';

type Read<Row> = (store: Store, keys: readonly string[]) => Promise<Row[]>;

/**
 * Lets the calls that wait at one moment share one query. Nothing is cached: each call's query starts after the call.
 * Inside a transaction it simply runs.
 */
export function sharedRead<Row>(read: Read<Row>, keyOf: (row: Row) => string): Read<Row> {
  const queues = new WeakMap<Store, (keys: readonly string[]) => Promise<Row[]>>();

  async function readForAll(store: Store, asks: (readonly string[])[]): Promise<Row[][]> {
    const rowsOf = new Map(asks.flat().map((key): [string, Row[]] => [key, []]));
    for (const row of await read(store, [...rowsOf.keys()])) rowsOf.get(keyOf(row))?.push(row);
    return asks.map((keys) => [...new Set(keys)].flatMap((key) => rowsOf.get(key) ?? []));
  }

  return async (store, keys) => {
    if (keys.length === 0) return [];
    if ('afterCommit' in store) return read(store, keys);
    const queue = queues.get(store) ?? inBatches((asks: (readonly string[])[]) => readForAll(store, asks));
    queues.set(store, queue);
    return queue(keys);
  };
}
