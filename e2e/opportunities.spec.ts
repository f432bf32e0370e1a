import { opportunitiesApi } from '@textile/contract';
import { applyTo, byId, postListing } from '../server/test/support/listings';
import { button, choice, DAY, expect, field, tab, test, text } from './support';

const titles = (page) => page.getByRole('link').getByRole('heading');
const DEADLINE = 'Deadline (optional)';

test('acceptance check 7: Opportunity matching', async ({ server, openApp }) => {
  const poster = await server.member('Inês Tear');
  const mei = await server.member('Mei Lin', { niche: 'dyeing_finishing', skills: ['colour matching'] });
  await postListing(poster, { title: 'Colourist', niche: 'dyeing_finishing', skills: ['Colour matching'] });
  await postListing(poster, { title: 'Newer spinning job', niche: 'spinning', country: 'IN', remote: true });

  const page = await openApp(mei);
  await tab(page, 'Opportunities').click();
  await expect(titles(page)).toHaveText(['Colourist', 'Newer spinning job']);
  await expect(text(page, 'Your skills: Colour matching')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Remote' }).click();
  await expect(titles(page)).toHaveText(['Newer spinning job']);
  await button(page, 'Kind').click();
  await choice(page, 'Project').click();
  await button(page, 'Clear filters').click();
  await button(page, 'Country').click();
  await field(page, 'Search').fill('portu');
  await choice(page, 'Portugal').click();
  await expect(titles(page)).toHaveText(['Colourist']);
});

test('acceptance check 8: Expired listing', async ({ server, openApp }) => {
  const [poster, mei] = [await server.member('Inês Tear'), await server.member('Mei Lin')];
  server.clock.freeze();
  const listing = await postListing(poster, { deadline: new Date(server.clock.now()).toISOString().slice(0, 10) });
  const page = await openApp(mei, `/opportunity/${listing.id}`);
  await button(page, 'Apply').click();
  await field(page, 'Message').fill('I tune rapier looms.');

  server.clock.advance(DAY);
  await button(page, 'Send application').click();
  await expect(text(page, 'This opportunity is no longer open')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('I tune rapier looms.');
  expect(await poster.all(opportunitiesApi.applicants, byId(listing))).toEqual([]);

  await page.goto(`/opportunity/${listing.id}`);
  await expect(text(page, 'This opportunity is no longer open')).toBeVisible();
  await expect(button(page, 'Apply')).toHaveCount(0);
});

test('a listing is posted, applied to, answered and closed', async ({ server, openApp }) => {
  const [poster, mei] = [await server.member('Inês Tear'), await server.member('Mei Lin', { skills: ['Dobby'] })];
  const mill = await openApp(poster, '/opportunities', { timezoneId: 'America/Los_Angeles' });
  await text(mill, 'No open opportunities yet').waitFor();
  await button(mill, 'Post opportunity').first().click();
  await field(mill, DEADLINE).fill('2020-01-01');
  await button(mill, 'Post').click();
  await expect(text(mill, 'This is required')).toHaveCount(2);
  await expect(text(mill, /already ended/)).toBeVisible();
  await field(mill, 'Title').fill('Loom tuner');
  await field(mill, 'Description').fill('Forty rapier looms.');
  await field(mill, DEADLINE).fill('2090-03-01');
  await button(mill, 'Post').click();
  await expect(text(mill, 'Deadline 1 Mar 2090, 15:59, your time')).toBeVisible();
  await button(mill, 'View applicants (0)').click();
  await expect(text(mill, 'No applicants yet')).toBeVisible();

  const phone = await openApp(mei, '/opportunities');
  await button(phone, 'Save Loom tuner').click();
  await choice(phone, 'Saved').click();
  await titles(phone).click();
  await button(phone, 'Apply').click();
  await field(phone, 'Message').fill('Ten years on rapiers.');
  await button(phone, 'Send application').click();
  await expect(text(phone, 'Your application')).toBeVisible();

  await button(mill, 'Attached profile: Mei Lin').click();
  await expect(text(mill, 'Dobby')).toBeVisible();
  await button(mill, 'Close').click();
  await expect(button(mill, 'Connect: Mei Lin')).toBeVisible();
  await button(mill, 'Shortlist: Mei Lin').click();
  await expect(text(phone, 'Shortlisted')).toBeVisible();
  await button(mill, 'Decline: Mei Lin').click();
  await button(mill, 'Decline').click();
  await expect(text(phone, 'Declined')).toBeVisible();

  await button(mill, 'Back').click();
  await button(mill, 'Close listing').click();
  await mill.getByRole('dialog').getByRole('button', { name: 'Close listing' }).click();
  await expect(text(mill, 'This opportunity is no longer open')).toBeVisible();
  await button(mill, 'Back').click();
  await expect(text(mill, 'No open opportunities yet')).toBeVisible();
  await choice(mill, 'My listings').click();
  await expect(text(mill, '1 applicant')).toBeVisible();
});

test('an application is withdrawn, and a failed save is taken back', async ({ server, openApp }) => {
  const [poster, mei] = [await server.member('Inês Tear'), await server.member('Mei Lin')];
  await applyTo(mei, await postListing(poster));
  const page = await openApp(mei, '/opportunities');
  await choice(page, 'My applications').click();
  await titles(page).click();
  await button(page, 'Withdraw application').click();
  await button(page, 'Withdraw').click();
  await expect(text(page, 'Withdrawn')).toBeVisible();
  await expect(button(page, 'Apply')).toHaveCount(0);

  await page.context().setOffline(true);
  await button(page, 'Save Loom tuner').click();
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(button(page, 'Save Loom tuner')).toBeVisible();
});

test('posting again after a lost answer makes no second listing unasked', async ({ server, openApp }) => {
  const poster = await server.member('Inês Tear');
  const page = await openApp(poster, '/opportunity/new');
  await field(page, 'Title').fill('Loom tuner');
  await field(page, 'Description').fill('Forty rapier looms.');
  await choice(page, 'Design').click();
  await button(page, /^Country/).click();
  await choice(page, 'Albania').click();
  await field(page, DEADLINE).pressSequentially('03');
  await button(page, 'Post').click();
  await expect(text(page, 'Enter a date as YYYY-MM-DD')).toBeVisible();
  await button(page, `Clear ${DEADLINE}`).click();

  server.inject({ call: 'POST /api/opportunities', effect: 'loseAnswer' });
  await button(page, 'Post').click();
  await expect(text(page, "You're offline")).toBeVisible();
  server.heal();
  await field(page, 'Title').fill('Senior loom tuner');
  await button(page, 'Post').click();
  await expect(text(page, /^Your earlier try was posted/)).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Senior loom tuner');
  expect(await poster.all(opportunitiesApi.posted)).toMatchObject([{ title: 'Loom tuner', deadline: null }]);
});
