import { newsApi } from '@textile/contract';
import sharp from 'sharp';
import { draft, publish, story } from '../server/test/news/story';
import { button, choice, expect, field, tab, test, text } from './support';

const joinAsEditor = (server) => server.member('Asha', { email: 'editor@mill.example' });
const BANNER = "You're offline. Showing what was saved.";

test('acceptance check 12: News publishing', async ({ server, openApp }) => {
  const editor = await joinAsEditor(server);
  await publish(editor, { headline: 'Looms get faster', niches: ['weaving'] });
  await draft(editor, { headline: 'Indigo prices settle', niches: ['dyeing_finishing', 'sustainability'] });
  const reader = await openApp(await server.member('Mei'));
  await tab(reader, 'News').click();
  await expect(text(reader, 'Looms get faster')).toBeVisible();
  await expect(text(reader, 'Indigo prices settle')).toBeHidden();

  const desk = await openApp(editor, '/editor');
  await button(desk, 'Publish: Indigo prices settle').click();
  await expect(button(desk, 'Unpublish: Indigo prices settle')).toBeVisible();

  await reader.reload();
  await expect(text(reader, 'Indigo prices settle')).toBeVisible();
  await choice(reader, 'Weaving').click();
  await expect(text(reader, 'Looms get faster')).toBeVisible();
  await expect(text(reader, 'Indigo prices settle')).toBeHidden();
  await choice(reader, 'Sustainability').click();
  await expect(text(reader, 'Indigo prices settle')).toBeVisible();
  await expect(text(reader, 'Looms get faster')).toBeHidden();

  await button(desk, 'Unpublish: Indigo prices settle').click();
  await expect(text(desk, 'Unpublished')).toBeVisible();
  await text(reader, 'Indigo prices settle').click();
  await expect(text(reader, 'Not found')).toBeVisible();
  await button(reader, 'Back').first().click();
  await expect(text(reader, 'No news in Sustainability yet')).toBeVisible();
});

test('an editor writes an item with an image, saves it once over a bad line, and edits it', async ({
  server,
  openApp,
}) => {
  const editor = await joinAsEditor(server);
  const page = await openApp(editor, '/editor');
  await button(page, 'Write an item').click();
  const { headline, summary, body, sourceName, sourceUrl, region } = story();
  const typed = { Headline: headline, Summary: summary, 'Full text': body, 'Source name': sourceName, Region: region };
  for (const [label, words] of Object.entries(typed)) await field(page, label).fill(words);
  await field(page, 'Source link').fill('weekly.example');
  await page.getByRole('checkbox', { name: 'Dyeing & finishing' }).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add image').click();
  const buffer = await sharp({ create: { width: 32, height: 18, channels: 3, background: 'navy' } })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: 'vat.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove image')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save draft').click();
  await expect(text(page, 'Enter a link that starts with http:// or https://')).toBeVisible();
  await field(page, 'Source link').fill(sourceUrl);
  server.inject({ call: 'POST /api/news', effect: 'loseAnswer' });
  await button(page, 'Save draft').click();
  await expect(text(page, "You're offline")).toBeVisible();
  server.heal();
  await button(page, 'Save draft').click();

  await button(page, `Edit: ${headline}`).click();
  await expect(field(page, 'Full text')).toHaveValue(body);
  await field(page, 'Headline').fill('Indigo prices fall');
  await button(page, 'Save').click();
  await expect(button(page, 'Publish: Indigo prices fall')).toBeVisible();
  expect(await editor.all(newsApi.editorList)).toMatchObject([
    story({ headline: 'Indigo prices fall', imageUrl: expect.stringContaining('/api/media/') as never }),
  ]);
});

test('an item shows its full text as text, and its source opens in a new tab', async ({ server, openApp }) => {
  const [body, sourceUrl] = ['<b>Warp</b> & weft', `${server.url}/api/health`];
  await publish(await joinAsEditor(server), { body, sourceUrl });
  const page = await openApp(await server.member('Mei'), '/news');
  await text(page, story().headline).click();
  await expect(text(page, body)).toBeVisible();
  const opening = page.context().waitForEvent('page');
  await button(page, 'Read the source').click();
  const source = await opening;
  await expect(source).toHaveURL(sourceUrl);
  expect(await source.evaluate('window.opener')).toBeNull();
});

test('offline, the last 50 items can be filtered and read in full, also after a restart', async ({
  server,
  openApp,
}) => {
  const editor = await joinAsEditor(server);
  for (let number = 1; number <= 51; number++) {
    const body = `Text ${number} ${'布'.repeat(19_000)}`;
    await publish(editor, { headline: `Story ${number}`, body, niches: [number <= 2 ? 'design' : 'weaving'] });
  }
  const page = await openApp(await server.member('Mei'), '/news');
  await expect(text(page, 'Story 51')).toBeVisible();

  async function readTheOldest() {
    await expect(text(page, BANNER)).toBeVisible();
    await choice(page, 'Design').click();
    await expect(text(page, /^Story \d+$/)).toHaveText(['Story 2']);
    await text(page, 'Story 2').click();
    await expect(text(page, /^Text 2 布{19000}$/)).toBeVisible();
    await expect(text(page, BANNER)).toBeVisible();
  }
  await page.context().setOffline(true);
  await readTheOldest();

  // A browser needs the network for the app's own files, so here it is the API that stays away.
  server.inject({ call: 'GET /api/', effect: 'drop' });
  await page.context().setOffline(false);
  await page.reload();
  await expect(text(page, /^Text 2 布/)).toBeVisible();
  await page.goto('/news');
  await readTheOldest();
});

test('the news is there offline for a member who never opened it', async ({ server, openApp }) => {
  await publish(await joinAsEditor(server), { headline: 'Looms get faster' });
  const page = await openApp(await server.member('Mei'));
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Looms get faster');
  await page.context().setOffline(true);
  await tab(page, 'News').click();
  await expect(text(page, 'Looms get faster')).toBeVisible();
});
