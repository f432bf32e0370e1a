import { install, run } from './steps.js';

await install();
await import('./build.js');
const { installChromium } = await import('./browser.js');
installChromium();

for (const suite of ['server', 'app', 'browser']) run(`npm run test:${suite}`, { output: process.stdout });
