import { execFile } from 'node:child_process';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { connect } from '../support';
import { join, newSite, root, scratchFolder, send, serve } from './support';

// npm hands its own settings down to scripts, and an operator's shell has none of this checkout's.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_config_(local_prefix|allow_scripts)|NODE_ENV)$/.test(name)),
);
const npm = (cwd: string, ...words: string[]) => promisify(execFile)('npm', words, { cwd, env });

test('the packed tarball, installed elsewhere, serves the app and sign-up through to chat', async () => {
  const folder = await scratchFolder();
  await npm(root, 'pack', '--pack-destination', folder);
  const [tarball] = await readdir(folder);
  await writeFile(path.join(folder, 'package.json'), '{}');
  await npm(folder, 'install', `./${tarball}`);
  const server = await serve(await newSite('sqlite'), path.join(folder, 'node_modules/.bin/textile-network'));

  const answer = await fetch(`${server.url}/post/any`);
  expect(answer.headers.get('content-security-policy')).toContain("script-src 'self'");
  const page = await answer.text();
  const script = await fetch(server.url + /src="([^"]+\.js)"/.exec(page)[1]);
  expect(Object.fromEntries(script.headers)).toMatchObject({
    'cache-control': expect.stringContaining('immutable'),
    'content-encoding': expect.stringMatching(/br|gzip/),
  });
  const fonts = (await script.text()).match(/\/assets\/[^"]+\.ttf/g);
  expect(fonts).toHaveLength(4);
  for (const font of fonts) expect((await fetch(server.url + font)).status).toBe(200);

  const [mei, ivan] = [await join(server, 'Mei'), await join(server, 'Ivan')];
  const { conversationId } = await connect(mei, ivan);
  const his = await ivan.openSocket();
  await send(await mei.openSocket(), conversationId, 'Hello');
  await expect.poll(() => his.heard('message:new')).toMatchObject([{ body: 'Hello' }]);
});
