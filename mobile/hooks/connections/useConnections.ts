import { useQuery } from '@tanstack/react-query';
import { type ConnectionSort, connectionsApi, type KeptConnection } from '@textile/contract';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { call } from '@/services/api/client';

/** The member's connections. `q` searches names and private notes; debounce it first. */
export function useConnections({
  q = '',
  sort = 'newest',
}: { q?: string; sort?: ConnectionSort } = {}): PagedQuery<KeptConnection> {
  const options = { holdPrevious: true, keep: q === '' ? 2 : undefined };
  return usePagedQuery(['network', 'connections'], connectionsApi.list, { query: { q, sort } }, options);
}

export function useCatchUp(): KeptConnection[] {
  const { data } = useQuery({
    queryKey: ['network', 'catch-up'],
    queryFn: ({ signal }) => call(connectionsApi.catchUp, undefined, { signal }),
    meta: { keep: true },
  });
  return data?.items ?? [];
}
