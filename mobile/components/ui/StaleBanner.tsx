import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { describeFailure, failedWith } from '@/services/api/failure';
import { Notice } from './Notice';

/** Says why what is on screen may be out of date, if it may be. */
export function StaleBanner({ error }: { error: unknown }): ReactNode {
  const isOffline = !useIsOnline() || failedWith(error, 'offline');
  if (!isOffline && !error) return null;
  return (
    <Notice
      kind="warning"
      icon={isOffline ? 'cloud-offline-outline' : undefined}
      message={isOffline ? t('common.offlineBanner') : describeFailure(error)}
      className="mx-4 mt-2"
    />
  );
}
