import { focusManager } from '@tanstack/react-query';
import type { Conversation } from '@textile/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useChat } from '@/contexts/ChatScope';

/** The messages that were unread when the thread was opened: those past `after`, up to `through`. */
export interface UnreadSpan {
  after: number;
  through: number;
}

/**
 * Marks the thread read while it is on screen and the app is in front. It starts once the conversation has been
 * fetched, since reading would erase where the unread messages begin.
 */
export function useReading({ id, readSeq, lastMessage }: Conversation, isFetching: boolean): UnreadSpan {
  const chat = useChat();
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const current = { after: readSeq, through: lastMessage?.seq ?? 0 };
  const [opened, setOpened] = useState<UnreadSpan>();
  if (!opened && !isFetching) setOpened(current);

  const isReading = isInFront && opened !== undefined;
  useFocusEffect(useCallback(() => (isReading ? chat.watch(id) : undefined), [chat, id, isReading]));
  return opened ?? current;
}
