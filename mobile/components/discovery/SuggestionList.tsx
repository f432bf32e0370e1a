import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CommonGround } from '@/components/connections/CommonGround';
import { RelationshipControl } from '@/components/connections/RelationshipControl';
import { ShareProfileButton } from '@/components/connections/ShareProfileButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { PersonRow } from '@/components/ui/PersonRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { type ShownSuggestion, useDismissal, useSuggestions } from '@/hooks/discovery/useSuggestions';
import { t } from '@/i18n';
import { nicheAndCountry } from '@/utils/labels';
import { FindContactsRow } from './FindContactsRow';

function SuggestionCard({ suggestion }: { suggestion: ShownSuggestion }): ReactNode {
  const { member, isDismissed } = suggestion;
  const { name } = member;
  const setDismissed = useDismissal(member.id);

  if (isDismissed) {
    return (
      <Card className="flex-row items-center">
        <Text variant="detail" tone="muted" className="flex-1 text-left">
          {t('discovery.dismissed', { name })}
        </Text>
        <Button
          small
          kind="plain"
          label={t('discovery.undo')}
          spokenLabel={t('discovery.undoFor', { name })}
          onPress={() => setDismissed(false)}
          className="-my-2 -mr-2"
        />
      </Card>
    );
  }
  const dismiss = (
    <RoundButton icon="close" label={t('discovery.dismiss', { name })} onPress={() => setDismissed(true)} />
  );
  return (
    <Card>
      <PersonRow
        compact
        person={member}
        detail={nicheAndCountry(member)}
        trailing={member.relationship.state === 'none' && dismiss}
      />
      <CommonGround {...suggestion} />
      <RelationshipControl wide member={member} />
    </Card>
  );
}

export function SuggestionList(): ReactNode {
  return (
    <PagedList
      query={useSuggestions()}
      shape="cards"
      keyOf={({ member }) => member.id}
      renderItem={(suggestion) => <SuggestionCard suggestion={suggestion} />}
      header={<FindContactsRow />}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('discovery.emptyTitle')}
          message={t('discovery.emptyHelp')}
          action={{ label: t('discovery.searchMembers'), onPress: () => router.push('/search') }}
        >
          <ShareProfileButton />
        </EmptyState>
      }
    />
  );
}
