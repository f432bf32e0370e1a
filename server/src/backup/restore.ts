import { createReadStream } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { sql } from 'kysely';
import type { MediaFiles } from '../adapters/mediaFiles';
import { SetupError } from '../config';
import { appliedSteps, knownSteps, migrate } from '../db/migrate';
import type { Database, Store } from '../db/store';
import { BATCH_SIZE, insertRows, type Row, tablesInOrder } from '../db/wholeTables';
import { type Manifest, manifestIn, manifestSchema, mediaIn, tableIn } from './format';

async function readManifest(folder: string): Promise<Manifest> {
  const given: unknown = await readFile(manifestIn(folder), 'utf8')
    .then(JSON.parse)
    .catch(() => {
      throw new SetupError(`${folder} is not a finished backup: it has no readable manifest.json.`);
    });
  const manifest = manifestSchema.safeParse(given).data;
  if (!manifest || !knownSteps.includes(manifest.schema))
    throw new SetupError('This backup was made by a newer Textile Network. Upgrade first.');
  return manifest;
}

async function refuseUnlessEmpty(store: Store): Promise<void> {
  // Merely starting a server stores its secrets.
  for (const table of (await tablesInOrder(store)).filter((name) => name !== 'server_secrets')) {
    const { rows } = await sql`select 1 from ${sql.table(table)} limit 1`.execute(store.query);
    if (rows.length > 0)
      throw new SetupError(
        `The database already holds data (in ${table}), and restore overwrites nothing. Restore into an empty one.`,
      );
  }
}

async function loadTable(store: Store, table: string, file: string): Promise<number> {
  const batch: Row[] = [];
  let count = 0;
  for await (const line of createInterface(createReadStream(file))) {
    count += 1;
    if (batch.push(JSON.parse(line) as Row) === BATCH_SIZE) await insertRows(store, table, batch.splice(0));
  }
  await insertRows(store, table, batch);
  return count;
}

/** Fills an empty database from a backup of either kind, wholly or not at all. No server may be running on it. */
export async function restore(db: Database, mediaFiles: MediaFiles, folder: string): Promise<Manifest> {
  const manifest = await readManifest(folder);
  const damaged = (part: string): SetupError =>
    new SetupError(`The backup is damaged: ${part} is not whole. Nothing was restored.`);
  // A file manager may have left hidden files of its own.
  const images = (await readdir(mediaIn(folder)).catch((): string[] => [])).filter((name) => !name.startsWith('.'));
  let imageBytes = 0;
  for (const name of images) imageBytes += (await stat(path.join(mediaIn(folder), name))).size;
  if (images.length < manifest.images || imageBytes < manifest.imageBytes) throw damaged('media');

  await refuseUnlessEmpty(db);
  if ((await appliedSteps(db)).some((step) => step > manifest.schema)) {
    throw new SetupError('This database has been set up by a later version than the backup. Restore into a new one.');
  }
  // The rows go into the tables that they came from, and later migrations then bring them forward.
  await migrate(db, manifest.schema);
  await db.transact(async (tx) => {
    await tx.query.deleteFrom('server_secrets').execute();
    for (const table of await tablesInOrder(tx)) {
      const count = await loadTable(tx, table, tableIn(folder, table)).catch((error: NodeJS.ErrnoException) => {
        throw error instanceof SyntaxError || error.code === 'ENOENT' ? damaged(table) : error;
      });
      if (count !== manifest.rowCounts[table]) throw damaged(table);
    }
    for (const name of images) await mediaFiles.save(name, await readFile(path.join(mediaIn(folder), name)));
  });
  await migrate(db);
  if (db.dialect.name === 'postgres') await sql`analyze`.execute(db.query);
  return manifest;
}
