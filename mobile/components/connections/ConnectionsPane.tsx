import { type ConnectionSort, connectionSortSchema } from '@textile/contract';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow, openMenu } from '@/components/ui/MenuRow';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useConnections } from '@/hooks/connections/useConnections';
import { useNetworkCounts } from '@/hooks/connections/useNetworkCounts';
import { useRelationshipOf } from '@/hooks/connections/useRelationshipOf';
import { t } from '@/i18n';
import { CatchUpStrip } from './CatchUpStrip';
import { ConnectionRow } from './ConnectionRow';
import { ShareProfileButton } from './ShareProfileButton';

function SortBar({
  title,
  sort,
  onSort,
}: {
  title: string;
  sort: ConnectionSort;
  onSort(sort: ConnectionSort): void;
}): ReactNode {
  function showSorts(): void {
    openMenu(
      t('network.sortTitle'),
      connectionSortSchema.options.map((one) => ({
        icon: one === sort ? 'radio-button-on' : 'radio-button-off',
        label: t(`network.sorts.${one}`),
        onPress: () => onSort(one),
      })),
    );
  }
  const label = t(`network.shortSorts.${sort}`);
  return (
    <View className="flex-row flex-wrap items-center pl-4 pr-2">
      <Text role="heading" aria-level={2} variant="subheading" className="grow">
        {title}
      </Text>
      <Button
        small
        kind="plain"
        icon="swap-vertical"
        label={label}
        spokenLabel={t('network.sortedBy', { label })}
        onPress={showSorts}
      />
      <ShareProfileButton round />
    </View>
  );
}

export function ConnectionsPane({ search, onFindPeople }: { search: string; onFindPeople(): void }): ReactNode {
  const [sort, setSort] = useState<ConnectionSort>('newest');
  const [q] = useDebounce(search.trim(), 250);
  const query = useConnections({ q, sort });
  const count = useNetworkCounts().counts?.connections;
  const relationshipOf = useRelationshipOf();

  const header = q ? (
    <View className="px-4">
      <MenuRow
        leadsOn
        icon="globe-outline"
        label={t('network.searchEveryoneFor', { q })}
        onPress={() => router.push({ pathname: '/search', params: { q } })}
      />
    </View>
  ) : count ? (
    <>
      <CatchUpStrip />
      <SortBar title={t('network.connectionCount', { count })} sort={sort} onSort={setSort} />
    </>
  ) : undefined;

  const empty = q ? (
    <EmptyState icon="search-outline" title={t('network.noMatchTitle')} message={t('network.noMatchHelp')} />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('network.emptyTitle')}
      message={t('network.emptyHelp')}
      action={{ label: t('network.findPeople'), onPress: onFindPeople }}
    >
      <ShareProfileButton />
    </EmptyState>
  );

  return (
    <PagedList
      query={query}
      shape="people"
      keyOf={({ member }) => member.id}
      show={({ member }) => relationshipOf(member).state === 'connected'}
      renderItem={(connection) => <ConnectionRow connection={connection} />}
      header={header}
      rowsInView={5}
      empty={empty}
    />
  );
}
