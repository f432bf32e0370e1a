import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Marks queries as out of date, and fetches those on screen again. With no key, all of them. */
export function fetchAfresh(client: QueryClient, queryKey?: QueryKey): void {
  // Invalidating does not restart a query's first fetch, whose answer may be older than the change.
  void client.cancelQueries({ queryKey });
  void client.invalidateQueries({ queryKey });
}
