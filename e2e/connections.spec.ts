import type { Page } from '@playwright/test';
import { connectionsApi } from '@textile/contract';
import { button, choice, connect, DAY, expect, field, HOUR, invite, tab, test, text } from './support';
import { onboard, signUp } from './support/joining';

const row = (page: Page, name: string) => page.getByRole('link', { name });
const answer = (member, action, { id }) => member.call(connectionsApi[action], { params: { id } });

async function sendInvitation(page: Page, name: string, note?: string) {
  await button(page, `Connect: ${name}`).click();
  if (note) await field(page, 'Note (optional)').fill(note);
  await button(page, 'Send invitation').click();
}

/** Holds the matching calls until the returned function is called: before the server sees them, or just after. */
async function hold(page: Page, url: string, when: 'request' | 'answer') {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(url, async (route) => {
    if (when === 'request') await released;
    const response = await route.fetch();
    await released;
    await route.fulfill({ response });
  });
  return async () => {
    const answered = page.waitForResponse(url);
    release();
    await answered;
  };
}

test('acceptance check 5: Duplicate invitation', async ({ server, openApp }) => {
  const [ana, bo] = [await server.member('Ana'), await server.member('Bo')];
  const page = await openApp(ana, `/member/${bo.id}`);
  await sendInvitation(page, 'Bo');
  await expect(text(page, 'Your invitation')).toBeVisible();

  await button(page, 'Pending: Bo').click();
  await expect(text(page, 'Invitation already sent')).toBeVisible();
  expect(await server.query.selectFrom('connections').select('status').execute()).toEqual([{ status: 'pending' }]);
});

test('a declined member sees the date, and invites again 30 days later', async ({ server, openApp }) => {
  const time = Date.parse('2031-03-01T20:00:00Z');
  server.clock.freeze(time);
  const [ana, bo] = [await server.member('Ana'), await server.member('Bo')];
  const page = await openApp(ana, '/', { timezoneId: 'Asia/Tokyo' });
  await page.clock.install({ time });
  await page.goto(`/member/${bo.id}`);
  const boPage = await openApp(bo, '/network?show=invitations');
  await sendInvitation(page, 'Bo');
  await button(boPage, 'Decline: Ana').click();

  await expect(text(page, 'You can invite Bo again on 1 Apr 2031')).toBeVisible();
  await expect(button(page, 'Connect: Bo')).toBeHidden();

  server.clock.advance(30 * DAY);
  // The screen stays open and nothing is refetched, so only the passing of the date can bring Connect back.
  await page.clock.setSystemTime(time + 30 * DAY - HOUR);
  await page.clock.fastForward(HOUR);
  await sendInvitation(page, 'Bo');
  await expect(button(boPage, 'Accept: Ana')).toBeVisible();
});

test('an invitation arrives live with what the two share, and accepting connects both', async ({ server, openApp }) => {
  const ana = await server.member('Ana', { skills: ['Ikat', 'CAD'] });
  const bo = await server.member('Bo', { skills: ['ikat'] });
  const cem = await server.member('Cem');
  await connect(ana, cem);
  await connect(bo, cem);
  const [anaPage, boPage] = [await openApp(ana, `/member/${bo.id}`), await openApp(bo, '/network')];
  await expect(text(boPage, '1 connection')).toBeVisible();

  await button(anaPage, 'Connect: Bo').click();
  await field(anaPage, 'Note (optional)').fill('🧵'.repeat(301));
  await expect(text(anaPage, '301/300')).toBeVisible();
  await expect(text(anaPage, 'Use at most 300 characters')).toBeVisible();
  await field(anaPage, 'Note (optional)').fill('We met at <b>the fair</b>');
  await button(anaPage, 'Send invitation').click();

  await expect(tab(boPage, 'Network, 1 new')).toBeVisible();
  await choice(boPage, 'Invitations, 1 new').click();
  for (const words of [
    'We met at <b>the fair</b>',
    'Same niche: Weaving',
    'Shared skills: Ikat',
    '1 mutual connection',
  ])
    await expect(text(boPage, words)).toBeVisible();
  await button(boPage, 'Accept: Ana').click();
  await expect(text(boPage, 'No invitations waiting')).toBeVisible();
  await choice(boPage, 'Connections').click();
  await expect(row(boPage, 'Ana')).toBeVisible();

  await expect(button(anaPage, 'Message: Bo')).toBeEnabled();
  await expect(text(anaPage, /^Connected since/)).toBeVisible();
  await row(anaPage, '1 mutual connection').click();
  await expect(button(anaPage, 'Message: Cem')).toBeVisible();
});

test('a row goes at the tap, stays gone through a refetch, and returns if the call fails', async ({
  server,
  openApp,
}) => {
  const [ana, bo, cem] = [await server.member('Ana'), await server.member('Bo'), await server.member('Cem')];
  await invite(bo, ana);
  const page = await openApp(ana, '/network');
  const release = await hold(page, '**/accept', 'request');
  server.inject({ call: 'POST /api/connections/', effect: 'fail' });

  await button(page, 'Accept: Bo').click();
  await expect(choice(page, 'Incoming (0)')).toBeVisible();
  await invite(cem, ana);
  await expect(row(page, 'Cem')).toBeVisible();
  await expect(row(page, 'Bo')).toBeHidden();

  await release();
  await expect(text(page, /^Something went wrong/)).toBeVisible();
  await expect(button(page, 'Accept: Bo')).toBeVisible();
  await expect(choice(page, 'Incoming (2)')).toBeVisible();
});

test('accepting an invitation that was just withdrawn says so', async ({ server, openApp }) => {
  const [ana, bo] = [await server.member('Ana'), await server.member('Bo')];
  const invitation = await invite(bo, ana);
  const page = await openApp(ana, `/member/${bo.id}`);
  const release = await hold(page, '**/accept', 'request');
  await button(page, 'Accept: Bo').click();
  await expect(button(page, 'Message: Bo')).toBeVisible();
  await answer(bo, 'withdraw', invitation);
  await release();
  await expect(text(page, 'This invitation was withdrawn')).toBeVisible();
  await expect(button(page, 'Connect: Bo')).toBeVisible();
});

test('the slower of two who invite each other is offered Accept', async ({ server, openApp }) => {
  const [ana, bo] = [await server.member('Ana'), await server.member('Bo')];
  const page = await openApp(ana, `/member/${bo.id}`);
  const release = await hold(page, '**/api/connections', 'request');
  await sendInvitation(page, 'Bo');
  await invite(bo, ana);
  await release();
  await expect(text(page, 'Bo has already invited you. Tap Accept to connect')).toBeVisible();
  await expect(button(page, 'Accept: Bo')).toBeVisible();
});

test('a slow answer does not undo the acceptance that overtook it', async ({ server, openApp }) => {
  const [ana, bo] = [await server.member('Ana'), await server.member('Bo')];
  const page = await openApp(ana, `/member/${bo.id}`);
  await expect(button(page, 'Connect: Bo')).toBeVisible();
  const release = await hold(page, '**/api/connections', 'answer');
  await sendInvitation(page, 'Bo');
  await expect.poll(() => bo.all(connectionsApi.invitations)).toHaveLength(1);
  await answer(bo, 'accept', (await bo.all(connectionsApi.invitations))[0]);
  await expect(button(page, 'Add private note')).toBeVisible();

  // No refetch can put it right.
  server.inject({ call: 'GET /api/members', effect: 'fail' });
  await release();
  await expect(button(page, 'Message: Bo')).toBeEnabled();
});

test('offline, an invitation is refused with a toast, and its note survives a restart', async ({ server, openApp }) => {
  const [ana, bo] = [await server.member('Ana'), await server.member('Bo')];
  const page = await openApp(ana, `/member/${bo.id}`);
  await expect(button(page, 'Connect: Bo')).toBeVisible();
  await page.context().setOffline(true);
  await sendInvitation(page, 'Bo', 'From the fair');
  await expect(text(page, "You're offline").first()).toBeVisible();
  await expect(field(page, 'Note (optional)')).toHaveValue('From the fair');

  await page.context().setOffline(false);
  await page.reload();
  await sendInvitation(page, 'Bo');
  await expect.poll(() => bo.all(connectionsApi.invitations)).toMatchObject([{ note: 'From the fair' }]);
});

test('connections are sorted, noted, searched, caught up with and removed', async ({ server, openApp }) => {
  const ana = await server.member('Ana');
  await connect(await server.member('Ståle'), ana);
  server.clock.advance(61 * DAY);
  await connect(await server.member('Zoë'), ana);
  await server.member('Denim Dan');
  const page = await openApp(ana, '/network');
  const names = page.getByRole('link', { name: 'Fictional member' });
  await expect(names).toContainText(['Zoë', 'Ståle']);
  await expect(button(page, /^Catch up with/)).toContainText(['Ståle']);
  await button(page, 'Sort: Newest').click();
  await button(page, 'Longest out of touch').click();
  await expect(names).toContainText(['Ståle', 'Zoë']);

  await button(page, 'Options for Zoë').click();
  await button(page, 'Add private note').click();
  await field(page, 'Private note').fill('Denim buyer');
  await button(page, 'Save').click();
  await field(page, 'Search your connections').fill('DENIM');
  await expect(names).toHaveCount(1);

  await button(page, 'Options for Zoë').click();
  await expect(button(page, 'Edit private note')).toBeVisible();
  await button(page, 'Remove connection').click();
  await expect(text(page, /Your conversation becomes read-only/)).toBeVisible();
  await button(page, 'Remove connection').click();
  await expect(text(page, 'No connection matches that')).toBeVisible();
  await button(page, 'Search all members for “DENIM”').click();
  await expect(button(page, 'Connect: Denim Dan')).toBeVisible();
});

test('a sent invitation is withdrawn, a sender is blocked, and Settings unblocks', async ({ server, openApp }) => {
  const [ana, bo, cem] = [await server.member('Ana'), await server.member('Bo'), await server.member('Cem')];
  await invite(ana, bo);
  await invite(cem, ana);
  const page = await openApp(ana, '/network');
  await button(page, 'Options for Cem').click();
  await button(page, 'Block').click();
  await expect(text(page, 'Block Cem?')).toBeVisible();
  await button(page, 'Block').click();
  await expect(text(page, 'Cem is blocked')).toBeVisible();

  await choice(page, 'Sent (1)').click();
  await button(page, 'Withdraw: Bo').click();
  await expect(text(page, 'No sent invitations')).toBeVisible();
  await expect.poll(() => bo.all(connectionsApi.invitations)).toEqual([]);

  await page.goto('/settings/blocked');
  await button(page, 'Unblock: Cem').click();
  await button(page, 'Unblock').click();
  await expect(text(page, 'Cem is unblocked')).toBeVisible();
  await expect(text(page, 'You have blocked nobody')).toBeVisible();
});

test("a shared profile link survives the receiver's sign-up", async ({ server, openApp }) => {
  const ana = await server.member('Ana');
  const page = await openApp(ana, '/network?show=connections', { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, 'Share my profile link').click();
  await expect(text(page, 'Link copied')).toBeVisible();

  const visitor = await openApp(undefined, await page.evaluate(() => navigator.clipboard.readText()));
  await signUp(visitor, server, 'mei@mill.example');
  await onboard(visitor, { name: 'Mei Lin' });
  await sendInvitation(visitor, 'Ana');
  await expect(tab(page, 'Network, 1 new')).toBeVisible();
});

test('a double tap answers one invitation, and not the next that moves under the thumb', async ({
  server,
  openApp,
}) => {
  const ana = await server.member('Ana');
  for (const name of ['Bo', 'Cy', 'Di']) await invite(await server.member(name), ana);
  const page = await openApp(ana, '/network?show=invitations');

  await button(page, 'Decline: Di').dblclick({ delay: 60 });
  await expect(text(page, 'Invitation declined')).toBeVisible();
  await button(page, 'Accept: Cy').click();
  await expect.poll(() => ana.call(connectionsApi.counts)).toEqual({ connections: 1, incoming: 1, sent: 0 });
});
