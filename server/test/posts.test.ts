import { connectionsApi, postsApi } from '@textile/contract';
import { describe, expect, test } from 'vitest';
import { posts } from '../src/posts/feature';
import { connect, MINUTE, refusal, testServer } from './support';
import { comment, draft, publish, uploadSwatch } from './support/posts';

async function setUp() {
  const server = await testServer();
  const [mei, ivan] = [await server.member('Mei'), await server.member('Иван')];
  const { ctx } = server.running;
  return {
    server,
    mei,
    ivan,
    ctx,
    notifications: () => server.query.selectFrom('notifications').select(['userId', 'kind', 'actorId']).execute(),
    setHidden: (kind, { id }, hidden: boolean) =>
      ctx.db.transact((tx) => posts.reportable[kind].setHidden(ctx, tx, id, hidden)),
  };
}

const at = ({ id }) => ({ params: { id } });
const bodies = (items) => items.map(({ body }) => body);

describe('publishing', () => {
  test('a post keeps its text as typed and its images in order', async () => {
    const { mei } = await setUp();
    const imageUrls = [await uploadSwatch(mei), await uploadSwatch(mei)].sort().reverse();
    const body = '<b>綿</b> 100%\n\nsecond line';
    const answer = await mei.attempt(postsApi.publish, { body: draft({ body, imageUrls, title: 'Not an article' }) });
    expect(answer).toMatchObject({
      status: 201,
      body: { body, imageUrls, title: null, author: { name: 'Mei' }, likeCount: 0, commentCount: 0, editedAt: null },
    });
  });

  test.each([
    [{ body: ' \u200b\n' }, 'body', 'This is required'],
    [{ body: '🧵'.repeat(5001) }, 'body', 'Use at most 5000 characters'],
    [{ type: 'article' }, 'title', 'This is required'],
    [{ imageUrls: ['1', '2', '3', '4', '5'] }, 'imageUrls', 'Up to 4 images'],
    [{ visibility: undefined }, 'visibility', 'This is required'],
  ])('refusal %# names its cause', async (content, field, message) => {
    const { mei } = await setUp();
    const answer = await mei.attempt(postsApi.publish, { body: draft(content) });
    expect(answer).toMatchObject(refusal(400, 'invalid', { field, message }));
  });

  test('5,000 characters of any script fit, and so does an image alone', async () => {
    const { mei } = await setUp();
    await publish(mei, { body: '🧵'.repeat(5000) });
    await publish(mei, { body: '', imageUrls: [await uploadSwatch(mei)] });
    expect(await mei.all(postsApi.feed)).toHaveLength(2);
  });

  test('one draft submitted several times at once is one post, and every call succeeds', async () => {
    const { mei } = await setUp();
    const body = draft({ imageUrls: [await uploadSwatch(mei)] });
    const answers = await Promise.all([1, 2, 3, 4].map(() => mei.attempt(postsApi.publish, { body })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
    const [post, ...others] = await mei.all(postsApi.feed);
    expect(others).toEqual([]);
    for (const answer of answers) expect(answer.body).toEqual(post);
  });

  test('a localId stays spent after a restart and a deletion, for its author alone', async () => {
    const { server, mei, ivan } = await setUp();
    const body = draft({ imageUrls: [await uploadSwatch(mei)] });
    const post = await mei.call(postsApi.publish, { body });
    await mei.call(postsApi.delete, at(post));
    await server.restart();
    expect(await mei.attempt(postsApi.publish, { body })).toMatchObject({
      status: 200,
      body: { id: post.id, status: 'deleted', imageUrls: [] },
    });
    expect(await mei.all(postsApi.feed)).toEqual([]);
    expect((await publish(ivan, { localId: body.localId })).id).not.toBe(post.id);
  });
});

describe('editing and deleting', () => {
  test('only a change marks a post as edited, and it keeps its place', async () => {
    const { server, mei } = await setUp();
    const post = await publish(mei);
    await publish(mei, { body: 'Later' });
    server.clock.advance(MINUTE);
    expect((await mei.call(postsApi.edit, { ...at(post), body: post })).editedAt).toBeNull();
    const edited = await mei.call(postsApi.edit, { ...at(post), body: { ...post, type: 'article', title: 'Twill' } });
    expect(edited).toMatchObject({ title: 'Twill', createdAt: post.createdAt, editedAt: expect.any(String) });
    expect(bodies(await mei.all(postsApi.feed))).toEqual(['Later', post.body]);
  });

  test('only the author edits or deletes', async () => {
    const { mei, ivan } = await setUp();
    const post = await publish(mei);
    const remark = await comment(ivan, post);
    expect(await ivan.attempt(postsApi.edit, { ...at(post), body: post })).toMatchObject(refusal(403, 'forbidden'));
    expect(await ivan.attempt(postsApi.delete, at(post))).toMatchObject(refusal(403, 'forbidden'));
    expect(await mei.attempt(postsApi.deleteComment, at(remark))).toMatchObject(refusal(403, 'forbidden'));
  });

  test('deleting takes the comments and notifications out of view, and no restore brings it back', async () => {
    const { mei, ivan, ctx, notifications, setHidden } = await setUp();
    const post = await publish(mei);
    const remark = await comment(ivan, post);
    await ivan.call(postsApi.like, at(post));
    await mei.call(postsApi.delete, at(post));
    await mei.call(postsApi.delete, at(post));
    await setHidden('post', post, false);

    for (const member of [mei, ivan]) {
      expect((await member.attempt(postsApi.get, at(post))).status).toBe(404);
      expect((await member.attempt(postsApi.comments, { ...at(post), query: {} })).status).toBe(404);
      expect(await member.all(postsApi.byMember, at(mei))).toEqual([]);
    }
    expect(await notifications()).toEqual([]);
    expect(await posts.reportable.post.describe(ctx, ctx.db, [post.id])).toEqual([]);
    expect(await posts.reportable.comment.describe(ctx, ctx.db, [remark.id])).toEqual([]);
  });
});

describe('likes and comments', () => {
  test('a like counts once however often it is sent, and taking it back takes the notification', async () => {
    const { mei, ivan, notifications } = await setUp();
    const post = await publish(mei);
    await Promise.all([mei, ivan, ivan, ivan].map((member) => member.call(postsApi.like, at(post))));
    expect(await ivan.call(postsApi.get, at(post))).toMatchObject({ likeCount: 2, liked: true });
    expect(await notifications()).toEqual([{ userId: mei.id, kind: 'like', actorId: ivan.id }]);

    await Promise.all([ivan, ivan].map((member) => member.call(postsApi.unlike, at(post))));
    expect(await ivan.call(postsApi.get, at(post))).toMatchObject({ likeCount: 1, liked: false });
    expect(await notifications()).toEqual([]);
  });

  test('comments page newest first, and a repeated one is stored once', async () => {
    const { mei, ivan } = await setUp();
    const post = await publish(mei);
    const send = () => ivan.call(postsApi.comment, { ...at(post), body: { body: 'one', localId: 'same' } });
    const [first, repeat] = await Promise.all([send(), send()]);
    expect(repeat).toEqual(first);
    await comment(mei, post, 'two');
    await comment(ivan, post, 'three');
    const listed = await mei.all(postsApi.comments, { ...at(post), query: { limit: 2 } });
    expect(bodies(listed)).toEqual(['three', 'two', 'one']);
    expect((await mei.call(postsApi.get, at(post))).commentCount).toBe(3);
  });

  test("the notification goes with a member's last comment", async () => {
    const { mei, ivan, notifications } = await setUp();
    const post = await publish(mei);
    const [first, second] = [await comment(ivan, post), await comment(ivan, post)];
    await ivan.call(postsApi.deleteComment, at(first));
    expect(await notifications()).toEqual([{ userId: mei.id, kind: 'comment', actorId: ivan.id }]);
    await ivan.call(postsApi.deleteComment, at(second));
    expect(await notifications()).toEqual([]);
    expect((await mei.call(postsApi.get, at(post))).commentCount).toBe(0);
  });

  test('a hidden comment shows to its author alone, and counts only while published', async () => {
    const { mei, ivan, setHidden } = await setUp();
    const post = await publish(mei);
    const remark = await comment(ivan, post);
    const count = async () => (await mei.call(postsApi.get, at(post))).commentCount;
    await setHidden('comment', remark, true);
    await setHidden('comment', remark, true);
    expect(await mei.all(postsApi.comments, at(post))).toEqual([]);
    expect(await ivan.all(postsApi.comments, at(post))).toMatchObject([{ status: 'hidden' }]);
    expect(await count()).toBe(0);
    await setHidden('comment', remark, false);
    expect(await count()).toBe(1);
    await setHidden('comment', remark, true);
    await ivan.call(postsApi.deleteComment, at(remark));
    await setHidden('comment', remark, false);
    expect(await count()).toBe(0);
  });

  test("a leaving member's likes and comments leave others' counts", async () => {
    const { mei, ivan, ctx, setHidden } = await setUp();
    const post = await publish(mei);
    for (const member of [mei, ivan]) await member.call(postsApi.like, at(post));
    for (const member of [mei, ivan, ivan]) await comment(member, post);
    await setHidden('comment', await comment(ivan, post), true);
    await ctx.db.transact((tx) => posts.beforeAccountDeletion(ctx, tx, ivan.id));
    expect(await mei.call(postsApi.get, at(post))).toMatchObject({ likeCount: 1, commentCount: 1 });
  });
});

describe('who sees a post', () => {
  /** Tries every path to the post and to a comment on it. */
  async function expectOutOfReach(viewer, post, remark) {
    const answers = await Promise.all([
      viewer.attempt(postsApi.get, at(post)),
      viewer.attempt(postsApi.edit, { ...at(post), body: draft() }),
      viewer.attempt(postsApi.delete, at(post)),
      viewer.attempt(postsApi.like, at(post)),
      viewer.attempt(postsApi.unlike, at(post)),
      viewer.attempt(postsApi.comments, at(post)),
      viewer.attempt(postsApi.comment, { ...at(post), body: { body: 'Hello' } }),
      viewer.attempt(postsApi.deleteComment, at(remark)),
      viewer.send('POST', '/reports', { targetType: 'post', targetId: post.id, reason: 'spam' }),
      viewer.send('POST', '/reports', { targetType: 'comment', targetId: remark.id, reason: 'spam' }),
    ]);
    expect(answers).toEqual(answers.map(() => refusal(404, 'not_found', { message: 'Not found' })));
    for (const list of ['/feed', `/members/${post.authorId}/posts`, `/members/${post.authorId}`, '/notifications'])
      expect(JSON.stringify(await viewer.send('GET', list))).not.toContain(post.id);
  }

  test('a connections-only post is out of reach on every path, for a stranger and for a removed connection', async () => {
    const { server, mei, ivan } = await setUp();
    const [stranger, invited] = [await server.member('Ståle'), await server.member('Işık')];
    await mei.call(connectionsApi.invite, { body: { addresseeId: invited.id } });
    const connection = await connect(mei, ivan);
    const post = await publish(mei, { visibility: 'connections', imageUrls: [await uploadSwatch(mei)] });
    expect(await ivan.all(postsApi.feed)).toEqual([post]);
    expect(await ivan.all(postsApi.byMember, at(mei))).toEqual([post]);
    await ivan.call(postsApi.like, at(post));
    await comment(ivan, post);
    const remark = await comment(mei, post);

    await mei.call(connectionsApi.remove, at(connection));
    for (const viewer of [stranger, invited, ivan]) await expectOutOfReach(viewer, post, remark);
    expect(await mei.call(postsApi.get, at(post))).toMatchObject({ likeCount: 1, commentCount: 2 });
  });

  test('a public post that is edited to connections-only leaves strangers at once', async () => {
    const { mei, ivan } = await setUp();
    const post = await publish(mei);
    const remark = await comment(ivan, post);
    await mei.call(postsApi.edit, { ...at(post), body: { ...post, visibility: 'connections' } });
    await expectOutOfReach(ivan, post, remark);
  });

  test("a block hides each one's posts and comments from the other", async () => {
    const { server, mei, ivan } = await setUp();
    const [byMei, byIvan] = [await publish(mei), await publish(ivan)];
    const third = await publish(await server.member('Ståle'));
    const [fromMei, fromIvan] = [await comment(mei, third, 'Mei'), await comment(ivan, third, 'Иван')];
    await mei.call(connectionsApi.block, { params: { memberId: ivan.id } });
    await expectOutOfReach(ivan, byMei, fromMei);
    await expectOutOfReach(mei, byIvan, fromIvan);
    expect(await ivan.all(postsApi.comments, at(third))).toEqual([fromIvan]);
    expect(await mei.all(postsApi.comments, at(third))).toEqual([fromMei]);
  });

  test('a hidden post leaves every feed, its author sees that it is hidden, and editing never unhides', async () => {
    const { mei, ivan, setHidden } = await setUp();
    await connect(mei, ivan);
    const post = await publish(mei);
    const remark = await comment(mei, post);
    await setHidden('post', post, true);
    await mei.call(postsApi.edit, { ...at(post), body: { ...post, body: 'Changed' } });
    await expectOutOfReach(ivan, post, remark);
    expect(await mei.all(postsApi.feed)).toEqual([]);
    expect(await mei.all(postsApi.byMember, at(mei))).toMatchObject([{ status: 'hidden', body: 'Changed' }]);
    await setHidden('post', post, false);
    expect(bodies(await ivan.all(postsApi.feed))).toEqual(['Changed']);
  });
});
