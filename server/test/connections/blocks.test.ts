import { randomUUID } from 'node:crypto';
import { connectionsApi, profilesApi } from '@textile/contract';
import { expect, test } from 'vitest';
import { connect, DAY, invite, refusal, SECOND } from '../support';
import { act, block, connectionNames, iso, standing, strangers, tryInvite, unblock } from './support';

const missing = { status: 404, body: { code: 'not_found', message: 'Not found' } };

test('an invitation cannot be accepted once its sender has blocked, and looks withdrawn', async () => {
  const { server, ana, bo } = await strangers();
  const cem = await server.member('Cem');
  const [blocked, withdrawn] = [await invite(ana, bo), await invite(cem, bo)];
  await block(ana, bo);
  await act(cem, 'withdraw', withdrawn);

  const answer = await act(bo, 'accept', blocked);
  expect(answer).toMatchObject(refusal(409, 'connection_changed'));
  expect(answer).toEqual(await act(bo, 'accept', withdrawn));
  expect(await bo.call(connectionsApi.counts)).toEqual({ connections: 0, incoming: 0, sent: 0 });
});

test('blocking the sender of an invitation counts as declining it', async () => {
  const { server, ana, bo } = await strangers();
  await invite(ana, bo);
  await block(bo, ana);
  await unblock(bo, ana);
  const canInviteAt = iso(server.clock.now() + 30 * DAY);
  expect(await tryInvite(ana, bo)).toMatchObject(refusal(409, 'invitation_cooldown', { canInviteAt }));
});

test('a block ends the connection and hides each from the other, and unblocking does not reconnect', async () => {
  const { server, ana, bo } = await strangers();
  await connect(ana, bo);
  await block(ana, bo);
  await block(ana, bo);

  for (const [viewer, other] of [
    [ana, bo],
    [bo, ana],
  ]) {
    const params = { id: other.id };
    expect(await connectionNames(viewer)).toEqual([]);
    expect(await tryInvite(viewer, other)).toEqual(missing);
    expect(await viewer.attempt(profilesApi.get, { params })).toEqual(missing);
    expect(await viewer.attempt(connectionsApi.details, { params })).toEqual(missing);
    expect(await viewer.attempt(connectionsApi.mutuals, { params, query: {} })).toEqual(missing);
  }
  expect(await server.query.selectFrom('notifications').selectAll().execute()).toEqual([]);
  expect(await server.query.selectFrom('conversations').select('readOnly').execute()).toEqual([{ readOnly: 1 }]);

  await unblock(bo, ana);
  expect(await tryInvite(bo, ana)).toEqual(missing);
  await unblock(ana, bo);
  expect(await standing(bo, ana)).toEqual({ state: 'none' });
});

test.each(['decline', 'withdraw', 'remove'] as const)(
  'repeating an old %s shows no profile across a block',
  async (action) => {
    const { ana, bo } = await strangers();
    const old = action === 'withdraw' ? await invite(bo, ana) : await (action === 'remove' ? connect : invite)(ana, bo);
    expect((await act(bo, action, old)).status).toBe(200);
    await block(ana, bo);
    expect(await act(bo, action, old)).toEqual(missing);
  },
);

test("a stranger hears nothing of a block or an unblock, and the blocker's devices do", async () => {
  const { ana, bo } = await strangers();
  const [anaPhone, boPhone] = await Promise.all([ana.openSocket(), bo.openSocket()]);
  await block(ana, bo);
  await unblock(ana, bo);
  await invite(ana, bo);

  const states = (phone) => phone.heard('connection:update').map(({ relationship }) => relationship.state);
  await expect.poll(() => states(anaPhone)).toEqual(['none', 'none', 'sent']);
  await expect.poll(() => states(boPhone)).toEqual(['received']);
});

test("the blocked list holds one's own blocks alone, latest first", async () => {
  const { server, ana, bo } = await strangers();
  const cem = await server.member('Cem');
  await block(ana, bo);
  server.clock.advance(SECOND);
  await block(ana, cem);
  expect(await ana.all(connectionsApi.blocked, { query: { limit: 1 } })).toMatchObject([
    { name: 'Cem', blockedAt: iso(server.clock.now()) },
    { name: 'Bo' },
  ]);
  expect(await bo.all(connectionsApi.blocked)).toEqual([]);

  const tryBlock = (memberId) => ana.attempt(connectionsApi.block, { params: { memberId } });
  expect(await tryBlock(ana.id)).toMatchObject(refusal(400, 'invalid'));
  expect(await tryBlock(randomUUID())).toEqual(missing);
});
