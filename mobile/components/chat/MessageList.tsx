import { useMutation, useQuery } from '@tanstack/react-query';
import type { Conversation } from '@textile/contract';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { StaleBanner } from '@/components/ui/StaleBanner';
import { useAccount } from '@/contexts/AccountScope';
import { useChat } from '@/contexts/ChatScope';
import type { UnreadSpan } from '@/hooks/chat/useReading';
import { t } from '@/i18n';
import { messagesOf } from '@/services/chat/threads';
import { useOutbox } from '@/stores/outbox';
import { usePalette } from '@/theme/usePalette';
import { Bubble } from './Bubble';
import { type ThreadRow, threadRows } from './threadRows';
import { ThreadStart } from './ThreadStart';

const NEAR_THE_END = 200;

export function MessageList({ conversation, unread }: { conversation: Conversation; unread: UnreadSpan }): ReactNode {
  const { id, lastMessage } = conversation;
  const { user } = useAccount();
  const { accent } = usePalette();
  const chat = useChat();
  const thread = useQuery(chat.threadQuery(id));
  const older = useMutation({ mutationFn: () => chat.loadOlder(id) });
  const unsent = useOutbox(useShallow((state) => state.unsent.filter((one) => one.conversationId === id)));
  const list = useRef<FlatList<ThreadRow>>(null);
  const [isScrolledUp, setScrolledUp] = useState(false);

  // A thread that was never opened on this device starts with what the list knows of it.
  const messages = thread.data || !lastMessage ? messagesOf(thread.data) : [lastMessage];
  const hasOlder = (messages[0]?.seq ?? 1) > 1;
  const canLoadOlder = hasOlder && !thread.isFetching && !older.isPending && !older.isError;

  const justWritten = unsent.at(-1)?.clientId;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  const top = !hasOlder ? (
    <ThreadStart conversation={conversation} />
  ) : thread.failureReason || older.isError ? (
    <Button kind="plain" label={t('chat.loadOlder')} onPress={older.mutate} />
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} color={accent} className="py-5" />
  );

  return (
    <View className="flex-1">
      <StaleBanner error={thread.failureReason} />
      <FlatList
        ref={list}
        testID="thread"
        inverted
        tabIndex={0}
        data={threadRows(user.id, messages, unsent, unread)}
        renderItem={({ item }) => <Bubble row={item} />}
        ListFooterComponent={top}
        onEndReached={canLoadOlder ? () => older.mutate() : undefined}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => setScrolledUp(nativeEvent.contentOffset.y > NEAR_THE_END)}
        scrollEventThrottle={100}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_THE_END }}
        initialNumToRender={14}
        windowSize={9}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingTop: 8 }}
      />
      {isScrolledUp && (
        <View className="absolute bottom-2 right-3">
          <RoundButton
            kind="card"
            icon="chevron-down"
            label={t('chat.toNewest')}
            onPress={() => list.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}
