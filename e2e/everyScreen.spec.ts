import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import { chatApi, newsApi, opportunitiesApi, postsApi } from '@textile/contract';
import { fillDemo } from '../demo/fill';
import { startStandIn } from '../server/test/support/standIn';
import { test as base, expect, HOUR, webFolder } from './support';

const axeSource = createRequire(import.meta.url)('axe-core').source;

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async server({}, use) {
    const staff = 'editor@demo.example';
    const server = await startStandIn({ webFolder, env: { EDITORS: staff, MODERATORS: staff, CONTACT_EMAIL: staff } });
    await use(server);
    await server.close();
  },
});

/** Each route of the app, by who visits it, with the demo's ids filled in. */
async function itinerary(server) {
  const hoursAgo = (hours) => server.clock.advance(Date.now() - server.clock.now() - Math.round(hours * HOUR));
  const actors = await fillDemo({ ...server, hoursAgo });
  const [mei, editor] = [server.client(actors.mei.token), server.client(actors.editor.token)];
  const threads = await mei.all(chatApi.conversations);
  const post = (await mei.all(postsApi.feed)).find(({ type }) => type === 'article').id;
  const [own] = await mei.all(opportunitiesApi.posted);
  const listing = (await mei.all(opportunitiesApi.forYou)).find(({ id }) => id !== own.id).id;
  const [news] = await mei.all(newsApi.list);
  return [
    [undefined, ['/welcome', '/sign-in', '/sign-up', '/code', '/recover']],
    [await server.signIn('new@mill.example'), ['/onboarding']],
    [
      mei,
      [
        '/',
        '/network?show=connections',
        '/network?show=invitations',
        '/network?show=suggestions',
        '/messages',
        '/opportunities',
        '/news',
        '/notifications',
        '/search',
        '/find-contacts',
        `/conversation/${threads[1].id}`,
        '/conversation/new',
        `/member/${actors.mei.id}`,
        `/member/${actors.elif.id}`,
        `/member/${actors.maria.id}`,
        `/mutual-connections/${actors.priya.id}`,
        '/profile/edit',
        '/profile/skills',
        '/profile/experience',
        '/profile/achievements',
        '/profile/contact',
        '/compose',
        `/post/${post}`,
        `/post/${post}/edit`,
        `/opportunity/${listing}`,
        `/opportunity/${listing}/apply`,
        `/opportunity/${own.id}/applicants`,
        '/opportunity/new',
        `/news/${news.id}`,
        `/news/${news.id}/source`,
        '/settings',
        '/settings/password',
        '/settings/blocked',
        '/nowhere',
      ],
    ],
    [editor, ['/editor', '/editor/new', `/editor/${news.id}`, '/moderation']],
  ] as const;
}

async function seriousFaults(page: Page) {
  await page.evaluate(axeSource);
  const { violations } = await page.evaluate(() => window['axe'].run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

for (const [colorScheme, width, height] of [
  ['light', 390, 844],
  ['dark', 320, 640],
] as const) {
  test(`axe finds nothing serious on any screen, ${colorScheme} at ${width} px`, async ({ server, openApp }, info) => {
    test.setTimeout(600_000);
    const visited: string[] = [];
    for (const [member, paths] of await itinerary(server)) {
      const page = await openApp(member, paths[0], { colorScheme, viewport: { width, height } });
      for (const path of paths) {
        await page.goto(path, { waitUntil: 'networkidle' });
        await expect(page.getByRole('button').first()).toBeVisible();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        visited.push(path.replace(/[\da-f-]{36}/, '[id]').replace(/\?.*/, ''));
        await page.screenshot({ path: info.outputPath(`${String(visited.length).padStart(2, '0')}.png`) });
        expect.soft(await seriousFaults(page), path).toEqual([]);
      }
    }

    const routes = readdirSync('mobile/app', { recursive: true, encoding: 'utf8' })
      .filter((file) => /\/[^_+/][^/]*\.tsx$/.test(file))
      .map((file) => `/${file.replace(/\(\w+\)\/|\/?(index)?\.tsx$/g, '')}`);
    // The code screen opens only from the screens before it, and is built of their parts.
    expect(routes.filter((route) => !visited.includes(route))).toEqual(['/verify']);
  });
}
