import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { filesIn, root, run, whenChanged } from './steps.js';
import { keepUsedIcons } from './usedIcons.js';

const NOT_BUNDLED = new Set(['.expo', 'android', 'dist', 'expo-env.d.ts', 'ios', 'node_modules', 'test']);

function compress(file) {
  const content = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(content));
  writeFileSync(`${file}.br`, brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}

export function buildWeb() {
  const app = readdirSync(path.join(root, 'mobile')).filter((name) => !NOT_BUNDLED.has(name));
  const sources = app.map((name) => `mobile/${name}`);
  const inputs = ['package-lock.json', 'scripts/buildWeb.js', 'scripts/usedIcons.js', 'contract/src', ...sources];
  return whenChanged({ stamp: 'dist/.web-built', inputs }, async () => {
    rmSync(path.join(root, 'dist/web'), { recursive: true, force: true });
    // With no SERVER_URL, the web build talks to the server that it came from.
    const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', SERVER_URL: '' };
    run('node ../node_modules/expo/bin/cli export --platform web --output-dir ../dist/web', { cwd: 'mobile', env });
    await keepUsedIcons(sources);
    for (const file of filesIn('dist/web')) if (/\.(js|css|ttf)$/.test(file)) compress(path.join(root, file));
  });
}
