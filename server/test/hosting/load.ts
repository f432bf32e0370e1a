import { connectionsApi, postsApi } from '@textile/contract';
import { expect } from 'vitest';
import { connect } from '../support';
import { history, join, send } from './support';

/** Writers of messages, posts and invitations, who remember what was acknowledged. */
export async function writersOn(server) {
  const members = [];
  for (let at = 0; at < 30; at++) members.push(await join(server, `Member${at}`));
  const [mei, ivan] = members;
  const { conversationId } = await connect(mei, ivan);
  const strangers = members.flatMap((from, at) => members.slice(Math.max(at + 1, 2)).map((to) => [from, to]));
  const acknowledged = { messages: [], posts: [], invitations: [] };
  let made = 0;

  const post = (body) =>
    mei.call(postsApi.publish, { body: { localId: body, type: 'update', body, visibility: 'public' } });
  const unanswered = { messages: [], posts: [] };

  /** Writes what went unanswered before, as the app would, and then new things until a write fails or `isDone`. */
  async function keepWriting(kind: 'messages' | 'posts', write, isDone) {
    while (!isDone()) {
      const body = unanswered[kind].pop() ?? `${kind} ${++made}`;
      if (!(await write(body).catch(() => false))) return void unanswered[kind].push(body);
      acknowledged[kind].push(body);
    }
  }
  async function keepInviting() {
    for (const [from, to] of strangers.splice(0, 20)) {
      acknowledged.invitations.push((await from.call(connectionsApi.invite, { body: { addresseeId: to.id } })).id);
    }
  }

  return {
    mei,
    ivan,
    conversationId,
    acknowledged,
    async write({ url }, isDone = () => false) {
      for (const member of members) member.url = url;
      const sockets = [await mei.openSocket(), await mei.openSocket()];
      await Promise.all([
        ...sockets.map((socket) =>
          keepWriting(
            'messages',
            async (body) => socket.connected && (await send(socket, conversationId, body)).ok,
            isDone,
          ),
        ),
        ...sockets.map(() => keepWriting('posts', post, isDone)),
        keepInviting().catch(() => {}),
      ]);
    },
    async expectEachOnce({ url }, expected = acknowledged) {
      for (const member of members) member.url = url;
      const messages = await history(ivan, conversationId);
      expect(messages.map(({ seq }) => seq)).toEqual(messages.map((_, at) => at + 1));
      const invitations = await Promise.all(
        members.map((member) => member.all(connectionsApi.invitations, { query: { box: 'sent', limit: 100 } })),
      );
      const stored = {
        messages: messages.map(({ body }) => body),
        posts: (await mei.all(postsApi.byMember, { params: { id: mei.id }, query: { limit: 100 } })).map(
          ({ body }) => body,
        ),
        invitations: invitations.flat().map(({ id }) => id),
      };
      for (const [kind, items] of Object.entries(stored)) {
        const distinct = new Set(items);
        expect(distinct.size, `doubled ${kind}`).toBe(items.length);
        expect(expected[kind].length, kind).toBeGreaterThan(0);
        expect(
          expected[kind].filter((item) => !distinct.has(item)),
          `lost ${kind}`,
        ).toEqual([]);
      }
    },
  };
}
