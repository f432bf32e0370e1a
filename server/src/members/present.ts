import type { Member, Niche, Person, Relationship } from '@textile/contract';
import { loadRelationships } from '../connections/relationships';
import type { Context } from '../context';
import type { Store } from '../db/store';
import { openMediaUrl } from '../media';
import { notFound } from '../refusal';

export const personColumns = ['profiles.userId', 'profiles.name', 'profiles.headline', 'profiles.photo'] as const;
export const memberColumns = [...personColumns, 'profiles.country', 'profiles.niche', 'profiles.skills'] as const;

export interface PersonRow {
  userId: string;
  name: string;
  headline: string;
  photo: string | null;
}

export interface MemberRow extends PersonRow {
  country: string;
  niche: Niche;
  skills: string;
}

export function presentPerson(ctx: Context, { userId, name, headline, photo }: PersonRow): Person {
  return { id: userId, name, headline, photoUrl: photo && openMediaUrl(ctx, photo) };
}

export function presentMember(ctx: Context, row: MemberRow, relationship: Relationship): Member {
  // Every list runs this for every row, and a spread is slow.
  const { id, name, headline, photoUrl } = presentPerson(ctx, row);
  const { country, niche } = row;
  return { id, name, headline, photoUrl, country, niche, skills: JSON.parse(row.skills) as string[], relationship };
}

/** Adds the viewer's relationship to each row, in one query, and keeps their order. */
export async function presentMembers(
  ctx: Context,
  store: Store,
  viewerId: string,
  rows: readonly MemberRow[],
): Promise<Member[]> {
  const relationshipTo = await loadRelationships(
    ctx,
    store,
    viewerId,
    rows.map((row) => row.userId),
  );
  return rows.map((row) => presentMember(ctx, row, relationshipTo(row.userId)));
}

// The loaders below check no access: their callers choose ids that the viewer may see.

export async function loadPeople(ctx: Context, store: Store, ids: readonly string[]): Promise<Map<string, Person>> {
  const rows = await store.query
    .selectFrom('profiles')
    .select(personColumns)
    .where(store.dialect.among('userId', ids))
    .execute();
  return new Map(rows.map((row) => [row.userId, presentPerson(ctx, row)]));
}

export async function loadMemberRows(
  { query, dialect }: Store,
  ids: readonly string[],
): Promise<Map<string, MemberRow>> {
  const rows = await query.selectFrom('profiles').select(memberColumns).where(dialect.among('userId', ids)).execute();
  return new Map(rows.map((row) => [row.userId, row]));
}

export async function loadMembers(
  ctx: Context,
  store: Store,
  viewerId: string,
  ids: readonly string[],
): Promise<Map<string, Member>> {
  const members = await presentMembers(ctx, store, viewerId, [...(await loadMemberRows(store, ids)).values()]);
  return new Map(members.map((member) => [member.id, member]));
}

export async function loadMember(ctx: Context, store: Store, viewerId: string, id: string): Promise<Member> {
  return (await loadMembers(ctx, store, viewerId, [id])).get(id) ?? notFound();
}
