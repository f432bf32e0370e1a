import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { type Clock, MINUTE, systemClock } from './adapters/clock';
import { createLimits } from './adapters/limits';
import { createLog } from './adapters/log';
import { createMailer, type Mailer } from './adapters/mail';
import { openMediaFiles } from './adapters/mediaFiles';
import { repeat } from './adapters/repeat';
import type { Config } from './config';
import type { Context } from './context';
import { migrate } from './db/migrate';
import { databaseOn, openEngine } from './db/open';
import { loadSecret } from './db/secrets';
import type { Engine } from './db/store';
import { features } from './features';
import { createApp } from './http/app';
import { stopListening } from './http/stopListening';
import { joinCluster } from './realtime/cluster';
import { eventsOn, type SocketServer } from './realtime/events';
import { watchSessions } from './realtime/sessionWatch';
import { serveSockets } from './realtime/socketRouter';

export interface ServerOptions {
  /** The app's web build, if it is to be served. */
  webFolder?: string;
  clock?: Clock;
  log?: Logger;
  mailer?: Mailer;
  engine?: Engine;
}

export interface NetworkServer {
  ctx: Context;
  app: FastifyInstance;
  io: SocketServer;
  /** Resolves to the address that it listens on. */
  listen(): Promise<string>;
  sweep(): Promise<void>;
  close(): Promise<void>;
}

/** Opens and migrates the database, and puts the server together. */
export async function assembleServer(config: Config, options: ServerOptions = {}): Promise<NetworkServer> {
  const { clock = systemClock, log = createLog(config), mailer = createMailer(config) } = options;
  const db = databaseOn(options.engine ?? openEngine(config, log), log);
  await migrate(db);

  let address = '';
  const closing = new AbortController();
  const io: SocketServer = new Server({ serveClient: false, cors: { origin: '*' } });
  const cluster = config.REDIS_URL ? await joinCluster(config.REDIS_URL, io, log) : undefined;
  const ctx: Context = {
    config,
    clock,
    log,
    db,
    mailer,
    features,
    events: eventsOn(io),
    limits: createLimits(config, clock, cluster?.counters),
    cluster,
    mediaFiles: await openMediaFiles(config),
    signingKey: await loadSecret(db, 'media-links'),
    closing: closing.signal,
    publicUrl: () => config.PUBLIC_URL ?? address,
  };
  const app = await createApp(ctx, options.webFolder);
  io.attach(app.server);
  serveSockets(io, ctx);

  async function sweep(): Promise<void> {
    for (const feature of features)
      await feature.sweep?.(ctx).catch((err: unknown) => log.error({ err }, 'A sweep failed'));
  }
  const stopSweeping = repeat(MINUTE, sweep);
  const stopWatching = cluster && watchSessions(io, ctx);

  return {
    ctx,
    app,
    io,
    sweep,
    async listen() {
      address = await app.listen({ host: config.HOST, port: config.PORT });
      return address;
    },
    async close() {
      closing.abort();
      // Dropping the transports, and not the sockets, tells clients to come back.
      io.use((_, next) => next(new Error('unavailable')));
      io.engine.close();
      await Promise.all([stopListening(app), stopSweeping(), stopWatching?.()]);
      await cluster?.leave();
      await db.close();
    },
  };
}
