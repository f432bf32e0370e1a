import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { DraftList } from '@/components/posts/DraftList';
import { PostList } from '@/components/posts/PostList';
import { TabScreen } from '@/components/shell/TabScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFeed } from '@/hooks/posts/usePosts';
import { t } from '@/i18n';
import { useLastPosted } from '@/stores/drafts';

export default function Home(): ReactNode {
  const feed = useFeed();
  // A new key returns the list to its top, where the post or its failure shows.
  const lastPosted = useLastPosted((last) => last.localId);
  const compose = (
    <Pressable
      role="button"
      aria-label={t('posts.write')}
      onPress={() => router.push('/compose')}
      className="min-h-12 flex-row items-center gap-2.5 rounded-2xl bg-card px-4 active:opacity-80"
    >
      <Icon name="create-outline" tone="accent" />
      <Text variant="name" tone="accent">
        {t('posts.write')}
      </Text>
    </Pressable>
  );
  const empty = (
    <EmptyState
      icon="people-outline"
      title={t('posts.emptyFeed')}
      action={{ label: t('posts.goToNetwork'), onPress: () => router.navigate('/network') }}
    />
  );
  return (
    <TabScreen title={t('common.tabs.home')} search={compose}>
      <PostList key={lastPosted} query={feed} header={<DraftList />} empty={empty} />
    </TabScreen>
  );
}
