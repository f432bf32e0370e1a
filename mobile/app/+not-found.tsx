import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/i18n';

export default function UnknownAddress(): ReactNode {
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.missingTitle')}
      message={t('common.missingHelp')}
      action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
    />
  );
}
