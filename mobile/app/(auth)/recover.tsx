import type { ReactNode } from 'react';
import { CodeRequestForm } from '@/components/auth/CodeRequestForm';
import { EntryScreen } from '@/components/auth/EntryScreen';
import { t } from '@/i18n';

export default function RecoverPassword(): ReactNode {
  return (
    <EntryScreen title={t('auth.recoverTitle')} help={t('auth.recoverHelp')}>
      <CodeRequestForm isRecovery />
    </EntryScreen>
  );
}
