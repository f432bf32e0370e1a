import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ApplicationForm } from '@/components/opportunities/ApplicationForm';
import { ListingSummary } from '@/components/opportunities/ListingSummary';
import { Card } from '@/components/ui/Card';
import { SlimHeader } from '@/components/ui/Header';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { useListing } from '@/hooks/opportunities/useListings';
import { t } from '@/i18n';

export default function Apply(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: listing } = useListing(id);
  // The form does not depend on the listing, so that nothing which happens to it loses the message.
  return (
    <Screen>
      <SlimHeader title={t('opportunities.apply')} />
      <ScrollBody>
        {listing && (
          <Card>
            <ListingSummary listing={listing} />
          </Card>
        )}
        <ApplicationForm id={id} />
      </ScrollBody>
    </Screen>
  );
}
