import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyRequest } from 'fastify';
import { openSqlite } from '../../src/db/sqlite';
import { Refusal } from '../../src/refusal';
import { startTestServer, type TestServerOptions } from './testServer';

export interface Fault {
  /** The start of the calls that it hits, such as `POST /api/posts`. */
  call: string;
  /** `fail` answers 500, `drop` cuts the line before the work, and `loseAnswer` after it. */
  effect?: 'fail' | 'drop' | 'loseAnswer';
  delay?: number;
  /** Every call, unless stated. */
  times?: number;
}

/** The real server on an in-memory database, which a test can make fail or delay. */
export async function startStandIn(options: TestServerOptions = {}) {
  const faults: Fault[] = [];
  const calls: { call: string; body: unknown }[] = [];
  const struck = new WeakMap<FastifyRequest, Fault>();

  const server = await startTestServer({
    ...options,
    engine: openSqlite(':memory:'),
    beforeListening({ app }) {
      app.addHook('preValidation', async (request, reply) => {
        const call = `${request.method} ${request.url}`;
        calls.push({ call, body: request.body });
        const fault = faults.find((one) => call.startsWith(one.call) && one.times !== 0);
        if (!fault) return;
        if (fault.times) fault.times -= 1;
        struck.set(request, fault);
        await sleep(fault.delay ?? 0);
        if (fault.effect === 'fail') throw new Refusal('internal');
        if (fault.effect === 'drop') reply.hijack().raw.destroy();
      });
      app.addHook('onSend', async (request) => {
        if (struck.get(request)?.effect === 'loseAnswer') request.socket.destroy();
      });
    },
  });

  return Object.assign(server, {
    /** Every call received so far. */
    calls: () => calls,
    inject: (fault: Fault) => void faults.push({ ...fault }),
    heal: () => void faults.splice(0),
  });
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
