import { randomUUID } from 'node:crypto';
import { accountsApi, newsApi } from '@textile/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DAY, refusal, testServer } from '../support';
import { draft, publish, story } from './story';

async function newsroom() {
  const server = await testServer({ env: { EDITORS: 'asha@mill.example, Jon@mill.example' } });
  const asha = await server.member('Asha', { email: 'asha@mill.example' });
  const jon = await server.member('Jon', { email: 'jon@mill.example' });
  const reader = await server.member('Mei');
  const headlines = async (query = {}) => (await reader.all(newsApi.list, { query })).map((item) => item.headline);
  return { server, asha, jon, reader, headlines };
}

async function uploadImage(member) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'navy' } });
  return (await member.upload(await image.jpeg().toBuffer())).body.url as string;
}

const statusOf = async (url: string) => (await fetch(url)).status;

test('members see an item only while it is published, and it keeps its first date', async () => {
  const { server, asha, jon, reader, headlines } = await newsroom();
  const created = await asha.attempt(newsApi.create, { body: story() });
  expect(created).toMatchObject({ status: 201, body: { ...story(), status: 'draft', publishedAt: null } });
  const params = { id: created.body.id };
  expect(await headlines()).toEqual([]);
  expect(await reader.attempt(newsApi.get, { params })).toMatchObject(refusal(404, 'not_found'));
  expect(await asha.call(newsApi.unpublish, { params })).toMatchObject({ status: 'draft' });

  const published = await jon.call(newsApi.publish, { params });
  expect(await reader.all(newsApi.list)).toEqual([published]);
  expect(await reader.call(newsApi.get, { params })).toEqual(published);

  server.clock.advance(DAY);
  expect(await asha.call(newsApi.unpublish, { params })).toMatchObject({ status: 'unpublished' });
  expect(await asha.call(newsApi.edit, { params, body: story() })).toMatchObject({ status: 'unpublished' });
  expect(await headlines()).toEqual([]);
  expect(await reader.attempt(newsApi.get, { params })).toMatchObject(refusal(404, 'not_found'));
  expect(await jon.all(newsApi.editorList)).toMatchObject([{ ...params, status: 'unpublished' }]);

  expect(await asha.call(newsApi.publish, { params })).toEqual(published);
  expect(await asha.call(newsApi.publish, { params })).toEqual(published);
});

test('the list goes by publication, pages through ties and filters by niche', async () => {
  const { server, asha, headlines } = await newsroom();
  server.clock.freeze();
  const late = await draft(asha, { headline: 'Written first', niches: ['design', 'weaving'] });
  await publish(asha, { headline: 'A', niches: ['weaving'] });
  await publish(asha, { headline: 'B', niches: [] });
  await publish(asha, { headline: 'C', niches: ['knitting', 'weaving'] });
  server.clock.advance(1);
  await asha.call(newsApi.publish, { params: late });

  expect(await headlines({ limit: 1, niche: '' })).toEqual(['Written first', 'C', 'B', 'A']);
  expect(await headlines({ limit: 2, niche: 'weaving' })).toEqual(['Written first', 'C', 'A']);
  expect(await headlines({ niche: 'spinning' })).toEqual([]);
  const desk = await asha.all(newsApi.editorList, { query: { limit: 3 } });
  expect(desk.map((item) => item.headline)).toEqual(['C', 'B', 'A', 'Written first']);
});

test('a repeated save makes one draft, with the latest words', async () => {
  const { asha } = await newsroom();
  const save = (headline: string) => asha.call(newsApi.create, { body: { ...story({ headline }), localId: 'one' } });
  await Promise.all([save('First try'), save('First try')]);
  await save('Corrected');
  expect(await asha.all(newsApi.editorList)).toMatchObject([{ headline: 'Corrected' }]);
});

test('limits count code points, and a refusal names its field', async () => {
  const { asha } = await newsroom();
  expect(await draft(asha, { headline: '🧵'.repeat(150), niches: ['design', 'fibres', 'design'] })).toMatchObject({
    niches: ['fibres', 'design'],
  });
  for (const [field, value] of [
    ['headline', '🧵'.repeat(151)],
    ['summary', 'x'.repeat(401)],
    ['body', 'x'.repeat(20_001)],
    ['body', ' \n'],
    ['sourceUrl', 'javascript:alert(1)'],
    ['sourceUrl', 'weekly.example/indigo'],
    ['niches', ['weaving', 'mining']],
  ] as const) {
    const answer = await asha.send('POST', '/news', { ...story(), [field]: value });
    expect(answer).toMatchObject(refusal(400, 'invalid', { field }));
  }
  const params = { id: randomUUID() };
  expect(await asha.attempt(newsApi.edit, { params, body: story() })).toMatchObject(refusal(404, 'not_found'));
  expect(await asha.attempt(newsApi.publish, { params })).toMatchObject(refusal(404, 'not_found'));
});

test("an image is its uploader's to attach, outlasts another editor's edit, and goes when replaced", async () => {
  const { server, asha, jon, reader } = await newsroom();
  const stolen = await asha.attempt(newsApi.create, { body: story({ imageUrl: await uploadImage(reader) }) });
  expect(stolen).toMatchObject(refusal(400, 'invalid'));
  expect(await asha.all(newsApi.editorList)).toEqual([]);

  const { id, imageUrl } = await publish(asha, { imageUrl: await uploadImage(asha) });
  const edit = (changes) => jon.call(newsApi.edit, { params: { id }, body: story(changes) });
  expect(await edit({ imageUrl })).toMatchObject({ imageUrl });
  expect(await edit({})).toMatchObject({ imageUrl });
  server.clock.advance(3 * DAY);
  expect(await statusOf(imageUrl)).toBe(200);

  const replaced = await edit({ imageUrl: await uploadImage(jon) });
  expect([await statusOf(imageUrl), await statusOf(replaced.imageUrl)]).toEqual([404, 200]);
  expect(await edit({ imageUrl: null })).toMatchObject({ imageUrl: null });
  expect(await statusOf(replaced.imageUrl)).toBe(404);
});

test("news outlasts its editor's account, without their image", async () => {
  const { asha, reader } = await newsroom();
  const item = await publish(asha, { imageUrl: await uploadImage(asha) });
  expect((await asha.send('DELETE', '/account')).status).toBe(204);
  expect(await reader.all(newsApi.list)).toEqual([{ ...item, imageUrl: null }]);
  expect(await statusOf(item.imageUrl)).toBe(404);
});

test('a role follows the settings, for sessions that are already open too', async () => {
  const env = { EDITORS: 'both@mill.example', MODERATORS: 'both@mill.example' };
  const server = await testServer({ env });
  const both = await server.member('Both', { email: 'both@mill.example' });
  expect((await both.call(accountsApi.current)).user.staffRoles).toEqual(['moderator', 'editor']);
  await draft(both);

  env.EDITORS = '';
  await server.restart();
  expect(await both.attempt(newsApi.create, { body: story() })).toMatchObject(refusal(403, 'forbidden'));
  expect((await both.send('GET', '/moderation/queue')).status).toBe(200);
});
