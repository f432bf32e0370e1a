import type { Conversation } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { partingItems } from '@/components/connections/partingItems';
import { reportItem } from '@/components/moderation/reportItem';
import { Avatar } from '@/components/ui/Avatar';
import { SlimHeader } from '@/components/ui/Header';
import { openMenu } from '@/components/ui/MenuRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { useRelationshipActions } from '@/hooks/connections/useRelationshipActions';
import { t } from '@/i18n';

export function ThreadHeader({ conversation: { member, blocked } }: { conversation: Conversation }): ReactNode {
  const actions = useRelationshipActions();
  const openProfile = (): void => router.push(`/member/${member.id}`);

  function showMenu(): void {
    openMenu(member.name, [
      { icon: 'person-outline', label: t('chat.viewProfile'), onPress: openProfile },
      ...partingItems(actions, member),
      reportItem({ targetType: 'profile', targetId: member.id }),
    ]);
  }

  const identity = (
    <Pressable
      role="link"
      aria-label={[member.name, member.headline].filter(Boolean).join(', ')}
      disabled={blocked}
      onPress={openProfile}
      className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-60"
    >
      <View className="rounded-full border-2 border-on-header/40">
        <Avatar person={member} size={38} />
      </View>
      <View className="flex-1">
        <Text variant="subheading" tone="on-header" numberOfLines={1} maxFontSizeMultiplier={1.3} className="text-left">
          {member.name}
        </Text>
        {member.headline ? (
          <Text variant="count" tone="on-header" numberOfLines={1} maxFontSizeMultiplier={1.3} className="text-left">
            {member.headline}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
  const menu = <RoundButton kind="header" icon="ellipsis-vertical" label={t('common.more')} onPress={showMenu} />;
  return <SlimHeader title={member.name} titleSlot={identity} actions={!blocked && menu} />;
}
