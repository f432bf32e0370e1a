import { randomUUID } from 'node:crypto';
import { chatApi, connectionsApi, notificationsApi } from '@textile/contract';
import { expect, test } from 'vitest';
import { connect, refusal, SECOND, testServer } from '../support';
import { chatting, conversationOf, device, historyOf, upTo } from './support';

test('unread counts follow sends and reads, on every device', async () => {
  const { server, ivan, id, meis, ivans } = await chatting();
  const ayse = await server.member('Ayşe');
  const otherId = (await connect(ayse, ivan)).conversationId!;
  const tablet = await ivan.openSocket();
  const latest = () => tablet.heard('unread:update').at(-1);

  await (await device(ayse, otherId)).say('Merhaba');
  for (const socket of [meis, meis, ivans, meis]) await socket.say('Hello');
  await expect.poll(latest).toEqual({ conversationId: id, unreadCount: 3, total: 4 });

  await ivans.read(2);
  await expect.poll(latest).toEqual({ conversationId: id, unreadCount: 1, total: 2 });
  await ivans.read(1);
  expect(await conversationOf(ivan, id)).toMatchObject({ readSeq: 2, unreadCount: 1 });

  // Reading past the end must not swallow what comes later.
  await ivans.read(Number.MAX_SAFE_INTEGER);
  await expect.poll(latest).toEqual({ conversationId: id, unreadCount: 0, total: 1 });
  await meis.say('One more');
  expect(await conversationOf(ivan, id)).toMatchObject({ readSeq: 4, unreadCount: 1 });
  expect(await ivan.call(chatApi.unread)).toEqual({ total: 2 });
});

test('after sends and reads that race, the last count heard is the true one', async () => {
  const { ivan, id, meis, ivans } = await chatting();
  const reads = [];
  ivans.on('message:new', ({ seq }) => seq <= 70 && reads.push(ivans.read(seq)));
  for (const n of upTo(75)) await meis.say(`${n}`);
  await expect.poll(() => ivans.heard('message:new').length).toBe(75);
  await Promise.all(reads);
  expect(await conversationOf(ivan, id)).toMatchObject({ unreadCount: 5 });
  await expect
    .poll(() => ivans.heard('unread:update').at(-1))
    .toEqual({ conversationId: id, unreadCount: 5, total: 5 });
});

test('a conversation has one unread notification, which reading it clears', async () => {
  const { ivan, id, meis, ivans } = await chatting();
  const stored = async () => {
    const { body } = await ivan.send('GET', '/notifications');
    return body.items.filter(({ kind }) => kind === 'message');
  };
  for (const n of upTo(3)) await meis.say(`${n}`);
  await ivans.read(2);
  expect(await stored()).toMatchObject([{ refId: id, read: false }]);
  expect(ivans.heard('notification:new')).toHaveLength(1);

  await ivans.read(3);
  expect(await stored()).toMatchObject([{ read: true }]);
  await meis.say('Again');
  expect(await stored()).toMatchObject([{ read: false }]);
});

test('120 messages missed come back in order, forwards or backwards', async () => {
  const { server, ivan, id, meis } = await chatting();
  await Promise.all(upTo(120).map((n) => meis.say(`${n}`)));
  const page = (query) => ivan.call(chatApi.messages, { params: { id }, query });
  const seqs = async (query) => (await page(query)).items.map(({ seq }) => seq);

  expect((await historyOf(ivan, id)).map(({ body }) => +body)).toEqual(upTo(120));
  expect(await seqs({})).toEqual(upTo(20, 101));
  expect(await seqs({ cursor: (await page({})).nextCursor })).toEqual(upTo(20, 81));
  expect(await seqs({ cursor: (await page({ after: 5 })).nextCursor })).toEqual(upTo(20, 26));
  expect(await seqs({ after: 10, before: 14 })).toEqual([11, 12, 13]);
  expect(await page({ before: 21 })).toMatchObject({ items: { length: 20 }, nextCursor: null });
  expect(await page({ after: Number.MAX_SAFE_INTEGER })).toEqual({ items: [], nextCursor: null });

  for (const query of ['after=-1', 'before=x', 'limit=101', 'cursor=nonsense'])
    expect(await ivan.send('GET', `/conversations/${id}/messages?${query}`)).toMatchObject(refusal(400, 'invalid'));
  const outsider = await server.member('Ayşe');
  for (const path of [id, `${id}/messages`, `${randomUUID()}/messages`, 'nonsense/messages'])
    expect(await outsider.send('GET', `/conversations/${path}`)).toMatchObject(refusal(404, 'not_found'));
});

test('the list is latest first, pages, and narrows by name, unread or writable', async () => {
  const server = await testServer();
  const mei = await server.member('Mei Lin');
  const others = [];
  for (const name of ['Ståle Berg', 'Işık Demir', '王小明', 'ИВАН 100%']) {
    server.clock.advance(SECOND);
    const member = await server.member(name);
    others.push({ member, connection: await connect(member, mei, `From ${name}`) });
  }
  const [stale, isik] = others;
  server.clock.advance(SECOND);
  const { message } = await (await device(stale.member, stale.connection.conversationId)).say('Hei');
  await mei.call(connectionsApi.remove, { params: { id: isik.connection.id } });

  const list = await mei.all(chatApi.conversations, { query: { limit: 1 } });
  expect(list).toMatchObject([
    { lastMessage: message, unreadCount: 1, note: { authorId: stale.member.id, body: 'From Ståle Berg' } },
    { member: { name: 'ИВАН 100%', relationship: { state: 'connected' } }, lastMessage: null, unreadCount: 0 },
    { member: { name: '王小明' }, readOnly: false },
    { member: { name: 'Işık Demir', relationship: { state: 'none' } }, readOnly: true },
  ]);

  const names = async (query) => (await mei.all(chatApi.conversations, { query })).map(({ member }) => member.name);
  expect(await names({ q: ' berg  STALE ' })).toEqual(['Ståle Berg']);
  expect(await names({ q: 'isik' })).toEqual(['Işık Demir']);
  expect(await names({ q: '小明' })).toEqual(['王小明']);
  expect(await names({ q: '%' })).toEqual(['ИВАН 100%']);
  expect(await names({ only: 'unread' })).toEqual(['Ståle Berg']);
  expect(await names({ only: 'writable' })).toEqual(['Ståle Berg', 'ИВАН 100%', '王小明']);
});

test('to the one blocked, the thread looks exactly as after a removal', async () => {
  const { mei, ivan, connection, id, meis } = await chatting();
  await meis.say('Hello');
  await ivan.call(connectionsApi.remove, { params: { id: connection.id } });
  const afterRemoval = await mei.all(chatApi.conversations);
  await connect(mei, ivan);
  await ivan.call(connectionsApi.block, { params: { memberId: mei.id } });

  expect(await mei.all(chatApi.conversations)).toEqual(afterRemoval);
  expect(await conversationOf(ivan, id)).toMatchObject({ readOnly: true, blocked: true });
  await ivan.call(connectionsApi.unblock, { params: { memberId: mei.id } });
  expect(await conversationOf(ivan, id)).toMatchObject({ readOnly: true, blocked: false });
});

test('deleting an account mid-chat takes the conversation whole and corrects the other side live', async () => {
  const { server, mei, ivan, id, meis, ivans } = await chatting();
  const ayse = await server.member('Ayşe');
  await (await device(ayse, (await connect(ayse, ivan)).conversationId!)).say('Merhaba');
  await meis.say('Goodbye');
  const stream = (async () => {
    for (;;) {
      const answer = await ivans.say('Wait');
      if (!answer.ok) return answer.code;
    }
  })();

  expect(await mei.send('DELETE', '/account')).toMatchObject({ status: 204 });
  expect(await stream).toBe('not_found');
  await expect
    .poll(() => ivans.heard('unread:update').at(-1))
    .toEqual({ conversationId: id, unreadCount: 0, total: 1 });
  expect(ivans.heard('conversation:gone')).toEqual([{ conversationId: id }]);
  expect(await ivan.all(chatApi.conversations)).toMatchObject([{ member: { id: ayse.id } }]);
  expect(await server.query.selectFrom('messages').select('body').execute()).toEqual([{ body: 'Merhaba' }]);
});

test('members who read at the same instant each clear their own count and notification alone', async () => {
  const { server, mei, ivan, meis, ivans } = await chatting();
  const asha = await server.member('Asha');
  const other = (await connect(asha, ivan)).conversationId!;
  const [ashas, ivansOther] = [await device(asha, other), await device(ivan, other)];
  for (const writer of [meis, ivans, ashas, ashas]) await writer.say('Hello');

  const stranger = await device(mei, other);
  const answers = await Promise.all([meis.read(2), ivansOther.read(1), ivansOther.read(99), stranger.read(2)]);
  expect(answers).toEqual([{ ok: true }, { ok: true }, { ok: true }, { ok: false, code: 'not_found' }]);
  for (const [member, unread] of [
    [mei, []],
    [ivan, [{ actor: { id: mei.id } }]],
  ] as const) {
    expect(await member.call(chatApi.unread)).toEqual({ total: unread.length });
    const notices = await member.all(notificationsApi.list);
    expect(notices.filter(({ kind, read }) => kind === 'message' && !read)).toMatchObject(unread);
  }
});
