import { connectionsApi, matchScore, opportunitiesApi as api, opportunityKinds, sharedSkills } from '@textile/contract';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { newId } from '../src/db/ids';
import { finishAnnouncing, MEMBERS_PER_SLICE } from '../src/opportunities/announce';
import { DAY, refusal, type TestServer, testServer } from './support';
import { byId, postListing } from './support/listings';

const SKILLS = ['Colour Matching', 'color-matching', 'Jacquard', 'OEKO-TEX®', 'oeko tex', '染色', 'AQL 2.5', 'AQL 25'];
const anyNiche = fc.constantFrom('weaving', 'dyeing_finishing', 'design');
const anyKind = fc.constantFrom(...opportunityKinds);
const anyCountry = fc.constantFrom('PT', 'IN');
const anySkills = fc.subarray(SKILLS, { maxLength: 5 });
const sample = <T>(arbitrary: fc.Arbitrary<T>, numRuns: number) => fc.sample(arbitrary, { seed: 7, numRuns });

describe('"For you"', () => {
  test('puts the niche before any number of shared skills, and those before newness', async () => {
    const server = await testServer();
    const poster = await server.member('Inês');
    const mei = await server.member('Mei', { niche: 'design', skills: ['CAD', 'Jacquard', 'colour matching'] });
    await postListing(poster, { title: 'Niche and skill', niche: 'design', skills: ['COLOR-MATCHING'] });
    await postListing(poster, { title: 'Niche', niche: 'design' });
    await postListing(poster, { title: 'Three skills', skills: ['ＣＡＤ', 'jacquard', 'Colour matching'] });
    await postListing(poster, { title: 'Nothing', skills: ['Warping'] });

    expect(await mei.all(api.forYou)).toMatchObject([
      { title: 'Niche and skill', sameNiche: true, sharedSkills: ['COLOR-MATCHING'] },
      { title: 'Niche' },
      { title: 'Three skills', sameNiche: false },
      { title: 'Nothing', sharedSkills: [] },
    ]);
  });

  test('pages in the order that brute force gives, under any filters', async () => {
    const server = await testServer();
    server.clock.freeze(Date.parse('2031-05-01T12:00:00Z'));
    const [poster, blocker] = [await server.member('Inês'), await server.member('Omar')];
    const anyListing = fc.record({
      body: fc.record({ niche: anyNiche, kind: anyKind, country: anyCountry, remote: fc.boolean(), skills: anySkills }),
      fate: fc.constantFrom('open', 'open', 'open', 'open', 'closed', 'expired', 'blocked'),
      // Listings of the same millisecond must neither repeat nor go missing between pages.
      pause: fc.constantFrom(0, 0, 1),
    });
    const open = [];
    for (const { body, fate, pause } of sample(anyListing, 90)) {
      server.clock.advance(pause);
      const deadline = fate === 'expired' ? '2031-05-01' : null;
      const listing = await postListing(fate === 'blocked' ? blocker : poster, { ...body, deadline });
      if (fate === 'closed') await poster.call(api.close, byId(listing));
      if (fate === 'open') open.push(listing);
    }
    server.clock.advance(DAY);

    const sometimes = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
    const anyReading = fc.record({
      profile: fc.record({ niche: fc.oneof(anyNiche, fc.constant('fibres')), skills: anySkills }),
      filters: fc.record({ kind: sometimes(anyKind), country: sometimes(anyCountry), remote: sometimes(fc.boolean()) }),
      limit: fc.constantFrom(1, 2, 3, 7, 20),
    });
    for (const { profile, filters, limit } of sample(anyReading, 16)) {
      const reader = await server.member('Mei', profile);
      await blocker.call(connectionsApi.block, { params: { memberId: reader.id } });
      const rank = ({ niche, skills, createdAt, id }) =>
        [Number(niche === profile.niche), sharedSkills(profile.skills, skills).length, createdAt, id].join();
      const ranked = open.toSorted((a, b) => (rank(a) < rank(b) ? 1 : -1));

      for (const wanted of [filters, {}]) {
        const expected = ranked.filter((listing) =>
          Object.entries(wanted).every(([name, value]) => value === undefined || listing[name] === value),
        );
        const paged = await reader.all(api.forYou, { query: { ...wanted, limit } });
        expect(paged.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
      }
    }
  });

  test('takes empty filters as off, and refuses ones that it cannot read', async () => {
    const mei = await (await testServer()).member('Mei');
    await postListing(mei);
    for (const query of ['kind=&country=&remote=', 'country=pt&remote=false'])
      expect((await mei.send('GET', `/opportunities?${query}`)).body.items).toHaveLength(1);
    for (const query of ['kind=gig', 'country=Portugal', 'remote=maybe', 'cursor=abc']) {
      expect(await mei.send('GET', `/opportunities?${query}`)).toMatchObject(
        refusal(400, 'invalid', { field: query.split('=')[0] }),
      );
    }
  });
});

describe('a new listing', () => {
  async function notified(server: TestServer, { id }) {
    const rows = await server.query.selectFrom('notifications').select('userId').where('refId', '=', id).execute();
    return rows.map(({ userId }) => userId).sort();
  }

  /** Copies a member's profile and skills, which is far quicker than signing up. */
  async function copiesOf(server: TestServer, member, count: number) {
    const ids = Array.from({ length: count }, newId);
    await server.running.ctx.db.transact(async ({ query }) => {
      await query
        .insertInto('users')
        .values(ids.map((id) => ({ id, email: `${id}@mill.example`, createdAt: 0 })))
        .execute();
      for (const table of ['profiles', 'member_skills'] as const) {
        const row = await query.selectFrom(table).selectAll().where('userId', '=', member.id).executeTakeFirst();
        for (const userId of ids) {
          await query
            .insertInto(table)
            .values({ ...row, userId })
            .execute();
        }
      }
    });
    return ids;
  }

  test('notifies exactly the members who score 3 or more', async () => {
    const server = await testServer();
    const wanted = { niche: 'weaving' as const, skills: ['Colour Matching', 'Jacquard', 'OEKO-TEX®', '染色'] };
    const [poster, blocked] = [await server.member('Inês', wanted), await server.member('Omar', wanted)];
    await poster.call(connectionsApi.block, { params: { memberId: blocked.id } });
    const scores = new Map();
    for (const profile of sample(fc.record({ niche: anyNiche, skills: anySkills }), 40)) {
      const score = matchScore(profile.niche === wanted.niche, sharedSkills(profile.skills, wanted.skills).length);
      scores.set((await server.member('Mei', profile)).id, score);
    }
    expect([...scores.values()]).toEqual(expect.arrayContaining([2, 3]));

    const matching = [...scores.keys()].filter((id) => scores.get(id) >= 3).sort();
    expect(await notified(server, await postListing(poster, wanted))).toEqual(matching);
    expect(await notified(server, await postListing(poster, { ...wanted, deadline: '2020-01-01' }))).toEqual([]);
  });

  test('reaches every match in a large network, and resumes where a stopped server left off', async () => {
    const server = await testServer();
    const [poster, mei] = [await server.member('Inês'), await server.member('Mei', { skills: ['Jacquard'] })];
    const everyone = [mei.id, ...(await copiesOf(server, mei, 2 * MEMBERS_PER_SLICE + 50))].sort();
    const listing = await postListing(poster, { skills: ['jacquard'] });
    await expect.poll(async () => (await notified(server, listing)).length).toBe(everyone.length);

    await server.query.deleteFrom('notifications').execute();
    await server.query.updateTable('opportunities').set({ announcedUpTo: everyone[499] }).execute();
    await server.restart();
    await server.running.sweep();
    expect(await notified(server, listing)).toEqual(everyone.slice(500));
  });

  test('stops quietly with its server, and leaves the rest to the next', async () => {
    const server = await testServer();
    const [poster, mei] = [await server.member('Inês'), await server.member('Mei', { skills: ['Jacquard'] })];
    const everyone = [mei.id, ...(await copiesOf(server, mei, 4 * MEMBERS_PER_SLICE))].sort();
    const listing = await postListing(poster, { skills: ['jacquard'] });
    await server.running.sweep();
    await server.query.deleteFrom('notifications').execute();
    await server.query.updateTable('opportunities').set({ announcedUpTo: '' }).execute();

    const warn = vi.spyOn(server.running.ctx.log, 'warn');
    const announcing = finishAnnouncing(server.running.ctx);
    await server.restart(() => announcing);
    expect(warn).not.toHaveBeenCalled();
    await server.running.sweep();
    expect(await notified(server, listing)).toEqual(everyone);
  });
});
