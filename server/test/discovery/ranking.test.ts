import { connectionsApi, discoveryApi, membersApi, type Niche } from '@textile/contract';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { assembleServer } from '../../src/server';
import { Client } from '../support/client';
import { connect, DAY, invite, testServer } from '../support';

// Each row is one skill. The brute force compares rows, so it does not lean on the keys under test.
const SPELLINGS = [
  ['Colour matching', 'color-matching'],
  ['OEKO-TEX®', 'oeko tex'],
  ['İPLİK', 'iplik'],
  ['ＣＡＤ', 'cad'],
  ['AQL 2.5', 'aql2.5'],
  ['AQL 25', 'aql-25'],
  ['染色', '染 色'],
];
const DEALINGS = ['none', 'invited', 'connected', 'withdrawn', 'declined', 'removed', 'blocked', 'dismissed', 'hidden'];

const profile = fc.record({
  niche: fc.constantFrom<Niche>('weaving', 'design', 'fibres'),
  skills: fc.subarray(SPELLINGS),
  spelling: fc.nat(1),
});
const peer = fc.record({
  before: profile,
  after: fc.option(profile, { freq: 2 }),
  dealing: fc.oneof(fc.constant('none'), fc.constantFrom(...DEALINGS)),
  byViewer: fc.boolean(),
  joinsLater: fc.boolean(),
});
const basicsOf = ({ niche, skills, spelling }) => ({
  name: 'Peer',
  headline: '',
  country: 'PT',
  niche,
  skills: skills.map((spellings) => spellings[spelling]),
});

async function deal(server, viewer, other, { dealing, byViewer }) {
  const [actor, target] = byViewer ? [viewer, other] : [other, viewer];
  const end = (member, action, { id }) => member.call(connectionsApi[action], { params: { id } });
  if (dealing === 'invited') await invite(actor, target);
  if (dealing === 'connected') await connect(actor, target);
  if (dealing === 'withdrawn') await end(actor, 'withdraw', await invite(actor, target));
  if (dealing === 'declined') await end(target, 'decline', await invite(actor, target));
  if (dealing === 'removed') await end(actor, 'remove', await connect(actor, target));
  if (dealing === 'blocked') await actor.call(connectionsApi.block, { params: { memberId: target.id } });
  if (dealing === 'dismissed') await actor.call(discoveryApi.dismiss, { params: { memberId: target.id } });
  if (dealing === 'hidden')
    await server.query.updateTable('profiles').set({ hidden: 1 }).where('userId', '=', other.id).execute();
}

function bruteForce(mine, peers, isMonthLater: boolean) {
  const harmless = ['none', 'withdrawn', ...(isMonthLater ? ['declined', 'removed'] : [])];
  return peers
    .filter(({ dealing, byViewer }) => harmless.includes(dealing) || (dealing === 'dismissed' && !byViewer))
    .map(({ id, joinedAt, current: { niche, skills } }) => {
      const score = (niche === mine.niche ? 2 : 0) + skills.filter((skill) => mine.skills.includes(skill)).length;
      return { id, joinedAt, score };
    })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || b.joinedAt - a.joinedAt || (a.id < b.id ? 1 : -1))
    .map(({ id, score }) => ({ id, score }));
}

async function expectPages(viewer, limit: number, expected) {
  let cursor: string | undefined;
  for (let from = 0; from === 0 || from < expected.length; from += limit) {
    const { items, nextCursor } = await viewer.call(discoveryApi.suggestions, { query: { cursor, limit } });
    expect(items.map(({ member, score }) => ({ id: member.id, score }))).toEqual(expected.slice(from, from + limit));
    cursor = nextCursor ?? undefined;
  }
  expect(cursor).toBeUndefined();
}

test('every page of suggestions equals a brute-force ranking', { timeout: 120_000 }, async () => {
  const world = fc.tuple(profile, fc.array(peer, { minLength: 20, maxLength: 35 }), fc.integer({ min: 1, max: 5 }));
  const property = fc.asyncProperty(world, async ([mine, plans, limit]) => {
    const server = await testServer();
    server.clock.freeze();
    const viewer = await server.member('Viewer', basicsOf(mine));
    const peers = [];
    for (const plan of plans) {
      if (plan.joinsLater) server.clock.advance(1);
      const member = await server.member('Peer', basicsOf(plan.before));
      await deal(server, viewer, member, plan);
      peers.push({ ...plan, member, id: member.id, joinedAt: server.clock.now(), current: plan.before });
    }
    await expectPages(viewer, limit, bruteForce(mine, peers, false));

    server.clock.advance(30 * DAY);
    for (const editor of peers.filter(({ after }) => after)) {
      editor.current = editor.after;
      await editor.member.call(membersApi.saveBasics, { body: basicsOf(editor.after) });
    }
    await expectPages(viewer, limit, bruteForce(mine, peers, true));
  });
  await fc.assert(property, { seed: 5, numRuns: 6, endOnFailure: true });
});

test('a start loads every profile, over several batches', async () => {
  const server = await testServer();
  const viewer = await server.member('Viewer');
  const ids = Array.from({ length: 1000 }, () => crypto.randomUUID());
  const basics = {
    name: 'Peer',
    nameKey: 'peer',
    headline: '',
    country: 'PT',
    niche: 'weaving',
    skills: '[]',
  } as const;
  await server.query
    .insertInto('users')
    .values(ids.map((id) => ({ id, email: id, createdAt: 1 })))
    .execute();
  await server.query
    .insertInto('profiles')
    .values(ids.map((userId, joinedAt) => ({ ...basics, userId, joinedAt, updatedAt: 1 })))
    .execute();
  await server.restart();

  const suggestions = await viewer.all(discoveryApi.suggestions, { query: { limit: 100 } });
  expect(suggestions.map(({ member }) => member.id)).toEqual(ids.toReversed());
});

test('racing edits on one server each show in the next request to another', async () => {
  const server = await testServer();
  const second = await assembleServer({ ...server.running.ctx.config, PORT: 0 }, { clock: server.clock });
  onTestFinished(second.close);
  const url = await second.listen();
  const members = await Promise.all(['Mei', 'Ivan', 'Ana', 'Orla'].map((name) => server.member(name)));

  await Promise.all(
    members.map(async (member) => {
      for (let round = 0; round < 8; round++) {
        const skill = `${member.name} ${round}`;
        await member.call(membersApi.saveBasics, {
          body: { name: member.name, headline: '', country: 'PT', niche: 'design', skills: [skill] },
        });
        expect(await new Client(url, member.token).all(discoveryApi.search, { query: { skill } })).toMatchObject([
          { id: member.id },
        ]);
      }
    }),
  );
});
