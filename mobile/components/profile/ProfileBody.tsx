import { type Profile, sharedSkills } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ConnectionDetails } from '@/components/connections/ConnectionDetails';
import { MemberPosts } from '@/components/posts/MemberPosts';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/contexts/AccountScope';
import { useMyProfile } from '@/hooks/members/useProfile';
import { t } from '@/i18n';
import { Career } from './Career';
import { ContactSection } from './ContactSection';
import { ProfileCard } from './ProfileCard';

function StaffLinks(): ReactNode {
  const { staffRoles } = useAccount().user;
  if (staffRoles.length === 0) return null;
  return (
    <Card>
      {staffRoles.includes('editor') && (
        <MenuRow leadsOn icon="newspaper-outline" label={t('news.editor')} onPress={() => router.push('/editor')} />
      )}
      {staffRoles.includes('moderator') && (
        <MenuRow
          leadsOn
          icon="shield-checkmark-outline"
          label={t('moderation.title')}
          onPress={() => router.push('/moderation')}
        />
      )}
    </Card>
  );
}

export function ProfileBody({ profile }: { profile: Profile }): ReactNode {
  const isOwn = profile.relationship.state === 'self';
  const mySkills = useMyProfile().data?.skills ?? [];
  const header = (
    <View className="gap-3 px-4 pt-4">
      {profile.hidden && <Notice kind="warning" message={t('profile.hidden')} />}
      <ProfileCard profile={profile} />
      {isOwn ? <StaffLinks /> : <ConnectionDetails member={profile} />}
      <Career profile={profile} isOwn={isOwn} shared={isOwn ? [] : sharedSkills(mySkills, profile.skills)} />
      {profile.contactDetails && <ContactSection details={profile.contactDetails} isOwn={isOwn} />}
      <Text role="heading" aria-level={2} variant="subheading" className="px-1 pt-2">
        {t('profile.posts')}
      </Text>
    </View>
  );
  return <MemberPosts memberId={profile.id} header={header} />;
}
