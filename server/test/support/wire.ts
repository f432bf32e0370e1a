import { type Endpoint, pathOf } from '@textile/contract';
import { io, type Socket } from 'socket.io-client';

// What the tests' client and the benchmark's have in common.

/** The path under `/api`, with its query string, and the body of one call. */
export function requestOf(endpoint: Endpoint, input: object = {}): { path: string; body?: object } {
  const { params, query = {}, body } = input as { params?: object; query?: object; body?: object };
  const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
  return { path: `${pathOf(endpoint, params)}?${search.toString()}`, body };
}

/** A connected socket that never reconnects. `prepare` runs before its first event. */
export function openSocket(url: string, token?: string, prepare?: (socket: Socket) => void): Promise<Socket> {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  prepare?.(socket);
  return new Promise((resolve, reject) => socket.once('connect', () => resolve(socket)).once('connect_error', reject));
}
