import { accountsApi } from '@textile/contract';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { EntryScreen } from '@/components/auth/EntryScreen';
import { newPasswordField } from '@/components/auth/fields';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/Field';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { submitting, useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { describeFailure } from '@/services/api/failure';
import { enter } from '@/services/entry';
import { useEntry } from '@/stores/entry';
import { showToast } from '@/stores/toast';

export default function VerifyCode(): ReactNode {
  const [{ email, password, isRecovery }] = useState(() => useEntry.getState());
  const form = useAppForm(accountsApi.verifyCode.body, { email, code: '', password: isRecovery ? '' : password });
  const verify = submitting(form, async (body) => enter(await call(accountsApi.verifyCode, { body })), {
    wrong_code: 'code',
  });

  const resend = (): Promise<void> =>
    call(accountsApi.requestCode, { body: { email } }).then(
      () => showToast(t('auth.resent')),
      (error: unknown) => showToast(describeFailure(error), 'problem'),
    );

  if (!email) return <Redirect href="/sign-in" />;
  return (
    <EntryScreen title={t('auth.verifyTitle')} help={t('auth.verifyHelp', { email })}>
      <FormField
        control={form.control}
        name="code"
        label={t('auth.code')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={verify}
      />
      {isRecovery && (
        <FormField
          control={form.control}
          name="password"
          {...newPasswordField(t('auth.newPassword'))}
          onSubmitEditing={verify}
        />
      )}
      <SubmitButton control={form.control} label={t('auth.verify')} onPress={verify} />
      <Button small kind="plain" label={t('auth.resend')} onPress={resend} />
    </EntryScreen>
  );
}
