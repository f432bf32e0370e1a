import { randomUUID } from 'node:crypto';
import { accountsApi } from '@textile/contract';
import { expect, test } from 'vitest';
import { testServer, type TestServer } from '../support';
import type { Client } from '../support/client';
import { routesOf, STAFF } from './routes';

// These lists are written out, and not read from the contract, so that opening a route takes a second decision.
const OPEN = [
  'GET /about',
  'GET /health',
  'GET /media/{name}',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /auth/sign-in',
  'POST /auth/sign-up',
];
const BEFORE_ONBOARDING = [
  'DELETE /account',
  'GET /account',
  'POST /auth/password',
  'POST /auth/sign-out',
  'POST /media',
  'PUT /me/profile',
];
const FOR_EDITORS = [
  'GET /editor/news',
  'GET /editor/news/{id}',
  'POST /news',
  'POST /news/{id}/publish',
  'POST /news/{id}/unpublish',
  'PUT /news/{id}',
];
const FOR_MODERATORS = [
  'GET /moderation/queue',
  'POST /moderation/{targetType}/{targetId}/hide',
  'POST /moderation/{targetType}/{targetId}/restore',
];

/** Calls every route, and sorts their names by whether they gave that status. */
async function walk(server: TestServer, status: number, signIn: () => Client | Promise<Client>) {
  const [refused, admitted] = [[], []];
  let caller = await signIn();
  for (const { name, method, pathWith } of await routesOf(server)) {
    const answer = await caller.send(
      method,
      pathWith(() => randomUUID()),
    );
    (answer.status === status ? refused : admitted).push(name);
    if (['DELETE /account', 'POST /auth/sign-out'].includes(name)) caller = await signIn();
  }
  return { refused: refused.sort(), admitted: admitted.sort() };
}

test('no route is missing from the OpenAPI page, but that page and the CORS preflight', async () => {
  const server = await testServer();
  const served = server.running.app.printRoutes().match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g);
  expect(await routesOf(server)).toHaveLength(served.length - 1);
});

test('without a live token, only the open routes answer', async () => {
  const server = await testServer({ env: STAFF });
  const signedOut = await server.member('Editor', { email: STAFF.EDITORS });
  await signedOut.call(accountsApi.signOut);
  for (const caller of [server.client(), server.client('made-up'), signedOut])
    expect((await walk(server, 401, () => caller)).admitted).toEqual(OPEN);
});

test('an account that has not finished onboarding reaches only its own settings', async () => {
  const server = await testServer();
  const { admitted } = await walk(server, 403, () => server.signIn('new@mill.example'));
  expect(admitted).toEqual([...OPEN, ...BEFORE_ONBOARDING].sort());
});

test.each([
  ['a plain member', 'mei@mill.example', [...FOR_EDITORS, ...FOR_MODERATORS]],
  ['an editor', STAFF.EDITORS, FOR_MODERATORS],
  ['a moderator', STAFF.MODERATORS, FOR_EDITORS],
])('%s is refused exactly the staff routes of the roles they lack', async (_who, email, forbidden) => {
  const server = await testServer({ env: STAFF });
  const { refused } = await walk(server, 403, () => server.member('Someone', { email }));
  expect(refused).toEqual([...forbidden].sort());
});
