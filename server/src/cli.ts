import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { Command } from 'commander';
import { createLog } from './adapters/log';
import { type MediaFiles, openMediaFiles } from './adapters/mediaFiles';
import { backUp } from './backup/backup';
import type { Manifest } from './backup/format';
import { restore } from './backup/restore';
import { readConfig, SetupError } from './config';
import { isOutage } from './db/errors';
import { databaseOn, openEngine } from './db/open';
import type { Database } from './db/store';
import { assembleServer } from './server';

async function serve(): Promise<void> {
  const webFolder = fileURLToPath(new URL('../web', import.meta.url));
  const server = await assembleServer(readConfig(process.env), existsSync(webFolder) ? { webFolder } : {});
  const address = await server.listen();
  closeWithGrace({ logger: server.ctx.log }, async ({ err }) => {
    if (err) server.ctx.log.fatal({ err }, 'Stopping after an error');
    await server.close();
  });
  server.ctx.log.info(`Textile Network is at ${address}`);
}

async function withData<T>(work: (db: Database, mediaFiles: MediaFiles) => Promise<T>): Promise<T> {
  const config = readConfig(process.env);
  const log = createLog(config);
  const db = databaseOn(openEngine(config, log), log);
  return work(db, await openMediaFiles(config)).finally(db.close);
}

function report(done: string, { rowCounts, images }: Manifest): void {
  const rows = Object.values(rowCounts).reduce((sum, count) => sum + count, 0);
  process.stdout.write(`${done}: ${rowCounts.users} accounts, ${rows} rows, ${images} images\n`);
}

const program = new Command('textile-network').description('Settings come from the environment.');
program.command('serve').description('run the server and the web build').action(serve);
program
  .command('backup <folder>')
  .description('copy the database and media into a new folder, also while the server runs')
  .action(async (folder: string) => {
    const backup = await withData((db, mediaFiles) => backUp(db, mediaFiles, folder));
    report('Backed up', backup);
    if (backup.missingImages > 0)
      process.stderr.write(
        `${backup.missingImages} images were not in DATA_DIR/media. Unless members just deleted them, check DATA_DIR.\n`,
      );
  });
program
  .command('restore <folder>')
  .description('fill an empty SQLite or PostgreSQL database from a backup')
  .action(async (folder: string) =>
    report('Restored', await withData((db, mediaFiles) => restore(db, mediaFiles, folder))),
  );

/** The operator's own to fix, and so said without a stack trace. */
function explain(error: NodeJS.ErrnoException): string | undefined {
  if (error instanceof SetupError) return error.message;
  if (error.syscall === 'listen') return `Cannot listen at HOST and PORT: ${error.message}`;
  if (isOutage(error) || /^(28|3D)\w{3}$/.test(error.code ?? ''))
    return `Cannot use the database: ${error.message || error.code}`;
  return error.syscall && error.message;
}

try {
  await program.parseAsync();
} catch (error) {
  const explanation = explain(error as NodeJS.ErrnoException);
  if (!explanation) throw error;
  program.error(explanation);
}
