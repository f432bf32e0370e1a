import type { ReactNode } from 'react';
import { ListingForm } from '@/components/opportunities/ListingForm';
import { SlimHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useMyProfile } from '@/hooks/members/useProfile';
import { t } from '@/i18n';

export default function PostOpportunity(): ReactNode {
  const { data: me } = useMyProfile();
  return (
    <Screen>
      <SlimHeader title={t('opportunities.post')} />
      <ListingForm poster={me} />
    </Screen>
  );
}
