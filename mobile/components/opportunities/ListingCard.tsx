import { useQueryClient } from '@tanstack/react-query';
import type { Opportunity } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { listingKeys } from '@/hooks/opportunities/useListings';
import { Fact } from '@/components/ui/Fact';
import { t } from '@/i18n';
import { formatAgo } from '@/utils/dates';
import { ListingSummary, SaveButton } from './ListingSummary';

export function ListingCard({ listing }: { listing: Opportunity }): ReactNode {
  const client = useQueryClient();
  const { id, sharedSkills, applicantCount, poster, createdAt } = listing;

  function open(): void {
    // The card holds the whole listing, so its screen shows at once, offline too.
    client.setQueryData(listingKeys.one(id), listing);
    router.push(`/opportunity/${id}`);
  }

  return (
    <View>
      <Pressable role="link" onPress={open} className="active:opacity-70">
        <Card>
          <View className="gap-1.5">
            <ListingSummary listing={listing} />
            {sharedSkills.length > 0 && (
              <Fact
                matches
                icon="checkmark-circle-outline"
                text={t('opportunities.sharedSkills', { skills: sharedSkills.join(', ') })}
              />
            )}
            {applicantCount !== null && (
              <Fact icon="people-outline" text={t('opportunities.applicantCount', { count: applicantCount })} />
            )}
          </View>
          <View className="flex-row justify-between gap-3">
            <Text variant="time" tone="muted" numberOfLines={1} className="shrink">
              {poster.name}
            </Text>
            <Text variant="time" tone="muted" className="shrink-0">
              {formatAgo(createdAt)}
            </Text>
          </View>
        </Card>
      </Pressable>
      <SaveButton listing={listing} />
    </View>
  );
}
