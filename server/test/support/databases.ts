import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Set, it runs the same tests on PostgreSQL. Its user must be allowed to create databases. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase(serverUrl: string) {
  const name = `textile_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return { url: url.href, drop: () => administer(serverUrl, `drop database ${name} with (force)`) };
}
