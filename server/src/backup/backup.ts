import { createWriteStream, existsSync } from 'node:fs';
import { chmod, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { MediaFiles } from '../adapters/mediaFiles';
import { SetupError } from '../config';
import { appliedSteps } from '../db/migrate';
import type { Store } from '../db/store';
import { inSnapshot, readRows, tablesInOrder } from '../db/wholeTables';
import { lineOf, type Manifest, manifestIn, mediaIn, tableIn } from './format';

async function copyImages(
  { query }: Store,
  mediaFiles: MediaFiles,
  folder: string,
): Promise<{ copied: number; bytes: number; missing: number }> {
  const counts = { copied: 0, bytes: 0, missing: 0 };
  for (const { name, subjectId } of await query.selectFrom('media').select(['name', 'subjectId']).execute()) {
    const content = await readFile(path.join(mediaFiles.folder, name)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
      // An upload that is still on its way has a row and no file yet.
      if (subjectId) counts.missing += 1;
    });
    if (!content) continue;
    await writeFile(path.join(mediaIn(folder), name), content, { flush: true });
    counts.copied += 1;
    counts.bytes += content.length;
  }
  return counts;
}

async function copyTable(snapshot: Store, table: string, folder: string): Promise<number> {
  let count = 0;
  async function* lines(): AsyncGenerator<string> {
    for await (const row of readRows(snapshot, table)) {
      count += 1;
      yield lineOf(row);
    }
  }
  await pipeline(lines, createWriteStream(tableIn(folder, table), { flush: true, mode: 0o600 }));
  return count;
}

/** Copies the database as it stands at one instant, and its images. The server may be running. */
export async function backUp(
  db: Store,
  mediaFiles: MediaFiles,
  folder: string,
): Promise<Manifest & { missingImages: number }> {
  if (existsSync(folder) && (await readdir(folder)).length > 0)
    throw new SetupError(`${folder} is not empty. Name a new folder.`);

  return inSnapshot(db, async (snapshot) => {
    const schema = (await appliedSteps(snapshot)).at(-1);
    if (!schema)
      throw new SetupError('There is nothing to back up here. Set DATA_DIR and DATABASE_URL as the server has them.');
    await mkdir(mediaIn(folder), { recursive: true, mode: 0o700 });
    // The folder may have been there already, open to other users.
    await chmod(folder, 0o700);

    // Images first, since their owners may delete them at any moment.
    const { copied, bytes, missing } = await copyImages(snapshot, mediaFiles, folder);
    const manifest: Manifest = { format: 1, schema, rowCounts: {}, images: copied, imageBytes: bytes };
    for (const table of await tablesInOrder(snapshot))
      manifest.rowCounts[table] = await copyTable(snapshot, table, folder);
    await writeFile(manifestIn(folder), JSON.stringify(manifest, null, 2), { flush: true });
    return { ...manifest, missingImages: missing };
  });
}
