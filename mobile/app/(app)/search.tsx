import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { MemberSearch } from '@/components/discovery/MemberSearch';
import { SlimHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { t } from '@/i18n';

export default function AddPeople(): ReactNode {
  const { q = '' } = useLocalSearchParams<{ q?: string }>();
  const [search, setSearch] = useState(q);
  return (
    <Screen>
      <SlimHeader title={t('discovery.searchTitle')}>
        <SearchField label={t('network.searchEveryone')} value={search} onChange={setSearch} autoFocus={!q} />
      </SlimHeader>
      <MemberSearch search={search} />
    </Screen>
  );
}
