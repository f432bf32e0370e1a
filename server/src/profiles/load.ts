import {
  type ContactDetails,
  type Experience,
  type Profile,
  type ProfileSnapshot,
  profileSnapshotSchema,
} from '@textile/contract';
import { countConnections } from '../connections';
import type { Context } from '../context';
import type { Store } from '../db/store';
import { memberColumns, presentMembers } from '../members';
import { notFound } from '../refusal';

function loadExperience({ query }: Store, userId: string): Promise<Experience[]> {
  return query
    .selectFrom('experiences')
    .select(['id', 'title', 'organisation', 'startDate', 'endDate', 'description'])
    .where('userId', '=', userId)
    .orderBy('endDate', (order) => order.desc().nullsFirst())
    .orderBy('startDate', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

/** The profile as the viewer may see it. The caller has checked that they may see the member at all. */
export async function loadProfile(ctx: Context, store: Store, viewerId: string, id: string): Promise<Profile> {
  const row =
    (await store.query
      .selectFrom('profiles')
      .leftJoin('profile_sections', 'profile_sections.userId', 'profiles.userId')
      .select([...memberColumns, 'hidden', 'achievements', 'email', 'phone', 'website'])
      .where('profiles.userId', '=', id)
      .executeTakeFirst()) ?? notFound();
  const [member = notFound()] = await presentMembers(ctx, store, viewerId, [row]);
  const { state } = member.relationship;
  const contactDetails: ContactDetails = { email: row.email ?? '', phone: row.phone ?? '', website: row.website ?? '' };
  return {
    ...member,
    connectionCount: await countConnections(store, id),
    experience: await loadExperience(store, id),
    achievements: JSON.parse(row.achievements ?? '[]') as string[],
    contactDetails: state === 'self' || state === 'connected' ? contactDetails : null,
    hidden: state === 'self' && row.hidden === 1,
  };
}

export async function loadProfileSnapshot(ctx: Context, store: Store, userId: string): Promise<ProfileSnapshot> {
  // Parsing drops every field that a snapshot does not declare.
  return profileSnapshotSchema.parse(await loadProfile(ctx, store, userId, userId));
}
