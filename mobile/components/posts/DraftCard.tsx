import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { confirm } from '@/stores/dialog';
import { changeDraft, type DraftPost, findDraft, removeDraft, useSendingDraft } from '@/stores/drafts';
import { showToast } from '@/stores/toast';
import { DraftPicture } from './DraftPicture';
import { imageLabel } from './PostImages';

function Status({ draft: { state, failure }, isOnline }: { draft: DraftPost; isOnline: boolean }): ReactNode {
  if (state === 'writing') return <Notice icon="create-outline" message={t('posts.drafts.writing')} />;
  if (state === 'refused') return <Notice kind="problem" message={t('posts.drafts.failed', { reason: failure })} />;
  if (!isOnline) return <Notice icon="time-outline" message={t('posts.drafts.waiting')} />;
  if (failure) return <Notice kind="warning" message={t('posts.drafts.retrying', { reason: failure })} />;
  return <Notice icon="cloud-upload-outline" message={t('posts.drafts.sending')} />;
}

/** A post that has not reached the server. */
export function DraftCard({ draft }: { draft: DraftPost }): ReactNode {
  const { localId, pendingImagePaths: paths } = draft;
  const isOnline = useIsOnline();
  const isSending = useSendingDraft((sending) => sending.localId === localId);

  function retry(): void {
    changeDraft(localId, { state: 'queued', failure: undefined });
    if (!isOnline) showToast(t('common.offline'), 'problem');
  }

  function edit(): void {
    changeDraft(localId, { state: 'writing', failure: undefined });
    router.push({ pathname: '/compose', params: { draft: localId } });
  }

  async function discard(): Promise<void> {
    // It must not publish while the question is open.
    const state = findDraft(localId)?.state;
    changeDraft(localId, { state: 'writing' });
    const question = { title: t('posts.drafts.discardTitle'), message: t('posts.drafts.discardHelp') };
    if (await confirm({ ...question, confirmLabel: t('common.discard'), destructive: true })) removeDraft(localId);
    else changeDraft(localId, { state, ...(state === 'queued' && { failure: undefined }) });
  }

  return (
    <Card>
      <Status draft={draft} isOnline={isOnline} />
      {draft.title && (draft.type === 'article' || !draft.body) ? (
        <Text variant="subheading" numberOfLines={2}>
          {draft.title}
        </Text>
      ) : null}
      {draft.body ? <Text numberOfLines={3}>{draft.body}</Text> : null}
      {paths.length > 0 && (
        <View className="flex-row gap-2">
          {paths.map((path, index) => (
            <View key={path} className="h-14 w-14 overflow-hidden rounded-xl bg-sunken">
              <DraftPicture path={path} label={imageLabel(index, paths.length)} />
            </View>
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {draft.failure && draft.state !== 'writing' ? <Button small label={t('common.retry')} onPress={retry} /> : null}
        <Button
          small
          kind="outlined"
          label={t('common.edit')}
          spokenLabel={t('posts.drafts.edit')}
          disabled={isSending}
          onPress={edit}
        />
        <Button
          small
          kind="quiet"
          label={t('common.discard')}
          spokenLabel={t('posts.drafts.discard')}
          disabled={isSending}
          onPress={discard}
        />
      </View>
    </Card>
  );
}
