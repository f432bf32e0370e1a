import { type Member, type MemberSearchQuery, type Page, parseSkills, searchWords, skillKey } from '@textile/contract';
import { z } from 'zod';
import type { Context } from '../context';
import { cursorText } from '../db/paging';
import { presentMembers } from '../members';
import type { Entry } from './directory';
import { rankedPage, type Ranking } from './ranking';

const placeShape = z.tuple([z.int(), cursorText, cursorText]);
const byName: Ranking<string>['tie'] = { of: (entry) => entry.nameKey, direction: 'asc' };

/** Scores a name, so that "li" gives Mei Li, then Lina, then Alice. It is 0 unless the name holds every word. */
function nameScorer(query: string): (entry: Entry) => number {
  const words = [...new Set(searchWords(query))].map((part) => ({ part, start: ` ${part}`, whole: ` ${part} ` }));
  return ({ nameKey, nameWords }) => {
    let score = 1;
    for (const { part, start, whole } of words) {
      if (!nameKey.includes(part)) return 0;
      if (nameWords.includes(start)) score += nameWords.includes(whole) ? 2 : 1;
    }
    return score;
  };
}

export async function searchMembers(ctx: Context, viewerId: string, query: MemberSearchQuery): Promise<Page<Member>> {
  const { q = '', niche, country, skill } = query;
  const skillKeys = skill ? parseSkills([skill]).map(skillKey) : [];
  const scoreName = nameScorer(q);

  function scoreOf(entry: Entry, sharedCount: number): number {
    const isFilteredOut =
      sharedCount < skillKeys.length || (niche && entry.niche !== niche) || (country && entry.country !== country);
    return isFilteredOut ? 0 : scoreName(entry);
  }

  const { items, nextCursor } = await rankedPage(ctx, viewerId, { skillKeys, scoreOf, tie: byName, placeShape }, query);
  return { items: await presentMembers(ctx, ctx.db, viewerId, items), nextCursor };
}
