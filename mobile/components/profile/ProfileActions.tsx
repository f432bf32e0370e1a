import type { Profile } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { partingItems } from '@/components/connections/partingItems';
import { reportItem } from '@/components/moderation/reportItem';
import { openMenu } from '@/components/ui/MenuRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { useRelationshipActions } from '@/hooks/connections/useRelationshipActions';
import { useShareLink } from '@/hooks/useShareLink';
import { t } from '@/i18n';
import { goBack } from '@/utils/navigation';

export function OwnProfileActions({ id }: { id: string }): ReactNode {
  const share = useShareLink();
  return (
    <>
      <RoundButton
        kind="header"
        icon="share-social-outline"
        label={t('network.shareProfile')}
        onPress={() => share(`/member/${id}`)}
      />
      <RoundButton
        kind="header"
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => router.push('/settings')}
      />
    </>
  );
}

export function VisitorActions({ profile }: { profile: Profile }): ReactNode {
  const { id, name } = profile;
  const share = useShareLink();
  const actions = useRelationshipActions();
  const offer = (): void =>
    openMenu(name, [
      { icon: 'share-social-outline', label: t('profile.share'), onPress: () => share(`/member/${id}`) },
      ...partingItems(actions, profile, goBack),
      reportItem({ targetType: 'profile', targetId: id }),
    ]);
  return (
    <RoundButton kind="header" icon="ellipsis-horizontal" label={t('profile.options', { name })} onPress={offer} />
  );
}
