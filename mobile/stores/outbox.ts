import type { OutboxState } from '@/services/chat/types';
import { createAccountStore } from './accountStore';

export const useOutbox = createAccountStore<OutboxState>(
  'outbox',
  { unsent: [], typed: {} },
  { countUnsent: ({ unsent, typed }) => unsent.length + Object.values(typed).filter((text) => text.trim()).length },
);

export function setTyped(conversationId: string, text: string): void {
  useOutbox.setState(({ typed: { [conversationId]: _before, ...others } }) => ({
    typed: text ? { ...others, [conversationId]: text } : others,
  }));
}
