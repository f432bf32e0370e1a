import { type InfiniteData, skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { newsApi, type NewsItem, type Niche, type Page } from '@textile/contract';
import { useEffect } from 'react';
import { itemsOf, type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { call } from '@/services/api/client';
import { failedWith } from '@/services/api/failure';
import { readSavedNews, SAVED_NEWS_COUNT, saveNews } from '@/services/savedNews';
import { useSession } from '@/stores/session';

const LISTS = ['news', 'list'];
const NICHE_LISTS = [...LISTS, 'niche'];

/** What the device holds from an earlier run of the app. */
function useSavedNews(isNeeded: boolean): NewsItem[] | undefined {
  const storage = useSession((state) => state.storage);
  return useQuery({
    queryKey: ['savedNews'],
    queryFn: storage && isNeeded ? () => readSavedNews(storage) : skipToken,
    gcTime: 0,
  }).data;
}

/** Puts the news on the device once in each run of the app, whether or not the member opens it. */
export function useNewsForOffline(): void {
  const storage = useSession((state) => state.storage);
  useQuery({
    queryKey: ['newsForOffline'],
    async queryFn() {
      const { items } = await call(newsApi.list, { query: { limit: SAVED_NEWS_COUNT } });
      if (storage) await saveNews(storage, items);
      return true;
    },
    enabled: ({ state }) => !state.data,
  });
}

/** The list of all niches, whose first page is the offline copy. */
function useLatestNews(): PagedQuery<NewsItem> {
  const client = useQueryClient();
  const storage = useSession((state) => state.storage);
  const latest = usePagedQuery([...LISTS, 'all'], newsApi.list, { query: { limit: SAVED_NEWS_COUNT } });
  const firstPage = latest.data?.pages[0]?.items;

  useEffect(() => {
    if (!firstPage || !storage) return;
    void saveNews(storage, firstPage);
    // Offline, a niche that was opened earlier must not show older news than this.
    client.removeQueries({ queryKey: NICHE_LISTS, type: 'inactive' });
  }, [client, firstPage, storage]);
  return latest;
}

/** Published news. Until the server answers, or when it cannot, the device's own copy stands in. */
export function useNewsList(niche: Niche | undefined): PagedQuery<NewsItem> {
  const latest = useLatestNews();
  const inNiche = usePagedQuery(NICHE_LISTS, newsApi.list, { query: { niche } }, { enabled: niche !== undefined });
  const saved = useSavedNews(!latest.data);

  const query = niche ? inNiche : latest;
  const known = latest.data ? itemsOf(latest.data) : (saved ?? []);
  const items = known.filter((item) => !niche || item.niches.includes(niche));
  const copy = items.length > 0 ? { pages: [{ items, nextCursor: null }], pageParams: [undefined] } : undefined;
  return { ...query, data: query.data ?? copy } as PagedQuery<NewsItem>;
}

/** One item. Lists carry the full text, so it shows at once, and offline too. */
export function useNewsItem(id: string): UseQueryResult<NewsItem> {
  const client = useQueryClient();
  const listed = client
    .getQueriesData<InfiniteData<Page<NewsItem>>>({ queryKey: LISTS })
    .flatMap(([, data]) => itemsOf(data))
    .find((item) => item.id === id);
  const query = useQuery({
    queryKey: ['news', 'item', id],
    queryFn: ({ signal }) => call(newsApi.get, { params: { id } }, { signal }),
    gcTime: 0,
  });
  const isWithdrawn = failedWith(query.error, 'not_found');
  useEffect(() => {
    if (isWithdrawn) void client.invalidateQueries({ queryKey: LISTS });
  }, [client, isWithdrawn]);

  const saved = useSavedNews(!listed && !query.data)?.find((item) => item.id === id);
  return { ...query, data: query.data ?? listed ?? saved } as UseQueryResult<NewsItem>;
}
