import { createAdapter } from '@socket.io/redis-streams-adapter';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import { MINUTE, SECOND } from '../adapters/clock';
import { SetupError } from '../config';
import type { SocketServer } from './events';

const STREAM = 'textile-network:events';
/** Each sweep renews it, so the stream goes once every server has stopped. */
const STREAM_LIFETIME = 3 * MINUTE;

/** This server's tie, through Redis, to the others on the same database. */
export interface Cluster {
  /** Fails at once while Redis is away, so that no request waits on it. */
  counters: Redis;
  isCutOff(): boolean;
  /** Events hold members' messages, which must not linger outside the database. */
  forgetOldEvents(): Promise<void>;
  leave(): Promise<void>;
}

export async function joinCluster(url: string, io: SocketServer, log: Logger): Promise<Cluster> {
  const retryStrategy = (): number => SECOND / 2;
  const counters = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    commandTimeout: SECOND,
    socketTimeout: 5 * SECOND,
    retryStrategy,
  });
  let cause = '';
  counters.on('error', (error) => (cause = error.message));
  await counters.connect().catch(() => {
    counters.disconnect();
    throw new SetupError(`REDIS_URL: cannot reach Redis (${cause})`);
  });

  // What this server has to tell the others waits in the client's queue until Redis is back.
  const events = new Redis(url, { maxRetriesPerRequest: null, retryStrategy }).on('error', () => {});
  io.adapter(createAdapter(events, { streamName: STREAM, onlyPlaintext: true }));
  await events.ping();

  // Cut off, a server would miss sign-outs and messages. It holds no sockets, and apps catch up when they return.
  let isCutOff = false;
  io.use((_, next) => next(isCutOff ? new Error('unavailable') : undefined));
  function follow(): void {
    const wasCutOff = isCutOff;
    isCutOff = counters.status !== 'ready' || events.status !== 'ready';
    if (isCutOff === wasCutOff) return;
    if (!isCutOff) return log.info('Redis is back');
    log.error('Lost Redis: live chat is paused until it is back');
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }
  for (const client of [counters, events]) client.on('close', follow).on('ready', follow);

  return {
    counters,
    isCutOff: () => isCutOff,
    async forgetOldEvents() {
      // An event's id is a time by Redis's clock.
      const [seconds] = await counters.time();
      await counters.xtrim(STREAM, 'MINID', Number(seconds) * SECOND - MINUTE);
      await counters.pexpire(STREAM, STREAM_LIFETIME);
    },
    async leave() {
      for (const client of [counters, events]) client.off('close', follow);
      await io.sockets.adapter.close();
      counters.disconnect();
      // Quitting sends the last events first, but would wait for ever on a Redis that is away.
      if (isCutOff) events.disconnect();
      else await Promise.all([events.pexpire(STREAM, STREAM_LIFETIME), events.quit()]);
    },
  };
}
