import type { Post } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { PostActions } from './PostActions';
import { PostByline } from './PostByline';
import { ImageGrid } from './PostImages';

const SHOWN_LINES = 6;
const CHARACTERS_PER_LINE = 45;

/** A post in a list. */
export function PostCard({ post }: { post: Post }): ReactNode {
  const open = (): void => router.push(`/post/${post.id}`);
  // An estimate, so a text is cut only where "Read more" says so.
  const lines = post.body
    .split('\n')
    .reduce((sum, line) => sum + Math.ceil((line.length || 1) / CHARACTERS_PER_LINE), 0);
  const isLong = lines > SHOWN_LINES + 1;
  return (
    <Card>
      <PostByline post={post} />
      <Pressable role="link" onPress={open} className="gap-2 active:opacity-70">
        {post.title ? <Text variant="subheading">{post.title}</Text> : null}
        {post.body ? <Text numberOfLines={isLong ? SHOWN_LINES : undefined}>{post.body}</Text> : null}
        {isLong && (
          <Text variant="action" tone="accent">
            {t('posts.readMore')}
          </Text>
        )}
        {post.imageUrls.length > 0 && <ImageGrid urls={post.imageUrls} />}
      </Pressable>
      <PostActions post={post} onComment={open} />
    </Card>
  );
}
