import type { Post } from '@textile/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FailedState } from '@/components/ui/EmptyState';
import { SlimHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePost } from '@/hooks/posts/usePosts';
import { t } from '@/i18n';
import { failedWith } from '@/services/api/failure';

/** Loads the post that the route names. Once it is there, `children` draw the whole screen, header included. */
export function PostScreen({ children }: { children(post: Post): ReactNode }): ReactNode {
  const { data, error, refetch } = usePost(useLocalSearchParams<{ id: string }>().id);
  if (data && !failedWith(error, 'not_found')) return <Screen>{children(data)}</Screen>;
  return (
    <Screen>
      <SlimHeader title={t('posts.post')} />
      {error ? <FailedState error={error} onRetry={refetch} /> : <Skeleton shape="cards" />}
    </Screen>
  );
}
