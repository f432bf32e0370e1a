import { useQueryClient } from '@tanstack/react-query';
import {
  type Connection,
  type ConnectionAction,
  connectionsApi,
  connectionStatusSchema,
  type Member,
  type Relationship,
} from '@textile/contract';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { CallFailure, describeFailure } from '@/services/api/failure';
import { confirm } from '@/stores/dialog';
import { showToast } from '@/stores/toast';
import { formatDate, formatDateAndTime } from '@/utils/dates';
import { refreshAfterRelationshipChange, showRelationship } from './relationshipCache';

export type Counterpart = Pick<Member, 'id' | 'name' | 'relationship'>;

/** Each shows its result at once, rolls back with the reason if refused, and resolves to whether it happened. */
export interface RelationshipActions {
  invite(member: Counterpart, note?: string): Promise<boolean>;
  answer(member: Counterpart, action: Exclude<ConnectionAction, 'remove'>): Promise<boolean>;
  /** These two ask first. */
  remove(member: Counterpart): Promise<boolean>;
  block(member: Counterpart): Promise<boolean>;
}

function explain(error: unknown, { name }: Counterpart): string {
  if (!(error instanceof CallFailure)) return describeFailure(error);
  const { relationship, canInviteAt, status } = error.details;
  if (relationship?.state === 'received') return t('connections.invitedYou', { name });
  if (relationship?.state === 'connected') return t('connections.alreadyConnected', { name });
  if (status) return t(`connections.changed.${connectionStatusSchema.parse(status)}`);
  if (!canInviteAt) return describeFailure(error);
  return error.code === 'invitation_cooldown'
    ? t('connections.inviteAgainOn', { name, date: formatDate(canInviteAt) })
    : t('connections.inviteLimitUntil', { date: formatDateAndTime(canInviteAt) });
}

/** Where a refusal says that the two now stand, if it does. */
function relationshipAfter(error: unknown): Relationship | undefined {
  if (!(error instanceof CallFailure)) return undefined;
  const { relationship, canInviteAt, status } = error.details;
  if (error.code === 'invitation_cooldown') return { state: 'none', canInviteAt };
  if (status === 'withdrawn' || status === 'declined' || status === 'removed') return { state: 'none' };
  return relationship;
}

export function useRelationshipActions(): RelationshipActions {
  const client = useQueryClient();

  async function attempt(
    member: Counterpart,
    expected: Relationship,
    send: () => Promise<Connection | void>,
  ): Promise<boolean> {
    showRelationship(client, member.id, expected);
    const outcome = await send().then(
      (connection) => ({ happened: true, relationship: connection?.member.relationship ?? expected }),
      (error: unknown) => {
        showToast(explain(error, member), 'problem');
        return { happened: false, relationship: relationshipAfter(error) ?? member.relationship };
      },
    );
    showRelationship(client, member.id, outcome.relationship);
    refreshAfterRelationshipChange(client);
    return outcome.happened;
  }

  async function act(member: Counterpart, action: ConnectionAction): Promise<boolean> {
    const { connectionId } = member.relationship;
    // There is no id while the invitation is still on its way.
    if (!connectionId) return false;
    const expected: Relationship = action === 'accept' ? { state: 'connected', connectionId } : { state: 'none' };
    return attempt(member, expected, () => call(connectionsApi[action], { params: { id: connectionId } }));
  }

  function ask(action: 'remove' | 'block', { name }: Counterpart): Promise<boolean> {
    return confirm({
      title: t(`connections.${action}Title`, { name }),
      message: t(`connections.${action}Help`),
      confirmLabel: t(`connections.${action}`),
      destructive: true,
    });
  }

  return {
    invite: (member, note) =>
      attempt(member, { state: 'sent' }, () => call(connectionsApi.invite, { body: { addresseeId: member.id, note } })),
    answer: act,
    remove: async (member) => (await ask('remove', member)) && act(member, 'remove'),
    async block(member) {
      const send = (): Promise<void> => call(connectionsApi.block, { params: { memberId: member.id } });
      if (!(await ask('block', member)) || !(await attempt(member, { state: 'none' }, send))) return false;
      showToast(t('connections.blocked', { name: member.name }));
      // A block reaches into every list.
      void client.invalidateQueries();
      return true;
    },
  };
}
