import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { failedWith } from '@/services/api/failure';
import { FailedState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { StaleBanner } from './StaleBanner';

/** One thing from the server: loading, failed, or there. What the server now withholds is not shown from cache. */
export function QueryView<Data>({
  query,
  withoutBanner,
  children,
}: {
  query: UseQueryResult<Data>;
  withoutBanner?: boolean;
  children(data: Data): ReactNode;
}): ReactNode {
  const { data, error, refetch } = query;
  if (data === undefined || failedWith(error, 'not_found', 'forbidden')) {
    return error ? <FailedState error={error} onRetry={refetch} /> : <Skeleton shape="cards" />;
  }
  return (
    <>
      {!withoutBanner && <StaleBanner error={error} />}
      {children(data)}
    </>
  );
}
