import { useQueryClient } from '@tanstack/react-query';
import { chatApi } from '@textile/contract';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { call } from '@/services/api/client';
import { type ChatClient, createChatClient } from '@/services/chat/chatClient';
import { useOutbox as outbox } from '@/stores/outbox';
import { useAccount } from './AccountScope';

const ChatContext = createContext<ChatClient | null>(null);

export function useChat(): ChatClient {
  const chat = use(ChatContext);
  if (!chat) throw new Error('useChat needs a ChatScope above it');
  return chat;
}

/** Runs the account's chat client, whichever screen is open. */
export function ChatScope({ children }: { children: ReactNode }): ReactNode {
  const { user, transport } = useAccount();
  const cache = useQueryClient();
  const [chat] = useState(() =>
    createChatClient({
      userId: user.id,
      transport,
      cache,
      outbox,
      fetchMessages: (id, query) => call(chatApi.messages, { params: { id }, query }),
    }),
  );
  useEffect(() => chat.start(), [chat]);
  return <ChatContext value={chat}>{children}</ChatContext>;
}
