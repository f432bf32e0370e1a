import { type Expression, sql, type SqlBool } from 'kysely';
import { connectedTo, notBlocked } from '../connections';
import type { Store } from '../db/store';

/** The one rule on who sees a row of `posts`. Every path to a post, its comments or its images goes through it. */
export function postVisibleTo(viewerId: string): Expression<SqlBool> {
  // A `case` keeps PostgreSQL from loading all of the viewer's connections to judge a public post.
  return sql`case
    when posts."authorId" = ${viewerId} then posts.status <> 'deleted'
    when posts.status <> 'published' then false
    when posts.visibility = 'public' then ${notBlocked(viewerId, 'posts.authorId')}
    else ${connectedTo(viewerId, 'posts.authorId')}
  end`;
}

/** Who sees a row of `comments`, among those who see its post. */
export function commentVisibleTo(viewerId: string): Expression<SqlBool> {
  return sql`case
    when comments."authorId" = ${viewerId} then comments.status <> 'deleted'
    else comments.status = 'published' and ${notBlocked(viewerId, 'comments.authorId')}
  end`;
}

export async function visiblePostAuthor({ query }: Store, viewerId: string, id: string): Promise<string | undefined> {
  const post = await query
    .selectFrom('posts')
    .select('authorId')
    .where('id', '=', id)
    .where(postVisibleTo(viewerId))
    .executeTakeFirst();
  return post?.authorId;
}

export async function visibleCommentAuthor(
  { query }: Store,
  viewerId: string,
  id: string,
): Promise<string | undefined> {
  const comment = await query
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .select('comments.authorId')
    .where('comments.id', '=', id)
    .where(postVisibleTo(viewerId))
    .where(commentVisibleTo(viewerId))
    .executeTakeFirst();
  return comment?.authorId;
}
