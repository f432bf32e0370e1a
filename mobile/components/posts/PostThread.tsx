import type { Post } from '@textile/contract';
import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useComments } from '@/hooks/posts/useComments';
import { t } from '@/i18n';
import { goBack } from '@/utils/navigation';
import { CommentBox } from './CommentBox';
import { CommentCard } from './CommentCard';
import { PostActions } from './PostActions';
import { PostByline } from './PostByline';
import { ImageColumn } from './PostImages';

/** The whole post, over its comments and the box to add one. */
export function PostThread({ post }: { post: Post }): ReactNode {
  const comments = useComments(post.id);
  const input = useRef<TextInput>(null);
  const header = (
    <View className="gap-4 px-4 pt-3">
      <Card>
        <PostByline post={post} onDeleted={goBack} />
        {post.title ? (
          <Text selectable role="heading" aria-level={2} variant="heading">
            {post.title}
          </Text>
        ) : null}
        {post.body ? <Text selectable>{post.body}</Text> : null}
        <ImageColumn urls={post.imageUrls} />
        <PostActions post={post} onComment={() => input.current?.focus()} />
      </Card>
      <Text role="heading" aria-level={2} variant="subheading">
        {t('posts.comments.heading')}
      </Text>
    </View>
  );
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <PagedList
        query={comments}
        shape="cards"
        keyOf={(comment) => comment.id}
        renderItem={(comment) => <CommentCard comment={comment} />}
        header={header}
        empty={
          <Text tone="muted" className="px-4 py-2">
            {t('posts.comments.none')}
          </Text>
        }
      />
      <CommentBox postId={post.id} ref={input} />
    </KeyboardAvoidingView>
  );
}
