import { randomUUID } from 'node:crypto';
import { connectionsApi, moderationApi, type ReportReason, type ReportSubject } from '@textile/contract';
import { describe, expect, test } from 'vitest';
import { connect, refusal, type TestMember, testServer } from '../support';

async function community() {
  const server = await testServer({ env: { MODERATORS: 'moderator@mill.example' } });
  const moderator = await server.member('Moderator', { email: 'moderator@mill.example' });
  const [owner, host, reader, ...reporters] = await Promise.all(
    ['Owner', 'Host', 'Reader', 'Ana', 'Bo', 'Chidi', 'Dara', 'Emre', 'Fen'].map((name) => server.member(name)),
  );
  const queue = (box = 'open', limit?: number) => moderator.all(moderationApi.queue, { query: { box, limit } });
  const decide = (decision: 'hide' | 'restore', params: ReportSubject) =>
    moderator.attempt(moderationApi[decision], { params });
  const statuses = async () =>
    (await server.query.selectFrom('reports').select('status').orderBy('status').execute()).map((row) => row.status);
  return { server, owner, host, reader, reporters, queue, decide, statuses };
}

const report = (member: TestMember, subject: ReportSubject, reason: ReportReason = 'spam') =>
  member.attempt(moderationApi.report, { body: { ...subject, reason } });
const reportAll = (members: TestMember[], subject: ReportSubject) =>
  Promise.all(members.map((member) => report(member, subject)));

const WORDS = 'Cheap yarn, pay first';
const create = async (member: TestMember, path: string, body: object): Promise<string> =>
  (await member.send('POST', path, body)).body.id;
const writePost = (author: TestMember, visibility = 'public') =>
  create(author, '/posts', { localId: randomUUID(), type: 'update', body: WORDS, imageUrls: [], visibility });
const aPost = async (author: TestMember, visibility?: string): Promise<ReportSubject> => ({
  targetType: 'post',
  targetId: await writePost(author, visibility),
});

/** Each makes an item of the owner's, and gives its id and the list that shows it. */
const kinds = {
  post: async (owner) => [await writePost(owner), '/feed'],
  async comment(owner, host) {
    const list = `/posts/${await writePost(host)}/comments`;
    return [await create(owner, list, { body: WORDS }), list];
  },
  async profile(owner) {
    await owner.send('PUT', '/me/profile', {
      name: 'Owner',
      headline: WORDS,
      country: 'PT',
      niche: 'design',
      skills: [],
    });
    return [owner.id, '/members?q=owner'];
  },
  async opportunity(owner) {
    const listing = { kind: 'job', title: 'Agent', niche: 'weaving', skills: [], country: 'PT', remote: true };
    return [await create(owner, '/opportunities', { ...listing, description: WORDS }), '/opportunities'];
  },
};

describe.each(['post', 'comment', 'profile', 'opportunity'] as const)('a reported %s', (targetType) => {
  async function withItem() {
    const all = await community();
    const [targetId, list] = await kinds[targetType](all.owner, all.host);
    const isShown = async () => (await all.reader.send('GET', list)).body.items.some(({ id }) => id === targetId);
    return { ...all, subject: { targetType, targetId }, isShown };
  }

  test('is hidden by the third member, and a restore starts the count again', async () => {
    const { owner, reporters, subject, isShown, queue, decide, statuses } = await withItem();
    const [ana, bo, chidi, ...others] = reporters;
    expect(await report(owner, subject)).toMatchObject(refusal(403, 'forbidden'));
    expect(await report(ana, subject, 'abuse')).toMatchObject({ status: 201, body: { ...subject, status: 'open' } });
    expect(await report(ana, subject)).toMatchObject(refusal(409, 'already_reported'));
    await report(bo, subject);
    expect(await isShown()).toBe(true);
    expect(await queue()).toMatchObject([{ ...subject, hidden: false, hiddenBy: null, owner: { id: owner.id } }]);

    await report(chidi, subject);
    expect(await isShown()).toBe(false);
    expect(await report(others[0], subject)).toMatchObject(refusal(404, 'not_found'));
    const reasons = [
      { reason: 'spam', count: 2 },
      { reason: 'abuse', count: 1 },
    ];
    expect(await queue()).toMatchObject([{ text: WORDS, hidden: true, hiddenBy: 'reports', reasons }]);

    expect((await decide('restore', subject)).status).toBe(204);
    expect((await decide('restore', subject)).status).toBe(204);
    expect([await isShown(), await queue(), await queue('hidden')]).toEqual([true, [], []]);
    expect(await statuses()).toEqual(['dismissed', 'dismissed', 'dismissed']);
    expect(await report(ana, subject)).toMatchObject(refusal(409, 'already_reported'));
    await reportAll(others.slice(0, 2), subject);
    expect(await isShown()).toBe(true);
    await report(others[2], subject);
    expect(await isShown()).toBe(false);
  });

  test('is hidden by three reports at once, and not by one member reporting three times at once', async () => {
    const { reporters, subject, isShown, decide } = await withItem();
    const [ana, ...others] = reporters;
    const repeats = await reportAll([ana, ana, ana], subject);
    expect(repeats.map((answer) => answer.status).sort()).toEqual([201, 409, 409]);
    expect(await isShown()).toBe(true);

    await decide('restore', subject);
    expect(await reportAll(others.slice(0, 3), subject)).toMatchObject(Array(3).fill({ status: 201 }));
    expect(await isShown()).toBe(false);
  });

  test('stays hidden by a moderator, and can be restored after its reporter has left', async () => {
    const { reporters, subject, isShown, queue, decide, statuses } = await withItem();
    await report(reporters[0], subject);
    await decide('hide', subject);
    expect([await isShown(), await queue(), await statuses()]).toEqual([false, [], ['actioned']]);

    await reporters[0].send('DELETE', '/account');
    expect([await isShown(), await statuses()]).toEqual([false, []]);
    expect(await queue('hidden')).toMatchObject([{ ...subject, hiddenBy: 'moderator', reasons: [] }]);
    await decide('restore', subject);
    expect(await isShown()).toBe(true);
  });

  test('ends as one of two racing decisions left it, in the queue and for members alike', async () => {
    const { reporters, subject, isShown, queue, decide } = await withItem();
    await report(reporters[0], subject);
    for (const order of [
      ['hide', 'restore'],
      ['restore', 'hide'],
    ] as const) {
      expect(await Promise.all(order.map((one) => decide(one, subject)))).toMatchObject(Array(2).fill({ status: 204 }));
      expect(await queue('hidden')).toHaveLength((await isShown()) ? 0 : 1);
    }
  });

  test("leaves no trace when its owner's account goes, even while it is being reported", async () => {
    const { server, owner, reporters, subject, statuses } = await withItem();
    await reportAll(reporters.slice(0, 2), subject);
    const [deletion, reports] = await Promise.all([
      owner.send('DELETE', '/account'),
      reportAll(reporters.slice(2), subject),
    ]);
    expect(deletion.status).toBe(204);
    for (const { status } of reports) expect([201, 404]).toContain(status);
    expect(await statuses()).toEqual([]);
    expect(await server.query.selectFrom('hidden_items').selectAll().execute()).toEqual([]);
  });

  test('is not found across a block', async () => {
    const { owner, reporters, subject } = await withItem();
    await owner.call(connectionsApi.block, { params: { memberId: reporters[0].id } });
    expect(await report(reporters[0], subject)).toMatchObject(refusal(404, 'not_found'));
    expect(await report(reporters[1], { targetType, targetId: randomUUID() })).toMatchObject(refusal(404, 'not_found'));
  });
});

test('a post for connections reaches a moderator only once a connection reports it', async () => {
  const { owner, reporters, queue, decide } = await community();
  const subject = await aPost(owner, 'connections');
  expect(await report(reporters[0], subject)).toMatchObject(refusal(404, 'not_found'));
  expect(await decide('hide', subject)).toMatchObject(refusal(404, 'not_found'));
  await connect(reporters[0], owner);
  await report(reporters[0], subject);
  expect(await queue()).toMatchObject([{ text: WORDS }]);
});

test('what reports hid still waits for a decision after every reporter has left', async () => {
  const { owner, reporters, queue, decide } = await community();
  const subject = await aPost(owner);
  await reportAll(reporters.slice(0, 3), subject);
  for (const reporter of reporters.slice(0, 3)) await reporter.send('DELETE', '/account');
  expect(await queue()).toMatchObject([{ ...subject, hiddenBy: 'reports' }]);
  await decide('hide', subject);
  expect(await queue()).toEqual([]);
});

test("more reports on a profile that a moderator hid reopen the case and keep the moderator's word", async () => {
  const { owner, reporters, queue, decide } = await community();
  const subject = { targetType: 'profile', targetId: owner.id } as const;
  const [first, ...friends] = reporters.slice(0, 4);
  for (const friend of friends) await connect(friend, owner);
  await report(first, subject);
  await decide('hide', subject);
  await reportAll(friends, subject);
  expect(await queue()).toMatchObject([{ hidden: true, hiddenBy: 'moderator', reasons: [{ count: 4 }] }]);
});

test('the queue pages latest first, and deleted items leave it with their reports', async () => {
  const { server, owner, host, reporters, queue, decide, statuses } = await community();
  server.clock.freeze();
  const posts = [];
  for (let count = 0; count < 5; count++) {
    posts.unshift(await aPost(owner));
    await reportAll(reporters.slice(0, 2), posts[0]);
  }
  const targetId = await create(host, `/posts/${posts[0].targetId}/comments`, { body: WORDS });
  await reportAll(reporters.slice(0, 3), { targetType: 'comment', targetId });
  expect(await queue('open', 2)).toMatchObject([{ targetId }, ...posts]);

  for (const gone of posts.slice(0, 2)) await owner.send('DELETE', `/posts/${gone.targetId}`);
  expect(await decide('restore', posts[0])).toMatchObject(refusal(404, 'not_found'));
  expect(await queue('open', 2)).toMatchObject(posts.slice(2));
  expect(await queue('hidden')).toEqual([]);
  expect(await statuses()).toHaveLength(6);
});
