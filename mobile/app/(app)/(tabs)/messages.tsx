import { type Conversation, matchesSearch } from '@textile/contract';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ConversationRow } from '@/components/chat/ConversationRow';
import { NoConversations } from '@/components/chat/NoConversations';
import { TabScreen } from '@/components/shell/TabScreen';
import { ChipRow, ChoiceChips } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { RoundButton } from '@/components/ui/RoundButton';
import { SearchField } from '@/components/ui/SearchField';
import { useConversations } from '@/hooks/chat/useConversations';
import { useUnreadTotal } from '@/hooks/chat/useUnreadTotal';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';

export default function Messages(): ReactNode {
  const [search, setSearch] = useState('');
  const [only, setOnly] = useState<'unread'>();
  const count = useUnreadTotal();
  // Offline, the saved list is narrowed here.
  const isOnline = useIsOnline();
  const query = useConversations(isOnline ? search : '', isOnline ? only : undefined);
  const matches = ({ member, unreadCount }: Conversation): boolean =>
    matchesSearch(member.name, search) && (!only || unreadCount > 0);

  const allRead = <EmptyState icon="mail-open-outline" title={t('chat.allRead')} message={t('chat.allReadHelp')} />;
  return (
    <TabScreen
      title={t('common.tabs.messages')}
      action={
        <RoundButton
          kind="header"
          icon="create-outline"
          label={t('chat.newChat')}
          onPress={() => router.push('/conversation/new')}
        />
      }
      search={<SearchField label={t('chat.search')} value={search} onChange={setSearch} />}
    >
      <ChipRow>
        <ChoiceChips<typeof only>
          value={only}
          onChange={setOnly}
          options={[
            { value: undefined, label: t('common.all'), icon: 'mail-outline' },
            { value: 'unread', label: t('chat.unread'), icon: 'mail-unread-outline', count },
          ]}
        />
      </ChipRow>
      <PagedList
        query={query}
        shape="people"
        keyOf={({ id }) => id}
        show={matches}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        empty={only && !search.trim() ? allRead : <NoConversations search={search} />}
      />
    </TabScreen>
  );
}
