import { serviceApi } from '@textile/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { call } from '@/services/api/client';

export function CommunityRules(): ReactNode {
  // Before sign-in there is no query cache, since each one belongs to an account.
  const [email, setEmail] = useState<string | null>(null);
  useEffect(
    () =>
      void call(serviceApi.about).then(
        ({ contactEmail }) => setEmail(contactEmail),
        () => {},
      ),
    [],
  );

  return (
    <Section title={t('auth.rulesTitle')}>
      {(['ruleHonest', 'ruleRespect', 'ruleTools', 'rulesAgree'] as const).map((rule) => (
        <Text key={rule} variant="detail" tone="muted">
          {t(`auth.${rule}`)}
        </Text>
      ))}
      {email && (
        <Text selectable variant="label">
          {t('auth.contact', { email })}
        </Text>
      )}
    </Section>
  );
}
