import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { FilterChips, ListingList, openPostForm } from '@/components/opportunities/ListingLists';
import { TabScreen } from '@/components/shell/TabScreen';
import { ChipRow, ChoiceChips } from '@/components/ui/Chip';
import { RoundButton } from '@/components/ui/RoundButton';
import { useListingEvents } from '@/hooks/opportunities/useListingEvents';
import { type Filters, type ListName, listNames } from '@/hooks/opportunities/useListings';
import { t } from '@/i18n';

const listOptions = listNames.map((value) => ({ value, label: t(`opportunities.lists.${value}`) }));

export default function Opportunities(): ReactNode {
  const [list, setList] = useState<ListName>('forYou');
  const [filters, setFilters] = useState<Filters>({});
  useListingEvents();
  return (
    <TabScreen
      title={t('common.tabs.opportunities')}
      action={<RoundButton kind="header" icon="add" label={t('opportunities.post')} onPress={openPostForm} />}
    >
      <ChipRow showsEnd={list === listNames.at(-1)}>
        <ChoiceChips options={listOptions} value={list} onChange={setList} />
      </ChipRow>
      {list === 'forYou' && (
        <View className="-mt-2">
          <FilterChips filters={filters} onFilter={setFilters} />
        </View>
      )}
      <ListingList name={list} filters={filters} onFilter={setFilters} onBrowse={() => setList('forYou')} />
    </TabScreen>
  );
}
