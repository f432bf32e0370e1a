import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ApplicantCard } from '@/components/opportunities/ApplicantCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { SlimHeader } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useListingEvents } from '@/hooks/opportunities/useListingEvents';
import { useApplicants, useListing } from '@/hooks/opportunities/useListings';
import { t } from '@/i18n';

export default function Applicants(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: listing } = useListing(id);
  const query = useApplicants(id);
  useListingEvents();
  return (
    <Screen>
      <SlimHeader title={t('opportunities.applicants')} />
      <PagedList
        query={query}
        shape="cards"
        keyOf={(applicant) => applicant.id}
        renderItem={(applicant) => <ApplicantCard applicant={applicant} />}
        header={
          <Text variant="subheading" numberOfLines={2} className="mx-4 mt-4">
            {listing?.title}
          </Text>
        }
        empty={
          <EmptyState
            icon="people-outline"
            title={t('opportunities.empty.applicants.title')}
            message={t('opportunities.empty.applicants.help')}
          />
        }
      />
    </Screen>
  );
}
