import { type ExperienceInput, MAX_EXPERIENCE_ENTRIES, type Profile } from '@textile/contract';
import type { Updateable } from 'kysely';
import type { Context } from '../context';
import { newId } from '../db/ids';
import { memberLock, type Transaction } from '../db/store';
import { setAttachments } from '../media';
import { notFound, Refusal } from '../refusal';
import { loadProfile } from './load';
import type { ProfileTables } from './tables';

/** Makes one change to the member's own profile, and answers with the whole of it. */
function editProfile(ctx: Context, userId: string, change: (tx: Transaction) => Promise<unknown>): Promise<Profile> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(memberLock(userId));
    await change(tx);
    await tx.query.updateTable('profiles').set({ updatedAt: ctx.clock.now() }).where('userId', '=', userId).execute();
    return loadProfile(ctx, tx, userId, userId);
  });
}

export function setPhoto(ctx: Context, userId: string, url: string | null): Promise<Profile> {
  return editProfile(ctx, userId, async (tx) => {
    const urls = url === null ? [] : [url];
    const [photo = null] = await setAttachments(ctx, tx, { subjectId: userId, actorId: userId, urls, signed: false });
    await tx.query.updateTable('profiles').set({ photo }).where('userId', '=', userId).execute();
  });
}

export function setSections(
  ctx: Context,
  userId: string,
  sections: Omit<Updateable<ProfileTables['profile_sections']>, 'userId'>,
): Promise<Profile> {
  return editProfile(ctx, userId, (tx) =>
    tx.query
      .insertInto('profile_sections')
      .values({ ...sections, userId })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(sections))
      .execute(),
  );
}

export function addExperience(
  ctx: Context,
  userId: string,
  { localId = newId(), endDate = null, ...fields }: ExperienceInput & { localId?: string },
): Promise<Profile> {
  return editProfile(ctx, userId, async (tx) => {
    const others = await tx.query
      .selectFrom('experiences')
      .select('id')
      .where('userId', '=', userId)
      .where('localId', '<>', localId)
      .execute();
    if (others.length >= MAX_EXPERIENCE_ENTRIES)
      throw new Refusal('invalid', { message: `A profile has up to ${MAX_EXPERIENCE_ENTRIES} experience entries` });

    await tx.query
      .insertInto('experiences')
      .values({ ...fields, endDate, id: newId(), userId, localId })
      .onConflict((conflict) => conflict.columns(['userId', 'localId']).doUpdateSet({ ...fields, endDate }))
      .execute();
  });
}

export function editExperience(
  ctx: Context,
  userId: string,
  id: string,
  { endDate = null, ...fields }: ExperienceInput,
): Promise<Profile> {
  return editProfile(ctx, userId, async (tx) => {
    const { numUpdatedRows } = await tx.query
      .updateTable('experiences')
      .set({ ...fields, endDate })
      .where((eb) => eb.and({ id, userId }))
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) notFound();
  });
}

/** Deleting an entry that has already gone succeeds, so that a retry is harmless. */
export function deleteExperience(ctx: Context, userId: string, id: string): Promise<Profile> {
  return editProfile(ctx, userId, (tx) =>
    tx.query
      .deleteFrom('experiences')
      .where((eb) => eb.and({ id, userId }))
      .execute(),
  );
}
