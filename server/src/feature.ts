import type { ReportTarget } from '@textile/contract';
import type { Context } from './context';
import type { Transaction } from './db/store';
import type { Router } from './http/router';
import type { Reportable } from './moderation/reportable';
import type { SocketRouter } from './realtime/socketRouter';

/** What a feature folder gives to the rest of the server. */
export interface Feature {
  routes(api: Router, ctx: Context): void;
  /** Called once, to register the handlers of the feature's socket events. */
  socketEvents?(sockets: SocketRouter, ctx: Context): void;
  /** The kinds of item that members can report. */
  reportable?: Partial<Record<ReportTarget, Reportable>>;
  /** Does what foreign keys cannot, such as correcting others' counts, before the account's rows cascade away. */
  beforeAccountDeletion?(ctx: Context, tx: Transaction, userId: string): Promise<void>;
  /** Clears what has expired. Runs every minute, on every server. */
  sweep?(ctx: Context): Promise<void>;
}
