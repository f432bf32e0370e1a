import { onlineManager } from '@tanstack/react-query';
import { MAX_INVITATION_NOTE_LENGTH } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsAhead } from '@/hooks/connections/useIsAhead';
import { type Counterpart, useRelationshipActions } from '@/hooks/connections/useRelationshipActions';
import { useRelationshipOf } from '@/hooks/connections/useRelationshipOf';
import { t } from '@/i18n';
import { closeSheet, openSheet } from '@/stores/sheet';
import { showToast } from '@/stores/toast';
import { formatDate } from '@/utils/dates';
import { NoteForm } from './NoteForm';

/** The date that stands in for Connect, while there is a wait. */
export function InviteAgain({ member, className }: { member: Counterpart; className?: string }): ReactNode {
  const { canInviteAt } = useRelationshipOf()(member);
  if (!useIsAhead(canInviteAt) || !canInviteAt) return null;
  return (
    <Text variant="label" tone="muted" className={className}>
      {t('connections.inviteAgainOn', { name: member.name, date: formatDate(canInviteAt) })}
    </Text>
  );
}

/**
 * Where the member stands with another, and the one thing to do about it. `wide` is for profiles and cards.
 * A row has no room for the date of a wait, and puts `InviteAgain` under itself.
 */
export function RelationshipControl({ member, wide }: { member: Counterpart; wide?: boolean }): ReactNode {
  const actions = useRelationshipActions();
  const relationshipOf = useRelationshipOf();
  const { state, conversationId, canInviteAt } = relationshipOf(member);
  const mustWait = useIsAhead(canInviteAt);
  const { id, name } = member;

  function writeInvitation(): void {
    openSheet(
      t('connections.inviteTitle', { name }),
      <NoteForm
        draftKey={`invitation:${id}`}
        limit={MAX_INVITATION_NOTE_LENGTH}
        label={t('connections.note')}
        placeholder={t('connections.noteExample')}
        sendLabel={t('connections.sendInvitation')}
        onSend={(note) => {
          if (onlineManager.isOnline()) closeSheet();
          return actions.invite(member, note);
        }}
      />,
    );
  }

  if (state === 'self') return null;
  if (mustWait) return wide && <InviteAgain member={member} className="py-2 text-center" />;

  const buttons: Record<typeof state, ButtonProps> = {
    none: {
      label: t('connections.connect'),
      icon: 'person-add-outline',
      kind: wide ? 'filled' : 'outlined',
      onPress: writeInvitation,
    },
    sent: {
      label: t('connections.pending'),
      icon: 'time-outline',
      kind: 'quiet',
      onPress: () => showToast(t('refusals.invitation_exists'), 'problem'),
    },
    received: { label: t('connections.accept'), icon: 'checkmark', onPress: () => actions.answer(member, 'accept') },
    connected: {
      label: t('connections.message'),
      icon: 'chatbubble-outline',
      kind: wide ? 'filled' : 'outlined',
      disabled: !conversationId,
      onPress: () => router.push(`/conversation/${conversationId}`),
    },
  };
  const button = buttons[state];
  return (
    <Button
      {...button}
      small
      icon={wide ? button.icon : undefined}
      spokenLabel={t('common.actionOn', { action: button.label, name })}
    />
  );
}
