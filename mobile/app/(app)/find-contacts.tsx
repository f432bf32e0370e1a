import { type ReactNode, useState } from 'react';
import { ContactCheck, ContactMatches } from '@/components/discovery/ContactMatches';
import { ContactsExplanation } from '@/components/discovery/ContactsExplanation';
import { SlimHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { useContactAccess } from '@/hooks/discovery/useContactMatching';
import { t } from '@/i18n';

export default function FindContacts(): ReactNode {
  const { query, ask } = useContactAccess();
  // The phone's permission may be another member's doing, so each visit asks before anything is read.
  const [chosen, choose] = useState<'check' | 'earlier'>();

  function agree(): void {
    choose('check');
    ask();
  }

  return (
    <Screen>
      <SlimHeader title={t('discovery.findContacts')} />
      <QueryView query={query}>
        {(access) => {
          const isAllowed = access === 'full' || access === 'limited';
          if (chosen === 'earlier') return <ContactMatches />;
          if (isAllowed && chosen) return <ContactCheck isLimited={access === 'limited'} />;
          return (
            <ScrollBody className="">
              <ContactsExplanation access={access} onAgree={agree} onSeeEarlier={() => choose('earlier')} />
            </ScrollBody>
          );
        }}
      </QueryView>
    </Screen>
  );
}
