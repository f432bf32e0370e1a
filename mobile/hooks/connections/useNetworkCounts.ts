import { useQuery } from '@tanstack/react-query';
import { connectionsApi, type NetworkCounts, type Relationship } from '@textile/contract';
import { call } from '@/services/api/client';
import { useRelationshipChanges } from './useRelationshipOf';

const COUNTED_IN: Partial<Record<Relationship['state'], keyof NetworkCounts>> = {
  connected: 'connections',
  received: 'incoming',
  sent: 'sent',
};

function shifted(counts: NetworkCounts, relationship: Relationship, by: number): NetworkCounts {
  const name = COUNTED_IN[relationship.state];
  return name ? { ...counts, [name]: Math.max(0, counts[name] + by) } : counts;
}

/** The server's counts, moved by each tap made since they were fetched. */
export function useNetworkCounts(): { counts?: NetworkCounts; hasFailed: boolean } {
  const { data, dataUpdatedAt, isError } = useQuery({
    queryKey: ['network', 'counts'],
    queryFn: ({ signal }) => call(connectionsApi.counts, undefined, { signal }),
    meta: { keep: true },
  });
  const taps = useRelationshipChanges()
    .filter(({ status, submittedAt }) => status !== 'error' && submittedAt > dataUpdatedAt)
    .flatMap(({ variables }) => variables ?? []);
  const counts =
    data && taps.reduce((sum, tap) => shifted(shifted(sum, tap.member.relationship, -1), tap.expected, 1), data);
  return { counts, hasFailed: isError };
}
