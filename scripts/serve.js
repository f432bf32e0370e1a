import { buildServer } from './buildServer.js';

await buildServer();
// In this process, so that a signal reaches the server itself.
process.argv.splice(2, Infinity, 'serve');
await import('../dist/server/cli.js');
