import { useQueryClient } from '@tanstack/react-query';
import { useServerEvent } from '@/hooks/useServerEvent';
import { refreshAfterRelationshipChange, showRelationship } from './relationshipCache';

export function useRelationshipEvents(): void {
  const client = useQueryClient();
  useServerEvent('connection:update', ({ memberId, relationship }) => {
    showRelationship(client, memberId, relationship);
    refreshAfterRelationshipChange(client);
  });
}
