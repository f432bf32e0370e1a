import { isBlank, type PostContent, postContentSchema } from '@textile/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { z } from 'zod';
import { type AppForm, submitting, useAppForm } from '@/hooks/useAppForm';
import { type DraftPost, findDraft, removeDraft, saveDraft, useLastPosted } from '@/stores/drafts';
import { newLocalId } from '@/utils/ids';
import { goBack } from '@/utils/navigation';

type PostInput = z.input<typeof postContentSchema>;
export type PostForm = AppForm<PostInput, PostContent>;

export function usePostForm({ type, title, body, visibility, imageUrls }: PostInput): PostForm {
  return useAppForm(postContentSchema, { type, title: title ?? '', body, visibility, imageUrls });
}

/** A form that is stored as a draft on every change. Its `imageUrls` are the paths of draft files. */
export function useDraftForm(draftId: string | undefined): { form: PostForm; post(): Promise<void> } {
  const [stored] = useState(() => findDraft(draftId));
  const [localId] = useState(() => stored?.localId ?? newLocalId());
  const isPosted = useRef(false);
  const form = usePostForm(
    stored
      ? { ...stored, imageUrls: stored.pendingImagePaths }
      : { type: 'update', body: '', visibility: 'public', imageUrls: [] },
  );

  function save({ imageUrls = [], ...content }: PostInput, state: DraftPost['state']): void {
    if (isPosted.current) return;
    isPosted.current = state === 'queued';
    if (isBlank(content.body + (content.title ?? '')) && imageUrls.length === 0) removeDraft(localId);
    else saveDraft({ ...content, localId, pendingImagePaths: imageUrls, state, wasReopened: stored !== undefined });
  }

  const keep = useEffectEvent((values: PostInput) => save(values, 'writing'));
  useEffect(() => form.subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) }), [form]);

  const post = (): Promise<void> =>
    submitting(form, async (content) => {
      if (isPosted.current) return;
      save(content, 'queued');
      useLastPosted.setState({ localId });
      goBack();
    })();
  return { form, post };
}
