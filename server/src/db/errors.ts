/** True when a write names a row that has just gone, such as an account deleted in the same instant. */
export function isMissingReference(error: unknown): boolean {
  const { code } = error as { code?: string };
  return code === '23503' || code === 'SQLITE_CONSTRAINT_FOREIGNKEY';
}

const OUTAGE_CODE =
  /^(E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH|NOSPC)|(08|53|57)\w{3}|25006|25P03|SQLITE_(FULL|BUSY|IOERR)\w*)$/;
// pg gives these no code.
const OUTAGE_MESSAGE = /Connection terminated|when trying to connect|not queryable|Query read timeout/;

/** True when the database is out of reach, out of room, shutting down or left read-only by a failover. */
export function isOutage(error: unknown): boolean {
  const { code, message } = error as { code?: string; message?: string };
  return OUTAGE_CODE.test(code ?? '') || OUTAGE_MESSAGE.test(message ?? '');
}

/** True when PostgreSQL undid a transaction for another's sake: to end a deadlock, or because the other took its key. */
export function isLostRace(error: unknown): boolean {
  const { code } = error as { code?: string };
  return code === '40P01' || code === '23505';
}
