import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { accountsApi, type AnswerOf } from '@textile/contract';
import { call } from '@/services/api/client';
import { updateAccount } from '@/stores/session';

/** Also brings the stored session up to date, since the operator may have changed the account's roles. */
export function useAccountDetails(): UseQueryResult<AnswerOf<typeof accountsApi.current>> {
  return useQuery({
    queryKey: ['account'],
    async queryFn() {
      const details = await call(accountsApi.current);
      await updateAccount({ user: details.user });
      return details;
    },
  });
}
