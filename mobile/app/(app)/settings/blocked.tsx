import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SlimHeader } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { PersonRow } from '@/components/ui/PersonRow';
import { Screen } from '@/components/ui/Screen';
import { useBlocked } from '@/hooks/connections/useBlocked';
import { t } from '@/i18n';
import { formatDate } from '@/utils/dates';

export default function BlockedMembers(): ReactNode {
  const { query, isStillBlocked, unblock } = useBlocked();
  const label = t('connections.unblock');
  return (
    <Screen>
      <SlimHeader title={t('connections.blockedTitle')} />
      <PagedList
        query={query}
        shape="people"
        keyOf={({ id }) => id}
        show={isStillBlocked}
        renderItem={(person) => (
          <PersonRow
            person={person}
            detail={t('connections.blockedOn', { date: formatDate(person.blockedAt) })}
            // A blocked member's profile cannot be opened.
            onPress={() => void unblock(person)}
            trailing={
              <Button
                small
                kind="quiet"
                label={label}
                spokenLabel={t('common.actionOn', { action: label, name: person.name })}
                onPress={() => unblock(person)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('connections.noneBlocked')}
            message={t('connections.noneBlockedHelp')}
          />
        }
      />
    </Screen>
  );
}
