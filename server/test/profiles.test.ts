import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { connectionsApi, diallable, MAX_EXPERIENCE_ENTRIES, profilesApi } from '@textile/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { loadProfileSnapshot } from '../src/profiles';
import { reportableProfile } from '../src/profiles/reportable';
import { connect, invite, refusal, testServer } from './support';

const job = { title: 'Loom tuner', organisation: 'Riverside Mill', startDate: '2015-03-01' };
const contactDetails = { email: 'mei@loom.example', phone: '+351 252 000 000', website: 'https://loom.example' };

async function setUp() {
  const server = await testServer();
  const [mei, ivan] = [await server.member('Mei Lin', { skills: ['Ikat'] }), await server.member('Иван')];
  return { server, mei, ivan, seenBy: (viewer) => viewer.call(profilesApi.get, { params: { id: mei.id } }) };
}

async function upload(member) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  return (await member.upload(await image.jpeg().toBuffer())).body.url;
}

describe('experience', () => {
  test('lists current positions first, and can be edited and deleted', async () => {
    const { mei, ivan, seenBy } = await setUp();
    await mei.call(profilesApi.addExperience, { body: { ...job, title: 'Oldest', endDate: '2016-01-01' } });
    await mei.call(profilesApi.addExperience, { body: { ...job, title: ' Current ', startDate: '2010-01-01' } });
    await mei.call(profilesApi.addExperience, { body: { ...job, title: 'Recent', endDate: '2020-01-01' } });
    const { experience } = await seenBy(ivan);
    expect(experience.map(({ title }) => title)).toEqual(['Current', 'Recent', 'Oldest']);

    await mei.call(profilesApi.editExperience, { params: experience[2], body: { ...job, description: 'Back again' } });
    await mei.call(profilesApi.deleteExperience, { params: experience[0] });
    await mei.call(profilesApi.deleteExperience, { params: experience[0] });
    expect((await seenBy(ivan)).experience).toMatchObject([
      { ...job, endDate: null, description: 'Back again' },
      { title: 'Recent' },
    ]);
  });

  test('a repeated localId makes one entry, with the latest text', async () => {
    const { mei, seenBy } = await setUp();
    const add = (title) => mei.call(profilesApi.addExperience, { body: { ...job, title, localId: 'one' } });
    await Promise.all([add('Weaver'), add('Weaver')]);
    await add('Master weaver');
    expect((await seenBy(mei)).experience).toMatchObject([{ title: 'Master weaver' }]);
  });

  test("another member's entry is out of reach", async () => {
    const { mei, ivan, seenBy } = await setUp();
    const { experience } = await mei.call(profilesApi.addExperience, { body: job });
    const params = experience[0];
    expect(await ivan.attempt(profilesApi.editExperience, { params, body: job })).toMatchObject(
      refusal(404, 'not_found'),
    );
    await ivan.call(profilesApi.deleteExperience, { params });
    expect((await seenBy(mei)).experience).toEqual(experience);
  });

  test('bad input is refused with its field, and the limit holds under a race', async () => {
    const { mei, seenBy } = await setUp();
    const add = (change = {}) => mei.attempt(profilesApi.addExperience, { body: { ...job, ...change } });
    const faults = { title: ' ', startDate: '2015-02-30', endDate: '2015-02-28', description: '布'.repeat(1001) };
    for (const [field, value] of Object.entries(faults))
      expect(await add({ [field]: value })).toMatchObject(refusal(400, 'invalid', { field }));

    const answers = await Promise.all(Array.from({ length: MAX_EXPERIENCE_ENTRIES + 2 }, () => add()));
    expect(answers.filter(({ status }) => status === 400)).toHaveLength(2);
    expect((await seenBy(mei)).experience).toHaveLength(MAX_EXPERIENCE_ENTRIES);
  });
});

test('achievements drop blanks and repeats before the limit of 20 applies', async () => {
  const { mei, ivan, seenBy } = await setUp();
  const save = (achievements) => mei.attempt(profilesApi.setAchievements, { body: { achievements } });
  const twenty = Array.from({ length: 20 }, (_, index) => `Award ${index}`);
  await mei.call(profilesApi.setContactDetails, { body: contactDetails });
  await save([...twenty, ' ', ' Award  3 ']);
  expect(await save([...twenty, 'One more'])).toMatchObject(refusal(400, 'invalid', { message: 'Up to 20' }));
  expect((await seenBy(ivan)).achievements).toEqual(twenty);
  expect((await seenBy(mei)).contactDetails).toEqual(contactDetails);
});

describe('contact details', () => {
  test('show only while the two are connected', async () => {
    const { mei, ivan, seenBy } = await setUp();
    await mei.call(profilesApi.setContactDetails, { body: contactDetails });
    expect((await seenBy(ivan)).contactDetails).toBeNull();
    const params = await invite(mei, ivan);
    expect((await seenBy(ivan)).contactDetails).toBeNull();
    await ivan.call(connectionsApi.accept, { params });
    expect(await seenBy(ivan)).toMatchObject({ contactDetails, connectionCount: 1 });
    await mei.call(connectionsApi.remove, { params });
    expect(await seenBy(ivan)).toMatchObject({ contactDetails: null, connectionCount: 0 });
  });

  test('are taken as people type them, and only web links are links', async () => {
    const { mei } = await setUp();
    const save = (body) => mei.attempt(profilesApi.setContactDetails, { body });
    const typed = { email: ' Mei@Loom.example ', phone: '\u202a+351 252 000 000\u202c', website: ' loom.example' };
    expect((await save(typed)).body.contactDetails).toEqual(contactDetails);
    expect((await save({ phone: '٠١٠ ١٢٣٤-٥٦٧٨' })).body.contactDetails).toMatchObject({ email: '', website: '' });

    const faults = [
      { email: 'mei' },
      { phone: 'call me' },
      { website: 'javascript:a.b()' },
      { website: 'a@b.example' },
    ];
    for (const fault of faults)
      expect(await save(fault)).toMatchObject(refusal(400, 'invalid', { field: Object.keys(fault)[0] }));
  });

  test.each([
    ['+44 (0)20 7946-0000', '+442079460000'],
    ['(020) 7946.0000', '02079460000'],
    ['＋８１ ３ １２３４', '+8131234'],
    ['٠١٠ ١٢٣٤', '0101234'],
  ])('%s is dialled as %s', (phone, digits) => expect(diallable(phone)).toBe(digits));
});

test("a photo is one's own upload, loads without a token, and goes when replaced or removed", async () => {
  const { server, mei, ivan, seenBy } = await setUp();
  const url = await upload(mei);
  expect(await ivan.attempt(profilesApi.setPhoto, { body: { url } })).toMatchObject(refusal(400, 'invalid'));
  await mei.call(profilesApi.setPhoto, { body: { url } });
  const { photoUrl } = await seenBy(ivan);
  expect((await fetch(photoUrl)).status).toBe(200);

  await mei.call(profilesApi.setPhoto, { body: { url: await upload(mei) } });
  expect((await fetch(photoUrl)).status).toBe(404);
  expect((await mei.call(profilesApi.setPhoto, { body: { url: null } })).photoUrl).toBeNull();
  expect(await readdir(path.join(server.dataDir, 'media'))).toEqual([]);
});

test('a block hides each profile from the other', async () => {
  const { mei, ivan } = await setUp();
  await mei.call(connectionsApi.block, { params: { memberId: ivan.id } });
  expect(await ivan.attempt(profilesApi.get, { params: mei })).toMatchObject(refusal(404, 'not_found'));
  expect(await mei.attempt(profilesApi.get, { params: ivan })).toMatchObject(refusal(404, 'not_found'));
});

test('only its owner learns that a profile is hidden, and editing does not unhide it', async () => {
  const { server, mei, ivan, seenBy } = await setUp();
  const { ctx } = server.running;
  const friend = await server.member('Ståle');
  await connect(friend, mei);
  await ctx.db.transact((tx) => reportableProfile.setHidden(ctx, tx, mei.id, true));
  await mei.call(profilesApi.setAchievements, { body: { achievements: ['Guild medal'] } });
  await mei.call(profilesApi.addExperience, { body: job });

  expect((await seenBy(mei)).hidden).toBe(true);
  expect((await seenBy(friend)).hidden).toBe(false);
  expect(await ivan.attempt(profilesApi.get, { params: mei })).toMatchObject(refusal(404, 'not_found'));
  expect(await reportableProfile.describe(ctx, ctx.db, [mei.id])).toMatchObject([
    { title: 'Mei Lin', text: 'Fictional member\nIkat\nLoom tuner, Riverside Mill\nGuild medal', hidden: true },
  ]);
});

test('a snapshot leaves out the photo and the contact details', async () => {
  const { server, mei } = await setUp();
  await mei.call(profilesApi.setContactDetails, { body: contactDetails });
  const { experience } = await mei.call(profilesApi.addExperience, { body: job });
  const { ctx } = server.running;
  expect(await loadProfileSnapshot(ctx, ctx.db, mei.id)).toEqual({
    name: 'Mei Lin',
    headline: 'Fictional member',
    country: 'PT',
    niche: 'weaving',
    skills: ['Ikat'],
    experience,
    achievements: [],
  });
});
