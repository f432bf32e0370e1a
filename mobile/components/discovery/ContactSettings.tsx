import { useMutation, useQueryClient } from '@tanstack/react-query';
import { discoveryApi } from '@textile/contract';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Card';
import { FailedNotice } from '@/components/ui/FailedNotice';
import { MenuRow, SwitchRow } from '@/components/ui/MenuRow';
import { CONTACT_MATCHES_KEY, useContactSettings } from '@/hooks/discovery/useContactMatching';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { showToast } from '@/stores/toast';

export function ContactSettings(): ReactNode {
  const client = useQueryClient();
  const { data, error, refetch, change } = useContactSettings();
  const clear = useMutation({
    mutationFn: () => call(discoveryApi.clearContacts),
    onSuccess() {
      showToast(t('discovery.cleared'));
      client.removeQueries({ queryKey: CONTACT_MATCHES_KEY });
      void refetch();
    },
  });
  return (
    <Section title={t('discovery.settingsTitle')}>
      {data ? (
        <SwitchRow
          icon="at-outline"
          label={t('discovery.findable')}
          detail={t('discovery.findableHelp')}
          value={data.findable}
          onChange={(findable) => change({ findable })}
        />
      ) : (
        error && <FailedNotice error={error} onRetry={refetch} />
      )}
      <MenuRow
        icon="trash-outline"
        label={t('discovery.clearHashes')}
        detail={data && t('discovery.storedHashes', { count: data.storedHashes })}
        onPress={() => clear.mutate()}
      />
    </Section>
  );
}
