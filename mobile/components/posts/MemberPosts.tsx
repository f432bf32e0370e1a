import type { ReactElement, ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { useMemberPosts } from '@/hooks/posts/usePosts';
import { t } from '@/i18n';
import { PostList } from './PostList';

/** The scrolling body of a profile: the header, then the member's posts. */
export function MemberPosts({ memberId, header }: { memberId: string; header: ReactElement }): ReactNode {
  const empty = (
    <Text tone="muted" className="p-6 text-center">
      {t('posts.noneByMember')}
    </Text>
  );
  return <PostList query={useMemberPosts(memberId)} header={header} empty={empty} rowsInView={1} />;
}
