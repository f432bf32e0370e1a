import { type ConnectionAction, connectionsApi, profilesApi } from '@textile/contract';
import { type TestMember, testServer } from '../support';

/** A server with a frozen clock and two members who are strangers. */
export async function strangers() {
  const server = await testServer();
  server.clock.freeze();
  return { server, ana: await server.member('Ana'), bo: await server.member('Bo') };
}

export const tryInvite = (requester: TestMember, addressee: { id: string }, note?: string) =>
  requester.attempt(connectionsApi.invite, { body: { addresseeId: addressee.id, note } });

export const act = (member: TestMember, action: ConnectionAction, { id }: { id: string }) =>
  member.attempt(connectionsApi[action], { params: { id } });

export const block = (member: TestMember, { id }: { id: string }) =>
  member.call(connectionsApi.block, { params: { memberId: id } });

export const unblock = (member: TestMember, { id }: { id: string }) =>
  member.call(connectionsApi.unblock, { params: { memberId: id } });

export const saveNote = (member: TestMember, { id }: { id: string }, note: string) =>
  member.attempt(connectionsApi.savePrivateNote, { params: { id }, body: { note } });

export const detailsOf = (viewer: TestMember, { id }: { id: string }) =>
  viewer.call(connectionsApi.details, { params: { id } });

export const standing = async (viewer: TestMember, { id }: { id: string }) =>
  (await viewer.call(profilesApi.get, { params: { id } })).relationship;

export const connectionNames = async (member: TestMember, query = {}) =>
  (await member.all(connectionsApi.list, { query })).map((connection) => connection.member.name);

export const iso = (time: number) => new Date(time).toISOString();
