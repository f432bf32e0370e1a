import { type ForYouQuery, type Opportunity, type Page } from '@textile/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { notBlocked } from '../connections';
import type { Context } from '../context';
import { cursorText, cutPage, pastPosition, readCursor } from '../db/paging';
import { flag, type Store } from '../db/store';
import { skillKeysOf } from '../members';
import { loadListings, loadViewer } from './present';

/** The order, all descending: niche match, shared skills, time of posting, id. */
const positionShape = z.tuple([z.literal([0, 1]), z.int().min(0), z.int(), cursorText]);
type Position = z.output<typeof positionShape>;

interface Ranked {
  id: string;
  shared: number;
  createdAt: number;
}

/** One stretch of the order, within the viewer's niche or outside it. */
interface Search {
  inNiches: Expression<SqlBool>;
  skillKeys: string[];
  matchesFilters: Expression<SqlBool>;
  after: [shared: number, createdAt: number, id: string] | undefined;
  limit: number;
}

async function withSharedSkills({ query, dialect }: Store, search: Search): Promise<Ranked[]> {
  if (search.after?.[0] === 0 || search.skillKeys.length === 0) return [];
  const counted = query
    .selectFrom('opportunity_skills')
    .select((eb) => ['createdAt', 'id', eb.fn.countAll<number>().as('shared')])
    .where(dialect.among('skillKey', search.skillKeys))
    .where(search.inNiches)
    .where(search.matchesFilters)
    .groupBy(['createdAt', 'id']);
  return query
    .selectFrom(counted.as('counted'))
    .selectAll()
    .where(pastPosition(['shared', 'createdAt', 'id'], 'desc', search.after))
    .orderBy('shared', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(search.limit)
    .execute();
}

function withoutSharedSkills({ query, dialect }: Store, search: Search): Promise<Ranked[]> {
  const sharedSkillCount = sql`(select count(*) from opportunity_skills as skill
    where skill.id = opportunities.id and ${dialect.among('skill.skillKey', search.skillKeys)})`;
  return query
    .selectFrom('opportunities')
    .select(['createdAt', 'id', sql.lit<number>(0).as('shared')])
    .where('listed', '=', sql.lit(1))
    .where(pastPosition(['createdAt', 'id'], 'desc', search.after?.[0] === 0 ? search.after.slice(1) : undefined))
    .where(search.inNiches)
    .where(search.matchesFilters)
    .where(sharedSkillCount, '=', sql.lit(0))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(search.limit)
    .execute();
}

/** Holds for the rows of `opportunities` and of `opportunity_skills` alike. */
function filtersOf(viewerId: string, { kind, country, remote }: ForYouQuery, now: number): Expression<SqlBool> {
  const conditions = [
    country && sql`country = ${country}`,
    kind && sql`kind = ${kind}`,
    remote !== undefined && sql`remote = ${flag(remote)}`,
    sql`"expiresAt" > ${now}`,
    notBlocked(viewerId, 'posterId'),
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

/** Reads the four stretches of the order in turn, and stops once the page is full. */
export async function listForYou(ctx: Context, viewerId: string, request: ForYouQuery): Promise<Page<Opportunity>> {
  const start = readCursor(request.cursor, positionShape);
  const viewer = await loadViewer(ctx.db, viewerId);
  const common = { skillKeys: skillKeysOf(viewer), matchesFilters: filtersOf(viewerId, request, ctx.clock.now()) };

  const found: Position[] = [];
  for (const nicheMatch of [1, 0] as const) {
    if (start && start[0] < nicheMatch) continue;
    const search = {
      ...common,
      inNiches: sql<SqlBool>`niche ${sql.raw(nicheMatch ? '=' : '<>')} ${viewer.niche}`,
      after: start?.[0] === nicheMatch ? (start.slice(1) as Search['after']) : undefined,
    };
    for (const read of [withSharedSkills, withoutSharedSkills]) {
      const limit = request.limit + 1 - found.length;
      const rows = limit > 0 ? await read(ctx.db, { ...search, limit }) : [];
      found.push(...rows.map(({ shared, createdAt, id }): Position => [nicheMatch, shared, createdAt, id]));
    }
  }

  const page = cutPage(found, request.limit, (position) => position);
  const ids = page.items.map(([, , , id]) => id);
  return { ...page, items: await loadListings(ctx, viewer, ids) };
}
