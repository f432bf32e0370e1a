import { accountsApi } from '@textile/contract';
import type { ReactNode } from 'react';
import { newPasswordField, passwordField } from '@/components/auth/fields';
import { FormField } from '@/components/ui/Field';
import { SlimHeader } from '@/components/ui/Header';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useAccountDetails } from '@/hooks/auth/useAccountDetails';
import { submitting, useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { showToast } from '@/stores/toast';
import { goBack } from '@/utils/navigation';

export default function ChangePassword(): ReactNode {
  const { data, refetch } = useAccountDetails();
  const form = useAppForm(accountsApi.changePassword.body, { newPassword: '' });
  const save = submitting(
    form,
    async (body) => {
      // The ten minutes after a code sign-in may have run out, and then the first field must appear.
      await call(accountsApi.changePassword, { body }).finally(refetch);
      showToast(t('settings.passwordChanged'));
      goBack();
    },
    { wrong_password: 'currentPassword' },
  );

  return (
    <Screen>
      <SlimHeader title={t('settings.changePassword')} />
      <ScrollBody>
        <Text tone="muted">{t('settings.passwordHelp')}</Text>
        {data?.needsCurrentPassword !== false && (
          <FormField control={form.control} name="currentPassword" {...passwordField(t('settings.currentPassword'))} />
        )}
        <FormField
          control={form.control}
          name="newPassword"
          {...newPasswordField(t('auth.newPassword'))}
          onSubmitEditing={save}
        />
        <SubmitButton control={form.control} label={t('common.save')} onPress={save} />
      </ScrollBody>
    </Screen>
  );
}
