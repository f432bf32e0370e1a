import type { Message } from '@textile/contract';
import { isSameDay } from 'date-fns/isSameDay';
import type { UnreadSpan } from '@/hooks/chat/useReading';
import type { Unsent } from '@/services/chat/types';

export interface ThreadRow {
  /** The same before and after the message is acknowledged, so that its bubble stays mounted. */
  key: string;
  body: string;
  time: string;
  isMine: boolean;
  unsent?: Unsent;
  startsDay: boolean;
  startsUnread: boolean;
  /** The first of several in a row from one side. */
  startsRun: boolean;
}

/** Newest first, as an inverted list wants them. */
export function threadRows(
  userId: string,
  messages: readonly Message[],
  outbox: readonly Unsent[],
  { after, through }: UnreadSpan,
): ThreadRow[] {
  const reachesBack = (messages[0]?.seq ?? 0) <= after + 1;
  const firstUnread = messages.find(({ seq, senderId }) => seq > after && seq <= through && senderId !== userId);
  const stored = messages.map((message) => ({
    key: message.senderId + message.clientId,
    body: message.body,
    time: message.createdAt,
    isMine: message.senderId === userId,
    startsUnread: reachesBack && message === firstUnread,
  }));
  const keys = new Set(stored.map(({ key }) => key));
  const waiting = outbox
    .map((unsent) => ({
      key: userId + unsent.clientId,
      body: unsent.body,
      time: unsent.writtenAt,
      isMine: true,
      startsUnread: false,
      unsent,
    }))
    .filter(({ key }) => !keys.has(key));

  return [...stored, ...waiting]
    .map((row, index, rows) => {
      const previous = rows[index - 1];
      const startsDay = !previous || !isSameDay(previous.time, row.time);
      return { ...row, startsDay, startsRun: previous?.isMine !== row.isMine };
    })
    .reverse();
}
