import { accountsApi } from '@textile/contract';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { connect, refusal } from '../support';
import { freePort, join, newSite, relayTo, runCommand, send, serve } from './support';

test('a database outage gives a clear refusal, signs nobody out, and heals by itself', async () => {
  const settings = await newSite('postgres');
  const relay = await relayTo(settings.DATABASE_URL);
  const server = await serve({ ...settings, DATABASE_URL: relay.url });
  const [mei, ivan] = [await join(server, 'Mei'), await join(server, 'Ivan')];
  const { conversationId } = await connect(mei, ivan);
  const socket = await mei.openSocket();
  await send(socket, conversationId, 'before');

  relay.cut();
  expect(await mei.attempt(accountsApi.current)).toMatchObject(refusal(503, 'unavailable'));
  expect(await mei.send('GET', '/health')).toMatchObject(refusal(503, 'unavailable'));
  expect(await send(socket, conversationId, 'during')).toEqual({ ok: false, code: 'unavailable' });

  await relay.mend();
  await expect.poll(async () => (await mei.attempt(accountsApi.current)).status).toBe(200);
  expect(await send(socket, conversationId, 'during')).toMatchObject({ ok: true, message: { seq: 2 } });
});

test('a server that cannot start says why', async () => {
  const settings = await newSite('sqlite');
  const nowhere = `127.0.0.1:${await freePort()}`;
  const running = await serve(settings);
  const start = (change) => runCommand({ ...settings, ...change }, 'serve');
  await expect(start({ PORT: new URL(running.url).port })).rejects.toThrow('Cannot listen at HOST and PORT');
  await expect(start({ DATABASE_URL: `postgres://${nowhere}/network` })).rejects.toThrow('Cannot use the database');
  await expect(start({ REDIS_URL: `redis://${nowhere}` })).rejects.toThrow('cannot reach Redis');

  await running.stop();
  new Sqlite(`${settings.DATA_DIR}/network.sqlite`)
    .exec("insert into kysely_migration values ('9999_later', '2099-01-01T00:00:00.000Z')")
    .close();
  await expect(start({})).rejects.toThrow('written by a newer Textile Network');
});
