import type { Conversation } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, labelWithCount } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import type { Unsent } from '@/services/chat/types';
import { useOutbox } from '@/stores/outbox';
import type { Tone } from '@/theme/usePalette';
import { formatStamp } from '@/utils/dates';

interface Preview {
  text: string;
  icon?: IconName;
  tone?: Tone;
}

function previewOf({ member, lastMessage, unreadCount, readOnly }: Conversation, unsent?: Unsent, typed = ''): Preview {
  if (unsent?.failure) return { text: t('chat.notSent', { text: unsent.body }), icon: 'alert-circle', tone: 'danger' };
  if (unsent) return { text: unsent.body, icon: 'time-outline' };
  if (typed.trim() && unreadCount === 0)
    return { text: t('chat.draft', { text: typed }), icon: 'create-outline', tone: 'accent' };
  if (!lastMessage) return { text: t(readOnly ? 'chat.noMessages' : 'chat.sayHello') };
  return { text: lastMessage.body, icon: lastMessage.senderId === member.id ? undefined : 'checkmark' };
}

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, member, unreadCount, readOnly, lastInTouchAt } = conversation;
  const unsent = useOutbox((state) => state.unsent.filter((one) => one.conversationId === id).at(-1));
  const typed = useOutbox((state) => state.typed[id]);
  const isUnread = unreadCount > 0;
  const { text, icon, tone = isUnread ? 'ink' : 'muted' } = previewOf(conversation, unsent, typed);
  const line = Array.from(text.replace(/\s+/g, ' ')).slice(0, 120).join('');
  const stamp = formatStamp(lastInTouchAt);
  const spoken = [member.name, stamp, labelWithCount(line, unreadCount), readOnly && t('chat.readOnly')];

  return (
    <Pressable
      role="link"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => router.push(`/conversation/${id}`)}
      className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      <Avatar person={member} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-1.5">
          <Text variant={isUnread ? 'unread' : 'name'} numberOfLines={1} className="shrink">
            {member.name}
          </Text>
          {readOnly && <Icon name="lock-closed-outline" size={13} />}
          <Text
            variant={isUnread ? 'count' : 'time'}
            tone={isUnread ? 'accent' : 'muted'}
            className="ml-auto shrink-0 pl-1"
          >
            {stamp}
          </Text>
        </View>
        <View className="flex-row items-center gap-1">
          {icon && <Icon name={icon} size={14} tone={tone} />}
          <Text variant={isUnread ? 'label' : 'detail'} tone={tone} numberOfLines={1} className="flex-1 text-left">
            {line}
          </Text>
          <Badge count={unreadCount} className="ml-1" />
        </View>
      </View>
    </Pressable>
  );
}
