import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type Notice, notificationsApi } from '@textile/contract';
import { type Href, router } from 'expo-router';
import { editLists, type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { call } from '@/services/api/client';
import { subjectOf } from '@/utils/notices';

export const NOTICES = ['notifications'];
const LIST = [...NOTICES, 'list'];

export function useNotices(): PagedQuery<Notice> {
  return usePagedQuery(LIST, notificationsApi.list, { query: {} }, { keep: 1 });
}

/** Marks one notification read, or with no id, all of them. */
function useMarkRead(quiet: boolean): (id: string | undefined) => void {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id: string | undefined) =>
      id ? call(notificationsApi.read, { params: { id } }) : call(notificationsApi.readAll),
    onMutate(id) {
      const before = client.getQueriesData({ queryKey: LIST });
      editLists<Notice>(client, LIST, (items) =>
        items.map((notice) => (!id || notice.id === id ? { ...notice, read: true } : notice)),
      );
      return before;
    },
    onError: (_, __, before) => before?.forEach(([key, data]) => client.setQueryData(key, data)),
    onSuccess: () => void client.invalidateQueries({ queryKey: NOTICES }),
    meta: { quiet },
  }).mutate;
}

export function useReadAllNotices(): () => void {
  const markRead = useMarkRead(false);
  return () => markRead(undefined);
}

export function useOpenNotice(): (notice: Notice) => void {
  const markRead = useMarkRead(true);
  return (notice) => {
    if (!notice.read) markRead(notice.id);
    router.push(subjectOf(notice) as Href);
  };
}
