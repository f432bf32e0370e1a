import type { Acknowledgement, ClientEvents } from '@textile/contract';
import type { z } from 'zod';
import { authenticate, type Caller, isDueForCheck, resumeSession, sessionExists } from '../accounts';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { toRefusal } from '../toRefusal';
import { memberRoom, sessionRoom, type SocketServer } from './events';

export interface SocketRouter {
  /** Handles a client's event. What the handler returns, or the refusal that it throws, is the acknowledgement. */
  on<T>(
    name: keyof ClientEvents,
    shape: z.ZodType<T>,
    handler: (payload: T, caller: Caller) => Promise<object | void>,
  ): void;
}

type Handler = (payload: unknown, caller: Caller) => Promise<object | void>;

export function serveSockets(io: SocketServer, ctx: Context): void {
  const handlers = new Map<string, Handler>();
  const router: SocketRouter = {
    on(name, shape, handler) {
      handlers.set(name, (payload, caller) => {
        const parsed = shape.safeParse(payload);
        if (!parsed.success) throw new Refusal('invalid');
        return handler(parsed.data, caller);
      });
    },
  };
  for (const feature of ctx.features) feature.socketEvents?.(router, ctx);

  async function answer(admitted: Promise<Caller>, name: string, payload: unknown): Promise<Acknowledgement> {
    try {
      const caller = await admitted;
      const handler = handlers.get(name);
      if (!handler) throw new Refusal('invalid');
      return { ok: true, ...(await handler(payload, caller)) };
    } catch (error) {
      return { ok: false, code: toRefusal(error, ctx.log).body.code };
    }
  }

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    authenticate(ctx, typeof token === 'string' ? token : undefined).then(
      (caller) => {
        socket.data.caller = caller;
        next();
      },
      (error: unknown) => next(new Error(toRefusal(error, ctx.log).body.code)),
    );
  });

  io.on('connection', (socket) => {
    const { userId, sessionId } = socket.data.caller;
    void socket.join([memberRoom(userId), sessionRoom(sessionId)]);
    // A sign-out between the handshake and joining the session's room would have missed this socket.
    sessionExists(ctx.db, sessionId).then(
      (exists) => exists || socket.disconnect(true),
      () => socket.conn.close(),
    );

    async function admit(): Promise<Caller> {
      if (isDueForCheck(ctx, socket.data.caller)) socket.data.caller = await resumeSession(ctx, sessionId);
      return socket.data.caller;
    }
    // One chain of checks, so that events reach their handlers in the order in which they came.
    let admitted = Promise.resolve(socket.data.caller);
    socket.onAny(async (name: string, ...parts: unknown[]) => {
      admitted = admitted.then(admit, admit);
      const outcome = await answer(admitted, name, parts[0]);
      const acknowledge = parts.at(-1);
      if (typeof acknowledge === 'function') acknowledge(outcome);
    });
  });
}
