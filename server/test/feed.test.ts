import { randomUUID } from 'node:crypto';
import { membersApi, postsApi } from '@textile/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LARGE_NETWORK, LONGEST_WALK } from '../src/posts/feed';
import { connect, refusal, testServer } from './support';
import { publish } from './support/posts';

const bodies = (items) => items.map(({ body }) => body);

test("Home holds one's own posts, connections' and the niche's, newest first", async () => {
  const server = await testServer();
  server.clock.freeze();
  const me = await server.member('Mei');
  const neighbour = await server.member('Иван');
  const friend = await server.member('Ståle', { niche: 'design' });
  const stranger = await server.member('Işık', { niche: 'design' });
  await connect(me, friend);
  for (const author of [me, neighbour, friend, stranger])
    for (const visibility of ['public', 'connections'])
      await publish(author, { visibility, body: `${author.name} ${visibility}` });

  expect(bodies(await me.all(postsApi.feed))).toEqual([
    'Ståle connections',
    'Ståle public',
    'Иван public',
    'Mei connections',
    'Mei public',
  ]);
});

test("posts follow their author's niche", async () => {
  const server = await testServer();
  const [weaver, designer] = [await server.member('Mei'), await server.member('Ståle', { niche: 'design' })];
  const author = await server.member('Иван');
  await publish(author);
  await author.call(membersApi.saveBasics, {
    body: { name: 'Иван', headline: '', country: 'BG', niche: 'design', skills: [] },
  });
  expect(await weaver.all(postsApi.feed)).toHaveLength(0);
  expect(await designer.all(postsApi.feed)).toHaveLength(1);
});

test('pages hold 20, and a post that arrives between two moves nothing', async () => {
  const server = await testServer();
  const me = await server.member('Mei');
  for (let n = 1; n <= 22; n++) await publish(me, { body: String(n) });
  const first = await me.call(postsApi.feed, { query: {} });
  await publish(me);
  const second = await me.call(postsApi.feed, { query: { cursor: first.nextCursor } });
  expect(first.items).toHaveLength(20);
  expect(second).toMatchObject({ items: [{ body: '2' }, { body: '1' }], nextCursor: null });
  expect(await me.attempt(postsApi.feed, { query: { cursor: 'nonsense' } })).toMatchObject(refusal(400, 'invalid'));
});

// The feed picks its method by the size of the network and by how much others post, so each mix gets a run.
test.each([
  { connections: 5, niche: 'weaving', limit: 7 },
  { connections: 5, niche: 'fibres', limit: 3 },
  { connections: LARGE_NETWORK, niche: 'weaving', limit: 20 },
  { connections: LARGE_NETWORK, niche: 'fibres', limit: 20 },
  { connections: LARGE_NETWORK, niche: 'fibres', limit: 100 },
] as const)('every page equals a plain filter of all posts: %o', async ({ connections, niche, limit }) => {
  const server = await testServer();
  const me = await server.member('Mei', { niche });
  async function insert(table, rows) {
    for (let start = 0; start < rows.length; start += 1000)
      await server.query
        .insertInto(table)
        .values(rows.slice(start, start + 1000))
        .execute();
  }

  const others = Array.from({ length: LARGE_NETWORK + 100 }, (_, n) => ({
    id: randomUUID(),
    niche: n % 3 ? 'design' : 'weaving',
    isConnected: n < connections,
    isBlocked: n > LARGE_NETWORK + 80,
  }));
  const profile = {
    name: 'Member',
    nameKey: 'member',
    headline: '',
    country: 'PT',
    skills: '[]',
    joinedAt: 1,
    updatedAt: 1,
  };
  await insert(
    'users',
    others.map(({ id }) => ({ id, email: `${id}@mill.example`, createdAt: 1 })),
  );
  await insert(
    'profiles',
    others.map(({ id, niche }) => ({ ...profile, userId: id, niche })),
  );
  await insert(
    'connection_edges',
    others
      .filter((one) => one.isConnected)
      .map(({ id }) => ({ userId: me.id, otherId: id, otherNameKey: 'member', connectionId: id, connectedAt: 1 })),
  );
  await insert(
    'blocks',
    others.filter((one) => one.isBlocked).map(({ id }) => ({ blockerId: id, blockedId: me.id, createdAt: 1 })),
  );

  const self = { id: me.id, niche, isConnected: true, isBlocked: false };
  const varied = fc.record({
    author: fc.oneof(fc.constantFrom(self, ...others.slice(0, 8)), fc.constantFrom(...others)),
    visibility: fc.constantFrom('public', 'connections'),
    status: fc.constantFrom('published', 'published', 'hidden', 'deleted'),
    createdAt: fc.integer({ min: 1, max: 150 }),
  });
  // Midway, a stranger posts more than the feed will walk past.
  const flood = Array.from({ length: LONGEST_WALK + 200 }, (_, n) => ({
    author: others.findLast((one) => one.niche === 'design'),
    visibility: 'public',
    status: 'published',
    createdAt: 70 + (n % 20),
  }));
  const all = [...fc.sample(varied, { numRuns: 900, seed: 6, unbiased: true }), ...flood].map((post) => ({
    ...post,
    id: randomUUID(),
  }));
  await insert(
    'posts',
    all.map(({ author, ...post }) => ({
      ...post,
      authorId: author.id,
      niche: author.niche,
      localId: post.id,
      type: 'update',
      body: 'x',
    })),
  );

  const expected = all
    .filter(({ author, status }) => status === 'published' && !author.isBlocked)
    .filter(({ author, visibility }) => author.isConnected || (author.niche === niche && visibility === 'public'))
    .sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1));
  expect(expected.length).toBeGreaterThan(limit);
  expect((await me.all(postsApi.feed, { query: { limit } })).map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
});
