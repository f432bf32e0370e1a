import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { describeFailure } from '@/services/api/failure';
import { Button } from './Button';
import { Notice } from './Notice';

/** For one part of a screen that did not load. */
export function FailedNotice({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  return (
    <>
      <Notice kind="warning" message={describeFailure(error)} />
      <Button small kind="plain" label={t('common.retry')} onPress={onRetry} />
    </>
  );
}
