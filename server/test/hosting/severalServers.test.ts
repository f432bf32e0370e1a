import { accountsApi, connectionsApi, discoveryApi } from '@textile/contract';
import { expect, test } from 'vitest';
import { connect, refusal } from '../support';
import { clientOf, history, join, newSite, send, serve, startRedis } from './support';

/** Two servers, started at the same moment on an empty database, with a member on each. */
async function twoServers(extra = {}) {
  const redis = await startRedis();
  const settings = { ...(await newSite('postgres')), REDIS_URL: redis.url, ...extra };
  const [east, west] = await Promise.all([serve(settings), serve(settings)]);
  const [mei, ivan] = [await join(east, 'Mei'), await join(west, 'Ivan')];
  return { redis, east, west, mei, ivan };
}

test('members on different servers connect, chat, and see removal and sign-out take effect', async () => {
  const { west, mei, ivan } = await twoServers();
  expect((await mei.call(discoveryApi.search, { query: { q: 'ivan' } })).items).toMatchObject([{ id: ivan.id }]);
  const [hers, his] = [await mei.openSocket(), await ivan.openSocket()];
  const { id, conversationId } = await connect(mei, ivan);
  await expect.poll(() => hers.heard('connection:update').at(-1)?.relationship.state).toBe('connected');

  await send(hers, conversationId, 'from the east');
  await expect.poll(() => his.heard('message:new')).toMatchObject([{ body: 'from the east' }]);
  await expect.poll(() => his.heard('unread:update')).toMatchObject([{ total: 1 }]);

  await ivan.call(connectionsApi.remove, { params: { id } });
  expect(await send(hers, conversationId, 'too late')).toEqual({ ok: false, code: 'read_only' });
  await expect.poll(() => hers.heard('connection:update').at(-1).relationship.state).toBe('none');

  await clientOf(west, mei.token).call(accountsApi.signOut);
  await expect.poll(() => hers.connected).toBe(false);
});

test('killing one server mid-chat leaves the histories whole', async () => {
  const { east, west, mei, ivan } = await twoServers();
  const { conversationId } = await connect(mei, ivan);
  const lines = (who) => Array.from({ length: 150 }, (_, at) => `${who} ${at}`);

  async function talk(member, onSent) {
    let socket = await member.openSocket();
    for (const body of lines(member.name)) {
      const sending = send(socket, conversationId, body);
      onSent(body);
      const answer = await sending.catch(async () => {
        member.url = west.url;
        socket = await member.openSocket();
        return send(socket, conversationId, body);
      });
      expect(answer.ok).toBe(true);
    }
  }
  await Promise.all([talk(mei, (body) => body === 'Mei 60' && east.stop()), talk(ivan, () => {})]);

  expect(mei.url).toBe(west.url);
  const messages = await history(mei, conversationId);
  expect(await history(ivan, conversationId)).toEqual(messages);
  expect(messages.map(({ seq }) => seq)).toEqual(Array.from({ length: 300 }, (_, at) => at + 1));
  for (const { id, name } of [mei, ivan])
    expect(messages.filter(({ senderId }) => senderId === id).map(({ body }) => body)).toEqual(lines(name));
});

test('rate limits are shared', async () => {
  const { east, west, mei } = await twoServers({ RATE_LIMITS: 'on' });
  const guess = (server) =>
    clientOf(server).attempt(accountsApi.signIn, { body: { email: mei.email, password: 'a wrong guess' } });
  for (let turn = 0; turn < 10; turn++) expect((await guess(turn % 2 ? east : west)).status).toBe(401);
  expect(await guess(east)).toMatchObject(refusal(429, 'rate_limited'));
});

test('without Redis the API goes on and sockets wait, and it heals by itself', async () => {
  const { redis, mei, ivan } = await twoServers({ RATE_LIMITS: 'on' });
  const health = async () => [
    (await mei.send('GET', '/health')).body.status,
    (await ivan.send('GET', '/health')).body.status,
  ];
  const before = await mei.openSocket();

  await redis.stop();
  await expect.poll(health).toEqual(['degraded', 'degraded']);
  await expect.poll(() => before.connected).toBe(false);
  await expect(mei.openSocket()).rejects.toThrow('unavailable');
  const { conversationId } = await connect(mei, ivan);

  await startRedis(redis.port);
  await expect.poll(health).toEqual(['ok', 'ok']);
  const [hers, his] = [await mei.openSocket(), await ivan.openSocket()];
  let sent = 0;
  await expect
    .poll(async () => (await send(hers, conversationId, `again ${++sent}`)).ok && his.heard('message:new').length, {
      interval: 500,
    })
    .toBeGreaterThan(0);
  expect(await history(ivan, conversationId)).toHaveLength(sent);
});
