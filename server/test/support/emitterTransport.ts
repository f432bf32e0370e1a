import { EventEmitter } from 'node:events';
import type { Transport } from '../../../mobile/services/socket/transport';
import { authenticate } from '../../src/accounts';
import type { Context } from '../../src/context';
import { toRefusal } from '../../src/toRefusal';

/**
 * The app's transport with no socket: an in-process emitter wired to the server's own handlers and events.
 * Returns the function that makes one for a session.
 */
export function emitterTransports(ctx: Context) {
  const handlers = new Map();
  for (const feature of ctx.features)
    feature.socketEvents?.({ on: (name, shape, handle) => handlers.set(name, { shape, handle }) }, ctx);

  const members = new EventEmitter();
  const { emit } = ctx.events;
  ctx.events.emit = (userIds, name, ...payload) => {
    emit(userIds, name, ...payload);
    for (const userId of new Set(userIds)) members.emit(userId, name, ...payload);
  };

  return ({ id, token }: { id: string; token?: string }) => {
    const device = new EventEmitter();
    let isConnected = false;
    function setConnected(now: boolean) {
      if (isConnected === now) return;
      isConnected = now;
      device.emit(now ? 'connect' : 'disconnect');
    }

    const transport = {
      /** A test sets this to lose the events that it picks. */
      loses: (_name: string, _payload) => false,
      isConnected: () => isConnected,
      on(name, listener) {
        device.on(name, listener);
        return () => void device.off(name, listener);
      },
      async request(name, payload) {
        if (!isConnected) throw new Error('The line is down');
        const { shape, handle } = handlers.get(name);
        const { success, data } = shape.safeParse(payload);
        if (!success) return { ok: false, code: 'invalid' };
        const answer = await authenticate(ctx, token)
          .then(async (caller) => ({ ok: true, ...(await handle(data, caller)) }))
          .catch((error) => ({ ok: false, code: toRefusal(error, ctx.log).body.code }));
        if (!isConnected || transport.loses('acknowledgement', answer)) throw new Error('No acknowledgement came');
        return answer;
      },
      open: () => setConnected(true),
      close: () => setConnected(false),
    } satisfies Transport & { loses: unknown };

    members.on(id, (name, payload) => isConnected && !transport.loses(name, payload) && device.emit(name, payload));
    return transport;
  };
}
