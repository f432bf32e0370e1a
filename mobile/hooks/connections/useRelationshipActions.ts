import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ConnectionAction, connectionsApi, type Relationship } from '@textile/contract';
import { useAccount } from '@/contexts/AccountScope';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { failedWith } from '@/services/api/failure';
import { confirm } from '@/stores/dialog';
import { showToast } from '@/stores/toast';
import { refreshAfterRelationshipChange, showRelationship } from './relationshipCache';
import { explainRefusal, relationshipAfterRefusal } from './relationshipRefusals';
import { CHANGE_KEY, type Counterpart, type RelationshipChange } from './useRelationshipOf';

export type { Counterpart };

/** Each shows its result at once, rolls back with the reason if refused, and resolves to whether it happened. */
export interface RelationshipActions {
  invite(member: Counterpart, note?: string): Promise<boolean>;
  answer(member: Counterpart, action: Exclude<ConnectionAction, 'remove'>): Promise<boolean>;
  /** These two ask first. */
  remove(member: Counterpart): Promise<boolean>;
  block(member: Counterpart): Promise<boolean>;
}

function ask(action: 'remove' | 'block', { name }: Counterpart): Promise<boolean> {
  return confirm({
    title: t(`connections.${action}Title`, { name }),
    message: t(`connections.${action}Help`),
    confirmLabel: t(`connections.${action}`),
    destructive: true,
  });
}

export function useRelationshipActions(): RelationshipActions {
  const client = useQueryClient();
  const { transport } = useAccount();

  function carryOut({ member, expected, send }: RelationshipChange): Promise<void> {
    const heard: Relationship['state'][] = [];
    const stopListening = transport.on('connection:update', ({ memberId, relationship }) => {
      if (memberId === member.id) heard.push(relationship.state);
    });
    function settle(relationship: Relationship | undefined): void {
      stopListening();
      // Once the socket has said the same, the cache holds that or something newer, which a slow answer must not undo.
      if (relationship && heard.includes(relationship.state)) return;
      if (relationship) showRelationship(client, member.id, relationship);
      refreshAfterRelationshipChange(client);
    }
    return send().then(
      (connection) => settle(connection ? connection.member.relationship : expected),
      (error: unknown) => {
        settle(relationshipAfterRefusal(error));
        if (!failedWith(error, 'unauthenticated')) showToast(explainRefusal(error, member.name), 'problem');
        throw error;
      },
    );
  }

  const { mutateAsync } = useMutation({ mutationKey: CHANGE_KEY, mutationFn: carryOut, meta: { quiet: true } });
  const attempt = (change: RelationshipChange): Promise<boolean> =>
    mutateAsync(change).then(
      () => true,
      () => false,
    );

  async function act(member: Counterpart, action: ConnectionAction): Promise<boolean> {
    const { connectionId: id } = member.relationship;
    // There is no id while the invitation is still on its way.
    if (!id) return false;
    const expected: Relationship = action === 'accept' ? { state: 'connected', connectionId: id } : { state: 'none' };
    return attempt({ member, expected, send: () => call(connectionsApi[action], { params: { id } }) });
  }

  return {
    invite: (member, note) =>
      attempt({
        member,
        expected: { state: 'sent' },
        send: () => call(connectionsApi.invite, { body: { addresseeId: member.id, note } }),
      }),
    async answer(member, action) {
      const isDone = await act(member, action);
      if (isDone) showToast(t(`connections.answered.${action}`));
      return isDone;
    },
    remove: async (member) => (await ask('remove', member)) && act(member, 'remove'),
    async block(member) {
      const send = (): Promise<void> => call(connectionsApi.block, { params: { memberId: member.id } });
      if (!(await ask('block', member)) || !(await attempt({ member, expected: { state: 'none' }, send })))
        return false;
      showToast(t('connections.blocked', { name: member.name }));
      // A block reaches into every list.
      void client.invalidateQueries();
      return true;
    },
  };
}
