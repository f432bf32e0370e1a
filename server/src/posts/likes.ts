import type { Post } from '@textile/contract';
import type { Context } from '../context';
import { memberLock } from '../db/store';
import { notify, retract } from '../notifications';
import { changeCount } from './counts';
import { loadPost } from './present';

export function setLiked(ctx: Context, userId: string, postId: string, liked: boolean): Promise<Post> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(memberLock(userId));
    const post = await loadPost(ctx, tx, userId, postId);
    if (post.liked === liked) return post;

    const notification = { userId: post.authorId, kind: 'like', refId: postId, actorId: userId } as const;
    await changeCount(tx, postId, 'likeCount', liked ? 1 : -1);
    if (liked) {
      await tx.query.insertInto('likes').values({ postId, userId, createdAt: ctx.clock.now() }).execute();
      await notify(ctx, tx, [notification]);
    } else {
      await tx.query.deleteFrom('likes').where('postId', '=', postId).where('userId', '=', userId).execute();
      await retract(ctx, tx, notification);
    }
    // If the post was deleted meanwhile, this refuses and so undoes all of the above.
    return loadPost(ctx, tx, userId, postId);
  });
}
