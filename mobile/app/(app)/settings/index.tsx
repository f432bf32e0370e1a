import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ContactSettings } from '@/components/discovery/ContactSettings';
import { DeleteAccountRow } from '@/components/settings/DeleteAccountRow';
import { NoticeToggles } from '@/components/settings/NoticeToggles';
import { Section } from '@/components/ui/Card';
import { SlimHeader } from '@/components/ui/Header';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { useAccount } from '@/contexts/AccountScope';
import { t } from '@/i18n';
import { signOut } from '@/services/signOut';

export default function Settings(): ReactNode {
  const { user } = useAccount();
  return (
    <Screen>
      <SlimHeader title={t('settings.title')} />
      <ScrollBody>
        <NoticeToggles />
        <ContactSettings />
        <Section title={t('settings.account')}>
          <MenuRow
            leadsOn
            icon="ban-outline"
            label={t('settings.blocked')}
            onPress={() => router.push('/settings/blocked')}
          />
          <MenuRow
            leadsOn
            icon="key-outline"
            label={t('settings.changePassword')}
            onPress={() => router.push('/settings/password')}
          />
          <MenuRow icon="log-out-outline" label={t('settings.signOut')} detail={user.email} onPress={signOut} />
          <DeleteAccountRow />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
