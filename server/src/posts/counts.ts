import type { PostStatus } from '@textile/contract';
import { sql } from 'kysely';
import type { Transaction } from '../db/store';

type Counter = 'likeCount' | 'commentCount';

/** Returns the post's status once its row is locked, so that the caller learns of a racing deletion. */
export function changeCount(
  tx: Transaction,
  postId: string,
  counter: Counter,
  change: 1 | -1,
): Promise<{ status: PostStatus } | undefined> {
  return tx.query
    .updateTable('posts')
    .set((eb) => ({ [counter]: eb(counter, '+', change) }))
    .where('id', '=', postId)
    .returning('status')
    .executeTakeFirst();
}

async function subtract(tx: Transaction, counter: Counter, gone: readonly { postId: string }[]): Promise<void> {
  const rows = tx.dialect.rows(
    { postId: 'text' },
    gone.map(({ postId }) => ({ postId })),
  );
  await sql`
    update posts set ${sql.ref(counter)} = ${sql.ref(counter)} - gone.amount
    from (select "postId", count(*) as amount from ${rows} as one group by "postId") as gone
    where posts.id = gone."postId"`.execute(tx.query);
}

/** Takes a member's likes and comments out of others' counts. */
export async function removeReactionsOf(tx: Transaction, userId: string): Promise<void> {
  const likes = await tx.query.deleteFrom('likes').where('userId', '=', userId).returning('postId').execute();
  await subtract(tx, 'likeCount', likes);
  const comments = await tx.query
    .deleteFrom('comments')
    .where('authorId', '=', userId)
    .returning(['postId', 'status'])
    .execute();
  await subtract(
    tx,
    'commentCount',
    comments.filter(({ status }) => status === 'published'),
  );
}
