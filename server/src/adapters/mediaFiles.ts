import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config';

export interface MediaFiles {
  folder: string;
  /** The file appears whole or not at all, so that a backup never copies half of one. */
  save(name: string, content: Buffer): Promise<void>;
  remove(names: readonly string[]): Promise<void>;
}

/** Makes the folder's entries outlast a power cut. Windows cannot sync a folder. */
async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export async function openMediaFiles(config: Config): Promise<MediaFiles> {
  const folder = path.join(config.DATA_DIR, 'media');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return {
    folder,
    async save(name, content) {
      const file = path.join(folder, name);
      await writeFile(`${file}.part`, content, { flush: true });
      await rename(`${file}.part`, file);
      await syncFolder(folder);
    },
    async remove(names) {
      const files = names.flatMap((name) => [name, `${name}.part`]);
      await Promise.all(files.map((file) => rm(path.join(folder, file), { force: true })));
    },
  };
}
