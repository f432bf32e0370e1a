import { fileURLToPath } from 'node:url';
import { test as base, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { accountsApi } from '@textile/contract';
import { type StandIn, startStandIn } from '../../server/test/support/standIn';
import type { TestMember } from '../../server/test/support/testServer';

export { expect };
export { DAY, HOUR, MINUTE } from '../../server/src/adapters/clock';
export { connect, invite, PASSWORD } from '../../server/test/support/testServer';

export const webFolder = fileURLToPath(new URL('../../dist/web', import.meta.url));

interface Fixtures {
  /** The real server and web build. editor@mill.example and moderator@mill.example are staff. */
  server: StandIn;
  /** Opens the app on a phone of its own, signed in as the member if one is given. */
  openApp(member?: TestMember, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async server({}, use) {
    const env = {
      EDITORS: 'editor@mill.example',
      MODERATORS: 'moderator@mill.example',
      CONTACT_EMAIL: 'help@network.example',
    };
    const server = await startStandIn({ webFolder, env });
    await use(server);
    await server.close();
  },

  async openApp({ browser, server }, use) {
    const pages: Page[] = [];
    const crashes: string[] = [];
    await use(async (member, path = '/', options = {}) => {
      const session = member && { ...(await member.call(accountsApi.current)), token: member.token };
      const localStorage = session ? [{ name: 'session', value: JSON.stringify(session) }] : [];
      const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
      const page = await (await browser.newContext({ baseURL: server.url, storageState, ...options })).newPage();
      pages.push(page);
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      await page.goto(path);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(crashes).toEqual([]);
  },
});

// Screens behind the open one stay in the page, so these look only at what can be seen.
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const choice = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
