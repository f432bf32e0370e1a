import { useQuery } from '@tanstack/react-query';
import { notificationsApi } from '@textile/contract';
import { call } from '@/services/api/client';
import { NOTICES } from './useNotices';

export function useNoticeCount(): number {
  return (
    useQuery({
      queryKey: [...NOTICES, 'unread'],
      queryFn: () => call(notificationsApi.unreadCount),
      meta: { keep: true },
    }).data?.count ?? 0
  );
}
