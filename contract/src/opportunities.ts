import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { countrySchema } from './countries';
import { endpoints, filterBy, pageOf, pageQuery } from './endpoint';
import { day, id, idempotencyKey, idParams, line, text, timestamp } from './fields';
import { memberSchema, personSchema } from './members';
import { nicheSchema } from './niches';
import { profileSnapshotSchema } from './profiles';
import { skillList } from './skills';

export const MAX_LISTING_TITLE_LENGTH = 150;
export const MAX_LISTING_DESCRIPTION_LENGTH = 4000;
const MAX_LISTING_LOCATION_LENGTH = 120;
export const MAX_LISTING_SKILLS = 15;
export const MAX_APPLICATION_MESSAGE_LENGTH = 1000;

/** The first instant at which a listing is expired: the end of its deadline day, UTC. */
export function expiryOf(deadline: string): number {
  return addDays(new UTCDateMini(deadline), 1).getTime();
}

export const opportunityKinds = ['job', 'project', 'collaboration'] as const;
const opportunityKindSchema = z.enum(opportunityKinds);
export type OpportunityKind = z.output<typeof opportunityKindSchema>;

export const newOpportunitySchema = z.object({
  kind: opportunityKindSchema,
  title: line({ min: 1, max: MAX_LISTING_TITLE_LENGTH }),
  description: text({ min: 1, max: MAX_LISTING_DESCRIPTION_LENGTH }),
  niche: nicheSchema,
  skills: skillList(MAX_LISTING_SKILLS),
  country: countrySchema,
  location: line({ max: MAX_LISTING_LOCATION_LENGTH }).nullish(),
  remote: z.boolean(),
  deadline: day.nullish(),
  localId: idempotencyKey.optional().describe('A repeat answers 200 with the first listing'),
});
export type NewOpportunity = z.output<typeof newOpportunitySchema>;

const applicationSchema = z
  .object({
    id,
    opportunityId: id,
    applicantId: id,
    message: z.string(),
    status: z.enum(['submitted', 'shortlisted', 'declined', 'withdrawn']),
    createdAt: timestamp,
  })
  .meta({ id: 'Application' });
export type Application = z.output<typeof applicationSchema>;
export type ApplicationStatus = Application['status'];

const applicantSchema = applicationSchema
  .extend({ member: memberSchema, snapshot: profileSnapshotSchema.nullable() })
  .meta({ id: 'Applicant' });
export type Applicant = z.output<typeof applicantSchema>;

const opportunitySchema = z
  .object({
    id,
    posterId: id,
    poster: personSchema,
    kind: opportunityKindSchema,
    title: z.string(),
    description: z.string(),
    niche: nicheSchema,
    skills: z.array(z.string()),
    country: z.string(),
    location: z.string().nullable(),
    remote: z.boolean(),
    deadline: day.nullable(),
    status: z.enum(['open', 'closed', 'expired', 'hidden']),
    createdAt: timestamp,
    closedAt: timestamp.nullable(),
    sameNiche: z.boolean(),
    sharedSkills: z.array(z.string()),
    saved: z.boolean(),
    application: applicationSchema.nullable().describe("The caller's own"),
    applicantCount: z.int().nullable().describe('For the poster only. Withdrawn applications do not count'),
  })
  .meta({ id: 'Opportunity' });
export type Opportunity = z.output<typeof opportunitySchema>;

const forYouQuery = pageQuery.extend({
  kind: filterBy(opportunityKindSchema),
  country: filterBy(countrySchema),
  remote: filterBy(z.stringbool()),
});
export type ForYouQuery = z.output<typeof forYouQuery>;

const listings = { method: 'GET', query: pageQuery, response: pageOf(opportunitySchema) } as const;
const applicationChange = { method: 'POST', params: idParams, response: applicationSchema } as const;

export const opportunitiesApi = endpoints({
  post: {
    summary: 'Post a listing',
    method: 'POST',
    path: '/opportunities',
    body: newOpportunitySchema,
    response: opportunitySchema,
    status: 201,
  },
  forYou: {
    ...listings,
    summary: 'Open listings: niche match first, then shared skills, then newest',
    path: '/opportunities',
    query: forYouQuery,
  },
  saved: { ...listings, summary: 'Saved listings, last saved first', path: '/me/saved-opportunities' },
  applied: { ...listings, summary: 'Listings applied to, last application first', path: '/me/applications' },
  posted: { ...listings, summary: "The caller's own listings, newest first", path: '/me/opportunities' },
  get: {
    summary: 'One listing, open or not',
    method: 'GET',
    path: '/opportunities/:id',
    params: idParams,
    response: opportunitySchema,
  },
  close: {
    summary: 'Close a listing for good',
    method: 'POST',
    path: '/opportunities/:id/close',
    params: idParams,
    response: opportunitySchema,
  },
  save: { summary: 'Save a listing', method: 'PUT', path: '/me/saved-opportunities/:id', params: idParams },
  unsave: { summary: 'Unsave a listing', method: 'DELETE', path: '/me/saved-opportunities/:id', params: idParams },
  apply: {
    summary: 'Apply to a listing, once',
    method: 'POST',
    path: '/opportunities/:id/applications',
    params: idParams,
    body: z.object({
      message: text({ min: 1, max: MAX_APPLICATION_MESSAGE_LENGTH }),
      includeProfile: z.boolean().optional().describe('Attaches the profile as it is now, without contact details'),
    }),
    response: applicationSchema,
    status: 201,
  },
  applicants: {
    summary: 'The applications to an own listing, newest first',
    method: 'GET',
    path: '/opportunities/:id/applications',
    params: idParams,
    query: pageQuery,
    response: pageOf(applicantSchema),
  },
  shortlist: { ...applicationChange, summary: 'Shortlist an applicant', path: '/applications/:id/shortlist' },
  decline: { ...applicationChange, summary: 'Decline an applicant', path: '/applications/:id/decline' },
  withdraw: { ...applicationChange, summary: 'Withdraw an own application', path: '/applications/:id/withdraw' },
});
