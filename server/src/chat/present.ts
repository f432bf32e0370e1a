import type { Message } from '@textile/contract';
import { isoTime } from '../adapters/clock';
import type { MessageRow } from './tables';

export function presentMessage({ id, conversationId, seq, senderId, clientId, body, createdAt }: MessageRow): Message {
  return { id, conversationId, seq, senderId, clientId, body, createdAt: isoTime(createdAt) };
}
