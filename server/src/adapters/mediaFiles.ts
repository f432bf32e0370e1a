import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config';

export interface MediaFiles {
  folder: string;
  save(name: string, content: Buffer): Promise<void>;
  remove(names: readonly string[]): Promise<void>;
}

export async function openMediaFiles(config: Config): Promise<MediaFiles> {
  const folder = path.join(config.DATA_DIR, 'media');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return {
    folder,
    async save(name, content) {
      await writeFile(path.join(folder, name), content, { flush: true });
      // The file's entry in its folder must outlast a power cut too. Windows cannot sync a folder.
      if (process.platform === 'win32') return;
      const handle = await open(folder);
      await handle.sync().finally(() => handle.close());
    },
    remove: async (names) =>
      void (await Promise.all(names.map((name) => rm(path.join(folder, name), { force: true })))),
  };
}
