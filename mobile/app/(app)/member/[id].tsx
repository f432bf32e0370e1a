import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RelationshipControl } from '@/components/connections/RelationshipControl';
import { Card } from '@/components/ui/Card';
import { SlimHeader } from '@/components/ui/Header';
import { PersonRow } from '@/components/ui/PersonRow';
import { QueryView } from '@/components/ui/QueryView';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Tags } from '@/components/ui/Tag';
import { useProfile } from '@/hooks/members/useProfile';
import { t } from '@/i18n';
import { nicheAndCountry } from '@/utils/labels';

export default function MemberProfile(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProfile(id);
  return (
    <Screen>
      <SlimHeader
        title={query.data?.name ?? ''}
        actions={
          <RoundButton
            kind="header"
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => router.push('/settings')}
          />
        }
      />
      <QueryView query={query}>
        {(profile) => (
          <ScrollBody>
            <Card>
              <PersonRow compact person={profile} detail={nicheAndCountry(profile)} />
              <Tags labels={profile.skills} />
              <RelationshipControl wide member={profile} />
            </Card>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
