import type { Applicant } from '@textile/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InviteAgain, RelationshipControl } from '@/components/connections/RelationshipControl';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PersonRow } from '@/components/ui/PersonRow';
import { Text } from '@/components/ui/Text';
import { useDecisions } from '@/hooks/opportunities/useListingActions';
import { t } from '@/i18n';
import { openSheet } from '@/stores/sheet';
import { formatDate } from '@/utils/dates';
import { nicheAndCountry } from '@/utils/labels';
import { AttachedProfile } from './AttachedProfile';
import { ApplicationTag } from './ListingSummary';

function ButtonAbout({ name, ...button }: ButtonProps & { name: string }): ReactNode {
  return <Button small spokenLabel={t('common.actionOn', { action: button.label, name })} {...button} />;
}

export function ApplicantCard({ applicant }: { applicant: Applicant }): ReactNode {
  const { member, message, status, snapshot } = applicant;
  const { name } = member;
  const { shortlist, decline } = useDecisions(applicant);
  const date = formatDate(applicant.createdAt);
  return (
    <Card>
      <PersonRow compact person={member} detail={nicheAndCountry(member)} />
      <View className="flex-row flex-wrap items-center gap-2">
        <ApplicationTag status={status} />
        <Text variant="detail" tone="muted">
          {t('opportunities.appliedOn', { date })}
        </Text>
      </View>
      <Text selectable>{message}</Text>
      {snapshot && (
        <ButtonAbout
          name={name}
          kind="quiet"
          icon="document-text-outline"
          label={t('opportunities.snapshot')}
          onPress={() => openSheet(t('opportunities.snapshotTitle', { date }), <AttachedProfile snapshot={snapshot} />)}
        />
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        {(status === 'submitted' || status === 'declined') && (
          <ButtonAbout name={name} className="grow" label={t('opportunities.shortlist')} {...shortlist} />
        )}
        {(status === 'submitted' || status === 'shortlisted') && (
          <ButtonAbout name={name} className="grow" kind="quiet" label={t('opportunities.decline')} {...decline} />
        )}
        <View className="grow">
          <RelationshipControl member={member} />
        </View>
      </View>
      <InviteAgain member={member} />
    </Card>
  );
}
