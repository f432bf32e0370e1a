import { randomBytes } from 'node:crypto';
import type { Store } from './store';

/** The secret of that name, made on first use. */
export async function loadSecret({ query }: Store, name: string): Promise<string> {
  const value = randomBytes(32).toString('base64url');
  await query
    .insertInto('server_secrets')
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = await query
    .selectFrom('server_secrets')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return stored.value;
}
