import type { KeptConnection } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCatchUp } from '@/hooks/connections/useConnections';
import { useRelationshipOf } from '@/hooks/connections/useRelationshipOf';
import { t } from '@/i18n';
import { formatAgo } from '@/utils/dates';

function SilentConnection({ connection }: { connection: KeptConnection }): ReactNode {
  const { member, conversationId, lastInTouchAt } = connection;
  const ago = formatAgo(lastInTouchAt);
  return (
    <Pressable
      role="button"
      aria-label={t('network.catchUpWith', { name: member.name, ago })}
      onPress={() => router.push(`/conversation/${conversationId}`)}
      className="w-[104px] items-center rounded-2xl border border-line bg-card px-2 py-2.5 active:opacity-60"
    >
      <View className="mb-1.5">
        <Avatar person={member} size={44} />
        <View className="absolute -bottom-1 -right-2 h-6 w-6 items-center justify-center rounded-full border-2 border-card bg-accent">
          <Icon name="chatbubble" size={11} tone="on-accent" />
        </View>
      </View>
      <Text variant="label" numberOfLines={1} className="max-w-full">
        {member.name}
      </Text>
      <Text variant="time" tone="muted" className="text-center">
        {ago}
      </Text>
    </Pressable>
  );
}

/** The connections who have been silent longest. A tap opens the conversation. */
export function CatchUpStrip(): ReactNode {
  const relationshipOf = useRelationshipOf();
  const silent = useCatchUp().filter(({ member }) => relationshipOf(member).state === 'connected');
  if (silent.length === 0) return null;
  return (
    <View className="gap-2 pb-1 pt-1">
      <View className="flex-row flex-wrap items-baseline gap-x-2 px-4">
        <Text role="heading" aria-level={2} variant="subheading">
          {t('network.catchUp')}
        </Text>
        <Text variant="detail" tone="muted">
          {t('network.catchUpHelp')}
        </Text>
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4">
        {silent.map((connection) => (
          <SilentConnection key={connection.id} connection={connection} />
        ))}
      </ScrollView>
    </View>
  );
}
