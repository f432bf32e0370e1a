import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { reportItem } from '@/components/moderation/reportItem';
import { ListingDetail } from '@/components/opportunities/ListingDetail';
import { SlimHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/contexts/AccountScope';
import { useListingEvents } from '@/hooks/opportunities/useListingEvents';
import { useListing } from '@/hooks/opportunities/useListings';
import { t } from '@/i18n';

export default function Listing(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useAccount();
  const query = useListing(id);
  useListingEvents();
  const isOwn = query.data?.posterId === user.id;
  const { icon, label, onPress } = reportItem({ targetType: 'opportunity', targetId: id });
  return (
    <Screen>
      <SlimHeader
        title={t('opportunities.detailTitle')}
        actions={query.isSuccess && !isOwn && <RoundButton kind="header" icon={icon} label={label} onPress={onPress} />}
      />
      <QueryView query={query}>{(listing) => <ListingDetail listing={listing} isOwn={isOwn} />}</QueryView>
    </Screen>
  );
}
