import { parseSkills, starterSkills } from '@textile/contract';
import { type ReactNode, useState } from 'react';
import { ShareProfileButton } from '@/components/connections/ShareProfileButton';
import { countryOptions, nicheOptions } from '@/components/members/options';
import { ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { PickerChip } from '@/components/ui/Picker';
import { type MemberFilters, useMemberSearch } from '@/hooks/discovery/useMemberSearch';
import { useMyProfile } from '@/hooks/members/useProfile';
import { t } from '@/i18n';
import { FindContactsRow } from './FindContactsRow';
import { MemberRow } from './MemberRow';

export function MemberSearch({ search }: { search: string }): ReactNode {
  const [filters, setFilters] = useState<MemberFilters>({});
  const query = useMemberSearch(search, filters);
  const mySkills = useMyProfile().data?.skills ?? [];
  const skillOptions = parseSkills([...mySkills, ...Object.values(starterSkills).flat()]).map((label) => ({
    label,
    value: label,
  }));

  return (
    <>
      <ChipRow>
        <PickerChip
          label={t('members.niche')}
          options={nicheOptions}
          value={filters.niche}
          onChange={(niche) => setFilters({ ...filters, niche })}
        />
        <PickerChip
          label={t('members.country')}
          options={countryOptions}
          value={filters.country}
          onChange={(country) => setFilters({ ...filters, country })}
        />
        <PickerChip
          label={t('discovery.skill')}
          options={skillOptions}
          fromTyped={(typed) => typed}
          value={filters.skill}
          onChange={(skill) => setFilters({ ...filters, skill })}
        />
      </ChipRow>
      <PagedList
        query={query}
        shape="people"
        keyOf={({ id }) => id}
        renderItem={(member) => <MemberRow member={member} />}
        header={search ? undefined : <FindContactsRow />}
        empty={
          <EmptyState icon="search-outline" title={t('discovery.noMatchTitle')} message={t('discovery.noMatchHelp')}>
            <ShareProfileButton />
          </EmptyState>
        }
      />
    </>
  );
}
