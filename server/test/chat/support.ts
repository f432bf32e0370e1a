import { randomUUID } from 'node:crypto';
import { chatApi } from '@textile/contract';
import { connect, type TestMember, testServer } from '../support';
import type { TestServerOptions } from '../support/testServer';

/** One of the member's devices, with a conversation in hand. */
export async function device(member: TestMember, conversationId: string) {
  const socket = await member.openSocket();
  return Object.assign(socket, {
    say: (body: string, clientId: string = randomUUID()) =>
      socket.emitWithAck('message:send', { conversationId, body, clientId }),
    read: (seq: number) => socket.emitWithAck('thread:read', { conversationId, seq }),
  });
}

/** Mei and Ivan, connected, each with a socket open. */
export async function chatting(options?: TestServerOptions) {
  const server = await testServer(options);
  const mei = await server.member('Mei Lin');
  const ivan = await server.member('Иван Петров');
  const connection = await connect(mei, ivan, 'We met at the yarn fair');
  const id = connection.conversationId!;
  return { server, mei, ivan, connection, id, meis: await device(mei, id), ivans: await device(ivan, id) };
}

export const historyOf = (member: TestMember, id: string) =>
  member.all(chatApi.messages, { params: { id }, query: { after: 0, limit: 100 } });

export const conversationOf = (member: TestMember, id: string) => member.call(chatApi.conversation, { params: { id } });

export const upTo = (count: number, first = 1) => Array.from({ length: count }, (_, index) => first + index);
