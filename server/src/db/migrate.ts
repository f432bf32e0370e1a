import { type Kysely, type Migration, Migrator } from 'kysely';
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

export async function migrate({ query, dialect }: Store): Promise<void> {
  const migrations = Object.entries(steps).map(([name, step]): [string, Migration] => [
    name,
    { up: (db: Kysely<unknown>) => step(schemaTools(db, dialect)) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db: query, provider }).migrateToLatest();
  if (error) throw error;
}
