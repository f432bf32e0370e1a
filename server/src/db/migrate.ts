import { DEFAULT_MIGRATION_TABLE, type Kysely, type Migration, Migrator, sql } from 'kysely';
import { SetupError } from '../config';
import { core } from './migrations/0001_core';
import { network } from './migrations/0002_network';
import { chat } from './migrations/0003_chat';
import { discovery } from './migrations/0004_discovery';
import { profileSections } from './migrations/0005_profile_sections';
import { posts } from './migrations/0006_posts';
import { opportunities } from './migrations/0007_opportunities';
import { newsAndReports } from './migrations/0008_news_and_reports';
import { type MigrationStep, schemaTools } from './migrations/tools';
import type { Store } from './store';

// Once released, a step never changes: add another.
const steps: Record<string, MigrationStep> = {
  '0001_core': core,
  '0002_network': network,
  '0003_chat': chat,
  '0004_discovery': discovery,
  '0005_profile_sections': profileSections,
  '0006_posts': posts,
  '0007_opportunities': opportunities,
  '0008_news_and_reports': newsAndReports,
};

export const knownSteps = Object.keys(steps);

/** Brings the database up to the named step, or the latest. Servers that start together take turns. */
export async function migrate({ query, dialect }: Store, upTo?: string): Promise<void> {
  const migrations = Object.entries(steps).map(([name, step]): [string, Migration] => [
    name,
    { up: (db: Kysely<unknown>) => step(schemaTools(db, dialect)) },
  ]);
  const migrator = new Migrator({ db: query, provider: { getMigrations: async () => Object.fromEntries(migrations) } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new SetupError(
      'This database was written by a newer Textile Network. Upgrade this server, or restore a backup.',
    );
  }
  if (error) throw error;
}

/** The steps that the database has been through, in order. */
export async function appliedSteps({ query }: Store): Promise<string[]> {
  const tables = await query.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const { rows } = await sql<{
    name: string;
  }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)} order by name`.execute(query);
  return rows.map(({ name }) => name);
}
