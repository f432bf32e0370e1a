import { readdir } from 'node:fs/promises';
import path from 'node:path';
import {
  accountsApi,
  chatApi,
  connectionsApi,
  discoveryApi,
  moderationApi,
  newsApi,
  notificationsApi,
  opportunitiesApi,
  postsApi,
  profilesApi,
} from '@textile/contract';
import { describe, expect, test } from 'vitest';
import { contactHashOf } from '../src/members';
import { device } from './chat/support';
import { connect, invite, PASSWORD, refusal, testServer } from './support';
import { applyTo, byId, postListing } from './support/listings';
import { comment, publish, uploadSwatch } from './support/posts';

const email = 'leaver@mill.example';
// Everything that the leaving member writes carries this word.
const MARK = 'Madderroot';

/** Every row of every table, in a fixed order. */
async function readTables(server) {
  const tables: Record<string, string[]> = {};
  for (const { name } of await server.query.introspection.getTables()) {
    const rows = await server.query.selectFrom(name).selectAll().execute();
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

const readMedia = async (server) => (await readdir(path.join(server.dataDir, 'media'))).sort();
const report = (member, targetType, { id }) =>
  member.call(moderationApi.report, { body: { targetType, targetId: id, reason: 'spam' } });
const about = ({ id }) => ({ params: { memberId: id } });

/** A network with a life of its own, before the leaving member joins it. */
async function network() {
  const server = await testServer({ env: { RATE_LIMITS: 'on', EDITORS: email, MODERATORS: 'ivan@mill.example' } });
  server.clock.freeze();
  const mei = await server.member('Mei Lin', { skills: ['Ikat'] });
  const ivan = await server.member('Иван', { email: 'ivan@mill.example' });
  const [asha, omar] = [await server.member('Asha'), await server.member('Omar')];
  const { conversationId } = await connect(mei, ivan);
  await (await device(ivan, conversationId)).say('Still here');
  const post = await publish(mei, { imageUrls: [await uploadSwatch(mei)] });
  await ivan.call(postsApi.like, byId(post));
  await comment(ivan, post);
  const listing = await postListing(mei, { niche: 'design' });
  await applyTo(ivan, listing);
  return { server, mei, ivan, asha, omar, post, listing };
}

/** A member who uses every feature, and on whom the others use every feature. */
async function join({ server, mei, ivan, asha, omar, post, listing }) {
  const leaver = await server.member(MARK, { email, password: PASSWORD, skills: ['Ikat', MARK] });
  await server.client().call(accountsApi.signUp, { body: { email, password: 'a waiting sign-up' } });
  await uploadSwatch(leaver);
  await leaver.call(profilesApi.setPhoto, { body: { url: await uploadSwatch(leaver) } });
  await leaver.call(profilesApi.setAchievements, { body: { achievements: [MARK] } });
  await leaver.call(profilesApi.setContactDetails, { body: { email } });
  await leaver.call(profilesApi.addExperience, { body: { title: MARK, organisation: MARK, startDate: '2020-01-01' } });
  await leaver.call(notificationsApi.changeSettings, { body: { opportunity_match: false } });

  const { conversationId } = await connect(leaver, mei, MARK);
  await (await device(leaver, conversationId)).say(MARK);
  await (await device(mei, conversationId)).say(`Hello ${MARK}`);
  await (await device(leaver, conversationId)).say(MARK);
  await mei.call(connectionsApi.savePrivateNote, { ...byId(leaver), body: { note: MARK } });
  await leaver.call(connectionsApi.savePrivateNote, { ...byId(mei), body: { note: MARK } });
  await leaver.call(connectionsApi.remove, byId(await connect(ivan, leaver)));
  await invite(leaver, asha, MARK);
  await leaver.call(discoveryApi.dismiss, about(ivan));
  await ivan.call(discoveryApi.dismiss, about(leaver));
  await leaver.call(discoveryApi.matchContacts, { body: { hashes: [contactHashOf(mei.email)] } });

  const ownPost = await publish(leaver, { body: MARK, imageUrls: [await uploadSwatch(leaver)] });
  await leaver.call(postsApi.delete, byId(await publish(leaver, { body: MARK })));
  await mei.call(postsApi.like, byId(ownPost));
  const reply = await comment(mei, ownPost);
  await leaver.call(postsApi.like, byId(post));
  await comment(leaver, post, MARK);
  const hiddenComment = await comment(leaver, post, MARK);

  const ownListing = await postListing(leaver, { title: MARK, skills: ['Ikat'] });
  await applyTo(mei, ownListing, { includeProfile: true });
  await mei.call(opportunitiesApi.save, byId(ownListing));
  await applyTo(leaver, listing, { message: MARK, includeProfile: true });
  await leaver.call(opportunitiesApi.save, byId(listing));

  const story = { headline: 'Cotton', summary: 'Steady', body: 'Prices held.', region: 'Asia', niches: ['fibres'] };
  const source = { sourceName: 'Yarn Post', sourceUrl: 'https://yarn.example' };
  const news = await leaver.call(newsApi.create, {
    body: { ...story, ...source, imageUrl: await uploadSwatch(leaver) },
  });
  await leaver.call(newsApi.publish, byId(news));

  await report(leaver, 'post', post);
  await report(asha, 'profile', leaver);
  await report(asha, 'post', ownPost);
  await report(asha, 'comment', reply);
  await report(asha, 'opportunity', ownListing);
  for (const reporter of [mei, asha, omar]) await report(reporter, 'comment', hiddenComment);
  await leaver.call(connectionsApi.block, about(omar));
  await omar.call(connectionsApi.block, about(leaver));
  return { leaver, conversationId };
}

test('deletion leaves every table and the media folder as they were before the member joined', async () => {
  const world = await network();
  const { server } = world;
  const [before, mediaBefore] = [await readTables(server), await readMedia(server)];
  const { leaver } = await join(world);

  // A new table fails here until `join` fills it.
  const filled = await readTables(server);
  expect(Object.keys(filled).filter((name) => String(filled[name]) === String(before[name]))).toEqual([
    'server_secrets',
  ]);
  expect(await readMedia(server)).toHaveLength(mediaBefore.length + 4);

  expect(await leaver.attempt(accountsApi.deleteAccount)).toEqual({ status: 204, body: undefined });
  // Asha's report of Mei's comment under the member's post is not the member's. The queue erases it when next opened.
  expect(await world.ivan.all(moderationApi.queue)).toEqual([]);
  const after = await readTables(server);
  // Published news belongs to the network, and the revision is a counter.
  const kept = { news_items: [expect.stringContaining('Cotton')], profile_revision: [expect.any(String)] };
  expect(after).toEqual({ ...before, ...kept });
  expect(JSON.stringify(after)).not.toMatch(new RegExp([leaver.id, email, MARK, contactHashOf(email)].join('|'), 'i'));
  expect(await readMedia(server)).toEqual(mediaBefore);
});

test("others' counts, lists and badges are put right, live", async () => {
  const world = await network();
  const { mei, ivan, asha, post, listing } = world;
  const view = async () => ({
    profile: await mei.call(profilesApi.get, byId(mei)),
    post: await mei.call(postsApi.get, byId(post)),
    listing: await mei.call(opportunitiesApi.get, byId(listing)),
    messages: await mei.call(chatApi.unread),
    notifications: await mei.call(notificationsApi.unreadCount),
    invitations: await asha.call(connectionsApi.counts),
    suggestions: await mei.all(discoveryApi.suggestions),
    members: await mei.all(discoveryApi.search),
    queue: await ivan.all(moderationApi.queue),
  });
  const before = await view();
  const { leaver, conversationId } = await join(world);
  expect(await view()).toMatchObject({ post: { likeCount: 2, commentCount: 2 }, profile: { connectionCount: 2 } });

  const [meis, ashas] = [await mei.openSocket(), await asha.openSocket()];
  await leaver.call(accountsApi.deleteAccount);
  expect(await view()).toEqual(before);
  expect(await mei.all(newsApi.list)).toMatchObject([{ headline: 'Cotton', imageUrl: null }]);

  for (const socket of [meis, ashas]) {
    await expect.poll(() => socket.heard('notification:update')).toHaveLength(1);
    expect(socket.heard('connection:update')).toEqual([{ memberId: leaver.id, relationship: { state: 'none' } }]);
  }
  expect(meis.heard('conversation:gone')).toEqual([{ conversationId }]);
  expect(meis.heard('unread:update')).toEqual([{ conversationId, unreadCount: 0, total: 1 }]);
});

describe('the account itself', () => {
  test('loses every session and socket, and its address starts afresh', async () => {
    const server = await testServer();
    const leaver = await server.member(MARK, { email, password: PASSWORD });
    const tablet = await server.signIn(email);
    const socket = await tablet.openSocket();
    await leaver.call(accountsApi.deleteAccount);

    await expect.poll(() => socket.connected).toBe(false);
    for (const client of [leaver, tablet])
      expect(await client.attempt(accountsApi.current)).toMatchObject(refusal(401, 'unauthenticated'));
    expect(await server.client().attempt(accountsApi.signIn, { body: { email, password: PASSWORD } })).toMatchObject(
      refusal(401, 'wrong_credentials'),
    );

    const again = await server.signIn(email);
    expect(again.id).not.toBe(leaver.id);
    expect((await again.call(accountsApi.current)).onboarded).toBe(false);
    expect((await again.attempt(accountsApi.deleteAccount)).status).toBe(204);
  });

  test('leaves no wrong count when it is deleted in the middle of its own writes', async () => {
    const { server, mei, post } = await network();
    const before = await mei.call(postsApi.get, byId(post));
    for (let round = 0; round < 5; round++) {
      const leaver = await server.member(MARK, { email });
      await comment(leaver, post);
      const [deletion] = await Promise.all([
        leaver.attempt(accountsApi.deleteAccount),
        leaver.attempt(postsApi.like, byId(post)),
        leaver.attempt(postsApi.comment, { ...byId(post), body: { body: MARK } }),
      ]);
      expect(deletion.status).toBe(204);
      expect(await mei.call(postsApi.get, byId(post))).toEqual(before);
    }
  });
});

test('members who are all connected to each other can leave in the same instant', async () => {
  const server = await testServer();
  const members = [];
  for (let n = 0; n < 8; n++) {
    const member = await server.member(`Weaver ${n}`);
    for (const other of members) await connect(member, other);
    members.push(member);
  }
  const answers = await Promise.all(members.map((member) => member.attempt(accountsApi.deleteAccount)));
  expect(answers.map(({ status }) => status)).toEqual(members.map(() => 204));
  expect(await server.query.selectFrom('conversations').select('id').execute()).toEqual([]);
});
