import type { Page } from '@playwright/test';
import { MAX_IMAGE_BYTES, postsApi } from '@textile/contract';
import sharp from 'sharp';
import { comment, publish, swatch, uploadSwatch } from '../server/test/support/posts';
import { button, choice, connect, DAY, expect, field, PASSWORD, tab, test, text } from './support';
import { onboard, signIn, signUp } from './support/joining';

const EMPTY_FEED = 'No posts yet — connect with people in your niche';
const WAITING = "Will post when you're back online";

const likes = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const bodiesOf = async (member) => (await member.all(postsApi.feed)).map(({ body }) => body);
const file = (buffer: Buffer, mimeType = 'image/jpeg') => ({ name: 'cloth.jpg', mimeType, buffer });
const photo = async (...given: Parameters<typeof swatch>) =>
  file(
    await swatch(...given)
      .jpeg()
      .toBuffer(),
  );

/** The widths of the post images that have loaded on the open screen. */
const shownImages = (page: Page) =>
  page
    .getByRole('img', { name: /^Image \d/ })
    .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth).filter(Boolean));

async function attach(page: Page, ...files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add images').click();
  await (await chooser).setFiles(await Promise.all(files));
}

async function write(page: Page, words: string, ...files) {
  await button(page, 'Write a post').click();
  await field(page, 'Text').fill(words);
  if (files.length === 0) return;
  await attach(page, ...files);
  await expect.poll(() => shownImages(page)).toHaveLength(files.length);
}

async function post(page: Page, words: string, ...files) {
  await write(page, words, ...files);
  await button(page, 'Post').click();
}

test('acceptance check 1: New account', async ({ server, openApp }) => {
  const page = await openApp();
  await signUp(page, server, 'mei@mill.example');
  await onboard(page, { name: 'Mei Lin', niche: 'Knitting', skills: 'Intarsia, Ikat' });
  await expect(text(page, EMPTY_FEED)).toBeVisible();

  await button(page, 'My profile').click();
  for (const shown of [/^Knitting/, 'Intarsia', 'Ikat']) await expect(text(page, shown)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Go to Network').click();
  await expect(tab(page, 'Network')).toHaveAttribute('aria-selected', 'true');
});

test('acceptance check 2: Posting', async ({ server, openApp }) => {
  const mei = await server.member('Mei');
  await mei.call(postsApi.like, { params: await publish(mei, { body: 'Older' }) });
  const page = await openApp(mei);
  await post(page, 'Indigo, second dip', photo(3000, 1500), photo(300, 200));

  await expect(text(page, 'Posted')).toBeVisible();
  await expect(text(page, /^(Older|Indigo.*)$/)).toHaveText(['Indigo, second dip', 'Older']);
  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('0 likes');
  await expect.poll(() => shownImages(page)).toEqual([2048, 300]);
  await expect(button(page, 'Edit draft')).toBeHidden();
});

test('acceptance check 3: Image limit', async ({ server, openApp }) => {
  const page = await openApp(await server.member('Mei'));
  await write(page, 'Swatches', photo(), photo(), photo(), photo());
  await button(page, 'Add images').click();
  await expect(text(page, 'Up to 4 images')).toBeVisible();
  await expect(text(page, 'Up to 4 images')).toBeHidden();

  await button(page, 'Remove image 1').click();
  await button(page, 'Remove image 1').click();
  await attach(page, photo(70), photo(80), photo(90));
  await expect(text(page, 'Up to 4 images')).toBeVisible();
  await expect.poll(() => shownImages(page)).toEqual([60, 60, 70, 80]);
});

test('acceptance check 6: Connections-only post', async ({ server, openApp }) => {
  const [a, b] = [await server.member('Mei'), await server.member('Иван')];
  await publish(a, { body: 'For everyone' });
  const author = await openApp(a);
  await write(author, 'Our prices');
  await choice(author, 'Connections').click();
  await button(author, 'Post').click();
  await expect(text(author, 'Posted')).toBeVisible();
  const [secret] = await a.all(postsApi.feed);

  const stranger = await openApp(b);
  for (const path of ['/', `/member/${a.id}`]) {
    await stranger.goto(path);
    await expect(text(stranger, 'For everyone')).toBeVisible();
    await expect(stranger.getByText('Our prices')).toHaveCount(0);
  }
  await stranger.goto(`/post/${secret.id}`);
  await expect(text(stranger, 'Not found')).toBeVisible();
  await connect(a, b);
  await expect(text(stranger, 'Our prices')).toBeVisible();
});

test('acceptance check 9: Offline draft', async ({ server, openApp }) => {
  const mei = await server.member('Mei');
  const page = await openApp(mei);
  await expect(text(page, EMPTY_FEED)).toBeVisible();
  await page.context().setOffline(true);
  await write(page, 'Only a thought');
  await button(page, 'Back').click();
  await post(page, 'From the mill floor');
  await expect(text(page, WAITING)).toBeVisible();

  await page.context().setOffline(false);
  await expect(likes(page, '0 likes')).toBeVisible();
  await page.reload();
  await expect(likes(page, '0 likes')).toBeVisible();
  await expect(text(page, 'From the mill floor')).toHaveCount(1);
  await expect(text(page, 'Only a thought')).toBeVisible();
  expect(await bodiesOf(mei)).toEqual(['From the mill floor']);
});

test('acceptance check 9: Offline draft, where the answer is lost', async ({ server, openApp }) => {
  const mei = await server.member('Mei');
  const page = await openApp(mei);
  await expect(text(page, EMPTY_FEED)).toBeVisible();
  await page.context().setOffline(true);
  await post(page, 'From the mill floor', photo());
  await expect(text(page, WAITING)).toBeVisible();

  server.inject({ call: 'POST /api/posts', effect: 'loseAnswer' });
  await page.context().setOffline(false);
  await expect(text(page, "Not posted yet: You're offline")).toBeVisible();
  expect(await bodiesOf(mei)).toHaveLength(1);
  server.heal();

  await expect(button(page, 'Edit draft')).toBeHidden();
  await expect(text(page, 'From the mill floor')).toHaveCount(1);
  expect(await bodiesOf(mei)).toEqual(['From the mill floor']);
  expect(server.calls().filter(({ call }) => call === 'POST /api/media')).toHaveLength(1);
});

test('acceptance check 9: Offline draft, after the app was killed', async ({ server, openApp }) => {
  const mei = await server.member('Mei');
  const page = await openApp(mei);
  await expect(text(page, EMPTY_FEED)).toBeVisible();
  await page.context().setOffline(true);
  await post(page, 'From the mill floor', photo(90));
  await expect(text(page, WAITING)).toBeVisible();
  await page.close();

  await page.context().setOffline(false);
  const again = await page.context().newPage();
  await again.goto('/');
  await expect(likes(again, '0 likes')).toBeVisible();
  await expect.poll(() => shownImages(again)).toEqual([90]);
  expect(await bodiesOf(mei)).toEqual(['From the mill floor']);
});

test('a queued post waits out an expired session for its own author', async ({ server, openApp }) => {
  const mei = await server.member('Mei', { password: PASSWORD });
  const ivan = await server.member('Иван', { password: PASSWORD });
  const page = await openApp(mei);
  await expect(text(page, EMPTY_FEED)).toBeVisible();
  await page.context().setOffline(true);
  await post(page, 'Mei wrote this', photo());
  await expect(text(page, WAITING)).toBeVisible();
  server.clock.advance(91 * DAY);
  await page.context().setOffline(false);

  await expect(text(page, /Your session has ended/)).toBeVisible();
  await signIn(page, ivan.email);
  await expect(text(page, EMPTY_FEED)).toBeVisible();
  await expect(page.getByText('Mei wrote this')).toHaveCount(0);
  server.clock.advance(91 * DAY);
  await page.reload();

  await signIn(page, mei.email);
  await expect(likes(page, '0 likes')).toBeVisible();
  expect(await server.query.selectFrom('posts').select('authorId').execute()).toEqual([{ authorId: mei.id }]);
});

test('a failed upload keeps the draft, and one that was swept is uploaded again', async ({ server, openApp }) => {
  const mei = await server.member('Mei');
  const page = await openApp(mei);
  server.inject({ call: 'POST /api/media', effect: 'fail' });
  await post(page, 'Lab dips', photo(90));
  await expect(text(page, /^Not posted yet: Something went wrong/)).toBeVisible();

  server.heal();
  server.inject({ call: 'POST /api/posts', effect: 'fail' });
  await button(page, 'Try again').click();
  await expect.poll(() => server.calls().map(({ call }) => call)).toContain('POST /api/posts');
  server.clock.advance(3 * DAY);
  await server.running.sweep();
  server.heal();

  await expect(likes(page, '0 likes')).toBeVisible({ timeout: 40_000 });
  await expect.poll(() => shownImages(page)).toEqual([90]);
});

test('a file that is too large or not an image is refused, and a photo is turned upright', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.member('Mei'), '/compose');
  await attach(page, file(Buffer.from('Price list')));
  await expect(text(page, /^That is not a JPEG, PNG or HEIC image/)).toBeVisible();
  await attach(page, file(Buffer.alloc(MAX_IMAGE_BYTES + 1)));
  await expect(text(page, 'An image may be up to 10 MB')).toBeVisible();
  await button(page, 'Post').click();
  await expect(text(page, 'This is required')).toBeVisible();

  const sideways = await sharp((await photo(80, 40)).buffer)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await attach(page, file(sideways));
  await expect.poll(() => shownImages(page)).toEqual([40]);
  await expect(text(page, 'This is required')).toBeHidden();
});

test('a member likes, comments, shares, and is told when offline', async ({ server, openApp }) => {
  const [mei, ivan] = [await server.member('Mei'), await server.member('Иван')];
  const { id } = await publish(mei, { body: '<b>Twill</b>' });
  await comment(mei, { id }, 'Ask me anything');
  const page = await openApp(ivan, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await text(page, '<b>Twill</b>').click();
  await expect(text(page, 'Ask me anything')).toBeVisible();
  await likes(page, '0 likes').click();
  await field(page, 'Write a comment').fill('Which yarn?');
  await button(page, 'Send comment').click();
  await expect(button(page, '2 comments')).toBeVisible();
  await expect(field(page, 'Write a comment')).toHaveValue('');
  await button(page, 'Share').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(`${server.url}/post/${id}`);

  await button(page, 'Options for the comment by Иван').click();
  await button(page, 'Delete comment').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Which yarn?')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, '1 comment')).toBeVisible();

  await page.context().setOffline(true);
  await likes(page, '1 like').click();
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(likes(page, '1 like')).toBeChecked();
});

test('the author edits a post and its images, then deletes it', async ({ server, openApp }) => {
  const mei = await server.member('Mei');
  const { id } = await publish(mei, { imageUrls: [await uploadSwatch(mei, 50), await uploadSwatch(mei, 60)] });
  const page = await openApp(mei, `/post/${id}`);
  await button(page, 'Options for the post by Mei').click();
  await button(page, 'Edit post').click();
  await choice(page, 'Article').click();
  await button(page, 'Save').click();
  await expect(text(page, 'This is required')).toBeVisible();
  await field(page, 'Title').fill('On twill');
  await button(page, 'Remove image 1').click();
  await attach(page, photo(70));
  await expect.poll(() => shownImages(page)).toEqual([60, 70]);
  await button(page, 'Save').click();

  await expect(text(page, /^Article · .* · edited$/)).toBeVisible();
  await expect(text(page, 'On twill')).toBeVisible();
  await expect.poll(() => shownImages(page)).toEqual([60, 70]);
  await button(page, 'Options for the post by Mei').click();
  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(text(page, EMPTY_FEED)).toBeVisible();
});
