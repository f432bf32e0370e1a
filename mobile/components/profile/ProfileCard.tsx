import type { Profile } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { RelationshipControl } from '@/components/connections/RelationshipControl';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { openMenu } from '@/components/ui/MenuRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { usePhotoChange } from '@/hooks/profile/useProfileEdits';
import { t } from '@/i18n';
import { countryLabel, nicheLabel } from '@/utils/labels';

function PhotoButton({ hasPhoto }: { hasPhoto: boolean }): ReactNode {
  const { mutate, isPending } = usePhotoChange();
  const offer = (): void =>
    openMenu(t('profile.photo'), [
      { icon: 'image-outline', label: t('profile.choosePhoto'), onPress: () => mutate('choose') },
      { icon: 'trash-outline', label: t('profile.removePhoto'), destructive: true, onPress: () => mutate('remove') },
    ]);
  return (
    <View className="absolute -bottom-1 -right-4">
      {isPending ? (
        <ActivityIndicator aria-label={t('common.loading')} className="h-11 w-11" />
      ) : (
        <RoundButton
          kind="card"
          icon="camera-outline"
          label={t('profile.photo')}
          onPress={hasPhoto ? offer : () => mutate('choose')}
        />
      )}
    </View>
  );
}

export function ProfileCard({ profile }: { profile: Profile }): ReactNode {
  const { name, headline, niche, country, connectionCount: count, photoUrl, relationship } = profile;
  const isOwn = relationship.state === 'self';
  return (
    <Card className="py-5">
      <View className="self-center rounded-full border-[3px] border-brand/40 p-1">
        <Avatar person={profile} size={88} />
        {isOwn && <PhotoButton hasPhoto={photoUrl !== null} />}
      </View>
      <View className="gap-1">
        <Text selectable role="heading" aria-level={2} variant="heading" className="text-center">
          {name}
        </Text>
        {headline ? (
          <Text tone="muted" className="text-center">
            {headline}
          </Text>
        ) : null}
      </View>
      <View className="flex-row flex-wrap justify-center gap-1.5">
        <Tag highlighted label={nicheLabel(niche)} />
        <Tag label={countryLabel(country)} />
        <Tag label={t('network.connectionCount', { count })} />
      </View>
      {isOwn ? (
        <Button
          small
          kind="outlined"
          icon="create-outline"
          label={t('profile.edit')}
          onPress={() => router.push('/profile/edit')}
        />
      ) : (
        <RelationshipControl wide member={profile} />
      )}
    </Card>
  );
}
