import { type Expression, sql, type SqlBool } from 'kysely';
import { notBlocked } from '../connections';
import type { Store } from '../db/store';
import { notFound, Refusal } from '../refusal';
import type { ListingRow } from './tables';

/** Held by whatever changes a listing or its applications. */
export const listingLock = (id: string): string => `opportunity:${id}`;

/** The one access check: nobody sees a listing across a block, and only its poster sees a hidden one. */
export function listingVisibleTo(viewerId: string): Expression<SqlBool> {
  return sql`((opportunities.hidden = 0 or opportunities."posterId" = ${viewerId})
    and ${notBlocked(viewerId, 'opportunities.posterId')})`;
}

export function findListing({ query }: Store, id: string): Promise<ListingRow | undefined> {
  return query.selectFrom('opportunities').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findVisibleListing({ query }: Store, viewerId: string, id: string): Promise<ListingRow | undefined> {
  return query
    .selectFrom('opportunities')
    .selectAll()
    .where('id', '=', id)
    .where(listingVisibleTo(viewerId))
    .executeTakeFirst();
}

export async function visibleListing(store: Store, viewerId: string, id: string): Promise<ListingRow> {
  return (await findVisibleListing(store, viewerId, id)) ?? notFound();
}

export async function ownListing(store: Store, posterId: string, id: string): Promise<ListingRow> {
  const listing = await visibleListing(store, posterId, id);
  if (listing.posterId !== posterId) throw new Refusal('forbidden');
  return listing;
}
