import { membersApi, opportunitiesApi as api } from '@textile/contract';
import { expect, test } from 'vitest';
import { refusal, SECOND, testServer } from './support';
import { applyTo, byId, postListing } from './support/listings';

async function setUp() {
  const server = await testServer();
  const poster = await server.member('Inês Tear');
  const mei = await server.member('Mei Lin', { skills: ['Jacquard'] });
  async function noticesOf({ id }) {
    const rows = await server.query.selectFrom('notifications').select('kind').where('userId', '=', id).execute();
    return rows.map(({ kind }) => kind);
  }
  return { server, poster, mei, noticesOf, listing: await postListing(poster) };
}

test('an application reaches the poster, and nobody else', async () => {
  const { server, poster, mei, listing } = await setUp();
  const [socket, omar] = [await poster.openSocket(), await server.member('Omar')];
  const { status, body } = await applyTo(mei, listing, { message: ' <b>Ten</b> years on rapiers ' });
  expect([status, body.status, body.message]).toEqual([201, 'submitted', '<b>Ten</b> years on rapiers']);

  await expect.poll(() => socket.heard('notification:new')).toMatchObject([{ kind: 'application', refId: listing.id }]);
  expect(await poster.all(api.applicants, byId(listing))).toMatchObject([
    { ...body, snapshot: null, member: { name: 'Mei Lin', relationship: { state: 'none' } } },
  ]);
  expect(await poster.all(api.posted)).toMatchObject([{ applicantCount: 1, application: null }]);
  expect(await mei.all(api.applied)).toMatchObject([{ id: listing.id, applicantCount: null, application: body }]);
  expect(await omar.call(api.get, byId(listing))).toMatchObject({ applicantCount: null, application: null });

  expect(await mei.attempt(api.applicants, { ...byId(listing), query: {} })).toMatchObject(refusal(403, 'forbidden'));
  expect(await mei.attempt(api.shortlist, byId(body))).toMatchObject(refusal(403, 'forbidden'));
  expect(await poster.attempt(api.withdraw, byId(body))).toMatchObject(refusal(403, 'forbidden'));
  for (const action of [api.shortlist, api.decline, api.withdraw])
    expect(await omar.attempt(action, byId(body))).toMatchObject(refusal(404, 'not_found'));
});

test('nobody applies to their own listing, or with a blank or overlong message', async () => {
  const { poster, mei, listing } = await setUp();
  expect(await applyTo(poster, listing)).toMatchObject(refusal(403, 'forbidden'));
  for (const message of [' \n', '织'.repeat(1001)])
    expect(await applyTo(mei, listing, { message })).toMatchObject(refusal(400, 'invalid', { field: 'message' }));
  expect(await poster.all(api.applicants, byId(listing))).toEqual([]);
});

test('the snapshot is frozen on applying, has no contact details, and goes on withdrawal', async () => {
  const { poster, mei, listing, noticesOf } = await setUp();
  const { body: application } = await applyTo(mei, listing, { includeProfile: true });
  await mei.call(membersApi.saveBasics, {
    body: { name: 'Mei Chen', headline: '', country: 'CN', niche: 'design', skills: [] },
  });
  const [{ member, snapshot }] = await poster.all(api.applicants, byId(listing));
  expect(member.name).toBe('Mei Chen');
  expect(snapshot).toEqual({
    name: 'Mei Lin',
    headline: 'Fictional member',
    country: 'PT',
    niche: 'weaving',
    skills: ['Jacquard'],
    experience: [],
    achievements: [],
  });

  await mei.call(api.withdraw, byId(application));
  expect((await mei.call(api.withdraw, byId(application))).status).toBe('withdrawn');
  expect(await poster.all(api.applicants, byId(listing))).toMatchObject([{ status: 'withdrawn', snapshot: null }]);
  expect((await poster.call(api.get, byId(listing))).applicantCount).toBe(0);
  expect(await noticesOf(poster)).toEqual([]);
  expect(await applyTo(mei, listing)).toMatchObject(refusal(409, 'already_applied'));
  expect(await poster.attempt(api.shortlist, byId(application))).toMatchObject(refusal(409, 'application_changed'));
});

test("the applicant is told the poster's last word, also after the listing closes", async () => {
  const { poster, mei, listing, noticesOf } = await setUp();
  const { body: application } = await applyTo(mei, listing);
  await poster.call(api.shortlist, byId(application));
  await poster.call(api.shortlist, byId(application));
  expect(await noticesOf(mei)).toEqual(['application_shortlisted']);

  await poster.call(api.close, byId(listing));
  await poster.call(api.decline, byId(application));
  expect(await noticesOf(mei)).toEqual(['application_declined']);
  expect(await mei.all(api.applied)).toMatchObject([{ status: 'closed', application: { status: 'declined' } }]);
});

test('applicants page newest first', async () => {
  const { server, poster, listing } = await setUp();
  const names = ['Ada', 'Bela', 'Chen', 'Devi', 'Emre'];
  for (const name of names) {
    server.clock.advance(SECOND);
    await applyTo(await server.member(name), listing);
  }
  const applicants = await poster.all(api.applicants, { ...byId(listing), query: { limit: 2 } });
  expect(applicants.map(({ member }) => member.name)).toEqual(names.toReversed());
});

test('applying several times at once makes one application', async () => {
  const { poster, mei, listing, noticesOf } = await setUp();
  const answers = await Promise.all([1, 2, 3, 4].map(() => applyTo(mei, listing)));
  expect(answers.map(({ body }) => body.code ?? 'made').sort()).toEqual([...Array(3).fill('already_applied'), 'made']);
  expect(await poster.all(api.applicants, byId(listing))).toHaveLength(1);
  expect(await noticesOf(poster)).toEqual(['application']);
});

test('no application arrives after closing has answered', async () => {
  const { server, poster } = await setUp();
  const members = await Promise.all(['Ada', 'Bela', 'Chen', 'Devi'].map((name) => server.member(name)));
  for (let round = 0; round < 15; round++) {
    const listing = await postListing(poster);
    const early = members.slice(0, round % 5).map((member) => applyTo(member, listing, { includeProfile: true }));
    const closing = poster.call(api.close, byId(listing));
    const late = members.slice(round % 5).map((member) => applyTo(member, listing, { includeProfile: true }));

    const answers = await Promise.all([...early, ...late]);
    const accepted = answers.filter(({ body }) => body.code !== 'opportunity_closed');
    expect(accepted.map(({ status }) => status)).toEqual(Array((await closing).applicantCount).fill(201));
    expect(await poster.all(api.applicants, byId(listing))).toHaveLength(accepted.length);
  }
});

test('a withdrawal that races a shortlisting stands', async () => {
  const { poster, mei } = await setUp();
  for (let round = 0; round < 10; round++) {
    const listing = await postListing(poster);
    const { body: application } = await applyTo(mei, listing);
    await Promise.all([mei.call(api.withdraw, byId(application)), poster.attempt(api.shortlist, byId(application))]);
    expect((await mei.call(api.get, byId(listing))).application.status).toBe('withdrawn');
  }
});
