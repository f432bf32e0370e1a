import { type Post, postsApi } from '@textile/contract';
import { changeDraft, type DraftPost } from '@/stores/drafts';
import { call } from './api/client';
import { failedWith } from './api/failure';
import { uploadImage } from './api/upload';
import { draftFileUri } from './draftFiles';

async function uploadAndPublish(draft: DraftPost, signal: AbortSignal): Promise<Post> {
  const { localId, type, title, body, visibility } = draft;
  let { uploaded } = draft;
  const imageUrls: string[] = [];
  for (const path of draft.pendingImagePaths) {
    const url = uploaded[path] ?? (await uploadImage(await draftFileUri(path), signal));
    uploaded = { ...uploaded, [path]: url };
    imageUrls.push(url);
    changeDraft(localId, { uploaded });
  }

  const content = { type, title, body, visibility, imageUrls };
  const post = await call(postsApi.publish, { body: { ...content, localId } }, { signal });
  if (!draft.wasReopened || post.status === 'deleted') return post;
  // A repeat answers with the first version. Saving the same content again changes nothing.
  return call(postsApi.edit, { params: { id: post.id }, body: content }, { signal });
}

/** Safe to repeat: it takes up where the last try stopped. Once `signal` aborts, it sends nothing more. */
export async function sendDraft(draft: DraftPost, signal: AbortSignal): Promise<Post> {
  try {
    return await uploadAndPublish(draft, signal);
  } catch (error) {
    // The server sweeps uploads that no post shows, so an old draft's links may be dead.
    if (!failedWith(error, 'invalid') || error.details.field !== 'image') throw error;
    return uploadAndPublish({ ...draft, uploaded: {} }, signal);
  }
}
