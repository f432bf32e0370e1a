import { type Member, type MemberSearchQuery, type Page, parseSkills, searchWords, skillKey } from '@textile/contract';
import { z } from 'zod';
import type { Context } from '../context';
import { cursorText } from '../db/paging';
import { presentMembers } from '../members';
import { countryNumber, type Directory, letterBits, nicheNumber } from './directory';
import { rankedPage, type Ranking } from './ranking';

const placeShape = z.tuple([z.int(), cursorText, cursorText]);
const byName: Ranking<string>['tie'] = { columnOf: (directory) => directory.nameKeys, direction: 'asc' };

/** Scores a name, so that "li" gives Mei Li, then Lina, then Alice. It is 0 unless the name holds every word. */
function nameScorer({ nameKeys, nameWords, nameLetters }: Directory, query: string): (slot: number) => number {
  const words = [...new Set(searchWords(query))].map((part) => ({ part, start: ` ${part}`, whole: ` ${part} ` }));
  const letters = letterBits(words.map(({ part }) => part).join(''));
  return (slot) => {
    if (((nameLetters[slot] ?? 0) & letters) !== letters) return 0;
    let score = 1;
    for (const { part, start, whole } of words) {
      if (!nameKeys[slot]?.includes(part)) return 0;
      if (nameWords[slot]?.includes(start)) score += nameWords[slot]?.includes(whole) ? 2 : 1;
    }
    return score;
  };
}

function searchScorer(
  directory: Directory,
  { q = '', niche, country, skill }: MemberSearchQuery,
): (slot: number) => number {
  const { niches, countries } = directory;
  const wantedNiche = niche && nicheNumber(niche);
  const wantedCountry = country === undefined ? undefined : countryNumber(country);
  const skillKeys = skill ? parseSkills([skill]).map(skillKey) : [];
  const sharedCounts = directory.countShared(skillKeys);
  const scoreName = nameScorer(directory, q);
  return (slot) => {
    const passesFilters =
      sharedCounts[slot] === skillKeys.length &&
      (wantedNiche === undefined || niches[slot] === wantedNiche) &&
      (wantedCountry === undefined || countries[slot] === wantedCountry);
    return passesFilters ? scoreName(slot) : 0;
  };
}

export async function searchMembers(ctx: Context, viewerId: string, query: MemberSearchQuery): Promise<Page<Member>> {
  const ranking: Ranking<string> = { scorerIn: (directory) => searchScorer(directory, query), tie: byName, placeShape };
  const { items, nextCursor } = await rankedPage(ctx, viewerId, ranking, query);
  return { items: await presentMembers(ctx, ctx.db, viewerId, items), nextCursor };
}
