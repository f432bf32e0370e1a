import { connectionsApi, notificationKindSchema, notificationsApi } from '@textile/contract';
import { expect, test } from 'vitest';
import { newId } from '../src/db/ids';
import { notify } from '../src/notifications';
import { connect, invite, refusal, SECOND, testServer } from './support';

const kinds = notificationKindSchema.options;
const unread = async (member) => (await member.call(notificationsApi.unreadCount)).count;

async function setUp() {
  const server = await testServer();
  const [mei, ivan] = [await server.member('Mei Lin'), await server.member('Иван')];
  const { ctx } = server.running;
  function raise(...wanted) {
    const usual = () => ({ userId: mei.id, actorId: ivan.id, kind: 'like', refId: newId() });
    return ctx.db.transact((tx) =>
      notify(
        ctx,
        tx,
        wanted.map((one) => ({ ...usual(), ...one })),
      ),
    );
  }
  return { server, mei, ivan, raise, listed: () => mei.all(notificationsApi.list) };
}

test('an invitation and its acceptance each reach the other side, live and in the list', async () => {
  const { mei, ivan, listed } = await setUp();
  const socket = await mei.openSocket();
  const { id } = await connect(ivan, mei);
  await expect.poll(() => socket.heard('notification:new')).toMatchObject([{ kind: 'invitation', read: false }]);
  expect(await listed()).toMatchObject([{ kind: 'invitation', refId: id, actor: { id: ivan.id, name: 'Иван' } }]);
  expect(await ivan.all(notificationsApi.list)).toMatchObject([{ kind: 'acceptance', refId: id, read: false }]);
});

test('pages miss and repeat nothing, also among notifications of one instant', async () => {
  const { server, mei, raise, listed } = await setUp();
  server.clock.freeze();
  await raise(...Array.from({ length: 44 }, () => ({})));
  server.clock.advance(SECOND);
  await raise({ kind: 'comment' });
  const all = await listed();
  expect(all[0].kind).toBe('comment');
  expect(all).toHaveLength(45);
  expect(new Set(all.map(({ id }) => id)).size).toBe(45);
  expect(await mei.attempt(notificationsApi.list, { query: { cursor: 'x' } })).toMatchObject(refusal(400, 'invalid'));
});

test("reading lowers the count on every device, and touches nobody else's", async () => {
  const { mei, ivan, raise, listed } = await setUp();
  await raise({}, {}, {}, { userId: ivan.id, actorId: mei.id });
  const [params] = await listed();
  await ivan.call(notificationsApi.read, { params });
  expect(await unread(mei)).toBe(3);

  const socket = await mei.openSocket();
  await mei.call(notificationsApi.read, { params });
  expect(await unread(mei)).toBe(2);
  await expect.poll(() => socket.heard('notification:update')).toHaveLength(1);
  await mei.call(notificationsApi.readAll);
  expect([await unread(mei), await unread(ivan)]).toEqual([0, 1]);
});

test('a repeat adds no row, and raises a read notification again', async () => {
  const { mei, raise, listed } = await setUp();
  const message = { kind: 'message', refId: newId() };
  await raise(message, message);
  await raise(message);
  await mei.call(notificationsApi.readAll);
  await raise(message);
  expect(await listed()).toMatchObject([{ ...message, read: false }]);
});

test('each toggle stops its own kind and no other', async () => {
  const { mei, raise, listed } = await setUp();
  for (const muted of kinds) {
    await mei.call(notificationsApi.changeSettings, { body: { [muted]: false } });
    const refId = newId();
    await raise(...kinds.map((kind) => ({ kind, refId })));
    const raised = (await listed()).filter((one) => one.refId === refId).map(({ kind }) => kind);
    expect(raised.sort()).toEqual(kinds.filter((kind) => kind !== muted).sort());
    await mei.call(notificationsApi.changeSettings, { body: { [muted]: true } });
  }
});

test('toggles changed at once on two devices both hold, and an unknown kind is refused', async () => {
  const { mei, ivan } = await setUp();
  const change = (body) => mei.attempt(notificationsApi.changeSettings, { body });
  await Promise.all([change({ like: false }), change({ comment: false })]);
  expect(await mei.call(notificationsApi.settings)).toMatchObject({ like: false, comment: false, message: true });
  expect((await ivan.call(notificationsApi.settings)).like).toBe(true);
  expect(await change({ gossip: false })).toMatchObject(refusal(400, 'invalid'));
});

test('a withdrawal and a block take notifications back', async () => {
  const { mei, ivan, raise, listed } = await setUp();
  await ivan.call(connectionsApi.withdraw, { params: await invite(ivan, mei) });
  expect(await listed()).toEqual([]);

  await raise({});
  await mei.call(connectionsApi.block, { params: { memberId: ivan.id } });
  await raise({});
  await mei.call(connectionsApi.unblock, { params: { memberId: ivan.id } });
  expect(await listed()).toEqual([]);
  expect(await unread(mei)).toBe(0);
});
