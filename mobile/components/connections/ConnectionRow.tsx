import type { KeptConnection } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/ui/Fact';
import { openMenu } from '@/components/ui/MenuRow';
import { PersonRow } from '@/components/ui/PersonRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { useRelationshipActions } from '@/hooks/connections/useRelationshipActions';
import { t } from '@/i18n';
import { formatDate } from '@/utils/dates';
import { partingItems } from './partingItems';
import { editPrivateNote } from './PrivateNoteForm';

export function ConnectionRow({ connection }: { connection: KeptConnection }): ReactNode {
  const { member, conversationId, connectedAt, lastInTouchAt, privateNote } = connection;
  const actions = useRelationshipActions();
  const { name } = member;
  const openThread = (): void => router.push(`/conversation/${conversationId}`);

  function showOptions(): void {
    openMenu(name, [
      { icon: 'chatbubble-outline', label: t('connections.message'), onPress: openThread },
      {
        icon: 'lock-closed-outline',
        label: t(privateNote ? 'connections.editPrivateNote' : 'connections.addPrivateNote'),
        onPress: () => editPrivateNote(member, privateNote),
      },
      ...partingItems(actions, member),
    ]);
  }

  return (
    <View>
      <PersonRow
        person={member}
        trailing={
          <View className="-ml-2 -mr-2 flex-row">
            <RoundButton
              icon="chatbubble-outline"
              label={t('common.actionOn', { action: t('connections.message'), name })}
              onPress={openThread}
            />
            <RoundButton icon="ellipsis-horizontal" label={t('network.optionsFor', { name })} onPress={showOptions} />
          </View>
        }
      />
      <View className="-mt-3 gap-1 pb-3 pl-20 pr-3">
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="time" tone="muted">
            {t('connections.since', { date: formatDate(connectedAt) })}
          </Text>
          <Text variant="time" tone="muted">
            {t('connections.lastInTouch', { date: formatDate(lastInTouchAt) })}
          </Text>
        </View>
        {privateNote ? <Fact icon="lock-closed-outline" text={privateNote} lines={2} /> : null}
      </View>
    </View>
  );
}
