import type { ConnectionDetails as Details } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useConnectionDetails } from '@/hooks/connections/useConnectionDetails';
import { type Counterpart, useRelationshipOf } from '@/hooks/connections/useRelationshipOf';
import { t } from '@/i18n';
import { describeFailure } from '@/services/api/failure';
import { formatDate, formatDay } from '@/utils/dates';
import { EndInvitationButton } from './EndInvitationButton';
import { Fact } from '@/components/ui/Fact';
import { InvitationNote } from './InvitationNote';
import { editPrivateNote } from './PrivateNoteForm';

function Mutuals({ id, details: { mutuals, mutualCount } }: { id: string; details: Details }): ReactNode {
  const title = t('connections.mutualCount', { count: mutualCount });
  return (
    <Pressable role="link" onPress={() => router.push(`/mutual-connections/${id}`)} className="active:opacity-60">
      <Card className="flex-row items-center">
        <View className="flex-row pl-2">
          {mutuals.map((person) => (
            <View key={person.id} className="-ml-2 rounded-full border-2 border-card">
              <Avatar person={person} size={32} />
            </View>
          ))}
        </View>
        <View className="flex-1">
          <Text variant="name">{title}</Text>
          <Text variant="detail" tone="muted" numberOfLines={1} className="text-left">
            {mutuals.map(({ name }) => name).join(', ')}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Card>
    </Pressable>
  );
}

function PrivateNote({ member, note }: { member: Counterpart; note: string | null }): ReactNode {
  return (
    <View className="gap-1 rounded-xl bg-sunken px-3.5 pb-3">
      <View className="-mr-3 flex-row items-center gap-2">
        <Icon name="lock-closed-outline" size={16} />
        <Text variant="label" tone="muted" className="flex-1">
          {t('connections.privateNote')}
        </Text>
        <Button
          small
          kind="plain"
          label={t(note ? 'common.edit' : 'connections.add')}
          spokenLabel={t(note ? 'connections.editPrivateNote' : 'connections.addPrivateNote')}
          onPress={() => editPrivateNote(member, note)}
        />
      </View>
      <Text selectable variant={note ? 'body' : 'detail'} tone={note ? 'ink' : 'muted'} className="-mt-2">
        {note ?? t('connections.privateNoteHelp')}
      </Text>
    </View>
  );
}

function Between({ member }: { member: Counterpart }): ReactNode {
  const { data: details, error, refetch } = useConnectionDetails(member.id);
  const { state, connectionId } = useRelationshipOf()(member);
  if (!details) {
    return error ? (
      <Card>
        <Notice kind="warning" message={describeFailure(error)} />
        <Button small kind="plain" label={t('common.retry')} onPress={refetch} />
      </Card>
    ) : null;
  }

  const { invitation, privateNote, canKeepNote, mutualCount } = details;
  const connection = state === 'connected' ? details.connection : null;
  return (
    <>
      {(state === 'sent' || state === 'received') && invitation && invitation.id === connectionId && (
        <Section title={t(`connections.invitation.${state}`)}>
          <Fact icon="time-outline" text={formatDay(invitation.createdAt)} />
          <InvitationNote note={invitation.note} />
          <EndInvitationButton member={member} />
        </Section>
      )}
      {canKeepNote && (
        <Section title={t(state === 'connected' ? 'connections.yours' : 'connections.former')}>
          {connection && (
            <View className="gap-1.5">
              <Fact icon="link-outline" text={t('connections.since', { date: formatDate(connection.connectedAt) })} />
              <Fact
                icon="chatbubble-outline"
                text={t('connections.lastInTouch', { date: formatDate(connection.lastInTouchAt) })}
              />
            </View>
          )}
          <PrivateNote member={member} note={privateNote} />
        </Section>
      )}
      {mutualCount > 0 && <Mutuals id={member.id} details={details} />}
    </>
  );
}

/** What a profile shows about the viewer and its member: up to three cards, for a parent that spaces them. */
export function ConnectionDetails({ member }: { member: Counterpart }): ReactNode {
  return member.relationship.state === 'self' ? null : <Between member={member} />;
}
