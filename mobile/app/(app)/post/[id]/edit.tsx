import type { Post } from '@textile/contract';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import type { ImageSource } from '@/components/posts/ImagesField';
import { PostEditor } from '@/components/posts/PostEditor';
import { FILL } from '@/components/posts/PostImages';
import { PostScreen } from '@/components/posts/PostScreen';
import { Picture } from '@/components/ui/Picture';
import { useAccount } from '@/contexts/AccountScope';
import { usePostForm } from '@/hooks/posts/useDraftForm';
import { useSavePost } from '@/hooks/posts/usePostActions';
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
  return (
    <PostEditor
      heading={t('posts.editPost')}
      form={form}
      images={images}
      submitLabel={t('common.save')}
      onSubmit={save}
    />
  );
}

export default function EditPost(): ReactNode {
  const { user } = useAccount();
  return (
    <PostScreen>
      {(post) => (post.authorId === user.id ? <EditForm post={post} /> : <Redirect href={`/post/${post.id}`} />)}
    </PostScreen>
  );
}
