import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { moderationApi, type QueueBox, type QueueEntry, type ReportSubject } from '@textile/contract';
import { editLists, type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { showToast } from '@/stores/toast';

type Decision = 'hide' | 'restore';

export function useQueue(box: QueueBox): PagedQuery<QueueEntry> {
  return usePagedQuery(['moderation', box], moderationApi.queue, { query: { box } });
}

export function useDecision({ targetType, targetId }: ReportSubject): UseMutationResult<void, Error, Decision> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (decision) => call(moderationApi[decision], { params: { targetType, targetId } }),
    onSuccess(_, decision) {
      editLists<QueueEntry>(client, decision === 'hide' ? ['moderation', 'open'] : ['moderation'], (entries) =>
        entries.filter((entry) => entry.targetId !== targetId),
      );
      showToast(t(`moderation.decided.${decision}`));
    },
    // The item may be on any of the moderator's own screens, or have been deleted meanwhile.
    onSettled: () => void client.invalidateQueries(),
  });
}
