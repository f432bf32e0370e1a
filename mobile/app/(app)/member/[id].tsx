import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OwnProfileActions, VisitorActions } from '@/components/profile/ProfileActions';
import { ProfileBody } from '@/components/profile/ProfileBody';
import { SlimHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/contexts/AccountScope';
import { useProfile } from '@/hooks/members/useProfile';
import { t } from '@/i18n';

export default function MemberProfile(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwn = useAccount().user.id === id;
  const query = useProfile(id);
  return (
    <Screen>
      <SlimHeader
        title={t(isOwn ? 'common.myProfile' : 'profile.title')}
        actions={isOwn ? <OwnProfileActions id={id} /> : query.data && <VisitorActions profile={query.data} />}
      />
      {/* The list of posts has the offline banner. */}
      <QueryView query={query} withoutBanner>
        {(profile) => <ProfileBody profile={profile} />}
      </QueryView>
    </Screen>
  );
}
