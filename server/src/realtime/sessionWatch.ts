import { SECOND } from '../adapters/clock';
import { repeat } from '../adapters/repeat';
import type { Context } from '../context';
import type { SocketServer } from './events';

const CHECK_EVERY = 3 * SECOND;

async function closeEndedSessions(io: SocketServer, { db }: Context): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  if (sockets.length === 0) return;
  const held = db.dialect.rows(
    { id: 'text' },
    sockets.map(({ data }) => ({ id: data.caller.sessionId })),
  );
  const rows = await db.query
    .selectFrom(held.as('held'))
    .leftJoin('sessions', 'sessions.id', 'held.id')
    .select('held.id')
    .where('sessions.id', 'is', null)
    .execute();
  const ended = new Set(rows.map(({ id }) => id));
  for (const socket of sockets) if (ended.has(socket.data.caller.sessionId)) socket.disconnect(true);
}

/**
 * Word of a sign-out on another server is lost if that server dies or cannot reach Redis,
 * so each server also asks the database. Returns the function that stops it.
 */
export function watchSessions(io: SocketServer, ctx: Context): () => Promise<void> {
  return repeat(CHECK_EVERY, () =>
    closeEndedSessions(io, ctx).catch((err: unknown) =>
      ctx.log.warn({ err }, 'Could not check the sessions of sockets'),
    ),
  );
}
