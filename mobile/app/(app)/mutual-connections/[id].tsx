import { connectionsApi } from '@textile/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MemberRow } from '@/components/discovery/MemberRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SlimHeader } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { goBack } from '@/utils/navigation';

export default function MutualConnections(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePagedQuery(['network', 'mutuals'], connectionsApi.mutuals, { params: { id }, query: {} });
  return (
    <Screen>
      <SlimHeader title={t('connections.mutualTitle')} />
      <PagedList
        query={query}
        shape="people"
        keyOf={(member) => member.id}
        renderItem={(member) => <MemberRow member={member} />}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('connections.noMutuals')}
            action={{ label: t('common.back'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
