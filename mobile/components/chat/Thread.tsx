import type { Conversation } from '@textile/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/ui/Screen';
import { useReading } from '@/hooks/chat/useReading';
import { InputBar } from './InputBar';
import { MessageList } from './MessageList';
import { ReadOnlyBar } from './ReadOnlyBar';
import { ThreadHeader } from './ThreadHeader';
import { Wallpaper } from './Wallpaper';

export function Thread({ conversation, isFetching }: { conversation: Conversation; isFetching: boolean }): ReactNode {
  const unread = useReading(conversation, isFetching);
  const { bottom } = useSafeAreaInsets();
  // An event patches the relationship at once, where `readOnly` waits for the next fetch.
  const isWritable = conversation.member.relationship.state === 'connected';
  return (
    <Screen>
      <Wallpaper />
      <ThreadHeader conversation={conversation} />
      {/* The keyboard covers the home bar, so the room left for that is taken back. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <MessageList conversation={conversation} unread={unread} />
        <View style={{ paddingBottom: bottom + 10 }}>
          {isWritable ? <InputBar conversationId={conversation.id} /> : <ReadOnlyBar conversation={conversation} />}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}
