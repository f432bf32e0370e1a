import { type Application, type Niche, type Opportunity, sharedSkills } from '@textile/contract';
import { isoTime } from '../adapters/clock';
import { notBlocked } from '../connections';
import type { Context } from '../context';
import type { Store } from '../db/store';
import { personColumns, presentPerson } from '../members';
import { notFound } from '../refusal';
import { listingVisibleTo } from './access';
import { statusOf } from './rows';
import type { ApplicationRow } from './tables';

/** The member for whom listings are ranked and presented. */
export interface Viewer {
  userId: string;
  niche: Niche;
  /** A JSON array of labels. */
  skills: string;
}

export const applicationColumns = ['id', 'opportunityId', 'applicantId', 'message', 'status', 'createdAt'] as const;

export async function loadViewer({ query }: Store, userId: string): Promise<Viewer> {
  const profile = query.selectFrom('profiles').select(['userId', 'niche', 'skills']).where('userId', '=', userId);
  return (await profile.executeTakeFirst()) ?? notFound();
}

export function presentApplication(row: Omit<ApplicationRow, 'snapshot'>): Application {
  const { id, opportunityId, applicantId, message, status, createdAt } = row;
  return { id, opportunityId, applicantId, message, status, createdAt: isoTime(createdAt) };
}

async function loadOwnApplications(store: Store, userId: string, ids: string[]): Promise<Map<string, Application>> {
  const rows = await store.query
    .selectFrom('applications')
    .select(applicationColumns)
    .where('applicantId', '=', userId)
    .where(store.dialect.among('opportunityId', ids))
    .execute();
  return new Map(rows.map((row) => [row.opportunityId, presentApplication(row)]));
}

/** The listings that the viewer may see among `ids`, in that order. */
export async function loadListings(ctx: Context, viewer: Viewer, ids: string[]): Promise<Opportunity[]> {
  const { query, dialect } = ctx.db;
  const { userId } = viewer;
  const [applications, rows] = await Promise.all([
    loadOwnApplications(ctx.db, userId, ids),
    query
      .selectFrom('opportunities')
      .innerJoin('profiles', 'profiles.userId', 'opportunities.posterId')
      .selectAll('opportunities')
      .select(personColumns)
      .select((eb) => [
        eb
          .selectFrom('saved_opportunities as saved')
          .select('saved.createdAt')
          .whereRef('saved.opportunityId', '=', 'opportunities.id')
          .where('saved.userId', '=', userId)
          .as('savedAt'),
        eb
          .case()
          .when('opportunities.posterId', '=', userId)
          .then(
            eb
              .selectFrom('applications')
              .select(eb.fn.countAll<number>().as('count'))
              .whereRef('applications.opportunityId', '=', 'opportunities.id')
              .where('applications.status', '<>', 'withdrawn')
              .where(notBlocked(userId, 'applications.applicantId')),
          )
          .end()
          .as('applicantCount'),
      ])
      .where(dialect.among('opportunities.id', ids))
      .where(listingVisibleTo(userId))
      .execute(),
  ]);

  const viewerSkills = JSON.parse(viewer.skills) as string[];
  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((row) => {
      const skills = JSON.parse(row.skills) as string[];
      return {
        id: row.id,
        posterId: row.posterId,
        kind: row.kind,
        title: row.title,
        description: row.description,
        niche: row.niche,
        skills,
        country: row.country,
        location: row.location,
        deadline: row.deadline,
        applicantCount: row.applicantCount,
        poster: presentPerson(ctx, row),
        remote: row.remote === 1,
        status: statusOf(row, ctx.clock.now()),
        createdAt: isoTime(row.createdAt),
        closedAt: isoTime(row.closedAt),
        sameNiche: row.niche === viewer.niche,
        sharedSkills: sharedSkills(viewerSkills, skills),
        saved: row.savedAt !== null,
        application: applications.get(row.id) ?? null,
      };
    });
}

export async function loadListing(ctx: Context, viewerId: string, id: string): Promise<Opportunity> {
  const [listing] = await loadListings(ctx, await loadViewer(ctx.db, viewerId), [id]);
  return listing ?? notFound();
}
