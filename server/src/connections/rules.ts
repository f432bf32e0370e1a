import type { ConnectionAction, ConnectionStatus, Relationship } from '@textile/contract';
import { DAY, isoTime } from '../adapters/clock';
import { newId } from '../db/ids';
import { Refusal } from '../refusal';
import type { ConnectionRow, Sides } from './tables';

// The whole lifecycle, with no database in it:
//
//   pending ── accept ──▶ accepted ── remove ──▶ removed
//      ├────── decline ─▶ declined
//      └────── withdraw ▶ withdrawn

export const COOLDOWN = 30 * DAY;
const INVITATIONS_PER_PERSON = 3;

const TRANSITIONS: Record<
  ConnectionAction,
  { from: ConnectionStatus; to: ConnectionStatus; by: ('requesterId' | 'addresseeId')[] }
> = {
  accept: { from: 'pending', to: 'accepted', by: ['addresseeId'] },
  decline: { from: 'pending', to: 'declined', by: ['addresseeId'] },
  withdraw: { from: 'pending', to: 'withdrawn', by: ['requesterId'] },
  remove: { from: 'accepted', to: 'removed', by: ['requesterId', 'addresseeId'] },
};

const WHAT_HAPPENED: Record<ConnectionStatus, string> = {
  pending: 'This invitation has not been accepted',
  accepted: 'This invitation has already been accepted',
  declined: 'This invitation was declined',
  withdrawn: 'This invitation was withdrawn',
  removed: 'This connection was removed',
};

/** As much of a row as it takes to tell where two members stand. */
type Dealing = Pick<ConnectionRow, 'id' | 'requesterId' | 'status' | 'conversationId' | 'createdAt' | 'respondedAt'>;

export const pairOf = (a: string, b: string): string => (a < b ? `${a}:${b}` : `${b}:${a}`);
export const isLive = (row: Dealing): boolean => row.status === 'pending' || row.status === 'accepted';
export const hasBeenConnected = (history: readonly ConnectionRow[]): boolean =>
  history.some((row) => row.status === 'accepted' || row.status === 'removed');
export const otherSide = (row: Sides, userId: string): string =>
  row.requesterId === userId ? row.addresseeId : row.requesterId;

/** A row of a pair's history as an action left it, with that whole history. */
export interface Step {
  row: ConnectionRow;
  history: readonly ConnectionRow[];
  /** The actor had already done it, so nothing changed. */
  isRepeat: boolean;
}

export function applyAction(
  history: readonly ConnectionRow[],
  row: ConnectionRow,
  action: ConnectionAction,
  actorId: string,
  now: number,
): Step {
  const { from, to, by } = TRANSITIONS[action];
  const { status } = row;
  if (!by.some((side) => row[side] === actorId)) throw new Refusal('forbidden');
  if (status === to && (row.endedBy ?? actorId) === actorId) return { row, history, isRepeat: true };
  if (status !== from) {
    const relationship = relationshipIn(history, actorId, now);
    throw new Refusal('connection_changed', { status, message: WHAT_HAPPENED[status], relationship });
  }
  const changed = {
    ...row,
    status: to,
    // A pair has one conversation, however often it parts and connects.
    ...(action === 'accept' && {
      conversationId: history.find((one) => one.conversationId)?.conversationId ?? newId(),
    }),
    ...((action === 'accept' || action === 'decline') && { respondedAt: now }),
    ...(action !== 'accept' && { endedAt: now, endedBy: actorId }),
  };
  return { row: changed, history: history.map((one) => (one === row ? changed : one)), isRepeat: false };
}

/** What blocking does to the pair's live row. */
export function actionOfBlock(row: ConnectionRow, blockerId: string): ConnectionAction {
  if (row.status === 'accepted') return 'remove';
  return row.addresseeId === blockerId ? 'decline' : 'withdraw';
}

export interface Wait {
  code: 'invitation_cooldown' | 'invitation_limit';
  until: number;
}

/** Why and until when `requesterId` may not invite, given the pair's history. */
export function waitBeforeInviting(history: readonly Dealing[], requesterId: string, now: number): Wait | undefined {
  const sent = history.filter((row) => row.requesterId === requesterId).sort((a, b) => b.createdAt - a.createdAt);
  const declinedAt = Math.max(...sent.map((row) => (row.status === 'declined' ? (row.respondedAt ?? 0) : -Infinity)));
  const cappedSince = sent[INVITATIONS_PER_PERSON - 1]?.createdAt ?? -Infinity;
  const until = Math.max(declinedAt, cappedSince) + COOLDOWN;
  if (now >= until) return undefined;
  return { code: declinedAt >= cappedSince ? 'invitation_cooldown' : 'invitation_limit', until };
}

export function connectedBy(connectionId: string, conversationId: string): Relationship {
  return { state: 'connected', connectionId, conversationId };
}

/** Where the viewer stands with the other member, given the pair's history. */
export function relationshipIn(history: readonly Dealing[], viewerId: string, now: number): Relationship {
  const live = history.find(isLive);
  if (live?.conversationId) return connectedBy(live.id, live.conversationId);
  if (live) return { state: live.requesterId === viewerId ? 'sent' : 'received', connectionId: live.id };
  const wait = waitBeforeInviting(history, viewerId, now);
  return wait ? { state: 'none', canInviteAt: isoTime(wait.until) } : { state: 'none' };
}
