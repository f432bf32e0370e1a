import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { newsApi, type NewsContent, type NewsItem } from '@textile/contract';
import { useState } from 'react';
import { editLists, type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { showToast } from '@/stores/toast';
import { newLocalId } from '@/utils/ids';

const DESK = ['news', 'desk'];

function showChange(client: QueryClient, changed: NewsItem): void {
  editLists<NewsItem>(client, DESK, (items) => items.map((item) => (item.id === changed.id ? changed : item)));
  void client.invalidateQueries({ queryKey: ['news'] });
}

export function useDeskList(): PagedQuery<NewsItem> {
  return usePagedQuery(DESK, newsApi.editorList, { query: {} });
}

/** Never from cache, since a form that opened on an old copy would undo another editor's changes. */
export function useItemToEdit(id: string): UseQueryResult<NewsItem> {
  return useQuery({
    queryKey: ['newsToEdit', id],
    queryFn: ({ signal }) => call(newsApi.editorGet, { params: { id } }, { signal }),
    gcTime: 0,
  });
}

/** Saves over the item, or makes one new draft however often it is called. */
export function useSaveNews(id: string | undefined): (content: NewsContent) => Promise<void> {
  const client = useQueryClient();
  const [localId] = useState(newLocalId);
  return async (content) => {
    const saving = id
      ? call(newsApi.edit, { params: { id }, body: content })
      : call(newsApi.create, { body: { ...content, localId } });
    showChange(client, await saving);
  };
}

export function usePublishing({ id, status }: NewsItem): UseMutationResult<NewsItem, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => call(status === 'published' ? newsApi.unpublish : newsApi.publish, { params: { id } }),
    onSuccess(item) {
      showChange(client, item);
      showToast(t(item.status === 'published' ? 'news.nowPublished' : 'news.nowUnpublished'));
    },
  });
}
