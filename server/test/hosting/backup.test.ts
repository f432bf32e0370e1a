import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { accountsApi, profilesApi } from '@textile/contract';
import { expect, test } from 'vitest';
import { fillDemo } from '../../../demo/fill';
import { PASSWORD, testServer } from '../support';
import { uploadSwatch } from '../support/posts';
import { writersOn } from './load';
import { clientOf, join, newSite, runCommand, scratchFolder, serve } from './support';

test('a backup under load on SQLite restores into PostgreSQL, where the same members sign in and see the same', async () => {
  const before = await serve(await newSite('sqlite'));
  const writers = await writersOn(before);
  const { mei } = writers;
  const profile = await mei.call(profilesApi.setPhoto, { body: { url: await uploadSwatch(mei) } });
  const photo = await (await fetch(profile.photoUrl)).arrayBuffer();

  let isDone = false;
  const writing = writers.write(before, () => isDone);
  await expect.poll(() => writers.acknowledged.invitations.length).toBeGreaterThan(5);
  const acknowledgedFirst = structuredClone(writers.acknowledged);
  const folder = await scratchFolder();
  await runCommand(before.settings, 'backup', folder);
  isDone = true;
  await writing;
  expect(writers.acknowledged.messages.length).toBeGreaterThan(acknowledgedFirst.messages.length);

  const settings = await newSite('postgres');
  expect((await runCommand(settings, 'restore', folder)).stdout).toMatch(/^Restored: 30 accounts, \d+ rows, 1 images/);
  const after = await serve(settings);
  const { token } = await clientOf(after).call(accountsApi.signIn, { body: { email: mei.email, password: PASSWORD } });
  const restored = await clientOf(after, token).call(profilesApi.get, { params: { id: mei.id } });
  expect(restored).toEqual({ ...profile, photoUrl: profile.photoUrl.replace(before.url, after.url) });
  expect(await (await fetch(restored.photoUrl)).arrayBuffer()).toEqual(photo);
  await writers.expectEachOnce(after, acknowledgedFirst);
});

test('every table comes back the same from PostgreSQL through SQLite', async () => {
  const server = await testServer({ env: { EDITORS: 'editor@demo.example' } });
  await fillDemo({ ...server, hoursAgo: () => {} });
  const [first, second, sqlite] = [await scratchFolder(), await scratchFolder(), await newSite('sqlite')];
  await runCommand({ DATA_DIR: server.dataDir, DATABASE_URL: server.running.ctx.config.DATABASE_URL }, 'backup', first);
  await runCommand(sqlite, 'restore', first);
  await runCommand(sqlite, 'backup', second);

  const manifest = JSON.parse(await readFile(path.join(first, 'manifest.json'), 'utf8'));
  expect(JSON.parse(await readFile(path.join(second, 'manifest.json'), 'utf8'))).toEqual(manifest);
  expect(manifest.images).toBeGreaterThan(0);
  const rowsIn = async (folder, table) =>
    (await readFile(path.join(folder, `${table}.jsonl`), 'utf8')).split('\n').sort();
  for (const table of Object.keys(manifest.rowCounts))
    expect(await rowsIn(second, table), table).toEqual(await rowsIn(first, table));
});

test('neither command overwrites, and a damaged backup restores nothing', async () => {
  const server = await serve(await newSite('sqlite'));
  await join(server, 'Mei');
  const [folder, empty] = [await scratchFolder(), await newSite('sqlite')];
  await expect(runCommand(empty, 'backup', folder)).rejects.toThrow('There is nothing to back up');
  await expect(runCommand(empty, 'restore', folder)).rejects.toThrow('not a finished backup');
  await runCommand(server.settings, 'backup', folder);
  await expect(runCommand(server.settings, 'backup', folder)).rejects.toThrow('is not empty');
  await expect(runCommand(server.settings, 'restore', folder)).rejects.toThrow('restore overwrites nothing');

  const file = path.join(folder, 'profiles.jsonl');
  const whole = await readFile(file, 'utf8');
  await writeFile(file, whole.slice(0, 40));
  await expect(runCommand(empty, 'restore', folder)).rejects.toThrow('profiles is not whole');
  await writeFile(file, whole);
  expect((await runCommand(empty, 'restore', folder)).stdout).toContain('1 accounts');
});
