import { discoveryApi, type Member, type MemberSearchQuery } from '@textile/contract';
import { useDebounce } from 'use-debounce';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';

export type MemberFilters = Pick<MemberSearchQuery, 'niche' | 'country' | 'skill'>;

/** Each search has its own key, so a slow answer can never replace a newer one. */
export function useMemberSearch(search: string, filters: MemberFilters): PagedQuery<Member> {
  const [q] = useDebounce(search.trim(), 150);
  return usePagedQuery(
    ['network', 'search'],
    discoveryApi.search,
    { query: { q, ...filters } },
    { holdPrevious: true },
  );
}
