import { connectedTo, notBlocked } from '../connections/conditions';
import type { Store } from '../db/store';

/** Nobody sees across a block. A hidden profile stays open to its owner and to their connections. */
export async function canSeeMember({ query }: Store, viewerId: string, memberId: string): Promise<boolean> {
  const visible = await query
    .selectFrom('profiles')
    .select('userId')
    .where('userId', '=', memberId)
    .where(notBlocked(viewerId, 'profiles.userId'))
    .where((eb) => eb.or([eb('hidden', '=', 0), eb('userId', '=', viewerId), connectedTo(viewerId, 'profiles.userId')]))
    .executeTakeFirst();
  return visible !== undefined;
}
