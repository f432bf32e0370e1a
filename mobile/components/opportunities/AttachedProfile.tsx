import type { ProfileSnapshot } from '@textile/contract';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Section } from '@/components/ui/Card';
import { Tags } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { formatMonth } from '@/utils/dates';
import { nicheAndCountry } from '@/utils/labels';
import { Fact } from './ListingSummary';

/** An applicant's profile as it was when they applied. */
export function AttachedProfile({ snapshot }: { snapshot: ProfileSnapshot }): ReactNode {
  const { name, headline, skills, experience, achievements } = snapshot;
  return (
    <ScrollView contentContainerClassName="gap-3 px-4 pb-5">
      <Section title={name}>
        {headline ? <Text>{headline}</Text> : null}
        <Fact icon="layers-outline" text={nicheAndCountry(snapshot)} />
        {skills.length > 0 && <Tags labels={skills} />}
      </Section>
      {experience.length > 0 && (
        <Section title={t('opportunities.experience')}>
          {experience.map(({ id, title, organisation, startDate, endDate, description }) => (
            <View key={id} className="gap-0.5">
              <Text variant="name">{title}</Text>
              <Text variant="detail" tone="muted">
                {t('opportunities.period', {
                  organisation,
                  from: formatMonth(startDate),
                  to: endDate ? formatMonth(endDate) : t('opportunities.present'),
                })}
              </Text>
              {description ? <Text variant="detail">{description}</Text> : null}
            </View>
          ))}
        </Section>
      )}
      {achievements.length > 0 && (
        <Section title={t('opportunities.achievements')}>
          {achievements.map((achievement, index) => (
            <Fact key={index} icon="ribbon-outline" text={achievement} />
          ))}
        </Section>
      )}
    </ScrollView>
  );
}
