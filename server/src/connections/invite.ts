import { type Connection, isBlank } from '@textile/contract';
import { sql } from 'kysely';
import { DAY, isoTime } from '../adapters/clock';
import type { Context } from '../context';
import { inBatches } from '../db/batches';
import { newId } from '../db/ids';
import type { Flag, Store, Transaction } from '../db/store';
import { together } from '../db/together';
import { loadMemberRows, presentMember } from '../members';
import { notify } from '../notifications';
import { isGranted, notFound, orRefusal, Refusal } from '../refusal';
import { blockBetween } from './conditions';
import { presentConnection } from './present';
import { announceToBoth, loadHistories, lockBatch } from './relationships';
import { isLive, pairOf, relationshipIn, waitBeforeInviting } from './rules';
import type { ConnectionRow, Sides } from './tables';

const INVITATIONS_PER_DAY = 100;

interface Request extends Sides {
  note?: string | null;
}

/** What stands in the way of a request, apart from the pair's history. */
interface Obstacles extends Sides {
  isBlocked: Flag;
  requesterHidden: Flag | null;
  addresseeHidden: Flag | null;
  /** The time of the invitation that would fill the requester's day. */
  hundredthLatestAt: number | null;
}

async function loadObstacles(
  { query, dialect }: Store,
  requests: readonly Sides[],
  now: number,
): Promise<Map<string, Obstacles>> {
  const { rows } = await sql<Obstacles>`
    select given.*, cast(${blockBetween('given.requesterId', 'given.addresseeId')} as integer) as "isBlocked",
      (select hidden from profiles where "userId" = given."requesterId") as "requesterHidden",
      (select hidden from profiles where "userId" = given."addresseeId") as "addresseeHidden",
      (
        select "createdAt" from connections where connections."requesterId" = given."requesterId" and "createdAt" > ${now - DAY}
        order by "createdAt" desc limit 1 offset ${sql.lit(INVITATIONS_PER_DAY - 1)}
      ) as "hundredthLatestAt"
    from ${dialect.rows({ requesterId: 'text', addresseeId: 'text' }, requests)} as given`.execute(query);
  return new Map(rows.map((row) => [row.requesterId, row]));
}

function checkMayInvite(obstacles: Obstacles, history: readonly ConnectionRow[], now: number): void {
  const { requesterId, addresseeId, isBlocked, requesterHidden, addresseeHidden, hundredthLatestAt } = obstacles;
  if (requesterId === addresseeId)
    throw new Refusal('invalid', { field: 'addresseeId', message: 'You cannot invite yourself' });
  if (isBlocked || requesterHidden === null) notFound();
  if (history.some(isLive))
    throw new Refusal('invitation_exists', { relationship: relationshipIn(history, requesterId, now) });
  if (addresseeHidden) notFound();
  if (requesterHidden)
    throw new Refusal('forbidden', { message: 'You cannot send invitations while your profile is hidden' });
  const wait = waitBeforeInviting(history, requesterId, now);
  if (wait) throw new Refusal(wait.code, { canInviteAt: isoTime(wait.until) });
  if (hundredthLatestAt !== null)
    throw new Refusal('invitation_limit', { canInviteAt: isoTime(hundredthLatestAt + DAY) });
}

function pendingRow({ requesterId, addresseeId, note }: Request, now: number): ConnectionRow {
  return {
    id: newId(),
    pair: pairOf(requesterId, addresseeId),
    requesterId,
    addresseeId,
    note: note && !isBlank(note) ? note : null,
    status: 'pending',
    conversationId: null,
    createdAt: now,
    respondedAt: null,
    endedAt: null,
    endedBy: null,
  };
}

async function send(ctx: Context, tx: Transaction, rows: readonly ConnectionRow[]): Promise<void> {
  if (rows.length === 0) return;
  const given = tx.dialect.rows(
    {
      id: 'text',
      pair: 'text',
      requesterId: 'text',
      addresseeId: 'text',
      note: 'text',
      status: 'text',
      createdAt: 'integer',
    },
    rows,
  );
  for (const row of rows) announceToBoth(ctx, tx, row, [row]);
  await together(
    sql`
      insert into connections (id, pair, "requesterId", "addresseeId", note, status, "createdAt")
      select * from ${given} as given`.execute(tx.query),
    notify(
      ctx,
      tx,
      rows.map((row) => ({ userId: row.addresseeId, kind: 'invitation', refId: row.id, actorId: row.requesterId })),
    ),
  );
}

async function inviteAll(
  ctx: Context,
  tx: Transaction,
  requests: readonly Request[],
): Promise<(Connection | Refusal)[]> {
  const now = ctx.clock.now();
  const [, obstacles, historyOf, addressees] = await together(
    lockBatch(
      tx,
      requests.map(({ requesterId }) => requesterId),
      requests,
    ),
    loadObstacles(tx, requests, now),
    loadHistories(
      tx,
      requests.map(({ requesterId, addresseeId }) => pairOf(requesterId, addresseeId)),
    ),
    loadMemberRows(
      tx,
      requests.map(({ addresseeId }) => addresseeId),
    ),
  );

  const outcomes = requests.map((request) =>
    orRefusal(() => {
      const row = pendingRow(request, now);
      const addressee = addressees.get(row.addresseeId) ?? notFound();
      checkMayInvite(obstacles.get(row.requesterId) ?? notFound(), historyOf(row.pair), now);
      return { row, member: presentMember(ctx, addressee, relationshipIn([row], row.requesterId, now)) };
    }),
  );
  await send(
    ctx,
    tx,
    outcomes.filter(isGranted).map(({ row }) => row),
  );
  return outcomes.map((outcome) => (isGranted(outcome) ? presentConnection(outcome.row, outcome.member) : outcome));
}

/** Calls that arrive together share a transaction. Those of one requester or one pair take turns, to count each other. */
export function invitationQueue(ctx: Context): (request: Request) => Promise<Connection> {
  return inBatches<Request, Connection>(
    (requests) => ctx.db.transact((tx) => inviteAll(ctx, tx, requests)),
    ({ requesterId, addresseeId }) => [requesterId, pairOf(requesterId, addresseeId)],
  );
}
