import type { Conversation } from '@textile/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { nicheAndCountry } from '@/utils/labels';

/** Who the other side is, and the note of the invitation, above the first message. */
export function ThreadStart({ conversation: { member, note } }: { conversation: Conversation }): ReactNode {
  return (
    <View className="mx-6 mb-1 mt-4 items-center gap-1 rounded-2xl border border-line bg-card p-4">
      <Avatar person={member} />
      <Text variant="name" className="max-w-full text-center">
        {t('chat.begins', { name: member.name })}
      </Text>
      <Text variant="detail" tone="muted" className="text-center">
        {nicheAndCountry(member)}
      </Text>
      {note && (
        <View className="mt-2 gap-0.5 self-stretch rounded-xl border-l-4 border-brand bg-sunken px-3 py-2">
          <Text variant="count" tone="accent">
            {t(note.authorId === member.id ? 'chat.theirNote' : 'chat.myNote')}
          </Text>
          <Text selectable variant="detail">
            {note.body}
          </Text>
        </View>
      )}
    </View>
  );
}
