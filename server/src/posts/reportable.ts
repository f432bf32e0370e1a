import type { Reportable } from '../moderation/reportable';
import { moveComment } from './comments';
import { imageUrlsOf } from './present';
import { visibleCommentAuthor, visiblePostAuthor } from './visibility';

export const reportablePost: Reportable = {
  visibleOwner: visiblePostAuthor,
  async describe(ctx, { query, dialect }, ids) {
    const rows = await query
      .selectFrom('posts')
      .select(['id', 'authorId as ownerId', 'title', 'body as text', 'images', 'status'])
      .where(dialect.among('id', ids))
      .where('status', '<>', 'deleted')
      .execute();
    return rows.map(({ images, status, ...item }) => ({
      ...item,
      imageUrls: imageUrlsOf(ctx, { images }),
      hidden: status === 'hidden',
    }));
  },
  async setHidden(_ctx, tx, id, hidden) {
    await tx.query
      .updateTable('posts')
      .set({ status: hidden ? 'hidden' : 'published' })
      .where('id', '=', id)
      .where('status', '<>', 'deleted')
      .execute();
  },
};

export const reportableComment: Reportable = {
  visibleOwner: visibleCommentAuthor,
  async describe(_ctx, { query, dialect }, ids) {
    const rows = await query
      .selectFrom('comments')
      .innerJoin('posts', 'posts.id', 'comments.postId')
      .select(['comments.id', 'comments.authorId as ownerId', 'comments.body as text', 'comments.status'])
      .where(dialect.among('comments.id', ids))
      .where('comments.status', '<>', 'deleted')
      .where('posts.status', '<>', 'deleted')
      .execute();
    return rows.map(({ status, ...item }) => ({ ...item, title: null, imageUrls: [], hidden: status === 'hidden' }));
  },
  setHidden: (ctx, tx, id, hidden) =>
    hidden ? moveComment(ctx, tx, id, 'published', 'hidden') : moveComment(ctx, tx, id, 'hidden', 'published'),
};
