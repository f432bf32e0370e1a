import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { isLostRace } from './errors';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Database, Engine, Transaction } from './store';

const RACE_TRIES = 3;

type Effect = Parameters<Transaction['afterCommit']>[0];

export function openEngine(config: Config, log: Logger): Engine {
  if (config.DATABASE_URL) return openPostgres(config.DATABASE_URL, log);
  mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 });
  return openSqlite(path.join(config.DATA_DIR, 'network.sqlite'));
}

export function databaseOn(engine: Engine, log: Logger): Database {
  const { query, dialect } = engine;

  async function commit<T>(
    work: (tx: Transaction) => Promise<T>,
    triesLeft = RACE_TRIES,
  ): Promise<{ result: T; effects: Effect[] }> {
    const effects: Effect[] = [];
    try {
      const result = await engine.atomically((tx) =>
        work({
          query: tx,
          dialect,
          lock: (...names) => engine.lock(tx, names),
          afterCommit: (effect) => void effects.push(effect),
        }),
      );
      return { result, effects };
    } catch (error) {
      // The loser was undone whole, so it can simply run again and see what the winner stored.
      if (isLostRace(error) && triesLeft > 1) return commit(work, triesLeft - 1);
      throw error;
    }
  }

  return {
    query,
    dialect,
    async transact(work) {
      const { result, effects } = await commit(work);
      for (const effect of effects) {
        try {
          await effect();
        } catch (err) {
          // The write stands, so its caller must not be told that it failed.
          log.error({ err }, 'An effect failed after its commit');
        }
      }
      return result;
    },
    close: () => query.destroy(),
  };
}
