import { install } from './steps.js';

await install();
const { tsImport } = await import('tsx/esm/api');
const { prepareDemo } = await tsImport('../demo/prepare.ts', import.meta.url);
const { buildWeb } = await import('./buildWeb.js');
await buildWeb();
Object.assign(process.env, await prepareDemo());
await import('./serve.js');
