import { discoveryApi, MAX_HASHES_PER_DAY } from '@textile/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ShareProfileButton } from '@/components/connections/ShareProfileButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { CONTACT_MATCHES_KEY, type Progress, useContactUpload } from '@/hooks/discovery/useContactMatching';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { CallFailure, describeFailure } from '@/services/api/failure';
import { addressBook } from '@/services/contacts';
import { MemberRow } from './MemberRow';

function Checking({ progress }: { progress?: Progress }): ReactNode {
  const { done = 0, total = 1 } = progress ?? {};
  const message = progress && t('discovery.progress', { done, total });
  return (
    <EmptyState icon="book-outline" title={t('discovery.reading')} message={message}>
      <View
        role="progressbar"
        aria-label={t('discovery.reading')}
        aria-valuenow={done}
        aria-valuemax={total}
        className="h-2 overflow-hidden rounded-full bg-line"
      >
        <View className="h-2 bg-accent" style={{ width: `${(done / (total || 1)) * 100}%` }} />
      </View>
    </EmptyState>
  );
}

/** The members who match the stored hashes. */
export function ContactMatches({ header }: { header?: ReactElement }): ReactNode {
  const matches = usePagedQuery(CONTACT_MATCHES_KEY, discoveryApi.contactMatches, { query: {} });
  return (
    <PagedList
      query={matches}
      shape="people"
      keyOf={({ id }) => id}
      renderItem={(member) => <MemberRow member={member} />}
      header={header}
      empty={
        <EmptyState icon="book-outline" title={t('discovery.noContactsTitle')} message={t('discovery.noContactsHelp')}>
          <ShareProfileButton />
        </EmptyState>
      }
    />
  );
}

/** Uploads, then shows the matches. Shown only once the member has agreed and allowed access. */
export function ContactCheck({ isLimited }: { isLimited: boolean }): ReactNode {
  const { progress, isDone, error, retry } = useContactUpload();
  // After a failure, the batches that did arrive still have their matches.
  if (!isDone && !error) return <Checking progress={progress} />;

  const notices = (
    <View className="gap-1 px-4 pt-3">
      {error ? (
        <Notice
          kind="problem"
          message={error instanceof CallFailure ? describeFailure(error) : t('discovery.unreadable')}
        />
      ) : null}
      {error ? <Button small kind="plain" label={t('common.retry')} onPress={retry} /> : null}
      {progress?.isCut && <Notice message={t('discovery.tooMany', { limit: MAX_HASHES_PER_DAY })} />}
      {isLimited && <Notice message={t('discovery.limited')} />}
      {isLimited && (
        <Button small kind="plain" label={t('discovery.openSettings')} onPress={addressBook.openSettings} />
      )}
    </View>
  );
  return <ContactMatches header={notices} />;
}
