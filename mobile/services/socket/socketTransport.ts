import { io } from 'socket.io-client';
import type { Transport } from './transport';

interface SocketOptions {
  url: string;
  token: string;
  onUnauthenticated(): void;
  acknowledgeWithin?: number;
  firstRetryAfter?: number;
}

const LONGEST_RETRY = 15_000;

export function createSocketTransport({
  url,
  token,
  onUnauthenticated,
  acknowledgeWithin = 10_000,
  firstRetryAfter = 500,
}: SocketOptions): Transport {
  const socket = io(url, {
    auth: { token },
    // Polling would tie each member to one server of several.
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: firstRetryAfter,
    reconnectionDelayMax: LONGEST_RETRY,
  });

  // Socket.IO does not retry once the server has said no. The next handshake tells whether the session has ended.
  let retry: ReturnType<typeof setTimeout> | undefined;
  let refusals = 0;
  function retryIfRefused(): void {
    if (!socket.active)
      retry = setTimeout(() => socket.connect(), Math.min(firstRetryAfter * 2 ** refusals++, LONGEST_RETRY));
  }
  socket.on('connect', () => (refusals = 0));
  socket.on('connect_error', ({ message }) => (message === 'unauthenticated' ? onUnauthenticated() : retryIfRefused()));
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && retryIfRefused());

  function close(): void {
    clearTimeout(retry);
    socket.disconnect();
  }

  return {
    isConnected: () => socket.connected,
    on(name: string, listener) {
      socket.on(name, listener);
      return () => void socket.off(name, listener);
    },
    // Socket.IO would buffer the event, and send it later behind the caller's back.
    request: (name: string, payload) =>
      socket.connected
        ? socket.timeout(acknowledgeWithin).emitWithAck(name, payload)
        : Promise.reject(new Error('The socket is down')),
    open() {
      if (socket.connected) return;
      // Closing first cuts short any wait between retries.
      close();
      socket.connect();
    },
    close,
  };
}
