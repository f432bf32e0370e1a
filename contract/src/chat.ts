import { z } from 'zod';
import { endpoints, pageOf, pageQuery } from './endpoint';
import { id, idempotencyKey, idParams, searchText, text, timestamp } from './fields';
import { memberSchema } from './members';
import type { RefusalCode } from './refusals';

export const MAX_MESSAGE_LENGTH = 4000;

export const messageSchema = z
  .object({
    id,
    conversationId: id,
    seq: z.int(),
    senderId: id,
    clientId: z.string(),
    body: z.string(),
    createdAt: timestamp,
  })
  .meta({ id: 'Message' });
export type Message = z.output<typeof messageSchema>;

export const sendMessageSchema = z.object({
  conversationId: id,
  body: text({ min: 1, max: MAX_MESSAGE_LENGTH }),
  clientId: idempotencyKey,
});
export type SendMessage = z.output<typeof sendMessageSchema>;

export const readThreadSchema = z.object({ conversationId: id, seq: z.int().min(0) });
export type ReadThread = z.output<typeof readThreadSchema>;

export interface UnreadUpdate {
  conversationId: string;
  unreadCount: number;
  total: number;
}

export type Acknowledgement<T = unknown> = ({ ok: true } & T) | { ok: false; code: RefusalCode };

const conversationSchema = z
  .object({
    id,
    member: memberSchema.describe('The other side'),
    lastMessage: messageSchema.nullable(),
    unreadCount: z.int(),
    readOnly: z.boolean(),
    readSeq: z.int().describe('The viewer has read up to and including this message'),
    lastInTouchAt: timestamp.describe('The last message, else the acceptance'),
    note: z.object({ authorId: id, body: z.string() }).nullable().describe('The note of the invitation'),
    blocked: z.boolean().describe('Whether the viewer has blocked the other side. The reverse is never told'),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.output<typeof conversationSchema>;

const conversationsQuery = pageQuery.extend({
  q: searchText.optional().describe('Part of the other side’s name'),
  only: z.enum(['unread', 'writable']).optional(),
});
export type ConversationsQuery = z.output<typeof conversationsQuery>;

const seqBound = z.coerce.number<number>().int().min(0).optional();
const messagesQuery = pageQuery.extend({ after: seqBound, before: seqBound });
export type MessagesQuery = z.output<typeof messagesQuery>;

export const chatApi = endpoints({
  conversations: {
    summary: 'The member’s conversations, latest first',
    method: 'GET',
    path: '/conversations',
    query: conversationsQuery,
    response: pageOf(conversationSchema),
  },
  unread: {
    summary: 'How many messages are unread in all conversations',
    method: 'GET',
    path: '/conversations/unread',
    response: z.object({ total: z.int() }),
  },
  conversation: {
    summary: 'One conversation',
    method: 'GET',
    path: '/conversations/:id',
    params: idParams,
    response: conversationSchema,
  },
  messages: {
    summary: 'A page of messages, oldest first. The cursor leads forward with `after`, and otherwise back',
    method: 'GET',
    path: '/conversations/:id/messages',
    params: idParams,
    query: messagesQuery,
    response: pageOf(messageSchema),
  },
});
