import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { AnswerOf, Endpoint, InputOf, Page } from '@textile/contract';
import { call, type CallArguments } from '@/services/api/client';

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
type ItemOf<E extends Endpoint> = AnswerOf<E> extends Page<infer Item> ? Item : never;

interface PagedOptions {
  /** How many pages to store on the device. */
  keep?: number;
  enabled?: boolean;
  /** Shows the last input's rows while the next load, as a search should. */
  holdPrevious?: boolean;
}

/** A list endpoint as a query. Its key is `key` followed by the input. */
export function usePagedQuery<E extends Endpoint>(
  key: QueryKey,
  endpoint: E,
  input: InputOf<E>,
  { keep, enabled, holdPrevious }: PagedOptions = {},
): PagedQuery<ItemOf<E>> {
  return useInfiniteQuery({
    queryKey: [...key, input],
    queryFn({ pageParam: cursor, signal }) {
      const given = [{ ...input, query: { ...(input as { query?: object }).query, cursor } }, { signal }];
      return call(endpoint, ...(given as CallArguments<E>)) as Promise<Page<ItemOf<E>>>;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: holdPrevious ? keepPreviousData : undefined,
    enabled,
    meta: { keep },
  });
}

export function itemsOf<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Changes the rows of every cached list under `key`, page by page. */
export function editLists<Item>(
  client: QueryClient,
  key: QueryKey,
  edit: (items: Item[], pageIndex: number) => Item[],
): void {
  client.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey: key },
    (data) =>
      data && { ...data, pages: data.pages.map((page, index) => ({ ...page, items: edit(page.items, index) })) },
  );
}
