import type { ReactNode } from 'react';
import { CodeRequestForm } from '@/components/auth/CodeRequestForm';
import { CommunityRules } from '@/components/auth/CommunityRules';
import { EntryScreen } from '@/components/auth/EntryScreen';
import { t } from '@/i18n';

export default function SignInByCode(): ReactNode {
  return (
    <EntryScreen title={t('auth.codeTitle')} help={t('auth.codeHelp')}>
      <CodeRequestForm />
      <CommunityRules />
    </EntryScreen>
  );
}
