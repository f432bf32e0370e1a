import { accountsApi } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { EntryScreen } from '@/components/auth/EntryScreen';
import { emailField, passwordField } from '@/components/auth/fields';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { submitting, useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { askForCode, enter } from '@/services/entry';
import { useEntry } from '@/stores/entry';
import { useSession } from '@/stores/session';

export default function SignIn(): ReactNode {
  const hasExpired = useSession((state) => state.ended === 'expired');
  const form = useAppForm(accountsApi.signIn.body, { email: '', password: '' });
  const { control } = form;
  const isUnverified = useFormState({ control }).errors.root?.type === 'email_unverified';
  const signIn = submitting(form, async (body) => enter(await call(accountsApi.signIn, { body })));

  function leaveFor(screen: '/code' | '/recover' | '/sign-up'): void {
    useEntry.setState({ email: form.getValues('email') });
    router.push(screen);
  }

  return (
    <EntryScreen title={t('auth.signInTitle')} help={t('auth.signInHelp')}>
      {hasExpired && <Notice message={t('auth.expired')} />}
      <FormField
        control={control}
        name="email"
        {...emailField()}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        {...passwordField(t('auth.password'))}
        returnKeyType="go"
        onSubmitEditing={signIn}
      />
      <Button
        small
        kind="plain"
        label={t('auth.forgot')}
        onPress={() => leaveFor('/recover')}
        className="-my-3 -mr-3 self-end"
      />
      <SubmitButton control={control} label={t('auth.signIn')} onPress={signIn} />
      {isUnverified ? (
        <Button kind="outlined" label={t('auth.sendCode')} onPress={submitting(form, askForCode)} />
      ) : (
        <Button kind="outlined" label={t('auth.useCode')} onPress={() => leaveFor('/code')} />
      )}
      <Button small kind="plain" label={t('auth.noAccount')} onPress={() => leaveFor('/sign-up')} />
    </EntryScreen>
  );
}
