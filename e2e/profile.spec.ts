import { accountsApi, connectionsApi, profilesApi } from '@textile/contract';
import { swatch } from '../server/test/support/posts';
import { button, choice, connect, expect, field, test, text } from './support';

const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function edit(page, section: string, values: Record<string, string>) {
  await button(page, section).click();
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
  await button(page, 'Save').click();
}

test('the owner edits the photo, the basics, the skills and the achievements', async ({ server, openApp }) => {
  const mei = await server.member('Mei Lin');
  const page = await openApp(mei, `/member/${mei.id}`);

  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Change photo').click();
  await (await choosing).setFiles({ name: 'me.png', mimeType: 'image/png', buffer: await swatch().png().toBuffer() });
  await expect(page.locator('img[src*="/api/media/"]').filter({ visible: true })).toHaveCount(1);

  await button(page, 'Edit profile').click();
  await field(page, 'Name').fill('林美');
  await choice(page, 'Knitting').click();
  await button(page, 'Save').click();
  await expect(text(page, '林美')).toBeVisible();

  // A skill that was typed but not yet added is saved too.
  await edit(page, 'Edit skills', { Skills: 'Intarsia' });
  await edit(page, 'Edit achievements', { Achievements: 'Guild medal\n\n <b>Zero waste</b> ' });
  await expect(text(page, '<b>Zero waste</b>')).toBeVisible();
  expect(await mei.call(profilesApi.get, { params: { id: mei.id } })).toMatchObject({
    name: '林美',
    niche: 'knitting',
    skills: ['Intarsia'],
    achievements: ['Guild medal', '<b>Zero waste</b>'],
  });
});

test('an experience entry is checked, added, edited and deleted', async ({ server, openApp }) => {
  const mei = await server.member('Mei Lin');
  const page = await openApp(mei, `/member/${mei.id}`);
  const job = { Title: 'Weaver', Organisation: 'Riverside Mill', 'Start date': '2020-03-01', 'End date': '2019-01-01' };
  await edit(page, 'Add experience', job);
  await expect(text(page, 'The end cannot be before the start')).toBeVisible();
  await field(page, 'End date').fill('');
  await button(page, 'Save').click();
  await expect(text(page, 'Mar 2020 – Present')).toBeVisible();

  await edit(page, 'Edit Weaver', { 'End date': '2022-06-30' });
  await expect(text(page, 'Mar 2020 – Jun 2022')).toBeVisible();

  await button(page, 'Edit Weaver').click();
  await field(page, 'Description').fill('An unsaved change');
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(text(page, 'Add where you have worked.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('contact details reach a connection, and go with the connection', async ({ server, openApp }) => {
  const [mei, ivan] = [await server.member('Mei Lin'), await server.member('Иван')];
  const { id } = await connect(mei, ivan);
  const own = await openApp(mei, `/member/${mei.id}`);
  await edit(own, 'Edit contact details', { Phone: '+351 252 000 000', Website: 'loom.example' });
  await expect(button(own, 'https://loom.example')).toBeVisible();

  const visitor = await openApp(ivan, `/member/${mei.id}`);
  await expect(button(visitor, '+351 252 000 000')).toBeVisible();
  await mei.call(connectionsApi.remove, { params: { id } });
  await expect(button(visitor, '+351 252 000 000')).toBeHidden();
});

test("one's own profile opens with no server, and a failed edit keeps its text", async ({ server, openApp }) => {
  const mei = await server.member('Mei Lin', { skills: ['Ikat'] });
  const page = await openApp(mei, `/member/${mei.id}`);
  await expect.poll(() => stored(page)).toContain('Ikat');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(text(page, 'Ikat')).toBeVisible();

  await edit(page, 'Edit achievements', { Achievements: 'Guild medal' });
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(field(page, 'Achievements')).toHaveValue('Guild medal');
});

test('deleting the account asks first, and leaves nothing on the device', async ({ server, openApp }) => {
  const mei = await server.member('Mei Lin');
  const page = await openApp(mei, '/settings');
  await expect.poll(() => stored(page)).toContain(`account:${mei.id}`);
  await button(page, 'Delete account').click();
  await button(page, 'Cancel').click();
  expect((await mei.attempt(accountsApi.current)).status).toBe(200);

  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Your account has been deleted')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain(mei.id);
  expect(await server.query.selectFrom('users').selectAll().execute()).toEqual([]);
});

test('a deletion whose answer is lost leaves nothing on the device either', async ({ server, openApp }) => {
  const mei = await server.member('Mei Lin');
  const page = await openApp(mei, '/settings');
  await expect.poll(() => stored(page)).toContain(`account:${mei.id}`);
  await page.route('**/api/account', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    await route.abort();
  });

  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => stored(page)).not.toContain(mei.id);
});

test('settings that did not load can be tried again', async ({ server, openApp }) => {
  const page = await openApp(await server.member('Mei Lin'));
  await page.route('**/api/notifications/settings', (route) => route.abort());
  await page.goto('/settings');
  await expect(button(page, 'Try again')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByRole('switch', { name: 'Invitations' })).toBeChecked();
});
