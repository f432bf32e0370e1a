import type { Page } from '@playwright/test';
import { chatApi } from '@textile/contract';
import { button, choice, connect, DAY, expect, field, PASSWORD, tab, test, text } from './support';
import { signIn } from './support/joining';

const input = (page: Page) => field(page, 'Write a message');
const row = (page: Page, name: string) => page.getByRole('link', { name: new RegExp(`^${name},`) });
const bubble = (page: Page, body: string) => page.getByTestId('message').getByText(body, { exact: true });
const readOnlyLine = (page: Page) => text(page, 'You are no longer connected, so this conversation is read-only');

/** Presses Send until the socket is up and takes the text. */
async function say(page: Page, body: string) {
  await input(page).fill(body);
  await expect(async () => {
    await button(page, 'Send').click({ timeout: 1000 });
    await expect(input(page)).toHaveValue('', { timeout: 1000 });
  }).toPass();
}

async function pair(server, messages = 0) {
  const mei = await server.member('Mei Lin', { password: PASSWORD });
  const ivan = await server.member('Иван Петров');
  const { conversationId } = await connect(ivan, mei, 'We met at the yarn fair');
  const socket = await ivan.openSocket();
  const ivanSays = (body: string) => socket.emitWithAck('message:send', { conversationId, body, clientId: body });
  await Promise.all(Array.from({ length: messages }, (_, index) => ivanSays(`Lot ${index + 1}`)));
  return { mei, ivan, ivanSays, thread: `/conversation/${conversationId}` };
}

test('acceptance check 4: Connecting', async ({ server, openApp }) => {
  const [a, b] = [await server.member('Mei Lin'), await server.member('Иван Петров')];
  const [mei, ivan] = [await openApp(a), await openApp(b)];
  for (const page of [mei, ivan]) await tab(page, 'Network').click();

  await choice(mei, 'Suggestions').click();
  await button(mei, 'Connect: Иван Петров').click();
  await button(mei, 'Send invitation').click();
  await choice(ivan, /^Invitations/).click();
  await button(ivan, 'Accept: Mei Lin').click();

  for (const [page, other] of [
    [mei, b.name],
    [ivan, a.name],
  ] as const) {
    await choice(page, 'Connections').click();
    await expect(row(page, other)).toBeVisible();
    await tab(page, 'Messages').click();
    await page.getByRole('link', { name: /Say hello/ }).click();
  }
  await say(mei, 'Hello from Porto');
  await expect(bubble(ivan, 'Hello from Porto')).toBeVisible();
  await say(ivan, 'Привет');
  await expect(bubble(mei, 'Привет')).toBeVisible();
});

test('two members chat: live, unread, offline and back, removed and connected again', async ({ server, openApp }) => {
  const { mei: a, ivan: b, thread } = await pair(server);
  const [mei, ivan] = [await openApp(a, '/messages'), await openApp(b, thread)];
  await expect(text(ivan, 'We met at the yarn fair')).toBeVisible();

  await say(ivan, 'One');
  await say(ivan, 'Two');
  await expect(ivan.getByRole('img', { name: 'Sent', exact: true })).toHaveCount(2);
  await expect(tab(mei, 'Messages')).toHaveAccessibleName('Messages, 2 new');
  await choice(mei, /^Unread/).click();
  await mei.getByRole('link', { name: /^Иван Петров, [\d:]+, Two, 2 new$/ }).click();
  await expect(text(mei, 'New messages')).toBeVisible();
  await expect.poll(() => a.call(chatApi.unread)).toEqual({ total: 0 });

  await mei.context().setOffline(true);
  await expect(text(mei, "You're offline. Showing what was saved.")).toBeVisible();
  await input(mei).fill('Four');
  await button(mei, 'Send').click();
  await expect(text(mei, "You're offline")).toBeVisible();
  await expect(input(mei)).toHaveValue('Four');
  await say(ivan, 'Three');
  await mei.context().setOffline(false);
  await expect(bubble(mei, 'Three')).toBeVisible();
  await say(mei, 'Four');
  // The list is inverted, so the page holds the newest first.
  for (const page of [mei, ivan]) await expect(page.getByTestId('message')).toHaveText(['Four', 'Three', 'Two', 'One']);

  await button(mei, 'More options').click();
  await button(mei, 'Remove connection').click();
  await expect(text(mei, 'Remove Иван Петров?')).toBeVisible();
  await button(mei, 'Remove connection').click();
  for (const page of [mei, ivan]) {
    await expect(readOnlyLine(page)).toBeVisible();
    await expect(input(page)).toHaveCount(0);
  }

  await button(ivan, 'Connect: Mei Lin').click();
  await button(ivan, 'Send invitation').click();
  await button(mei, 'Accept: Иван Петров').click();
  await say(ivan, 'Five');
  await expect(mei.getByTestId('message')).toHaveText(['Five', 'Four', 'Three', 'Two', 'One']);
  await button(mei, 'Back').click();
  await expect(text(mei, "You're all caught up")).toBeVisible();
  await expect(tab(mei, 'Messages')).toHaveAccessibleName('Messages');
});

test('an unacknowledged message shows as sending, then as not sent, and goes after a restart', async ({
  server,
  openApp,
}) => {
  const { mei, ivan, thread } = await pair(server);
  const page = await openApp(mei, thread);
  let isSwallowing = true;
  await page.routeWebSocket(/socket\.io/, (line) => {
    const upstream = line.connectToServer();
    line.onMessage((packet) => (isSwallowing && packet.includes('message:send')) || upstream.send(packet));
  });
  await page.reload();

  await say(page, 'On a weak line');
  await expect(page.getByRole('img', { name: 'Sending' })).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Not sent. Try again').click();
  await expect(text(page, "You're offline")).toBeVisible();

  await page.goto('about:blank');
  isSwallowing = false;
  await page.context().setOffline(false);
  await page.goto(thread);
  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  await expect(page.getByTestId('message')).toHaveText(['On a weak line']);
  expect(await ivan.call(chatApi.unread)).toEqual({ total: 1 });
});

test('a long thread loads as one scrolls up, and keeps few rows mounted', async ({ server, openApp }) => {
  const { mei, thread } = await pair(server, 260);
  const page = await openApp(mei, thread);
  await expect(bubble(page, 'Lot 260')).toBeInViewport();
  await expect(async () => {
    await page.getByTestId('thread').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(text(page, 'We met at the yarn fair')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect(text(page, 'New messages')).toBeVisible();
  await expect.poll(() => page.getByTestId('message').count()).toBeLessThan(150);
  await button(page, 'Go to the newest message').click();
  await expect(bubble(page, 'Lot 260')).toBeInViewport();
});

test('a new chat starts from a connection, and a block leaves no way to connect', async ({ server, openApp }) => {
  const { mei } = await pair(server);
  await connect(mei, await server.member('Ståle Berg'));
  const page = await openApp(mei, '/messages');
  await field(page, 'Search by name').fill('ИВАН');
  await expect(row(page, 'Иван Петров')).toBeVisible();
  await expect(row(page, 'Ståle Berg')).toHaveCount(0);

  await button(page, 'New chat').click();
  await field(page, 'Search your connections').fill('stale');
  await row(page, 'Ståle Berg').click();
  await input(page).fill('x'.repeat(4001));
  await button(page, 'Send').click();
  await expect(text(page, 'Use at most 4000 characters')).toBeVisible();

  await button(page, 'More options').click();
  await button(page, 'Block').click();
  await expect(text(page, 'Block Ståle Berg?')).toBeVisible();
  await button(page, 'Block').click();
  await expect(text(page, /^You blocked Ståle Berg/)).toBeVisible();
  await expect(button(page, /^Connect/)).toHaveCount(0);
});

test('the session expires while the socket is down: the text waits for the new one', async ({ server, openApp }) => {
  const { mei, thread } = await pair(server, 1);
  const page = await openApp(mei, thread);
  await expect.poll(() => mei.call(chatApi.unread)).toEqual({ total: 0 });
  await page.context().setOffline(true);
  await input(page).fill('Half written');
  server.clock.advance(91 * DAY);
  await page.context().setOffline(false);

  await signIn(page, mei.email);
  await tab(page, 'Messages').click();
  await page.getByRole('link', { name: 'Draft: Half written' }).click();
  await expect(input(page)).toHaveValue('Half written');
  await say(page, 'Half written');
  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
});
