import type { Application, Opportunity } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { PersonRow } from '@/components/ui/PersonRow';
import { ScrollBody } from '@/components/ui/Screen';
import { Tags } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useClosing, useWithdrawal } from '@/hooks/opportunities/useListingActions';
import { t } from '@/i18n';
import { formatAgo, formatDate } from '@/utils/dates';
import { ApplicationTag, ListingSummary, SaveButton } from './ListingSummary';

function PosterButtons({ listing }: { listing: Opportunity }): ReactNode {
  const { id, applicantCount, closedAt, status } = listing;
  const closing = useClosing(id);
  return (
    <>
      <Button
        icon="people-outline"
        label={t('opportunities.viewApplicants', { number: applicantCount ?? 0 })}
        onPress={() => router.push(`/opportunity/${id}/applicants`)}
      />
      {!closedAt && status !== 'expired' && <Button kind="quiet" label={t('opportunities.close')} {...closing} />}
    </>
  );
}

function OwnApplication({ application }: { application: Application }): ReactNode {
  const { status, message, createdAt } = application;
  const withdrawal = useWithdrawal(application);
  return (
    <Section title={t('opportunities.yourApplication')}>
      <View className="flex-row flex-wrap items-center gap-2">
        <ApplicationTag status={status} />
        <Text variant="detail" tone="muted">
          {t('opportunities.appliedOn', { date: formatDate(createdAt) })}
        </Text>
      </View>
      <Text selectable>{message}</Text>
      {status !== 'withdrawn' && <Button small kind="quiet" label={t('opportunities.withdraw')} {...withdrawal} />}
    </Section>
  );
}

export function ListingDetail({ listing, isOwn }: { listing: Opportunity; isOwn: boolean }): ReactNode {
  const { id, status, application, description, skills, sharedSkills, poster, createdAt } = listing;
  return (
    <ScrollBody className="gap-3 p-4">
      <Card>
        <ListingSummary whole listing={listing} />
        <SaveButton listing={listing} />
        {status !== 'open' && (
          <Notice
            kind="warning"
            message={t(status === 'hidden' ? 'opportunities.hiddenNotice' : 'refusals.opportunity_closed')}
          />
        )}
        {isOwn && <PosterButtons listing={listing} />}
        {!isOwn && !application && status === 'open' && (
          <Button label={t('opportunities.apply')} onPress={() => router.push(`/opportunity/${id}/apply`)} />
        )}
      </Card>
      {application && <OwnApplication application={application} />}
      <Section title={t('opportunities.description')}>
        <Text selectable>{description}</Text>
      </Section>
      {skills.length > 0 && (
        <Section title={t('members.skills')}>
          <Tags labels={skills} highlighted={sharedSkills} />
        </Section>
      )}
      <Section title={t('opportunities.postedBy')}>
        <PersonRow compact person={poster} detail={formatAgo(createdAt)} />
      </Section>
    </ScrollBody>
  );
}
