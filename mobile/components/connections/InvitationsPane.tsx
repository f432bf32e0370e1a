import { connectionsApi, type Invitation, type InvitationBox, invitationBoxSchema } from '@textile/contract';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useNetworkCounts } from '@/hooks/connections/useNetworkCounts';
import { useRelationshipOf } from '@/hooks/connections/useRelationshipOf';
import { useIsShifting } from '@/hooks/useIsShifting';
import { itemsOf, usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { InvitationCard } from './InvitationCard';
import { ShareProfileButton } from './ShareProfileButton';

const STATE_IN = { incoming: 'received', sent: 'sent' } as const;

function BoxSwitch({ box, onChange }: { box: InvitationBox; onChange(box: InvitationBox): void }): ReactNode {
  const { counts } = useNetworkCounts();
  return (
    <View role="radiogroup" className="mx-4 flex-row border-b border-line">
      {invitationBoxSchema.options.map((one) => {
        const name = t(`network.${one}.name`);
        const label = counts ? t('network.withCount', { name, count: counts[one] }) : name;
        return (
          <Pressable
            key={one}
            role="radio"
            aria-label={label}
            aria-checked={one === box}
            onPress={() => onChange(one)}
            className={`-mb-px min-h-11 flex-1 items-center justify-center border-b-2 active:opacity-60 ${one === box ? 'border-accent' : 'border-transparent'}`}
          >
            <Text variant="action" tone={one === box ? 'accent' : 'muted'}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

function InvitationList({ box, onFindPeople }: { box: InvitationBox; onFindPeople(): void }): ReactNode {
  const query = usePagedQuery(['network', 'invitations'], connectionsApi.invitations, { query: { box } }, { keep: 1 });
  const relationshipOf = useRelationshipOf();
  function isOpen({ id, member }: Invitation): boolean {
    const { state, connectionId } = relationshipOf(member);
    return state === STATE_IN[box] && connectionId === id;
  }
  // An answer cannot be undone, and the next card's buttons move to where the last one's were.
  const isShifting = useIsShifting(
    itemsOf(query.data)
      .filter(isOpen)
      .map(({ id }) => id),
  );

  return (
    <View className="flex-1">
      <PagedList
        query={query}
        shape="cards"
        keyOf={({ id }) => id}
        show={isOpen}
        renderItem={(invitation) => <InvitationCard invitation={invitation} />}
        empty={
          <EmptyState
            icon={box === 'incoming' ? 'mail-open-outline' : 'paper-plane-outline'}
            title={t(`network.${box}.emptyTitle`)}
            message={t(`network.${box}.emptyHelp`)}
            action={{ label: t('network.findPeople'), onPress: onFindPeople }}
          >
            <ShareProfileButton />
          </EmptyState>
        }
      />
      {isShifting && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}

export function InvitationsPane({ onFindPeople }: { onFindPeople(): void }): ReactNode {
  const [box, setBox] = useState<InvitationBox>('incoming');
  return (
    <>
      <BoxSwitch box={box} onChange={setBox} />
      <InvitationList key={box} box={box} onFindPeople={onFindPeople} />
    </>
  );
}
