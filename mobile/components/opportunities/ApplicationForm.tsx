import { useQueryClient } from '@tanstack/react-query';
import { MAX_APPLICATION_MESSAGE_LENGTH, opportunitiesApi } from '@textile/contract';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { FormField } from '@/components/ui/Field';
import { SwitchRow } from '@/components/ui/MenuRow';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { listingKeys, refreshListings, showListingChange } from '@/hooks/opportunities/useListings';
import { submitting, useAppForm } from '@/hooks/useAppForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { showToast } from '@/stores/toast';
import { goBack } from '@/utils/navigation';

export function ApplicationForm({ id }: { id: string }): ReactNode {
  const client = useQueryClient();
  const form = useAppForm(opportunitiesApi.apply.body, { message: '', includeProfile: true });
  const { control } = form;
  useLeaveGuard(control);

  const submit = submitting(form, async (body) => {
    const application = await call(opportunitiesApi.apply, { params: { id }, body }).catch((error: unknown) => {
      // The listing may have closed, or an earlier try may have arrived.
      refreshListings(client);
      throw error;
    });
    showListingChange(client, id, { application });
    refreshListings(client, listingKeys.list('applied'));
    showToast(t('opportunities.sent'));
    goBack();
  });

  return (
    <>
      <FormField
        control={control}
        name="message"
        multiline
        label={t('opportunities.message')}
        placeholder={t('opportunities.messageExample')}
        limit={MAX_APPLICATION_MESSAGE_LENGTH}
      />
      <Controller
        control={control}
        name="includeProfile"
        render={({ field }) => (
          <SwitchRow
            icon="person-outline"
            label={t('opportunities.includeProfile')}
            detail={t('opportunities.includeProfileHelp')}
            value={Boolean(field.value)}
            onChange={field.onChange}
          />
        )}
      />
      <SubmitButton control={control} label={t('opportunities.send')} onPress={submit} />
    </>
  );
}
