import { type Connection, isBlank } from '@textile/contract';
import { sql } from 'kysely';
import { DAY, isoTime } from '../adapters/clock';
import type { Context } from '../context';
import { newId } from '../db/ids';
import { type Flag, memberLock, type Store } from '../db/store';
import { memberColumns, type MemberRow, presentMember } from '../members';
import { notify } from '../notifications';
import { notFound, Refusal } from '../refusal';
import { notBlocked } from './conditions';
import { presentConnection } from './present';
import { announceRelationship, loadHistory, pairLock } from './relationships';
import { isLive, pairOf, relationshipIn, waitBeforeInviting } from './rules';
import type { ConnectionRow } from './tables';

const INVITATIONS_PER_DAY = 100;

type Side = MemberRow & { hidden: Flag; hundredthLatestAt: number | null };

/** Both profiles, less one that a block hides, each with the time of the invitation that would fill the requester's day. */
function loadSides({ query }: Store, requesterId: string, addresseeId: string, now: number): Promise<Side[]> {
  const hundredthLatest = query
    .selectFrom('connections')
    .select('createdAt')
    .where('requesterId', '=', requesterId)
    .where('createdAt', '>', now - DAY)
    .orderBy('createdAt', 'desc')
    .limit(sql.lit(1))
    .offset(sql.lit(INVITATIONS_PER_DAY - 1));
  return query
    .selectFrom('profiles')
    .select([...memberColumns, 'hidden', hundredthLatest.as('hundredthLatestAt')])
    .where('userId', 'in', [requesterId, addresseeId])
    .where(notBlocked(requesterId, 'profiles.userId'))
    .execute();
}

function checkMayInvite(requester: Side, addressee: Side, history: readonly ConnectionRow[], now: number): void {
  if (history.some(isLive))
    throw new Refusal('invitation_exists', { relationship: relationshipIn(history, requester.userId, now) });
  if (addressee.hidden) notFound();
  if (requester.hidden)
    throw new Refusal('forbidden', { message: 'You cannot send invitations while your profile is hidden' });
  const wait = waitBeforeInviting(history, requester.userId, now);
  if (wait) throw new Refusal(wait.code, { canInviteAt: isoTime(wait.until) });
  if (requester.hundredthLatestAt !== null)
    throw new Refusal('invitation_limit', { canInviteAt: isoTime(requester.hundredthLatestAt + DAY) });
}

export async function invite(
  ctx: Context,
  requesterId: string,
  addresseeId: string,
  note: string,
): Promise<Connection> {
  if (requesterId === addresseeId)
    throw new Refusal('invalid', { field: 'addresseeId', message: 'You cannot invite yourself' });

  return ctx.db.transact(async (tx) => {
    await tx.lock(memberLock(requesterId), pairLock(requesterId, addresseeId));
    const now = ctx.clock.now();
    const sides = await loadSides(tx, requesterId, addresseeId, now);
    const requester = sides.find((side) => side.userId === requesterId) ?? notFound();
    const addressee = sides.find((side) => side.userId === addresseeId) ?? notFound();
    checkMayInvite(requester, addressee, await loadHistory(tx, requesterId, addresseeId), now);

    const row: ConnectionRow = {
      id: newId(),
      pair: pairOf(requesterId, addresseeId),
      requesterId,
      addresseeId,
      note: isBlank(note) ? null : note,
      status: 'pending',
      conversationId: null,
      createdAt: now,
      respondedAt: null,
      endedAt: null,
      endedBy: null,
    };
    await tx.query.insertInto('connections').values(row).execute();
    announceRelationship(ctx, tx, requesterId, addresseeId, [row]);
    announceRelationship(ctx, tx, addresseeId, requesterId, [row]);
    await notify(ctx, tx, [{ userId: addresseeId, kind: 'invitation', refId: row.id, actorId: requesterId }]);
    return presentConnection(row, presentMember(ctx, addressee, relationshipIn([row], requesterId, now)));
  });
}
