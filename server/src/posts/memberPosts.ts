import type { Page, PageQuery, Post } from '@textile/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { pastPosition, readCursor, timeAndId } from '../db/paging';
import { canSeeMember } from '../members';
import { notFound } from '../refusal';
import { presentPostPage, selectPosts } from './present';
import { postVisibleTo } from './visibility';

export async function listMemberPosts(
  ctx: Context,
  viewerId: string,
  memberId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  const past = pastPosition(['posts.createdAt', 'posts.id'], 'desc', readCursor(cursor, timeAndId));
  if (!(await canSeeMember(ctx.db, viewerId, memberId))) notFound();
  const rows = await selectPosts(
    ctx.db,
    viewerId,
    sql`posts`,
    sql`posts."authorId" = ${memberId} and ${past} and ${postVisibleTo(viewerId)}
      order by posts."createdAt" desc, posts.id desc limit ${limit + 1}`,
  );
  return presentPostPage(ctx, rows, limit);
}
