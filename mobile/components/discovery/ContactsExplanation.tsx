import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useContactSettings } from '@/hooks/discovery/useContactMatching';
import { t } from '@/i18n';
import { addressBook, type ContactAccess } from '@/services/contacts';

/** Uploading again on each visit would use up the day's limit. */
function EarlierMatchesButton({ onPress }: { onPress(): void }): ReactNode {
  const { data } = useContactSettings();
  return data?.storedHashes ? <Button small kind="plain" label={t('discovery.seeEarlier')} onPress={onPress} /> : null;
}

interface ExplanationProps {
  access: ContactAccess;
  onAgree(): void;
  onSeeEarlier(): void;
}

/** What Find contacts would do, or why it cannot. */
export function ContactsExplanation({ access, onAgree, onSeeEarlier }: ExplanationProps): ReactNode {
  if (access === 'unsupported') {
    return (
      <EmptyState
        icon="phone-portrait-outline"
        title={t('discovery.webTitle')}
        message={t('discovery.webHelp')}
        action={{ label: t('discovery.searchMembers'), onPress: () => router.replace('/search') }}
      />
    );
  }
  if (access === 'refused' || access === 'denied') {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t('discovery.deniedTitle')}
        message={t('discovery.deniedHelp')}
        action={{ label: t('discovery.openSettings'), onPress: addressBook.openSettings }}
      >
        {access === 'refused' && <Button small kind="plain" label={t('discovery.askAgain')} onPress={onAgree} />}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="book-outline"
      title={t('discovery.introTitle')}
      message={t('discovery.introHelp')}
      action={{ label: t('discovery.continue'), onPress: onAgree }}
    >
      {access !== 'unasked' && <EarlierMatchesButton onPress={onSeeEarlier} />}
    </EmptyState>
  );
}
