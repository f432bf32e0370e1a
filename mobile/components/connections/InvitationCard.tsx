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
import { nicheAndCountry, nicheLabel } from '@/utils/labels';
import { EndInvitationButton } from './EndInvitationButton';
import { Fact } from './Fact';
import { InvitationNote } from './InvitationNote';
import { RelationshipControl } from './RelationshipControl';

function CommonGround({ member, sameNiche, sharedSkills, mutualCount }: Invitation): ReactNode {
  if (!sameNiche && sharedSkills.length === 0 && mutualCount === 0) return null;
  return (
    <View className="gap-1.5">
      {sameNiche && <Fact icon="layers-outline" text={t('network.sameNiche', { niche: nicheLabel(member.niche) })} />}
      {sharedSkills.length > 0 && (
        <Fact icon="ribbon-outline" lines={3} text={t('network.sharedSkills', { skills: sharedSkills.join(', ') })} />
      )}
      {mutualCount > 0 && <Fact icon="people-outline" text={t('connections.mutualCount', { count: mutualCount })} />}
    </View>
  );
}

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { member, note, createdAt } = invitation;
  const actions = useRelationshipActions();
  const isIncoming = member.relationship.state === 'received';

  function showOptions(): void {
    openMenu(member.name, [
      reportItem({ targetType: 'profile', targetId: member.id }),
      { icon: 'ban-outline', label: t('connections.block'), destructive: true, onPress: () => actions.block(member) },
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
