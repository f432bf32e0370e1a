import { matchScore, type Page, type PageQuery, sharedSkills, type Suggestion } from '@textile/contract';
import { z } from 'zod';
import { COOLDOWN, countMutuals } from '../connections';
import type { Context } from '../context';
import { cursorText } from '../db/paging';
import { canSeeMember, presentMembers, skillKeysOf } from '../members';
import { notFound } from '../refusal';
import { nicheNumber } from './directory';
import { rankedPage, type Ranking } from './ranking';

const placeShape = z.tuple([z.int(), z.int(), cursorText]);
const newestFirst: Ranking<number>['tie'] = { columnOf: (directory) => directory.joinedAt, direction: 'desc' };

/** The viewer, and everyone dismissed, pending, connected, or parted from them in the last 30 days. */
async function loadLeftOut({ db: { query }, clock }: Context, viewerId: string): Promise<Set<string>> {
  const dealings = query
    .selectFrom('connections')
    .where((eb) =>
      eb('status', 'in', ['pending', 'accepted']).or(
        eb('status', 'in', ['declined', 'removed']).and('endedAt', '>', clock.now() - COOLDOWN),
      ),
    );
  const rows = await query
    .selectFrom('dismissed_suggestions')
    .select('memberId')
    .where('userId', '=', viewerId)
    .unionAll(dealings.select('addresseeId as memberId').where('requesterId', '=', viewerId))
    .unionAll(dealings.select('requesterId as memberId').where('addresseeId', '=', viewerId))
    .execute();
  return new Set(rows.map((row) => row.memberId)).add(viewerId);
}

export async function listSuggestions(ctx: Context, viewerId: string, page: PageQuery): Promise<Page<Suggestion>> {
  const [profile, leftOut] = await Promise.all([
    ctx.db.query.selectFrom('profiles').select(['niche', 'skills']).where('userId', '=', viewerId).executeTakeFirst(),
    loadLeftOut(ctx, viewerId),
  ]);
  const { niche, skills } = profile ?? notFound();
  const ranking: Ranking<number> = {
    scorerIn(directory) {
      const { niches } = directory;
      const myNiche = nicheNumber(niche);
      const sharedCounts = directory.countShared(skillKeysOf({ skills }));
      return (slot) => matchScore(niches[slot] === myNiche, sharedCounts[slot] ?? 0);
    },
    tie: newestFirst,
    placeShape,
    leftOut,
  };
  const { items: rows, nextCursor } = await rankedPage(ctx, viewerId, ranking, page);

  const [members, mutualCounts] = await Promise.all([
    presentMembers(ctx, ctx.db, viewerId, rows),
    countMutuals(
      ctx.db,
      viewerId,
      rows.map((row) => row.userId),
    ),
  ]);
  const mySkills = JSON.parse(skills) as string[];
  const items = members.map((member) => {
    const sameNiche = member.niche === niche;
    const shared = sharedSkills(mySkills, member.skills);
    const mutualCount = mutualCounts.get(member.id) ?? 0;
    return { member, score: matchScore(sameNiche, shared.length), sameNiche, sharedSkills: shared, mutualCount };
  });
  return { items, nextCursor };
}

export function dismiss(ctx: Context, userId: string, memberId: string): Promise<void> {
  return ctx.db.transact(async (tx) => {
    if (!(await canSeeMember(tx, userId, memberId))) notFound();
    await tx.query
      .insertInto('dismissed_suggestions')
      .values({ userId, memberId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function undoDismiss(ctx: Context, userId: string, memberId: string): Promise<void> {
  await ctx.db.transact((tx) =>
    tx.query
      .deleteFrom('dismissed_suggestions')
      .where('userId', '=', userId)
      .where('memberId', '=', memberId)
      .execute(),
  );
}
