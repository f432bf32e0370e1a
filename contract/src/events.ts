import type { Acknowledgement, Message, ReadThread, SendMessage, UnreadUpdate } from './chat';
import type { Relationship } from './members';
import type { Notice } from './notifications';

export interface ServerEvents {
  'message:new': (message: Message) => void;
  'unread:update': (update: UnreadUpdate) => void;
  /** The other side deleted their account, and the conversation went with it. */
  'conversation:gone': (gone: { conversationId: string }) => void;
  'connection:update': (update: { memberId: string; relationship: Relationship }) => void;
  'notification:new': (notice: Notice) => void;
  /** Some of the member's notifications were read or taken back. */
  'notification:update': () => void;
}

export interface ClientEvents {
  'message:send': (message: SendMessage, acknowledge: (answer: Acknowledgement<{ message: Message }>) => void) => void;
  'thread:read': (position: ReadThread, acknowledge?: (answer: Acknowledgement) => void) => void;
}
