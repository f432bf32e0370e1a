import type { ProfileSnapshot } from '@textile/contract';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Career } from '@/components/profile/Career';
import { Section } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Text } from '@/components/ui/Text';
import { nicheAndCountry } from '@/utils/labels';

/** An applicant's profile as it was when they applied. */
export function AttachedProfile({ snapshot }: { snapshot: ProfileSnapshot }): ReactNode {
  return (
    <ScrollView contentContainerClassName="gap-3 px-4 pb-5">
      <Section title={snapshot.name}>
        {snapshot.headline ? <Text>{snapshot.headline}</Text> : null}
        <Fact icon="layers-outline" text={nicheAndCountry(snapshot)} />
      </Section>
      <Career profile={snapshot} />
    </ScrollView>
  );
}
