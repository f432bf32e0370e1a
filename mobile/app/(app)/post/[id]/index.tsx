import type { ReactNode } from 'react';
import { PostScreen } from '@/components/posts/PostScreen';
import { PostThread } from '@/components/posts/PostThread';
import { SlimHeader } from '@/components/ui/Header';
import { t } from '@/i18n';

export default function PostDetail(): ReactNode {
  return (
    <PostScreen>
      {(post) => (
        <>
          <SlimHeader title={t('posts.post')} />
          <PostThread post={post} />
        </>
      )}
    </PostScreen>
  );
}
