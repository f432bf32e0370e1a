import type { Notice } from '@textile/contract';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { formatAgo } from '@/utils/dates';
import { noticeText } from '@/utils/notices';
import { NOTICE_ICONS } from './icons';

export function NoticeRow({ notice, onOpen }: { notice: Notice; onOpen(notice: Notice): void }): ReactNode {
  const { actor, kind, read, createdAt } = notice;
  const label = [noticeText(notice), formatAgo(createdAt), !read && t('notifications.unread')]
    .filter(Boolean)
    .join(', ');
  return (
    <Pressable
      role="link"
      aria-label={label}
      onPress={() => onOpen(notice)}
      className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      <View>
        <Avatar person={actor} />
        <View className="absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full border-2 border-page bg-accent">
          <Icon name={NOTICE_ICONS[kind]} size={12} tone="on-accent" />
        </View>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant={read ? 'body' : 'unread'} className="text-left">
          {noticeText(notice)}
        </Text>
        <Text variant="time" tone="muted">
          {formatAgo(createdAt)}
        </Text>
      </View>
      {!read && <View className="h-2.5 w-2.5 rounded-full bg-accent" />}
    </Pressable>
  );
}
