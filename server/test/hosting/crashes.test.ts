import { expect, test } from 'vitest';
import { writersOn } from './load';
import { newSite, serve } from './support';

test.each(['sqlite', 'postgres'] as const)('20 kills under load lose and double nothing on %s', async (database) => {
  const settings = await newSite(database);
  let server = await serve(settings);
  const writers = await writersOn(server);

  for (let round = 0; round < 20; round++) {
    const killAt = writers.acknowledged.messages.length + 3 + ((round * 7) % 20);
    const writing = writers.write(server);
    await expect.poll(() => writers.acknowledged.messages.length, { interval: 3 }).toBeGreaterThanOrEqual(killAt);
    await server.stop('SIGKILL');
    await writing;
    server = await serve(settings);
  }
  await writers.expectEachOnce(server);
});

test('SIGTERM under load ends cleanly', async () => {
  const settings = await newSite('sqlite');
  const server = await serve(settings);
  const writers = await writersOn(server);
  const writing = writers.write(server);
  await expect.poll(() => writers.acknowledged.posts.length).toBeGreaterThan(20);
  expect(await server.stop('SIGTERM')).toBe(0);
  await writing;
  await writers.expectEachOnce(await serve(settings));
});
