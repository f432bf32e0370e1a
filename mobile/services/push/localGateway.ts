import type { Notice } from '@textile/contract';
import type { Transport } from '@/services/socket/transport';
import type { PushGateway } from './gateway';

/** Fires for each notification that joins the in-app list, and so only while the app is running. */
export function createLocalGateway(transport: Transport): PushGateway {
  const listeners = new Set<(notice: Notice) => void>();
  let stop: (() => void) | undefined;
  return {
    async register() {
      stop ??= transport.on('notification:new', (notice) => listeners.forEach((listener) => listener(notice)));
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async unregister() {
      stop?.();
      stop = undefined;
    },
  };
}
