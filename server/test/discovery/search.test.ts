import { connectionsApi, discoveryApi, membersApi } from '@textile/contract';
import { expect, test } from 'vitest';
import { invite, refusal, testServer } from '../support';

const found = async (viewer, query) => (await viewer.all(discoveryApi.search, { query })).map(({ name }) => name);

test('a search finds part of a name in any script, with its words in any order', async () => {
  const server = await testServer();
  const viewer = await server.member('Viewer');
  const searches = {
    Ståle: ['stale', ' STÅLE ', 'ｓｔａｌｅ'],
    Işık: ['isik', 'IŞIK'],
    ИВАН: ['иван', 'ва'],
    王小明: ['小明', '王', '小明 王'],
    'Nguyễn Văn Đức': ['duc nguyen', 'Đức, Nguyễn'],
    'Orla O’Brien-Ng': ['obrien', "o'brien ng"],
    '100% Cotton': ['%'],
    mill_hand: ['_'],
    'Back\\slash': ['\\'],
  };
  for (const name of Object.keys(searches)) await server.member(name);

  for (const [name, queries] of Object.entries(searches))
    for (const q of queries) expect({ q, names: await found(viewer, { q }) }).toEqual({ q, names: [name] });
  for (const q of ['st%le', 'st_le', 'stale ivan', 'йван']) expect(await found(viewer, { q })).toEqual([]);
});

test('whole words come first, then beginnings, then the rest, across pages', async () => {
  const server = await testServer();
  const viewer = await server.member('Viewer');
  for (const name of ['Alice', 'Mei Li', 'Lina', 'Li Wei', 'Ana Lima', 'Mei Li']) await server.member(name);
  expect(await found(viewer, { q: 'li', limit: 1 })).toEqual([
    'Li Wei',
    'Mei Li',
    'Mei Li',
    'Ana Lima',
    'Lina',
    'Alice',
  ]);
});

test('niche, country and skill narrow a search, alone or together', async () => {
  const server = await testServer();
  const ana = await server.member('Ana', { niche: 'design', country: 'BR', skills: ['Colour matching', 'CAD'] });
  await server.member('Anil', { niche: 'design', country: 'IN', skills: ['ＣＡＤ', 'AQL 2.5'] });
  await server.member('Bina', { niche: 'spinning', country: 'IN', skills: ['color-matching'] });

  expect(await found(ana, { niche: 'design' })).toEqual(['Ana', 'Anil']);
  expect(await found(ana, { country: 'in' })).toEqual(['Anil', 'Bina']);
  expect(await found(ana, { skill: 'COLOR MATCHING' })).toEqual(['Ana', 'Bina']);
  expect(await found(ana, { skill: 'cad, colour matching, CAD' })).toEqual(['Ana']);
  expect(await found(ana, { skill: 'AQL 25' })).toEqual([]);
  expect(await found(ana, { q: 'an', niche: 'design', country: 'IN', skill: 'cad' })).toEqual(['Anil']);
  expect(await found(ana, { q: '', niche: '', country: '', skill: '' })).toEqual(['Ana', 'Anil', 'Bina']);
});

test('results carry the relationship, and follow a rename at once', async () => {
  const server = await testServer();
  const [mei, ivan] = [await server.member('Mei'), await server.member('Ivan')];
  const { id } = await invite(mei, ivan);
  expect(await mei.all(discoveryApi.search)).toMatchObject([
    { name: 'Ivan', relationship: { state: 'sent', connectionId: id } },
    { name: 'Mei', relationship: { state: 'self' } },
  ]);

  await ivan.call(membersApi.saveBasics, {
    body: { name: 'Vanya', headline: '', country: 'PT', niche: 'weaving', skills: [] },
  });
  expect([await found(mei, { q: 'ivan' }), await found(mei, { q: 'vanya' })]).toEqual([[], ['Vanya']]);
});

test('blocked, hidden and deleted members are left out, and pages stay full', async () => {
  const server = await testServer();
  const viewer = await server.member('Viewer');
  const peers = [];
  for (let at = 0; at < 7; at++) peers.push(await server.member(`Peer ${at}`));
  expect(await found(viewer, { q: 'peer' })).toHaveLength(7);

  await viewer.call(connectionsApi.block, { params: { memberId: peers[0].id } });
  await peers[1].call(connectionsApi.block, { params: { memberId: viewer.id } });
  await server.query.updateTable('profiles').set({ hidden: 1 }).where('userId', '=', peers[2].id).execute();
  for (const gone of [peers[3], peers[6]]) expect(await gone.send('DELETE', '/account')).toMatchObject({ status: 204 });
  expect(await viewer.call(discoveryApi.search, { query: { q: 'peer', limit: 2 } })).toMatchObject({
    items: [{ name: 'Peer 4' }, { name: 'Peer 5' }],
    nextCursor: null,
  });

  await server.query.updateTable('profiles').set({ hidden: 0 }).execute();
  expect(await found(viewer, { q: 'peer' })).toEqual(['Peer 2', 'Peer 4', 'Peer 5']);
});

test('bad input is refused, naming its field', async () => {
  const mei = await (await testServer()).member('Mei');
  const bad = { niche: 'pottery', country: 'XX', q: 'x'.repeat(101), skill: '%00', cursor: 'nonsense', limit: '101' };
  for (const [field, value] of Object.entries(bad))
    expect(await mei.send('GET', `/members?${field}=${value}`)).toMatchObject(refusal(400, 'invalid', { field }));
});

test('the longest name that folding can make still gives a cursor that works', async () => {
  const server = await testServer();
  const names = ['ﷺ'.repeat(80), 'ﷺ'.repeat(79)];
  const viewer = await server.member(names[0]);
  await server.member(names[1]);
  expect(await found(viewer, { limit: 1 })).toEqual(names.toReversed());
});
