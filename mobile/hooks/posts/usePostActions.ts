import { useMutation, useQueryClient } from '@tanstack/react-query';
import { mediaNameOf, type Post, type PostContent, postsApi } from '@textile/contract';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { uploadImage } from '@/services/api/upload';
import { confirm } from '@/stores/dialog';
import { showToast } from '@/stores/toast';
import { changePost, postKey, unlistPost } from './postCache';

function withLike(post: Post, liked: boolean): Post {
  return post.liked === liked ? post : { ...post, liked, likeCount: post.likeCount + (liked ? 1 : -1) };
}

/** Shows at once. Quick taps reach the server in order, and the last one's outcome stands. */
export function useSetLiked(id: string): (liked: boolean) => void {
  const client = useQueryClient();
  const mutationKey = ['like', id];
  return useMutation({
    mutationKey,
    scope: { id },
    mutationFn: (liked: boolean) => call(liked ? postsApi.like : postsApi.unlike, { params: { id } }),
    onMutate(liked) {
      void client.cancelQueries({ queryKey: postKey(id) });
      changePost(client, id, (post) => withLike(post, liked));
    },
    onSettled(answer, _error, liked) {
      if (client.isMutating({ mutationKey }) === 1) changePost(client, id, (post) => answer ?? withLike(post, !liked));
    },
  }).mutate;
}

/** Asks first. */
export function useDeletePost(id: string, onDeleted?: () => void): () => Promise<void> {
  const client = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: () => call(postsApi.delete, { params: { id } }),
    onSuccess() {
      unlistPost(client, id);
      void client.invalidateQueries({ queryKey: postKey(id), refetchType: 'none' });
      showToast(t('posts.deleted'));
    },
  });
  return async () => {
    const question = {
      title: t('posts.deleteTitle'),
      message: t('posts.deleteHelp'),
      confirmLabel: t('common.delete'),
    };
    // A callback given here runs only if the screen is still open.
    if (await confirm({ ...question, destructive: true })) mutate(undefined, { onSuccess: onDeleted });
  };
}

/** `imageUrls` may hold files on the device, which are uploaded first. */
export function useSavePost(id: string): (content: PostContent) => Promise<void> {
  const client = useQueryClient();
  return async (content) => {
    const imageUrls = await Promise.all(content.imageUrls.map((url) => (mediaNameOf(url) ? url : uploadImage(url))));
    const saved = await call(postsApi.edit, { params: { id }, body: { ...content, imageUrls } });
    changePost(client, id, () => saved);
  };
}
