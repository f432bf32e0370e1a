import type { Opportunity } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { countryOptions } from '@/components/members/options';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { PickerChip } from '@/components/ui/Picker';
import { type Filters, type ListName, useListings } from '@/hooks/opportunities/useListings';
import { t } from '@/i18n';
import { kindOptions } from './labels';
import { ListingCard } from './ListingCard';

interface FilterProps {
  filters: Filters;
  onFilter(filters: Filters): void;
}

export const openPostForm = (): void => router.push('/opportunity/new');

export function FilterChips({ filters, onFilter }: FilterProps): ReactNode {
  return (
    <ChipRow>
      <PickerChip
        label={t('opportunities.kind')}
        options={kindOptions}
        value={filters.kind}
        onChange={(kind) => onFilter({ ...filters, kind })}
      />
      <PickerChip
        label={t('members.country')}
        options={countryOptions}
        value={filters.country}
        onChange={(country) => onFilter({ ...filters, country })}
      />
      <Chip
        role="checkbox"
        label={t('opportunities.remote')}
        selected={Boolean(filters.remote)}
        onPress={() => onFilter({ ...filters, remote: filters.remote ? undefined : 'true' })}
      />
    </ChipRow>
  );
}

const STILL_BELONGS: Partial<Record<ListName, (listing: Opportunity) => boolean>> = {
  forYou: ({ status }) => status === 'open',
  saved: ({ saved }) => saved,
};

export function ListingList({
  name,
  filters,
  onFilter,
  onBrowse,
}: FilterProps & { name: ListName; onBrowse(): void }): ReactNode {
  const applying = name === 'forYou' ? filters : {};
  const query = useListings(name, applying);

  const post = { label: t('opportunities.post'), onPress: openPostForm };
  const browse = { label: t('opportunities.browse'), onPress: onBrowse };
  const emptyStates = {
    forYou: { icon: 'briefcase-outline', action: post },
    filtered: {
      icon: 'funnel-outline',
      action: { label: t('opportunities.clearFilters'), onPress: () => onFilter({}) },
    },
    saved: { icon: 'bookmark-outline', action: browse },
    applied: { icon: 'paper-plane-outline', action: browse },
    posted: { icon: 'megaphone-outline', action: post },
  } satisfies Record<string, Partial<EmptyStateProps>>;
  const reason = Object.values(applying).some(Boolean) ? 'filtered' : name;

  return (
    <PagedList
      // Another list, or another filter, starts at its top.
      key={JSON.stringify([name, applying])}
      query={query}
      shape="cards"
      keyOf={({ id }) => id}
      show={STILL_BELONGS[name]}
      renderItem={(listing) => <ListingCard listing={listing} />}
      empty={
        <EmptyState
          {...emptyStates[reason]}
          title={t(`opportunities.empty.${reason}.title`)}
          message={t(`opportunities.empty.${reason}.help`)}
        />
      }
    />
  );
}
