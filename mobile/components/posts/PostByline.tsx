import type { Post } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { reportItem } from '@/components/moderation/reportItem';
import { openMenu } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { PersonRow } from '@/components/ui/PersonRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { useAccount } from '@/contexts/AccountScope';
import { useDeletePost } from '@/hooks/posts/usePostActions';
import { t } from '@/i18n';
import { formatAgo } from '@/utils/dates';

/** Who wrote the post and when, with its menu. */
export function PostByline({ post, onDeleted }: { post: Post; onDeleted?(): void }): ReactNode {
  const isMine = useAccount().user.id === post.authorId;
  const deletePost = useDeletePost(post.id, onDeleted);
  const facts = [
    post.type !== 'update' && t(`posts.types.${post.type}`),
    formatAgo(post.createdAt),
    post.editedAt && t('posts.edited'),
    post.visibility === 'connections' && t('posts.visibilities.connections'),
  ];

  function showMenu(): void {
    openMenu(t('posts.post'), [
      isMine && {
        icon: 'create-outline',
        label: t('posts.editPost'),
        onPress: () => router.push(`/post/${post.id}/edit`),
      },
      isMine && { icon: 'trash-outline', label: t('posts.deletePost'), destructive: true, onPress: deletePost },
      !isMine && reportItem({ targetType: 'post', targetId: post.id }),
    ]);
  }

  return (
    <>
      <PersonRow
        compact
        person={post.author}
        detail={facts.filter(Boolean).join(' · ')}
        trailing={
          <RoundButton
            icon="ellipsis-horizontal"
            label={t('posts.options', { name: post.author.name })}
            onPress={showMenu}
          />
        }
      />
      {post.status === 'hidden' && <Notice kind="warning" icon="eye-off-outline" message={t('posts.hidden')} />}
    </>
  );
}
