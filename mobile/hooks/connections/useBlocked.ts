import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { connectionsApi, type BlockedPerson } from '@textile/contract';
import { editLists, type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { confirm } from '@/stores/dialog';
import { showToast } from '@/stores/toast';

const KEY = ['network', 'blocked'];

interface Blocked {
  query: PagedQuery<BlockedPerson>;
  /** False from the moment of the tap, and true again if it is refused. */
  isStillBlocked(person: BlockedPerson): boolean;
  unblock(person: BlockedPerson): Promise<void>;
}

export function useBlocked(): Blocked {
  const client = useQueryClient();
  const query = usePagedQuery(KEY, connectionsApi.blocked, { query: {} });
  const { mutate } = useMutation({
    mutationKey: KEY,
    mutationFn: ({ id }: BlockedPerson) => call(connectionsApi.unblock, { params: { memberId: id } }),
    onSuccess(_, { id, name }) {
      editLists<BlockedPerson>(client, KEY, (people) => people.filter((person) => person.id !== id));
      showToast(t('connections.unblocked', { name }));
      void client.invalidateQueries();
    },
  });
  const leaving = useMutationState({
    filters: { mutationKey: KEY, status: 'pending' },
    select: ({ state }) => (state.variables as BlockedPerson).id,
  });

  return {
    query,
    isStillBlocked: ({ id }) => !leaving.includes(id),
    async unblock(person) {
      const question = {
        title: t('connections.unblockTitle', { name: person.name }),
        message: t('connections.unblockHelp'),
        confirmLabel: t('connections.unblock'),
      };
      if (await confirm(question)) mutate(person);
    },
  };
}
