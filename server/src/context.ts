import type { Logger } from 'pino';
import type { Clock } from './adapters/clock';
import type { Limits } from './adapters/limits';
import type { Mailer } from './adapters/mail';
import type { MediaFiles } from './adapters/mediaFiles';
import type { Config } from './config';
import type { Database } from './db/store';
import type { Feature } from './feature';
import type { Cluster } from './realtime/cluster';
import type { Events } from './realtime/events';

/** Everything that a feature depends on. */
export interface Context {
  config: Config;
  clock: Clock;
  log: Logger;
  db: Database;
  events: Events;
  /** Present when Redis joins this server to others. */
  cluster?: Cluster;
  mailer: Mailer;
  limits: Limits;
  mediaFiles: MediaFiles;
  /** Signs media links. It lives in the database, so that every server has the same one. */
  signingKey: string;
  features: readonly Feature[];
  /** Aborts when the server begins to close, so that background work ends before the database does. */
  closing: AbortSignal;
  /** The base of links that leave the server. */
  publicUrl(): string;
}
