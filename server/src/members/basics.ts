import { hash } from 'node:crypto';
import { type Member, nameKey, type ProfileBasics, skillKey } from '@textile/contract';
import type { Caller } from '../accounts';
import { renameInConnections } from '../connections/edges';
import type { Context } from '../context';
import { memberLock, type Transaction } from '../db/store';
import { Refusal } from '../refusal';
import { loadMember } from './present';

export const contactHashOf = (email: string): string => hash('sha256', email, 'hex');

/** The counter's row stays locked until the commit, so revisions become visible in their own order. */
async function nextRevision({ query }: Transaction): Promise<number> {
  const { latest } = await query
    .insertInto('profile_revision')
    .values({ id: 1, latest: 1 })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({ latest: eb('profile_revision.latest', '+', 1) })),
    )
    .returning('latest')
    .executeTakeFirstOrThrow();
  return latest;
}

export function saveBasics(ctx: Context, { userId, email }: Caller, basics: ProfileBasics): Promise<Member> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(memberLock(userId));
    const account = await tx.query.selectFrom('users').select('createdAt').where('id', '=', userId).executeTakeFirst();
    if (!account) throw new Refusal('unauthenticated');

    const edited = {
      ...basics,
      nameKey: nameKey(basics.name),
      skills: JSON.stringify(basics.skills),
      updatedAt: ctx.clock.now(),
      revision: await nextRevision(tx),
    };
    await tx.query
      .insertInto('profiles')
      .values({ ...edited, userId, contactEmailHash: contactHashOf(email), joinedAt: account.createdAt })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(edited))
      .execute();

    await renameInConnections(tx, userId, edited.nameKey);
    await tx.query.deleteFrom('member_skills').where('userId', '=', userId).execute();
    const skills = basics.skills.map((label) => ({ userId, skillKey: skillKey(label), niche: basics.niche }));
    if (skills.length > 0) await tx.query.insertInto('member_skills').values(skills).execute();
    return loadMember(ctx, tx, userId, userId);
  });
}
