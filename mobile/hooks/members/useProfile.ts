import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type Profile, profilesApi } from '@textile/contract';
import { useAccount } from '@/contexts/AccountScope';
import { call } from '@/services/api/client';

export const profileKey = (id: string): QueryKey => ['member', id, 'profile'];

export function useProfile(id: string): UseQueryResult<Profile> {
  const { user } = useAccount();
  return useQuery({
    queryKey: profileKey(id),
    queryFn: ({ signal }) => call(profilesApi.get, { params: { id } }, { signal }),
    meta: id === user.id ? { keep: true } : undefined,
  });
}

export function useMyProfile(): UseQueryResult<Profile> {
  return useProfile(useAccount().user.id);
}
