import type { Page, PageQuery } from '@textile/contract';
import { sql } from 'kysely';
import type { z } from 'zod';
import { notBlocked } from '../connections';
import type { Context } from '../context';
import { cutPage, readCursor } from '../db/paging';
import { memberColumns, type MemberRow } from '../members';
import { currentDirectory } from './currentDirectory';
import type { Directory } from './directory';

/** An order over all members. */
export interface Ranking<Tie extends string | number> {
  /** Gives the score of each slot. Higher comes first, and 0 leaves the member out. */
  scorerIn(directory: Directory): (slot: number) => number;
  /** The column that orders equal scores. Ids, in the same direction, order what is left. */
  tie: { columnOf(directory: Directory): readonly Tie[]; direction: 'asc' | 'desc' };
  /** What a cursor must hold. */
  placeShape: z.ZodType<Place<Tie>>;
  leftOut?: ReadonlySet<string>;
}

type Place<Tie> = [score: number, tie: Tie, id: string];

/** The first `count` places after `after`, in one pass over the directory. */
function topPlaces<Tie extends string | number>(
  directory: Directory,
  { scorerIn, tie, leftOut }: Ranking<Tie>,
  after: Place<Tie> | undefined,
  count: number,
): Place<Tie>[] {
  const sign = tie.direction === 'asc' ? 1 : -1;
  function compare(a: Place<Tie>, b: Place<Tie>): number {
    if (a[0] !== b[0]) return b[0] - a[0];
    if (a[1] !== b[1]) return a[1] < b[1] ? -sign : sign;
    return a[2] === b[2] ? 0 : a[2] < b[2] ? -sign : sign;
  }

  const { ids } = directory;
  const scoreOf = scorerIn(directory);
  const ties = tie.columnOf(directory);
  const best: Place<Tie>[] = [];
  // Once `count` places are known, nobody behind the last of them can make the page.
  let cutOff: Place<Tie> | undefined;
  let lowest = 1;
  const highest = after?.[0] ?? Infinity;
  for (let slot = ids.length - 1; slot >= 0; slot--) {
    const score = scoreOf(slot);
    if (score < lowest || score > highest) continue;
    const id = ids[slot];
    if (id === undefined) continue;
    const place: Place<Tie> = [score, ties[slot] as Tie, id];
    if ((cutOff && compare(place, cutOff) > 0) || (after && compare(place, after) <= 0)) continue;
    if (leftOut?.has(id) || best.push(place) < 2 * count) continue;
    best.sort(compare).length = count;
    cutOff = best[count - 1] as Place<Tie>;
    lowest = cutOff[0];
  }
  return best.sort(compare).slice(0, count);
}

/** One page of the ranking, less those whom the viewer may not find. Its cursor is a place, so it outlives any member. */
export async function rankedPage<Tie extends string | number>(
  ctx: Context,
  viewerId: string,
  ranking: Ranking<Tie>,
  { cursor, limit }: PageQuery,
): Promise<Page<MemberRow>> {
  let after = readCursor(cursor, ranking.placeShape);
  const directory = await currentDirectory(ctx);
  const found: { row: MemberRow; place: Place<Tie> }[] = [];

  for (let count = limit + 1; found.length <= limit; count *= 2) {
    const places = topPlaces(directory, ranking, after, count);
    if (places.length === 0) break;
    const rows = await ctx.db.query
      .selectFrom('profiles')
      .select(memberColumns)
      .select(
        sql<number>`case when hidden = 0 and ${notBlocked(viewerId, 'profiles.userId')} then 1 else 0 end`.as(
          'isShown',
        ),
      )
      .where(
        ctx.db.dialect.among(
          'userId',
          places.map(([, , id]) => id),
        ),
      )
      .execute();
    const rowOf = new Map(rows.map((row) => [row.userId, row]));

    for (const place of places) {
      const row = rowOf.get(place[2]);
      // An account that has no row was deleted.
      if (!row) directory.remove(place[2]);
      else if (row.isShown) found.push({ row, place });
    }
    if (places.length < count) break;
    after = places.at(-1);
  }

  const { items, nextCursor } = cutPage(found, limit, ({ place }) => place);
  return { items: items.map(({ row }) => row), nextCursor };
}
