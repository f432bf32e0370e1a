import type { ClientEvents, ServerEvents } from '@textile/contract';
import type { DefaultEventsMap, Server } from 'socket.io';
import type { Caller } from '../accounts';

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, { caller: Caller }>;

export const memberRoom = (userId: string): string => `member:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Reaches members' devices, on whichever server they are connected to. Call it after commit. */
export interface Events {
  emit<Name extends keyof ServerEvents>(
    userIds: readonly string[],
    name: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ): void;
  closeSessions(sessionIds: readonly string[]): void;
}

export function eventsOn(io: SocketServer): Events {
  // To Socket.IO, an empty list of rooms means everyone.
  return {
    emit(userIds, name, ...payload) {
      if (userIds.length > 0) (io as Server).to(userIds.map(memberRoom)).emit(name, ...payload);
    },
    closeSessions(sessionIds) {
      if (sessionIds.length > 0) io.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
    },
  };
}
