import { accountsApi, connectionsApi, moderationApi, opportunitiesApi as api } from '@textile/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { refusal, SECOND, type TestServer, testServer } from './support';
import { applyTo, byId, listingBody, postListing } from './support/listings';

async function setUp(options?) {
  const server = await testServer(options);
  return { server, poster: await server.member('Inês Tear'), mei: await server.member('王小梅') };
}

const idsIn = async (member, list) => (await member.all(list)).map(({ id }) => id);

function setHidden(server: TestServer, id: string, hidden: boolean) {
  const { ctx } = server.running;
  const { opportunity } = ctx.features.find((feature) => feature.reportable?.opportunity).reportable;
  return ctx.db.transact((tx) => opportunity.setHidden(ctx, tx, id, hidden));
}

describe('posting', () => {
  test('cleans up what was typed', async () => {
    const { poster } = await setUp();
    const skills = ['Colour Matching, color-matching', ' 染色 '];
    expect(
      await postListing(poster, { title: '  Loom   tuner ', country: ' tr', location: ' ', skills }),
    ).toMatchObject({
      posterId: poster.id,
      title: 'Loom tuner',
      country: 'TR',
      location: null,
      deadline: null,
      skills: ['Colour Matching', '染色'],
      status: 'open',
      applicantCount: 0,
    });
  });

  test('refuses bad input, and names the field', async () => {
    const { poster } = await setUp();
    const mistakes = [
      { title: ' ' },
      { description: '🧵'.repeat(4001) },
      { skills: Array.from({ length: 16 }, (_, n) => `skill ${n}`) },
      { deadline: '2031-02-30' },
      { deadline: '2031-02-03T10:00:00Z' },
      { country: 'Portugal' },
      { kind: 'gig' },
    ];
    for (const mistake of mistakes) {
      expect(await poster.send('POST', '/opportunities', { ...listingBody(), ...mistake })).toMatchObject(
        refusal(400, 'invalid', { field: Object.keys(mistake)[0] }),
      );
    }
    expect(await idsIn(poster, api.posted)).toEqual([]);
    expect((await postListing(poster, { description: '🧵'.repeat(4000) })).status).toBe('open');
  });

  test('one localId makes one listing, also when sent twice at once', async () => {
    const { poster, mei } = await setUp();
    const body = listingBody({ localId: 'draft-1' });
    const answers = await Promise.all([1, 2, 3].map(() => poster.attempt(api.post, { body })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect([...new Set(answers.map((answer) => answer.body.id))]).toEqual(await idsIn(poster, api.posted));
    expect((await mei.attempt(api.post, { body })).status).toBe(201);
  });

  test('is limited to 100 a day, and a repeat still gets its answer', async () => {
    const { poster, mei } = await setUp({ env: { RATE_LIMITS: 'on' } });
    await Promise.all(Array.from({ length: 100 }, (_, n) => postListing(poster, { localId: `draft-${n}` })));
    expect(await poster.attempt(api.post, { body: listingBody() })).toMatchObject(refusal(429, 'rate_limited'));
    expect((await poster.attempt(api.post, { body: listingBody({ localId: 'draft-7' }) })).status).toBe(200);
    expect((await postListing(mei)).status).toBe('open');
  });
});

describe('the deadline', () => {
  test.each([
    ['Pacific/Kiritimati', -840],
    ['America/Los_Angeles', 480],
  ])('ends at midnight UTC, with the server in %s', async (zone, offset) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => void vi.unstubAllEnvs());
    // Los Angeles changes its clocks on this deadline day.
    const midnight = Date.parse('2031-03-10T00:00:00Z');
    expect(new Date('2031-03-09T00:00:00Z').getTimezoneOffset()).toBe(offset);

    const server = await testServer();
    server.clock.freeze(midnight - SECOND);
    const [poster, early, late] = [
      await server.member('Inês'),
      await server.member('Mei'),
      await server.member('Omar'),
    ];
    const listing = await postListing(poster, { deadline: '2031-03-09', skills: ['Jacquard'] });
    await server.running.sweep();
    expect(listing).toMatchObject({ status: 'open', deadline: '2031-03-09' });
    expect(await idsIn(late, api.forYou)).toEqual([listing.id]);
    expect((await applyTo(early, listing)).status).toBe(201);

    for (const now of [midnight, midnight + SECOND]) {
      server.clock.freeze(now);
      expect((await late.call(api.get, byId(listing))).status).toBe('expired');
      expect(await idsIn(late, api.forYou)).toEqual([]);
      expect(await applyTo(late, listing)).toMatchObject(
        refusal(409, 'opportunity_closed', { message: 'This opportunity is no longer open' }),
      );
    }

    await server.running.sweep();
    expect(await server.query.selectFrom('opportunity_skills').selectAll().execute()).toEqual([]);
    expect(await early.all(api.applied)).toMatchObject([{ id: listing.id, status: 'expired' }]);
  });

  test('a listing posted after its deadline is expired from the start', async () => {
    const { poster, mei } = await setUp();
    expect((await postListing(poster, { deadline: '2020-01-01' })).status).toBe('expired');
    expect(await idsIn(mei, api.forYou)).toEqual([]);
  });
});

test('only the poster closes a listing, and closing again changes nothing', async () => {
  const { poster, mei } = await setUp();
  const listing = await postListing(poster);
  expect(await mei.attempt(api.close, byId(listing))).toMatchObject(refusal(403, 'forbidden'));

  const closed = await poster.call(api.close, byId(listing));
  expect(closed.status).toBe('closed');
  expect(await poster.call(api.close, byId(listing))).toEqual(closed);
  expect(await idsIn(mei, api.forYou)).toEqual([]);
  expect(await applyTo(mei, listing)).toMatchObject(refusal(409, 'opportunity_closed'));
});

test('Saved pages by time of saving, keeps closed listings and belongs to one member', async () => {
  const { server, poster, mei } = await setUp();
  const [a, b, c] = [await postListing(poster), await postListing(poster), await postListing(poster)];
  for (const listing of [b, c, a, b]) {
    server.clock.advance(SECOND);
    await mei.call(api.save, byId(listing));
  }
  await poster.call(api.close, byId(c));
  expect(await mei.all(api.saved, { query: { limit: 1 } })).toMatchObject([
    { id: a.id, saved: true },
    { id: c.id, status: 'closed' },
    { id: b.id },
  ]);
  expect(await idsIn(poster, api.saved)).toEqual([]);
  expect((await poster.call(api.get, byId(a))).saved).toBe(false);

  await mei.call(api.unsave, byId(a));
  await mei.call(api.unsave, byId(a));
  expect(await idsIn(mei, api.saved)).toEqual([c.id, b.id]);
});

describe('what a member may not see', () => {
  async function involved() {
    const { server, poster } = await setUp();
    const mei = await server.member('Mei', { skills: ['Jacquard'] });
    const listing = await postListing(poster, { skills: ['Jacquard'] });
    await mei.call(api.save, byId(listing));
    return { server, poster, mei, listing, application: (await applyTo(mei, listing)).body };
  }

  async function expectGone(member, listing) {
    for (const list of [api.forYou, api.saved, api.applied]) expect(await idsIn(member, list)).toEqual([]);
    for (const endpoint of [api.get, api.save, api.close, api.applicants])
      expect(await member.attempt(endpoint, byId(listing))).toMatchObject(refusal(404, 'not_found'));
    expect(await applyTo(member, listing)).toMatchObject(refusal(404, 'not_found'));
  }

  test.each(['poster', 'applicant'])('a block by the %s hides the listing and the application', async (side) => {
    const { poster, mei, listing, application } = await involved();
    const [blocker, blocked] = side === 'poster' ? [poster, mei] : [mei, poster];
    await blocker.call(connectionsApi.block, { params: { memberId: blocked.id } });

    await expectGone(mei, listing);
    expect(await poster.all(api.applicants, byId(listing))).toEqual([]);
    expect((await poster.call(api.get, byId(listing))).applicantCount).toBe(0);
    expect(await poster.attempt(api.shortlist, byId(application))).toMatchObject(refusal(404, 'not_found'));

    await blocker.call(connectionsApi.unblock, { params: { memberId: blocked.id } });
    expect(await idsIn(mei, api.applied)).toEqual([listing.id]);
  });

  test('a hidden listing is left to its poster, until it is restored', async () => {
    const { server, poster, mei, listing } = await involved();
    await setHidden(server, listing.id, true);
    await expectGone(mei, listing);
    expect(await server.query.selectFrom('notifications').selectAll().where('userId', '=', mei.id).execute()).toEqual(
      [],
    );
    expect(await poster.all(api.posted)).toMatchObject([{ status: 'hidden' }]);
    expect(await idsIn(poster, api.forYou)).toEqual([]);

    const newer = await postListing(poster);
    await setHidden(server, listing.id, false);
    await setHidden(server, listing.id, false);
    expect(await idsIn(mei, api.forYou)).toEqual([listing.id, newer.id]);
  });

  test('three reports hide a listing, and the moderator sees all of its text', async () => {
    const { server, poster, mei } = await setUp({ env: { MODERATORS: 'moderator@mill.example' } });
    const moderator = await server.member('Omar', { email: 'moderator@mill.example' });
    const listing = await postListing(poster, { location: 'Pay a fee first' });
    const params = { targetType: 'opportunity', targetId: listing.id } as const;
    for (const reporter of [mei, await server.member('Ada'), await server.member('Bela')])
      await reporter.call(moderationApi.report, { body: { ...params, reason: 'misleading' } });

    await expectGone(mei, listing);
    expect(await moderator.all(moderationApi.queue)).toMatchObject([
      { ...params, text: expect.stringContaining('Pay a fee first') },
    ]);
    await moderator.call(moderationApi.restore, { params });
    expect(await idsIn(mei, api.forYou)).toEqual([listing.id]);
  });

  test('a deleted account takes its applications and its listings along', async () => {
    const { server, poster, mei, listing } = await involved();
    const omar = await server.member('Omar');
    await applyTo(omar, listing);
    await omar.call(accountsApi.deleteAccount);
    expect(await poster.all(api.posted)).toMatchObject([{ applicantCount: 1 }]);

    await poster.call(accountsApi.deleteAccount);
    await expectGone(mei, listing);
    for (const table of ['opportunities', 'opportunity_skills', 'applications', 'saved_opportunities'] as const)
      expect(await server.query.selectFrom(table).selectAll().execute()).toEqual([]);
  });

  test('restoring never reopens a listing, whether it was closed before or while hidden', async () => {
    const { server, poster, mei } = await setUp();
    const [before, during] = [await postListing(poster), await postListing(poster)];
    await poster.call(api.close, byId(before));
    for (const { id } of [before, during]) await setHidden(server, id, true);
    await poster.call(api.close, byId(during));
    for (const { id } of [before, during]) await setHidden(server, id, false);

    expect(await poster.all(api.posted)).toMatchObject([{ status: 'closed' }, { status: 'closed' }]);
    expect(await idsIn(mei, api.forYou)).toEqual([]);
  });
});
