import { connectionsApi, type InvitationBox, invitationBoxSchema } from '@textile/contract';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useNetworkCounts } from '@/hooks/connections/useNetworkCounts';
import { useRelationshipOf } from '@/hooks/connections/useRelationshipOf';
import { usePagedQuery } from '@/hooks/usePagedQuery';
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

export function InvitationsPane({ onFindPeople }: { onFindPeople(): void }): ReactNode {
  const [box, setBox] = useState<InvitationBox>('incoming');
  const query = usePagedQuery(['network', 'invitations'], connectionsApi.invitations, { query: { box } }, { keep: 1 });
  const relationshipOf = useRelationshipOf();
  return (
    <>
      <BoxSwitch box={box} onChange={setBox} />
      <PagedList
        key={box}
        query={query}
        shape="cards"
        keyOf={({ id }) => id}
        show={({ id, member }) => {
          const { state, connectionId } = relationshipOf(member);
          return state === STATE_IN[box] && connectionId === id;
        }}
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
    </>
  );
}
