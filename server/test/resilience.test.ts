import { mkdtemp, readdir, readFile, rm, stat, truncate } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { accountsApi, postsApi } from '@textile/contract';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { backUp } from '../src/backup/backup';
import { restore } from '../src/backup/restore';
import { readConfig } from '../src/config';
import { openSqlite } from '../src/db/sqlite';
import { watchSessions } from '../src/realtime/sessionWatch';
import { refusal, type TestServer, testServer } from './support';
import { draft, publish, uploadSwatch } from './support/posts';

async function backupOf({ running: { ctx } }: TestServer) {
  const folder = await mkdtemp(path.join(tmpdir(), 'textile-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await backUp(ctx.db, ctx.mediaFiles, folder);
  return folder;
}

const restoreInto = ({ running: { ctx } }: TestServer, folder: string) => restore(ctx.db, ctx.mediaFiles, folder);

test('stopping answers the call in hand, and does not wait for its kept-alive connection', async () => {
  let isMailing = false;
  async function send() {
    isMailing = true;
    while (server.running.app.server.listening) await sleep(10);
  }
  const server = await testServer({ mailer: { send } });
  const answer = server.client().attempt(accountsApi.requestCode, { body: { email: 'mei@mill.example' } });
  await expect.poll(() => isMailing).toBe(true);

  let isStopped = false;
  const restarted = server.restart(async () => (isStopped = true));
  await expect.poll(() => isStopped).toBe(true);
  expect((await answer).status).toBe(202);
  await restarted;
});

test('a socket is closed even when word of its sign-out never arrives', async () => {
  const server = await testServer();
  const [mei, ivan] = [await server.member('Mei'), await server.member('Ivan')];
  const [meis, ivans] = [await mei.openSocket(), await ivan.openSocket()];
  onTestFinished(watchSessions(server.running.io, server.running.ctx));

  await server.query.deleteFrom('sessions').where('userId', '=', mei.id).execute();
  await expect.poll(() => meis.connected).toBe(false);
  expect(ivans.connected).toBe(true);
});

test('a full SQLite disk is an outage, which ends when there is room', async () => {
  const server = await testServer({ engine: openSqlite(':memory:'), env: { LOG_LEVEL: 'silent' } });
  const mei = await server.member('Mei');
  const body = draft({ body: '布'.repeat(5000) });

  await sql`pragma max_page_count = 1`.execute(server.query);
  expect(await mei.attempt(postsApi.publish, { body })).toMatchObject(refusal(503, 'unavailable'));
  await sql`pragma max_page_count = 100000`.execute(server.query);
  expect((await mei.attempt(postsApi.publish, { body })).status).toBe(201);
});

test("Unicode's line separators do not break a backup's lines", async () => {
  const [source, target] = [await testServer(), await testServer()];
  const body = 'Pasted\u2028from a\u2029word processor';
  await publish(await source.member('Mei'), { body });
  const folder = await backupOf(source);

  expect(await readFile(path.join(folder, 'posts.jsonl'), 'utf8')).not.toMatch(/[\u2028\u2029]/);
  await restoreInto(target, folder);
  expect(await target.query.selectFrom('posts').select('body').execute()).toEqual([{ body }]);
});

test('a backup with an image cut short is refused', async () => {
  const [source, target] = [await testServer(), await testServer()];
  await uploadSwatch(await source.member('Mei'));
  const folder = await backupOf(source);
  const image = path.join(folder, 'media', (await readdir(path.join(folder, 'media')))[0]);
  await truncate(image, (await stat(image)).size - 1);

  await expect(restoreInto(target, folder)).rejects.toThrow('media is not whole');
  expect(await target.query.selectFrom('users').select('id').execute()).toEqual([]);
});

test('trusting every address as a proxy is refused', () => {
  expect(() => readConfig({ TRUST_PROXY: '0.0.0.0/0' })).toThrow(/TRUST_PROXY: .*any client/);
});
