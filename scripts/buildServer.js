import { chmodSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { build, stop } from 'esbuild';
import { root } from './steps.js';

/** Bundles the server with the contract. The root package's dependencies stay outside the bundle. */
export async function buildServer() {
  const { dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: root,
    entryPoints: ['server/src/cli.ts'],
    outdir: 'dist/server',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    banner: { js: '#!/usr/bin/env node' },
  });
  await stop();
  chmodSync(path.join(root, 'dist/server/cli.js'), 0o755);
}
