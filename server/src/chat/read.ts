import type { ReadThread } from '@textile/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Transaction } from '../db/store';
import { markRead } from '../notifications';
import { isGranted, Refusal } from '../refusal';
import { counterpartIn, lockConversations } from './locks';
import type { AnnounceUnread, Side } from './unread';

export type Read = ReadThread & Side;

/** Returns the sides whose marks moved. */
async function moveMarks({ query, dialect }: Transaction, marks: Read[]): Promise<(Side & { unreadCount: number })[]> {
  const given = dialect.rows(
    { readerId: 'text', id: 'text', upTo: 'integer' },
    marks.map(({ userId, conversationId, seq }) => ({ readerId: userId, id: conversationId, upTo: seq })),
  );
  const { rows } = await sql<Side & { unreadCount: number }>`
    update conversation_members as side set "readSeq" = given."upTo", "unreadCount" = (
      select count(*) from messages where "conversationId" = given.id and seq > given."upTo" and "senderId" <> given."readerId"
    )
    from ${given} as given
    where side."conversationId" = given.id and side."userId" = given."readerId" and side."readSeq" < given."upTo"
      and ${dialect.among(
        'side.conversationId',
        marks.map(({ conversationId }) => conversationId),
      )}
    returning "userId", "conversationId", "unreadCount"`.execute(query);
  return rows;
}

/** Moves each member's read mark up to `seq`: never back, and never past the last message. No side may come twice. */
export function readThreads(
  ctx: Context,
  reads: readonly Read[],
  announceUnread: AnnounceUnread,
): Promise<(Read | Refusal)[]> {
  return ctx.db.transact(async (tx) => {
    const conversations = await lockConversations(
      tx,
      reads.map(({ conversationId }) => conversationId),
    );
    const outcomes = reads.map((read) => {
      const conversation = conversations.get(read.conversationId);
      if (!conversation || !counterpartIn(conversation, read.userId)) return new Refusal('not_found');
      return { ...read, seq: Math.min(read.seq, conversation.lastSeq) };
    });

    const marks = outcomes.filter(isGranted);
    const caughtUp = (await moveMarks(tx, marks)).filter(({ unreadCount }) => unreadCount === 0);
    await markRead(
      ctx,
      tx,
      ...caughtUp.map(({ userId, conversationId }) => ({ userId, kind: 'message' as const, refId: conversationId })),
    );
    tx.afterCommit(async () => void (await announceUnread(marks)));
    return outcomes;
  });
}
