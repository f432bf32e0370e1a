import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { useChat } from '@/contexts/ChatScope';
import { t } from '@/i18n';
import { isRefused } from '@/services/chat/sender';
import type { Unsent } from '@/services/chat/types';
import { confirm } from '@/stores/dialog';
import { showToast } from '@/stores/toast';
import { formatDay, formatTime } from '@/utils/dates';
import type { ThreadRow } from './threadRows';

function Failure({ unsent }: { unsent: Unsent }): ReactNode {
  const chat = useChat();

  async function discard(): Promise<void> {
    const question = {
      title: t('chat.discardTitle'),
      message: t('chat.discardHelp'),
      confirmLabel: t('common.delete'),
    };
    if (await confirm({ ...question, destructive: true })) chat.discard(unsent.clientId);
  }

  return (
    <View className="flex-row items-center justify-end">
      <Pressable
        role="button"
        aria-label={t('chat.retry')}
        onPress={() => chat.retry(unsent.clientId) || showToast(t('common.offline'), 'problem')}
        className="min-h-11 shrink flex-row items-center gap-1.5 active:opacity-60"
      >
        <Icon name="refresh" size={16} tone="danger" />
        <Text variant="label" tone="danger" className="shrink rounded-full bg-page">
          {t('chat.retry')}
        </Text>
      </Pressable>
      {/* Any other may have arrived already, with only its acknowledgement lost. */}
      {isRefused(unsent) && <RoundButton icon="trash-outline" label={t('chat.discard')} onPress={discard} />}
    </View>
  );
}

function Status({ unsent }: { unsent?: Unsent }): ReactNode {
  const [label, icon, tone] = !unsent
    ? (['chat.sent', 'checkmark', 'accent'] as const)
    : unsent.failure
      ? (['chat.failed', 'alert-circle', 'danger'] as const)
      : (['chat.sending', 'time-outline', 'muted'] as const);
  return (
    <View accessible role="img" aria-label={t(label)}>
      <Icon name={icon} size={14} tone={tone} />
    </View>
  );
}

export function Bubble({ row }: { row: ThreadRow }): ReactNode {
  const { body, time, isMine, unsent, startsDay, startsUnread, startsRun } = row;
  const side = isMine ? 'self-end rounded-br-[5px] bg-tint' : 'self-start rounded-bl-[5px] bg-line';
  return (
    <View className={`px-3 ${startsRun ? 'pt-2.5' : 'pt-1'}`}>
      {startsDay && (
        <View className="my-2.5 self-center rounded-full border border-brand/25 bg-card px-3.5 py-1">
          <Text variant="count" tone="accent">
            {formatDay(time)}
          </Text>
        </View>
      )}
      {startsUnread && (
        <View className="mb-3 mt-1 flex-row items-center gap-3">
          <View className="h-px flex-1 bg-brand/50" />
          <Text variant="action" tone="accent">
            {t('chat.unreadBegins')}
          </Text>
          <View className="h-px flex-1 bg-brand/50" />
        </View>
      )}
      <View className={`max-w-[82%] rounded-[18px] px-3 pb-1.5 pt-2 ${side}`}>
        <Text selectable testID="message">
          {body}
        </Text>
        <View className="flex-row items-center gap-1 self-end">
          <Text variant="time" className="opacity-75">
            {formatTime(time)}
          </Text>
          {isMine && <Status unsent={unsent} />}
        </View>
      </View>
      {unsent?.failure && <Failure unsent={unsent} />}
    </View>
  );
}
