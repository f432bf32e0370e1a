import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type Applicant, opportunitiesApi, type Opportunity, type OpportunityKind } from '@textile/contract';
import { editLists, type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { call } from '@/services/api/client';

export const listNames = ['forYou', 'saved', 'applied', 'posted'] as const;
export type ListName = (typeof listNames)[number];

export interface Filters {
  kind?: OpportunityKind;
  country?: string;
  remote?: 'true';
}

export const listingKeys = {
  all: ['opportunities'],
  lists: ['opportunities', 'lists'],
  list: (name: ListName) => ['opportunities', 'lists', name],
  one: (id: string) => ['opportunities', 'one', id],
  applicants: (id: string) => ['opportunities', 'applicants', id],
};

export function useListings(name: ListName, filters: Filters = {}): PagedQuery<Opportunity> {
  const keep = Object.values(filters).some(Boolean) ? undefined : 1;
  return usePagedQuery(listingKeys.list(name), opportunitiesApi[name], { query: filters }, { keep });
}

export function useListing(id: string): UseQueryResult<Opportunity> {
  return useQuery({
    queryKey: listingKeys.one(id),
    queryFn: ({ signal }) => call(opportunitiesApi.get, { params: { id } }, { signal }),
  });
}

export function useApplicants(id: string): PagedQuery<Applicant> {
  return usePagedQuery(listingKeys.applicants(id), opportunitiesApi.applicants, { params: { id }, query: {} });
}

/** Changes the listing wherever it is on show. */
export function showListingChange(client: QueryClient, id: string, change: Partial<Opportunity>): void {
  client.setQueryData<Opportunity>(listingKeys.one(id), (listing) => listing && { ...listing, ...change });
  editLists<Opportunity>(client, listingKeys.lists, (items) =>
    items.map((listing) => (listing.id === id ? { ...listing, ...change } : listing)),
  );
}

export function refreshListings(client: QueryClient, queryKey = listingKeys.all): void {
  void client.invalidateQueries({ queryKey });
}
