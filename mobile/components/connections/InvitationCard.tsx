import type { Invitation } from '@textile/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { reportItem } from '@/components/moderation/reportItem';
import { Card } from '@/components/ui/Card';
import { openMenu } from '@/components/ui/MenuRow';
import { PersonRow } from '@/components/ui/PersonRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { useRelationshipActions } from '@/hooks/connections/useRelationshipActions';
import { t } from '@/i18n';
import { formatAgo } from '@/utils/dates';
import { nicheAndCountry } from '@/utils/labels';
import { CommonGround } from './CommonGround';
import { EndInvitationButton } from './EndInvitationButton';
import { InvitationNote } from './InvitationNote';
import { partingItems } from './partingItems';
import { RelationshipControl } from './RelationshipControl';

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { member, note, createdAt } = invitation;
  const actions = useRelationshipActions();
  const isIncoming = member.relationship.state === 'received';

  function showOptions(): void {
    openMenu(member.name, [
      reportItem({ targetType: 'profile', targetId: member.id }),
      ...partingItems(actions, member),
    ]);
  }

  const options = (
    <RoundButton
      icon="ellipsis-horizontal"
      label={t('network.optionsFor', { name: member.name })}
      onPress={showOptions}
    />
  );
  return (
    <Card>
      <PersonRow
        compact
        person={member}
        detail={t('network.detail', { first: nicheAndCountry(member), second: formatAgo(createdAt) })}
        trailing={isIncoming && options}
      />
      <InvitationNote note={note} />
      {isIncoming && <CommonGround {...invitation} />}
      <View className="flex-row gap-2">
        <View className="flex-1">
          <EndInvitationButton member={member} />
        </View>
        {isIncoming && (
          <View className="flex-1">
            <RelationshipControl wide member={member} />
          </View>
        )}
      </View>
    </Card>
  );
}
