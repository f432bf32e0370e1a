import { useQuery } from '@tanstack/react-query';
import { serviceApi } from '@textile/contract';
import { SERVER_URL } from '@/constants/server';
import { call } from '@/services/api/client';
import { shareUrl } from '@/services/share';

const LOCAL_ONLY = /^http:\/\/(127\.0\.0\.1|0\.0\.0\.0|localhost|\[::1?\])[:/]/;

/** Shares a link to one of the app's own paths. */
export function useShareLink(): (path: `/member/${string}` | `/post/${string}`) => Promise<void> {
  const { data } = useQuery({
    queryKey: ['about'],
    queryFn: () => call(serviceApi.about),
    staleTime: Infinity,
    meta: { keep: true },
  });
  // With no PUBLIC_URL the server knows only its own loopback address, which leads nowhere on another device.
  const base = data && !LOCAL_ONLY.test(data.publicUrl) ? data.publicUrl : SERVER_URL;
  return (path) => shareUrl(base + path);
}
