import { useMutation, useQueryClient } from '@tanstack/react-query';
import { moderationApi, type ReportReason, type ReportSubject } from '@textile/contract';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { showToast } from '@/stores/toast';

export function useReport(subject: ReportSubject): (reason: ReportReason) => void {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (reason: ReportReason) => call(moderationApi.report, { body: { ...subject, reason } }),
    onSuccess() {
      showToast(t('moderation.reported'));
      // This report may be the one that hides the item, wherever it is shown.
      void client.invalidateQueries();
    },
  }).mutate;
}
