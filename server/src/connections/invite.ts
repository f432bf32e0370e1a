import type { Connection } from '@textile/contract';
import { DAY, isoTime } from '../adapters/clock';
import type { Context } from '../context';
import { newId } from '../db/ids';
import { memberLock, type Store } from '../db/store';
import { memberColumns, presentMember } from '../members';
import { notify } from '../notifications';
import { notFound, Refusal } from '../refusal';
import { notBlocked } from './conditions';
import { presentConnection } from './present';
import { announceRelationship, loadHistory, pairLock } from './relationships';
import { isLive, pairOf, relationshipIn, waitBeforeInviting } from './rules';
import type { ConnectionRow } from './tables';

const INVITATIONS_PER_DAY = 100;

async function checkDailyCap({ query }: Store, requesterId: string, now: number): Promise<void> {
  const oldest = await query
    .selectFrom('connections')
    .select('createdAt')
    .where('requesterId', '=', requesterId)
    .where('createdAt', '>', now - DAY)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .offset(INVITATIONS_PER_DAY - 1)
    .executeTakeFirst();
  if (oldest) throw new Refusal('invitation_limit', { canInviteAt: isoTime(oldest.createdAt + DAY) });
}

export async function invite(
  ctx: Context,
  requesterId: string,
  addresseeId: string,
  note: string | null,
): Promise<Connection> {
  if (requesterId === addresseeId)
    throw new Refusal('invalid', { field: 'addresseeId', message: 'You cannot invite yourself' });

  return ctx.db.transact(async (tx) => {
    await tx.lock(memberLock(requesterId), pairLock(requesterId, addresseeId));
    const profiles = await tx.query
      .selectFrom('profiles')
      .select([...memberColumns, 'hidden'])
      .where('userId', 'in', [requesterId, addresseeId])
      .where(notBlocked(requesterId, 'profiles.userId'))
      .execute();
    const requester = profiles.find((profile) => profile.userId === requesterId) ?? notFound();
    const addressee = profiles.find((profile) => profile.userId === addresseeId) ?? notFound();

    const now = ctx.clock.now();
    const history = await loadHistory(tx, requesterId, addresseeId);
    if (history.some(isLive))
      throw new Refusal('invitation_exists', { relationship: relationshipIn(history, requesterId, now) });
    if (addressee.hidden) notFound();
    if (requester.hidden)
      throw new Refusal('forbidden', { message: 'You cannot send invitations while your profile is hidden' });
    const wait = waitBeforeInviting(history, requesterId, now);
    if (wait) throw new Refusal(wait.code, { canInviteAt: isoTime(wait.until) });
    await checkDailyCap(tx, requesterId, now);

    const row: ConnectionRow = {
      id: newId(),
      pair: pairOf(requesterId, addresseeId),
      requesterId,
      addresseeId,
      note,
      status: 'pending',
      conversationId: null,
      createdAt: now,
      respondedAt: null,
      endedAt: null,
      endedBy: null,
    };
    await tx.query.insertInto('connections').values(row).execute();
    announceRelationship(ctx, tx, requesterId, addresseeId, [row]);
    await notify(ctx, tx, [{ userId: addresseeId, kind: 'invitation', refId: row.id, actorId: requesterId }]);
    return presentConnection(row, presentMember(ctx, addressee, relationshipIn([row], requesterId, now)));
  });
}
