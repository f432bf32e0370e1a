import { type Kysely, sql } from 'kysely';
import type { Dialect } from '../store';

interface SchemaTools {
  db: Kysely<unknown>;
  dialect: Dialect;
  /** Runs statements that both databases accept. The type `TEXT`, in capitals, becomes text in byte order. */
  run(...statements: string[]): Promise<void>;
}

export type MigrationStep = (tools: SchemaTools) => Promise<void>;

export function schemaTools(db: Kysely<unknown>, dialect: Dialect): SchemaTools {
  const textType = dialect.textType.compile(db).sql;
  return {
    db,
    dialect,
    async run(...statements) {
      for (const statement of statements) await sql.raw(statement.replace(/\bTEXT\b/g, textType)).execute(db);
    },
  };
}
