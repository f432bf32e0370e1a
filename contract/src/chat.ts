import { z } from 'zod';
import { id, idempotencyKey, text, timestamp } from './fields';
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
