import { flag } from '../db/store';
import type { Reportable } from '../moderation/reportable';
import { retract } from '../notifications';
import { findListing, findVisibleListing, listingLock } from './access';
import { changeListing } from './lifecycle';

export const reportableListing: Reportable = {
  visibleOwner: async (store, viewerId, id) => (await findVisibleListing(store, viewerId, id))?.posterId,

  async describe(_ctx, { query, dialect }, ids) {
    const rows = await query.selectFrom('opportunities').selectAll().where(dialect.among('id', ids)).execute();
    return rows.map(({ id, posterId, title, description, location, skills, hidden }) => ({
      id,
      ownerId: posterId,
      title,
      // Abuse can sit in any text that the poster wrote.
      text: [description, location, (JSON.parse(skills) as string[]).join(', ')].filter(Boolean).join('\n\n'),
      imageUrls: [],
      hidden: hidden === 1,
    }));
  },

  async setHidden(ctx, tx, id, hidden) {
    await tx.lock(listingLock(id));
    const listing = await findListing(tx, id);
    if (!listing || listing.hidden === flag(hidden)) return;
    await changeListing(ctx, tx, listing, { hidden: flag(hidden) });
    if (hidden) await retract(ctx, tx, { kind: 'opportunity_match', refId: id });
  },
};
