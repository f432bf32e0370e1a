import { randomUUID } from 'node:crypto';
import { connectionsApi } from '@textile/contract';
import { describe, expect, test } from 'vitest';
import { connect, DAY, HOUR, invite, refusal, SECOND } from '../support';
import { act, block, connectionNames, iso, standing, strangers, tryInvite, unblock } from './support';

const notices = (server, { id }) =>
  server.query.selectFrom('notifications').select(['kind', 'refId', 'read']).where('userId', '=', id).execute();
const rows = (server) => server.query.selectFrom('connections').selectAll().orderBy('id').execute();

describe('the lifecycle', () => {
  test('an accepted invitation connects both sides, and each device hears of each step', async () => {
    const { server, ana, bo } = await strangers();
    const [anaPhone, boPhone, boTablet] = await Promise.all([ana.openSocket(), bo.openSocket(), bo.openSocket()]);

    const sent = await tryInvite(ana, bo, '  We met at the fair ');
    expect(sent).toMatchObject({
      status: 201,
      body: { status: 'pending', note: 'We met at the fair', respondedAt: null, member: { id: bo.id } },
    });
    const connectionId = sent.body.id;
    expect(await ana.call(connectionsApi.counts)).toEqual({ connections: 0, incoming: 0, sent: 1 });
    expect(await bo.call(connectionsApi.counts)).toEqual({ connections: 0, incoming: 1, sent: 0 });
    expect(await connectionNames(ana)).toEqual([]);

    const { body: accepted } = await act(bo, 'accept', sent.body);
    const connected = { state: 'connected', connectionId, conversationId: accepted.conversationId };
    expect(accepted).toMatchObject({ status: 'accepted', member: { id: ana.id, relationship: connected } });
    expect([await connectionNames(ana), await connectionNames(bo)]).toEqual([['Bo'], ['Ana']]);
    expect(await bo.call(connectionsApi.counts)).toEqual({ connections: 1, incoming: 0, sent: 0 });
    expect(await notices(server, ana)).toEqual([{ kind: 'acceptance', refId: connectionId, read: 0 }]);
    expect(await notices(server, bo)).toEqual([{ kind: 'invitation', refId: connectionId, read: 1 }]);

    for (const [device, memberId, state] of [
      [anaPhone, bo.id, 'sent'],
      [boPhone, ana.id, 'received'],
      [boTablet, ana.id, 'received'],
    ] as const) {
      await expect
        .poll(() => device.heard('connection:update'))
        .toEqual([
          { memberId, relationship: { state, connectionId } },
          { memberId, relationship: connected },
        ]);
    }
  });

  test('a second invitation, from either side, makes no row and connects nobody', async () => {
    const { server, ana, bo } = await strangers();
    const { id: connectionId } = await invite(ana, bo);
    expect(await tryInvite(ana, bo)).toMatchObject(
      refusal(409, 'invitation_exists', { message: 'Invitation already sent', relationship: { state: 'sent' } }),
    );
    expect(await tryInvite(bo, ana)).toMatchObject(
      refusal(409, 'invitation_exists', { relationship: { state: 'received', connectionId } }),
    );
    expect(await rows(server)).toMatchObject([{ status: 'pending' }]);
  });

  test('the database itself refuses a second live row for a pair', async () => {
    const { server, ana, bo } = await strangers();
    await invite(ana, bo);
    const [row] = await rows(server);
    const reverse = { ...row, id: randomUUID(), requesterId: bo.id, addresseeId: ana.id };
    await expect(server.query.insertInto('connections').values(reverse).execute()).rejects.toThrow(/unique/i);
  });

  test('the wrong side is forbidden, and an outsider finds nothing', async () => {
    const { server, ana, bo } = await strangers();
    const outsider = await server.member('Cem');
    const invitation = await invite(ana, bo);
    expect(await act(ana, 'accept', invitation)).toMatchObject(refusal(403, 'forbidden'));
    expect(await act(ana, 'decline', invitation)).toMatchObject(refusal(403, 'forbidden'));
    expect(await act(bo, 'withdraw', invitation)).toMatchObject(refusal(403, 'forbidden'));
    expect(await act(bo, 'remove', invitation)).toMatchObject(refusal(409, 'connection_changed'));
    for (const action of ['accept', 'decline', 'withdraw', 'remove'] as const)
      expect(await act(outsider, action, invitation)).toMatchObject(refusal(404, 'not_found'));
    for (const id of [randomUUID(), 'nonsense'])
      expect(await act(bo, 'accept', { id })).toMatchObject(refusal(404, 'not_found'));
  });

  test.each(['accept', 'decline', 'withdraw', 'remove'] as const)('a repeated %s changes nothing', async (action) => {
    const { server, ana, bo } = await strangers();
    const connection = await (action === 'remove' ? connect : invite)(ana, bo);
    const actor = action === 'withdraw' ? ana : bo;
    const first = await act(actor, action, connection);
    const before = [await rows(server), await notices(server, ana), await notices(server, bo)];
    expect(first.status).toBe(200);
    expect(before[0][0].endedBy).toBe(action === 'accept' ? null : actor.id);

    server.clock.advance(HOUR);
    expect(await act(actor, action, connection)).toEqual(first);
    expect([await rows(server), await notices(server, ana), await notices(server, bo)]).toEqual(before);
  });

  test('accepting a withdrawn invitation says so, and its notification is gone', async () => {
    const { server, ana, bo } = await strangers();
    const invitation = await invite(ana, bo);
    await act(ana, 'withdraw', invitation);
    expect(await act(bo, 'accept', invitation)).toMatchObject(
      refusal(409, 'connection_changed', {
        message: 'This invitation was withdrawn',
        status: 'withdrawn',
        relationship: { state: 'none' },
      }),
    );
    expect(await connectionNames(bo)).toEqual([]);
    expect(await notices(server, bo)).toEqual([]);
  });

  test('inviting again after a removal notifies, and reopens the old conversation', async () => {
    const { server, ana, bo } = await strangers();
    const threads = () => server.query.selectFrom('conversations').select(['id', 'readOnly']).execute();
    const first = await connect(ana, bo);
    await act(ana, 'remove', first);
    expect(await threads()).toEqual([{ id: first.conversationId, readOnly: 1 }]);

    const again = await invite(ana, bo);
    expect(await notices(server, bo)).toContainEqual({ kind: 'invitation', refId: again.id, read: 0 });
    expect((await act(bo, 'accept', again)).body.conversationId).toBe(first.conversationId);
    expect(await threads()).toEqual([{ id: first.conversationId, readOnly: 0 }]);

    // A late repeat of the old removal leaves the new connection alone.
    expect((await act(ana, 'remove', first)).body.member.relationship.state).toBe('connected');
    expect(await connectionNames(ana)).toEqual(['Bo']);
  });

  test('oneself, a missing member, an unfinished or hidden profile and a long note are refused', async () => {
    const { server, ana, bo } = await strangers();
    expect(await tryInvite(ana, ana)).toMatchObject(refusal(400, 'invalid'));
    expect(await tryInvite(ana, { id: randomUUID() })).toMatchObject(refusal(404, 'not_found'));
    expect(await tryInvite(ana, await server.signIn('new@mill.example'))).toMatchObject(refusal(404, 'not_found'));
    expect(await tryInvite(ana, bo, '🧵'.repeat(301))).toMatchObject(refusal(400, 'invalid', { field: 'note' }));

    const hidden = await server.member('Cem');
    await server.query.updateTable('profiles').set({ hidden: 1 }).where('userId', '=', hidden.id).execute();
    expect(await tryInvite(hidden, ana)).toMatchObject(refusal(403, 'forbidden'));
    expect(await tryInvite(ana, hidden)).toMatchObject(refusal(404, 'not_found'));
    expect(await rows(server)).toEqual([]);

    expect((await tryInvite(ana, bo, '🧵'.repeat(300))).status).toBe(201);
    expect((await invite(bo, await server.member('Dia'), ' \u200b ')).note).toBeNull();
  });
});

describe('the 30-day rule', () => {
  async function declined() {
    const { server, ana, bo } = await strangers();
    const invitation = await invite(ana, bo);
    server.clock.advance(2 * DAY);
    await act(bo, 'decline', invitation);
    const canInviteAt = iso(server.clock.now() + 30 * DAY);
    return { server, ana, bo, canInviteAt, refused: refusal(409, 'invitation_cooldown', { canInviteAt }) };
  }

  test('refuses one second before, and allows at the instant', async () => {
    const { server, ana, bo, canInviteAt, refused } = await declined();
    expect(await notices(server, ana)).toEqual([]);
    expect(await standing(bo, ana)).toEqual({ state: 'none' });

    server.clock.advance(30 * DAY - SECOND);
    expect(await standing(ana, bo)).toEqual({ state: 'none', canInviteAt });
    expect(await tryInvite(ana, bo)).toMatchObject(refused);

    server.clock.advance(SECOND);
    expect(await standing(ana, bo)).toEqual({ state: 'none' });
    expect((await tryInvite(ana, bo)).status).toBe(201);
  });

  test.each([
    ['a counter-invitation that is withdrawn', async (ana, bo) => act(bo, 'withdraw', await invite(bo, ana))],
    ['a counter-invitation that is declined', async (ana, bo) => act(ana, 'decline', await invite(bo, ana))],
    ['a connection that is removed', async (ana, bo) => act(bo, 'remove', await connect(bo, ana))],
    ["the requester's block and unblock", (ana, bo) => block(ana, bo).then(() => unblock(ana, bo))],
    ["the decliner's block and unblock", (ana, bo) => block(bo, ana).then(() => unblock(bo, ana))],
  ])('is not shortened by %s', async (_, meanwhile) => {
    const { server, ana, bo, refused } = await declined();
    server.clock.advance(DAY);
    await meanwhile(ana, bo);
    expect(await tryInvite(ana, bo)).toMatchObject(refused);
  });
});

describe('the caps', () => {
  test('the same member can be invited three times in 30 days', async () => {
    const { server, ana, bo } = await strangers();
    const canInviteAt = iso(server.clock.now() + 30 * DAY);
    for (let time = 0; time < 3; time++) {
      await act(ana, 'withdraw', await invite(ana, bo));
      server.clock.advance(DAY);
    }
    expect(await standing(ana, bo)).toEqual({ state: 'none', canInviteAt });
    server.clock.advance(27 * DAY - SECOND);
    expect(await tryInvite(ana, bo)).toMatchObject(refusal(429, 'invitation_limit', { canInviteAt }));
    server.clock.advance(SECOND);
    expect((await tryInvite(ana, bo)).status).toBe(201);
  });

  test('100 invitations go in 24 hours, however many are sent at once', async () => {
    const { server, ana, bo } = await strangers();
    const others = await Promise.all(Array.from({ length: 105 }, (_, n) => server.member(`Weaver ${n}`)));
    const canInviteAt = iso(server.clock.now() + DAY);
    await act(ana, 'withdraw', await invite(ana, bo));
    server.clock.advance(HOUR);

    const answers = await Promise.all(others.map((other) => tryInvite(ana, other)));
    expect(answers.filter(({ status }) => status !== 201)).toMatchObject(
      Array(6).fill(refusal(429, 'invitation_limit', { canInviteAt })),
    );
    const sent = await ana.all(connectionsApi.invitations, { query: { box: 'sent' } });
    expect([sent.length, new Set(sent.map(({ id }) => id)).size]).toEqual([99, 99]);

    server.clock.advance(23 * HOUR - SECOND);
    expect((await tryInvite(ana, bo)).status).toBe(429);
    server.clock.advance(SECOND);
    expect((await tryInvite(ana, bo)).status).toBe(201);
  });
});

test('an incoming invitation carries its note and what the two share', async () => {
  const { server, bo } = await strangers();
  const mei = await server.member('Mei', { niche: 'design', skills: ['Colour matching', 'CAD', 'Ikat'] });
  const ivan = await server.member('Иван', { niche: 'design', skills: ['color-matching', 'Tweed', 'ikat'] });
  const cem = await server.member('Cem');
  await connect(bo, mei);
  await connect(ivan, bo);
  await invite(ivan, mei, 'Hello');
  server.clock.advance(SECOND);
  await invite(cem, mei);

  expect(await mei.all(connectionsApi.invitations, { query: { box: 'incoming', limit: 1 } })).toMatchObject([
    { member: { name: 'Cem' }, note: null, sameNiche: false, sharedSkills: [], mutualCount: 0 },
    {
      member: { name: 'Иван' },
      note: 'Hello',
      sameNiche: true,
      sharedSkills: ['color-matching', 'ikat'],
      mutualCount: 1,
    },
  ]);
  expect(await mei.all(connectionsApi.invitations, { query: { box: 'sent' } })).toEqual([]);
});
