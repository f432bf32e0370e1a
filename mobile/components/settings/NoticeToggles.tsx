import { notificationsApi, type NotificationSettings } from '@textile/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NOTICE_ICONS } from '@/components/notifications/icons';
import { Section } from '@/components/ui/Card';
import { FailedNotice } from '@/components/ui/FailedNotice';
import { SwitchRow } from '@/components/ui/MenuRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { useToggles } from '@/hooks/useToggles';
import { t } from '@/i18n';
import { call } from '@/services/api/client';

const TOGGLES = ['invitation', 'acceptance', 'message', 'comment', 'like', 'application', 'opportunity_match'] as const;

/** One switch covers both sides of an application. */
const changeOf = (kind: (typeof TOGGLES)[number], isOn: boolean): Partial<NotificationSettings> => ({
  [kind]: isOn,
  ...(kind === 'application' && { application_shortlisted: isOn, application_declined: isOn }),
});

export function NoticeToggles(): ReactNode {
  const { data, error, refetch, change } = useToggles(
    ['notification-settings'],
    () => call(notificationsApi.settings),
    (body: Partial<NotificationSettings>) => call(notificationsApi.changeSettings, { body }),
  );
  const waiting = error ? <FailedNotice error={error} onRetry={refetch} /> : <Skeleton shape="people" />;
  return (
    <Section title={t('common.notifications')}>
      <View>
        {data
          ? TOGGLES.map((kind) => (
              <SwitchRow
                key={kind}
                icon={NOTICE_ICONS[kind]}
                label={t(`notifications.toggles.${kind}`)}
                value={data[kind]}
                onChange={(isOn) => change(changeOf(kind, isOn))}
              />
            ))
          : waiting}
      </View>
    </Section>
  );
}
