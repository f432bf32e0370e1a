import type { QueryClient } from '@tanstack/react-query';
import type { Relationship } from '@textile/contract';
import { fetchAfresh } from '@/services/fetchAfresh';

/** The first part of the key of every query that a connection or a block can change. */
const AFFECTED_BY_RELATIONSHIPS = ['network', 'member', 'conversations', 'posts', 'opportunities'];

function withRelationship(data: unknown, memberId: string, relationship: Relationship): unknown {
  if (typeof data !== 'object' || data === null) return data;
  if ('relationship' in data && 'id' in data) return data.id === memberId ? { ...data, relationship } : data;

  const before = Object.entries(data);
  const after = before.map(([key, value]) => [key, withRelationship(value, memberId, relationship)] as const);
  if (after.every(([, value], index) => value === before[index]?.[1])) return data;
  return Array.isArray(data) ? after.map(([, value]) => value) : Object.fromEntries(after);
}

/** Shows the relationship wherever the member appears in the cache. */
export function showRelationship(client: QueryClient, memberId: string, relationship: Relationship): void {
  for (const { queryKey, state } of client.getQueryCache().getAll()) {
    const changed = withRelationship(state.data, memberId, relationship);
    if (changed !== state.data) client.setQueryData(queryKey, changed);
  }
}

export function refreshAfterRelationshipChange(client: QueryClient): void {
  for (const root of AFFECTED_BY_RELATIONSHIPS) fetchAfresh(client, [root]);
}
