import { postsApi } from '@textile/contract';
import type { Feature } from '../feature';
import { addComment, deleteComment, listComments } from './comments';
import { removeReactionsOf } from './counts';
import { readFeed } from './feed';
import { setLiked } from './likes';
import { listMemberPosts } from './memberPosts';
import { loadPost } from './present';
import { reportableComment, reportablePost } from './reportable';
import { deletePost, editPost, publishPost } from './write';

export const posts: Feature = {
  routes(api, ctx) {
    api.route(postsApi.feed, ({ caller, query }) => readFeed(ctx, caller.userId, query));
    api.route(postsApi.byMember, ({ caller, params, query }) => listMemberPosts(ctx, caller.userId, params.id, query));
    api.route(postsApi.publish, async ({ caller, body, reply }) => {
      const { post, isNew } = await publishPost(ctx, caller.userId, body.localId, body);
      if (!isNew) reply.code(200);
      return post;
    });
    api.route(postsApi.get, ({ caller, params }) => loadPost(ctx, ctx.db, caller.userId, params.id));
    api.route(postsApi.edit, ({ caller, params, body }) => editPost(ctx, caller.userId, params.id, body));
    api.route(postsApi.delete, ({ caller, params }) => deletePost(ctx, caller.userId, params.id));
    api.route(postsApi.like, ({ caller, params }) => setLiked(ctx, caller.userId, params.id, true));
    api.route(postsApi.unlike, ({ caller, params }) => setLiked(ctx, caller.userId, params.id, false));
    api.route(postsApi.comments, ({ caller, params, query }) => listComments(ctx, caller.userId, params.id, query));
    api.route(postsApi.comment, ({ caller, params, body }) => addComment(ctx, caller.userId, params.id, body));
    api.route(postsApi.deleteComment, ({ caller, params }) => deleteComment(ctx, caller.userId, params.id));
  },
  reportable: { post: reportablePost, comment: reportableComment },
  beforeAccountDeletion: (_ctx, tx, userId) => removeReactionsOf(tx, userId),
};
