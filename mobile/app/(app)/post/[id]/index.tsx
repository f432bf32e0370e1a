import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PostThread } from '@/components/posts/PostThread';
import { SlimHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { usePost } from '@/hooks/posts/usePosts';
import { t } from '@/i18n';
import { failedWith } from '@/services/api/failure';

export default function PostDetail(): ReactNode {
  const query = usePost(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen>
      <SlimHeader title={t('posts.post')} />
      {/* The list of comments has an offline banner of its own. */}
      {query.data && !failedWith(query.error, 'not_found') ? (
        <PostThread post={query.data} />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
