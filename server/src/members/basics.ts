import { hash } from 'node:crypto';
import { type Member, nameKey, type ProfileBasics, skillKey } from '@textile/contract';
import type { Caller } from '../accounts';
import type { Context } from '../context';
import { memberLock } from '../db/store';
import { loadMember } from './present';

export const contactHashOf = (email: string): string => hash('sha256', email, 'hex');

export function saveBasics(ctx: Context, { userId, email }: Caller, basics: ProfileBasics): Promise<Member> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(memberLock(userId));
    const now = ctx.clock.now();
    const edited = { ...basics, nameKey: nameKey(basics.name), skills: JSON.stringify(basics.skills), updatedAt: now };
    await tx.query
      .insertInto('profiles')
      .values({ ...edited, userId, contactEmailHash: contactHashOf(email), joinedAt: now })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(edited))
      .execute();

    await tx.query.deleteFrom('member_skills').where('userId', '=', userId).execute();
    const skills = basics.skills.map((label) => ({ userId, skillKey: skillKey(label), niche: basics.niche }));
    if (skills.length > 0) await tx.query.insertInto('member_skills').values(skills).execute();
    return loadMember(ctx, tx, userId, userId);
  });
}
