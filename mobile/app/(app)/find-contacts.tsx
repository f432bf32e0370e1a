import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ContactMatches } from '@/components/discovery/ContactMatches';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SlimHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { useContactAccess } from '@/hooks/discovery/useContactMatching';
import { t } from '@/i18n';
import { addressBook, type ContactAccess } from '@/services/contacts';

function Explanation({ access, onAsk }: { access: ContactAccess; onAsk(): void }): ReactNode {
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
  if (access === 'unasked') {
    return (
      <EmptyState
        icon="book-outline"
        title={t('discovery.introTitle')}
        message={t('discovery.introHelp')}
        action={{ label: t('discovery.continue'), onPress: onAsk }}
      />
    );
  }
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('discovery.deniedTitle')}
      message={t('discovery.deniedHelp')}
      action={{ label: t('discovery.openSettings'), onPress: addressBook.openSettings }}
    >
      {access === 'refused' && <Button small kind="plain" label={t('discovery.askAgain')} onPress={onAsk} />}
    </EmptyState>
  );
}

export default function FindContacts(): ReactNode {
  const { query, ask } = useContactAccess();
  // The phone's permission may be another member's doing, so each visit asks before anything is read.
  const [hasAgreed, setAgreed] = useState(false);

  function agree(): void {
    setAgreed(true);
    ask();
  }

  return (
    <Screen>
      <SlimHeader title={t('discovery.findContacts')} />
      <QueryView query={query}>
        {(access) => {
          const isAllowed = access === 'full' || access === 'limited';
          if (isAllowed && hasAgreed) return <ContactMatches isLimited={access === 'limited'} />;
          return (
            <ScrollBody className="">
              <Explanation access={isAllowed ? 'unasked' : access} onAsk={agree} />
            </ScrollBody>
          );
        }}
      </QueryView>
    </Screen>
  );
}
