import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { type Counterpart, useRelationshipActions } from '@/hooks/connections/useRelationshipActions';
import { t } from '@/i18n';

/** Decline for an incoming invitation, Withdraw for a sent one. */
export function EndInvitationButton({ member }: { member: Counterpart }): ReactNode {
  const actions = useRelationshipActions();
  const action = member.relationship.state === 'received' ? 'decline' : 'withdraw';
  const label = t(`connections.${action}`);
  return (
    <Button
      small
      kind="quiet"
      label={label}
      spokenLabel={t('common.actionOn', { action: label, name: member.name })}
      onPress={() => actions.answer(member, action)}
    />
  );
}
