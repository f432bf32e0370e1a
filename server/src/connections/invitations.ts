import { type Invitation, type InvitationBox, type Page, type PageQuery, sharedSkills } from '@textile/contract';
import type { Context } from '../context';
import { cutPage, pastPosition, readCursor, timeAndId } from '../db/paging';
import { memberColumns, presentMember } from '../members';
import { countMutuals } from './counts';
import { presentConnection, shownColumns } from './present';
import { relationshipIn } from './rules';

const SIDES = {
  incoming: { own: 'addresseeId', other: 'requesterId' },
  sent: { own: 'requesterId', other: 'addresseeId' },
} as const;

export async function listInvitations(
  ctx: Context,
  userId: string,
  { box, cursor, limit }: PageQuery & { box: InvitationBox },
): Promise<Page<Invitation>> {
  const { own, other } = SIDES[box];
  const rows = await ctx.db.query
    .selectFrom('connections')
    .innerJoin('profiles', 'profiles.userId', other)
    .innerJoin('profiles as viewer', 'viewer.userId', own)
    .select([...shownColumns, ...memberColumns, 'viewer.niche as viewerNiche', 'viewer.skills as viewerSkills'])
    .where(own, '=', userId)
    .where('status', '=', 'pending')
    .where(pastPosition(['connections.createdAt', 'connections.id'], 'desc', readCursor(cursor, timeAndId)))
    .orderBy('connections.createdAt', 'desc')
    .orderBy('connections.id', 'desc')
    .limit(limit + 1)
    .execute();

  const { items, nextCursor } = cutPage(rows, limit, (row) => [row.createdAt, row.id]);
  if (!items[0]) return { items: [], nextCursor };

  const ownSkills = JSON.parse(items[0].viewerSkills) as string[];
  const otherIds = items.map((row) => row.userId);
  const mutuals = await countMutuals(ctx.db, userId, otherIds);
  const now = ctx.clock.now();
  return {
    items: items.map((row) => {
      const member = presentMember(ctx, row, relationshipIn([row], userId, now));
      return Object.assign(presentConnection(row, member), {
        sameNiche: row.niche === row.viewerNiche,
        sharedSkills: sharedSkills(ownSkills, member.skills),
        mutualCount: mutuals.get(member.id) ?? 0,
      });
    }),
    nextCursor,
  };
}
