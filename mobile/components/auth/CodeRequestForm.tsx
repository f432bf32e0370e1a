import { accountsApi } from '@textile/contract';
import type { ReactNode } from 'react';
import { FormField } from '@/components/ui/Field';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { submitting, useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { askForCode } from '@/services/entry';
import { useEntry } from '@/stores/entry';
import { emailField } from './fields';

export function CodeRequestForm({ isRecovery }: { isRecovery?: boolean }): ReactNode {
  const email = useEntry((state) => state.email);
  const form = useAppForm(accountsApi.requestCode.body, { email });
  const send = submitting(form, (values) => askForCode({ ...values, isRecovery }));
  return (
    <>
      <FormField control={form.control} name="email" {...emailField()} returnKeyType="send" onSubmitEditing={send} />
      <SubmitButton control={form.control} label={t('auth.sendCode')} onPress={send} />
    </>
  );
}
