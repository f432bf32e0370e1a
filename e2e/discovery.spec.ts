import { discoveryApi } from '@textile/contract';
import { button, choice, connect, expect, field, test, text } from './support';

const SUGGESTIONS = '/network?show=suggestions';
const people = (page) => page.getByRole('link').filter({ visible: true });
const suggested = async (member) => (await member.all(discoveryApi.suggestions)).map((one) => one.member.name);

test('a card gives its reasons, and keeps its place through Connect, Dismiss and Undo', async ({ server, openApp }) => {
  const mei = await server.member('Mei Lin', { niche: 'dyeing_finishing', skills: ['Colour matching'] });
  const ivan = await server.member('Иван', { niche: 'dyeing_finishing', skills: ['color-matching', 'Ikat'] });
  await server.member('Ståle', { niche: 'dyeing_finishing' });
  const friend = await server.member('Friend');
  await connect(mei, friend);
  await connect(ivan, friend);

  const page = await openApp(mei, SUGGESTIONS);
  await expect(people(page)).toHaveText([/Иван/, /Ståle/]);
  await expect(text(page, /Same niche/)).toHaveCount(2);
  await expect(text(page, /color-matching/)).toBeVisible();
  await expect(text(page, /1 mutual connection/)).toBeVisible();

  await button(page, 'Connect: Иван').click();
  await button(page, 'Send invitation').click();
  await expect(button(page, 'Pending: Иван')).toBeVisible();
  await expect.poll(() => suggested(mei)).toEqual(['Ståle']);

  await button(page, 'Dismiss Ståle').click();
  await expect(people(page)).toHaveText([/Иван/]);
  await expect.poll(() => suggested(mei)).toEqual([]);
  await button(page, 'Undo dismissing Ståle').click();
  await expect.poll(() => suggested(mei)).toEqual(['Ståle']);
  await expect(people(page)).toHaveText([/Иван/, /Ståle/]);
});

test('a dismissal that fails says so, and brings the card back', async ({ server, openApp }) => {
  const mei = await server.member('Mei Lin');
  await server.member('Ståle');
  server.inject({ call: 'PUT /api/suggestions', effect: 'drop' });
  const page = await openApp(mei, SUGGESTIONS);
  await button(page, 'Dismiss Ståle').click();
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(button(page, 'Connect: Ståle')).toBeVisible();
});

test('with no suggestions, the way leads to Find contacts, search and sharing', async ({ server, openApp }) => {
  const page = await openApp(await server.member('Mei Lin'), SUGGESTIONS);
  await expect(text(page, 'No suggestions just now')).toBeVisible();
  await expect(button(page, /^Share/)).toBeVisible();
  await button(page, 'Find contacts').click();
  await expect(text(page, 'This needs the phone app')).toBeVisible();
  await button(page, 'Search members').click();
  await expect(page).toHaveURL(/\/search/);
  expect(server.calls().filter(({ call }) => call.includes('/api/contacts'))).toEqual([]);
});

test('a slow answer never replaces a newer one', async ({ server, openApp }) => {
  const mei = await server.member('Mei Lin');
  await Promise.all(['Ståle', 'Işık'].map((name) => server.member(name)));
  const page = await openApp(mei, '/search');
  const held = [];
  await page.route('**/api/members?*q=stale*', (route) => void held.push(route));

  await page.getByRole('searchbox').fill('stale');
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await page.getByRole('searchbox').fill('isik');
  await expect(people(page)).toHaveText([/Işık/]);

  const late = await mei.call(discoveryApi.search, { query: { q: 'stale' } });
  for (const route of held) await route.fulfill({ json: late });
  await button(page, 'Connect: Işık').click();
  await button(page, 'Send invitation').click();
  await expect(button(page, 'Pending: Işık')).toBeVisible();
  await expect(people(page)).toHaveText([/Işık/]);
});

test('niche, country and any typed skill narrow a search', async ({ server, openApp }) => {
  const mei = await server.member('Mei Lin');
  await server.member('Ana', { niche: 'design', country: 'BR' });
  await server.member('Anil', { niche: 'design', country: 'IN', skills: ['Block printing'] });
  await server.member('Anjali', { niche: 'design', country: 'IN' });
  await server.member('Anton', { niche: 'spinning', country: 'IN' });
  const page = await openApp(mei, '/search?q=an');
  await expect(people(page)).toHaveCount(4);

  await button(page, 'Niche').click();
  await choice(page, 'Design').click();
  await expect(people(page)).toHaveText([/Ana/, /Anil/, /Anjali/]);
  await button(page, 'Country').click();
  await field(page, 'Search').fill('atlantis');
  await expect(text(page, 'Nothing matches that')).toBeVisible();
  await field(page, 'Search').fill('india');
  await choice(page, 'India').click();
  await expect(people(page)).toHaveText([/Anil/, /Anjali/]);
  await button(page, 'Skill').click();
  await field(page, 'Search').fill('BLOCK-printing');
  await choice(page, /BLOCK-printing/).click();
  await expect(people(page)).toHaveText([/Anil/]);
  await expect(button(page, 'Skill: BLOCK-printing')).toBeVisible();
});

test('Settings stops a member being found, and clears their hashes', async ({ server, openApp }) => {
  const mei = await server.member('Mei Lin');
  await mei.call(discoveryApi.matchContacts, { body: { hashes: ['a'.repeat(64), 'b'.repeat(64)] } });
  const page = await openApp(mei, '/settings');
  await expect(text(page, '2 stored')).toBeVisible();
  await page.getByRole('switch', { name: 'Let others find me' }).click();
  await button(page, 'Clear uploaded hashes').click();
  await expect(text(page, 'None stored')).toBeVisible();
  await expect.poll(() => mei.call(discoveryApi.contactSettings)).toEqual({ findable: false, storedHashes: 0 });
  await expect(page.getByRole('switch', { name: 'Let others find me' })).not.toBeChecked();
});
