import { buildServer } from './buildServer.js';
import { buildWeb } from './buildWeb.js';

await buildServer();
await buildWeb();
