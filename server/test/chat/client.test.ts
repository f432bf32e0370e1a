import { setTimeout as sleep } from 'node:timers/promises';
import { chatApi, connectionsApi } from '@textile/contract';
import { expect, test } from 'vitest';
import { UNREAD_TOTAL_KEY } from '../../../mobile/services/chat/conversationCache';
import { connect } from '../support';
import { emitterTransports } from '../support/emitterTransport';
import { phone } from './phone';
import { chatting, conversationOf, historyOf, upTo } from './support';

/** Mei writes through a bare socket, and Ivan has the app's chat client on the in-process emitter. */
async function withPhone(options?: Parameters<typeof phone>[3]) {
  const given = await chatting();
  const transportFor = emitterTransports(given.server.running.ctx);
  const newPhone = (more = options) => phone(given.ivan, given.id, transportFor(given.ivan), more);
  const app = newPhone();
  await expect.poll(app.isIdle).toBe(true);
  return { ...given, app, newPhone };
}

test('a lost acknowledgement leaves one message, also if the app restarts before it retries', async () => {
  const { mei, id, app, newPhone } = await withPhone();
  app.transport.loses = () => true;
  app.cache.getQueryCache().clear();
  app.say('First');
  app.say('Second');
  await expect.poll(() => historyOf(mei, id)).toMatchObject([{ body: 'First' }]);
  app.kill();
  expect(app.unsent()).toHaveLength(2);

  const restarted = newPhone({ stored: app.outbox.getState() });
  await expect.poll(restarted.bodies).toEqual(['First', 'Second']);
  expect(restarted.unsent()).toEqual([]);
  expect(await historyOf(mei, id)).toHaveLength(2);
});

test('a send while the line is down queues nothing, and one cut off shows as failed until it is back', async () => {
  const { app } = await withPhone();
  app.say('Cut off');
  app.transport.close();
  expect(app.say('Offline')).toBe(false);
  await expect.poll(app.unsent).toMatchObject([{ body: 'Cut off', failure: 'offline' }]);
  app.transport.open();
  await expect.poll(app.unsent).toEqual([]);
  expect(app.bodies()).toEqual(['Cut off']);
});

test('120 messages that arrive while offline are all there, in order', async () => {
  const { app, meis } = await withPhone();
  await meis.say('0');
  app.transport.close();
  await Promise.all(upTo(120).map((n) => meis.say(`${n}`)));
  app.transport.open();
  await expect.poll(() => app.bodies().map(Number)).toEqual(upTo(121, 0));
  await expect.poll(app.badge).toBe(121);
});

test('after a very long absence the newest messages come first, and the rest by scrolling', async () => {
  const { id, app, meis } = await withPhone();
  await meis.say('0');
  app.transport.close();
  await Promise.all(upTo(700).map((n) => meis.say(`${n}`)));
  app.transport.open();
  await expect.poll(() => app.bodies().map(Number)).toEqual(upTo(50, 651));
  await app.chat.loadOlder(id);
  expect(app.bodies().map(Number)).toEqual(upTo(100, 601));
});

test('a message that arrives between catch-up and reconnection is shown once', async () => {
  const during = [];
  const { app, meis } = await withPhone({ afterFetch: () => during.shift()?.() });
  app.transport.close();
  await meis.say('Missed');
  during.push(async () => {
    await meis.say('Between');
    app.transport.open();
    await meis.say('Live');
  });
  await app.cache.invalidateQueries();
  await expect.poll(app.bodies).toEqual(['Missed', 'Between', 'Live']);
});

test('a gap in the sequence is fetched, and nothing past it counts as read until then', async () => {
  let release;
  let held;
  const { ivan, id, app, meis } = await withPhone({ afterFetch: () => held });
  held = new Promise((resolve) => (release = resolve));
  app.chat.watch(id);
  app.transport.loses = (name, message) => name === 'message:new' && message.seq === 2;
  for (const body of ['1', '2', '3']) await meis.say(body);
  await expect.poll(() => conversationOf(ivan, id)).toMatchObject({ readSeq: 1, unreadCount: 2 });

  release();
  await expect.poll(app.bodies).toEqual(['1', '2', '3']);
  await expect.poll(() => ivan.call(chatApi.unread)).toEqual({ total: 0 });
});

test('a message in the open thread leaves unread at 0, on the other device too', async () => {
  const { ivan, id, app, newPhone, meis } = await withPhone();
  const tablet = newPhone();
  await expect.poll(tablet.isIdle).toBe(true);
  const badges = new Set();
  for (const { cache } of [app, tablet])
    cache.getQueryCache().subscribe(() => badges.add(cache.getQueryData<any>(UNREAD_TOTAL_KEY).total));

  const stopReading = app.chat.watch(id);
  await meis.say('Seen at once');
  await expect.poll(() => conversationOf(ivan, id)).toMatchObject({ readSeq: 1 });
  expect(tablet.listed()).toMatchObject({ unreadCount: 0, lastMessage: { body: 'Seen at once' } });
  expect([...badges]).toEqual([0]);

  stopReading();
  await meis.say('Not seen');
  for (const one of [app, tablet]) await expect.poll(one.badge).toBe(1);
});

test('what was read offline is told to the server on reconnection', async () => {
  const { ivan, id, app, meis } = await withPhone();
  await meis.say('Hello');
  app.transport.close();
  app.chat.watch(id)();
  app.transport.open();
  await expect.poll(() => ivan.call(chatApi.unread)).toEqual({ total: 0 });
  await expect.poll(app.badge).toBe(0);
});

test('a message refused as read-only keeps its text, and goes only when the member retries', async () => {
  const { mei, ivan, connection, app } = await withPhone();
  await mei.call(connectionsApi.remove, { params: { id: connection.id } });
  app.say('Refused');
  await expect.poll(app.listed).toMatchObject({ readOnly: true });

  await connect(mei, ivan);
  app.say('Later');
  await expect.poll(app.bodies).toEqual(['Later']);
  expect(app.unsent()).toMatchObject([{ body: 'Refused', failure: 'read_only' }]);
  app.chat.retry(app.unsent()[0].clientId);
  await expect.poll(app.bodies).toEqual(['Later', 'Refused']);
});

test('when the other side deletes their account, the list, the badge and the typed text follow', async () => {
  const { mei, id, app, meis } = await withPhone();
  await meis.say('Goodbye');
  await expect.poll(app.badge).toBe(1);
  app.outbox.setState({ typed: { [id]: 'Wait' } });
  await mei.send('DELETE', '/account');
  await expect.poll(app.listed).toBeUndefined();
  await expect.poll(app.badge).toBe(0);
  expect([app.bodies(), app.outbox.getState().typed]).toEqual([[], {}]);
});

test('a count heard just before a drop does not replace the one fetched after it', async () => {
  const { ivan, id, app, meis } = await withPhone();
  const heard = new Promise((resolve) => app.transport.on('unread:update', resolve));
  await meis.say('Heard');
  await heard;
  app.transport.loses = () => true;
  app.transport.close();
  await meis.say('Missed');
  app.transport.open();

  // Past the time for which a rise is held back.
  await sleep(800);
  expect(await conversationOf(ivan, id)).toMatchObject({ unreadCount: 2 });
  await expect.poll(app.badge).toBe(2);
  expect(app.listed()).toMatchObject({ unreadCount: 2 });
});
