import { accountsApi, chatApi, connectionsApi, messageSchema } from '@textile/contract';
import { expect, test } from 'vitest';
import { connect, MINUTE } from '../support';
import { chatting, conversationOf, device, historyOf, upTo } from './support';

test('a message is acknowledged, and reaches every device of both members and nobody else', async () => {
  const { server, mei, id, meis, ivans } = await chatting();
  const meisTablet = await mei.openSocket();
  const outsiders = await device(await server.member('Ayşe'), id);

  const { ok, message } = await meis.say('  <b>40s</b> "combed" \\ 棉\n🧵 ', 'first');
  expect(ok).toBe(true);
  expect(message).toEqual(messageSchema.parse(message));
  expect(message).toMatchObject({ conversationId: id, seq: 1, senderId: mei.id, clientId: 'first' });
  expect(message.body).toBe('<b>40s</b> "combed" \\ 棉\n🧵');
  for (const socket of [meis, meisTablet, ivans])
    await expect.poll(() => socket.heard('message:new')).toEqual([message]);
  expect(await historyOf(mei, id)).toEqual([message]);

  expect(await outsiders.say('Hello')).toEqual({ ok: false, code: 'not_found' });
  expect(await outsiders.read(1)).toEqual({ ok: false, code: 'not_found' });
  expect(outsiders.heard('message:new')).toEqual([]);
});

test('text that looks like JSON or a number stays text', async () => {
  const { mei, id, meis } = await chatting();
  const bodies = ['007', '1.50', 'null', '{"a": 1}', '[ 1 ]', '\\u0000'];
  for (const body of bodies) await meis.say(body, body);
  expect(await historyOf(mei, id)).toMatchObject(bodies.map((body) => ({ body, clientId: body })));
});

test('a repeated send gives the first message: at once, after a restart, and once read-only', async () => {
  const { server, mei, ivan, connection, id, meis, ivans } = await chatting();
  const [first, twin] = await Promise.all([meis.say('Once', 'key'), meis.say('Once', 'key')]);
  expect(twin).toEqual(first);
  expect((await ivans.say('The same key, from the other side', 'key')).message.seq).toBe(2);
  expect(ivans.heard('message:new')).toHaveLength(2);

  await server.restart();
  const again = await device(mei, id);
  expect(await again.say('Changed', 'key')).toEqual(first);
  await ivan.call(connectionsApi.remove, { params: { id: connection.id } });
  expect(await again.say('Once', 'key')).toEqual(first);
  expect(await conversationOf(ivan, id)).toMatchObject({ unreadCount: 1, lastMessage: { seq: 2 } });
});

test('one key sent to two conversations at once gives one message', async () => {
  const { server, mei, meis } = await chatting();
  // Ids are random, so it takes several to be sure that some pair is stored side by side.
  for (const n of upTo(12)) {
    const { conversationId } = await connect(mei, await server.member(`Weaver ${n}`));
    const clientId = `key ${n}`;
    const [first, twin] = await Promise.all([
      meis.say('Once', clientId),
      meis.emitWithAck('message:send', { conversationId, body: 'Once', clientId }),
    ]);
    expect(first).toMatchObject({ ok: true, message: { clientId } });
    expect(twin).toEqual(first);
  }
});

test('a reply is last whatever any clock says', async () => {
  const { server, mei, id, meis, ivans } = await chatting();
  await meis.say('Question');
  server.clock.advance(-3 * MINUTE);
  const createdAt = new Date(Date.now() - 3 * MINUTE).toISOString();
  await ivans.emitWithAck('message:send', { conversationId: id, body: 'Reply', clientId: 'slow', createdAt });
  expect(await historyOf(mei, id)).toMatchObject([{ body: 'Question' }, { body: 'Reply' }]);
  expect((await conversationOf(mei, id)).lastMessage?.body).toBe('Reply');
});

test('sends that overlap keep each sender’s order, and a refused one fails alone', async () => {
  const { server, mei, ivan, id, meis, ivans } = await chatting();
  const outsiders = await device(await server.member('Ayşe'), id);
  const answers = await Promise.all(upTo(150).flatMap((n) => [meis, outsiders, ivans].map((one) => one.say(`${n}`))));
  expect(answers.map(({ ok }) => ok)).toEqual(upTo(150).flatMap(() => [true, false, true]));

  const history = await historyOf(mei, id);
  expect(history.map(({ seq }) => seq)).toEqual(upTo(300));
  for (const member of [mei, ivan]) {
    expect(history.filter(({ senderId }) => senderId === member.id).map(({ body }) => +body)).toEqual(upTo(150));
    expect(await member.call(chatApi.unread)).toEqual({ total: 150 });
  }
  await expect.poll(() => ivans.heard('message:new')).toEqual(history);
});

test('an empty, oversized or malformed event is refused, and the socket carries on', async () => {
  const { mei, id, meis } = await chatting();
  const good = { conversationId: id, body: 'Fine', clientId: 'key' };
  const bad = [
    ...['', ' \n\u200b', 'x'.repeat(4001), 'x'.repeat(500_000), 'a\0b', '\ud83e', 7, null, {}].map((body) => ({
      ...good,
      body,
    })),
    ...['', 'k'.repeat(101), 7, undefined].map((clientId) => ({ ...good, clientId })),
    { ...good, conversationId: 'nonsense' },
    ...[null, 'text', 7, [], {}, Buffer.from('bytes')],
  ];
  const invalid = { ok: false, code: 'invalid' };
  for (const payload of bad) expect(await meis.emitWithAck('message:send', payload)).toEqual(invalid);
  expect(await meis.emitWithAck('message:send')).toEqual(invalid);
  for (const seq of [-1, 1.5, '1', null]) expect(await meis.read(seq as number)).toEqual(invalid);
  meis.emit('message:send', null);

  expect(await meis.say('🧵'.repeat(4000))).toMatchObject({ ok: true });
  expect(await historyOf(mei, id)).toHaveLength(1);
});

test('a burst passes, a flood is refused, and the other side can still write', async () => {
  const { mei, id, meis, ivans } = await chatting({ env: { RATE_LIMITS: 'on' } });
  const answers = await Promise.all(upTo(300).map((n) => meis.say(`${n}`)));
  expect(answers.slice(0, 30).every(({ ok }) => ok)).toBe(true);
  expect(answers.at(-1)).toEqual({ ok: false, code: 'rate_limited' });
  expect(await historyOf(mei, id)).toHaveLength(answers.filter(({ ok }) => ok).length);
  expect(await ivans.say('Slow down')).toMatchObject({ ok: true });
});

test('after sign-out the socket is closed and receives nothing', async () => {
  const { ivan, meis, ivans } = await chatting();
  await ivan.call(accountsApi.signOut);
  expect(await meis.say('Still there?')).toMatchObject({ ok: true });
  await expect.poll(() => ivans.connected).toBe(false);
  expect(ivans.heard('message:new')).toEqual([]);
});

test('a socket that has not yet heard of its session’s end cannot send', async () => {
  const { server, mei, ivan, id, meis } = await chatting();
  await server.query.deleteFrom('sessions').where('userId', '=', mei.id).execute();
  expect(await meis.say('Too late')).toEqual({ ok: false, code: 'unauthenticated' });
  expect(await historyOf(ivan, id)).toEqual([]);
});

test('removal makes the thread read-only for both, and connecting again reopens it with its history', async () => {
  const { mei, ivan, connection, id, meis, ivans } = await chatting();
  await meis.say('Before');
  await mei.call(connectionsApi.remove, { params: { id: connection.id } });
  for (const socket of [meis, ivans]) expect(await socket.say('During')).toEqual({ ok: false, code: 'read_only' });
  expect(await ivan.all(chatApi.conversations)).toMatchObject([{ id, readOnly: true, unreadCount: 1 }]);
  expect(await ivans.read(1)).toEqual({ ok: true });

  expect((await connect(mei, ivan)).conversationId).toBe(id);
  await ivans.say('After');
  expect(await historyOf(mei, id)).toMatchObject([{ body: 'Before' }, { body: 'After' }]);
  expect(await conversationOf(mei, id)).toMatchObject({ readOnly: false, unreadCount: 1 });
});

test.each(['remove', 'block'])('no message is stored once a racing %s has been answered', async (action) => {
  const { server } = await chatting();
  await Promise.all(
    upTo(8).map(async (round) => {
      const [a, b] = [await server.member(`A ${round}`), await server.member(`B ${round}`)];
      const { id: connectionId, conversationId: id } = await connect(a, b);
      const sockets = await Promise.all([a, a, b, b].map((member) => device(member, id!)));
      const accepted = [];
      const streams = sockets.map(async (socket) => {
        for (;;) {
          const answer = await socket.say('Racing');
          if (!answer.ok) return answer.code;
          accepted.push(answer.message);
          if (answer.message.seq % 3 === 0) expect(await socket.read(answer.message.seq)).toEqual({ ok: true });
        }
      });
      await expect.poll(() => accepted.length).toBeGreaterThan(round);

      if (action === 'remove') await b.call(connectionsApi.remove, { params: { id: connectionId } });
      else await b.call(connectionsApi.block, { params: { memberId: a.id } });
      const whenAnswered = await historyOf(a, id!);

      expect(await Promise.all(streams)).toEqual(sockets.map(() => 'read_only'));
      expect(await historyOf(a, id!)).toEqual(whenAnswered);
      expect(accepted.sort((x, y) => x.seq - y.seq)).toEqual(whenAnswered);
    }),
  );
});
