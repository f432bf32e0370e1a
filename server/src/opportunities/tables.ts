import type { ApplicationStatus, Niche, OpportunityKind } from '@textile/contract';
import type { Flag } from '../db/store';

/** What "For you" filters and sorts by. None of it changes after posting. */
interface ListingFacets {
  id: string;
  posterId: string;
  kind: OpportunityKind;
  niche: Niche;
  country: string;
  remote: Flag;
  /** The end of the deadline day, or the largest safe integer when there is no deadline. */
  expiresAt: number;
  createdAt: number;
}

export interface ListingRow extends ListingFacets {
  localId: string | null;
  title: string;
  description: string;
  location: string | null;
  /** A JSON array of the labels as typed. */
  skills: string;
  deadline: string | null;
  closedAt: number | null;
  hidden: Flag;
  /** Whether it is in the indexes behind "For you". An expired listing stays in them until the next sweep. */
  listed: Flag;
  /** Matching members with ids up to this one have been notified. Null once all have. */
  announcedUpTo: string | null;
}

export interface ListingSkillRow extends ListingFacets {
  skillKey: string;
}

export interface ApplicationRow {
  id: string;
  opportunityId: string;
  applicantId: string;
  message: string;
  /** JSON. */
  snapshot: string | null;
  status: ApplicationStatus;
  createdAt: number;
}

export interface OpportunityTables {
  opportunities: ListingRow;
  /** One row for each skill of a listed opportunity. It repeats the facets, so that ranking needs no join. */
  opportunity_skills: ListingSkillRow;
  applications: ApplicationRow;
  saved_opportunities: { opportunityId: string; userId: string; createdAt: number };
}
