import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { type Counterpart, useRelationshipActions } from '@/hooks/connections/useRelationshipActions';
import { t } from '@/i18n';
import { closeSheet, openSheet } from '@/stores/sheet';
import { showToast } from '@/stores/toast';
import { formatDate } from '@/utils/dates';
import { InviteForm } from './InviteForm';

/** Where the member stands with another, and the one thing to do about it. `wide` is for profiles and cards. */
export function RelationshipControl({ member, wide }: { member: Counterpart; wide?: boolean }): ReactNode {
  const actions = useRelationshipActions();
  // A note that could not be sent is offered again.
  const [unsentNote, setUnsentNote] = useState('');
  const { name, relationship } = member;
  const { state, conversationId, canInviteAt } = relationship;

  async function send(note: string): Promise<void> {
    closeSheet();
    setUnsentNote((await actions.invite(member, note)) ? '' : note);
  }

  if (state === 'self') return null;
  if (canInviteAt) {
    return (
      <Text
        variant={wide ? 'label' : 'time'}
        tone="muted"
        className={wide ? 'py-2 text-center' : 'max-w-28 text-right'}
      >
        {t('connections.inviteAgainOn', { name, date: formatDate(canInviteAt) })}
      </Text>
    );
  }

  const buttons: Record<typeof state, ButtonProps> = {
    none: {
      label: t('connections.connect'),
      icon: 'person-add-outline',
      kind: wide ? 'filled' : 'outlined',
      onPress: () => openSheet(t('connections.inviteTitle', { name }), <InviteForm note={unsentNote} onSend={send} />),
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
      spokenLabel={t('connections.actionOn', { action: button.label, name })}
    />
  );
}
