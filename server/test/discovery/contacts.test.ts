import { hash } from 'node:crypto';
import { connectionsApi, discoveryApi, membersApi, normaliseEmail } from '@textile/contract';
import { expect, test } from 'vitest';
import { DAY, HOUR, refusal, SECOND, testServer } from '../support';

const hashOf = (address: string) => hash('sha256', normaliseEmail(address), 'hex');
const strangers = (batch: number, length = 1000) =>
  Array.from({ length }, (_, at) => hashOf(`${batch}.${at}@x.example`));
const send = (member, hashes: string[]) => member.attempt(discoveryApi.matchContacts, { body: { hashes } });
const matched = async (member, addresses: string[]) =>
  (await send(member, addresses.map(hashOf))).body.items.map(({ name }) => name);
const remembered = async (member) =>
  (await member.all(discoveryApi.contactMatches, { query: { limit: 1 } })).map(({ name }) => name);
const stored = async (member) => (await member.call(discoveryApi.contactSettings)).storedHashes;

test('a contact matches its member once, and the answer holds no hash or address', async () => {
  const server = await testServer();
  const ivan = await server.member('Ivan');
  await server.member('Mei', { email: 'mei@mill.example' });
  const hashes = [hashOf(' Mei@Mill.example '), hashOf('mei@mill.example').toUpperCase(), hashOf(ivan.email)];

  const { body } = await send(ivan, [...hashes, ...strangers(0, 3)]);
  expect(body).toMatchObject({ items: [{ name: 'Mei', relationship: { state: 'none' } }], nextCursor: null });
  expect(JSON.stringify(body)).not.toMatch(/[0-9a-f]{64}|@/i);
  expect(await stored(ivan)).toBe(5);
  expect((await send(ivan, [])).body).toEqual({ items: [], nextCursor: null });
});

test('all matches come on one page', async () => {
  const server = await testServer();
  const ivan = await server.member('Ivan');
  const peers = await Promise.all(Array.from({ length: 22 }, (_, at) => server.member(`Peer ${at}`)));
  const { body } = await send(
    ivan,
    peers.map(({ email }) => hashOf(email)),
  );
  expect([body.items.length, body.nextCursor]).toEqual([22, null]);
});

test('unverified, unfinished, hidden and blocked members do not match', async () => {
  const server = await testServer();
  const ivan = await server.member('Ivan');
  await server.client().send('POST', '/auth/sign-up', { email: 'waiting@mill.example', password: 'warp and weft' });
  const unfinished = await server.signIn('unfinished@mill.example');
  const [hidden, blocked, blocker, mei] = await Promise.all(
    ['Hidden', 'Blocked', 'Blocker', 'Mei'].map((name) => server.member(name)),
  );
  await server.query.updateTable('profiles').set({ hidden: 1 }).where('userId', '=', hidden.id).execute();
  await ivan.call(connectionsApi.block, { params: { memberId: blocked.id } });
  await blocker.call(connectionsApi.block, { params: { memberId: ivan.id } });

  const addresses = ['waiting@mill.example', ...[unfinished, hidden, blocked, blocker, mei].map(({ email }) => email)];
  expect([await matched(ivan, addresses), await remembered(ivan)]).toEqual([['Mei'], ['Mei']]);
});

test('the switch stops a member being found, and a profile edit leaves it off', async () => {
  const server = await testServer();
  const [ivan, mei] = [await server.member('Ivan'), await server.member('Mei')];
  expect(await matched(ivan, [mei.email])).toEqual(['Mei']);

  await mei.call(discoveryApi.setFindable, { body: { findable: false } });
  await mei.call(membersApi.saveBasics, {
    body: { name: 'Mei', headline: '', country: 'VN', niche: 'design', skills: [] },
  });
  expect(await mei.call(discoveryApi.contactSettings)).toEqual({ findable: false, storedHashes: 0 });
  expect([await matched(ivan, [mei.email]), await remembered(ivan)]).toEqual([[], []]);

  await mei.call(discoveryApi.setFindable, { body: { findable: true } });
  expect(await remembered(ivan)).toEqual(['Mei']);
});

test('stored hashes find those who join later, until their owner clears them', async () => {
  const server = await testServer();
  const [ivan, mei] = [await server.member('Ivan'), await server.member('Mei')];
  await matched(ivan, [mei.email, 'late@mill.example']);
  await matched(mei, [ivan.email]);
  await server.member('Late', { email: 'late@mill.example' });
  expect(await remembered(ivan)).toEqual(['Late', 'Mei']);

  expect(await ivan.attempt(discoveryApi.clearContacts)).toMatchObject({ status: 204 });
  expect(await remembered(ivan)).toEqual([]);
  expect(await server.query.selectFrom('contact_hashes').select('userId').execute()).toEqual([{ userId: mei.id }]);
});

test('an address in the clear, or a 1,001st hash, is refused and nothing is stored', async () => {
  const ivan = await (await testServer()).member('Ivan');
  for (const hashes of [[hashOf('a@mill.example'), 'mei@mill.example'], strangers(0, 1001)])
    expect(await send(ivan, hashes)).toMatchObject(refusal(400, 'invalid'));
  expect(await stored(ivan)).toBe(0);
});

test('at most 10,000 hashes are stored, and those that match are kept', async () => {
  const server = await testServer();
  const [ivan, first, last] = await Promise.all(['Ivan', 'First', 'Last'].map((name) => server.member(name)));
  await matched(ivan, [first.email]);
  await Promise.all(Array.from({ length: 12 }, (_, batch) => send(ivan, strangers(batch))));
  expect(await matched(ivan, [last.email])).toEqual(['Last']);
  expect([await stored(ivan), await remembered(ivan)]).toEqual([10_000, ['First', 'Last']]);
});

test('20,000 hashes can be tried in 24 hours, whatever races, is cleared or restarts', async () => {
  const server = await testServer({ env: { RATE_LIMITS: 'on' } });
  const ivan = await server.member('Ivan');
  server.clock.freeze();
  const retryAt = new Date(server.clock.now() + DAY).toISOString();
  await send(ivan, strangers(0));
  server.clock.advance(HOUR);
  const answers = await Promise.all(Array.from({ length: 21 }, () => send(ivan, strangers(1))));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(19);

  await ivan.call(discoveryApi.clearContacts);
  await server.restart();
  server.clock.advance(DAY - HOUR - SECOND);
  await server.running.sweep();
  expect(await send(ivan, strangers(2, 1))).toMatchObject(refusal(429, 'rate_limited', { retryAt }));
  expect(await stored(ivan)).toBe(0);

  server.clock.advance(SECOND);
  expect(await send(ivan, strangers(2))).toMatchObject({ status: 200 });
  expect(await send(ivan, strangers(3, 1))).toMatchObject({ status: 429 });
});
