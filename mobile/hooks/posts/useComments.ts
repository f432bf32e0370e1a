import { type QueryClient, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { type PostComment, postsApi } from '@textile/contract';
import { useRef } from 'react';
import { editLists, type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { confirm } from '@/stores/dialog';
import { newLocalId } from '@/utils/ids';
import { commentsKey, postKey, putFirst } from './postCache';

function refreshCount(client: QueryClient, postId: string): void {
  void client.invalidateQueries({ queryKey: postKey(postId) });
}

export function useComments(id: string): PagedQuery<PostComment> {
  return usePagedQuery(commentsKey(id), postsApi.comments, { params: { id }, query: {} });
}

export function useAddComment(id: string): UseMutationResult<PostComment, Error, string> {
  const client = useQueryClient();
  // The same text sent again after a failure keeps its key, in case only the answer was lost.
  const unanswered = useRef<{ body: string; localId: string }>(undefined);
  return useMutation({
    mutationFn(body: string) {
      const comment = unanswered.current?.body === body ? unanswered.current : { body, localId: newLocalId() };
      unanswered.current = comment;
      return call(postsApi.comment, { params: { id }, body: comment });
    },
    onSuccess(comment) {
      unanswered.current = undefined;
      putFirst(client, commentsKey(id), comment);
      refreshCount(client, id);
    },
  });
}

/** Asks first. */
export function useDeleteComment({ id, postId }: PostComment): () => Promise<void> {
  const client = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: () => call(postsApi.deleteComment, { params: { id } }),
    onSuccess() {
      editLists<PostComment>(client, commentsKey(postId), (comments) => comments.filter((one) => one.id !== id));
      refreshCount(client, postId);
    },
  });
  return async () => {
    const question = { title: t('posts.comments.deleteTitle'), message: t('posts.comments.deleteHelp') };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })) mutate();
  };
}
