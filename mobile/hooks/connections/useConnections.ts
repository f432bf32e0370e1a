import { type ConnectionSort, connectionsApi, type KeptConnection } from '@textile/contract';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';

/** The member's connections. `q` searches names and private notes; debounce it first. */
export function useConnections({
  q = '',
  sort = 'newest',
}: { q?: string; sort?: ConnectionSort } = {}): PagedQuery<KeptConnection> {
  const options = { holdPrevious: true, keep: q === '' ? 2 : undefined };
  return usePagedQuery(['network', 'connections'], connectionsApi.list, { query: { q, sort } }, options);
}
