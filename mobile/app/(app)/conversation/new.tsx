import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { NoConversations } from '@/components/chat/NoConversations';
import { SlimHeader } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { PersonRow } from '@/components/ui/PersonRow';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useConversations } from '@/hooks/chat/useConversations';
import { t } from '@/i18n';
import { nicheAndCountry } from '@/utils/labels';

export default function NewChat(): ReactNode {
  const [search, setSearch] = useState('');
  const query = useConversations(search, 'writable');
  return (
    <Screen>
      <SlimHeader title={t('chat.newChat')}>
        <SearchField label={t('chat.searchConnections')} value={search} onChange={setSearch} />
      </SlimHeader>
      <PagedList
        query={query}
        shape="people"
        keyOf={({ id }) => id}
        renderItem={({ id, member }) => (
          <PersonRow
            person={member}
            detail={nicheAndCountry(member)}
            onPress={() => router.replace(`/conversation/${id}`)}
          />
        )}
        empty={<NoConversations search={search} />}
      />
    </Screen>
  );
}
