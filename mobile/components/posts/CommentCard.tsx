import type { PostComment } from '@textile/contract';
import type { ReactNode } from 'react';
import { reportItem } from '@/components/moderation/reportItem';
import { Card } from '@/components/ui/Card';
import { openMenu } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { PersonRow } from '@/components/ui/PersonRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/contexts/AccountScope';
import { useDeleteComment } from '@/hooks/posts/useComments';
import { t } from '@/i18n';
import { formatAgo } from '@/utils/dates';

export function CommentCard({ comment }: { comment: PostComment }): ReactNode {
  const { id, author } = comment;
  const isMine = useAccount().user.id === author.id;
  const deleteComment = useDeleteComment(comment);

  function showMenu(): void {
    openMenu(t('posts.comments.menu'), [
      isMine
        ? { icon: 'trash-outline', label: t('posts.comments.delete'), destructive: true, onPress: deleteComment }
        : reportItem({ targetType: 'comment', targetId: id }),
    ]);
  }

  const menu = (
    <RoundButton
      icon="ellipsis-horizontal"
      label={t('posts.comments.options', { name: author.name })}
      onPress={showMenu}
    />
  );
  return (
    <Card>
      <PersonRow compact person={author} detail={formatAgo(comment.createdAt)} trailing={menu} />
      {comment.status === 'hidden' && (
        <Notice kind="warning" icon="eye-off-outline" message={t('posts.comments.hidden')} />
      )}
      <Text selectable>{comment.body}</Text>
    </Card>
  );
}
