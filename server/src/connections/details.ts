import type { ConnectionDetails, Member, Page, PageQuery } from '@textile/contract';
import { isoTime } from '../adapters/clock';
import type { Context } from '../context';
import { cutPage, pastPosition, readCursor, textAndId } from '../db/paging';
import type { Store } from '../db/store';
import { canSeeMember, memberColumns, type MemberRow, presentMembers, presentPerson } from '../members';
import { notFound } from '../refusal';
import { amongConnectionsOf } from './conditions';
import { countMutuals } from './counts';
import { loadPrivateNote } from './privateNotes';
import { loadHistory } from './relationships';
import { hasBeenConnected, isLive } from './rules';
import type { ConnectionRow } from './tables';

const MUTUALS_SHOWN = 3;

async function checkAccess(store: Store, viewerId: string, memberId: string): Promise<void> {
  if (viewerId === memberId || !(await canSeeMember(store, viewerId, memberId))) notFound();
}

async function loadMutuals(
  { query }: Store,
  viewerId: string,
  memberId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<MemberRow>> {
  const rows = await query
    .selectFrom('connection_edges as theirs')
    .innerJoin('profiles', 'profiles.userId', 'theirs.otherId')
    .select([...memberColumns, 'nameKey'])
    .where('theirs.userId', '=', memberId)
    .where(amongConnectionsOf(viewerId, 'theirs.otherId'))
    .where(pastPosition(['nameKey', 'profiles.userId'], 'asc', readCursor(cursor, textAndId)))
    .orderBy('nameKey')
    .orderBy('profiles.userId')
    .limit(limit + 1)
    .execute();
  return cutPage(rows, limit, (row) => [row.nameKey, row.userId]);
}

export async function listMutuals(
  ctx: Context,
  viewerId: string,
  memberId: string,
  page: PageQuery,
): Promise<Page<Member>> {
  await checkAccess(ctx.db, viewerId, memberId);
  const { items, nextCursor } = await loadMutuals(ctx.db, viewerId, memberId, page);
  return { items: await presentMembers(ctx, ctx.db, viewerId, items), nextCursor };
}

async function loadDates(
  { query }: Store,
  viewerId: string,
  { conversationId, respondedAt }: ConnectionRow,
): Promise<ConnectionDetails['connection']> {
  if (conversationId === null || respondedAt === null) return null;
  const thread = await query
    .selectFrom('conversation_members')
    .select('lastInTouchAt')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', viewerId)
    .executeTakeFirst();
  return thread
    ? { conversationId, connectedAt: isoTime(respondedAt), lastInTouchAt: isoTime(thread.lastInTouchAt) }
    : null;
}

export async function loadDetails(ctx: Context, viewerId: string, memberId: string): Promise<ConnectionDetails> {
  await checkAccess(ctx.db, viewerId, memberId);
  const [history, privateNote, counts, mutuals] = await Promise.all([
    loadHistory(ctx.db, viewerId, memberId),
    loadPrivateNote(ctx.db, viewerId, memberId),
    countMutuals(ctx.db, viewerId, [memberId]),
    loadMutuals(ctx.db, viewerId, memberId, { limit: MUTUALS_SHOWN }),
  ]);
  const live = history.find(isLive);
  return {
    connection: live ? await loadDates(ctx.db, viewerId, live) : null,
    invitation:
      live?.status === 'pending' ? { id: live.id, note: live.note, createdAt: isoTime(live.createdAt) } : null,
    privateNote,
    canKeepNote: hasBeenConnected(history),
    mutualCount: counts.get(memberId) ?? 0,
    mutuals: mutuals.items.map((row) => presentPerson(ctx, row)),
  };
}
