import { randomUUID } from 'node:crypto';
import { connectionsApi, matchesSearch, membersApi, nameKey } from '@textile/contract';
import { expect, test } from 'vitest';
import { connect, DAY, invite, refusal, SECOND } from '../support';
import { act, connectionNames, detailsOf, iso, saveNote, strangers } from './support';

async function sendMessage(member, { conversationId }: { conversationId?: string }) {
  const socket = await member.openSocket();
  const answer = await socket.emitWithAck('message:send', { conversationId, body: 'Hello', clientId: randomUUID() });
  expect(answer.ok).toBe(true);
}

test('connections sort by newest, by folded name and by longest out of touch', async () => {
  const { server, ana } = await strangers();
  const made = {};
  const start = server.clock.now();
  for (const name of ['zoë', 'Ståle', 'Émile', '王小明']) {
    made[name] = await connect(await server.member(name), ana);
    server.clock.advance(DAY);
  }
  await sendMessage(ana, made['zoë']);

  expect(await connectionNames(ana)).toEqual(['王小明', 'Émile', 'Ståle', 'zoë']);
  expect(await connectionNames(ana, { sort: 'name', limit: 1 })).toEqual(['Émile', 'Ståle', 'zoë', '王小明']);
  expect(await connectionNames(ana, { sort: 'out_of_touch', limit: 3 })).toEqual(['Ståle', 'Émile', '王小明', 'zoë']);

  const dates = { connectedAt: iso(start), lastInTouchAt: iso(start + 4 * DAY) };
  expect(await ana.all(connectionsApi.list, { query: { q: 'zoe' } })).toMatchObject([dates]);
  expect((await detailsOf(ana, made['zoë'].member)).connection).toMatchObject(dates);
});

test("search covers names and one's own notes, as people type", async () => {
  const { server, ana } = await strangers();
  const [stale, isik, wang] = await Promise.all(
    ['Ståle Berg', 'Işık Demir', '王小明'].map((name) => server.member(name)),
  );
  for (const other of [stale, isik, wang]) await connect(ana, other);
  await server.member('Ståle Stranger');
  await saveNote(ana, isik, 'Denim mill in İzmir, 100% cotton');
  await saveNote(wang, ana, 'Buys denim');

  for (const [q, names] of Object.entries({
    ' BERG  stale ': ['Ståle Berg'],
    isik: ['Işık Demir'],
    小明: ['王小明'],
    denim: ['Işık Demir'],
    'izmir demir': ['Işık Demir'],
    'denim berg': [],
    '%': ['Işık Demir'],
    _: [],
  }))
    expect(await connectionNames(ana, { q }), q).toEqual(names);
});

test('a connection is sorted and found by their present name', async () => {
  const { server, ana, bo } = await strangers();
  await connect(ana, bo);
  await connect(ana, await server.member('Cem'));
  await bo.call(membersApi.saveBasics, {
    body: { name: 'Zoë', headline: '', country: 'PT', niche: 'design', skills: [] },
  });
  expect(await connectionNames(ana, { sort: 'name' })).toEqual(['Cem', 'Zoë']);
  expect(await connectionNames(ana, { q: 'zoe' })).toEqual(['Zoë']);
});

test("a private note is its writer's alone, outlasts a removal, and can be cleared", async () => {
  const { server, ana, bo } = await strangers();
  const invitation = await invite(ana, bo, 'Hello');
  expect(await detailsOf(bo, ana)).toMatchObject({
    canKeepNote: false,
    invitation: { note: 'Hello' },
    connection: null,
  });
  expect(await saveNote(ana, bo, 'Too soon')).toMatchObject(refusal(404, 'not_found'));
  await act(bo, 'accept', invitation);

  expect((await saveNote(ana, bo, '🧵'.repeat(1000))).status).toBe(204);
  await saveNote(ana, bo, 'Slow to pay');
  expect(await saveNote(ana, bo, '🧵'.repeat(1001))).toMatchObject(refusal(400, 'invalid', { field: 'note' }));
  expect(await ana.all(connectionsApi.list)).toMatchObject([{ privateNote: 'Slow to pay' }]);
  expect(await bo.all(connectionsApi.list)).toMatchObject([{ privateNote: null }]);
  expect((await detailsOf(bo, ana)).privateNote).toBeNull();
  expect((await detailsOf(await server.member('Cem'), bo)).privateNote).toBeNull();

  await act(bo, 'remove', invitation);
  expect(await detailsOf(ana, bo)).toMatchObject({ privateNote: 'Slow to pay', canKeepNote: true, connection: null });
  await connect(bo, ana);
  expect(await connectionNames(ana, { q: 'pay' })).toEqual(['Bo']);

  await saveNote(ana, bo, '  ');
  expect(await server.query.selectFrom('private_notes').selectAll().execute()).toEqual([]);
});

test('Catch up offers the five longest silent, from the 60th day, until a message or a removal', async () => {
  const { server, ana } = await strangers();
  const offered = async () => (await ana.call(connectionsApi.catchUp)).items.map(({ member }) => member.name);
  const made = [];
  for (let n = 0; n < 7; n++) {
    made.push(await connect(await server.member(`W${n}`), ana));
    server.clock.advance(SECOND);
  }
  server.clock.advance(60 * DAY - 8 * SECOND);
  expect(await offered()).toEqual([]);
  server.clock.advance(SECOND);
  expect(await offered()).toEqual(['W0']);
  server.clock.advance(DAY);
  expect(await offered()).toEqual(['W0', 'W1', 'W2', 'W3', 'W4']);

  await sendMessage(ana, made[0]);
  await act(ana, 'remove', made[1]);
  expect(await offered()).toEqual(['W2', 'W3', 'W4', 'W5', 'W6']);
});

test('mutual connections are those that both have now', async () => {
  const { server, ana, bo } = await strangers();
  for (const name of ['Zoë', 'Émile', 'Dia', 'Cem', 'Removed', 'Pending']) {
    const other = await server.member(name);
    await connect(ana, other);
    const theirs = await (name === 'Pending' ? invite : connect)(bo, other);
    if (name === 'Removed') await act(bo, 'remove', theirs);
  }
  await connect(bo, await server.member('Only Bo'));

  const names = (people) => people.map(({ name }) => name);
  const { mutualCount, mutuals } = await detailsOf(ana, bo);
  expect([mutualCount, names(mutuals)]).toEqual([4, ['Cem', 'Dia', 'Émile']]);
  const all = await ana.all(connectionsApi.mutuals, { params: { id: bo.id }, query: { limit: 3 } });
  expect(names(all)).toEqual(['Cem', 'Dia', 'Émile', 'Zoë']);
});

test('a deleted account leaves lists, counts and notes, and the other sides hear of it', async () => {
  const { server, ana, bo } = await strangers();
  const [cem, dia] = [await server.member('Cem'), await server.member('Dia')];
  await connect(ana, bo);
  await saveNote(ana, bo, 'Met in Porto');
  await invite(bo, cem);
  await invite(dia, bo);
  const phones = await Promise.all([ana, cem, dia].map((member) => member.openSocket()));

  expect((await bo.send('DELETE', '/account')).status).toBe(204);
  for (const member of [ana, cem, dia])
    expect(await member.call(connectionsApi.counts)).toEqual({ connections: 0, incoming: 0, sent: 0 });
  expect(await connectionNames(ana)).toEqual([]);
  expect(await server.query.selectFrom('private_notes').selectAll().execute()).toEqual([]);
  for (const phone of phones)
    await expect
      .poll(() => phone.heard('connection:update'))
      .toEqual([{ memberId: bo.id, relationship: { state: 'none' } }]);
});

test('a malformed cursor, sort or box is refused', async () => {
  const { ana } = await strangers();
  const byTime = Buffer.from('[1,"x"]').toString('base64url');
  for (const path of [
    '/connections?cursor=x',
    `/connections?sort=name&cursor=${byTime}`,
    '/connections?sort=x',
    '/invitations?box=x',
  ])
    expect(await ana.send('GET', path)).toMatchObject(refusal(400, 'invalid'));
});

/** Copies the rows of the member's one connection, since making thousands through the API would take minutes. */
async function multiply({ query }, owner, first, people) {
  const copy = async (table, rowsOf) => {
    const template = await query.selectFrom(table).selectAll().executeTakeFirstOrThrow();
    const rows = people.flatMap(rowsOf).map((row) => ({ ...template, ...row }));
    for (let at = 0; at < rows.length; at += 1000)
      await query
        .insertInto(table)
        .values(rows.slice(at, at + 1000))
        .execute();
  };
  await copy('users', ({ id }) => ({ id, email: `${id}@mill.example` }));
  await copy('profiles', ({ id, name }) => ({ userId: id, name, nameKey: nameKey(name), contactEmailHash: null }));
  await copy('connections', ({ id }) => ({ id, pair: `${id}:${owner.id}`, addresseeId: id, conversationId: id }));
  await copy('connection_edges', ({ id, name, connectedAt }) => ({
    userId: owner.id,
    otherId: id,
    otherNameKey: nameKey(name),
    connectionId: id,
    connectedAt,
  }));
  await copy('conversations', ({ id }) => ({ id, lowId: owner.id, highId: id }));
  await copy('conversation_members', ({ id, lastInTouchAt }) => ({
    conversationId: id,
    userId: owner.id,
    otherId: id,
    lastInTouchAt,
  }));
  await act(owner, 'remove', first);
}

test('5,000 connections page, sort and search with no row missed or repeated', async () => {
  const { server, ana, bo } = await strangers();
  const given = ['Ståle', 'stale', 'Işık', 'Иван', '王小明', 'Mei', 'Zoë'];
  // Few distinct keys, so that nearly every page ends inside a tie.
  const people = Array.from({ length: 5000 }, (_, n) => ({
    id: `00000000-0000-4000-8000-${String((n * 7919) % 10007).padStart(12, '0')}`,
    name: `${given[n % 7]} ${given[n % 3]}`,
    connectedAt: n % 11,
    lastInTouchAt: n % 13,
  }));
  await multiply(server, ana, await connect(ana, bo), people);

  const inBytes = (a, b) => Buffer.compare(Buffer.from(a), Buffer.from(b));
  const orders = {
    newest: (a, b) => b.connectedAt - a.connectedAt || inBytes(b.id, a.id),
    name: (a, b) => inBytes(nameKey(a.name), nameKey(b.name)) || inBytes(a.id, b.id),
    out_of_touch: (a, b) => a.lastInTouchAt - b.lastInTouchAt || inBytes(a.id, b.id),
  };
  for (const [sort, order] of Object.entries(orders)) {
    const sorted = [...people].sort(order);
    for (const q of ['', 'иван stale']) {
      const listed = await ana.all(connectionsApi.list, { query: { sort, q, limit: 100 } });
      const expected = sorted.filter(({ name }) => matchesSearch(name, q));
      expect(listed.map(({ member }) => member.id)).toEqual(expected.map(({ id }) => id));
    }
  }
  expect((await ana.call(connectionsApi.counts)).connections).toBe(5000);
});
