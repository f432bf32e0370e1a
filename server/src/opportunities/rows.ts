import { expiryOf, type NewOpportunity, type Opportunity } from '@textile/contract';
import { newId } from '../db/ids';
import { flag } from '../db/store';
import { skillKeysOf } from '../members';
import type { ListingRow, ListingSkillRow } from './tables';

/** Expiry is decided here, on reading, so it is never late. */
export function statusOf(listing: ListingRow, now: number): Opportunity['status'] {
  if (listing.hidden) return 'hidden';
  if (listing.closedAt !== null) return 'closed';
  return now < listing.expiresAt ? 'open' : 'expired';
}

export function newListingRow(posterId: string, given: NewOpportunity, now: number): ListingRow {
  const expiresAt = given.deadline ? expiryOf(given.deadline) : Number.MAX_SAFE_INTEGER;
  return {
    ...given,
    id: newId(),
    posterId,
    localId: given.localId ?? null,
    location: given.location || null,
    skills: JSON.stringify(given.skills),
    remote: flag(given.remote),
    deadline: given.deadline ?? null,
    expiresAt,
    closedAt: null,
    hidden: 0,
    listed: flag(now < expiresAt),
    announcedUpTo: null,
    createdAt: now,
  };
}

/** The rows of `opportunity_skills` that a listing should have. */
export function listingSkillRows(listing: ListingRow): ListingSkillRow[] {
  const { id, posterId, kind, niche, country, remote, expiresAt, createdAt } = listing;
  const facets = { id, posterId, kind, niche, country, remote, expiresAt, createdAt };
  return listing.listed ? skillKeysOf(listing).map((key) => ({ ...facets, skillKey: key })) : [];
}
