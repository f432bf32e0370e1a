import { type MutationState, useMutationState } from '@tanstack/react-query';
import type { Connection, Member, Relationship } from '@textile/contract';

export type Counterpart = Pick<Member, 'id' | 'name' | 'relationship'>;

/** One tap: whom it concerns, where it should leave the two, and the call that makes it so. */
export interface RelationshipChange {
  member: Counterpart;
  expected: Relationship;
  send(): Promise<Connection | void>;
}

export const CHANGE_KEY = ['relationship'];

type ChangeState = MutationState<unknown, Error, RelationshipChange>;

/** The member's recent taps, oldest first. */
export function useRelationshipChanges(): ChangeState[] {
  return useMutationState<ChangeState>({ filters: { mutationKey: CHANGE_KEY } });
}

/**
 * Where the member stands with another, counting a tap that the server has yet to answer. The tap lies over the cache
 * and is never written to it, so no refetch can undo it, and a refusal uncovers whatever is true by then.
 */
export function useRelationshipOf(): (member: Counterpart) => Relationship {
  const waiting = useMutationState({
    filters: { mutationKey: CHANGE_KEY, status: 'pending' },
    select: ({ state }) => state.variables as RelationshipChange,
  });
  return ({ id, relationship }) => waiting.filter(({ member }) => member.id === id).at(-1)?.expected ?? relationship;
}
