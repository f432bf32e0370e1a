import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ConnectionsPane } from '@/components/connections/ConnectionsPane';
import { InvitationsPane } from '@/components/connections/InvitationsPane';
import { MemberSearch } from '@/components/discovery/MemberSearch';
import { SuggestionList } from '@/components/discovery/SuggestionList';
import { TabScreen } from '@/components/shell/TabScreen';
import { ChipRow, ChoiceChips } from '@/components/ui/Chip';
import { RoundButton } from '@/components/ui/RoundButton';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIncomingCount } from '@/hooks/connections/useIncomingCount';
import { PANES, useNetworkPane } from '@/hooks/connections/useNetworkPane';
import { t } from '@/i18n';

export default function Network(): ReactNode {
  const { pane, search, showPane, setSearch } = useNetworkPane();
  const incoming = useIncomingCount();
  const findPeople = (): void => showPane('suggestions');

  function content(): ReactNode {
    if (pane === 'connections') return <ConnectionsPane search={search} onFindPeople={findPeople} />;
    if (search.trim()) return <MemberSearch search={search} />;
    if (pane === 'invitations') return <InvitationsPane onFindPeople={findPeople} />;
    return pane ? <SuggestionList /> : <Skeleton shape="people" />;
  }

  return (
    <TabScreen
      title={t('common.tabs.network')}
      action={
        <RoundButton
          kind="header"
          icon="person-add-outline"
          label={t('network.addPeople')}
          onPress={() => router.push('/search')}
        />
      }
      search={
        <SearchField
          label={t(pane === 'connections' ? 'network.searchConnections' : 'network.searchEveryone')}
          value={search}
          onChange={setSearch}
        />
      }
    >
      <ChipRow>
        <ChoiceChips
          options={PANES.map((value) => ({
            value,
            label: t(`network.panes.${value}`),
            count: value === 'invitations' ? incoming : 0,
          }))}
          value={pane}
          onChange={(chosen) => chosen && showPane(chosen)}
        />
      </ChipRow>
      {content()}
    </TabScreen>
  );
}
