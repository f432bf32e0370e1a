import { randomUUID } from 'node:crypto';
import { chatApi, notificationsApi } from '@textile/contract';
import { expect, test } from 'vitest';
import { connect, invite, refusal } from '../support';
import { act, block, connectionNames, strangers, tryInvite } from './support';

const ROUNDS = 12;

/** Sends both at once, each first in turn. */
async function race(round: number, first, second) {
  return round % 2 ? Promise.all([first(), second()]) : (await Promise.all([second(), first()])).reverse();
}

test('50 simultaneous invitations from both sides leave one row, and the slower side is offered Accept', async () => {
  const { server, ana, bo } = await strangers();
  const senders = Array.from({ length: 50 }, (_, n) => (n % 2 ? ana : bo));
  const answers = await Promise.all(senders.map((sender) => tryInvite(sender, sender === ana ? bo : ana)));

  const rows = await server.query.selectFrom('connections').selectAll().execute();
  expect(rows).toMatchObject([{ status: 'pending' }]);
  expect(await server.query.selectFrom('notifications').select('refId').execute()).toEqual([{ refId: rows[0].id }]);
  expect(answers.filter(({ status }) => status === 201)).toHaveLength(1);
  for (const [n, answer] of answers.entries()) {
    const relationship = {
      state: senders[n].id === rows[0].requesterId ? 'sent' : 'received',
      connectionId: rows[0].id,
    };
    if (answer.status !== 201) expect(answer).toMatchObject(refusal(409, 'invitation_exists', { relationship }));
  }
});

test('accept racing withdraw has one winner, and the loser is told what happened', async () => {
  const { server, ana } = await strangers();
  for (let round = 0; round < ROUNDS; round++) {
    const other = await server.member(`Weaver ${round}`);
    const invitation = await invite(ana, other);
    const [accept, withdraw] = await race(
      round,
      () => act(other, 'accept', invitation),
      () => act(ana, 'withdraw', invitation),
    );
    const [winner, loser] = accept.status === 200 ? [accept, withdraw] : [withdraw, accept];
    expect(winner.status).toBe(200);
    expect(loser).toMatchObject(refusal(409, 'connection_changed', { status: winner.body.status }));
    expect(await connectionNames(other)).toEqual(winner === accept ? ['Ana'] : []);
  }
});

test('one invitation accepted on ten devices at once makes one connection', async () => {
  const { ana, bo } = await strangers();
  const invitation = await invite(ana, bo);
  const answers = await Promise.all(Array.from({ length: 10 }, () => act(bo, 'accept', invitation)));
  expect(answers).toEqual(Array(10).fill({ status: 200, body: answers[0].body }));
  expect(await connectionNames(ana)).toEqual(['Bo']);
});

test('two removals at once have one winner', async () => {
  const { ana, bo } = await strangers();
  const connection = await connect(ana, bo);
  const answers = await Promise.all([act(ana, 'remove', connection), act(bo, 'remove', connection)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.each(['invite', 'accept'])('a block racing an %s leaves nothing between the two', async (rival) => {
  const { server, ana } = await strangers();
  for (let round = 0; round < ROUNDS; round++) {
    const bo = await server.member(`Weaver ${round}`);
    const invitation = rival === 'accept' && (await invite(ana, bo));
    await race(
      round,
      () => block(ana, bo),
      () => (invitation ? act(bo, 'accept', invitation) : tryInvite(bo, ana)),
    );
    const live = server.query.selectFrom('connections').select('id').where('status', 'in', ['pending', 'accepted']);
    expect(await live.execute()).toEqual([]);
    expect(await server.query.selectFrom('connection_edges').selectAll().execute()).toEqual([]);
    expect(await server.query.selectFrom('notifications').selectAll().execute()).toEqual([]);
  }
});

test('among calls of many members at once, each gets its own answer and a refusal harms no other', async () => {
  const { server, ana, bo } = await strangers();
  const weavers = [];
  for (let n = 0; n < ROUNDS; n++) weavers.push(await server.member(`Weaver ${n}`));
  const [blocked, ...welcome] = weavers;
  await block(ana, blocked);

  const [own, nobody, refused, ...sent] = await Promise.all([
    tryInvite(ana, ana),
    tryInvite(bo, { id: randomUUID() }),
    ...weavers.map((weaver) => tryInvite(weaver, ana, `From ${weaver.name}`)),
  ]);
  expect([own, nobody, refused].map(({ status }) => status)).toEqual([400, 404, 404]);
  expect(sent).toMatchObject(welcome.map(({ name }) => ({ status: 201, body: { note: `From ${name}` } })));

  const [outsider, wrongSide, ...accepted] = await Promise.all([
    act(bo, 'accept', sent[0].body),
    act(welcome[1], 'accept', sent[1].body),
    ...sent.map(({ body }) => act(ana, 'accept', body)),
  ]);
  expect([outsider.status, wrongSide.status]).toEqual([404, 403]);
  for (const [n, weaver] of welcome.entries()) {
    expect(accepted[n].body).toMatchObject({ status: 'accepted', member: { id: weaver.id } });
    expect(await weaver.all(chatApi.conversations)).toMatchObject([
      { id: accepted[n].body.conversationId, member: { id: ana.id }, note: { body: `From ${weaver.name}` } },
    ]);
    expect(await weaver.all(notificationsApi.list)).toMatchObject([{ kind: 'acceptance', actor: { name: 'Ana' } }]);
  }
  expect(await ana.call(notificationsApi.unreadCount)).toEqual({ count: 0 });

  await Promise.all(welcome.slice(1).map((weaver, n) => act(weaver, 'remove', sent[n + 1].body)));
  expect(await connectionNames(ana)).toEqual([welcome[0].name]);
  expect(await ana.all(chatApi.conversations, { query: { only: 'writable' } })).toMatchObject([
    { member: { id: welcome[0].id } },
  ]);
});
