import { connectionsApi, moderationApi } from '@textile/contract';
import { expect, test } from 'vitest';
import { draft } from '../news/story';
import { connect, invite, testServer } from '../support';
import { routesOf, STAFF } from './routes';

test('no list or page shows what is private to an outsider, or anything of a member to one they blocked', async () => {
  const server = await testServer({ env: STAFF });
  const owner = await server.member('OWNER', { email: 'secret-address@mill.example' });
  const [friend, outsider, blocked, invited] = await Promise.all(
    ['Mei', 'Ivan', 'Ana', 'Bo'].map((name) => server.member(name)),
  );
  const moderator = await server.member('Noor', { email: STAFF.MODERATORS });
  const editor = await server.member('Asha', { email: STAFF.EDITORS });
  const { id: connectionId, conversationId } = await connect(owner, friend, 'secret note');
  const ids = [owner.id, friend.id, connectionId, conversationId, (await invite(owner, invited, 'secret note')).id];
  ids.push((await draft(editor, { headline: 'secret draft' })).id);

  async function write(member, method: string, path: string, body?: object) {
    const answer = await member.send(method, path, body);
    expect(answer.status, path).toBeLessThan(300);
    if (answer.body?.id) ids.push(answer.body.id);
    return answer.body?.id;
  }
  const post = (author, body: string, visibility = 'public') =>
    write(author, 'POST', '/posts', { localId: body, type: 'update', body, visibility });
  const comment = (author, postId: string, body: string) =>
    write(author, 'POST', `/posts/${postId}/comments`, { body });
  const listing = { kind: 'job', description: 'Days', niche: 'weaving', skills: [], country: 'PT', remote: true };
  const job = (title: string) => write(owner, 'POST', '/opportunities', { ...listing, title });

  const [shared, openJob] = [await post(friend, 'Hello'), await job('OWNER job')];
  await post(owner, 'OWNER post');
  await comment(owner, shared, 'OWNER comment');
  await comment(owner, await post(blocked, 'Good day'), 'OWNER reply');
  await comment(friend, await post(owner, 'secret post', 'connections'), 'secret reply');
  await write(friend, 'POST', `/opportunities/${openJob}/applications`, { message: 'secret application' });
  await write(blocked, 'POST', `/opportunities/${openJob}/applications`, { message: 'Interested' });
  await write(owner, 'PUT', '/me/contact-details', { email: 'secret-contact@mill.example', phone: '', website: '' });
  await write(owner, 'PUT', `/members/${friend.id}/private-note`, { note: 'secret private note' });
  await (
    await owner.openSocket()
  ).emitWithAck('message:send', { conversationId, body: 'secret message', clientId: '1' });

  const hidden = {
    post: await post(owner, 'secret hidden post'),
    comment: await comment(owner, shared, 'secret hidden comment'),
    opportunity: await job('secret hidden job'),
  };
  await write(outsider, 'PUT', `/me/saved-opportunities/${hidden.opportunity}`);
  await write(blocked, 'PUT', `/me/saved-opportunities/${openJob}`);
  for (const [targetType, targetId] of Object.entries(hidden)) {
    await write(friend, 'POST', '/reports', { targetType, targetId, reason: 'spam' });
    await moderator.call(moderationApi.hide, { params: { targetType: targetType as never, targetId } });
  }
  await owner.call(connectionsApi.block, { params: { memberId: blocked.id } });

  const reads = (await routesOf(server)).filter((route) => route.method === 'GET');
  const paths = new Set(reads.flatMap(({ pathWith }) => ids.map((id) => pathWith(() => id))));
  async function found(viewer, words: RegExp) {
    const places = [];
    for (const path of paths) {
      const [match] = words.exec(JSON.stringify(await viewer.send('GET', path))) ?? [];
      if (match) places.push(`${path}: ${match}`);
    }
    return places;
  }
  expect((await found(owner, /secret/)).length).toBeGreaterThan(8);
  expect(await found(outsider, /secret[^"]*/)).toEqual([]);
  expect(await found(blocked, /(secret|OWNER)[^"]*/)).toEqual([]);
});
