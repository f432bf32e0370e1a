import { type ApplicationStatus, expiryOf, type Opportunity } from '@textile/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/ui/Fact';
import { RoundButton } from '@/components/ui/RoundButton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/contexts/AccountScope';
import { useSaveToggle } from '@/hooks/opportunities/useListingActions';
import { t } from '@/i18n';
import { formatDate, formatDateAndTime } from '@/utils/dates';
import { nicheLabel } from '@/utils/labels';
import { placeOf } from './labels';

export function ApplicationTag({ status }: { status: ApplicationStatus }): ReactNode {
  return <Tag label={t(`opportunities.applicationStatuses.${status}`)} highlighted={status === 'shortlisted'} />;
}

/** Sits in the top corner of the card that holds a `ListingSummary`. */
export function SaveButton({ listing }: { listing: Opportunity }): ReactNode {
  const toggle = useSaveToggle(listing);
  const { saved, title } = listing;
  return (
    <View className="absolute right-1.5 top-1.5">
      <RoundButton
        icon={saved ? 'bookmark' : 'bookmark-outline'}
        label={t(saved ? 'opportunities.unsave' : 'opportunities.save', { title })}
        onPress={toggle}
      />
    </View>
  );
}

function deadlineText(deadline: string, withLocalTime: boolean): string {
  if (!withLocalTime) return t('opportunities.deadlineOn', { date: formatDate(deadline) });
  const lastMoment = new Date(expiryOf(deadline) - 1).toISOString();
  return t('opportunities.deadlineAt', { time: formatDateAndTime(lastMoment) });
}

/** What, where and until when. `whole` is for the listing's own screen. */
export function ListingSummary({ listing, whole = false }: { listing: Opportunity; whole?: boolean }): ReactNode {
  const { kind, remote, status, application, title, sameNiche, deadline } = listing;
  const isOwn = useAccount().user.id === listing.posterId;
  const niche = nicheLabel(listing.niche);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-1.5 pr-9">
        <Tag highlighted label={t(`opportunities.kinds.${kind}`)} />
        {isOwn && <Tag label={t('opportunities.yours')} />}
        {remote && <Tag label={t('opportunities.remote')} />}
        {status !== 'open' && <Tag label={t(`opportunities.statuses.${status}`)} />}
        {application && !whole && <ApplicationTag status={application.status} />}
      </View>
      <Text
        role="heading"
        aria-level={2}
        variant={whole ? 'heading' : 'subheading'}
        numberOfLines={whole ? undefined : 3}
      >
        {title}
      </Text>
      <View className="gap-1.5">
        <Fact icon="location-outline" text={placeOf(listing)} />
        {deadline && <Fact icon="calendar-outline" text={deadlineText(deadline, whole)} />}
        <Fact
          icon="layers-outline"
          matches={sameNiche}
          text={sameNiche ? t('opportunities.yourNiche', { niche }) : niche}
        />
      </View>
    </View>
  );
}
