import type { Page, Post } from '@textile/contract';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import { isoTime } from '../adapters/clock';
import type { Context } from '../context';
import { cutPage } from '../db/paging';
import type { Store } from '../db/store';
import type { Tables } from '../db/tables';
import { signedMediaUrl } from '../media';
import { presentPerson } from '../members';
import { notFound } from '../refusal';
import { postVisibleTo } from './visibility';

export type PostRow = Omit<Selectable<Tables['posts']>, 'niche' | 'localId'> &
  Pick<Tables['profiles'], 'name' | 'headline' | 'photo'> & { likedAt: number | null };

/** Reads rows of `posts` with their authors and the viewer's likes. `source` must name the table as `posts`. */
export async function selectPosts(
  store: Store,
  viewerId: string,
  source: RawBuilder<unknown>,
  rest: RawBuilder<unknown>,
): Promise<PostRow[]> {
  const { rows } = await sql<PostRow>`
    select posts.id, posts."authorId", posts.type, posts.title, posts.body, posts.images, posts.visibility, posts.status,
      posts."likeCount", posts."commentCount", posts."createdAt", posts."editedAt",
      profiles.name, profiles.headline, profiles.photo,
      (select "createdAt" from likes where "postId" = posts.id and "userId" = ${viewerId}) as "likedAt"
    from ${source} cross join profiles
    where profiles."userId" = posts."authorId" and ${rest}`.execute(store.query);
  return rows;
}

export function imageUrlsOf(ctx: Context, { images }: Pick<PostRow, 'images'>): string[] {
  return (JSON.parse(images) as string[]).map((name) => signedMediaUrl(ctx, name));
}

export function presentPost(ctx: Context, row: PostRow): Post {
  const { id, authorId, name, headline, photo, type, title, body, visibility, status, likeCount, commentCount } = row;
  return {
    id,
    authorId,
    author: presentPerson(ctx, { userId: authorId, name, headline, photo }),
    type,
    title,
    body,
    imageUrls: imageUrlsOf(ctx, row),
    visibility,
    status,
    likeCount,
    commentCount,
    liked: row.likedAt !== null,
    createdAt: isoTime(row.createdAt),
    editedAt: isoTime(row.editedAt),
  };
}

export function presentPostPage(ctx: Context, rows: readonly PostRow[], limit: number): Page<Post> {
  const { items, nextCursor } = cutPage(rows, limit, (row) => [row.createdAt, row.id]);
  return { items: items.map((row) => presentPost(ctx, row)), nextCursor };
}

export async function loadPost(ctx: Context, store: Store, viewerId: string, id: string): Promise<Post> {
  const [row] = await selectPosts(store, viewerId, sql`posts`, sql`posts.id = ${id} and ${postVisibleTo(viewerId)}`);
  return presentPost(ctx, row ?? notFound());
}
