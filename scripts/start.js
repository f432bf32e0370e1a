import { install } from './steps.js';

await install();
const { buildWeb } = await import('./buildWeb.js');
await buildWeb();
await import('./serve.js');
