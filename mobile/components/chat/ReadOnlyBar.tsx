import type { Conversation } from '@textile/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RelationshipControl } from '@/components/connections/RelationshipControl';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { setTyped, useOutbox } from '@/stores/outbox';

export function ReadOnlyBar({ conversation: { id, member, blocked } }: { conversation: Conversation }): ReactNode {
  const typed = useOutbox((state) => state.typed[id]);
  return (
    <View className="mx-3 mt-2 gap-3 rounded-2xl border border-line bg-card p-3.5">
      <View role="status" className="flex-row items-center gap-2.5">
        <Icon name="lock-closed-outline" size={18} />
        <Text variant="label" tone="muted" className="flex-1">
          {blocked ? t('chat.blocked', { name: member.name }) : t('refusals.read_only')}
        </Text>
      </View>
      {typed ? (
        <View className="flex-row items-center rounded-xl bg-sunken pl-3">
          <Text selectable variant="detail" numberOfLines={3} className="flex-1 py-2">
            {t('chat.draft', { text: typed })}
          </Text>
          <Button small kind="plain" label={t('common.discard')} onPress={() => setTyped(id, '')} />
        </View>
      ) : null}
      {!blocked && <RelationshipControl member={member} wide />}
    </View>
  );
}
