import type { Post } from '@textile/contract';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { useSetLiked } from '@/hooks/posts/usePostActions';
import { useShareLink } from '@/hooks/useShareLink';
import { t } from '@/i18n';

function Count({
  icon,
  label,
  isOn,
  ...press
}: { icon: IconName; label: string; isOn?: boolean } & PressableProps): ReactNode {
  const tone = isOn ? 'accent' : 'muted';
  return (
    <Pressable
      aria-label={label}
      className="min-h-11 shrink flex-row items-center gap-1.5 px-2 active:opacity-60"
      {...press}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

export function PostActions({ post, onComment }: { post: Post; onComment(): void }): ReactNode {
  const setLiked = useSetLiked(post.id);
  const shareLink = useShareLink();
  return (
    <View className="-mx-2 -mb-3 flex-row items-center gap-1 border-t border-line pt-1">
      <Count
        role="checkbox"
        aria-checked={post.liked}
        isOn={post.liked}
        icon={post.liked ? 'heart' : 'heart-outline'}
        label={t('posts.like', { count: post.likeCount })}
        onPress={() => setLiked(!post.liked)}
      />
      <Count
        role="button"
        icon="chatbubble-outline"
        label={t('posts.commentCount', { count: post.commentCount })}
        onPress={onComment}
      />
      <View className="ml-auto">
        <RoundButton
          icon="share-social-outline"
          label={t('posts.share')}
          onPress={() => shareLink(`/post/${post.id}`)}
        />
      </View>
    </View>
  );
}
