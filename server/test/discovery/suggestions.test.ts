import { connectionsApi, discoveryApi, membersApi, type ProfileBasics } from '@textile/contract';
import { expect, test } from 'vitest';
import { connect, DAY, invite, refusal, SECOND, type TestMember, testServer } from '../support';

const suggested = async (viewer) => (await viewer.all(discoveryApi.suggestions)).map(({ member }) => member.name);
const about = (member: { id: string }) => ({ params: { memberId: member.id } });
const edit = (member, basics: Partial<ProfileBasics>) =>
  member.call(membersApi.saveBasics, {
    body: { name: member.name, headline: '', country: 'PT', niche: 'weaving', skills: [], ...basics },
  });

test('suggestions come by match score, then newest, each with its reasons', async () => {
  const server = await testServer();
  const mei = await server.member('Mei', {
    niche: 'dyeing_finishing',
    skills: ['Colour Matching', 'OEKO-TEX®', 'CAD'],
  });
  const twin = await server.member('Twin', {
    niche: 'dyeing_finishing',
    skills: ['Ikat', 'color-matching', 'oeko tex'],
  });
  await server.member('Two skills', { skills: ['ＣＡＤ', ' colour  matching '] });
  await server.member('Same niche', { niche: 'dyeing_finishing' });
  await server.member('One skill', { skills: ['cad'] });
  await server.member('Stranger', { skills: ['Ikat'] });
  await server.signIn('unfinished@mill.example');
  const friend = await server.member('Friend');
  await connect(mei, friend);
  await connect(twin, friend);

  const { items, nextCursor } = await mei.call(discoveryApi.suggestions, { query: {} });
  expect(nextCursor).toBeNull();
  expect(items).toMatchObject([
    {
      member: { name: 'Twin' },
      score: 4,
      sameNiche: true,
      sharedSkills: ['color-matching', 'oeko tex'],
      mutualCount: 1,
    },
    { member: { name: 'Same niche' }, score: 2, sameNiche: true, sharedSkills: [], mutualCount: 0 },
    { member: { name: 'Two skills' }, score: 2, sameNiche: false },
    { member: { name: 'One skill', relationship: { state: 'none' } }, score: 1, sharedSkills: ['cad'] },
  ]);
});

test('the newest member is the newest account, whenever its profile was finished or edited', async () => {
  const server = await testServer();
  const mei = await server.member('Mei');
  const early = await server.signIn('early@mill.example');
  server.clock.advance(SECOND);
  await server.member('Late');
  server.clock.advance(SECOND);
  await edit(early, { name: 'Early' });
  expect(await suggested(mei)).toEqual(['Late', 'Early']);
});

test('an edit to either profile shows in the next request', async () => {
  const server = await testServer();
  const mei = await server.member('Mei', { skills: ['Ikat'] });
  const ivan = await server.member('Ivan', { niche: 'design' });
  for (let round = 0; round < 4; round++) {
    expect(await suggested(mei)).toEqual([]);
    await edit(ivan, { niche: 'design', skills: ['IKAT'] });
    expect(await suggested(mei)).toEqual(['Ivan']);
    await edit(ivan, { niche: 'design' });
  }
  await edit(mei, { niche: 'design' });
  expect(await suggested(mei)).toEqual(['Ivan']);
});

test('a dismissal can be repeated, holds on another device and binds one side only', async () => {
  const server = await testServer();
  const [mei, ivan] = [await server.member('Mei'), await server.member('Ivan')];
  expect(await mei.attempt(discoveryApi.dismiss, about(ivan))).toMatchObject({ status: 204 });
  expect(await mei.attempt(discoveryApi.dismiss, about(ivan))).toMatchObject({ status: 204 });
  expect(await suggested(await server.signIn(mei.email))).toEqual([]);
  expect(await suggested(ivan)).toEqual(['Mei']);

  await mei.call(discoveryApi.undoDismiss, about(ivan));
  expect(await suggested(mei)).toEqual(['Ivan']);
  expect(await mei.attempt(discoveryApi.dismiss, about({ id: crypto.randomUUID() }))).toMatchObject(
    refusal(404, 'not_found'),
  );
});

test('after blocking the top match, neither is suggested to the other', async () => {
  const server = await testServer();
  const mei = await server.member('Mei', { skills: ['Ikat'] });
  const top = await server.member('Top', { skills: ['Ikat'] });
  await server.member('Other');
  expect(await suggested(mei)).toEqual(['Top', 'Other']);
  await mei.call(connectionsApi.block, about(top));
  expect([await suggested(mei), await suggested(top)]).toEqual([['Other'], ['Other']]);
});

test.each(['decline', 'remove'] as const)('a %s keeps both sides apart for exactly 30 days', async (action) => {
  const server = await testServer();
  const [mei, ivan] = [await server.member('Mei'), await server.member('Ivan')];
  const both = async () => [...(await suggested(mei)), ...(await suggested(ivan))];
  server.clock.freeze();
  const { id } = await (action === 'remove' ? connect : invite)(mei, ivan);
  server.clock.advance(5 * DAY);
  expect(await both()).toEqual([]);

  await ivan.call(connectionsApi[action], { params: { id } });
  server.clock.advance(30 * DAY - SECOND);
  expect(await both()).toEqual([]);
  server.clock.advance(SECOND);
  expect(await both()).toEqual(['Ivan', 'Mei']);
});

test('paging neither repeats nor skips while the member acts on each card', async () => {
  const server = await testServer();
  const mei = await server.member('Mei', { skills: ['Ikat'] });
  for (let at = 0; at < 10; at++) await server.member(`Peer ${at}`, { skills: at % 3 ? [] : ['Ikat'] });
  const expected = await suggested(mei);
  const actions = [
    (peer: TestMember) => invite(mei, peer),
    (peer: TestMember) => mei.call(discoveryApi.dismiss, about(peer)),
    (peer: TestMember) => mei.call(connectionsApi.block, about(peer)),
  ];

  const seen = [];
  let cursor: string | undefined;
  do {
    const page = await mei.call(discoveryApi.suggestions, { query: { cursor, limit: 2 } });
    for (const { member } of page.items) await actions[seen.push(member.name) % 3](member as never);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(seen).toEqual(expected);
  expect(seen).toHaveLength(10);
});

test('a malformed cursor is refused', async () => {
  const mei = await (await testServer()).member('Mei');
  for (const cursor of ['nonsense', Buffer.from('[1,"a","b"]').toString('base64url')])
    expect(await mei.attempt(discoveryApi.suggestions, { query: { cursor } })).toMatchObject(refusal(400, 'invalid'));
});
