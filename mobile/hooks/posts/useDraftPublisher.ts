import { focusManager, onlineManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/contexts/AccountScope';
import { t } from '@/i18n';
import { CallFailure, describeFailure, failedWith, isPassing } from '@/services/api/failure';
import { sendDraft } from '@/services/sendDraft';
import type { Transport } from '@/services/socket/transport';
import { changeDraft, type DraftPost, removeDraft, useDrafts, useSendingDraft } from '@/stores/drafts';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { FEED_KEY, memberPostsKey, putFirst } from './postCache';

const FIRST_PAUSE = 2000;
const LONGEST_PAUSE = 60_000;

/** Sends queued drafts one at a time, oldest first. Returns what stops it for good. */
function startPublishing(client: QueryClient, transport: Transport): () => void {
  const stopped = new AbortController();
  const { signal } = stopped;
  let isBusy = false;
  let pause = FIRST_PAUSE;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function publish(draft: DraftPost): Promise<void> {
    const post = await sendDraft(draft, signal);
    if (signal.aborted) return;
    pause = FIRST_PAUSE;
    removeDraft(draft.localId);
    if (post.status !== 'published') return;
    for (const key of [FEED_KEY, memberPostsKey(post.authorId)]) putFirst(client, key, post);
    showToast(t('posts.published'));
  }

  function noteFailure({ localId }: DraftPost, error: unknown): void {
    if (signal.aborted || failedWith(error, 'unauthenticated')) return;
    const failure = error instanceof CallFailure ? describeFailure(error) : t('posts.drafts.imageLost');
    changeDraft(localId, { failure, state: isPassing(error) ? 'queued' : 'refused' });
    clearTimeout(timer);
    timer = setTimeout(retry, pause);
    pause = Math.min(pause * 2, LONGEST_PAUSE);
  }

  async function sendNext(): Promise<void> {
    const draft = useDrafts.getState().drafts.find(({ state, failure }) => state === 'queued' && !failure);
    if (!draft || isBusy || signal.aborted || !onlineManager.isOnline()) return;
    isBusy = true;
    useSendingDraft.setState({ localId: draft.localId });
    await publish(draft).catch((error: unknown) => noteFailure(draft, error));
    if (signal.aborted) return;
    isBusy = false;
    useSendingDraft.setState({ localId: undefined });
    void sendNext();
  }

  function retry(): void {
    const waiting = useDrafts.getState().drafts.filter(({ state, failure }) => state === 'queued' && failure);
    for (const { localId } of waiting) changeDraft(localId, { failure: undefined });
    void sendNext();
  }

  function stop(): void {
    if (signal.aborted) return;
    stopped.abort();
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
    useSendingDraft.setState({ localId: undefined });
  }

  const subscriptions = [
    useDrafts.subscribe(() => void sendNext()),
    onlineManager.subscribe(retry),
    focusManager.subscribe((isFocused) => isFocused && retry()),
    transport.on('connect', retry),
    // At once, and not at the next render: a call goes out as whoever is signed in by then.
    useSession.subscribe(({ session }, before) => session?.token !== before.session?.token && stop()),
  ];
  retry();
  return stop;
}

export function useDraftPublisher(): void {
  const client = useQueryClient();
  const { transport } = useAccount();
  useEffect(() => startPublishing(client, transport), [client, transport]);
}
