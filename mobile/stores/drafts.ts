import type { PostContent } from '@textile/contract';
import { create } from 'zustand';
import { removeDraftFiles, wipeDraftFiles } from '@/services/draftFiles';
import { createAccountStore } from './accountStore';

export interface DraftPost extends Omit<PostContent, 'imageUrls'> {
  localId: string;
  pendingImagePaths: string[];
  /** The links of the images uploaded so far, by path. */
  uploaded: Record<string, string>;
  /** Only `queued` publishes by itself, and only the Post button or Try again leads there. */
  state: 'writing' | 'queued' | 'refused';
  /** Why the last try failed, in the member's words. */
  failure?: string;
  /** The server may hold an earlier version, whose answer was lost. */
  wasReopened?: boolean;
}

/** Oldest first. */
export const useDrafts = createAccountStore<{ drafts: DraftPost[] }>(
  'drafts',
  { drafts: [] },
  { countUnsent: ({ drafts }) => drafts.length, wipeFiles: wipeDraftFiles },
);

/** The draft on its way to the server, which can be neither edited nor discarded meanwhile. */
export const useSendingDraft = create<{ localId?: string }>(() => ({}));

/** The draft on which the member last pressed Post. */
export const useLastPosted = create<{ localId?: string }>(() => ({}));

export function findDraft(localId: string | undefined): DraftPost | undefined {
  return useDrafts.getState().drafts.find((draft) => draft.localId === localId);
}

function dropFiles(paths: readonly string[] = []): void {
  // A file that stays behind goes at sign-out.
  if (paths.length > 0) removeDraftFiles(paths).catch(() => {});
}

/** Stores the draft as the newest, and deletes the images that it no longer shows. */
export function saveDraft(draft: Omit<DraftPost, 'uploaded'>): void {
  const before = findDraft(draft.localId);
  useDrafts.setState(({ drafts }) => ({
    drafts: [...drafts.filter((one) => one !== before), { ...draft, uploaded: before?.uploaded ?? {} }],
  }));
  dropFiles(before?.pendingImagePaths.filter((path) => !draft.pendingImagePaths.includes(path)));
}

export function changeDraft(localId: string, change: Partial<DraftPost>): void {
  useDrafts.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.localId === localId ? { ...draft, ...change } : draft)),
  }));
}

export function removeDraft(localId: string): void {
  const draft = findDraft(localId);
  useDrafts.setState(({ drafts }) => ({ drafts: drafts.filter((one) => one !== draft) }));
  dropFiles(draft?.pendingImagePaths);
}
