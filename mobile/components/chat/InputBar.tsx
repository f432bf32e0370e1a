import { isBlank, lengthOf, MAX_MESSAGE_LENGTH, sendMessageSchema } from '@textile/contract';
import type { ReactNode } from 'react';
import { Platform, type TextInputProps, View } from 'react-native';
import { Input } from '@/components/ui/Field';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { useChat } from '@/contexts/ChatScope';
import { t } from '@/i18n';
import { setTyped, useOutbox } from '@/stores/outbox';
import { showToast } from '@/stores/toast';
import { newLocalId } from '@/utils/ids';

const COUNTED_FROM = MAX_MESSAGE_LENGTH - 200;

export function InputBar({ conversationId }: { conversationId: string }): ReactNode {
  const chat = useChat();
  const text = useOutbox((state) => state.typed[conversationId] ?? '');
  const length = lengthOf(text.trim());

  function send(): void {
    // Not `text`: a second tap can come before the first has cleared the input.
    const body = useOutbox.getState().typed[conversationId] ?? '';
    if (isBlank(body)) return;
    const { data, error } = sendMessageSchema.safeParse({ conversationId, body, clientId: newLocalId() });
    if (data && chat.send(data)) setTyped(conversationId, '');
    else showToast(error?.issues[0]?.message ?? t('common.offline'), 'problem');
  }

  // With a real keyboard Enter is expected to send.
  const inBrowser: TextInputProps = {
    numberOfLines: 1,
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || matchMedia('(pointer: coarse)').matches) return;
      event.preventDefault();
      send();
    },
  };

  return (
    <View className="gap-1 px-2.5 pt-2">
      {length >= COUNTED_FROM && (
        <Text variant="time" tone={length > MAX_MESSAGE_LENGTH ? 'danger' : 'muted'} className="mr-14 self-end">
          {t('common.counter', { length, limit: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1 flex-row overflow-hidden rounded-[22px] border border-line bg-card">
          <Input
            multiline
            aria-label={t('chat.input')}
            placeholder={t('chat.input')}
            value={text}
            onChangeText={(typed) => setTyped(conversationId, typed)}
            textAlignVertical="center"
            className="max-h-32 min-h-11 px-4 py-[11px] web:leading-[22px] web:[field-sizing:content]"
            {...(Platform.OS === 'web' && inBrowser)}
          />
        </View>
        <RoundButton kind="filled" icon="send" label={t('chat.send')} disabled={isBlank(text)} onPress={send} />
      </View>
    </View>
  );
}
