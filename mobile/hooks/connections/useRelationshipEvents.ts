import { useQueryClient } from '@tanstack/react-query';
import type { ConnectionDetails, KeptConnection, Page } from '@textile/contract';
import { editLists } from '@/hooks/usePagedQuery';
import { useServerEvent } from '@/hooks/useServerEvent';
import { refreshAfterRelationshipChange, showRelationship } from './relationshipCache';

export function useRelationshipEvents(): void {
  const client = useQueryClient();
  useServerEvent('connection:update', ({ memberId, relationship }) => {
    showRelationship(client, memberId, relationship);
    refreshAfterRelationshipChange(client);
  });

  // A message moves "last in touch". It is patched in, since a refetch for each message would be too many.
  useServerEvent('message:new', ({ conversationId, createdAt: lastInTouchAt }) => {
    editLists<KeptConnection>(client, ['network', 'connections'], (items) =>
      items.map((item) => (item.conversationId === conversationId ? { ...item, lastInTouchAt } : item)),
    );
    client.setQueriesData<ConnectionDetails>({ queryKey: ['network', 'details'] }, (details) =>
      details?.connection?.conversationId === conversationId
        ? { ...details, connection: { ...details.connection, lastInTouchAt } }
        : undefined,
    );
    const silent = client.getQueryData<Page<KeptConnection>>(['network', 'catch-up']);
    if (silent?.items.some((item) => item.conversationId === conversationId))
      void client.invalidateQueries({ queryKey: ['network'] });
  });
}
