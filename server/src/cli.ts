import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { Command } from 'commander';
import { readConfig, SetupError } from './config';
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

const program = new Command('textile-network');
program.command('serve').description('run the server and the web build').action(serve);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  program.error(error.message);
}
