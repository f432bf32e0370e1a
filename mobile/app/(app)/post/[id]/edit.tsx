import type { Post } from '@textile/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { ImageSource } from '@/components/posts/ImagesField';
import { PostEditor } from '@/components/posts/PostEditor';
import { FILL } from '@/components/posts/PostImages';
import { SlimHeader } from '@/components/ui/Header';
import { Picture } from '@/components/ui/Picture';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/contexts/AccountScope';
import { usePostForm } from '@/hooks/posts/useDraftForm';
import { useSavePost } from '@/hooks/posts/usePostActions';
import { usePost } from '@/hooks/posts/usePosts';
import { submitting } from '@/hooks/useAppForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { t } from '@/i18n';
import { goBack } from '@/utils/navigation';

const images: ImageSource = {
  keep: async (uri) => uri,
  show: (url, label) => <Picture url={url} label={label} style={FILL} />,
};

function EditForm({ post }: { post: Post }): ReactNode {
  const form = usePostForm(post);
  const savePost = useSavePost(post.id);
  useLeaveGuard(form.control);
  const save = submitting(form, (content) => savePost(content).then(goBack));
  return <PostEditor form={form} images={images} submitLabel={t('common.save')} onSubmit={save} />;
}

export default function EditPost(): ReactNode {
  const { user } = useAccount();
  const query = usePost(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen>
      <SlimHeader title={t('posts.editPost')} />
      <QueryView query={query}>
        {(post) => (post.authorId === user.id ? <EditForm post={post} /> : <Redirect href={`/post/${post.id}`} />)}
      </QueryView>
    </Screen>
  );
}
