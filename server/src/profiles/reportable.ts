import { flag } from '../db/store';
import { canSeeMember, memberColumns, presentMember } from '../members';
import type { Reportable } from '../moderation/reportable';

export const reportableProfile: Reportable = {
  visibleOwner: async (store, viewerId, id) => ((await canSeeMember(store, viewerId, id)) ? id : undefined),

  // A moderator cannot open a hidden profile, so this carries all its public text. Contact details stay private.
  async describe(ctx, { query, dialect }, ids) {
    const rows = await query
      .selectFrom('profiles')
      .leftJoin('profile_sections', 'profile_sections.userId', 'profiles.userId')
      .select([...memberColumns, 'hidden', 'achievements'])
      .where(dialect.among('profiles.userId', ids))
      .execute();
    const experience = await query
      .selectFrom('experiences')
      .select(['userId', 'title', 'organisation', 'description'])
      .where(dialect.among('userId', ids))
      .orderBy('id')
      .execute();

    return rows.map((row) => {
      const { id, name, headline, skills, photoUrl } = presentMember(ctx, row, { state: 'none' });
      const lines = [
        headline,
        skills.join(', '),
        ...experience
          .filter(({ userId }) => userId === id)
          .flatMap(({ title, organisation, description }) => [`${title}, ${organisation}`, description]),
        ...(JSON.parse(row.achievements ?? '[]') as string[]),
      ];
      return {
        id,
        ownerId: id,
        title: name,
        text: lines.filter(Boolean).join('\n'),
        imageUrls: photoUrl ? [photoUrl] : [],
        hidden: row.hidden === 1,
      };
    });
  },

  async setHidden(_ctx, tx, id, hidden) {
    await tx.query
      .updateTable('profiles')
      .set({ hidden: flag(hidden) })
      .where('userId', '=', id)
      .execute();
  },
};
