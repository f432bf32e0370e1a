import { moderationApi, postsApi } from '@textile/contract';
import { postListing } from '../server/test/support/listings';
import { button, choice, connect, expect, invite, test, text } from './support';

const WORDS = 'Cheap yarn, pay first';
const joinAsModerator = (server) => server.member('Noor', { email: 'moderator@mill.example' });
const writePost = (author) =>
  author.call(postsApi.publish, { body: { localId: 'one', type: 'update', body: WORDS, visibility: 'public' } });

async function reportOpenPost(page, reason: string) {
  await button(page, 'Options for the post by Ivan').click();
  await button(page, 'Report post').click();
  await button(page, reason).click();
}

test('acceptance check 11: Automatic hiding', async ({ server, openApp }) => {
  await writePost(await server.member('Ivan'));
  const reader = await openApp(await server.member('Mei'));
  for (const [name, reason] of Object.entries({ Ana: 'Spam', Bo: 'Misleading', Chidi: 'Spam' })) {
    const page = await openApp(await server.member(name));
    await text(page, WORDS).click();
    await reportOpenPost(page, reason);
    await expect(text(page, 'Report sent. A moderator will review it')).toBeVisible();
    if (name === 'Chidi') await expect(text(page, WORDS)).toBeHidden();
  }
  await expect(text(reader, WORDS)).toBeVisible();
  await reader.reload();
  await expect(text(reader, /^No posts yet/)).toBeVisible();

  const queue = await openApp(await joinAsModerator(server), '/moderation');
  for (const words of [WORDS, 'Spam × 2', 'Misleading × 1', 'Hidden automatically by reports'])
    await expect(text(queue, words)).toBeVisible();

  await button(queue, 'Restore').click();
  await expect(text(queue, 'Nothing to review')).toBeVisible();
  await reader.reload();
  await expect(text(reader, WORDS)).toBeVisible();
});

test('a member reports once, and a moderator hides the item and finds it again', async ({ server, openApp }) => {
  const { id } = await writePost(await server.member('Ivan'));
  const mei = await server.member('Mei');
  await mei.call(moderationApi.report, { body: { targetType: 'post', targetId: id, reason: 'abuse' } });
  const page = await openApp(mei, `/post/${id}`);
  await reportOpenPost(page, 'Spam');
  await expect(text(page, 'You have already reported this')).toBeVisible();

  const queue = await openApp(await joinAsModerator(server), '/moderation');
  await button(queue, 'Hide').click();
  await expect(text(queue, 'Nothing to review')).toBeVisible();
  expect(await mei.all(postsApi.feed)).toEqual([]);
  await choice(queue, 'Hidden').click();
  await expect(text(queue, 'Hidden by a moderator')).toBeVisible();
  await button(queue, 'Restore').click();
  await expect(text(queue, 'Nothing is hidden')).toBeVisible();
  expect(await mei.all(postsApi.feed)).toMatchObject([{ id }]);
});

test('staff screens open only for their own role', async ({ server, openApp }) => {
  const mei = await server.member('Mei');
  const page = await openApp(mei, `/member/${mei.id}`);
  await expect(button(page, 'Settings')).toBeVisible();
  await expect(button(page, /^(News editor|Moderation queue)$/)).toHaveCount(0);
  await page.goto('/moderation');
  await expect(text(page, 'Only for moderators')).toBeVisible();

  const moderator = await openApp(await joinAsModerator(server), '/editor/new');
  await expect(text(moderator, 'Only for news editors')).toBeVisible();
});

test('staff reach their own screen from their profile', async ({ server, openApp }) => {
  for (const [email, screen, emptyState] of [
    ['editor@mill.example', 'News editor', 'Nothing written yet'],
    ['moderator@mill.example', 'Moderation queue', 'Nothing to review'],
  ]) {
    const page = await openApp(await server.member('Noor', { email }));
    await button(page, 'My profile').click();
    await expect(button(page, /^(News editor|Moderation queue)$/)).toHaveCount(1);
    await button(page, screen).click();
    await expect(text(page, emptyState)).toBeVisible();
  }
});

test('comments, listings and profiles are reported from every place that shows them', async ({ server, openApp }) => {
  const [mei, ivan, ana, bo] = await Promise.all(['Mei', 'Ivan', 'Ana', 'Bo'].map((name) => server.member(name)));
  const post = await writePost(mei);
  const comment = await ivan.call(postsApi.comment, { params: post, body: { body: 'Buy followers' } });
  const listing = await postListing(ivan);
  const { conversationId } = await connect(ana, mei);
  await invite(bo, mei);

  const page = await openApp(mei);
  async function report(...steps: string[]) {
    for (const step of [...steps, 'Abuse']) await button(page, step).click();
    await expect(text(page, 'Report sent. A moderator will review it')).toBeVisible();
  }
  await page.goto(`/post/${post.id}`);
  await report('Options for the comment by Ivan', 'Report comment');
  await page.goto(`/opportunity/${listing.id}`);
  await report('Report opportunity');
  await page.goto(`/member/${ivan.id}`);
  await report('Options for Ivan', 'Report profile');
  await page.goto(`/conversation/${conversationId}`);
  await report('More options', 'Report profile');
  await page.goto('/network');
  await choice(page, /^Invitations/).click();
  await report('Options for Bo', 'Report profile');

  const queue = await (await joinAsModerator(server)).all(moderationApi.queue);
  expect(queue.map((entry) => entry.targetId)).toEqual([bo.id, ana.id, ivan.id, listing.id, comment.id]);
});
