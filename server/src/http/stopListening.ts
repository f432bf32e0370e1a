import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { SECOND } from '../adapters/clock';

const GRACE = 5 * SECOND;

/** Takes no more connections, and gives the calls in hand a few seconds. A phone gone silent is not waited for longer. */
export async function stopListening(app: FastifyInstance): Promise<void> {
  // Node would keep a connection alive after its last answer, and wait for it.
  const reaper = setInterval(() => app.server.closeIdleConnections(), 50);
  await Promise.race([app.close(), sleep(GRACE, undefined, { ref: false })]).finally(() => clearInterval(reaper));
  app.server.closeAllConnections();
}
