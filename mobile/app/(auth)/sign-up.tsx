import { accountsApi } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CommunityRules } from '@/components/auth/CommunityRules';
import { EntryScreen } from '@/components/auth/EntryScreen';
import { emailField, newPasswordField } from '@/components/auth/fields';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/Field';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { submitting, useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { askForCode } from '@/services/entry';
import { useEntry } from '@/stores/entry';

export default function SignUp(): ReactNode {
  const email = useEntry((state) => state.email);
  const form = useAppForm(accountsApi.signUp.body, { email, password: '' });
  const signUp = submitting(form, askForCode);
  return (
    <EntryScreen title={t('auth.signUpTitle')} help={t('auth.signUpHelp')}>
      <FormField
        control={form.control}
        name="email"
        {...emailField()}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        {...newPasswordField(t('auth.password'))}
        returnKeyType="go"
        onSubmitEditing={signUp}
      />
      <SubmitButton control={form.control} label={t('auth.createAccount')} onPress={signUp} />
      <CommunityRules />
      <Button small kind="plain" label={t('auth.haveAccount')} onPress={() => router.dismissTo('/sign-in')} />
    </EntryScreen>
  );
}
